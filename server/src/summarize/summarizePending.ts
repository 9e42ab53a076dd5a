import { setImmediate } from 'node:timers/promises';
import { sql, type InferResult } from 'kysely';
import { chunksOf } from '../db/bulk';
import type { Context, Db } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { describeError } from '../runtime/errors';
import { englishSummarizer, SUMMARY_VERSION } from './english/extractSummary';
import { checkedSummary, type Outcome, type Summarizer } from './summarizer';
import { dropSummaries, insertSummaries, setSummaryStatus } from './summaryRows';
import { queueTranslations } from './translationQueue';

const BATCH_SIZE = 500;
const STATUS = { ready: 'ready', missing: 'failed', blocked: 'blocked' } as const;

interface Options {
  /** Aborting throws between batches; what is stored by then stays. */
  signal?: AbortSignal;
  summarizer?: Summarizer;
}

export interface SummaryCounts {
  ready: number;
  /** Nearly always for want of an abstract. */
  failed: number;
  blocked: number;
  /** How many of `failed` are due to an error, which is logged. */
  errors: number;
}

type Unsummarized = InferResult<ReturnType<typeof withStatus>>[number];
type Verdict = Outcome & { id: number; revision: number; error?: true };

const withStatus = (db: Db, status: 'pending' | 'ready') =>
  db
    .selectFrom('articles')
    .leftJoin('articleTexts', 'articleId', 'id')
    .select(['id', 'revision', 'title', 'abstract'])
    // A literal, as a partial index does not serve a parameter.
    .where('summaryStatus', '=', sql.lit(status));

const idsOf = (some: { id: number }[]): number[] => some.map(({ id }) => id);

async function judge(
  { log }: Context,
  summarizer: Summarizer,
  row: Unsummarized,
): Promise<Verdict> {
  const { id, revision, title } = row;
  const abstract = row.abstract ? fromJson(row.abstract) : [];
  if (!abstract.some(({ text }) => text.trim())) return { id, revision, kind: 'missing' };
  try {
    const outcome = await checkedSummary(summarizer, title, abstract, 'en');
    if ('fault' in outcome) log.warn({ articleId: id }, `Summary blocked: ${outcome.fault}`);
    return { id, revision, ...outcome };
  } catch (error) {
    log.error({ articleId: id }, `Could not summarize: ${describeError(error)}`);
    return { id, revision, kind: 'missing', error: true };
  }
}

/**
 * Summarizes the articles, and stores the summaries once `clear` has made room. An article that
 * changed meanwhile is left out, and so comes up again.
 */
async function summarizeBatch(
  context: Context,
  batch: Unsummarized[],
  { signal, summarizer = englishSummarizer }: Options,
  clear: (tx: Db, verdicts: Verdict[]) => Promise<void>,
): Promise<Verdict[]> {
  // SQLite answers at once, so signals and requests get no turn unless they are given one.
  await setImmediate();
  signal?.throwIfAborted();
  const verdicts: Verdict[] = [];
  for (const row of batch) verdicts.push(await judge(context, summarizer, row));
  const made = { lang: 'en', generatedAt: context.clock().toISOString(), model: null } as const;
  return context.store.write(async (tx) => {
    const now = tx
      .selectFrom('articles')
      .select(['id', 'revision'])
      .where('id', 'in', idsOf(batch));
    const revisions = new Map((await now.execute()).map((row) => [row.id, row.revision]));
    const current = verdicts.filter(({ id, revision }) => revisions.get(id) === revision);
    const ready = current.filter((verdict) => verdict.kind === 'ready');
    if (current.length > 0) await clear(tx, current);
    await insertSummaries(
      tx,
      ready.map(({ id, summary }) => ({ ...summary, articleId: id })),
      made,
    );
    await queueTranslations(tx, idsOf(ready));
    return current;
  });
}

async function clearPending(tx: Db, verdicts: Verdict[]): Promise<void> {
  await dropSummaries(tx, idsOf(verdicts));
  for (const [kind, status] of Object.entries(STATUS))
    await setSummaryStatus(tx, idsOf(verdicts.filter((one) => one.kind === kind)), status);
}

/** Gives every pending article its English summary, and queues its translations. */
export async function summarizePending(
  context: Context,
  options: Options = {},
): Promise<SummaryCounts> {
  const counts = { ready: 0, failed: 0, blocked: 0, errors: 0 };
  const pending = withStatus(context.store.db, 'pending').orderBy('id', 'desc').limit(BATCH_SIZE);
  for (let batch; (batch = await pending.execute()).length > 0;) {
    for (const { kind, error } of await summarizeBatch(context, batch, options, clearPending)) {
      counts[STATUS[kind]] += 1;
      if (error) counts.errors += 1;
    }
  }
  return counts;
}

const outdated = (db: Db) =>
  db
    .selectFrom('summaries')
    .innerJoin('articles', 'id', 'articleId')
    .select('id')
    .where('lang', '=', 'en')
    .where('version', '<', SUMMARY_VERSION)
    .where('summaryStatus', '=', 'ready');

export async function hasPendingSummaries(db: Db): Promise<boolean> {
  return (await withStatus(db, 'pending').limit(1).executeTakeFirst()) !== undefined;
}

export async function hasOutdatedSummaries(db: Db): Promise<boolean> {
  return (await outdated(db).limit(1).executeTakeFirst()) !== undefined;
}

/** Translations stay until theirs are made again, and so does a summary that has no successor. */
async function clearOutdated(tx: Db, verdicts: Verdict[]): Promise<void> {
  const remade = idsOf(verdicts.filter(({ kind }) => kind === 'ready'));
  const renewed = tx.updateTable('summaries').set({ version: SUMMARY_VERSION });
  await renewed.where('articleId', 'in', idsOf(verdicts)).where('lang', '=', 'en').execute();
  await tx.deleteFrom('findings').where('articleId', 'in', idsOf(verdicts)).execute();
  await dropSummaries(tx, remade, 'en');
  await setSummaryStatus(tx, idsOf(verdicts), 'ready');
}

/**
 * Makes an earlier release's summaries again, newest first, and returns how many. The feed's
 * history is not touched, so no article becomes new.
 */
export async function remakeSummaries(context: Context, options: Options = {}): Promise<number> {
  const { db } = context.store;
  let count = 0;
  while (await hasOutdatedSummaries(db)) {
    const all = await outdated(db).orderBy('indexedAt', 'desc').orderBy('id', 'desc').execute();
    for (const ids of chunksOf(idsOf(all), BATCH_SIZE)) {
      const batch = withStatus(db, 'ready').where('id', 'in', ids).orderBy('indexedAt', 'desc');
      const rows = await batch.execute();
      if (rows.length > 0)
        count += (await summarizeBatch(context, rows, options, clearOutdated)).length;
    }
  }
  return count;
}
