import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { chunksOf } from '../db/bulk';
import type { Context } from '../db/context';
import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { describeError } from '../runtime/describeError';
import { englishSummarizer, SUMMARY_VERSION } from './english/extractSummary';
import { checkedSummary, type Draft, type Summarizer } from './summarizer';
import { dropSummaries, insertSummaries, setSummaryStatus } from './summaryRows';
import { queueTranslations } from './translationQueue';

const BATCH_SIZE = 500;
const STATUSES = ['ready', 'failed', 'blocked'] as const;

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

interface Verdict {
  id: number;
  revision: number;
  status: (typeof STATUSES)[number];
  summary?: Draft;
  error?: true;
}

const idsOf = (some: { id: number }[]): number[] => some.map(({ id }) => id);

/**
 * Summarizes those of the articles that have `status`, and stores the summaries once `clear` has
 * made room. An article that changed meanwhile is left out, and so comes up again.
 */
async function summarizeBatch(
  { store, log, clock }: Context,
  ids: number[],
  status: 'pending' | 'ready',
  { signal, summarizer = englishSummarizer }: Options,
  clear: (tx: Db, verdicts: Verdict[]) => Promise<void>,
): Promise<Verdict[]> {
  // SQLite answers at once, so signals and requests get no turn unless they are given one.
  await setImmediate();
  signal?.throwIfAborted();
  const articles = (db: Db) =>
    db.selectFrom('articles').select(['id', 'revision']).where('id', 'in', ids);
  const rows = await articles(store.db)
    .leftJoin('articleTexts', 'articleId', 'id')
    .select(['title', 'abstract'])
    .where('summaryStatus', '=', status)
    .orderBy('id', 'desc')
    .execute();

  const verdicts: Verdict[] = [];
  for (const { id, revision, title, abstract } of rows) {
    const verdict: Verdict = { id, revision, status: 'failed' };
    verdicts.push(verdict);
    const sections = abstract ? fromJson(abstract) : [];
    if (!sections.some(({ text }) => text.trim())) continue;
    try {
      const outcome = await checkedSummary(summarizer, title, sections, 'en');
      if (outcome.kind !== 'missing') verdict.status = outcome.kind;
      if (outcome.kind === 'ready') verdict.summary = outcome.summary;
      if (outcome.kind === 'blocked')
        log.warn({ articleId: id, lang: 'en' }, `Summary blocked: ${outcome.fault}`);
    } catch (error) {
      log.error({ articleId: id }, `Could not summarize: ${describeError(error)}`);
      verdict.error = true;
    }
  }

  return store.write(async (tx) => {
    const revisions = new Map((await articles(tx).execute()).map((row) => [row.id, row.revision]));
    const current = verdicts.filter(({ id, revision }) => revisions.get(id) === revision);
    const ready = current.filter(({ summary }) => summary);
    await clear(tx, current);
    const drafts = ready.map(({ id, summary }) => ({ ...summary!, articleId: id }));
    await insertSummaries(tx, drafts, {
      lang: 'en',
      generatedAt: clock().toISOString(),
      model: null,
    });
    await queueTranslations(tx, idsOf(ready));
    return current;
  });
}

/** Gives every pending article its English summary, and queues its translations. */
export async function summarizePending(
  context: Context,
  options: Options = {},
): Promise<SummaryCounts> {
  const counts = { ready: 0, failed: 0, blocked: 0, errors: 0 };
  const pending = context.store.db
    .selectFrom('articles')
    .select('id')
    // A literal, as a partial index does not serve a parameter.
    .where('summaryStatus', '=', sql.lit('pending'))
    .orderBy('id', 'desc')
    .limit(BATCH_SIZE);
  for (let batch; (batch = idsOf(await pending.execute())).length > 0;) {
    const stored = await summarizeBatch(
      context,
      batch,
      'pending',
      options,
      async (tx, verdicts) => {
        await dropSummaries(tx, idsOf(verdicts));
        for (const status of STATUSES)
          await setSummaryStatus(
            tx,
            idsOf(verdicts.filter((one) => one.status === status)),
            status,
          );
      },
    );
    for (const { status, error } of stored) {
      counts[status] += 1;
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

export async function hasOutdatedSummaries(db: Db): Promise<boolean> {
  return (await outdated(db).limit(1).executeTakeFirst()) !== undefined;
}

/** Translations stay until theirs are made again, and so does a summary that has no successor. */
async function clearOutdated(tx: Db, verdicts: Verdict[]): Promise<void> {
  if (verdicts.length === 0) return;
  const remade = idsOf(verdicts.filter(({ summary }) => summary));
  await tx
    .updateTable('summaries')
    .set({ version: SUMMARY_VERSION })
    .where('articleId', 'in', idsOf(verdicts))
    .where('lang', '=', 'en')
    .execute();
  await tx.deleteFrom('findings').where('articleId', 'in', idsOf(verdicts)).execute();
  await dropSummaries(tx, remade, 'en');
  await setSummaryStatus(tx, remade, 'ready');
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
    for (const batch of chunksOf(idsOf(all), BATCH_SIZE))
      count += (await summarizeBatch(context, batch, 'ready', options, clearOutdated)).length;
  }
  return count;
}
