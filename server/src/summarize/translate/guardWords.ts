import { fold } from '../../../../src/utils/text/fold';
import type { TargetLanguage } from '../../db/tables/articles';
import { ENGLISH, perLanguage, phrasePattern, targetPackOf } from '../languages';
import { readFigures } from '../numbers/readFigures';
import type { Mask } from './masks';

const DRUG = new RegExp(
  `(?<!\\p{L})(?:\\p{L}{3,20}(?:${ENGLISH.drugs.endings.join('|')})|${ENGLISH.drugs.names.join('|')})(?!\\p{L})`,
  'giu',
);
/** Two capitals, or one after a small letter: abbreviations, genes and most trials. */
const ABBREVIATION = /(?<![\p{L}\d])(?=\p{L}{1,12}\p{Lu})\p{L}+(?![\p{L}\d])/gu;
/** "The Clarity trial", but not "the Dutch trial". */
const TRIAL =
  /(?<=\b[Tt]he )[A-Z][a-z]{2,20}(?<!ese|ish|an|ch)(?=(?: [A-Z\d]{1,6})? (?:trial|study)\b)/g;

/** Spelling aside, a drug's international name is the same: phenytoin, fenytoïne, fenitoína. */
function skeleton(text: string): string {
  return fold(text)
    .replace(/ph/g, 'f')
    .replace(/qu|ch|k/g, 'c')
    .replace(/y/g, 'i')
    .replace(/h/g, '')
    .replace(/(\p{L})\1/gu, '$1');
}

const drugStem = (name: string): string => skeleton(name).replace(/e$/, '');

/** Masks for the names of `source` that `output` lacks. Against no output, for all of them. */
export function lostNames(source: string, output: string, lang: TargetLanguage): Mask[] {
  // Dutch doubles a vowel that English does not: valproaat.
  const [spelled, written] = [skeleton(output), new Set(output.match(/\p{L}+/gu))];
  const stands = (name: string): boolean =>
    /^\p{L}+$/u.test(name) ? written.has(name) : output.includes(name);
  const keepsAbbreviation = (name: string): boolean => {
    const singular = name.replace(/(?<=\p{Lu})s$/u, '');
    const others = targetPackOf(lang).abbreviations.get(singular) ?? [];
    return (
      [singular, ...others].some((one) => stands(one) || stands(`${one}s`)) ||
      // Capitals mean nothing in a sentence that has no other letters.
      !/\p{Ll}/u.test(source) ||
      (name.length > 4 && written.has(name.toLowerCase()))
    );
  };
  const found = (pattern: RegExp, isKept: (name: string) => boolean) =>
    [...source.matchAll(pattern)].flatMap(({ 0: name, index: start }) =>
      isKept(name) ? [] : { start, end: start + name.length },
    );
  // The numerals of phases are the number check's business.
  const isPhase = (name: string): boolean => /^I[IV]+[abc]?$/.test(name) && /phase/i.test(source);
  const keys = new Set(readFigures(output, lang).map(({ key }) => key));
  const coded = readFigures(source, 'en').filter(({ kind }) => kind === 'name');
  const plain = [
    ...found(DRUG, (name) => spelled.includes(drugStem(name))),
    ...found(ABBREVIATION, (name) => keepsAbbreviation(name) || isPhase(name)),
    ...found(TRIAL, stands),
  ].filter((name) => !coded.some(({ start, end }) => name.start >= start && name.end <= end));
  const lost = [...coded.filter(({ key }) => !keys.has(key)), ...plain];
  return lost.map(({ start, end }) => ({
    start,
    end,
    text: source.slice(start, end),
    standIn: 'code',
  }));
}

/** A model makes "TEV" of EVT, which means something else. Where it changed just one, that is undone. */
export function mendAbbreviation(source: string, output: string, lang: TargetLanguage): string {
  const own: string[] = source.match(ABBREVIATION) ?? [];
  const right = own.flatMap((name) => [
    name,
    ...(targetPackOf(lang).abbreviations.get(name) ?? []),
  ]);
  const missing = lostNames(source, output, lang).map(({ text }) => text);
  const [lost, ...moreLost] = new Set(own.filter((name) => missing.includes(name)));
  const [added, ...more] = new Set(
    output.match(ABBREVIATION)?.filter((one) => !right.includes(one)),
  );
  if (!lost || !added || moreLost.length + more.length > 0) return output;
  // The new one may also abbreviate other words, so it must share letters or stand in the same place.
  const place = (text: string, name: string): number => text.split(name)[0]!.split(' ').length;
  const shared = [...added].filter((letter) => lost.includes(letter)).length;
  if (shared < 2 && place(source, lost) !== place(output, added)) return output;
  return output.replace(ABBREVIATION, (name) => (name === added ? lost : name));
}

/** In a comparison, treatments that change places take each other's results. */
export function swapsTreatments(source: string, output: string): boolean {
  if (!/\d|\b(?:than|versus|vs|superior|inferior|compared)\b/.test(source)) return false;
  const treatments = [...source.matchAll(DRUG), ...source.matchAll(/\bplacebo\b(?!.controlled)/gi)]
    .sort((a, b) => a.index - b.index)
    .map(([name]) => drugStem(name));
  const spelled = skeleton(output);
  let from = 0;
  return [...new Set(treatments)].some((stem) => (from = spelled.indexOf(stem, from)) < 0);
}

const termPattern = perLanguage((lang: TargetLanguage) =>
  phrasePattern(targetPackOf(lang).terms.keys()),
);

function findTerms(source: string, lang: TargetLanguage) {
  return [...source.matchAll(termPattern(lang))].flatMap(({ 0: form, index: start }) => {
    const term = targetPackOf(lang).terms.get(form.toLowerCase());
    return term ? { ...term, start, end: start + form.length } : [];
  });
}

/** Replaces the known wrong renderings of the terms that `source` uses. */
export function mendTerms(source: string, output: string, lang: TargetLanguage): string {
  const mends = new Map(findTerms(source, lang).flatMap(({ mend }) => Object.entries(mend)));
  if (mends.size === 0) return output;
  return output.replace(
    phrasePattern(mends.keys()),
    (wrong) => mends.get(wrong.toLowerCase()) ?? wrong,
  );
}

/** Masks for the terms of `source` that `output` has no right rendering of. */
export function lostTerms(source: string, output: string, lang: TargetLanguage): Mask[] {
  const folded = fold(output);
  return findTerms(source, lang).flatMap(({ say, also, write, start, end }): Mask[] => {
    if ([...say, ...also].some((right) => folded.includes(fold(right)))) return [];
    return [{ start, end, text: write, standIn: 'code' }];
  });
}
