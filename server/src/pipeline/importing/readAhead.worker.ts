import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import type { Catalog } from '../../../../src/types/api/catalog';
import { describeError } from '../../runtime/describeError';
import type { Classification } from '../classify/classification';
import { createClassifier } from '../classify/createClassifier';
import type { SourceRecord } from '../sourceRecord';
import { journalFinder } from '../store/journalFinder';
import { preparedBatches } from './preparedBatches';
import type { ReaderMessage } from './readAhead';

const { file, catalog } = workerData as { file: string; catalog: Catalog };
const port = parentPort!;
const requests = on(port, 'message');
const classify = createClassifier(catalog);
const journalOf = journalFinder(catalog.journals);

function classifyIfListed(record: SourceRecord): Classification | null {
  if (record.notice || !journalOf(record.journal)?.active) return null;
  try {
    return classify(record);
  } catch {
    // The importing thread then tries this record itself, and logs the failure.
    return null;
  }
}

// JSON crosses threads faster than a structured clone of this many small objects.
const send = (message: ReaderMessage): void => port.postMessage(JSON.stringify(message));

try {
  for await (const batch of preparedBatches(file, classifyIfListed)) {
    await requests.next();
    send({ batch });
  }
  send({ end: null });
} catch (error) {
  send({ end: describeError(error) });
}
