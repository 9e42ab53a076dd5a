import type { Part } from '../../../src/types/api/summaries';
import { readSentences } from '../../src/summarize/english/readSentences';
import { corpusRecords, linesOf, type CorpusRecord } from '../classifier/corpus';

/** The third of a labelled set on which nothing is trained or tuned; a fifth would be too few. */
export const isHeldOutItem = ({ pmid }: { pmid: string }): boolean => Number(pmid) % 3 === 0;

/** Each record with an abstract once, by PMID. */
export async function abstracts(): Promise<CorpusRecord[]> {
  const records = (await corpusRecords()).filter(({ pmid, abstract }) => pmid && abstract[0]);
  const byPmid = new Map(records.map((record) => [Number(record.pmid), record]));
  return [...byPmid].sort(([a], [b]) => a - b).map(([, record]) => record);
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

export const readLabelled = <Name extends keyof Labelled>(name: Name): Labelled[Name][] =>
  linesOf(`labelled/${name}.jsonl.gz`).map((line) => JSON.parse(line) as Labelled[Name]);

/** An abstract's sentences, each with the parts that are right for it. */
export type Example = { text: string; parts: readonly Part[] }[];

/** By the authors' own headings, if those leave no doubt. */
export function headedExample(record: CorpusRecord): Example[] {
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
