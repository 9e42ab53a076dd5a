import { setImmediate } from 'node:timers/promises';
import type { Context } from '../db/context';
import { describeError } from '../runtime/describeError';
import { TARGET_LANGUAGES } from './languages';
import { checkedSummary, type Summarizer } from './summarizer';
import { openModels, type Translation } from './translate/openModels';
import {
  countWaiting,
  dropMergedJobs,
  finishJob,
  hasFinding,
  nextJobs,
  postponeJob,
  saveFinding,
  type Job,
  type Scope,
} from './translationQueue';

/** More than this means a broken model, not an odd article. */
const MOST_ERRORS = 5;
/** Of a longer list, the rest is left to the backlog. It also bounds the query's parameters. */
const MOST_CHOSEN_ARTICLES = 5000;
/** A few nights' cards. The findings of an older backlog come with their summaries. */
const MOST_EARLY_FINDINGS = 2000;

export interface TranslateOptions {
  /** A run's own articles. They are done even while another process works the backlog. */
  articleIds?: readonly number[];
  signal?: AbortSignal;
  /** In place of the models. */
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

const newest = (ids?: readonly number[]): number[] | undefined =>
  ids?.toSorted((a, b) => b - a).slice(0, MOST_CHOSEN_ARTICLES);

/** Opens the models for `work`, which is spared when there is none. Returns why one is lacking. */
async function withModels(
  context: Context,
  { summarizer, articleIds, signal }: TranslateOptions & { signal: AbortSignal },
  work: (translation: Translation, scope: Scope) => Promise<void>,
): Promise<string | null> {
  const translation: Translation = summarizer
    ? { summarizer, languages: TARGET_LANGUAGES, models: {}, problem: null }
    : await openModels(context, signal);
  const { languages, problem } = translation;
  try {
    if (languages.length > 0)
      await work(translation, { languages, articleIds: newest(articleIds) });
    return problem;
  } finally {
    await translation.close?.();
  }
}

async function workFindings(
  { store }: Context,
  { summarizer, models }: Translation,
  scope: Scope,
  signal: AbortSignal,
): Promise<void> {
  for (const job of await nextJobs(store.db, scope, 'desc', MOST_EARLY_FINDINGS)) {
    await setImmediate();
    signal.throwIfAborted();
    if (!job.english.finding || (await hasFinding(store.db, job))) continue;
    // An error comes up again with the whole summary, and is reported there.
    const text = await summarizer
      .translateFinding?.(job.english.finding, job.lang)
      .catch(() => null);
    if (text) await store.write((tx) => saveFinding(tx, job, text, models[job.lang] ?? null));
  }
}

/** Translates only the cards' findings, so that they are there when readers are told of the news. */
export async function translateFindings(
  context: Context,
  options: TranslateOptions & { withinMs: number },
): Promise<void> {
  const scope = { languages: TARGET_LANGUAGES, articleIds: newest(options.articleIds) };
  if (!context.config.translate || (await countWaiting(context.store.db, scope)) === 0) return;
  const deadline = AbortSignal.timeout(options.withinMs);
  const signal = AbortSignal.any([deadline, options.signal ?? deadline]);
  await withModels(context, { ...options, signal }, (translation, within) =>
    workFindings(context, translation, within, signal),
  ).catch((error: unknown) => {
    if (!deadline.aborted) throw error;
  });
}

async function workSummaries(
  { store, clock, log }: Context,
  { summarizer, models }: Translation,
  scope: Scope,
  { signal, onProgress, direction }: TranslateOptions & { direction: 'asc' | 'desc' },
  report: TranslationReport,
): Promise<void> {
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
    const { articleId, lang, title, abstract, english } = job;
    const outcome = await checkedSummary(summarizer, title, abstract, lang, english).catch(
      (error: unknown) => {
        signal?.throwIfAborted();
        report.problem ??= `Translating article ${articleId} failed: ${describeError(error)}`;
      },
    );
    const made = { generatedAt: clock().toISOString(), model: models[lang] ?? null };
    if (!outcome) {
      postponed.add(keyOf(job));
      await store.write((tx) => postponeJob(tx, job));
    } else if (await store.write((tx) => finishJob(tx, job, outcome, made))) {
      report[outcome.kind] += 1;
      if (outcome.kind === 'blocked')
        log.warn({ articleId, lang }, `Summary blocked: ${outcome.fault}`);
    }
    onProgress?.(done, Math.max(done, total));
  }
}

/**
 * Translates what waits, findings first and newest first, storing each as it is done. A missing
 * model is no failure: the report names it and the queue stays. An aborted `signal` throws.
 */
export async function translateBacklog(
  context: Context,
  options: TranslateOptions = {},
): Promise<TranslationReport> {
  const { config, store, log } = context;
  const articleIds = newest(options.articleIds);
  const count = (): Promise<number> =>
    countWaiting(store.db, { languages: TARGET_LANGUAGES, articleIds });
  const report: TranslationReport = {
    state: config.translate ? 'done' : 'off',
    ready: 0,
    missing: 0,
    blocked: 0,
    waiting: await count(),
    problem: null,
  };
  if (config.translate && !articleIds) await store.write(dropMergedJobs);
  if (!config.translate || report.waiting === 0) return report;

  const lock = await store.tryLock('translate');
  if (!lock && !articleIds) return { ...report, state: 'busy' };
  const signal = AbortSignal.any([options.signal, lock?.lost].filter((one) => one !== undefined));
  // The lock's holder takes the newest, so a run starts at the other end and they meet halfway.
  const direction = lock ? 'desc' : 'asc';
  const lacking = await withModels(context, { ...options, signal }, async (translation, scope) => {
    await workFindings(context, translation, scope, signal);
    await workSummaries(context, translation, scope, { ...options, signal, direction }, report);
  }).finally(() => lock?.release());
  const problem = lacking ?? report.problem;
  if (problem && !options.quiet) log.warn(problem);
  return { ...report, problem, waiting: await count() };
}
