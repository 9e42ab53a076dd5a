import { availableParallelism } from 'node:os';
import type { FileReport } from '../../../../src/types/api/runs';
import { emptyIntake, noteBadRecord, takeIn, untilFailure, type Fetching } from '../fetch/intake';
import { differs } from '../store/articleContent';
import { classifierInput, type Rules } from '../store/decide';
import { quietOccasion } from '../store/planWrites';
import type { PreparedBatch } from './preparedBatches';
import { isWorthAThread, readAhead } from './readAhead';
import { withStageThreads, type Stage } from './stageThreads';

/** Uses a classification made on the way, unless merging has since added to its record. */
function withPrepared(rules: Rules, { records, classifications }: PreparedBatch): Rules {
  // Merging copies a record but not its fields, so each is known by its own journal object.
  const places = new Map(records.map((record, place) => [record.journal, place]));
  return {
    ...rules,
    classify(input) {
      const place = places.get(input.journal) ?? -1;
      const prepared = classifications[place];
      return prepared && !differs(classifierInput(input), records[place]!)
        ? prepared
        : rules.classify(input);
    },
  };
}

async function readFile(fetching: Fetching, file: string): Promise<FileReport> {
  const { context, run, signal, onProgress } = fetching;
  const report = { file, ...emptyIntake() };
  const catalog = await context.catalog();
  for await (const batch of untilFailure(fetching, report, readAhead(file, catalog, signal))) {
    for (const message of batch.badRecords) noteBadRecord(fetching, report, message);
    const rules = async (): Promise<Rules> => {
      const current = await fetching.rules();
      return (await context.catalog()) === catalog ? withPrepared(current, batch) : current;
    };
    await takeIn({ ...fetching, rules }, report, batch, quietOccasion(run.id, run.startedAt));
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
