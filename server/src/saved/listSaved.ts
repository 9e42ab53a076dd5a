import type { SavedItem } from '../../../src/types/api/saved';
import type { Db } from '../db/store';

/** An article is listed while it, or any duplicate that was merged into it, is saved. */
export async function listSaved(db: Db, userId: string): Promise<SavedItem[]> {
  const rows = await db
    .selectFrom('savedArticles')
    .innerJoin('articles as own', 'own.id', 'savedArticles.articleId')
    .innerJoin('articles as standing', (join) =>
      join.on((eb) => eb('standing.id', '=', eb.fn.coalesce('own.mergedInto', 'own.id'))),
    )
    .where('userId', '=', userId)
    .where('saved', '=', 1)
    .groupBy(['standing.id', 'standing.revision'])
    .select((eb) => [
      'standing.id',
      'standing.revision',
      eb.fn.max('savedArticles.savedAt').as('savedAt'),
    ])
    .orderBy('savedAt', 'desc')
    .orderBy('standing.id', 'desc')
    .execute();
  return rows.map(({ id, savedAt, revision }) => ({ articleId: String(id), savedAt, revision }));
}
