import type { Config } from '../../runtime/config';
import { shiftDay } from '../dayWindow';
import type { Source, SourceEvent, SourceRequest } from '../source';
import { createEutils } from './eutils';
import { fetchRecords } from './fetchRecords';
import { searchIds } from './searchIds';

const BEFORE_PUBMED = '1780-01-01';

async function* fetchWindow(config: Config, request: SourceRequest): AsyncIterable<SourceEvent> {
  const { journals, from, to, storedPmids, signal } = request;
  const nlmIds = [
    ...new Set(journals.flatMap(({ nlmId, formerNlmIds }) => [nlmId, ...formerNlmIds])),
  ];
  if (nlmIds.length === 0) return;
  const eutils = createEutils(config, signal);

  for await (const found of searchIds(eutils, { nlmIds, created: { from, to } })) {
    const unknown = journals.filter(({ nlmId }) => found.unknownNlmIds.includes(nlmId));
    if (unknown.length > 0) yield { kind: 'unrecognised', journalIds: unknown.map(({ id }) => id) };
    const former = found.unknownNlmIds.filter((id) => !unknown.some(({ nlmId }) => nlmId === id));
    for (const phrase of [...former, ...found.dropped])
      yield { kind: 'warning', message: `PubMed left "${phrase.slice(0, 80)}" out of the search` };
    yield* fetchRecords(eutils, found.ids, 'added');
  }

  if (!storedPmids) return;
  const created = { from: BEFORE_PUBMED, to: shiftDay(from, -1) };
  for await (const { ids } of searchIds(eutils, { nlmIds, created, changed: { from, to } }))
    if (ids.length > 0) yield* fetchRecords(eutils, await storedPmids(ids), 'revised');
}

/** "New" is the day of creation in PubMed: the entry date is set back for late arrivals. */
export function pubmedSource(config: Config): Source {
  return { id: 'pubmed', fetch: (request) => fetchWindow(config, request) };
}
