import type { Selection } from '../../../src/types/api/selection';
import { hasBit, intersect } from '../articles/matchIndex/bits';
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
  const passing = intersect([index.select(facets), index.live], size);
  const keys: number[] = [];
  for (let id = 0; id < grades.length; id += 1) {
    const version = grades[id] === 0 ? undefined : index.latestOf(id);
    if (!version || !hasBit(passing, version.position)) continue;
    keys.push((grades[id]! * DAYS + Math.max(0, dayOf(version.first.at) - FIRST_DAY)) * IDS + id);
  }
  const page = new Float64Array(keys).sort().reverse().subarray(start, end);
  return { ids: Array.from(page, (key) => key % IDS), total: keys.length };
}
