// Where a query's words stand in the text as it is shown.
import type { Highlighted, HitMarks, TextRange } from '../../types/api/search';
import { lineHolds, toLine, type ArticleText } from './matchQuery';
import { wantedLeaves, type Field, type Phrase, type Query } from './query';
import { splitSentences } from './sentences';
import { authorWords, searchableWords, type Word } from './words';

const MOST_AUTHORS = 5;

/** What a query wants of one field. The patterns only tell which texts to read first, or at all. */
interface Wanted {
  phrases: Phrase[];
  anyWord: RegExp;
  /** A plain name has no other spelling, so one that lacks a phrase's first letters is no hit. */
  possibleName: RegExp;
}

function readWanted(query: Query, field: Field): Wanted {
  const phrases = wantedLeaves(query)
    .filter((leaf) => leaf.kind === 'phrase')
    .filter(({ fields }) => fields.includes(field));
  const words = phrases.flatMap(({ words: own, prefix }) =>
    own.map((word) => word + (prefix ? '' : '\\b')),
  );
  const starts = phrases.map(({ words: [first] }) => [...first!].slice(0, 4).join(' *'));
  return {
    phrases,
    anyWord: new RegExp(`\\b(?:${[...new Set(words)].join('|')})`, 'gi'),
    possibleName: new RegExp(['[^a-z ]', ...new Set(starts)].join('|'), 'i'),
  };
}

const wantedByQuery = new WeakMap<Query, Partial<Record<Field, Wanted>>>();

function wantedIn(query: Query, field: Field): Wanted {
  const byField = wantedByQuery.get(query) ?? {};
  wantedByQuery.set(query, byField);
  return (byField[field] ??= readWanted(query, field));
}

function startsAt(words: Word[], start: number, phrase: Phrase): boolean {
  return phrase.words.every((wanted, offset) => {
    const word = words[start + offset]?.text;
    const open = phrase.prefix && offset === phrase.words.length - 1;
    return open ? word?.startsWith(wanted) : word === wanted;
  });
}

export function hitsIn(text: string, query: Query, field: 'title' | 'abstract'): TextRange[] {
  const words = searchableWords(text);
  const found: TextRange[] = [];
  for (const phrase of wantedIn(query, field).phrases) {
    const first = phrase.words[0]!.charCodeAt(0);
    for (let at = 0; at < words.length; at += 1) {
      if (words[at]!.text.charCodeAt(0) === first && startsAt(words, at, phrase))
        found.push({ start: words[at]!.start, end: words[at + phrase.words.length - 1]!.end });
    }
  }
  const hits: TextRange[] = [];
  for (const hit of found.sort((a, b) => a.start - b.start)) {
    const last = hits.at(-1);
    if (last && hit.start <= last.end + 1) last.end = Math.max(last.end, hit.end);
    else if (hit.start < hit.end) hits.push(hit);
  }
  return hits;
}

/** The first few authors that the query names. Müller B is no hit of "Muller A". */
export function authorsHit(all: string[], query: Query): string[] {
  const { phrases, possibleName } = wantedIn(query, 'authors');
  const authors = all.filter((name) => possibleName.test(name));
  const lines = authors.map((author) => toLine(authorWords(author)));
  const found = phrases.filter((phrase) => lines.some((line) => lineHolds(line, phrase)));
  const withInitials = found.filter((phrase) => phrase.words.at(-1)!.includes('_'));
  const wanted = found.filter(
    (phrase) =>
      withInitials.includes(phrase) ||
      !withInitials.some((name) => name.words.includes(phrase.words.at(-1)!)),
  );
  return authors
    .filter((_, at) => wanted.some((phrase) => lineHolds(lines[at]!, phrase)))
    .slice(0, MOST_AUTHORS);
}

/** How many letters of the query's words a text shows, counting each word once. */
function lettersShown(text: string, anyWord: RegExp): number {
  const shown = text.match(anyWord);
  return shown ? [...new Set(shown.map((word) => word.toLowerCase()))].join('').length : 0;
}

/** A sentence with hits: the one that shows most of the query's words, so that few need reading. */
function snippetOf(sections: { text: string }[], query: Query): Highlighted | null {
  const { phrases, anyWord } = wantedIn(query, 'abstract');
  if (phrases.length === 0) return null;
  const likely = sections.filter(({ text }) => text.search(anyWord) >= 0);
  for (const group of [likely, sections.filter((section) => !likely.includes(section))]) {
    const sentences = group
      .flatMap((section) => splitSentences(section.text))
      .map((text) => ({ text, shown: lettersShown(text, anyWord) }))
      .sort((a, b) => b.shown - a.shown);
    for (const { text } of sentences) {
      const hits = hitsIn(text, query, 'abstract');
      if (hits.length > 0) return { text, hits };
    }
  }
  return null;
}

export function markHits(article: ArticleText, query: Query): HitMarks {
  return {
    titleHits: hitsIn(article.title, query, 'title'),
    authorHits: authorsHit(article.authors, query),
    snippet: snippetOf(article.abstractSections ?? [], query),
  };
}
