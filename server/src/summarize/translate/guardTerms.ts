import { fold } from '../../../../src/utils/text/fold';
import type { TargetLanguage } from '../../db/tables/translations';
import { phrasePattern, TERMS, type Term } from './glossary';
import type { Mask } from './masks';

const FORMS = new Map(
  TERMS.flatMap((term) => term.en.map((form, i) => [form.toLowerCase(), { term, i }] as const)),
);
const ANY_FORM = phrasePattern(FORMS.keys());

function findTerms(source: string): { term: Term; i: number; start: number; end: number }[] {
  return [...source.matchAll(ANY_FORM)].flatMap(({ 0: form, index: start }) => {
    const known = FORMS.get(form.toLowerCase());
    return known ? { ...known, start, end: start + form.length } : [];
  });
}

/** Replaces the known wrong renderings of the terms that `source` uses. */
export function mendTerms(source: string, output: string, lang: TargetLanguage): string {
  const mends = new Map(findTerms(source).flatMap(({ term }) => Object.entries(term[lang].mend)));
  if (mends.size === 0) return output;
  return output.replace(
    phrasePattern(mends.keys()),
    (wrong) => mends.get(wrong.toLowerCase()) ?? wrong,
  );
}

/** Masks for the terms of `source` that `output` has no right rendering of. */
export function lostTerms(source: string, output: string, lang: TargetLanguage): Mask[] {
  const folded = fold(output);
  return findTerms(source).flatMap(({ term, i, start, end }): Mask[] => {
    const { say, also } = term[lang];
    if ([...say, ...also].some((right) => folded.includes(fold(right)))) return [];
    return [{ start, end, text: say[i]!, standIn: 'code' }];
  });
}
