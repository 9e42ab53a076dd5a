import type { Change } from '../../../src/types/api/admin/edits';
import { insertRows } from '../db/bulk';
import type { Db } from '../db/store';
import { fromJson, toJson } from '../db/tables/columns';

export async function logChanges(tx: Db, changes: Change[]): Promise<void> {
  const { last } = await tx
    .selectFrom('changes')
    .select(({ fn }) => fn.max<number | null>('id').as('last'))
    .executeTakeFirstOrThrow();
  const rows = changes.map((change, place) => ({
    ...change,
    id: (last ?? 0) + place + 1,
    before: toJson(change.before),
    after: toJson(change.after),
  }));
  await insertRows(tx, 'changes', rows);
}

/** Newest first. */
export async function listChanges(
  db: Db,
  { subjectId, before, limit }: { subjectId?: string; before?: number; limit: number },
): Promise<(Change & { id: number })[]> {
  let query = db.selectFrom('changes').selectAll().orderBy('id', 'desc').limit(limit);
  if (subjectId !== undefined) query = query.where('subjectId', '=', subjectId);
  if (before !== undefined) query = query.where('id', '<', before);
  const rows = await query.execute();
  return rows.map((row) => ({ ...row, before: fromJson(row.before), after: fromJson(row.after) }));
}
