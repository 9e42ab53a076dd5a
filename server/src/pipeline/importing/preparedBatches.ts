import type { Classification } from '../classify/classification';
import type { SourceRecord } from '../sourceRecord';
import { readRecordFile } from '../sources/readRecordFile';

const RECORDS_PER_BATCH = 500;

export interface PreparedBatch {
  records: SourceRecord[];
  /** For each record, where it was classified on the way. */
  classifications: (Classification | null)[];
  badRecords: string[];
}

/** A file in batches of an even size. What came before a failure is given before it is thrown. */
export async function* preparedBatches(
  file: string,
  classify: (record: SourceRecord) => Classification | null = () => null,
): AsyncIterable<PreparedBatch> {
  const waiting: SourceRecord[] = [];
  const badRecords: string[] = [];
  const take = (): PreparedBatch => {
    const records = waiting.splice(0, RECORDS_PER_BATCH);
    return { records, classifications: records.map(classify), badRecords: badRecords.splice(0) };
  };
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
