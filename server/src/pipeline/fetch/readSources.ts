import type { SourceReport } from '../../../../src/types/api/runs';
import { SOURCE_NAMES } from '../../catalog/sourceNames';
import { inChunks } from '../../db/bulk';
import type { Db } from '../../db/store';
import type { Source, SourceJournal } from '../../sources/source';
import type { Occasion } from '../store/planWrites';
import type { Batch } from '../store/storeRecords';
import {
  emptyIntake,
  noteBadRecord,
  noteWarning,
  takeIn,
  untilFailure,
  type Fetching,
} from './intake';
import {
  markCovered,
  markSuccess,
  planWindows,
  type JournalWindow,
  type WindowPlan,
} from './planWindows';

async function storedPmids(db: Db, pmids: string[]): Promise<string[]> {
  const rows = await inChunks(pmids, (chunk) =>
    db.selectFrom('sourceRecords').select('pmid').distinct().where('pmid', 'in', chunk).execute(),
  );
  return rows.flatMap((row) => row.pmid ?? []);
}

function occasionOf(
  { run }: Fetching,
  plan: WindowPlan,
  window: JournalWindow,
  { revised }: Batch,
): Occasion {
  const quiet = plan.firstFill || run.kind !== 'fetch';
  const widened = window.from < plan.newsFrom && !revised;
  return {
    runId: run.id,
    now: run.startedAt,
    quietRetags: quiet,
    isBackIssue: ({ enteredOn, journalId }) =>
      quiet || plan.newJournalIds.has(journalId) || (widened && (enteredOn ?? '') < plan.newsFrom),
  };
}

async function readWindow(
  fetching: Fetching,
  source: Source,
  plan: WindowPlan,
  window: JournalWindow,
  report: SourceReport,
): Promise<void> {
  const { context, signal, onProgress } = fetching;
  const events = source.fetch({
    ...window,
    signal,
    storedPmids: (pmids) => storedPmids(context.store.db, pmids),
  });
  for await (const event of untilFailure(fetching, report, events)) {
    if (event.kind === 'unrecognised') report.unrecognisedJournalIds.push(...event.journalIds);
    else if (event.kind === 'badRecord') noteBadRecord(fetching, report, event.message);
    else if (event.kind === 'warning') noteWarning(fetching, report, event.message);
    else {
      const batch = { records: event.records, revised: event.kind === 'revised' };
      await takeIn(fetching, report, batch, occasionOf(fetching, plan, window, batch));
      onProgress?.(`Reading ${SOURCE_NAMES[source.id]}: ${report.fetched} records`);
    }
  }
}

async function readSource(
  fetching: Fetching,
  source: Source,
  plan: WindowPlan,
): Promise<SourceReport> {
  const { context, run, onProgress } = fetching;
  const report: SourceReport = {
    source: source.id,
    from: plan.windows.at(-1)?.from ?? plan.newsFrom,
    to: run.date,
    firstFill: plan.firstFill,
    ...emptyIntake(),
    unrecognisedJournalIds: [],
  };
  onProgress?.(`Searching ${SOURCE_NAMES[source.id]} from ${report.from}`);
  for (const window of plan.windows) {
    await readWindow(fetching, source, plan, window, report);
    if (report.failure) {
      context.log.error({ source: source.id }, report.failure);
      return report;
    }
    await context.store.write((tx) =>
      markCovered(tx, source.id, window, report.unrecognisedJournalIds, run.startedAt),
    );
  }
  if (run.kind === 'fetch') {
    await context.store.write((tx) => markSuccess(tx, source.id, run.startedAt));
  }
  return report;
}

/** Reads each source in turn, whatever becomes of the others. */
export async function readSources(
  fetching: Fetching,
  sources: readonly Source[],
  journals: readonly SourceJournal[],
  days?: number,
): Promise<SourceReport[]> {
  const { context, run } = fetching;
  const now = new Date(run.startedAt);
  const turns = await Promise.all(
    sources.map(async (source) => ({
      source,
      plan: await planWindows(context.store.db, source.id, journals, now, days),
    })),
  );
  // A first fill announces nothing, so it must not get to tonight's articles before the other source.
  turns.sort((a, b) => Number(a.plan.firstFill) - Number(b.plan.firstFill));
  const reports: SourceReport[] = [];
  for (const { source, plan } of turns) reports.push(await readSource(fetching, source, plan));
  return reports;
}
