import type { Language } from '../../../../src/types/api/common';
import { anyOf, NUMBER_WORDS, perLanguage } from './numberWords';
import { PERCENT, type Quantity } from './quantity';

const PATTERNS = perLanguage((lang) => {
  const { values, scales, and, implying, endings } = NUMBER_WORDS[lang];
  const word = anyOf(values, scales);
  // Dutch writes a number as one word.
  const gap = lang === 'nl' ? `(?:${and}|\\s)?` : `(?:[\\s‐-]${and})?[\\s‐-]`;
  const run = `(?<run>(?:${word})(?:${gap}(?:${word})){0,12})(?<ending>${endings})?`;
  const either = `(?:${run}|(?<implying>${anyOf(implying)}))`;
  return {
    word: new RegExp(word, 'giu'),
    phrase: new RegExp(`(?<![\\p{L}\\d])${either}(?![\\p{L}\\d])(?<percent>${PERCENT})?`, 'giu'),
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
  if (lang === 'nl') return last < 10 && next >= 20 && /^[eë]n$/i.test(gap);
  return last >= 20 && last % 10 === 0 && next < 10 && (lang === 'es') === gap.length > 1;
}

function addUp(run: string, lang: Language): Sum[] {
  const { values, scales } = NUMBER_WORDS[lang];
  const sums: Sum[] = [];
  for (const { 0: word, index: start } of run.matchAll(PATTERNS[lang].word)) {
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
export function readWordNumbers(text: string, lang: Language): Quantity[] {
  return [...text.matchAll(PATTERNS[lang].phrase)].flatMap(({ 0: phrase, index, groups }) => {
    const { run, ending, implying, percent } = groups!;
    // An abbreviation, such as TEN for toxic epidermal necrolysis.
    if (/^\p{Lu}{2}/u.test(phrase)) return [];
    const implied = NUMBER_WORDS[lang].implying.get(implying?.toLowerCase() ?? '') ?? NaN;
    const sums = run ? addUp(run, lang) : [{ value: implied, counted: false, start: 0, end: 0 }];
    return sums.map(({ value, counted, start, end }, i) => {
      const isLast = i === sums.length - 1;
      const isPercent = isLast && percent !== undefined;
      return {
        key: `${value}${isPercent ? '%' : ''}`,
        kind: isPercent ? 'percent' : 'plain',
        loose: !isPercent && (!counted || ending !== undefined),
        start: index + start,
        end: index + (isLast ? phrase.length : end),
      };
    });
  });
}
