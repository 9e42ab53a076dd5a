import type { Language } from '../../../../../src/types/api/common';

/** The first number of `summary` that the English `source` does not bear out, in words, or null. */
export function checkNumbers(source: string, summary: string, _lang: Language): string | null {
  const read = (text: string): string[] => text.replaceAll(',', '.').match(/\d+(\.\d+)*/g) ?? [];
  const known = new Set(read(source));
  const stray = read(summary).find((number) => !known.has(number));
  return stray ? `${stray} is not in the abstract` : null;
}
