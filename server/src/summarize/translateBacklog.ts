import { setImmediate } from 'node:timers/promises';
import type { Context } from '../db/store';
import { describeError } from '../runtime/errors';
import { TARGET_LANGUAGES } from './languages';
import { checkedSummary, type Summarizer } from './summarizer';
import { withModels, type Translation } from './translate/openModels';
import {
  countWaiting,
  dropMergedJobs,
  finishJob,
  hasFinding,
  nextJobs,
  postponeJob,
  saveFinding,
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

const scopeOf = ({ articleIds }: TranslateOptions, translation?: Translation): Scope => ({
  languages: translation ? [...translation.models.keys()] : TARGET_LANGUAGES,
  articleIds: articleIds?.toSorted((a, b) => b - a).slice(0, MOST_CHOSEN_ARTICLES),
});

async function workFindings(
  { store }: Context,
  translation: Translation,
  options: TranslateOptions,
): Promise<void> {
  const scope = scopeOf(options, translation);
  for (const job of await nextJobs(store.db, scope, 'desc', MOST_EARLY_FINDINGS)) {
    await setImmediate();
    options.signal?.throwIfAborted();
    const { finding } = job.english;
    if (!finding || (await hasFinding(store.db, job))) continue;
    // An error comes up again with the whole summary, and is reported there.
    const text = await translation.summarizer.translateFinding?.(finding, job.lang).catch(() => '');
    if (text)
      await store.write((tx) => saveFinding(tx, job, text, translation.models.get(job.lang)!));
  }
}

/** Translates only the cards' findings, so that they are there when readers are told of the news. */
export async function translateFindings(
  context: Context,
  options: TranslateOptions & { withinMs: number },
): Promise<void> {
  if (!context.config.translate || options.summarizer) return;
  if ((await countWaiting(context.store.db, scopeOf(options))) === 0) return;
  const deadline = AbortSignal.timeout(options.withinMs);
  const signal = AbortSignal.any([deadline, options.signal ?? deadline]);
  await withModels(context, signal, (translation) =>
    workFindings(context, translation, { ...options, signal }),
  ).catch((error: unknown) => {
    if (!deadline.aborted) throw error;
  });
}

async function workSummaries(
  { store, clock, log }: Context,
  translation: Translation,
  options: TranslateOptions,
  direction: 'asc' | 'desc',
  report: TranslationReport,
): Promise<void> {
  const scope = scopeOf(options, translation);
  const total = await countWaiting(store.db, scope);
  for (let done = 1, errors = 0; errors < MOST_ERRORS; done++) {
    await setImmediate();
    options.signal?.throwIfAborted();
    // Asked anew each time, so that articles which arrive meanwhile go first.
    const [job] = await nextJobs(store.db, scope, direction, 1);
    if (!job) return;
    const { articleId, lang, title, abstract, english } = job;
    try {
      const outcome = await checkedSummary(translation.summarizer, title, abstract, lang, english);
      const made = { generatedAt: clock().toISOString(), model: translation.models.get(lang)! };
      if (await store.write((tx) => finishJob(tx, job, outcome, made))) report[outcome.kind] += 1;
      if ('fault' in outcome) log.warn({ articleId, lang }, `Summary blocked: ${outcome.fault}`);
    } catch (error) {
      options.signal?.throwIfAborted();
      report.problem ??= `Translating article ${articleId} failed: ${describeError(error)}`;
      errors += 1;
      await store.write((tx) => postponeJob(tx, job));
    }
    options.onProgress?.(done, Math.max(done, total));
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
  const { articleIds, summarizer } = options;
  const count = (): Promise<number> => countWaiting(store.db, scopeOf(options));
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
  const work = async (translation: Translation): Promise<void> => {
    await workFindings(context, translation, { ...options, signal });
    // The lock's holder takes the newest, so a run starts at the other end and they meet halfway.
    await workSummaries(
      context,
      translation,
      { ...options, signal },
      lock ? 'desc' : 'asc',
      report,
    );
  };
  const models = new Map(TARGET_LANGUAGES.map((lang) => [lang, null]));
  const working = summarizer ? work({ summarizer, models }) : withModels(context, signal, work);
  const lacking = await working.finally(() => lock?.release());
  const problem = lacking || report.problem;
  if (problem && !options.quiet) log.warn(problem);
  return { ...report, problem, waiting: await count() };
}
