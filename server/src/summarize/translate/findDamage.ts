import type { TargetLanguage } from '../../db/tables/articles';
import { ENGLISH, targetPackOf } from '../languages';
import { findReordered } from '../numbers/checkNumbers';
import type { Quantity } from '../numbers/readFigures';
import { readQuantities } from '../numbers/readQuantities';
import { lostNames, lostTerms, mendAbbreviation, mendTerms, swapsTreatments } from './guardWords';

export type Damage =
  'numbers' | 'names' | 'terms' | 'treatments' | 'negation' | 'direction' | 'garbled';

/** Whether each firm quantity of `some` has one of its own in `others`. */
function isCovered(some: Quantity[], others: Quantity[]): boolean {
  const left = others.map(({ key }) => key);
  return some.every(({ key, loose, kind }) => {
    const at = left.indexOf(key);
    // A name may be said once for twice; a number may not.
    if (at >= 0 && !loose && kind !== 'name') left.splice(at, 1);
    return loose || at >= 0;
  });
}

function changesNumbers(source: string, output: string, lang: TargetLanguage): boolean {
  const [before, after] = [readQuantities(source, 'en'), readQuantities(output, lang)];
  return (
    !isCovered(before, after) ||
    !isCovered(after, before) ||
    findReordered(after, [before]) !== null
  );
}

const count = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

/** Whether `output` lost or gained a "not". */
function changesNegation(source: string, output: string, lang: TargetLanguage): boolean {
  const [from, to] = [ENGLISH.wording, targetPackOf(lang).wording];
  const [denied, denying] = [count(from.denies, source), count(to.denies, output)];
  if (denying + count(to.implies, output) < denied) return true;
  // Spanish denies twice where English does once, so only a first denial counts as new.
  return denying > 0 && denied + count(from.implies, source) === 0;
}

/** Whether a sentence that points one way only now points the other way only. */
function reversesDirection(source: string, output: string, lang: TargetLanguage): boolean {
  const way = (text: string, { up, down }: typeof ENGLISH.wording): number =>
    Math.sign(count(up, text)) - Math.sign(count(down, text));
  return way(source, ENGLISH.wording) * way(output, targetPackOf(lang).wording) < 0;
}

/** Whether the model stopped early, repeated itself or handed the English back. */
function isGarbled(source: string, output: string, lang: TargetLanguage): boolean {
  if (output.length < 0.8 * source.length - 10 || output.length > 1.7 * source.length + 25)
    return true;
  if (targetPackOf(lang).dangling.test(output)) return true;
  const stutter = /(?<!\p{L})(\p{L}[\p{L} ]{1,40}?)(?:,? \1){2}(?!\p{L})/u;
  if (stutter.test(output) && !stutter.test(source)) return true;
  const written = new Set(output.match(/\p{L}+/gu));
  const plain = source.match(/(?<![\p{L}-])[a-z]{3,}(?![\p{L}-])/gu) ?? [];
  return plain.length >= 6 && plain.filter((word) => written.has(word)).length > 0.6 * plain.length;
}

/** Puts right what can be: known wrong terms, and an abbreviation that was changed. */
export const mend = (source: string, output: string, lang: TargetLanguage): string =>
  mendAbbreviation(source, mendTerms(source, output, lang), lang);

/** Each way in which `written`, once mended, fails as a translation of the English sentence. */
export function findDamage(source: string, written: string, lang: TargetLanguage): Damage[] {
  const output = mend(source, written, lang);
  const names = lostNames(source, output, lang).length > 0;
  const found: Record<Damage, boolean> = {
    numbers: changesNumbers(source, output, lang),
    names,
    terms: lostTerms(source, output, lang).length > 0,
    treatments: !names && swapsTreatments(source, output),
    negation: changesNegation(source, output, lang),
    direction: reversesDirection(source, output, lang),
    garbled: isGarbled(source, output, lang),
  };
  return (Object.keys(found) as Damage[]).filter((kind) => found[kind]);
}
