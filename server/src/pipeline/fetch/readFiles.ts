import type { FileReport } from '../../../../src/types/api/runs';
import { readAhead } from '../../sources/readAhead';
import { quietOccasion } from '../store/planWrites';
import { emptyIntake, takeIn, untilFailure, type Fetching } from './intake';

/** Reads each file in turn, whatever becomes of the others. */
export async function readFiles(
  fetching: Fetching,
  files: readonly string[],
): Promise<FileReport[]> {
  const { run, signal, onProgress } = fetching;
  const reports = files.map((file) => ({ file, ...emptyIntake() }));
  for (const report of reports) {
    const { file } = report;
    for await (const batch of untilFailure(fetching, report, readAhead(file, signal))) {
      await takeIn(fetching, report, batch, quietOccasion(run.id, run.startedAt));
      onProgress?.(`Reading ${file}: ${report.fetched} records`);
    }
  }
  return reports;
}
