import type { TargetLanguage } from '../../db/tables/translations';
import { readQuantities } from '../numbers/readQuantities';
import { phrasePattern, STATISTICS } from './glossary';
import { localizeNumbers } from './localizeNumbers';
import type { Mask } from './masks';

const STATISTIC_WORD = phrasePattern(STATISTICS.keys());
const BRACKET = /\((?:[^()]|\([^()]*\))*\)|\[[^[\]]*\]/g;
/** Symbols, abbreviations and units, which are the same in every language. */
const NEUTRAL =
  /^(?:[b-zA-Z\p{Script=Greek}]|\p{L}*\p{Lu}\p{L}*\p{Lu}\p{L}*|\p{Ll}{1,2}\p{Lu}|[mnpkµμ][gLlm]|cm|ms|Hz|min|mmHg|mmol|rho|df)$/u;
/** What joins numbers into one expression, such as a range. */
const JOINT = /^\s?(?:[-‐‑‒–—−±/×:,]|\+\/-)?\s?$/;
const SYMBOL_BEFORE = /(?<![\p{L}\d])\p{L}\s?=?\s?$/u;
/** A word with a character that the model may drop without a trace. */
const FRAGILE = /[^\s -;=?-~À-ÖØ-öø-ÿ‘’“”‐‑‒–—]/;

/** Words that look like one of the glossary's but are not, such as "OR", stay as they are. */
const lookUp = (word: string) =>
  STATISTICS.get(word) ?? (/\p{Ll}/u.test(word) ? STATISTICS.get(word.toLowerCase()) : undefined);

function render(text: string, lang: TargetLanguage): string {
  const signs = text.replace(/< ?or ?=/g, '≤').replace(/> ?or ?=/g, '≥');
  return localizeNumbers(signs, lang).replace(
    STATISTIC_WORD,
    (word) => lookUp(word)?.[lang] ?? word,
  );
}

function* statisticBrackets(sentence: string): Generator<[number, number]> {
  for (const { 0: bracket, index } of sentence.matchAll(BRACKET)) {
    const others = bracket.replace(STATISTIC_WORD, ' ').match(/\p{L}+/gu) ?? [];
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
  const masks = [...statisticBrackets(sentence), ...numbers].map(([start, end]) =>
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
