import type { Language } from '../../../../src/types/api/common';
import { anyOf, packOf, perLanguage } from '../languages';

/** A number, or a name with digits, as a reader of the text understands it. */
export interface Quantity {
  /** The same for every notation of one value: comparator, value and percent sign, or the name. */
  key: string;
  /** Only quantities of one kind can be taken for each other, so only their order matters. */
  kind: 'name' | 'phase' | 'percent' | 'plain';
  /** "Both" or "one" bears out a number elsewhere, but may itself come and go in translation. */
  loose: boolean;
  start: number;
  end: number;
  /** The digits and separators as written, for a number in digits. */
  numeral?: string;
}

const GROUPED = {
  ',': String.raw`[1-9]\d{0,2}(?:,\d{3}){1,6}(?!\d)`,
  '.': String.raw`[1-9]\d{0,2}(?:\.\d{3}){1,6}(?!\d)`,
  ' ': String.raw`[1-9]\d{0,2}(?:[ \u00a0\u2008\u2009\u202f]\d{3}){1,6}(?!\d)`,
};

// A mark that cannot group thousands is a decimal mark, unless it is one of a list, as in "1,2,3".
const DECIMAL_COMMA = String.raw`(?<!\d,\d{1,9}),\d+(?![.,·]?\d)`;
const LEADING_POINT = String.raw`(?<![\p{L}\d.)\]%])[.·]\d+`;

const THOUSANDS = { ',': new RegExp(`^${GROUPED[',']}`), '.': new RegExp(`^${GROUPED['.']}`) };

/** The digits before and after the decimal mark. */
export function splitNumeral(numeral: string, lang: Language): { whole: string; fraction: string } {
  const ungrouped = numeral.replace(THOUSANDS[packOf(lang).numbers.groupedBy], (digits) =>
    digits.replace(/\D/g, ''),
  );
  const [whole, fraction = ''] = ungrouped.split(/[.,·]/);
  return { whole: whole || '0', fraction };
}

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
/** A date, a version or an enzyme's number, as opposed to "1.234.567". */
const DOTTED = String.raw`(?<!\d\.?)(?!\d{1,3}(?:\.\d{3})+(?!\.?\d))\d+(?:\.\d+){2,}`;
// After a word or a number, a dash joins or spans; "5 - 7" is a range and "by - 7" a loss.
const SIGN = String.raw`(?<![\p{L}\d%)\]])${DASH}|(?<![\p{L}\d%)\]]|[\d%)\]]\s)${DASH}\s`;
const RAISED = String.raw`[⁻⁺]?[${SUPERSCRIPTS}]+|\^\(?${DASH}?\d+\)?`;
const EXPONENT = String.raw`\s?[×x*]\s?10(?<times>${RAISED}|\(?${DASH}\d+\)?)|e(?<e>(?:${DASH}|\+)\d+)`;

export const percentIn = (lang: Language): string =>
  String.raw`\s?%|\s(?:${packOf(lang).numbers.percent})(?!\p{L})`;

const patternOf = perLanguage((lang: Language) => {
  const { groupedBy, scales, phase, either, counted } = packOf(lang).numbers;
  const phases = String.raw`(?<!\p{L})(?:${phase})[\s‐-]${STAGE}(?:(?:\/|${DASH}|\s(?:${either})\s)${STAGE}){0,3}`;
  // The look-behinds keep the search linear in a long run of letters or digits.
  const name = String.raw`(?<!\p{L})(?!(?:${counted})-)\p{L}+(?:[-‐‑]?\d[\p{L}\d]*(?:\.\d+)*|⁻?[${SUPERSCRIPTS}]+)|${DOTTED}`;
  const numeral = `(?:${GROUPED[groupedBy]}|${GROUPED[' ']}|\\d+)(?:[.·]\\d+|${DECIMAL_COMMA})?|${LEADING_POINT}`;
  const scale = String.raw`(?<scale>(?:\s(?:${anyOf(scales.keys())})(?!\p{L})){1,2})`;
  const figure =
    String.raw`(?:(?<comparator>[<>](?:\/| ?or ?)?=|=<|[<>≤≥⩽⩾≦≧])\s?)?(?<sign>${SIGN})?` +
    `(?<numeral>${numeral})(?:${EXPONENT}|(?<raised>${RAISED}))?${scale}?(?<percent>${percentIn(lang)})?`;
  return new RegExp(`(?<phase>${phases})|(?<name>${name})|${figure}`, 'giu');
});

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
    (sum, word) => sum + (packOf(lang).numbers.scales.get(word) ?? 0),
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
export function readFigures(text: string, lang: Language): Quantity[] {
  return [...text.matchAll(patternOf(lang))].flatMap(({ 0: match, index, groups }): Quantity[] => {
    const { phase, name, numeral } = groups!;
    const place = { loose: false, start: index, end: index + match.length };
    if (phase) return readPhases(phase).map((stage) => ({ ...stage, ...place }));
    if (name) return [{ key: name.toLowerCase().replace(/[-‐‑]/, ''), kind: 'name', ...place }];
    return [{ ...readValue(groups!, lang), ...place, numeral }];
  });
}
