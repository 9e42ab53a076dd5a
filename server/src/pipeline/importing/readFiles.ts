import { availableParallelism } from 'node:os';
import type { FileReport } from '../../../../src/types/api/runs';
import { emptyIntake, noteBadRecord, takeIn, untilFailure, type Fetching } from '../fetch/intake';
import { quietOccasion } from '../store/planWrites';
import { isWorthAThread, readAhead } from './readAhead';
import { withStageThreads, type Stage } from './stageThreads';

async function readFile(fetching: Fetching, file: string): Promise<FileReport> {
  const { run, signal, onProgress } = fetching;
  const report = { file, ...emptyIntake() };
  for await (const batch of untilFailure(fetching, report, readAhead(file, signal))) {
    for (const message of batch.badRecords) noteBadRecord(fetching, report, message);
    await takeIn(fetching, report, batch, quietOccasion(run.id, run.startedAt));
    onProgress?.(`Reading ${file}: ${report.fetched} records`);
  }
  return report;
}

/** Reads each file in turn, whatever becomes of the others. `alongside` may start meanwhile. */
export async function readFiles(
  fetching: Fetching,
  files: readonly string[],
  alongside: readonly Stage[],
): Promise<FileReport[]> {
  const { context, run, signal } = fetching;
  const large = (await Promise.all(files.map(isWorthAThread))).includes(true);
  // One core each goes to reading and to storing.
  const stages = large ? alongside.slice(0, Math.max(0, availableParallelism() - 2)) : [];
  const reports: FileReport[] = [];
  run.errors += await withStageThreads(context, stages, signal, async () => {
    for (const file of files) reports.push(await readFile(fetching, file));
  });
  return reports;
}
