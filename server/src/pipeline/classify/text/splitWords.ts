import { fold } from '../../../../../src/utils/text/fold';
import { mix } from './hash';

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

// Enums, because the bundler writes their values into the loops below, which then run twice as fast.
enum Unit {
  Space = 32,
  Zero = 48,
  Nine = 57,
  CapitalS = 83,
  A = 97,
  E = 101,
  I = 105,
  O = 111,
  R = 114,
  S = 115,
  U = 117,
  Y = 121,
}
enum Mark {
  Stop = 1,
  Dash,
  Pause,
  Apostrophe,
}

const code = (character: string): number => character.charCodeAt(0);

/** Latin and Greek letters and digits in plain lower case, with z as s; marks by their role. */
const CHARACTERS = new Uint16Array(2 ** 16);
for (let unit = 0; unit < 0x400; unit += 1) {
  const character = String.fromCharCode(unit);
  if (/[\p{L}0-9]/u.test(character)) CHARACTERS[unit] = code(fold(character).replace('z', 's'));
}
for (const [marks, role] of [
  ['.?!', Mark.Stop],
  ['—', Mark.Dash],
  [':-–', Mark.Pause],
  ["'’", Mark.Apostrophe],
] as const) {
  for (const mark of marks) CHARACTERS[code(mark)] = role;
}

/** 0 to 4 stand for themselves, as in "phase 3"; larger numbers only by their size. */
const NUMBER_LIMITS = [1, 2, 3, 4, 5, 10, 20, 100, 1000, 1900, 2100, 10_000];
export const NUMBER_STEMS = NUMBER_LIMITS.map((_, size) => size);

function sizeOf(number: number): number {
  let size = 0;
  while (number >= (NUMBER_LIMITS[size] as number)) size += 1;
  return size;
}

function extend(hash: number, letter: number): number {
  return Math.imul(hash ^ letter, 0x01000193);
}

function characterAt(text: string, at: number): number {
  return at < text.length ? (CHARACTERS[text.charCodeAt(at)] as number) : 0;
}

/** The word that starts at `start`. Hashing as it goes makes no string, which keeps imports fast. */
function readWord(source: string, start: number, zone: Zone): Word {
  const characters = CHARACTERS;
  let hash = 17;
  // The hash as it stood one and three letters ago, to take back an ending or a silent vowel.
  let hash1 = 0,
    hash2 = 0,
    hash3 = 0;
  let last = 0,
    last2 = 0,
    last3 = 0;
  let small = 0;
  let number = 0;
  let end = start;
  for (; end < source.length; end += 1) {
    const unit = source.charCodeAt(end);
    const letter = characters[unit] as number;
    if (letter < Unit.Zero) break;
    if (unit >= Unit.A) small += 1;
    if (letter > Unit.Nine) number = -1;
    else if (number >= 0) number = Math.min(number * 10 + letter - Unit.Zero, 9999);
    const silent =
      letter === Unit.E
        ? last === Unit.A || last === Unit.O
        : letter === Unit.R && last === Unit.U && last2 === Unit.O && end - start > 3;
    if (silent) hash = hash1;
    hash3 = hash2;
    hash2 = hash1;
    hash1 = hash;
    hash = extend(hash, letter);
    last3 = last2;
    last2 = last;
    last = letter;
  }
  const length = end - start;
  // "ALS" and "PNES" are no plurals, but "TIAs" and "STROKES" are.
  const plural =
    last === Unit.S &&
    last2 !== Unit.S &&
    length > (source.charCodeAt(end - 1) === Unit.CapitalS ? 5 : 3);
  if (plural) hash = last2 === Unit.E && last3 === Unit.I ? extend(hash3, Unit.Y) : hash1;
  const stem = number < 0 ? mix(hash, 1) : sizeOf(number);
  const capitals = number < 0 && length > 1 && small * 2 < length;
  return { stem, plural, capitals, opens: false, sentence: 0, zone, source, start, end };
}

/** Appends the words of `text` to `words`, starting a new sentence. */
export function splitWords(text: string, zone: Zone, words: Word[] = []): Word[] {
  const first = words.length;
  let sentence = words.at(-1)?.sentence ?? -1;
  let stopped = false;
  let paused = false;
  for (let at = 0; at < text.length;) {
    const character = characterAt(text, at);
    if (character >= Unit.Zero) {
      const word = readWord(text, at, zone);
      // A full stop before a small letter ends an abbreviation, as in "vs. placebo".
      const starts = words.length === first || (stopped && text.charCodeAt(at) < Unit.A);
      if (starts) sentence += 1;
      word.sentence = sentence;
      word.opens = starts || paused;
      words.push(word);
      stopped = paused = false;
      at = word.end;
      continue;
    }
    at += 1;
    if (character === 0 || at === text.length) continue;
    const spaced = text.charCodeAt(at) === Unit.Space;
    if (character === Mark.Stop && spaced) stopped = true;
    if (character === Mark.Dash || (character === Mark.Pause && spaced)) paused = true;
    if (
      character === Mark.Apostrophe &&
      characterAt(text, at) === Unit.S &&
      characterAt(text, at + 1) < Unit.Zero
    )
      at += 1;
  }
  return words;
}
