import { fold } from '../../../../../src/utils/text/fold';

/** Where in a record a word stands. An abstract without section labels is all `body`. */
export type Zone = 'title' | 'keywords' | 'label' | 'background' | 'body' | 'conclusion';

export interface Word {
  /** The same for singular and plural, British and American spelling, and numbers of like size. */
  stem: number;
  plural: boolean;
  capitals: boolean;
  /** The first word of a sentence, or the first after a colon or a dash. */
  opens: boolean;
  sentence: number;
  zone: Zone;
  /** The text that `start` and `end` point into. */
  source: string;
  start: number;
  end: number;
}

const code = (letter: string): number => letter.charCodeAt(0);
const [A, E, I, O, R, S, U, Y, Z] = [...'aeiorsuyz'].map(code) as [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];
const [SPACE, HYPHEN, COLON, CAPITAL_S] = [...' -:S'].map(code);
const SENTENCE_ENDS = [...'.?!'].map(code);
const DASH = code('—');
const APOSTROPHES = [..."'’"].map(code);

/** Each character as its plain lower-case letter or digit; 0 for anything between words. */
const LETTERS = Uint16Array.from({ length: 0x400 }, (_, unit) => {
  const character = String.fromCharCode(unit);
  return /[\p{L}0-9]/u.test(character) ? code(fold(character)) : 0;
});
const letterAt = (text: string, at: number): number =>
  at < text.length ? (LETTERS[text.charCodeAt(at)] ?? 0) : 0;

/** Mixes two numbers into one that stays a small integer, which maps look up fastest. */
export function mix(left: number, right: number): number {
  const mixed = Math.imul(left ^ (left >>> 13), 0x2c1b3c6d) + Math.imul(right, 0x297a2d39);
  return (mixed ^ (mixed >>> 15)) & 0x3fffffff;
}

export function hashOf(text: string): number {
  let hash = 1;
  for (let at = 0; at < text.length; at += 1) hash = mix(hash, text.charCodeAt(at));
  return hash;
}

/** 0 to 4 stand for themselves, as in "phase 3"; larger numbers only by their size. */
const NUMBER_LIMITS = [1, 2, 3, 4, 5, 10, 20, 100, 1000, 1900, 2100, Infinity];
export const NUMBER_STEMS = NUMBER_LIMITS.map((_, size) => size);

function endsInPluralS(text: string, start: number, end: number): boolean {
  if (letterAt(text, end - 1) !== S || letterAt(text, end - 2) === S) return false;
  // "ALS" and "PNES" are no plurals, but "TIAs" and "STROKES" are.
  if (text.charCodeAt(end - 1) === CAPITAL_S) return end - start > 5;
  return end - start > 3;
}

function stemOf(text: string, start: number, end: number, plural: boolean): number {
  const ies = plural && letterAt(text, end - 2) === E && letterAt(text, end - 3) === I;
  const last = ies ? end - 3 : plural ? end - 1 : end;
  const long = end - start > 4;
  let hash = 0x811c9dc5 | 0;
  for (let at = start, before = 0; at < last; at += 1) {
    const letter = letterAt(text, at);
    const silent =
      long &&
      (letter === A || letter === O
        ? letterAt(text, at + 1) === E
        : letter === U && before === O && at > start + 2 && letterAt(text, at + 1) === R);
    if (!silent) hash = Math.imul(hash ^ (letter === Z ? S : letter), 0x01000193);
    before = letter;
  }
  return mix(ies ? Math.imul(hash ^ Y, 0x01000193) : hash, 1);
}

/** Appends the words of `text` to `words`, as a new sentence. No string is made, for speed. */
export function splitWords(text: string, zone: Zone, words: Word[] = []): Word[] {
  let sentence = words.at(-1)?.sentence ?? -1;
  let stopped = true;
  let opens = true;
  for (let at = 0; at < text.length; at += 1) {
    if (letterAt(text, at) === 0) {
      const mark = text.charCodeAt(at);
      if (mark === SPACE) continue;
      const spaced = at + 1 < text.length && text.charCodeAt(at + 1) === SPACE;
      if (spaced && SENTENCE_ENDS.includes(mark)) stopped = true;
      if (mark === COLON || mark === DASH || (spaced && mark === HYPHEN)) opens = true;
      if (APOSTROPHES.includes(mark) && letterAt(text, at + 1) === S && !letterAt(text, at + 2))
        at += 1;
      continue;
    }
    const start = at;
    let small = 0;
    let value = 0;
    for (; letterAt(text, at) !== 0; at += 1) {
      const unit = text.charCodeAt(at);
      if (unit >= A) small += 1;
      value = value >= 0 && unit < 58 ? Math.min(value * 10 + unit - 48, 9999) : -1;
    }
    // A full stop before a word in lower case ends an abbreviation, as in "vs. placebo".
    if (stopped && (start === 0 || sentence < 0 || small < at - start)) {
      sentence += 1;
      opens = true;
    }
    const plural = value < 0 && endsInPluralS(text, start, at);
    words.push({
      stem:
        value < 0
          ? stemOf(text, start, at, plural)
          : NUMBER_LIMITS.findIndex((limit) => value < limit),
      plural,
      capitals: value < 0 && at - start > 1 && small * 2 < at - start,
      opens,
      sentence,
      zone,
      source: text,
      start,
      end: at,
    });
    stopped = opens = false;
    at -= 1;
  }
  return words;
}
