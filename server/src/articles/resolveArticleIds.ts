import type { Db } from '../db/store';

/** The row of the article that each id stands for now. Unknown ids are left out. */
export async function resolveArticleIds(db: Db, ids: string[]): Promise<Map<string, number>> {
  const numbers = ids.filter((id) => /^[1-9]\d{0,8}$/.test(id)).map(Number);
  if (numbers.length === 0) return new Map();
  const rows = await db
    .selectFrom('articles')
    .select(['id', 'mergedInto'])
    .where('id', 'in', numbers)
    .execute();
  return new Map(rows.map(({ id, mergedInto }) => [String(id), mergedInto ?? id]));
}
