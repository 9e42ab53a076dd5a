import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Part } from '../../../src/types/api/summaries';
import { readRecordFile } from '../../src/sources/readRecordFile';
import type { SourceRecord } from '../../src/sources/sourceRecord';
import { readSentences } from '../../src/summarize/english/readSentences';

/** Kept for measuring, and never trained or tuned on: a fifth of the corpus, a third of a labelled set. */
export const isHeldOut = {
  record: ({ pmid }: SourceRecord): boolean => Number(pmid) % 5 === 0,
  item: ({ pmid }: { pmid: string }): boolean => Number(pmid) % 3 === 0,
};

/** Each record with an abstract once, by PMID. */
export async function readCorpus(folder: string): Promise<SourceRecord[]> {
  const records = new Map<number, SourceRecord>();
  const files = readdirSync(join(folder, 'corpus')).filter((name) => name.endsWith('.xml.gz'));
  for (const file of files.sort()) {
    for await (const batch of readRecordFile(join(folder, 'corpus', file))) {
      for (const record of batch) {
        if (record.pmid && record.abstract.length > 0) records.set(Number(record.pmid), record);
      }
    }
  }
  return [...records].sort(([a], [b]) => a - b).map(([, record]) => record);
}

interface Labelled {
  roles: { pmid: string; sentences: string[]; roles: string[][] };
  trials: {
    pmid: string;
    title: string;
    abstract: string;
    participants: string[];
    armResults: string[];
  };
  parallel: { lang: 'nl' | 'es'; english: string; text: string };
}

export function readLabelled<Name extends keyof Labelled>(
  folder: string,
  name: Name,
): Labelled[Name][] {
  const text = gunzipSync(readFileSync(join(folder, 'labelled', `${name}.jsonl.gz`))).toString();
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Labelled[Name]);
}

/** An abstract's sentences, each with the parts that are right for it. */
export type Example = { text: string; parts: readonly Part[] }[];

/** By the authors' own headings, if those leave no doubt. */
export function headedExample(record: SourceRecord): Example[] {
  const sentences = readSentences(record.abstract);
  const isClear = sentences.every(({ parts }) => parts.length === 1);
  return isClear && new Set(sentences.map(({ parts }) => parts[0])).size >= 3 ? [sentences] : [];
}

const PART_OF: Partial<Record<string, Part>> = {
  BACKGROUND: 'objective',
  OBJECTIVE: 'objective',
  METHODS: 'methods',
  RESULTS: 'results',
  CONCLUSIONS: 'conclusion',
};

export const labelledExample = ({ sentences, roles }: Labelled['roles']): Example =>
  sentences.map((text, i) => ({ text, parts: roles[i]!.flatMap((role) => PART_OF[role] ?? []) }));
