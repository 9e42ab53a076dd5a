import type { Config } from '../../runtime/config';
import { Refusal } from '../../runtime/errors';
import { shiftDay } from '../../runtime/time';
import { createPost, type Post, type PostOptions } from '../createPost';
import { readJson } from '../readJson';
import type { DayWindow, Source, SourceEvent, SourceJournal, SourceRequest } from '../source';
import { parsePage, type Page } from './parsePage';

const FIRST_CURSOR = '*';
const PAGE_SIZE = 250;
/** The service states a limit of 1,500 characters; the rest is for the dates. */
const MOST_JOURNAL_CHARACTERS = 1350;
/** Europe PMC cannot list changes without sending whole records, so only recent ones are asked. */
const REVISED_WITHIN_DAYS = 180;

export function dateClause(field: string, { from, to }: DayWindow): string {
  return `${field}:[${from} TO ${to}]`;
}

/** Queries that together cover the journals, each once. Preprints are left out. */
function journalQueries(journals: SourceJournal[], dates: string): string[] {
  const groups: string[] = [];
  for (const { issns } of journals) {
    if (issns.length === 0) continue;
    // Print and online numbers have a field each, and the list does not say which is which.
    const terms = issns.map((issn) => `ISSN:"${issn}" OR ESSN:"${issn}"`).join(' OR ');
    const last = groups.at(-1);
    const fits = last && last.length + terms.length <= MOST_JOURNAL_CHARACTERS;
    groups.push(fits ? `${groups.pop()} OR ${terms}` : terms);
  }
  return groups.map((group) => `(${group}) AND ${dates} AND (SRC:MED OR SRC:PMC)`);
}

const keysOf = ({ records, problems }: Page): string[] =>
  [...records, ...problems].map(({ key }, index) => key || `unnamed ${index}`);

function searchPage(post: Post, query: string, cursorMark: string): Promise<Page> {
  return post('searchPOST', { query, cursorMark }, async (body) => {
    const page = parsePage(await readJson(body));
    if (cursorMark === FIRST_CURSOR && page.hitCount > 0 && keysOf(page).length === 0)
      throw new Refusal('invalid', `it counts ${page.hitCount} hits but lists none`);
    return page;
  });
}

interface Tally {
  announced: number;
  missing: number;
}

async function* search(
  post: Post,
  query: string,
  revised: boolean,
  tally: Tally,
): AsyncIterable<SourceEvent> {
  const [used, delivered] = [new Set<string>(), new Set<string>()];
  let announced = 0;
  // `hitCount` can exceed what is ever delivered, so only the pages tell where the end is.
  for (let next: string | null = FIRST_CURSOR; next && !used.has(next);) {
    used.add(next);
    const [page, before]: [Page, number] = [await searchPage(post, query, next), delivered.size];
    yield { kind: 'batch', revised, batch: page };
    for (const key of keysOf(page)) delivered.add(key);
    announced = Math.max(announced, page.hitCount);
    next = delivered.size > before ? page.nextCursor : null;
  }
  tally.announced += announced;
  tally.missing += Math.max(0, announced - delivered.size);
}

async function* fetchWindow(post: Post, request: SourceRequest): AsyncIterable<SourceEvent> {
  const { journals, from, storedPmids } = request;
  const tally = { announced: 0, missing: 0 };
  for (const query of journalQueries(journals, dateClause('FIRST_IDATE', request)))
    yield* search(post, query, false, tally);

  const earlier = { from: shiftDay(from, -REVISED_WITHIN_DAYS), to: shiftDay(from, -1) };
  const dates = `${dateClause('FIRST_IDATE', earlier)} AND ${dateClause('UPDATE_DATE', request)}`;
  for (const query of storedPmids ? journalQueries(journals, dates) : [])
    yield* search(post, query, true, tally);

  const { announced, missing } = tally;
  const message = `Europe PMC announced ${announced} records and delivered ${announced - missing}`;
  if (missing > Math.max(2, announced / 100)) throw new Refusal('unavailable', message);
  if (missing > 0) yield { kind: 'shortfall', count: missing, message };
}

export function europepmcPost(config: Config, options: PostOptions = {}): Post {
  const provider = {
    name: 'Europe PMC',
    baseUrl: config.europepmcUrl,
    perSecond: config.europepmcPerSecond,
    timeoutMs: config.sourceTimeoutMs,
    retryMs: config.sourceRetryMs,
    parameters: { format: 'json', resultType: 'core', synonym: 'false', pageSize: `${PAGE_SIZE}` },
  };
  return createPost(provider, options);
}

export function europepmcSource(config: Config, options?: PostOptions): Source {
  const post = europepmcPost(config, options);
  return { id: 'europepmc', fetch: (request) => fetchWindow(post, request) };
}
