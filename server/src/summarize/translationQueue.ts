import { isDeepStrictEqual } from 'node:util';
import { PARTS } from '../../../src/types/api/summaries';
import type { Db } from '../db/store';
import type { TargetLanguage } from '../db/tables/articles';
import { fromJson, toJson } from '../db/tables/columns';
import type { AbstractSection } from '../sources/sourceRecord';
import { TARGET_LANGUAGES } from './languages';
import type { Draft, Outcome } from './summarizer';
import { dropSummaries, insertSummaries, setSummaryStatus } from './summaryRows';

export interface Job {
  articleId: number;
  lang: TargetLanguage;
  title: string;
  abstract: AbstractSection[];
  english: Draft;
}

export interface Scope {
  languages: readonly TargetLanguage[];
  /** Every article when absent. */
  articleIds?: readonly number[] | undefined;
}

/** Queues every language of `ids`. Without them, whatever is missing or partly in English. */
export async function queueTranslations(tx: Db, ids?: number[]): Promise<void> {
  if (ids?.length === 0) return;
  for (const lang of TARGET_LANGUAGES) {
    const whole = tx
      .selectFrom('summaries')
      .select('articleId')
      .where('lang', '=', lang)
      .where('untranslated', '=', toJson<string[]>([]));
    const articles = tx
      .selectFrom('articles')
      .select((eb) => ['id', eb.val(lang).as('lang'), 'indexedAt', eb.lit(0).as('failures')])
      .where('summaryStatus', '=', 'ready')
      .where('mergedInto', 'is', null);
    await tx
      .insertInto('translationQueue')
      .columns(['articleId', 'lang', 'indexedAt', 'failures'])
      .expression(ids ? articles.where('id', 'in', ids) : articles.where('id', 'not in', whole))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

function waiting(db: Db, { languages, articleIds }: Scope) {
  return db
    .selectFrom('translationQueue as queue')
    .innerJoin('articles', 'articles.id', 'queue.articleId')
    .where('summaryStatus', '=', 'ready')
    .where('mergedInto', 'is', null)
    .where('queue.lang', 'in', languages)
    .$if(articleIds !== undefined, (query) => query.where('queue.articleId', 'in', articleIds!));
}

/** A duplicate is never shown again, and its rows would make the queue look busy for good. */
export async function dropMergedJobs(tx: Db): Promise<void> {
  const merged = tx.selectFrom('articles').select('id').where('mergedInto', 'is not', null);
  await tx.deleteFrom('translationQueue').where('articleId', 'in', merged).execute();
}

export async function countWaiting(db: Db, scope: Scope): Promise<number> {
  if (scope.articleIds?.length === 0) return 0;
  const { count } = await waiting(db, scope)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The first `limit` jobs by the articles' arrival, those that met errors last. */
export async function nextJobs(
  db: Db,
  scope: Scope,
  direction: 'asc' | 'desc',
  limit: number,
): Promise<Job[]> {
  const rows = await waiting(db, scope)
    .innerJoin('articleTexts', 'articleTexts.articleId', 'articles.id')
    .innerJoin('summaries', (join) =>
      join.onRef('summaries.articleId', '=', 'articles.id').on('summaries.lang', '=', 'en'),
    )
    .leftJoin('findings', (join) =>
      join.onRef('findings.articleId', '=', 'articles.id').on('findings.lang', '=', 'en'),
    )
    .select(['queue.articleId', 'queue.lang', 'title', 'abstract', 'findings.text as finding'])
    .select([...PARTS, 'abridged', 'abbreviations'])
    .orderBy('failures')
    .orderBy('queue.indexedAt', direction)
    .orderBy('queue.articleId', direction)
    .limit(limit)
    .execute();
  return rows.map(({ articleId, lang, title, abstract, ...english }) => ({
    ...{ articleId, lang, title, abstract: fromJson(abstract) },
    english: {
      ...english,
      finding: english.finding ?? '',
      abridged: english.abridged === 1,
      abbreviations: fromJson(english.abbreviations),
    },
  }));
}

/** False when the text changed, or another process finished the job, while it was translated. */
async function stillWaits(tx: Db, job: Job): Promise<boolean> {
  const scope = { languages: [job.lang], articleIds: [job.articleId] };
  return isDeepStrictEqual(await nextJobs(tx, scope, 'desc', 1), [job]);
}

export async function hasFinding(db: Db, { articleId, lang }: Job): Promise<boolean> {
  const rows = db.selectFrom('findings').select('lang');
  return (await rows.where((eb) => eb.and({ articleId, lang })).execute()).length > 0;
}

export async function saveFinding(
  tx: Db,
  job: Job,
  text: string,
  model: string | null,
): Promise<void> {
  if (!(await stillWaits(tx, job)) || (await hasFinding(tx, job))) return;
  const { articleId, lang } = job;
  await tx.insertInto('findings').values({ articleId, lang, text, model }).execute();
  await setSummaryStatus(tx, [articleId], 'ready');
}

/** Whether the outcome was stored. It takes the place of an earlier translation, good or bad. */
export async function finishJob(
  tx: Db,
  job: Job,
  outcome: Outcome,
  made: { generatedAt: string; model: string | null },
): Promise<boolean> {
  if (!(await stillWaits(tx, job))) return false;
  const { articleId, lang } = job;
  await dropSummaries(tx, [articleId], outcome.kind === 'blocked' ? undefined : lang);
  if (outcome.kind === 'ready')
    await insertSummaries(tx, [{ ...outcome.summary, articleId }], { ...made, lang });
  await setSummaryStatus(tx, [articleId], outcome.kind === 'blocked' ? 'blocked' : 'ready');
  return true;
}

export async function postponeJob(tx: Db, { articleId, lang }: Job): Promise<void> {
  await tx
    .updateTable('translationQueue')
    .set((eb) => ({ failures: eb('failures', '+', 1) }))
    .where((eb) => eb.and({ articleId, lang }))
    .execute();
}
