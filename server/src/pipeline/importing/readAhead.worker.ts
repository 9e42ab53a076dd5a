import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { describeError } from '../../runtime/errors';
import { readFileBatches } from '../../sources/readRecordFile';
import type { ReaderMessage } from './readFiles';

const { file } = workerData as { file: string };
const port = parentPort!;
const requests = on(port, 'message');

// JSON crosses threads faster than a structured clone of this many small objects.
const send = (message: ReaderMessage): void => port.postMessage(JSON.stringify(message));

try {
  for await (const batch of readFileBatches(file)) {
    await requests.next();
    send({ batch });
  }
  send({ end: null });
} catch (error) {
  send({ end: describeError(error) });
}
