// Where a query's words stand in the text as it is shown.
import type { Highlighted, HitMarks, TextRange } from '../../types/api/search';
import { lineHolds, toLine, type ArticleText } from './matchQuery';
import { wantedLeaves, type Field, type Phrase, type Query } from './query';
import { splitSentences } from './sentences';
import { authorWords, searchableWords, type Word } from './words';

const MOST_AUTHORS = 5;

function phrasesIn(query: Query, field: Field): Phrase[] {
  return wantedLeaves(query).filter(
    (leaf): leaf is Phrase => leaf.kind === 'phrase' && leaf.fields.includes(field),
  );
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
    const first = phrase.words[0]!;
    for (let at = 0; at < words.length; at += 1) {
      if (words[at]!.text.startsWith(first) && startsAt(words, at, phrase))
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
export function authorsHit(authors: string[], query: Query): string[] {
  const lines = authors.map((author) => toLine(authorWords(author)));
  const found = phrasesIn(query, 'authors').filter((phrase) =>
    lines.some((line) => lineHolds(line, phrase)),
  );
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

/** The sentence whose different hits are longest together. */
function bestSentence(sections: { text: string }[], query: Query): Highlighted | null {
  let best: Highlighted | null = null;
  let bestScore = 0;
  for (const text of sections.flatMap((section) => splitSentences(section.text))) {
    const hits = hitsIn(text, query, 'abstract');
    const distinct = new Set(hits.map(({ start, end }) => text.slice(start, end).toLowerCase()));
    const score = [...distinct].join('').length;
    if (score > bestScore) [best, bestScore] = [{ text, hits }, score];
  }
  return best;
}

export function markHits(article: ArticleText, query: Query): HitMarks {
  const inAbstract = phrasesIn(query, 'abstract').length > 0;
  return {
    titleHits: hitsIn(article.title, query, 'title'),
    authorHits: authorsHit(article.authors, query),
    snippet: inAbstract ? bestSentence(article.abstractSections ?? [], query) : null,
  };
}
