import { FIELDS, type Combination, type Field, type Filed, type Phrase, type Query } from './query';
import { authorWords, searchableWords, yearWord } from './words';

export interface ArticleText {
  title: string;
  authors: string[];
  /** Used where there are no sections, whose labels are no part of the text. */
  abstract?: string;
  abstractSections?: { text: string }[];
  pubDate?: string;
  issueYear?: number | null;
}

/** An article's words by field, each between spaces. The engines index these very lines. */
export type SearchText = Record<Field, string>;

// Far beyond any real article, and within PostgreSQL's 16,383 positions and one megabyte.
const LONGEST_LINE = 100_000;
const MOST_WORDS: Record<Field, number> = { title: 500, abstract: 5500, authors: 9000 };

export const toLine = (words: string[]): string => ` ${words.join(' ')} `;

const proseWords = (text: string): string[] => searchableWords(text).map((word) => word.text);

function fieldLine(field: Field, words: string[]): string {
  const line = toLine(words.slice(0, MOST_WORDS[field]));
  return line.slice(0, line.lastIndexOf(' ', LONGEST_LINE) + 1);
}

export function toSearchText(article: ArticleText): SearchText {
  const abstract = article.abstractSections?.map(({ text }) => text).join('\n') ?? article.abstract;
  const years = new Set([article.pubDate?.slice(0, 4), article.issueYear?.toString()]);
  const yearWords = [...years].flatMap((year) => (year ? yearWord(year) : []));
  const authors = [...yearWords, ...article.authors.flatMap(authorWords)];
  return {
    title: fieldLine('title', proseWords(article.title)),
    abstract: fieldLine('abstract', proseWords(abstract ?? '')),
    authors: fieldLine('authors', authors),
  };
}

export function lineHolds(line: string, { words, prefix }: Phrase): boolean {
  return line.includes(` ${words.join(' ')}${prefix ? '' : ' '}`);
}

export function matchesQuery(
  query: Query,
  text: SearchText,
  isFiled: (filed: Filed) => boolean = () => false,
): boolean {
  const fits = (part: Query): boolean => matchesQuery(part, text, isFiled);
  switch (query.kind) {
    case 'phrase':
      return query.fields.some((field) => lineHolds(text[field], query));
    case 'filed':
      return isFiled(query);
    case 'all':
      return query.parts.every(fits);
    case 'any':
      return query.parts.some(fits);
    case 'without':
      return fits(query.parts[0]!) && !query.parts.slice(1).some(fits);
  }
}

/** Rising places in a list of texts. */
type Places = number[];

/** Above every id and place. */
const BEYOND = 1_000_000_000;

/** What both, either, or only the first of two rising lists hold. */
export function mergeRising(
  kind: Combination['kind'],
  first: ArrayLike<number>,
  second: ArrayLike<number>,
): number[] {
  const merged: number[] = [];
  for (let i = 0, j = 0; i < first.length || (kind === 'any' && j < second.length);) {
    const a = i < first.length ? first[i]! : BEYOND;
    const b = j < second.length ? second[j]! : BEYOND;
    if (a <= b) i += 1;
    if (b <= a) j += 1;
    if (kind === 'any' || (kind === 'all' ? a === b : a < b)) merged.push(Math.min(a, b));
  }
  return merged;
}

function mergeAll(kind: Combination['kind'], lists: Places[]): Places {
  const [first = [], ...others] = kind === 'any' ? lists.filter((list) => list.length > 0) : lists;
  return others.reduce((all, list) => mergeRising(kind, all, list), first);
}

/**
 * For many terms against the same articles. It gives the places in `texts` that fit, in order, and
 * reads a text only to see whether a phrase's words stand together.
 */
export function createMatcher(texts: SearchText[]): (query: Query) => Places {
  const everywhere = texts.map((_, place) => place);
  const placesByWord = new Map(FIELDS.map((field) => [field, new Map<string, Places>()]));
  for (const [field, byWord] of placesByWord) {
    texts.forEach((text, place) => {
      for (const word of new Set(text[field].split(' '))) {
        const places = byWord.get(word);
        if (places) places.push(place);
        else byWord.set(word, [place]);
      }
    });
  }

  function inField(phrase: Phrase, field: Field): Places {
    const whole = phrase.prefix ? phrase.words.slice(0, -1) : phrase.words;
    const lists = whole.map((word) => placesByWord.get(field)!.get(word) ?? []);
    const places = lists.length > 0 ? mergeAll('all', lists) : everywhere;
    if (phrase.words.length === 1 && !phrase.prefix) return places;
    return places.filter((place) => lineHolds(texts[place]![field], phrase));
  }

  function find(query: Query): Places {
    if (query.kind === 'filed') return [];
    if (query.kind !== 'phrase') return mergeAll(query.kind, query.parts.map(find));
    return mergeAll(
      'any',
      query.fields.map((field) => inField(query, field)),
    );
  }

  return find;
}
