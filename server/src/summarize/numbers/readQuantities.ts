import type { Language } from '../../../../src/types/api/common';
import type { Quantity } from './quantity';
import { readFigures } from './readFigures';
import { readWordNumbers } from './readWordNumbers';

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
