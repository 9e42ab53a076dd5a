import type { GroupId } from '../../types/api/selection';

export const FIELDS = ['title', 'abstract', 'authors'] as const;
export type Field = (typeof FIELDS)[number];

/** Words that follow one another in one of the fields. */
export interface Phrase {
  kind: 'phrase';
  fields: readonly Field[];
  words: string[];
  /** The last word need only be a beginning. */
  prefix: boolean;
}

/** The articles filed under a topic, design, phase or journal. Followed terms never hold one. */
export interface Filed {
  kind: 'filed';
  group: GroupId;
  id: string;
}

/** `without` is its first part less the others. `any` of no parts fits nothing. */
export interface Combination {
  kind: 'all' | 'any' | 'without';
  parts: Query[];
}

export type Query = Phrase | Filed | Combination;

export const NOTHING: Query = { kind: 'any', parts: [] };

export const isNothing = (query: Query): boolean =>
  query.kind === 'any' && query.parts.length === 0;

export function phrase(fields: readonly Field[], words: string[], prefix = false): Query {
  return fields.length > 0 ? { kind: 'phrase', fields, words, prefix } : NOTHING;
}

/** Equal for queries that ask the same in the same order. */
export function queryKey(query: Query): string {
  if (query.kind === 'filed') return `${query.group}:${query.id}`;
  if (query.kind !== 'phrase') return `${query.kind}(${query.parts.map(queryKey).join()})`;
  return `${query.fields.join('+')}:${query.words.join(' ')}${query.prefix ? '*' : ''}`;
}

function combine(kind: 'all' | 'any', parts: Query[]): Query {
  if (parts.length === 1) return parts[0]!;
  const distinct = new Map<string, Query>();
  for (const part of parts)
    for (const one of part.kind === kind ? part.parts : [part]) distinct.set(queryKey(one), one);
  const left = [...distinct.values()];
  return left.length > 1 ? { kind, parts: left } : (left[0] ?? NOTHING);
}

// These leave NOTHING only as a whole query, never as a part, so the engines need no word for it.
export const anyOf = (parts: Query[]): Query => combine('any', parts);

export const allOf = (parts: Query[]): Query =>
  parts.some(isNothing) ? NOTHING : combine('all', parts);

export const without = (wanted: Query, unwanted: Query): Query =>
  isNothing(wanted) || isNothing(unwanted)
    ? wanted
    : { kind: 'without', parts: [wanted, unwanted] };

/** What a hit can be a hit of: all but what follows a NOT. */
export function wantedLeaves(query: Query): (Phrase | Filed)[] {
  if (!('parts' in query)) return [query];
  return (query.kind === 'without' ? query.parts.slice(0, 1) : query.parts).flatMap(wantedLeaves);
}

/** The query with each of its wanted leaves replaced, and all that follows a NOT left out. */
export function mapWanted(query: Query, replace: (leaf: Phrase | Filed) => Query): Query {
  if (!('parts' in query)) return replace(query);
  if (query.kind === 'without') return mapWanted(query.parts[0]!, replace);
  return (query.kind === 'all' ? allOf : anyOf)(query.parts.map((one) => mapWanted(one, replace)));
}

export function leavesOf(query: Query): (Phrase | Filed)[] {
  return 'parts' in query ? query.parts.flatMap(leavesOf) : [query];
}
