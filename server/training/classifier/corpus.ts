import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { SourceRecord } from '../../src/sources/sourceRecord';
import { readRecordFile } from '../../src/sources/readRecordFile';
import { packageFile } from '../../src/runtime/packageFile';

export interface CorpusRecord extends SourceRecord {
  /** StudyTypeTeller's label, which only the records of `study-types` have. */
  studyType?: string;
}

export function sharedPath(path: string): string {
  const file = join(packageFile('../shared'), path);
  if (!existsSync(file))
    throw new Error(`../shared/${path} is absent; the classifier is trained and scored on it`);
  return file;
}

export function readTable(path: string): Record<string, string>[] {
  return parse(readFileSync(sharedPath(path)), { delimiter: '\t', columns: true, quote: false });
}

/** The fifth of the corpus that is only ever scored: nothing is trained or tuned on it. */
export const isHeldOut = (pmid: string | null | undefined): boolean => Number(pmid) % 5 === 0;

export const corpusFiles = (): string[] =>
  readdirSync(sharedPath('corpus'))
    .filter((name) => name.endsWith('.xml.gz'))
    .sort();

/** The other four fifths. */
export async function trainingRecords(): Promise<CorpusRecord[]> {
  const labels = new Map(readTable('corpus/study-types.tsv').map((row) => [row.pmid, row.label]));
  const records: CorpusRecord[] = [];
  for (const name of corpusFiles()) {
    for await (const batch of readRecordFile(sharedPath(`corpus/${name}`))) {
      for (const record of batch.filter(({ pmid }) => !isHeldOut(pmid))) {
        records.push({
          ...record,
          studyType: name.startsWith('study-types') ? labels.get(record.pmid ?? '') : undefined,
        });
      }
    }
  }
  return records;
}
