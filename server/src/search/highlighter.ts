import type { Highlighted, TextRange } from '../../../src/types/api/search';
import { leavesOf, type Field, type Phrase, type Query } from './query/query';
import { authorWords, toWords } from './toWords';

const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=\d)[.,·](?=\d))+(?:['’]s\b)?/giu;
const SENTENCE_END =
  /(?<=[.!?])(?<!\b(?:vs|al|e\.g|i\.e|approx|St|[A-Z])\.) (?=\p{Lu})|(?<=(?:[a-z]{2}|\))\.)(?=[A-Z][a-z])/u;
const MOST_AUTHORS = 5;

export interface Highlighter {
  title(title: string): TextRange[];
  authors(authors: string[]): string[];
  snippet(sections: { text: string }[]): Highlighted | null;
}

function startsAt(words: string[], start: number, phrase: Phrase): boolean {
  return phrase.words.every((wanted, offset) => {
    const word = words[start + offset];
    const open = phrase.prefix && offset === phrase.words.length - 1;
    return open ? word?.startsWith(wanted) : word === wanted;
  });
}

/** Whether one author is what some part of the query asks for: Müller B is no hit of "Muller A". */
function namesAuthor(query: Query, words: string[]): boolean {
  if (query.kind === 'tag') return false;
  if (query.kind === 'phrase')
    return query.fields.includes('authors') && words.some((_, at) => startsAt(words, at, query));
  const oneName =
    query.kind === 'all' &&
    query.parts.some((part) => part.kind === 'phrase' && part.words[0]?.includes('_'));
  const fits = (part: Query): boolean => namesAuthor(part, words);
  return oneName ? query.parts.every(fits) : query.parts.some(fits);
}

/** Finds a query's words in the text as it is shown, by the rules that the index follows. */
export function createHighlighter(query: Query | null): Highlighter {
  const phrases = (query ? leavesOf(query) : []).filter((leaf) => leaf.kind === 'phrase');
  const phrasesIn = (field: Field): Phrase[] => phrases.filter((one) => one.fields.includes(field));
  const folded = new Map<string, string[]>();

  function hitsIn(text: string, wanted: Phrase[]): TextRange[] {
    const words: string[] = [];
    const places: TextRange[] = [];
    for (const { 0: shown, index } of text.matchAll(WORD)) {
      if (!folded.has(shown)) folded.set(shown, toWords(shown));
      for (const word of folded.get(shown)!) {
        words.push(word);
        places.push({ start: index, end: index + shown.length });
      }
    }
    const hits: TextRange[] = [];
    places.forEach(({ start }, at) => {
      for (const phrase of wanted) {
        if (!startsAt(words, at, phrase)) continue;
        const { end } = places[at + phrase.words.length - 1]!;
        const last = hits.at(-1);
        if (last && start <= last.end + 1) last.end = Math.max(last.end, end);
        else hits.push({ start, end });
      }
    });
    return hits;
  }

  return {
    title: (title) => hitsIn(title, phrasesIn('title')),
    authors: (authors) =>
      authors.filter((one) => query && namesAuthor(query, authorWords(one))).slice(0, MOST_AUTHORS),
    snippet(sections) {
      const wanted = phrasesIn('abstract');
      let best: Highlighted | null = null;
      let bestScore = 0;
      for (const text of sections.flatMap((section) => section.text.split(SENTENCE_END))) {
        const hits = hitsIn(text, wanted);
        const distinct = new Set(hits.flatMap(({ start, end }) => toWords(text.slice(start, end))));
        const score = [...distinct].join('').length;
        if (score > bestScore) [best, bestScore] = [{ text, hits }, score];
      }
      return best;
    },
  };
}
