import { readSentences } from '../../src/summarize/english/readSentences';
import type { Part } from '../../src/summarize/summarizer';
import type { SourceRecord } from '../../src/sources/sourceRecord';
import { readRecordFile } from '../../src/sources/readRecordFile';

export interface Example {
  text: string;
  role: Part;
}

/** A fifth of the records is kept for measuring, and is never trained or tuned on. */
export function isHeldOut(record: SourceRecord): boolean {
  return Number(record.pmid) % 5 === 0;
}

/** Each record with an abstract once, by PMID, whatever the order of the files. */
export async function readCorpus(files: string[]): Promise<SourceRecord[]> {
  const records = new Map<number, SourceRecord>();
  for (const file of files.toSorted()) {
    for await (const batch of readRecordFile(file)) {
      for (const record of batch) {
        if (record.pmid && record.abstract.length > 0) records.set(Number(record.pmid), record);
      }
    }
  }
  return [...records].sort(([a], [b]) => a - b).map(([, record]) => record);
}

/** The sentences with the roles that the authors' own labels give, if those leave no doubt. */
export function labelledSentences(record: SourceRecord): Example[] | null {
  const sentences = readSentences(record.abstract);
  if (sentences.some(({ heading }) => heading.parts.length > 1)) return null;
  const examples = sentences.map(({ text, heading }) => ({ text, role: heading.parts[0]! }));
  return new Set(examples.map(({ role }) => role)).size >= 3 ? examples : null;
}
