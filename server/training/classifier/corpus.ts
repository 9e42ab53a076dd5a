import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import type { ClassifierInput } from '../../src/classify/classification';
import { packageFile } from '../../src/runtime/packageFile';
import { readRecordFile } from '../../src/sources/readRecordFile';

export interface CorpusRecord extends ClassifierInput {
  pmid: string | null;
  pubDate?: string;
  /** The design that people gave it: StudyTypeTeller's label, or that of the `designs` set. */
  label?: string;
  /** The totals that people marked in a trial's abstract. */
  participants?: string[];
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

export const linesOf = (path: string): string[] =>
  gunzipSync(readFileSync(sharedPath(path)))
    .toString()
    .split('\n')
    .filter(Boolean);

/** The fifth of every set on which nothing is tuned. */
export const isHeldOut = (pmid: string | null | undefined): boolean => Number(pmid) % 5 === 0;

export const corpusFiles = (): string[] =>
  readdirSync(sharedPath('corpus'))
    .filter((name) => name.endsWith('.xml.gz'))
    .sort();

/** The real PubMed records, and StudyTypeTeller's abstracts. */
export async function corpusRecords(): Promise<CorpusRecord[]> {
  const labels = new Map(readTable('corpus/study-types.tsv').map((row) => [row.pmid, row.label]));
  const records: CorpusRecord[] = [];
  for (const name of corpusFiles()) {
    const isLabelled = name.startsWith('study-types');
    for await (const batch of readRecordFile(sharedPath(`corpus/${name}`))) {
      for (const record of batch.records)
        records.push({ ...record, label: isLabelled ? labels.get(record.pmid ?? '') : undefined });
    }
  }
  return records;
}

/** The items of a set that people labelled, as records that NLM has not indexed. */
export function labelledRecords(set: 'designs' | 'trials'): CorpusRecord[] {
  return linesOf(`labelled/${set}.jsonl.gz`).map((line) => {
    const { abstract, ...item } = JSON.parse(line) as Pick<CorpusRecord, 'pmid' | 'title'> & {
      abstract: string;
    };
    return {
      ...item,
      abstract: abstract ? [{ label: null, category: null, text: abstract }] : [],
      keywords: [],
      publicationTypes: [],
      mesh: [],
      journal: { nlmId: null, issns: [], title: '' },
    };
  });
}
