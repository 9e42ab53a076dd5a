import type { TargetLanguage } from '../../db/tables/articles';
import { perLanguage, phrasePattern, targetPackOf } from '../languages';
import { readFigures, splitNumeral } from '../numbers/readFigures';
import { readQuantities } from '../numbers/readQuantities';
import type { Mask } from './masks';

const statisticWord = perLanguage((lang: TargetLanguage) =>
  phrasePattern(targetPackOf(lang).statistics.keys()),
);
const BRACKET = /\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]/g;
/** Symbols, abbreviations and units, which are the same in every language. */
const NEUTRAL =
  /^(?:[b-zA-Z\p{Script=Greek}]|\p{L}*\p{Lu}\p{L}*\p{Lu}\p{L}*|\p{Ll}{1,2}\p{Lu}|[mnpkµμ][gLlm]|cm|ms|Hz|min|mmHg|mmol|rho|df)$/u;
/** What joins numbers into one expression, such as a range. */
const JOINT = /^\s?(?:[-‐‑‒–—−±/×:,]|\+\/-)?\s?$/;
const SYMBOL_BEFORE = /(?<![\p{L}\d])\p{L}\s?=?\s?$/u;
/** A word with a character that the model may drop without a trace. */
const FRAGILE = /[^\s -;=?-~À-ÖØ-öø-ÿ‘’“”‐‑‒–—]/;

function localize(numeral: string, lang: TargetLanguage): string {
  const { whole, fraction } = splitNumeral(numeral, 'en');
  // Spaced groups stay: they read the same everywhere, and may be two numbers after all.
  const wasGrouped = numeral.includes(',') && !numeral.startsWith(whole) && !/\s/.test(numeral);
  const digits = wasGrouped
    ? whole.replace(/\B(?=(?:\d{3})+$)/g, targetPackOf(lang).thousandsMark)
    : whole;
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

function render(text: string, lang: TargetLanguage): string {
  const { statistics } = targetPackOf(lang);
  const signs = text.replace(/< ?or ?=/g, '≤').replace(/> ?or ?=/g, '≥');
  // A word that only looks like one of the glossary's, such as "OR", stays as it is.
  return localizeNumbers(signs, lang).replace(
    statisticWord(lang),
    (word) => statistics.get(/\p{Ll}/u.test(word) ? word.toLowerCase() : word) ?? word,
  );
}

function* statisticBrackets(sentence: string, lang: TargetLanguage): Generator<[number, number]> {
  for (const { 0: bracket, index } of sentence.matchAll(BRACKET)) {
    const others = bracket.replace(statisticWord(lang), ' ').match(/\p{L}+/gu) ?? [];
    if (/\d/.test(bracket) && others.every((word) => NEUTRAL.test(word))) {
      yield [index + 1, index + bracket.length - 1];
    }
  }
}

/** Runs of digits and operators, without a final "%" or "million", which the model needs to see. */
function expressions(sentence: string): [number, number][] {
  const spans: [number, number][] = [];
  for (const { kind, start, end } of readQuantities(sentence, 'en')) {
    const written = sentence.slice(start, end);
    if (kind === 'name' || kind === 'phase' || !/\d/.test(written)) continue;
    const stop =
      end - (/\s?(?:%|per\s?cent|million|thousand|hundred)$/i.exec(written)?.[0].length ?? 0);
    const last = spans.at(-1);
    const gap = last && sentence.slice(last[1], start).replace(/^\s?%/, '');
    if (last && gap !== ', ' && JOINT.test(gap!)) last[1] = stop;
    else {
      const symbol = SYMBOL_BEFORE.exec(sentence.slice(Math.max(0, start - 6), start))?.[0] ?? '';
      const isEquation = symbol.includes('=') || /^[<>≤≥]/.test(written);
      spans.push([start - (isEquation && !/^a\s/i.test(symbol) ? symbol.length : 0), stop]);
    }
  }
  return spans;
}

/**
 * Hides what a model tends to damage: statistics, numbers with separators or signs, and rare
 * characters. With `every`, also plain numbers and those in words.
 */
export function numberMasks(sentence: string, lang: TargetLanguage, every: boolean): Mask[] {
  const hide = (standIn: Mask['standIn'], start: number, end: number, text?: string): Mask => ({
    start,
    end,
    standIn,
    text: text ?? render(sentence.slice(start, end), lang),
  });
  const numbers = expressions(sentence).filter(
    ([start, end]) => every || !/^\d{1,4}$/.test(sentence.slice(start, end)),
  );
  const masks = [...statisticBrackets(sentence, lang), ...numbers].map(([start, end]) =>
    hide('number', start, end),
  );

  for (const { 0: word, index } of sentence.matchAll(/[^\s()[\],;:]+/g)) {
    const end = index + word.replace(/[.?!]$/, '').length;
    // Only what the other masks leave of the word, as of "≥5μg".
    const start = masks.reduce(
      (at, mask) => (mask.start <= at && mask.end > at ? mask.end : at),
      index,
    );
    const stop = masks.reduce(
      (at, mask) => (mask.start > start ? Math.min(at, mask.start) : at),
      end,
    );
    const rest = sentence.slice(start, stop);
    if (FRAGILE.test(rest)) masks.push(hide('code', start, stop, rest));
  }
  if (!every) return masks;

  const inWords = readQuantities(sentence, 'en').filter(
    ({ kind, loose, start, end }) =>
      !loose &&
      kind !== 'phase' &&
      sentence[start - 1] !== '-' &&
      !/[\d⁰¹²³⁴-⁹]/.test(sentence.slice(start, end)),
  );
  return [...masks, ...inWords.map(({ start, end, key }) => hide('number', start, end, key))];
}
