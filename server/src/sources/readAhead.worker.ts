import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import type { ReaderMessage } from './readAhead';
import { describeError } from '../runtime/errors';
import { readRecordFile } from './readRecordFile';

const { file } = workerData as { file: string };
const port = parentPort!;
const requests = on(port, 'message');

// JSON crosses threads faster than a structured clone of this many small objects.
const send = (message: ReaderMessage): void => port.postMessage(JSON.stringify(message));

try {
  for await (const batch of readRecordFile(file)) {
    await requests.next();
    send({ batch });
  }
  send({ end: null });
} catch (error) {
  send({ end: describeError(error) });
}
