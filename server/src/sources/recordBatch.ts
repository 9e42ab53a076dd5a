import { describeError } from '../runtime/describeError';
import type { SourceRecord } from './sourceRecord';
import type { SourceEvent } from './source';

export interface RecordBatch {
  records: SourceRecord[];
  /** Entries that gave no record. `problem` is null for books, which have no journal. */
  skipped: { key: string; problem: string | null }[];
}

export function emptyBatch(): RecordBatch {
  return { records: [], skipped: [] };
}

/** One bad record is noted, and the rest go on. */
export function addRecord(batch: RecordBatch, key: string, read: () => SourceRecord): void {
  try {
    batch.records.push(read());
  } catch (error) {
    const name = key.slice(0, 40) || 'without an id';
    batch.skipped.push({ key, problem: `Record ${name} was skipped: ${describeError(error)}` });
  }
}

export function problemsOf(batch: RecordBatch): string[] {
  return batch.skipped.flatMap(({ problem }) => problem ?? []);
}

export function* eventsOf(batch: RecordBatch, kind: 'added' | 'revised'): Iterable<SourceEvent> {
  for (const message of problemsOf(batch)) yield { kind: 'badRecord', message };
  if (batch.records.length > 0) yield { kind, records: batch.records };
}
