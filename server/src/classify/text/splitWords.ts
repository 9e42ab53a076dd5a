import { fold } from '../../../../src/utils/text/fold';
import { mix } from '../../learning/features';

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

// Enums, because the bundler writes their values into the loops below.
enum Unit {
  Space = 32,
  Zero = 48,
  AboveDigits = 64,
  CapitalS = 83,
  SmallA = 97,
  S = 115,
  Y = 121,
}
enum Tail {
  Ae = 0x6165,
  Oe = 0x6f65,
  Ss = 0x7373,
  Ies = 0x696573,
  Our = 0x6f7572,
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

function sizeOf(digits: Uint16Array, start: number, end: number): number {
  let number = 0;
  for (let at = start; at < end; at += 1)
    number = Math.min(number * 10 + (digits[at] as number) - Unit.Zero, 9999);
  let size = 0;
  while (number >= (NUMBER_LIMITS[size] as number)) size += 1;
  return size;
}

function extend(hash: number, letter: number): number {
  return Math.imul(hash ^ letter, 0x01000193);
}

let buffer = Buffer.alloc(0);
let units = new Uint16Array(0);

/** The text's code units and two spaces. Scan an array is several times faster than a string. */
function unitsOf(text: string): Uint16Array {
  if (units.length < text.length + 2) {
    units = new Uint16Array(2 * text.length + 2);
    buffer = Buffer.from(units.buffer);
  }
  buffer.write(text, 'utf16le');
  return units.fill(Unit.Space, text.length, text.length + 2);
}

/** The word that starts at `start`. Hashing as it goes makes no string, which keeps imports fast. */
function readWord(text: Uint16Array, start: number, source: string, zone: Zone): Word {
  const characters = CHARACTERS;
  let hash = 17;
  // The hash as it stood one to three letters ago, to take back an ending or a silent vowel.
  let hash1 = 0;
  let hash2 = 0;
  let hash3 = 0;
  // The last letters, a byte each.
  let tail = 0;
  let small = 0;
  let seen = 0;
  let end = start;
  for (; ; end += 1) {
    const unit = text[end] as number;
    const letter = characters[unit] as number;
    if (letter < Unit.Zero) break;
    small += (Unit.SmallA - 1 - unit) >>> 31;
    seen |= letter;
    tail = (tail << 8) | (letter & 0xff);
    const pair = tail & 0xffff;
    if (pair === Tail.Ae || pair === Tail.Oe || ((tail & 0xffffff) === Tail.Our && end - start > 3))
      hash = hash1;
    hash3 = hash2;
    hash2 = hash1;
    hash1 = hash;
    hash = extend(hash, letter);
  }
  const length = end - start;
  const isNumber = seen < Unit.AboveDigits;
  // "ALS" and "PNES" are no plurals, but "TIAs" and "STROKES" are.
  const plural =
    (tail & 0xff) === Unit.S &&
    (tail & 0xffff) !== Tail.Ss &&
    length > (text[end - 1] === Unit.CapitalS ? 5 : 3);
  if (plural) hash = (tail & 0xffffff) === Tail.Ies ? extend(hash3, Unit.Y) : hash1;
  const stem = isNumber ? sizeOf(text, start, end) : mix(hash, 1);
  const capitals = small * 2 < length && !isNumber && length > 1;
  return { stem, plural, capitals, opens: false, sentence: 0, zone, source, start, end };
}

/** Appends the words of `source` to `words`, starting a new sentence. */
export function splitWords(source: string, zone: Zone, words: Word[] = []): Word[] {
  const text = unitsOf(source);
  const characters = CHARACTERS;
  const first = words.length;
  let sentence = words.at(-1)?.sentence ?? -1;
  let stopped = false;
  let paused = false;
  for (let at = 0, length = source.length; at < length;) {
    const unit = text[at] as number;
    const character = characters[unit] as number;
    if (character >= Unit.Zero) {
      const word = readWord(text, at, source, zone);
      // A full stop before a small letter ends an abbreviation, as in "vs. placebo".
      const starts = words.length === first || (stopped && unit < Unit.SmallA);
      if (starts) sentence += 1;
      word.sentence = sentence;
      word.opens = starts || paused;
      words.push(word);
      stopped = paused = false;
      at = text[word.end] === Unit.Space ? word.end + 1 : word.end;
      continue;
    }
    at += 1;
    if (character === 0) continue;
    const next = text[at] as number;
    if (character === Mark.Stop && next === Unit.Space) stopped = true;
    if (character === Mark.Dash || (character === Mark.Pause && next === Unit.Space)) paused = true;
    const possessive = character === Mark.Apostrophe && characters[next] === Unit.S;
    if (possessive && (characters[text[at + 1] as number] as number) < Unit.Zero) at += 1;
  }
  return words;
}
