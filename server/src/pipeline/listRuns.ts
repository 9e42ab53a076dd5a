import { runDetailsSchema, type PipelineRun } from '../../../src/types/api/runs';
import type { Context } from '../db/context';
import type { RunRow } from '../db/tables/pipeline';

export function toPipelineRun(row: RunRow): PipelineRun {
  const { id, state, fetched, added, errors, kind, startedAt, finishedAt } = row;
  const details = runDetailsSchema.parse(JSON.parse(row.details));
  const date = startedAt.slice(0, 10);
  return { id, date, state, fetched, added, errors, kind, startedAt, finishedAt, details };
}

/** Newest first, by their ids, which no wrong clock can put out of order. */
export async function listRuns(
  { store }: Pick<Context, 'store'>,
  limit: number,
  kind?: PipelineRun['kind'],
): Promise<PipelineRun[]> {
  const rows = await store.db
    .selectFrom('runs')
    .selectAll()
    .$if(kind !== undefined, (query) => query.where('kind', '=', kind!))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toPipelineRun);
}
