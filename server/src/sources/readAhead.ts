import { on } from 'node:events';
import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { Refusal } from '../runtime/errors';
import { packageFile } from '../runtime/packageFile';
import { readRecordFile } from './readRecordFile';
import type { RecordBatch } from './source';

/** A smaller file is read before a thread has started. */
export const THREAD_FROM_BYTES = 500_000;
/** Bounds the memory that is held when the caller is the slower side. */
const BATCHES_AHEAD = 3;

/** `end` holds the cause when the file could not be read to its end. */
export type ReaderMessage = { batch: RecordBatch } | { end: string | null };

/** Without this thread, importing or classifying a large file takes a third longer or more. */
async function* readInThread(file: string, signal?: AbortSignal): AsyncIterable<RecordBatch> {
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

/** A file's batches. A large file is parsed on another core while the caller works on them. */
export async function* readAhead(file: string, signal?: AbortSignal): AsyncIterable<RecordBatch> {
  // The reader names what is wrong with a file that cannot be looked at.
  const { size } = await stat(file).catch(() => ({ size: 0 }));
  const threaded = size >= THREAD_FROM_BYTES && availableParallelism() > 1;
  yield* threaded ? readInThread(file, signal) : readRecordFile(file);
}
