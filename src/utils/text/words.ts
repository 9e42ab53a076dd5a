// The index holds what this file makes of a text, so a change here needs a migration that empties it.
import { fold } from './fold';

/** A folded word, and where it stands in its text. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

/** Stands between words that no phrase may join. No query holds it. */
const BREAK = '_';

// A figure is one word, be it 0.72, 0·72 or 0,72; a power is not part of it. The possessive goes.
const WORD =
  /((?:[a-zA-Z]+|\d+(?:[.,·]\d+)*(?![\d⁰¹²³⁴-⁹])|(?![\dʼ])[\p{L}\p{M}\p{N}])+|\d+)(?:['’ʼ′´`][sS](?![\p{L}\p{N}]))?/uy;
const PLAIN = /^[a-zA-Z\d]+$/;
const LONGEST_WORD = 100;

const GREEK: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  ε: 'epsilon',
  ɛ: 'epsilon',
  θ: 'theta',
  κ: 'kappa',
  λ: 'lambda',
  μ: 'mu',
  σ: 'sigma',
  τ: 'tau',
  ω: 'omega',
};

function foldWord(shown: string): string {
  if (shown.length <= LONGEST_WORD && PLAIN.test(shown)) return shown.toLowerCase();
  // Publishers print a German ß for β, as in Aß42.
  const folded = fold(shown.replace(/(?<!\p{Ll})ß/gu, 'β').normalize('NFKC'))
    .replace(/[α-ωɛ]/g, (letter) => GREEK[letter] ?? letter)
    .replace(/[,·]/g, '.')
    .replace(/[^\p{L}\p{N}.]/gu, '');
  return [...folded].slice(0, LONGEST_WORD).join('');
}

const isAsciiLetter = (code: number): boolean => (code | 32) >= 97 && (code | 32) <= 122;

/** Any ASCII sign but the apostrophes. */
const onlyParts = (code: number): boolean =>
  code < 128 && code !== 39 && code !== 96 && !(code >= 48 && code <= 57);

// Nine words in ten are plain letters, and reading those without WORD halves a search's time.
function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (let start = 0; start < text.length;) {
    let end = start;
    while (end < text.length && isAsciiLetter(text.charCodeAt(end))) end += 1;
    if (end - start <= LONGEST_WORD && (end === text.length || onlyParts(text.charCodeAt(end)))) {
      if (end > start) words.push({ text: text.slice(start, end).toLowerCase(), start, end });
      start = end + 1;
      continue;
    }
    WORD.lastIndex = start;
    const found = WORD.exec(text);
    end = found ? WORD.lastIndex : start + (text.codePointAt(start)! > 0xffff ? 2 : 1);
    const folded = found && foldWord(found[1]!);
    if (folded) words.push({ text: folded, start, end });
    start = end;
  }
  return words;
}

export function toWords(text: string): string[] {
  return splitWords(text).map((word) => word.text);
}

// A leading beta keeps its name, as a β-cell is no B-cell.
const GREEK_NAME = /alpha|(?!^)(?:beta|gamma|delta|epsilon|kappa)/g;
const SHORTEST_WITH_LATIN_LETTER = 4;

/**
 * The one spelling of a name that is written in many: "nfkb" for NF-κB, NF-kappaB and NFkB, and
 * "apoe4" for APOE ε4. Aβ stays "abeta", since Ab is an antibody. Null for a range such as 10-12.
 */
export function closeUp(parts: string[]): string | null {
  if (parts.some((part, at) => at > 0 && /^\d/.test(part) && /\d$/.test(parts[at - 1]!)))
    return null;
  const joined = parts.join('');
  const latin = joined.replace(GREEK_NAME, (name) => name[0]!).replace(/^apoee(?=\d)/, 'apoe');
  if (latin.length >= SHORTEST_WITH_LATIN_LETTER) return latin;
  return joined.length > 2 ? joined : null;
}

const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const MAY_HAVE_UMLAUT = /[äöüøå\u0308\u030a]/i;
const UMLAUT = /[äöüøå]/gi;

/** Müller as Mueller. The same text where it has no such letter. */
export function spellOutUmlauts(text: string): string {
  return text.normalize().replace(UMLAUT, (letter) => UMLAUTS[letter.toLowerCase()] ?? letter);
}

const JOINERS = "-‐‑‒–−'’ʼ*";
const STARTS_GREEK = /^(?:alpha|beta|gamma|kappa)(?:\d*|b)$/;
const MOST_PARTS = 3;
const HAS_OTHER_SPELLING = /[a-z]\d|alpha|beta|gamma|delta|epsilon|kappa/;

/** By a hyphen or the like, or by the space in TGF β1, APOE e4, NF-kappa B and p-tau 217. */
function isJoined(text: string, before: Word, word: Word): boolean {
  if (word.start !== before.end + 1) return false;
  if (text[before.end] !== ' ') return JOINERS.includes(text[before.end]!);
  if (STARTS_GREEK.test(word.text)) return /[A-Z]{2}$/.test(text.slice(before.start, before.end));
  if (before.text === 'kappa') return word.text === 'b';
  if (before.text === 'apo' || before.text === 'apoe') return /^(?:e|epsilon)\d?$/.test(word.text);
  return (before.text === 'epsilon' || before.text === 'tau') && /^\d+$/.test(word.text);
}

/**
 * What else a text answers to: its compounds closed up (TDP-43 as "tdp43"), a numbered name without
 * its number (APOE4 as "apoe"), a lone ε4 as "apoe4", and its umlauts spelled out.
 */
function otherSpellings(text: string, words: Word[]): Word[] {
  const spellings: Word[] = [];
  const hasUmlauts = MAY_HAVE_UMLAUT.test(text);
  const add = (spelling: string | null | undefined, first: Word, last: Word): void => {
    if (spelling && spelling !== last.text)
      spellings.push({ text: spelling, start: first.start, end: last.end });
  };
  for (let at = 0, compoundStart = 0; at < words.length; at += 1) {
    const word = words[at]!;
    if (at === 0 || !isJoined(text, words[at - 1]!, word)) compoundStart = at;
    for (let from = Math.max(compoundStart, at - MOST_PARTS + 1); from <= at; from += 1) {
      if (from === at && (word.text.length < 4 || !HAS_OTHER_SPELLING.test(word.text))) break;
      const parts = words.slice(from, at + 1).map((part) => part.text);
      const name = /[a-z]\d/.test(word.text) ? /^[a-z]{4,}(?=\d)/.exec(parts.join('')) : null;
      add(closeUp(parts), words[from]!, word);
      add(name?.[0], words[from]!, word);
      add(
        /^epsilon[234]$/.test(parts.join('')) ? `apoe${word.text.at(-1)}` : null,
        words[from]!,
        word,
      );
    }
    const shown = hasUmlauts ? text.slice(word.start, word.end) : '';
    if (shown && MAY_HAVE_UMLAUT.test(shown)) add(toWords(spellOutUmlauts(shown))[0], word, word);
  }
  return spellings;
}

/** A text's words in order, and after a break its other spellings. */
export function searchableWords(text: string): Word[] {
  const words = splitWords(text);
  const spellings = otherSpellings(text, words);
  return spellings.length > 0 ? [...words, { text: BREAK, start: 0, end: 0 }, ...spellings] : words;
}

/** Every word that a text answers to: "t-PA" gives t, pa and tpa. */
export function spellingsIn(text: string): string[] {
  const words = splitWords(text);
  return [...words, ...otherSpellings(text, words)].map((word) => word.text);
}

/** The word that ties initials to their surname, so that "Muller A" is not any Müller. */
export function nameWord(surname: string, initials: string): string {
  return `${surname}_${initials}`;
}

export const yearWord = (year: string): string => `_${year}`;

export const NAME_SUFFIX = /^(?:jr|sr|2nd|3rd|\dth|ii|iii|iv)$/;
const PRINTED_NAME =
  /^(.+?),? ((?:\p{Lu}\p{M}*[.-]{0,2}){1,6})(?:,? (Jr|Sr|2nd|3rd|\dth|II|III|IV)\.?)?$/u;

/** The parts of "van der Berg JH Jr". A group's name is all surname. */
export function splitName(author: string): { surname: string; initials: string; suffix: string } {
  const [, surname = author, initials = '', suffix = ''] = PRINTED_NAME.exec(author) ?? [];
  return { surname, initials, suffix };
}

/** The same, folded, with the initials as one word. */
export function readName(author: string): { surname: string[]; initials: string } {
  const { surname, initials } = splitName(author);
  return { surname: toWords(surname), initials: toWords(initials).join('') };
}

/** "van der Berg JH" gives van, der, berg and berg_jh, and then the name's other spellings. */
export function authorWords(author: string): string[] {
  const { surname, initials } = readName(author);
  const spellings = [surname];
  if (MAY_HAVE_UMLAUT.test(author))
    spellings.push(toWords(spellOutUmlauts(author)).slice(0, surname.length));
  if (initials && surname.length > 1) spellings.push([surname.join('').slice(0, LONGEST_WORD)]);
  const words = spellings.flatMap((spelling) => [
    ...spelling,
    initials ? nameWord(spelling.at(-1) ?? '', initials) : BREAK,
  ]);
  // Four capitals may as well be a group's acronym, as in "for the ADNI".
  return initials.length > 3 ? [...words, initials, BREAK] : words;
}
