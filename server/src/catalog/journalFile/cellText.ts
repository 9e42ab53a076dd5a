export const LIST_SEPARATOR = '; ';

// What a spreadsheet may run as a formula, and the apostrophe that keeps it from doing so.
const FORMULA_START = /^[=+\-@＝＋－＠']/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Also drops the apostrophe that people type to keep a number's leading zero. */
export function unescapeFormula(text: string): string {
  const rest = text.slice(1);
  return text.startsWith("'") && (FORMULA_START.test(rest) || /^\d+$/.test(rest)) ? rest : text;
}

/** One line, without the stray and invisible spaces that pasting leaves behind. */
export function tidy(text: string): string {
  return text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}
