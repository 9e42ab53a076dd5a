import type { Language } from '../../../../src/types/api/common';
import { splitSentences } from '../../../../src/utils/text/sentences';
import type { Quantity } from './readFigures';
import { readQuantities } from './readQuantities';

const ORDERED_KINDS = ['percent', 'plain'] as const;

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
  const originals = splitSentences(source);
  const quoted = new Set(lang === 'en' ? originals.flatMap((one) => [one, `${one}.`]) : []);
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
