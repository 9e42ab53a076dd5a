import type { FileReport } from '../../../../src/types/api/runs';
import { readRecordFile } from '../sources/readRecordFile';
import { quietOccasion } from '../store/planWrites';
import { emptyIntake, noteBadRecord, takeIn, untilFailure, type Fetching } from './intake';

/** Reads each file in turn, whatever becomes of the others. */
export async function readFiles(
  fetching: Fetching,
  files: readonly string[],
): Promise<FileReport[]> {
  const occasion = quietOccasion(fetching.run.id, fetching.run.startedAt);
  const reports: FileReport[] = [];
  for (const file of files) {
    const report = { file, ...emptyIntake() };
    const batches = readRecordFile(file, (message) => noteBadRecord(fetching, report, message));
    for await (const records of untilFailure(fetching, report, batches)) {
      await takeIn(fetching, report, { records }, occasion);
      fetching.onProgress?.(`Reading ${file}: ${report.fetched} records`);
    }
    reports.push(report);
  }
  return reports;
}
