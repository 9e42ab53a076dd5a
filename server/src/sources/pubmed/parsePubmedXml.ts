import { readPmid } from '../identifiers';
import { addProblem, addRecord, emptyBatch, type RecordBatch } from '../source';
import { children } from '../text/element';
import { flatten } from '../text/flatten';
import { adaptArticle, entryPmid } from './adaptArticle';
import { readEntries, type Entry } from './readEntries';

function addEntry(batch: RecordBatch, entry: Entry): void {
  const { element, fault } = entry;
  if (!element) return addProblem(batch, entry.pmid, 'damaged', fault);
  const key = entryPmid(element);
  if (fault) addProblem(batch, key, 'mended', fault);
  if (element.name === 'PubmedArticle') addRecord(batch, key, () => adaptArticle(element));
  if (element.name === 'PubmedBookArticle') batch.books.push(key);
  if (element.name !== 'DeleteCitation') return;
  for (const id of children(element, 'PMID')) {
    const pmid = readPmid(flatten(id));
    if (pmid) batch.deleted.push(pmid);
  }
}

/**
 * Reads a `PubmedArticleSet` as it arrives, in batches of `size` entries. When it throws a `Refusal`
 * that says what is wrong with the whole, the records before that point have been given.
 */
export async function* parsePubmedXml(
  chunks: AsyncIterable<Uint8Array>,
  size = 500,
): AsyncIterable<RecordBatch> {
  let [batch, count] = [emptyBatch(), 0];
  try {
    for await (const entries of readEntries(chunks)) {
      for (const entry of entries) {
        addEntry(batch, entry);
        if (++count < size) continue;
        yield batch;
        [batch, count] = [emptyBatch(), 0];
      }
    }
  } catch (error) {
    yield batch;
    throw error;
  }
  yield batch;
}
