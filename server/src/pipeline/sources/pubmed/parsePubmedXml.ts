import { addRecord, emptyBatch, type RecordBatch } from '../recordBatch';
import { adaptArticle, entryPmid } from './adaptArticle';
import { readEntries } from './readEntries';

const BATCH_SIZE = 200;

/** Reads a `PubmedArticleSet` as it arrives. Throws a `Refusal` that says what is wrong with it. */
export async function* parsePubmedXml(
  chunks: AsyncIterable<Uint8Array>,
): AsyncIterable<RecordBatch> {
  let batch = emptyBatch();
  for await (const entries of readEntries(chunks)) {
    for (const entry of entries) {
      const key = entryPmid(entry);
      if (entry.name === 'PubmedArticle') addRecord(batch, key, () => adaptArticle(entry));
      if (entry.name === 'PubmedBookArticle') batch.skipped.push({ key, problem: null });
      if (batch.records.length + batch.skipped.length < BATCH_SIZE) continue;
      yield batch;
      batch = emptyBatch();
    }
  }
  yield batch;
}
