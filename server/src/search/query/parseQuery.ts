import type { SearchScope } from '../../../../src/types/api/search';
import { nameWord } from '../toWords';
import { combine, FIELDS, type Field, type Phrase, type Query } from './query';
import { isLetters, splitTerms, type Run, type Term } from './splitTerms';
import type { FindTags } from './tagNames';
import { otherForms } from './wordForms';

const FIELDS_OF: Record<SearchScope, readonly Field[]> = {
  all: FIELDS,
  title: ['title'],
  author: ['authors'],
  abstract: ['abstract'],
};

/** Shorter beginnings stand for so many words that the search gets slow. */
const SHORTEST_PREFIX = 4;

function phrase(fields: readonly Field[], words: string[], prefix = false): Phrase {
  return { kind: 'phrase', fields, words, prefix };
}

/** Names are taken as typed, as Peters is not Peter. */
function runQuery(run: Run, fields: readonly Field[], unfinished: boolean): Query {
  const last = run.at(-1) ?? '';
  const prose = fields.filter((field) => field !== 'authors');
  const forms = prose.length > 0 ? otherForms(last) : [];
  return combine('any', [
    phrase(fields, run, unfinished && last.length >= SHORTEST_PREFIX),
    ...forms.map((form) => phrase(prose, [...run.slice(0, -1), form])),
  ]);
}

/** "Muller A" is also Müller AB, as in PubMed. */
function authorQuery(surname: Run, initials: Run): Query {
  const name = phrase(['authors'], [nameWord(surname.at(-1) ?? '', initials.join(''))], true);
  return combine('all', [phrase(['authors'], surname), name]);
}

/**
 * What a query asks for. All of it is words, and nothing is syntax. With `unfinished`, its last
 * word counts as a beginning. Null when it holds no word.
 */
export function parseQuery(
  text: string,
  scope: SearchScope,
  findTags: FindTags,
  unfinished = false,
): Query | null {
  const fields = FIELDS_OF[scope];
  const hasAuthors = fields.includes('authors');
  const terms = splitTerms(text, scope === 'all' ? findTags : () => []);
  const lastRun = terms.at(-1)?.runs.at(-1);
  const words = (term: Term): Run => term.runs.flat();
  const plain = (term: Term): Query => {
    const runs = term.runs.map((run) => runQuery(run, fields, unfinished && run === lastRun));
    return combine('any', [combine('all', runs), ...term.tags]);
  };
  const orAuthor = (query: Query, surname: Term, initials: Term): Query =>
    hasAuthors ? combine('any', [query, authorQuery(words(surname), words(initials))]) : query;

  // Two terms that may be a surname and initials: "Muller A", "Muller AB", or a leading "A Muller".
  const pair = (first: Term, second: Term, leading: boolean): Query | undefined => {
    const together = runQuery([...words(first), ...words(second)], fields, unfinished);
    if (isLetters(words(second))) return orAuthor(together, first, second);
    if (leading && isLetters(words(first))) return orAuthor(together, second, first);
    if (!/^\p{L}{2,3}$/u.test(words(second).join(' '))) return undefined;
    return orAuthor(combine('all', [plain(first), plain(second)]), first, second);
  };

  // From the right, so that initials take the word before them.
  const parts: Query[] = [];
  for (let term = terms.pop(); term; term = terms.pop()) {
    const before = terms.at(-1);
    const paired = before && pair(before, term, terms.length === 1);
    if (paired) terms.pop();
    parts.unshift(paired ?? plain(term));
  }
  return parts.length > 0 ? combine('all', parts) : null;
}
