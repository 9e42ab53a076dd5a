import type { SearchScope } from '../../../src/types/api/search';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Store } from '../db/store';
import { findByIdentifier } from './findByIdentifier';
import { GRADE, gradeArticles, gradesOf, joinGrades, type Grades } from './gradeArticles';
import { parseQuery } from './query/parseQuery';
import type { Query } from './query/query';
import { tagFinder } from './query/tagNames';

export interface Found {
  /** How the text was understood. */
  query: Query | null;
  grades: Grades;
}

async function findWords(
  store: Store,
  index: MatchIndex,
  text: string,
  scope: SearchScope,
  unfinished: boolean,
): Promise<Found> {
  const findTags = tagFinder(index.catalog);
  const query = parseQuery(text, scope, findTags, unfinished);
  const grades = query ? await gradeArticles(store, index, query) : gradesOf([], 0);
  const inTitle = scope === 'all' && parseQuery(text, 'title', findTags, unfinished);
  if (!inTitle || grades.length === 0) return { query, grades };
  const titleGrades = await gradeArticles(store, index, inTitle, GRADE.title);
  return { query, grades: joinGrades('any', [grades, titleGrades]) };
}

/** Whole words first. Only when those find nothing is the last one taken as still being typed. */
export async function findArticles(
  store: Store,
  index: MatchIndex,
  text: string,
  scope: SearchScope,
): Promise<Found> {
  const identified = gradesOf(await findByIdentifier(store.db, text), GRADE.identifier);
  const whole = await findWords(store, index, text, scope, false);
  const grades = joinGrades('any', [identified, whole.grades]);
  if (grades.some(Boolean)) return { query: whole.query, grades };
  return findWords(store, index, text, scope, true);
}
