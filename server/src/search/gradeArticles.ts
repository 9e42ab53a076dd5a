import { SELECTION_FIELDS, toSelection } from '../../../src/utils/matching/selection';
import { forEachBit, intersect } from '../articles/matchIndex/bits';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Store } from '../db/store';
import { ENGINES } from './engines/engines';
import { combine, isTextQuery, type Query, type Tag } from './query/query';

/** How well each article fits, by id. Ids past the end, like grade 0, do not fit. */
export type Grades = Uint8Array;

export const GRADE = { tag: 1, text: 2, title: 3, identifier: 4 };

export function gradesOf(ids: number[], grade: number): Grades {
  const grades = new Uint8Array(ids.reduce((most, id) => Math.max(most, id + 1), 0));
  for (const id of ids) grades[id] = grade;
  return grades;
}

/** Fitting all parts is as good as the worst of them, and fitting any as good as the best. */
export function joinGrades(kind: 'all' | 'any', parts: Grades[]): Grades {
  const pick = kind === 'all' ? Math.min : Math.max;
  const joined = new Uint8Array(pick(...parts.map((part) => part.length)));
  if (kind === 'all') joined.fill(255);
  for (const part of parts) {
    const length = Math.min(part.length, joined.length);
    for (let id = 0; id < length; id += 1) joined[id] = pick(joined[id]!, part[id]!);
  }
  return joined;
}

function taggedIds(index: MatchIndex, { group, id }: Tag): number[] {
  const selection = toSelection({ [SELECTION_FIELDS[group]]: [id] });
  const size = index.versions.length;
  const tagged = intersect([index.select(selection), index.live], size);
  const ids: number[] = [];
  forEachBit(tagged, 0, size, (position) => ids.push(index.versions[position]!.articleId));
  return ids;
}

/** Tags come from the match index, so a retagged article needs no reindexing. */
export async function gradeArticles(
  store: Store,
  index: MatchIndex,
  query: Query,
  textGrade = GRADE.text,
): Promise<Grades> {
  if (query.kind === 'tag') return gradesOf(taggedIds(index, query), GRADE.tag);
  if (query.kind === 'phrase' || isTextQuery(query))
    return gradesOf(await ENGINES[store.engine].find(store.db, query), textGrade);
  const text = query.parts.filter(isTextQuery);
  const rest = query.parts.filter((part) => !isTextQuery(part));
  const parts = text.length > 0 ? [combine(query.kind, text), ...rest] : rest;
  const grades = [];
  for (const part of parts) grades.push(await gradeArticles(store, index, part, textGrade));
  return joinGrades(query.kind, grades);
}
