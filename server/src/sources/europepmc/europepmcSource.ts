import type { Config } from '../../runtime/config';
import { Refusal } from '../../runtime/refusal';
import { createPost, type Post } from '../createPost';
import { shiftDay } from '../dayWindow';
import { readJson } from '../readJson';
import { eventsOf } from '../recordBatch';
import type { Source, SourceEvent, SourceRequest } from '../source';
import { parsePage, type Page } from './parsePage';
import { dateClause, journalQueries } from './queries';

const FIRST_CURSOR = '*';
const PAGE_SIZE = 250;

/** Europe PMC cannot list changes without sending whole records, so only recent ones are asked. */
const REVISED_WITHIN_DAYS = 180;

const sizeOf = (page: Page): number => page.records.length + page.skipped.length;

async function readPage(body: AsyncIterable<Uint8Array>, cursor: string): Promise<Page> {
  const page = parsePage(await readJson(body));
  if (cursor === FIRST_CURSOR && page.hitCount > 0 && sizeOf(page) === 0)
    throw new Refusal('invalid', `it counts ${page.hitCount} hits but lists none`);
  return page;
}

async function* search(
  post: Post,
  query: string,
  kind: 'added' | 'revised',
  signal?: AbortSignal,
): AsyncIterable<SourceEvent> {
  const used = new Set<string>();
  let delivered = 0;
  let announced = 0;
  // `hitCount` can exceed what is ever delivered, so only the pages tell where the end is.
  for (let next: string | null = FIRST_CURSOR; next && !used.has(next);) {
    const cursorMark: string = next;
    used.add(cursorMark);
    const read = (body: AsyncIterable<Uint8Array>): Promise<Page> => readPage(body, cursorMark);
    const page: Page = await post('searchPOST', { query, cursorMark }, read, signal);
    yield* eventsOf(page, kind);
    delivered += sizeOf(page);
    announced = Math.max(announced, page.hitCount);
    next = sizeOf(page) > 0 ? page.nextCursor : null;
  }
  if (delivered < announced) {
    const message = `Europe PMC announced ${announced} records and delivered ${delivered}`;
    yield { kind: 'warning', message };
  }
}

async function* fetchWindow(post: Post, request: SourceRequest): AsyncIterable<SourceEvent> {
  const { journals, from, storedPmids, signal } = request;
  for (const query of journalQueries(journals, dateClause('FIRST_IDATE', request)))
    yield* search(post, query, 'added', signal);

  if (!storedPmids) return;
  const earlier = { from: shiftDay(from, -REVISED_WITHIN_DAYS), to: shiftDay(from, -1) };
  const dates = `${dateClause('FIRST_IDATE', earlier)} AND ${dateClause('UPDATE_DATE', request)}`;
  for (const query of journalQueries(journals, dates))
    yield* search(post, query, 'revised', signal);
}

export function europepmcSource(config: Config): Source {
  const post = createPost({
    name: 'Europe PMC',
    baseUrl: config.europepmcUrl,
    // The limit of 500 a minute is tighter than that of 10 a second.
    perSecond: 8,
    timeoutMs: config.sourceTimeoutMs,
    parameters: { format: 'json', resultType: 'core', synonym: 'false', pageSize: `${PAGE_SIZE}` },
  });
  return { id: 'europepmc', fetch: (request) => fetchWindow(post, request) };
}
