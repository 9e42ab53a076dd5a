import type { SavedItem } from '../../../src/types/api/saved';
import type { Db } from '../db/store';

/** An article is listed while it, or any duplicate that was merged into it, is saved. */
export async function listSaved(db: Db, userId: string): Promise<SavedItem[]> {
  const rows = await db
    .selectFrom('savedArticles')
    .innerJoin('articles as own', 'own.id', 'savedArticles.articleId')
    .innerJoin('articles as survivor', (join) =>
      join.on((eb) => eb('survivor.id', '=', eb.fn.coalesce('own.mergedInto', 'own.id'))),
    )
    .where('userId', '=', userId)
    .where('saved', '=', 1)
    .groupBy(['survivor.id', 'survivor.revision'])
    .select((eb) => [
      'survivor.id',
      'survivor.revision',
      eb.fn.max('savedArticles.savedAt').as('savedAt'),
    ])
    .orderBy('savedAt', 'desc')
    .orderBy('survivor.id', 'desc')
    .execute();
  return rows.map(({ id, savedAt, revision }) => ({ articleId: String(id), savedAt, revision }));
}
