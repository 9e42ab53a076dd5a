import type { SourceId } from '../../../src/types/api/articles';
import type { Context } from '../db/context';

/** The journals that a source did not know when it was last asked for them. */
export function unrecognisedJournals({
  store,
}: Pick<Context, 'store'>): Promise<{ journalId: string; source: SourceId }[]> {
  return store.db.selectFrom('unrecognisedJournals').selectAll().orderBy('journalId').execute();
}
