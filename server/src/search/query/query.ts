import type { Labels } from '../../../../src/types/api/common';
import type { GroupKind } from '../../../../src/types/api/selection';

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

export interface Tag {
  kind: 'tag';
  group: GroupKind;
  id: string;
  labels: Labels;
}

export type TextQuery = Phrase | { kind: 'all' | 'any'; parts: TextQuery[] };
export type Query = Phrase | Tag | { kind: 'all' | 'any'; parts: Query[] };

export function combine<Part extends Query>(
  kind: 'all' | 'any',
  parts: Part[],
): Part | { kind: 'all' | 'any'; parts: Part[] } {
  const distinct = [...new Map(parts.map((part) => [JSON.stringify(part), part])).values()];
  return distinct.length === 1 ? distinct[0]! : { kind, parts: distinct };
}

export function leavesOf(query: Query): (Phrase | Tag)[] {
  return 'parts' in query ? query.parts.flatMap(leavesOf) : [query];
}

export function isTextQuery(query: Query): query is TextQuery {
  return leavesOf(query).every((leaf) => leaf.kind === 'phrase');
}
