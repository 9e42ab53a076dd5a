import { on } from 'node:events';
import { stat } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import type { FileReport } from '../../../../src/types/api/runs';
import { Refusal } from '../../runtime/errors';
import { packageFile } from '../../runtime/packageFile';
import { readFileBatches } from '../../sources/readRecordFile';
import type { RecordBatch } from '../../sources/source';
import { emptyIntake, takeIn, untilFailure, type Fetching } from '../fetch/intake';
import { quietOccasion } from '../store/planWrites';

/** A smaller file is read before a thread has started. */
const THREAD_FROM_BYTES = 500_000;
/** Bounds the memory that is held when storing is the slower side. */
const BATCHES_AHEAD = 3;

/** `end` holds the cause when the file could not be read to its end. */
export type ReaderMessage = { batch: RecordBatch } | { end: string | null };

/** Without this thread, a large import takes a third longer or more. */
async function* readInThread(file: string, signal: AbortSignal): AsyncIterable<RecordBatch> {
  const worker = new Worker(packageFile('dist/readAhead.worker.mjs'), { workerData: { file } });
  try {
    for (let asked = 0; asked < BATCHES_AHEAD; asked += 1) worker.postMessage('next');
    for await (const [text] of on(worker, 'message', { signal })) {
      const message = JSON.parse(text as string) as ReaderMessage;
      if ('end' in message) {
        if (message.end === null) return;
        throw new Refusal('invalid', message.end);
      }
      worker.postMessage('next');
      yield message.batch;
    }
  } finally {
    await worker.terminate();
  }
}

export async function isWorthAThread(file: string): Promise<boolean> {
  // The reader names what is wrong with a file that cannot be looked at.
  const { size } = await stat(file).catch(() => ({ size: 0 }));
  return size >= THREAD_FROM_BYTES;
}

/** Reads each file in turn, whatever becomes of the others. */
export async function readFiles(
  fetching: Fetching,
  files: readonly string[],
): Promise<FileReport[]> {
  const { run, signal, onProgress } = fetching;
  const reports = files.map((file) => ({ file, ...emptyIntake() }));
  for (const report of reports) {
    const { file } = report;
    const batches = (await isWorthAThread(file))
      ? readInThread(file, signal)
      : readFileBatches(file);
    for await (const batch of untilFailure(fetching, report, batches)) {
      await takeIn(fetching, report, batch, quietOccasion(run.id, run.startedAt));
      onProgress?.(`Reading ${file}: ${report.fetched} records`);
    }
  }
  return reports;
}
