import type { Language } from '../../../../src/types/api/common';
import { anyOf, NUMBER_WORDS, perLanguage } from './numberWords';
import { NUMERAL, splitNumeral } from './numerals';
import { PERCENT, type Quantity } from './quantity';

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const DASH = '[-‐‑‒–—−]';
const COMPARATORS: Record<string, string> = {
  '<=': '≤',
  '=<': '≤',
  '⩽': '≤',
  '≦': '≤',
  '>=': '≥',
  '⩾': '≥',
  '≧': '≥',
};

const STAGE = String.raw`(?:IV|I{1,3}|[0-4])[abc]?(?![\p{L}\d%]|[.,·]\d)`;
const PHASE = String.raw`(?<!\p{L})(?:ph|f)ases?[\s‐-]${STAGE}(?:(?:\/|${DASH}|\s(?:and|en|y|or|of|o)\s)${STAGE}){0,3}`;
/** In "day-90" or "type-2", the number is a number. */
const COUNTED = String.raw`(?:days?|weeks?|months?|years?|type|grade|dag|dagen|weken|maand|maanden|jaar|graad)-`;
// The look-behinds keep the search linear in a long run of letters or digits.
const WORD_WITH_DIGITS = String.raw`(?<!\p{L})(?!${COUNTED})\p{L}+(?:[-‐‑]?\d[\p{L}\d]*(?:\.\d+)*|⁻?[${SUPERSCRIPTS}]+)`;
/** A date, a version or an enzyme's number, as opposed to "1.234.567". */
const DOTTED = String.raw`(?<!\d\.?)(?!\d{1,3}(?:\.\d{3})+(?!\.?\d))\d+(?:\.\d+){2,}`;
const NAME = `${WORD_WITH_DIGITS}|${DOTTED}`;
// After a word or a number, a dash joins or spans; "5 - 7" is a range and "by - 7" a loss.
const SIGN = String.raw`(?<![\p{L}\d%)\]])${DASH}|(?<![\p{L}\d%)\]]|[\d%)\]]\s)${DASH}\s`;
const RAISED = String.raw`[⁻⁺]?[${SUPERSCRIPTS}]+|\^\(?${DASH}?\d+\)?`;
const EXPONENT = String.raw`\s?[×x*]\s?10(?<times>${RAISED}|\(?${DASH}\d+\)?)|e(?<e>(?:${DASH}|\+)\d+)`;

const PATTERNS = perLanguage((lang) => {
  const scale = String.raw`(?<scale>(?:\s(?:${anyOf(NUMBER_WORDS[lang].scales)})(?!\p{L})){1,2})`;
  const figure =
    String.raw`(?:(?<comparator>[<>](?:\/| ?or ?)?=|=<|[<>≤≥⩽⩾≦≧])\s?)?(?<sign>${SIGN})?` +
    `(?<numeral>${NUMERAL[lang]})(?:${EXPONENT}|(?<raised>${RAISED}))?${scale}?`;
  return new RegExp(`(?<phase>${PHASE})|(?<name>${NAME})|${figure}(?<percent>${PERCENT})?`, 'giu');
});

export interface Figure extends Quantity {
  /** The digits and separators as written, when this is a number. */
  numeral?: string;
}

function readExponent(text = '0'): number {
  const digits = [...text].map((char) =>
    SUPERSCRIPTS.includes(char) ? SUPERSCRIPTS.indexOf(char) : char,
  );
  return Number(digits.join('').replace(/\D/g, '')) * (/[-‐‑‒–—−⁻]/.test(text) ? -1 : 1);
}

function readPhases(phrase: string): Pick<Quantity, 'key' | 'kind'>[] {
  const stages = phrase.toLowerCase().matchAll(/(?<!\p{L})(iv|i{1,3}|\d)([abc]?)/gu);
  return [...stages].map(([, stage, letter]) => {
    const roman = ['i', 'ii', 'iii', 'iv'].indexOf(stage!) + 1;
    return { key: `${roman || stage}${letter}`, kind: 'phase' };
  });
}

function readValue(
  groups: Partial<Record<string, string>>,
  lang: Language,
): Pick<Quantity, 'key' | 'kind'> {
  const { comparator = '', sign, numeral, times, e, raised, scale, percent } = groups;
  const { whole, fraction } = splitNumeral(numeral!, lang);
  const power = (scale?.toLowerCase().match(/\S+/g) ?? []).reduce(
    (sum, word) => sum + (NUMBER_WORDS[lang].scales.get(word) ?? 0),
    readExponent(times ?? e),
  );
  // Parsed from text and never multiplied, so that equal values come out equal to the last bit.
  const read = (digits: string, exponent: number): number =>
    Number(`${digits.replace(/\s/g, '')}e${exponent}`);
  const isPowerOfTen = raised && numeral === '10';
  const value = isPowerOfTen
    ? read('1', readExponent(raised))
    : read(`${whole}.${fraction}`, power);
  const suffix = (raised && !isPowerOfTen ? `^${readExponent(raised)}` : '') + (percent ? '%' : '');
  return {
    key: `${COMPARATORS[comparator.replace(/[/ or]/gi, '')] ?? comparator}${sign ? '-' : ''}${value}${suffix}`,
    kind: percent ? 'percent' : 'plain',
  };
}

/** Everything that is written with digits, and phases in roman numerals. */
export function readFigures(text: string, lang: Language): Figure[] {
  return [...text.matchAll(PATTERNS[lang])].flatMap(({ 0: match, index, groups }): Figure[] => {
    const { phase, name, numeral } = groups!;
    const place = { loose: false, start: index, end: index + match.length };
    if (phase) return readPhases(phase).map((stage) => ({ ...stage, ...place }));
    if (name) return [{ key: name.toLowerCase().replace(/[-‐‑]/, ''), kind: 'name', ...place }];
    return [{ ...readValue(groups!, lang), ...place, numeral }];
  });
}
