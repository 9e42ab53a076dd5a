import type { PipelineRun } from '../../../src/types/api/runs';
import type { Context } from '../db/store';
import { unrecognisedJournals } from '../health/healthReport';
import { journalFlags } from '../health/journalFlags';
import { translationModels } from '../health/translationModels';
import { notifyReaders } from '../notifications/notifyReaders';
import { describeError, Refusal } from '../runtime/errors';
import { remakeSummaries, summarizePending } from '../summarize/summarizePending';
import type { Summarizer } from '../summarize/summarizer';
import { translateBacklog, translateFindings } from '../summarize/translateBacklog';
import { indexPending } from '../textIndex/indexPending';
import { countUnclassified, retryUnclassified } from './catchUpTags';
import { currentRules } from './currentRules';
import type { Fetching } from './fetch/intake';
import { FIRST_FILL_DAYS } from './fetch/planWindows';
import { readFiles } from './fetch/readFiles';
import { readSources } from './fetch/readSources';
import { repairClock } from './runs/repairClock';
import { addDetails, failRun, openRun, saveRun } from './runs/runHistory';
import { withLock, type Controls } from './runs/withLock';
import { quietOccasion } from './store/planWrites';
import { admitHeldBack } from './store/reviewStored';
import { upgradeTags } from './upgrade';

export interface RunOptions extends Controls {
  summarizer?: Summarizer;
}

/** How long the notification waits for the cards to be in their reader's language. */
const FINDINGS_WITHIN_MS = 600_000;
const IN_TURN = { name: 'run', waitingText: 'Waiting for the run in progress to end' };

type Reports = Partial<Pick<PipelineRun['details'], 'sources' | 'files'>>;

function withReports(run: PipelineRun, { sources = [], files = [] }: Reports): PipelineRun {
  const sum = (count: 'fetched' | 'errors'): number =>
    [...sources, ...files].reduce((total, intake) => total + intake[count], 0);
  const details = { ...run.details, sources, files };
  return { ...run, fetched: sum('fetched'), errors: run.errors + sum('errors'), details };
}

function endState({ details: { sources, files } }: PipelineRun): 'done' | 'failed' {
  const allSourcesDown = sources.length > 0 && sources.every((source) => source.failure);
  return allSourcesDown || files.some((file) => file.failure) ? 'failed' : 'done';
}

async function newsOf({ store }: Context, runId: string): Promise<number[]> {
  const news = await store.db
    .selectFrom('articleVersions')
    .select('articleId')
    .distinct()
    .where('runId', '=', runId)
    .where('quiet', '=', 0)
    .execute();
  return news.map(({ articleId }) => articleId);
}

/** The stages in order. Each is safe to repeat, and takes up whatever an earlier run left. */
async function runStages(
  context: Context,
  kind: PipelineRun['kind'],
  { summarizer, signal, onProgress }: RunOptions & { signal: AbortSignal },
  fetch: (fetching: Fetching) => Promise<Reports>,
): Promise<PipelineRun> {
  let run = await openRun(context, kind);
  const enter = async (state: PipelineRun['state'], progress: string): Promise<void> => {
    signal.throwIfAborted();
    onProgress?.(progress);
    run = await saveRun(context, run, state);
  };
  try {
    const rules = () => currentRules(context);
    await upgradeTags(context, { signal, onProgress });
    const quiet = quietOccasion(run.id, run.startedAt);
    const news = { ...quiet, isBackIssue: () => false, quietRetags: false };
    await retryUnclassified(context, kind === 'fetch' ? news : quiet);
    run = withReports(run, await fetch({ context, run, rules, signal, onProgress }));
    run.details.unclassified = await countUnclassified(context);
    run.errors += run.details.unclassified;
    await enter('summarizing', 'Summarizing');
    run.errors += (await summarizePending(context, { signal, summarizer })).errors;
    await enter('indexing', 'Indexing');
    await indexPending(context, signal);
    // A failed run is tried again, and the day's one message is kept for that.
    if (kind === 'fetch' && endState(run) === 'done') {
      const articleIds = await newsOf(context, run.id);
      const withinMs = FINDINGS_WITHIN_MS;
      if (articleIds.length > 0)
        await translateFindings(context, { articleIds, withinMs, signal, summarizer });
      await enter('notifying', 'Notifying');
      await notifyReaders(context);
    }
    if (kind === 'fetch') {
      run.details.flags = await journalFlags(context, await unrecognisedJournals(context));
    }
    return await saveRun(context, run, endState(run));
  } catch (error) {
    // Once the lock is lost, the run's row may be another process's.
    signal.throwIfAborted();
    // What stopped the run may also stop this; the next run then finds it unfinished.
    await saveRun(context, failRun(run, describeError(error)), 'failed').catch(() => undefined);
    throw error;
  }
}

/** One night's work, now. `days` widens the window. Refused while another run is in progress. */
export async function runPipeline(
  context: Context,
  options: RunOptions & { days?: number } = {},
): Promise<PipelineRun> {
  const fetchNight = async (fetching: Fetching): Promise<Reports> => {
    const journals = (await context.catalog()).journals.filter((journal) => journal.active);
    // A newer seed can widen a journal's scope, and then no curator's command recovers its records.
    const unscoped = journals.filter(({ scope }) => scope === 'all').map(({ id }) => id);
    await admitHeldBack(context, unscoped, await fetching.rules());
    return { sources: await readSources(fetching, journals, options.days) };
  };
  const run = await withLock(context.store, { ...options, name: 'run' }, async (signal) => {
    await repairClock(context);
    return runStages(context, 'fetch', { ...options, signal }, fetchNight);
  });
  // These take minutes, so they come when the feed is up to date and the lock is free.
  await remakeSummaries(context, { signal: options.signal });
  const articleIds = await newsOf(context, run.id);
  const onProgress = (done: number, total: number) =>
    options.onProgress?.(`Translating: ${done} of ${total}`);
  if (articleIds.length > 0)
    await translateBacklog(context, { ...options, articleIds, onProgress });
  return addDetails(context, run, { translationModels: await translationModels(context) });
}

/** Sends files through the pipeline, notifying nobody. A file that cannot be read fails the run. */
export function importFiles(
  context: Context,
  files: readonly string[],
  options: RunOptions = {},
): Promise<PipelineRun> {
  return withLock(context.store, { ...options, ...IN_TURN }, (signal) =>
    runStages(context, 'import', { ...options, signal }, async (fetching) => ({
      files: await readFiles(fetching, files),
    })),
  );
}

/** Fetches one journal's last 30 days, notifying nobody. Waits for a run that is in progress. */
export async function fetchBackIssues(
  context: Context,
  journalId: string,
  options: RunOptions = {},
): Promise<PipelineRun> {
  const journal = (await context.catalog()).journals.find(({ id }) => id === journalId);
  if (!journal?.active) throw new Refusal('notFound', `No active journal has the id ${journalId}`);
  return withLock(context.store, { ...options, ...IN_TURN }, (signal) =>
    runStages(context, 'backIssues', { ...options, signal }, async (fetching) => ({
      sources: await readSources(fetching, [journal], FIRST_FILL_DAYS),
    })),
  );
}
