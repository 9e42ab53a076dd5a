import { Refusal } from '../../runtime/errors';
import { DAY_MS, shiftDay } from '../../runtime/time';
import type { DayWindow } from '../source';
import type { Eutils } from './eutils';

/** No query reaches further than this, however it is paged. */
const MOST_HITS = 9999;

export interface IdQuery {
  nlmIds: string[];
  created: DayWindow;
  /** Only records that were revised or given MeSH in these days. */
  changed?: DayWindow;
}

export interface FoundIds {
  ids: string[];
  unknownNlmIds: string[];
  /** Other parts of the query that PubMed left out. */
  dropped: string[];
}

export function range({ from, to }: DayWindow, tag: string): string {
  return `${from}:${to}[${tag}]`.replaceAll('-', '/');
}

function termOf({ nlmIds, created, changed }: IdQuery): string {
  const journals = nlmIds.map((id) => `${id}[jid]`).join(' OR ');
  const changes = changed ? ` AND (${range(changed, 'lr')} OR ${range(changed, 'mhda')})` : '';
  return `(${journals}) AND ${range(created, 'crdt')}${changes}`;
}

function halveQuery(query: IdQuery): IdQuery[] {
  const { nlmIds, created } = query;
  const { from, to } = created;
  if (from < to) {
    const middle = shiftDay(from, Math.floor((Date.parse(to) - Date.parse(from)) / DAY_MS / 2));
    return [
      { ...query, created: { from, to: middle } },
      { ...query, created: { from: shiftDay(middle, 1), to } },
    ];
  }
  if (nlmIds.length === 1) {
    const excess = `more than ${MOST_HITS} records of journal ${nlmIds[0]} on ${created.from}`;
    throw new Refusal('unavailable', `PubMed has ${excess}, and cannot list them all`);
  }
  const middle = Math.ceil(nlmIds.length / 2);
  return [nlmIds.slice(0, middle), nlmIds.slice(middle)].map((half) => ({
    ...query,
    nlmIds: half,
  }));
}

/** Every PMID that fits, in parts that each stay under PubMed's cap. */
export async function* searchIds(eutils: Eutils, query: IdQuery): AsyncIterable<FoundIds> {
  const term = termOf(query);
  let hits = await eutils.search(term, 0, MOST_HITS);
  const bare = (phrase: string): string => phrase.replace(/"|\[[^[\]]*\]$/g, '').toUpperCase();
  const names = new Set(hits.dropped.map(bare));
  const unknownNlmIds = query.nlmIds.filter((id) => names.has(bare(id)));
  const dropped = hits.dropped.filter((phrase) => !unknownNlmIds.map(bare).includes(bare(phrase)));
  yield { ids: [], unknownNlmIds, dropped };

  // With every journal dropped only the dates are left, and the hits are all of PubMed's.
  const nlmIds = query.nlmIds.filter((id) => !unknownNlmIds.includes(id));
  if (nlmIds.length === 0) return;
  if (hits.count > MOST_HITS) {
    for (const half of halveQuery({ ...query, nlmIds })) yield* searchIds(eutils, half);
    return;
  }
  const ids = [...hits.ids];
  while (ids.length < Math.min(hits.count, MOST_HITS)) {
    hits = await eutils.search(term, ids.length, MOST_HITS - ids.length);
    ids.push(...hits.ids);
  }
  const distinct = [...new Set(ids)];
  if (distinct.length < hits.count)
    throw new Refusal('unavailable', `PubMed listed ${distinct.length} of its ${hits.count} hits`);
  yield { ids: distinct, unknownNlmIds: [], dropped: [] };
}
