import type { Language } from '../../../../src/types/api/common';

const GROUPED = {
  ',': String.raw`[1-9]\d{0,2}(?:,\d{3}){1,6}(?!\d)`,
  '.': String.raw`[1-9]\d{0,2}(?:\.\d{3}){1,6}(?!\d)`,
  ' ': String.raw`[1-9]\d{0,2}(?:[ \u00a0\u2008\u2009\u202f]\d{3}){1,6}(?!\d)`,
};

// A mark that cannot group thousands is a decimal mark, unless it is one of a list, as in "1,2,3".
const DECIMAL_COMMA = String.raw`(?<!\d,\d{1,9}),\d+(?![.,·]?\d)`;
const LEADING_POINT = String.raw`(?<![\p{L}\d.)\]%])[.·]\d+`;

const english = `(?:${GROUPED[',']}|${GROUPED[' ']}|\\d+)(?:[.·]\\d+|${DECIMAL_COMMA})?`;
const continental = `(?:${GROUPED['.']}|${GROUPED[' ']}|\\d+)(?:[.·]\\d+|${DECIMAL_COMMA})?`;

/** Patterns for digits with their separators, without sign or exponent. */
export const NUMERAL: Record<Language, string> = {
  en: `${english}|${LEADING_POINT}`,
  nl: `${continental}|${LEADING_POINT}`,
  es: `${continental}|${LEADING_POINT}`,
};

const startOf = (mark: ',' | '.'): RegExp => new RegExp(`^(?:${GROUPED[mark]})`, 'u');
const THOUSANDS = { en: startOf(','), nl: startOf('.'), es: startOf('.') };

/** The digits before and after the decimal mark, for a match of `NUMERAL[lang]`. */
export function splitNumeral(numeral: string, lang: Language): { whole: string; fraction: string } {
  const ungrouped = numeral.replace(THOUSANDS[lang], (digits) => digits.replace(/\D/g, ''));
  const [whole, fraction = ''] = ungrouped.split(/[.,·]/);
  return { whole: whole || '0', fraction };
}
