import { SOURCE_NAMES } from '../../../../src/types/api/articles';
import type { SourceReport } from '../../../../src/types/api/runs';
import { inChunks } from '../../db/bulk';
import type { Db } from '../../db/store';
import { shiftDay } from '../../runtime/time';
import { europepmcSource } from '../../sources/europepmc/europepmcSource';
import { pubmedSource } from '../../sources/pubmed/pubmedSource';
import type { RecordBatch, Source, SourceEvent, SourceJournal } from '../../sources/source';
import type { Occasion } from '../store/planWrites';
import { askAgain, awaitRecords, saveAwaited, type Awaited } from './awaitedRecords';
import {
  emptyIntake,
  noteBadRecord,
  noteWarning,
  takeIn,
  untilFailure,
  type Fetching,
} from './intake';
import {
  announceNothingSoFar,
  latest,
  markCovered,
  moveWindow,
  NEVER_NEWS,
  planWindows,
  type WindowPlan,
  type WindowResult,
} from './planWindows';

/** So many journals never all rest for so many days. */
const SILENCE = { journals: 10, days: 3 };

/** One source's turn in a run. */
interface SourceRead extends Fetching {
  plan: WindowPlan;
  report: SourceReport;
  result: WindowResult;
  awaited: Awaited;
}

async function storedPmids(db: Db, pmids: string[]): Promise<string[]> {
  const rows = await inChunks(pmids, (chunk) =>
    db.selectFrom('sourceRecords').select('pmid').distinct().where('pmid', 'in', chunk).execute(),
  );
  return rows.flatMap((row) => row.pmid ?? []);
}

const isQuiet = ({ plan, run }: SourceRead): boolean => !plan.completeUpTo || run.kind !== 'fetch';

/** Stores new records, or with a `newsFrom` of null revisions. */
async function takeBatch(
  read: SourceRead,
  batch: RecordBatch,
  newsFrom: string | null,
): Promise<void> {
  const { context, run, plan, report } = read;
  const pmids = newsFrom ? batch.records.flatMap(({ pmid }) => pmid ?? []) : [];
  const stored = new Set<string | null>(await storedPmids(context.store.db, pmids));
  const isBackIssue: Occasion['isBackIssue'] = ({ pmid, enteredOn, revisedOn, journalId }) => {
    if (isQuiet(read) || newsFrom === null) return isQuiet(read);
    // A longer window also brings the revisions that admit a held-back record.
    const day = stored.has(pmid) ? revisedOn : enteredOn;
    return (day ?? '') < latest(newsFrom, plan.journalNewsFrom.get(journalId) ?? '');
  };
  const occasion = { runId: run.id, now: run.startedAt, quietRetags: isQuiet(read), isBackIssue };
  await takeIn(read, report, { ...batch, revised: newsFrom === null }, occasion);
}

/** Stores a source's answers. Records that entered it before `newsFrom` are back issues. */
async function takeEvents(
  read: SourceRead,
  events: AsyncIterable<SourceEvent>,
  newsFrom: string,
): Promise<void> {
  const { run, plan, report, result, awaited, onProgress } = read;
  const lateNewsFrom = isQuiet(read) ? NEVER_NEWS : (plan.restoredOn ?? newsFrom);
  const expect = (pmids: string[], revised: boolean): void =>
    awaitRecords(awaited, pmids, revised ? null : lateNewsFrom, run.startedAt);

  for await (const event of untilFailure(read, report, events)) {
    if (event.kind === 'unrecognised') result.unrecognisedIds.push(...event.journalIds);
    else if (event.kind === 'warning') noteWarning(read, report, event.message);
    else if (event.kind === 'shortfall') {
      result.short = true;
      report.undelivered += event.count;
      noteWarning(read, report, `${event.message}; these days will be searched again`);
    } else if (event.kind === 'undelivered') {
      report.undelivered += event.pmids.length;
      expect(event.pmids, event.revised);
      for (const pmid of event.pmids)
        noteBadRecord(read, report, `Record ${pmid} is listed, but was not delivered`);
    } else {
      const { batch, revised } = event;
      await takeBatch(read, batch, revised ? null : newsFrom);
      const skipped = batch.problems.filter(({ kind }) => kind !== 'mended').map(({ key }) => key);
      expect(skipped, revised);
      const days = revised ? [] : batch.records.map(({ enteredOn }) => enteredOn ?? '');
      result.newestDay = latest(result.newestDay, ...days);
      onProgress?.(`Reading ${SOURCE_NAMES[plan.source]}: ${report.fetched} records`);
    }
  }
}

async function readWindows(read: SourceRead, source: Source): Promise<void> {
  const { context, run, plan, report, result } = read;
  for (const window of plan.windows) {
    const request = { ...window, storedPmids: storedPmids.bind(null, context.store.db) };
    await takeEvents(read, source.fetch(request), window.from < plan.newsFrom ? plan.newsFrom : '');
    if (report.failure) return;
  }
  const asked = plan.windows.flatMap((window) => window.journals).length;
  if (asked > 1 && new Set(result.unrecognisedIds).size === asked) {
    report.errors += 1;
    report.failure = `${SOURCE_NAMES[source.id]} recognises none of the journals`;
  } else if (run.kind === 'fetch') {
    const late = askAgain(context, source, read.awaited, result.newestDay !== '');
    for await (const { batch, newsFrom } of untilFailure(read, report, late)) {
      await takeBatch(read, batch, newsFrom);
    }
  }
}

/** Only now does the store count the days as read, and with them the records that are still due. */
async function finishSource(tx: Db, read: SourceRead, source: Source): Promise<void> {
  const { run, plan, report, result } = read;
  await markCovered(tx, plan, result);
  if (source.byPmid) report.awaited = await saveAwaited(tx, source.id, read.awaited);
  if (run.kind !== 'fetch') return;
  const since = await moveWindow(tx, plan, result);
  const journals = plan.windows.flatMap((window) => window.journals);
  if (journals.length < SILENCE.journals || shiftDay(since, SILENCE.days) > run.date) return;
  report.silentSince = since;
  const silence = `${SOURCE_NAMES[source.id]} has had no new record from ${since} on`;
  noteBadRecord(read, report, `${silence}; run \`neurodigest doctor\``);
}

async function readSource(
  fetching: Fetching,
  source: Source,
  plan: WindowPlan,
): Promise<SourceReport> {
  const { context, run, onProgress } = fetching;
  const result: WindowResult = { newestDay: '', short: false, unrecognisedIds: [] };
  const report: SourceReport = {
    source: source.id,
    from: plan.windows.at(-1)?.from ?? plan.newsFrom,
    to: run.date,
    firstFill: !plan.completeUpTo,
    ...emptyIntake(),
    unrecognisedJournalIds: result.unrecognisedIds,
    undelivered: 0,
    awaited: 0,
    silentSince: null,
  };
  const read = { ...fetching, plan, report, result, awaited: { due: new Map(), settled: [] } };
  onProgress?.(`Searching ${SOURCE_NAMES[source.id]} from ${report.from}`);
  await readWindows(read, source);
  if (report.failure) context.log.error({ source: source.id }, report.failure);
  const mayHaveAdded = report.outcomes.added ?? run.details.interruptions.length;
  await context.store.write(async (tx) => {
    if (plan.restoredOn && mayHaveAdded) await announceNothingSoFar(tx);
    if (!report.failure) await finishSource(tx, read, source);
  });
  return report;
}

/** Reads each source in turn, whatever becomes of the other. PubMed's records are the fuller ones. */
export async function readSources(
  fetching: Fetching,
  journals: readonly SourceJournal[],
  days?: number,
): Promise<SourceReport[]> {
  const { context, run, signal, onProgress } = fetching;
  const options = { signal, patient: run.kind === 'fetch', onRetry: onProgress };
  const sources = [pubmedSource(context.config, options), europepmcSource(context.config, options)];
  const now = new Date(run.startedAt);
  const turns = await Promise.all(
    sources.map(async (source) => ({
      source,
      plan: await planWindows(context.store.db, source.id, journals, now, days),
    })),
  );
  // A first fill announces nothing, so it must not get to tonight's articles before the other source.
  turns.sort((a, b) => Number(!a.plan.completeUpTo) - Number(!b.plan.completeUpTo));
  const reports: SourceReport[] = [];
  for (const { source, plan } of turns) reports.push(await readSource(fetching, source, plan));
  return reports;
}
