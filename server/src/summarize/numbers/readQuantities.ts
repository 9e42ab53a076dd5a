import type { Language } from '../../../../src/types/api/common';
import { anyOf, packOf, perLanguage } from '../languages';
import { percentIn, readFigures, type Quantity } from './readFigures';

const patternsOf = perLanguage((lang: Language) => {
  const { values, scales, and, compound, implying, endings } = packOf(lang).numbers;
  const word = anyOf([...values.keys(), ...scales.keys()]);
  // Where the units come first, as in Dutch, a number is one word.
  const gap = compound === 'units and tens' ? `(?:${and}|\\s)?` : `(?:[\\s‐-]${and})?[\\s‐-]`;
  const run = `(?<run>(?:${word})(?:${gap}(?:${word})){0,12})(?<ending>${endings})?`;
  const either = `(?:${run}|${anyOf(implying.keys())})`;
  return {
    word: new RegExp(word, 'giu'),
    phrase: new RegExp(
      `(?<![\\p{L}\\d])${either}(?![\\p{L}\\d])(?<percent>${percentIn(lang)})?`,
      'giu',
    ),
  };
});

interface Sum {
  value: number;
  /** The value of the last word, or the scale that it applied. */
  last: number;
  counted: boolean;
  start: number;
  end: number;
}

/** Whether `next` goes on with the number, as in "forty-two", but not in "two three-day courses". */
function continues(last: number, next: number, gap: string, lang: Language): boolean {
  if (last >= 100) return next < last;
  const { compound } = packOf(lang).numbers;
  const hasAnd = /\p{L}/u.test(gap);
  if (compound === 'units and tens') return last < 10 && next >= 20 && hasAnd;
  return last >= 20 && last % 10 === 0 && next < 10 && hasAnd === (compound === 'tens and units');
}

function addUp(run: string, lang: Language): Sum[] {
  const { values, scales } = packOf(lang).numbers;
  const sums: Sum[] = [];
  for (const { 0: word, index: start } of run.matchAll(patternsOf(lang).word)) {
    const [sum, end] = [sums.at(-1), start + word.length];
    const power = scales.get(word.toLowerCase());
    const last = power ? 10 ** power : (values.get(word.toLowerCase()) ?? NaN);
    if (sum && power) {
      const below = sum.value % last;
      Object.assign(sum, { value: sum.value - below + below * last, last, end });
    } else if (sum && continues(sum.last, last, run.slice(sum.end, start), lang)) {
      Object.assign(sum, { value: sum.value + last, last, end, counted: true });
    } else sums.push({ value: last, last, counted: !power && last !== 1, start, end });
  }
  return sums;
}

/** The numbers that are written out in words. */
function readWordNumbers(text: string, lang: Language): Quantity[] {
  return [...text.matchAll(patternsOf(lang).phrase)].flatMap(({ 0: phrase, index, groups }) => {
    const { run, ending, percent } = groups!;
    // An abbreviation, such as TEN for toxic epidermal necrolysis.
    if (/^\p{Lu}{2}/u.test(phrase) && /\p{Ll}/u.test(text)) return [];
    const implied = packOf(lang).numbers.implying.get(phrase.toLowerCase()) ?? NaN;
    const sums = run ? addUp(run, lang) : [{ value: implied, counted: false, start: 0, end: 0 }];
    return sums.map(({ value, counted, start, end }, i) => {
      const isLast = i === sums.length - 1;
      const isPercent = isLast && percent !== undefined;
      return {
        key: `${value}${isPercent ? '%' : ''}`,
        kind: isPercent ? 'percent' : 'plain',
        loose: !isPercent && (!counted || ending !== undefined || !Number.isNaN(implied)),
        start: index + start,
        end: index + (isLast ? phrase.length : end),
      };
    });
  });
}

/** Every number of a text in order, in digits or words, as a reader of `lang` takes it. */
export function readQuantities(text: string, lang: Language): Quantity[] {
  const all = [...readFigures(text, lang), ...readWordNumbers(text, lang)];
  let previous = { start: -1, end: 0 };
  // The "million" of "2 million" is no second number. The stages of "phase 2/3" share one place.
  return all
    .sort((a, b) => a.start - b.start)
    .filter((quantity) => {
      if (quantity.start < previous.end && quantity.start !== previous.start) return false;
      previous = quantity;
      return true;
    });
}
