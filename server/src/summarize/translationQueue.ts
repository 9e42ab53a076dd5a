import type { Db } from '../db/store';
import type { Json } from '../db/tables/columns';
import type { TargetLanguage } from '../db/tables/translations';
import type { AbstractSection } from '../sources/sourceRecord';
import type { Outcome } from './checkedSummary';
import { dropSummaries, setSummaryStatus } from './summaryRows';

export interface Job {
  articleId: number;
  lang: TargetLanguage;
  title: string;
  abstract: Json<AbstractSection[]>;
}

export interface Scope {
  languages: readonly TargetLanguage[];
  /** Every article when absent. */
  articleIds?: readonly number[] | undefined;
}

function waiting(db: Db, { languages, articleIds }: Scope) {
  return db
    .selectFrom('translationQueue as queue')
    .innerJoin('articles', 'articles.id', 'queue.articleId')
    .where('summaryStatus', '=', 'ready')
    .where('mergedInto', 'is', null)
    .where('lang', 'in', languages)
    .$if(articleIds !== undefined, (query) => query.where('queue.articleId', 'in', articleIds!));
}

/** A duplicate is never shown again, and its rows would make the queue look busy for good. */
export async function dropMergedJobs(tx: Db): Promise<void> {
  await tx
    .deleteFrom('translationQueue')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('articles')
          .select('id')
          .whereRef('id', '=', 'articleId')
          .where('mergedInto', 'is not', null),
      ),
    )
    .execute();
}

export async function countWaiting(db: Db, scope: Scope): Promise<number> {
  if (scope.articleIds?.length === 0) return 0;
  const { count } = await waiting(db, scope)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The first `limit` jobs by the articles' arrival, those that met errors last. */
export function nextJobs(
  db: Db,
  scope: Scope,
  direction: 'asc' | 'desc',
  limit: number,
): Promise<Job[]> {
  return waiting(db, scope)
    .innerJoin('articleTexts', 'articleTexts.articleId', 'articles.id')
    .select(['queue.articleId', 'lang', 'title', 'abstract'])
    .orderBy('failures')
    .orderBy('queue.indexedAt', direction)
    .orderBy('queue.articleId', direction)
    .limit(limit)
    .execute();
}

/** False when the text changed or another process finished the job while it was translated. */
export async function finishJob(
  tx: Db,
  job: Job,
  outcome: Outcome,
  generatedAt: string,
): Promise<boolean> {
  const { articleId, lang } = job;
  const [now] = await nextJobs(tx, { languages: [lang], articleIds: [articleId] }, 'desc', 1);
  if (now?.title !== job.title || now.abstract !== job.abstract) return false;

  await tx
    .deleteFrom('translationQueue')
    .where((eb) => eb.and({ articleId, lang }))
    .execute();
  if (outcome.kind === 'missing') return true;
  if (outcome.kind === 'blocked') await dropSummaries(tx, [articleId]);
  else {
    const row = { articleId, lang, generatedAt, ...outcome.summary };
    await tx.insertInto('summaries').values(row).execute();
  }
  await setSummaryStatus(tx, [articleId], outcome.kind);
  return true;
}

export async function postponeJob(tx: Db, { articleId, lang }: Job): Promise<void> {
  await tx
    .updateTable('translationQueue')
    .set((eb) => ({ failures: eb('failures', '+', 1) }))
    .where((eb) => eb.and({ articleId, lang }))
    .execute();
}
