import { on } from 'node:events';
import { stat } from 'node:fs/promises';
import { Refusal } from '../../runtime/refusal';
import { fileBatches, type FileBatch } from './fileBatches';
import { startThread } from './startThread';

/** A smaller file is read before a thread has started. */
const THREAD_FROM_BYTES = 500_000;
/** Bounds the memory that is held when storing is the slower side. */
const BATCHES_AHEAD = 3;

/** `end` holds the cause when the file could not be read to its end. */
export type ReaderMessage = { batch: FileBatch } | { end: string | null };

async function* readInThread(file: string, signal: AbortSignal): AsyncIterable<FileBatch> {
  const worker = startThread('readAhead', { file });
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

/** A file's records. A large one is parsed in a thread while the caller stores it. */
export async function* readAhead(file: string, signal: AbortSignal): AsyncIterable<FileBatch> {
  yield* (await isWorthAThread(file)) ? readInThread(file, signal) : fileBatches(file);
}
