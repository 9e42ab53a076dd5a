import type { Phrase, Step } from './parsePhrase';
import type { Word } from './splitWords';

/** Appends to the list that a map holds under a key. */
export function addTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

interface Entry<T> extends Phrase {
  rule: T;
  /** The sieve that the second word must pass; all bits where any word may come. */
  nextSieve: number;
}

enum Bits {
  OfStem = 0x3fff,
}

export interface PhraseIndex<T> {
  /** By the stem of the first word. */
  entries: Map<number, Entry<T>[]>;
  /** By that stem's last bits, the union of the entries' `nextSieve`: it spares most look-ups. */
  sieves: Int32Array;
}

/** An empty index, or a copy that can be added to. */
export function phraseIndex<T>(base?: PhraseIndex<T>): PhraseIndex<T> {
  return {
    entries: new Map([...(base?.entries ?? [])].map(([stem, entries]) => [stem, [...entries]])),
    sieves: base?.sieves.slice() ?? new Int32Array(Bits.OfStem + 1),
  };
}

export interface Match<T> {
  rule: T;
  /** Positions of the first and the last word. */
  from: number;
  to: number;
}

function sieveOfNext([step, ...rest]: Step[]): number {
  if (!step || step.gap > 0) return -1;
  return step.optional ? step.sieve | sieveOfNext(rest) : step.sieve;
}

export function addPhrase<T>(index: PhraseIndex<T>, phrase: Phrase, rule: T): void {
  const [first, ...rest] = phrase.steps;
  if (!first) return;
  const entry = {
    steps: phrase.steps,
    opensClause: phrase.opensClause,
    closesClause: phrase.closesClause,
    rule,
    nextSieve: sieveOfNext(rest),
  };
  for (const stem of first.stems) {
    addTo(index.entries, stem, entry);
    (index.sieves[stem & Bits.OfStem] as number) |= entry.nextSieve;
  }
  if (first.optional) addPhrase(index, { ...phrase, steps: rest }, rule);
}

/** Where the phrase ends if its steps from `next` on follow the word at `last`; otherwise -1. */
function endOf(phrase: Phrase, next: number, words: Word[], last: number): number {
  if (next === phrase.steps.length) {
    return phrase.closesClause && words[last + 1]?.opens === false ? -1 : last;
  }
  const step = phrase.steps[next] as Step;
  const farthest = Math.min(last + 1 + step.gap, words.length - 1);
  for (let at = last + 1; at <= farthest; at += 1) {
    const word = words[at] as Word;
    if (word.opens) break;
    if ((step.sieve & (1 << word.stem)) === 0) continue;
    if (!step.stems.has(word.stem) || (step.singular && word.plural)) continue;
    const end = endOf(phrase, next + 1, words, at);
    if (end >= 0) return end;
  }
  return step.optional ? endOf(phrase, next + 1, words, last) : -1;
}

/** Every phrase that occurs, overlapping ones included, in the order of their first words. */
export function findPhrases<T>(index: PhraseIndex<T>, words: Word[]): Match<T>[] {
  const matches: Match<T>[] = [];
  for (let from = 0; from < words.length; from += 1) {
    const word = words[from] as Word;
    const nextBit = from + 1 < words.length ? 1 << (words[from + 1] as Word).stem : 1;
    if (((index.sieves[word.stem & Bits.OfStem] as number) & nextBit) === 0) continue;
    const entries = index.entries.get(word.stem);
    if (!entries) continue;
    for (let at = 0; at < entries.length; at += 1) {
      const entry = entries[at] as Entry<T>;
      if ((entry.nextSieve & nextBit) === 0) continue;
      if (entry.opensClause && !word.opens) continue;
      if (word.plural && entry.steps[0]?.singular) continue;
      const to = endOf(entry, 1, words, from);
      if (to >= 0) matches.push({ rule: entry.rule, from, to });
    }
  }
  return matches;
}
