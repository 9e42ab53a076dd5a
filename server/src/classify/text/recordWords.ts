import type { AbstractSection } from '../../sources/sourceRecord';
import type { ClassifierInput } from '../classification';
import { splitWords, type Word, type Zone } from './splitWords';

// Labels only: `category` is added by NLM's indexing, so a new record lacks it.
function zoneOf({ label }: AbstractSection): Zone {
  if (!label) return 'body';
  if (/^(background|introduction|importance|context|rationale)$/i.test(label)) return 'background';
  return /^(conclusion|interpretation|discussion|significance)/i.test(label)
    ? 'conclusion'
    : 'body';
}

/** The words of the title, the abstract and the authors' keywords, in that order. */
export function recordWords({ title, abstract, keywords }: ClassifierInput): Word[] {
  const words = splitWords(title, 'title');
  for (const section of abstract) {
    if (section.label) splitWords(section.label, 'label', words);
    splitWords(section.text, zoneOf(section), words);
  }
  for (const keyword of keywords) splitWords(keyword, 'keywords', words);
  return words;
}
