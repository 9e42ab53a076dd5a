import { chunksOf } from '../../db/bulk';
import type { Config } from '../../runtime/config';
import { Refusal } from '../../runtime/errors';
import { shiftDay } from '../../runtime/time';
import type { PostOptions } from '../createPost';
import type { Source, SourceEvent, SourceRequest } from '../source';
import { createEutils, type Eutils } from './eutils';
import { searchIds } from './searchIds';

const BEFORE_PUBMED = '1780-01-01';
const IDS_PER_CALL = 200;

/** Gives back the ids that PubMed's replies left out. */
async function* fetchOnce(
  eutils: Eutils,
  ids: string[],
  revised: boolean,
): AsyncGenerator<SourceEvent, string[]> {
  const missing = [];
  for (const asked of chunksOf(ids, IDS_PER_CALL)) {
    const batch = await eutils.fetch(asked);
    const keys = [...batch.records, ...batch.problems].map(({ key }) => key);
    const received = new Set([...keys, ...batch.books, ...batch.deleted]);
    missing.push(...asked.filter((id) => !received.has(id)));
    yield { kind: 'batch', revised, batch };
  }
  return missing;
}

/** PubMed's search lists a deleted record for a while yet, so a few may stay away. Not most. */
async function* fetchListed(
  eutils: Eutils,
  ids: string[],
  revised: boolean,
): AsyncIterable<SourceEvent> {
  const late = yield* fetchOnce(eutils, ids, revised);
  const pmids = yield* fetchOnce(eutils, late, revised);
  if (pmids.length > Math.max(1, ids.length / 2)) {
    const share = `${pmids.length} of the ${ids.length} records that it listed`;
    throw new Refusal('unavailable', `PubMed did not deliver ${share}`);
  }
  if (pmids.length > 0) yield { kind: 'undelivered', revised, pmids };
}

async function* fetchWindow(eutils: Eutils, request: SourceRequest): AsyncIterable<SourceEvent> {
  const { journals, from, to, storedPmids } = request;
  const nlmIds = [
    ...new Set(journals.flatMap(({ nlmId, formerNlmIds }) => [nlmId, ...formerNlmIds])),
  ];
  if (nlmIds.length === 0) return;

  for await (const found of searchIds(eutils, { nlmIds, created: { from, to } })) {
    const unknown = journals.filter(({ nlmId }) => found.unknownNlmIds.includes(nlmId));
    if (unknown.length > 0) yield { kind: 'unrecognised', journalIds: unknown.map(({ id }) => id) };
    const former = found.unknownNlmIds.filter((id) => !unknown.some(({ nlmId }) => nlmId === id));
    for (const phrase of [...former, ...found.dropped])
      yield { kind: 'warning', message: `PubMed left "${phrase.slice(0, 80)}" out of the search` };
    yield* fetchListed(eutils, found.ids, false);
  }

  if (!storedPmids) return;
  const created = { from: BEFORE_PUBMED, to: shiftDay(from, -1) };
  for await (const { ids } of searchIds(eutils, { nlmIds, created, changed: { from, to } }))
    if (ids.length > 0) yield* fetchListed(eutils, await storedPmids(ids), true);
}

/** "New" is the day of creation in PubMed: the entry date is set back for late arrivals. */
export function pubmedSource(config: Config, options: PostOptions = {}): Source {
  const eutils = createEutils(config, options.signal, options);
  return {
    id: 'pubmed',
    fetch: (request) => fetchWindow(eutils, request),
    byPmid: {
      async *fetch(pmids) {
        for (const some of chunksOf(pmids, IDS_PER_CALL)) yield await eutils.fetch(some);
      },
      async listed(pmids) {
        const found = [];
        for (const some of chunksOf(pmids, IDS_PER_CALL)) {
          const term = some.map((pmid) => `${pmid}[uid]`).join(' OR ');
          found.push(...(await eutils.search(term, 0, some.length)).ids);
        }
        return found;
      },
    },
  };
}
