import type { TargetLanguage } from '../../db/tables/translations';
import { findReordered } from '../numbers/checkNumbers';
import type { Quantity } from '../numbers/quantity';
import { readQuantities } from '../numbers/readQuantities';
import { changesNegation, isGarbled, reversesDirection } from './guardMeaning';
import { lostNames, swapsTreatments } from './guardNames';
import { lostTerms } from './guardTerms';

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

/** Each way in which `output` fails as a translation of the English sentence `source`. */
export function findDamage(source: string, output: string, lang: TargetLanguage): Damage[] {
  const names = lostNames(source, output, lang).length > 0;
  const found: Record<Damage, boolean> = {
    numbers: changesNumbers(source, output, lang),
    names,
    terms: lostTerms(source, output, lang).length > 0,
    treatments: !names && swapsTreatments(source, output),
    negation: changesNegation(source, output, lang),
    direction: reversesDirection(source, output, lang),
    garbled: isGarbled(source, output),
  };
  return (Object.keys(found) as Damage[]).filter((kind) => found[kind]);
}
