// Where a query's words stand in the text as it is shown.
import type { Highlighted, HitMarks, TextRange } from '../../types/api/search';
import { lineHolds, toLine, type ArticleText } from './matchQuery';
import { wantedLeaves, type Field, type Phrase, type Query } from './query';
import { splitSentences } from './sentences';
import { authorWords, searchableWords, type Word } from './words';

const MOST_AUTHORS = 5;

const phrasesByQuery = new WeakMap<Query, Phrase[]>();

function phrasesIn(query: Query, field: Field): Phrase[] {
  const phrases =
    phrasesByQuery.get(query) ?? wantedLeaves(query).filter((leaf) => leaf.kind === 'phrase');
  phrasesByQuery.set(query, phrases);
  return phrases.filter(({ fields }) => fields.includes(field));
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
  for (const phrase of phrasesIn(query, field)) {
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

const squeezed = (name: string): string => name.toLowerCase().replaceAll(' ', '');

/** The first few authors that the query names. Müller B is no hit of "Muller A". */
export function authorsHit(all: string[], query: Query): string[] {
  const phrases = phrasesIn(query, 'authors');
  const starts = phrases.map(({ words }) => words[0]!.slice(0, 4));
  // A plain name has no other spelling, so one that lacks these letters need not be read.
  const authors = all.filter(
    (name) => /[^a-zA-Z ]/.test(name) || starts.some((start) => squeezed(name).includes(start)),
  );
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

/** A sentence with hits: the one that shows most of the query's words, so that few need reading. */
function snippetOf(sections: { text: string }[], query: Query): Highlighted | null {
  const words = phrasesIn(query, 'abstract').flatMap(({ words: own, prefix }) =>
    own.map((word) => word + (prefix ? '' : '\\b')),
  );
  if (words.length === 0) return null;
  const anyWord = new RegExp(`\\b(?:${[...new Set(words)].join('|')})`, 'g');
  const sentences = sections
    .flatMap((section) => splitSentences(section.text))
    .map((text) => ({ text, shown: [...new Set(text.toLowerCase().match(anyWord))].join('') }))
    .sort((a, b) => b.shown.length - a.shown.length);
  for (const { text } of sentences) {
    const hits = hitsIn(text, query, 'abstract');
    if (hits.length > 0) return { text, hits };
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
