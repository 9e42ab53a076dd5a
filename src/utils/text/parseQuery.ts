// The syntax of a query: quotes, brackets, AND, OR, NOT and PubMed's field tags.
import { LONGEST_QUERY, type QueryProblem, type SearchScope } from '../../types/api/search';
import {
  allOf,
  anyOf,
  FIELDS,
  isNothing,
  NOTHING,
  queryKey,
  without,
  type Field,
  type Query,
} from './query';
import { readQuoted, readWords, type WordOptions } from './readWords';
import { toWords } from './words';

const MOST_DEPTH = 5;

export const PROBLEM_MESSAGES: Record<QueryProblem, string> = {
  noWords: 'it holds no word',
  tooLong: `it is longer than ${LONGEST_QUERY} characters`,
  unclosedQuote: 'a quotation mark has no partner',
  unclosedBracket: 'a bracket has no partner',
  tooDeep: `its brackets are more than ${MOST_DEPTH} deep`,
  looseOperator: 'AND, OR and NOT need words on both sides',
  unfinishedWord: 'a term takes whole words, without *',
};

const FIELDS_OF: Record<SearchScope, readonly Field[]> = {
  all: FIELDS,
  title: ['title'],
  author: ['authors'],
  abstract: ['abstract'],
};

const FIELD_TAGS = new Map<string, readonly Field[]>([
  ['au', ['authors']],
  ['author', ['authors']],
  ['ti', ['title']],
  ['title', ['title']],
  ['ab', ['abstract']],
  ['abstract', ['abstract']],
  ['tiab', ['title', 'abstract']],
  ['title/abstract', ['title', 'abstract']],
]);

type Operator = 'AND' | 'OR' | 'NOT';
type Operand = ({ words: string } | { quoted: string } | { group: Item[] }) & {
  fields?: readonly Field[];
};
type Item = Operand | Operator;

const SYNTAX =
  /(["“”„«»][^"“”„«»]*["“”„«»]?|[()]|\[[a-zA-Z/]+\]|(?<![^\s()"“”\]])(?:AND|OR|NOT)(?![^\s("“„]))/;

const isOperator = (item: Item | undefined): item is Operator => typeof item === 'string';
const hasWords = (text: string): boolean => toWords(text).length > 0;

/** Reads whatever it is given as well as it can, and notes what was wrong with it. */
function readSyntax(text: string, problems: QueryProblem[]): Item[] {
  const open: Item[][] = [[]];
  let ignoredBrackets = 0;
  const close = (): void => {
    const group = open.pop()!;
    if (group.length > 0) open.at(-1)!.push({ group });
  };
  for (const piece of text.split(SYNTAX)) {
    const items = open.at(-1)!;
    const last = items.at(-1);
    const fields = /^\[.*\]$/.test(piece) && FIELD_TAGS.get(piece.slice(1, -1).toLowerCase());
    if (piece === '(' && open.length > MOST_DEPTH) {
      ignoredBrackets += 1;
      problems.push('tooDeep');
    } else if (piece === '(') open.push([]);
    else if (piece === ')' && ignoredBrackets > 0) ignoredBrackets -= 1;
    else if (piece === ')' && open.length > 1) close();
    else if (piece === ')') problems.push('unclosedBracket');
    else if (piece === 'NOT' && last === 'AND') items[items.length - 1] = piece;
    else if (piece === 'AND' || piece === 'OR' || piece === 'NOT') items.push(piece);
    else if (fields && last && !isOperator(last)) last.fields = fields;
    else if (/^["“”„«»]/.test(piece)) {
      if (!/.["“”„«»]$/s.test(piece)) problems.push('unclosedQuote');
      if (hasWords(piece)) items.push({ quoted: piece.replace(/["“”„«»]/g, '') });
    } else if (hasWords(piece)) items.push({ words: piece });
  }
  if (open.length > 1) problems.push('unclosedBracket');
  while (open.length > 1) close();
  return open[0]!;
}

/** Words side by side belong together. Operators then apply from left to right, as in PubMed. */
function toQuery(items: Item[], options: WordOptions, problems: QueryProblem[]): Query {
  const steps: { operator: Operator; parts: Query[] }[] = [{ operator: 'OR', parts: [] }];
  items.forEach((item, at) => {
    const { parts } = steps.at(-1)!;
    if (!isOperator(item)) {
      const fields = options.fields.filter((field) => item.fields?.includes(field) ?? true);
      const findFiled = item.fields ? undefined : options.findFiled;
      const own = {
        ...options,
        fields,
        findFiled,
        loose: options.loose && at === items.length - 1,
      };
      if ('group' in item) parts.push(toQuery(item.group, own, problems));
      else parts.push('words' in item ? readWords(item.words, own) : readQuoted(item.quoted, own));
    } else if (parts.length > 0 && at < items.length - 1) steps.push({ operator: item, parts: [] });
    else {
      problems.push('looseOperator');
      // At the end its other side is still being typed. Elsewhere it is a word, as in "OR 0.72".
      if (parts.length === 0) parts.push(readWords(item, options));
    }
  });
  return steps.reduce((left, { operator, parts }) => {
    const right = allOf(parts);
    if (operator === 'NOT') return without(left, right);
    return (operator === 'OR' ? anyOf : allOf)([left, right]);
  }, NOTHING);
}

export type SearchOptions = { scope?: SearchScope } & Partial<
  Pick<WordOptions, 'loose' | 'findFiled'>
>;

/** A search is read while it is typed, so it always gives a query, beside its first problem. */
export function parseSearch(
  text: string,
  { scope = 'all', loose = false, findFiled }: SearchOptions = {},
): { query: Query; problem: QueryProblem | null } {
  const problems: QueryProblem[] = [];
  const items = readSyntax(text, problems);
  if (items.length === 0) return { query: NOTHING, problem: 'noWords' };
  const options = {
    fields: FIELDS_OF[scope],
    years: /\p{L}/u.test(text),
    loose,
    findFiled: scope === 'all' ? findFiled : undefined,
  };
  const query = toQuery(items, options, problems);
  return { query, problem: problems[0] ?? null };
}

/** A followed or muted term: whole words in the article's own text, with nothing left to guess. */
export function parseTerm(text: string): { query: Query } | { problem: QueryProblem } {
  if (text.length > LONGEST_QUERY) return { problem: 'tooLong' };
  if (/[\p{L}\p{N}]\*+(?![\p{L}\p{N}*])/u.test(text)) return { problem: 'unfinishedWord' };
  const { query, problem } = parseSearch(text);
  if (problem) return { problem };
  return isNothing(query) ? { problem: 'noWords' } : { query };
}

/** Equal for two terms that differ only in such things as case and spacing. */
export function termKey(text: string): string {
  const parsed = parseTerm(text);
  return 'query' in parsed ? queryKey(parsed.query) : text;
}

/** The term for an author as an article prints them: these initials and no others. */
export function authorTerm(author: string): string {
  const name = author.replace(/["“”„«»*]/g, '');
  const fitting = name.length > LONGEST_QUERY - 2 ? name.slice(0, LONGEST_QUERY - 1) : `${name} `;
  return `"${fitting.replace(/\s+\S*$/, '').slice(0, LONGEST_QUERY - 2)}"`;
}

/** The term that finds what a search in one field finds. */
export function scopedTerm(text: string, scope: SearchScope): string {
  if (scope === 'all') return text;
  return readSyntax(text, []).length > 1 ? `(${text})[${scope}]` : `${text}[${scope}]`;
}
