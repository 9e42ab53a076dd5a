import type { Language } from '../../../../src/types/api/common';
import { splitSentences } from '../../../../src/utils/text/sentences';
import type { Quantity } from './quantity';
import { readQuantities } from './readQuantities';

const ORDERED_KINDS = ['percent', 'plain'] as const;

const QUOTE_START = /(?<=^|\n|[.?!:]["'”’)\]]?\s+|[A-Z]{4} |[A-Za-z]:\**\s?)/y;
const QUOTE_END = /\.\s|\.?(?:\n|$)/y;

function matchesAt(pattern: RegExp, text: string, at: number): boolean {
  pattern.lastIndex = at;
  return pattern.test(text);
}

/** The quick way for English: all of it stands in the source word for word, from stop to stop. */
function isQuoted(source: string, summary: string): boolean {
  return summary.split(/\. |\.?\n|\.$/).every((quote) => {
    const at = source.indexOf(quote);
    return (
      quote === '' ||
      (at >= 0 &&
        matchesAt(QUOTE_START, source, at) &&
        matchesAt(QUOTE_END, source, at + quote.length))
    );
  });
}

function isSubsequence(keys: string[], of: Quantity[]): boolean {
  return of.reduce((found, { key }) => found + Number(key === keys[found]), 0) === keys.length;
}

/** Values that one source sentence holds must keep its order, or they may have changed arms. */
export function findReordered(sentence: Quantity[], sources: Quantity[][]): string | null {
  const firm = sentence.filter((quantity) => !quantity.loose);
  const origins = sources.filter((source) => {
    const keys = new Set(source.map(({ key }) => key));
    return firm.every(({ key }) => keys.has(key));
  });
  const runs = ORDERED_KINDS.map((kind) =>
    firm.filter((quantity) => quantity.kind === kind).map(({ key }) => key),
  );
  const inOrder = (source: Quantity[]): boolean => runs.every((run) => isSubsequence(run, source));
  if (origins.length === 0 || origins.some(inOrder)) return null;
  return `${runs.flat().join(', ')} are not in the abstract's order`;
}

/** Null when the English `source` bears out every number of `summary`, else the first fault. */
export function checkNumbers(source: string, summary: string, lang: Language): string | null {
  if (lang === 'en' && isQuoted(source, summary)) return null;
  const originals = splitSentences(source);
  const quoted = new Set(lang === 'en' ? originals : []);
  const sentences = splitSentences(summary).filter((sentence) => !quoted.has(sentence));
  if (sentences.length === 0) return null;
  const sources = originals.map((sentence) => readQuantities(sentence, 'en'));
  const known = new Set(sources.flat().map(({ key }) => key));
  for (const sentence of sentences) {
    const quantities = readQuantities(sentence, lang);
    const stray = quantities.find(({ key, loose }) => !loose && !known.has(key));
    if (stray) return `"${sentence.slice(stray.start, stray.end)}" is not in the abstract`;
    const fault = findReordered(quantities, sources);
    if (fault) return fault;
  }
  return null;
}
