import type { Selection } from '../../../../src/types/api/selection';
import type { Context } from '../../db/context';
import { countNew } from './listing';
import { MatchIndex } from './matchIndex';

/** How many articles a run brought one reader that their feed shows as new. */
export type RunCounter = (
  selection: Selection,
  reader: { joinedAtSeq: number; seenSeq: number },
) => number;

/** Indexes only the articles that the run touched, so each reader costs microseconds. */
export async function openRunCounter(context: Context, runId: string): Promise<RunCounter> {
  const { db } = context.store;
  const touched = db
    .selectFrom('articleVersions')
    .select('articleId')
    .where('runId', '=', runId)
    .where('quiet', '=', 0);
  const rows = await db
    .selectFrom('articleVersions')
    .selectAll()
    .where('articleId', 'in', touched)
    .orderBy('seq')
    .execute();
  const index = new MatchIndex(await context.catalog());
  for (const row of rows) index.append(row);

  return (selection, { joinedAtSeq, seenSeq }) => {
    const matching = index.select(selection);
    const view = { index, matching, asOf: index.lastSeq, joinedAtSeq };
    return countNew(view, seenSeq, runId);
  };
}
