import type { Language } from '../../../src/types/api/common';
import { PARTS, type Abbreviation, type SummaryText } from '../../../src/types/api/summaries';
import { headedTexts } from './headings';
import type { AbstractSection } from '../sources/sourceRecord';
import { checkNumbers } from './numbers/checkNumbers';

export type Attempt = 1 | 2;

/** A summary before it is checked and stored. The contract explains the fields. */
export interface Draft extends SummaryText {
  finding?: string;
  abridged?: boolean;
  abbreviations?: Abbreviation[];
  untranslated?: string[];
}

export interface Summarizer {
  /**
   * Null when `lang` cannot be given faithfully. A second `attempt` takes another approach. For a
   * translation, `english` is the summary that is stored.
   */
  summarize(
    title: string,
    abstract: AbstractSection[],
    lang: Language,
    attempt: Attempt,
    english?: Draft,
  ): Promise<Draft | null>;
  /** For a summarizer that can give a card's finding ahead of the rest. Empty where it cannot. */
  translateFinding?(finding: string, lang: Language): Promise<string>;
}

export type Outcome =
  { kind: 'ready'; summary: Draft } | { kind: 'missing' } | { kind: 'blocked'; fault: string };

/** Twice what PubMed allows an abstract. Anything longer is a whole text, or a fault. */
const MOST_CHARACTERS = 20_000;

export function findNumberFault(
  title: string,
  abstract: AbstractSection[],
  summary: Draft,
  lang: Language,
): string | null {
  const source = [title, ...headedTexts(abstract).map(({ text }) => text)].join('\n');
  const { finding = '', untranslated = [] } = summary;
  const text = [...PARTS.map((part) => summary[part]), finding].join('\n');
  // A sentence that is marked as English is read as English.
  const rest = untranslated.reduce((left, sentence) => left.replaceAll(sentence, '\n'), text);
  if (untranslated.length === 0) return checkNumbers(source, text, lang);
  return checkNumbers(source, rest, lang) ?? checkNumbers(source, untranslated.join('\n'), 'en');
}

/** Calls the summarizer and checks its numbers; after a fault it does both once more. */
export async function checkedSummary(
  summarizer: Summarizer,
  title: string,
  abstract: AbstractSection[],
  lang: Language,
  english?: Draft,
): Promise<Outcome> {
  const length = abstract.reduce((sum, { text }) => sum + text.length, title.length);
  if (length > MOST_CHARACTERS) return { kind: 'missing' };
  let fault: string | null = null;
  for (const attempt of [1, 2] as const) {
    const summary = await summarizer.summarize(title, abstract, lang, attempt, english);
    if (!summary) return { kind: 'missing' };
    fault = findNumberFault(title, abstract, summary, lang);
    if (fault === null) return { kind: 'ready', summary };
  }
  return { kind: 'blocked', fault: fault! };
}
