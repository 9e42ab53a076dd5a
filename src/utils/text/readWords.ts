// What the words between a query's operators ask for.
import { allOf, anyOf, NOTHING, phrase, type Field, type Filed, type Query } from './query';
import { innerForms, otherForms } from './wordForms';
import {
  closeUp,
  NAME_SUFFIX,
  nameWord,
  readName,
  spellOutUmlauts,
  toWords,
  yearWord,
} from './words';

export interface WordOptions {
  fields: readonly Field[];
  /** A number such as 2026 may be the year of publication. */
  years: boolean;
  /** The last word may be unfinished, and two capitals after a name need not be initials. */
  loose: boolean;
  /** The topics, designs, phases and journals that go by these words. */
  findFiled?: (words: string[]) => Filed[];
}

/** Words that must follow one another, such as those of "COVID-19" or "van der Berg". */
interface Run {
  typed: string;
  words: string[];
}

/** Shorter beginnings stand for so many words that the search gets slow. */
const SHORTEST_PREFIX = 4;
const MOST_SPELLINGS = 24;
const MOST_REPEATS = 4;
const LONGEST_NAME = 16;
const PARTICLES = new Set('van von de der den del della di da dos du la le el ter'.split(' '));
// Nearly every abstract has these, so they cost much and tell nothing. With a capital they count.
const FILLERS = new Set('of the and in to with for was were by that from'.split(' '));

const proseOf = (fields: readonly Field[]): Field[] => fields.filter((one) => one !== 'authors');
const authorsOf = (fields: readonly Field[]): Field[] => fields.filter((one) => one === 'authors');

/** One letter, or several as in "J.H.", "J-P" or "J H". */
const isLetters = (run: Run): boolean => run.words.every((word) => /^\p{L}$/u.test(word));
const isCapitals = (run: Run): boolean => /^\p{Lu}{1,6}\.?$/u.test(run.typed);
const isParticles = (run: Run): boolean =>
  run.words.every((word) => PARTICLES.has(word)) && !isCapitals(run);

const isFiller = (run: Run): boolean =>
  run.words.every((word) => FILLERS.has(word)) && run.typed === run.typed.toLowerCase();

function continues(last: Run, run: Run): boolean {
  if (isLetters(run)) return isLetters(last);
  if (last.words.at(-1) === 'epsilon') return /^\d$/.test(run.words[0]!);
  return isParticles(last) && !isCapitals(run);
}

function splitRuns(text: string): Run[] {
  const runs: Run[] = [];
  for (const typed of text.split(/[\s;]|,(?!\d)|(?<!\d),/)) {
    const run = { typed, words: toWords(typed) };
    if (run.words.length === 0) continue;
    const last = runs.at(-1);
    if (last && continues(last, run)) {
      last.typed += ` ${typed}`;
      last.words.push(...run.words);
    } else runs.push(run);
  }
  return runs;
}

/** Each repeat of a word costs an engine another pass, so a phrase ends where they get many. */
export function withFewRepeats(words: string[]): string[] {
  const seen = new Map<string, number>();
  const end = words.findIndex(
    (word) => seen.set(word, (seen.get(word) ?? 0) + 1).get(word)! > MOST_REPEATS,
  );
  return end < 0 ? words : words.slice(0, end);
}

/** The ways in which one run is written: as typed, closed up, and parted before its number. */
function spellingsOf({ typed, words }: Run): string[][] {
  const spellings = [words];
  const add = (other: string[]): void => {
    if (!spellings.some((one) => one.join() === other.join())) spellings.push(other);
  };
  const closed = closeUp(words);
  if (closed) add([closed]);
  add(words.flatMap((word) => /^([a-z]{2,})(\d+)$/.exec(word)?.slice(1) ?? word));
  if (/[^ -~]/.test(typed)) add(toWords(spellOutUmlauts(typed)));
  return spellings;
}

function inflect(words: string[], last: boolean): string[][] {
  const forms = (last ? otherForms : innerForms)(words.at(-1)!);
  return forms.map((form) => [...words.slice(0, -1), form]);
}

const PREFIXED =
  /^(post|pre|peri|non|anti|auto|multi|inter|intra|extra|sub|hyper|hypo|neuro|meta|co|re)([a-z]{4,})$/;

/** The index closes "post-stroke" up outside its sentence, so a phrase must ask for it parted. */
function parted(words: string[]): string[][] {
  const parts = words.flatMap((word) => PREFIXED.exec(word)?.slice(1) ?? word);
  return parts.length > words.length ? [parts] : [];
}

/** Runs that follow one another. Names are not inflected, as Peters is not Peter. */
function inOrder(runs: Run[], fields: readonly Field[], unfinished = false): Query {
  let tails: { words: string[]; inflected: boolean }[] = [{ words: [], inflected: false }];
  for (let at = runs.length - 1; at >= 0; at -= 1) {
    const spellings = spellingsOf(runs[at]!);
    const forms = spellings.flatMap((words) => inflect(words, at === runs.length - 1));
    if (runs.length > 1) forms.push(...[...spellings, ...forms].flatMap(parted));
    tails = [...spellings, ...forms]
      .flatMap((words, place) =>
        tails.map((tail) => ({
          words: [...words, ...tail.words],
          inflected: tail.inflected || place >= spellings.length,
        })),
      )
      .slice(0, MOST_SPELLINGS);
  }
  const open = unfinished || runs.at(-1)!.typed.endsWith('*');
  const prose = proseOf(fields);
  return anyOf(
    tails.map(({ words, inflected }) => {
      const kept = withFewRepeats(words);
      const prefix = open && !inflected && kept.at(-1)!.length >= SHORTEST_PREFIX;
      return phrase(inflected ? prose : fields, kept, prefix);
    }),
  );
}

/** "Muller A" is also Müller AB, as in PubMed, unless it is in quotes. */
function author(surname: Run, initials: string, fields: readonly Field[], open = true): Query {
  return anyOf(
    spellingsOf(surname).map((words) => {
      const name = [...withFewRepeats(words), nameWord(words.at(-1)!, initials)];
      return phrase(authorsOf(fields), name, open);
    }),
  );
}

/** Words in quotes: a phrase, or one author. */
export function readQuoted(text: string, { fields }: WordOptions): Query {
  const runs = splitRuns(text);
  if (runs.length === 0) return NOTHING;
  const { surname, initials } = readName(
    text.trim().replace(/\s\p{Ll}{1,6}$/u, (word) => word.toUpperCase()),
  );
  if (!initials || surname.length === 0) return inOrder(runs, fields);
  const spelledOut = toWords(spellOutUmlauts(text)).slice(0, surname.length).join(' ');
  const name = { typed: spelledOut, words: surname };
  return anyOf([
    inOrder(runs, fields),
    author(name, initials, fields, false),
    author({ typed: spelledOut, words: spelledOut.split(' ') }, initials, fields, false),
  ]);
}

/** For each run, the names that it is part of. The longest name that starts at a run wins. */
function filedByRun(runs: Run[], { findFiled }: WordOptions): Filed[][] {
  const filed: Filed[][] = runs.map(() => []);
  for (let start = 0; findFiled && start < runs.length; start += 1) {
    for (let end = Math.min(runs.length, start + LONGEST_NAME); end > start; end -= 1) {
      const found = findFiled(runs.slice(start, end).flatMap((run) => run.words));
      if (found.length === 0) continue;
      filed.fill(found, start, end);
      start = end - 1;
      break;
    }
  }
  return filed;
}

/** Words outside quotes. Each must be there, by itself or as part of what it forms with a neighbour. */
export function readWords(text: string, options: WordOptions): Query {
  const { fields, years, loose } = options;
  const runs = splitRuns(text);
  const filed = filedByRun(runs, options);
  const wordAt = (at: number): string | undefined => runs[at]?.words.join(' ');
  const span = (from: number, to: number, within = fields): Query =>
    from < 0 || to >= runs.length
      ? NOTHING
      : inOrder(runs.slice(from, to + 1), within, loose && to === runs.length - 1);

  const asInitials = (at: number, surnameAt: number): Query => {
    const [run, surname] = [runs[at], runs[surnameAt]];
    if (!run || !surname) return NOTHING;
    const fits = isLetters(run) || isCapitals(run) || /^\p{L}{2,4}$/u.test(wordAt(at)!);
    return fits ? author(surname, run.words.join(''), fields) : NOTHING;
  };

  /** "TDP 43", "TNF alpha" and "APOE ε4" are also one word. */
  const closedWithNext = (at: number): Query => {
    const tail = wordAt(at + 1);
    if (at < 0 || !tail || !/^(?:\d{1,3}$|\p{L}\d?$|alpha|beta|gamma|epsilon|kappa)/u.test(tail))
      return NOTHING;
    const closed = closeUp([...runs[at]!.words, ...runs[at + 1]!.words]);
    // "Li U" is not Liu.
    const isName = closed && /\d|^[^aeiou]+$/.test(closed);
    return closed && (isName || tail.length > 1) ? phrase(proseOf(fields), [closed]) : NOTHING;
  };

  const isEtAl = (at: number): boolean =>
    at > 0 && wordAt(at) === 'et' && wordAt(at + 1) === 'al' && fields.includes('authors');

  function alone(run: Run, at: number): Query {
    // A letter says little by itself: vitamin D, B cells.
    if (isLetters(run) && runs.length > 1) return anyOf([span(at - 1, at), span(at, at + 1)]);
    if (isEtAl(at + 1) && !isCapitals(run))
      return anyOf([span(at, at, authorsOf(fields)), span(at, at + 2, proseOf(fields))]);
    // "Lee SD" is not any Lee who reports an SD, while "Ocrelizumab MS" is two words.
    if (!loose && /^\p{Lu}{2}$/u.test(run.typed) && /\p{Lu}\p{Ll}/u.test(runs[at - 1]?.typed ?? ''))
      return allOf([
        anyOf([span(at, at), ...filed[at]!]),
        anyOf([span(at - 1, at - 1, proseOf(fields)), ...filed[at - 1]!]),
      ]);
    return anyOf([span(at, at), ...filed[at]!]);
  }

  const keptFiller = runs.every(isFiller) ? 0 : -1;
  const parts = runs.flatMap((run, at) => {
    if (isEtAl(at) || isEtAl(at - 1) || (isFiller(run) && at !== keptFiller)) return [];
    const word = wordAt(at)!;
    const initialsFirst = isLetters(run) ? isLetters(runs[0]!) : at === 0 && isCapitals(run);
    return anyOf([
      alone(run, at),
      ...(isLetters(run) ? filed[at]! : []),
      asInitials(at, at - 1),
      initialsFirst ? asInitials(at, at + 1) : NOTHING,
      NAME_SUFFIX.test(word) ? asInitials(at - 1, at - 2) : NOTHING,
      closedWithNext(at - 1),
      closedWithNext(at),
      years && /^(?:19|20)\d\d$/.test(word) ? phrase(authorsOf(fields), [yearWord(word)]) : NOTHING,
    ]);
  });
  return allOf(parts);
}
