import { FIELDS, type Field, type Filed, type Phrase, type Query } from './query';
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

const shortest = (lists: number[][]): number[] =>
  lists.reduce((best, list) => (list.length < best.length ? list : best));

/**
 * For many terms against the same articles. It gives the places in `texts` that fit, in order, and
 * reads only the texts that hold a term's rarest word.
 */
export function createMatcher(texts: SearchText[]): (query: Query) => number[] {
  const everywhere = texts.map((_, place) => place);
  const placesByWord = new Map<string, number[]>();
  texts.forEach((text, place) => {
    for (const word of new Set(FIELDS.flatMap((field) => text[field].split(' ')))) {
      const places = placesByWord.get(word);
      if (places) places.push(place);
      else placesByWord.set(word, [place]);
    }
  });

  function candidates(query: Query): number[] {
    if (query.kind === 'filed') return [];
    if (query.kind === 'phrase') {
      const whole = query.prefix ? query.words.slice(0, -1) : query.words;
      return shortest([everywhere, ...whole.map((word) => placesByWord.get(word) ?? [])]);
    }
    if (query.kind === 'without') return candidates(query.parts[0]!);
    const lists = query.parts.map(candidates);
    if (query.kind === 'all') return shortest(lists);
    const filled = lists.filter((list) => list.length > 0);
    return filled.length === 1 ? filled[0]! : [...new Set(filled.flat())].sort((a, b) => a - b);
  }

  return (query) => candidates(query).filter((place) => matchesQuery(query, texts[place]!));
}
