import { Refusal } from '../../runtime/refusal';
import { eventsOf } from '../recordBatch';
import type { SourceEvent } from '../source';
import type { Eutils } from './eutils';

const IDS_PER_FETCH = 200;
const MOST_DELETED = 10;

type Kind = 'added' | 'revised';

/** Gives back the ids that PubMed's replies left out. */
async function* fetchOnce(
  eutils: Eutils,
  ids: string[],
  kind: Kind,
): AsyncGenerator<SourceEvent, string[]> {
  const missing = [];
  for (let start = 0; start < ids.length; start += IDS_PER_FETCH) {
    const asked = ids.slice(start, start + IDS_PER_FETCH);
    const batch = await eutils.fetch(asked);
    const received = new Set([...batch.records, ...batch.skipped].map(({ key }) => key));
    missing.push(...asked.filter((id) => !received.has(id)));
    yield* eventsOf(batch, kind);
  }
  return missing;
}

/**
 * The records of these PMIDs. PubMed's search lists a deleted record for a while yet, so a few
 * that stay away when asked for twice are only counted. More than a few is a failing service.
 */
export async function* fetchRecords(
  eutils: Eutils,
  ids: string[],
  kind: Kind,
): AsyncIterable<SourceEvent> {
  const late = yield* fetchOnce(eutils, ids, kind);
  const missing = yield* fetchOnce(eutils, late, kind);
  if (missing.length > Math.max(1, Math.min(MOST_DELETED, ids.length / 10))) {
    const share = `${missing.length} of the ${ids.length} records that it listed`;
    throw new Refusal('unavailable', `PubMed did not deliver ${share}`);
  }
  for (const id of missing)
    yield { kind: 'badRecord', message: `PubMed lists record ${id} but does not deliver it` };
}
