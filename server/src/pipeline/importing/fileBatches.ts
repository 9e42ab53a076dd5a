import type { SourceRecord } from '../../sources/sourceRecord';
import { readRecordFile } from '../../sources/readRecordFile';

const RECORDS_PER_BATCH = 500;

export interface FileBatch {
  records: SourceRecord[];
  badRecords: string[];
}

/** A file in batches of an even size. What came before a failure is given before it is thrown. */
export async function* fileBatches(file: string): AsyncIterable<FileBatch> {
  const waiting: SourceRecord[] = [];
  const badRecords: string[] = [];
  const take = (): FileBatch => ({ records: waiting.splice(0), badRecords: badRecords.splice(0) });
  try {
    for await (const records of readRecordFile(file, (message) => badRecords.push(message))) {
      for (const record of records) if (waiting.push(record) === RECORDS_PER_BATCH) yield take();
    }
  } catch (error) {
    yield take();
    throw error;
  }
  yield take();
}
