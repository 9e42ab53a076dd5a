import { setImmediate } from 'node:timers/promises';
import type { Context } from '../db/context';
import { fromJson } from '../db/tables/columns';
import { describeError } from '../runtime/describeError';
import { checkedSummary } from './checkedSummary';
import { TARGET_LANGUAGES, type Summarizer } from './summarizer';
import type { Translation } from './translate/openTranslation';
import {
  countWaiting,
  dropMergedJobs,
  finishJob,
  nextJobs,
  postponeJob,
  type Job,
} from './translationQueue';

/** More than this means a broken model, not an odd article. */
const MOST_ERRORS = 5;
/** Of a longer list, the rest is left to the backlog. It also bounds the query's parameters. */
const MOST_CHOSEN_ARTICLES = 5000;

export interface TranslateOptions {
  /** A run's own articles. They are done even while another process works the backlog. */
  articleIds?: readonly number[];
  signal?: AbortSignal;
  summarizer?: Summarizer;
  onProgress?: (done: number, total: number) => void;
  /** For a caller that shows the report's `problem` itself, so that it is not also logged. */
  quiet?: boolean;
}

/** Each count is of one article in one language. */
export interface TranslationReport {
  /** `off` by the operator's setting; `busy` when another process works the backlog. */
  state: 'done' | 'off' | 'busy';
  ready: number;
  /** Could not be given faithfully, and is not tried again. */
  missing: number;
  blocked: number;
  /** Still in the queue. */
  waiting: number;
  /** Why some are still waiting, for the operator. */
  problem: string | null;
}

async function workQueue(
  { store, clock, log }: Context,
  { summarizer, languages }: Translation,
  { articleIds, signal, onProgress }: TranslateOptions,
  direction: 'asc' | 'desc',
  report: TranslationReport,
): Promise<void> {
  const scope = { languages, articleIds };
  const total = await countWaiting(store.db, scope);
  const keyOf = (job: Job): string => `${job.articleId} ${job.lang}`;
  const postponed = new Set<string>();
  for (let done = 1; postponed.size < MOST_ERRORS; done++) {
    await setImmediate();
    signal?.throwIfAborted();
    // Asked anew each time, so that articles which arrive meanwhile go first.
    const jobs = await nextJobs(store.db, scope, direction, postponed.size + 1);
    const job = jobs.find((one) => !postponed.has(keyOf(one)));
    if (!job) return;
    const { articleId, lang } = job;
    const outcome = await checkedSummary(summarizer, job.title, fromJson(job.abstract), lang).catch(
      (error: unknown) => {
        signal?.throwIfAborted();
        report.problem ??= `Translating article ${articleId} failed: ${describeError(error)}`;
      },
    );
    if (!outcome) {
      postponed.add(keyOf(job));
      await store.write((tx) => postponeJob(tx, job));
    } else if (await store.write((tx) => finishJob(tx, job, outcome, clock().toISOString()))) {
      report[outcome.kind] += 1;
      if (outcome.kind === 'blocked') {
        log.warn({ articleId, lang }, `Summary blocked: ${outcome.fault}`);
      }
    }
    onProgress?.(done, Math.max(done, total));
  }
}

/**
 * Translates what waits, newest first, storing each as it is done. A missing model is no failure:
 * the report names it and the queue stays. An aborted `signal` throws.
 */
export async function translateBacklog(
  context: Context,
  options: TranslateOptions = {},
): Promise<TranslationReport> {
  const { config, store, log } = context;
  const count = (articleIds?: readonly number[]): Promise<number> =>
    countWaiting(store.db, { languages: TARGET_LANGUAGES, articleIds });
  const articleIds = options.articleIds?.toSorted((a, b) => b - a).slice(0, MOST_CHOSEN_ARTICLES);
  const report: TranslationReport = {
    state: config.translate ? 'done' : 'off',
    ready: 0,
    missing: 0,
    blocked: 0,
    waiting: await count(articleIds),
    problem: null,
  };
  if (config.translate && !articleIds) await store.write(dropMergedJobs);
  if (!config.translate || report.waiting === 0) return report;

  const lock = await store.tryLock('translate');
  if (!lock && !articleIds) return { ...report, state: 'busy' };
  const signal = AbortSignal.any([options.signal, lock?.lost].filter((one) => one !== undefined));
  let translation: Translation | undefined;
  try {
    translation = options.summarizer
      ? { summarizer: options.summarizer, languages: TARGET_LANGUAGES, problem: null }
      : await (await import('./translate/openTranslation')).openTranslation(context, signal);
    report.problem = translation.problem;
    // The lock's holder takes the newest, so a run starts at the other end and they meet halfway.
    const direction = lock ? 'desc' : 'asc';
    if (translation.languages.length > 0) {
      await workQueue(context, translation, { ...options, articleIds, signal }, direction, report);
    }
  } finally {
    await lock?.release();
    await translation?.close?.();
  }
  if (report.problem && !options.quiet) log.warn(report.problem);
  return { ...report, waiting: await count(articleIds) };
}
