import type { Selection } from '../../../src/types/api/selection';
import { forEachBit, intersect } from '../articles/matchIndex/bits';
import { dayOf, type MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Grades } from './gradeArticles';

// Grade, day and id share one number, as a typed array sorts far quicker than objects do.
const IDS = 2 ** 31;
const DAYS = 2 ** 18;
const FIRST_DAY = dayOf(Date.UTC(1700, 0));

/** The ids from `start` up to `end` of the hits that pass the facets: best first, then newest. */
export function rankHits(
  index: MatchIndex,
  grades: Grades,
  facets: Selection,
  start: number,
  end: number,
): { ids: number[]; total: number } {
  const size = index.versions.length;
  const keys = new Float64Array(Math.min(size, grades.length));
  let total = 0;
  forEachBit(intersect([index.select(facets), index.live], size), 0, size, (position) => {
    const { articleId, first } = index.versions[position]!;
    const grade = articleId < grades.length ? grades[articleId]! : 0;
    if (grade === 0) return;
    keys[total++] = (grade * DAYS + Math.max(0, dayOf(first.at) - FIRST_DAY)) * IDS + articleId;
  });
  const page = keys.subarray(0, total).sort().reverse().subarray(start, end);
  return { ids: Array.from(page, (key) => key % IDS), total };
}
