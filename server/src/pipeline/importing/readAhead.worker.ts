import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import type { Catalog } from '../../../../src/types/api/catalog';
import { describeError } from '../../runtime/describeError';
import { createClassifier } from '../classify/createClassifier';
import { journalFinder } from '../store/journalFinder';
import { preparedBatches } from './preparedBatches';
import type { ReaderMessage } from './readAhead';

const { file, catalog } = workerData as { file: string; catalog: Catalog };
const port = parentPort!;
const requests = on(port, 'message');
const classify = createClassifier(catalog);
const journalOf = journalFinder(catalog.journals);

// JSON crosses threads faster than a structured clone of this many small objects.
const send = (message: ReaderMessage): void => port.postMessage(JSON.stringify(message));

try {
  const batches = preparedBatches(file, (record) =>
    journalOf(record.journal)?.active && !record.notice ? classify(record) : null,
  );
  for await (const batch of batches) {
    await requests.next();
    send({ batch });
  }
  send({ end: null });
} catch (error) {
  send({ end: describeError(error) });
}
