import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { SummaryText } from '../../../src/types/api/summaries';
import { splitSentences } from '../../../src/utils/text/sentences';
import { insertRows } from '../db/bulk';
import type { Context } from '../db/context';
import type { Db } from '../db/store';
import { fromJson, type Json } from '../db/tables/columns';
import { describeError } from '../runtime/describeError';
import type { AbstractSection } from '../sources/sourceRecord';
import { checkedSummary } from './checkedSummary';
import { createSummarizer } from './createSummarizer';
import type { Summarizer } from './summarizer';
import { dropSummaries, queueTranslations, setSummaryStatus } from './summaryRows';

const BATCH_SIZE = 500;
const STATUSES = ['ready', 'failed', 'blocked'] as const;

export interface SummaryCounts {
  ready: number;
  /** Nearly always for want of an abstract. */
  failed: number;
  blocked: number;
  /** How many of `failed` are due to an error, which is logged. */
  errors: number;
}

interface Pending {
  id: number;
  revision: number;
  title: string;
  abstract: Json<AbstractSection[]> | null;
}

interface Verdict {
  id: number;
  revision: number;
  status: (typeof STATUSES)[number];
  summary?: SummaryText;
  error?: true;
}

function readPending(db: Db): Promise<Pending[]> {
  return (
    db
      .selectFrom('articles')
      .leftJoin('articleTexts', 'articleId', 'id')
      .select(['id', 'revision', 'title', 'abstract'])
      // A literal, as a partial index does not serve a parameter.
      .where('summaryStatus', '=', sql.lit('pending'))
      .orderBy('id', 'desc')
      .limit(BATCH_SIZE)
      .execute()
  );
}

async function judge({ log }: Context, summarizer: Summarizer, row: Pending): Promise<Verdict> {
  const { id, revision } = row;
  const abstract = row.abstract ? fromJson(row.abstract) : [];
  if (!abstract.some((section) => section.text.trim())) return { id, revision, status: 'failed' };
  try {
    const outcome = await checkedSummary(summarizer, row.title, abstract, 'en');
    if (outcome.kind === 'ready')
      return { id, revision, status: 'ready', summary: outcome.summary };
    if (outcome.kind === 'missing') return { id, revision, status: 'failed' };
    log.warn({ articleId: id, lang: 'en' }, `Summary blocked: ${outcome.fault}`);
    return { id, revision, status: 'blocked' };
  } catch (error) {
    log.error({ articleId: id }, `Could not summarize: ${describeError(error)}`);
    return { id, revision, status: 'failed', error: true };
  }
}

/** Returns what it stored. An article that changed meanwhile stays pending for the next batch. */
async function storeVerdicts(tx: Db, verdicts: Verdict[], generatedAt: string): Promise<Verdict[]> {
  const idsOf = (some: Verdict[]): number[] => some.map((verdict) => verdict.id);
  const rows = await tx
    .selectFrom('articles')
    .select(['id', 'revision'])
    .where('id', 'in', idsOf(verdicts))
    .execute();
  const revisions = new Map(rows.map((row) => [row.id, row.revision]));
  const current = verdicts.filter(({ id, revision }) => revisions.get(id) === revision);
  if (current.length === 0) return current;

  await dropSummaries(tx, idsOf(current));
  for (const status of STATUSES) {
    await setSummaryStatus(tx, idsOf(current.filter((one) => one.status === status)), status);
  }
  const summaries = current.flatMap(({ id, summary }) =>
    summary ? { articleId: id, lang: 'en' as const, generatedAt, ...summary } : [],
  );
  await insertRows(tx, 'summaries', summaries);
  const findings = summaries.flatMap(({ articleId, lang, conclusion }) =>
    conclusion ? { articleId, lang, text: splitSentences(conclusion)[0]! } : [],
  );
  await insertRows(tx, 'findings', findings);
  await queueTranslations(tx, idsOf(current));
  return current;
}

/**
 * Gives every pending article its English summary and queues its translations. An aborted `signal`
 * throws between batches; what is stored by then stays.
 */
export async function summarizePending(
  context: Context,
  {
    signal,
    summarizer = createSummarizer(),
  }: { signal?: AbortSignal; summarizer?: Summarizer } = {},
): Promise<SummaryCounts> {
  const counts = { ready: 0, failed: 0, blocked: 0, errors: 0 };
  for (;;) {
    // SQLite answers at once, so signals and requests get no turn unless they are given one.
    await setImmediate();
    signal?.throwIfAborted();
    const batch = await readPending(context.store.db);
    if (batch.length === 0) return counts;
    const verdicts: Verdict[] = [];
    for (const row of batch) verdicts.push(await judge(context, summarizer, row));
    const now = context.clock().toISOString();
    for (const stored of await context.store.write((tx) => storeVerdicts(tx, verdicts, now))) {
      counts[stored.status] += 1;
      if (stored.error) counts.errors += 1;
    }
  }
}
