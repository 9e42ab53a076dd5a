import { addRecord, emptyBatch, type RecordBatch } from '../recordBatch';
import type { Element } from '../text/element';
import { adaptArticle, entryPmid } from './adaptArticle';
import { readEntries } from './readEntries';

const BATCH_SIZE = 200;

/** Reads a `PubmedArticleSet` as it arrives. Throws a `Refusal` that says what is wrong with it. */
export async function* parsePubmedXml(
  chunks: AsyncIterable<Uint8Array>,
): AsyncIterable<RecordBatch> {
  let batch = emptyBatch();
  const add = (entry: Element): void => {
    const key = entryPmid(entry);
    if (entry.name === 'PubmedArticle') addRecord(batch, key, () => adaptArticle(entry));
    if (entry.name === 'PubmedBookArticle') batch.skipped.push({ key, problem: null });
  };
  let waiting = 0;
  for await (const count of readEntries(chunks, add)) {
    waiting += count;
    if (waiting < BATCH_SIZE) continue;
    yield batch;
    [batch, waiting] = [emptyBatch(), 0];
  }
  yield batch;
}
