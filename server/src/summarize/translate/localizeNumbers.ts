import type { TargetLanguage } from '../../db/tables/translations';
import { splitNumeral } from '../numbers/numerals';
import { readFigures } from '../numbers/readFigures';

/** Spanish groups with a space, which no reader can take for a decimal mark. */
const THOUSANDS = { nl: '.', es: '\u00a0' };

function localize(numeral: string, lang: TargetLanguage): string {
  const { whole, fraction } = splitNumeral(numeral, 'en');
  // Spaced groups stay: they read the same everywhere, and may be two numbers after all.
  const wasGrouped = numeral.includes(',') && !numeral.startsWith(whole) && !/\s/.test(numeral);
  const digits = wasGrouped ? whole.replace(/\B(?=(?:\d{3})+$)/g, THOUSANDS[lang]) : whole;
  return fraction ? `${digits},${fraction}` : digits;
}

/** Rewrites the separators of English numbers. Digits stay as reported, but for ".5" gaining its 0. */
export function localizeNumbers(text: string, lang: TargetLanguage): string {
  let [result, from, previous] = ['', 0, ''];
  for (const { numeral, start } of readFigures(text, 'en')) {
    if (!numeral) continue;
    const at = text.indexOf(numeral, start);
    const written = localize(numeral, lang);
    // A comma between two numbers would now read as a decimal mark, or be lost among them.
    const comma = (previous + written).includes(',') ? '; ' : ', ';
    const gap = text.slice(from, at);
    result += (previous ? gap.replace(/^,\s?(?=[-−–]?$)/, comma) : gap) + written;
    [from, previous] = [at + numeral.length, written];
  }
  return result + text.slice(from);
}
