import type { SummaryStatus } from '../../../src/types/api/summaries';
import type { Db } from '../db/store';
import { TARGET_LANGUAGES } from './summarizer';

/** Sets the status and tells devices, through the revision, that their copy is old. */
export async function setSummaryStatus(
  tx: Db,
  ids: number[],
  summaryStatus: SummaryStatus,
): Promise<void> {
  if (ids.length === 0) return;
  await tx
    .updateTable('articles')
    .set((eb) => ({ summaryStatus, revision: eb('revision', '+', 1) }))
    .where('id', 'in', ids)
    .execute();
}

/** Removes every language, written or waiting. */
export async function dropSummaries(tx: Db, ids: number[]): Promise<void> {
  await tx.deleteFrom('summaries').where('articleId', 'in', ids).execute();
  await tx.deleteFrom('findings').where('articleId', 'in', ids).execute();
  await tx.deleteFrom('translationQueue').where('articleId', 'in', ids).execute();
}

/** Queues each language that a ready article lacks: of `ids`, or else of every article. */
export async function queueTranslations(tx: Db, ids?: number[]): Promise<void> {
  for (const lang of TARGET_LANGUAGES) {
    await tx
      .insertInto('translationQueue')
      .columns(['articleId', 'lang', 'indexedAt', 'failures'])
      .expression((eb) =>
        eb
          .selectFrom('articles')
          .select(['id', eb.val(lang).as('lang'), 'indexedAt', eb.lit(0).as('failures')])
          .where('summaryStatus', '=', 'ready')
          .where('mergedInto', 'is', null)
          .$if(ids !== undefined, (query) => query.where('id', 'in', ids!))
          .where(({ not, exists, selectFrom }) =>
            not(
              exists(
                selectFrom('summaries')
                  .select('articleId')
                  .whereRef('articleId', '=', 'articles.id')
                  .where('summaries.lang', '=', lang),
              ),
            ),
          ),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
