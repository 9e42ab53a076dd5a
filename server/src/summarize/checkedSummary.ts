import type { SummaryText } from '../../../src/types/api/summaries';
import type { Language } from '../../../src/types/api/common';
import type { AbstractSection } from '../sources/sourceRecord';
import { checkNumbers } from './numbers/checkNumbers';
import { PARTS, type Summarizer } from './summarizer';

/** Twice what PubMed allows an abstract. Anything longer is a whole text, or a fault. */
const MOST_CHARACTERS = 20_000;

export type Outcome =
  | { kind: 'ready'; summary: SummaryText }
  | { kind: 'missing' }
  | { kind: 'blocked'; fault: string };

export function findNumberFault(
  title: string,
  abstract: AbstractSection[],
  summary: SummaryText,
  lang: Language,
): string | null {
  const source = [title, ...abstract.map((section) => section.text)].join('\n');
  return checkNumbers(source, PARTS.map((part) => summary[part]).join('\n'), lang);
}

/** Calls the summarizer and checks its numbers; after a fault it does both once more. */
export async function checkedSummary(
  summarizer: Summarizer,
  title: string,
  abstract: AbstractSection[],
  lang: Language,
): Promise<Outcome> {
  const length = abstract.reduce((sum, { text }) => sum + text.length, title.length);
  if (length > MOST_CHARACTERS) return { kind: 'missing' };
  let fault: string | null = null;
  for (const attempt of [1, 2] as const) {
    const summary = await summarizer.summarize(title, abstract, lang, attempt);
    if (!summary) return { kind: 'missing' };
    fault = findNumberFault(title, abstract, summary, lang);
    if (fault === null) return { kind: 'ready', summary };
  }
  return { kind: 'blocked', fault: fault! };
}
