import type { Selection } from '../../../src/types/api/selection';
import { hasBit, type Bits } from '../articles/matchIndex/bits';
import type { Listing } from '../articles/matchIndex/listing';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';

interface Sweep {
  selection: Selection;
  asOf: number;
  matching?: Bits;
}

/**
 * Whether the reader has opened an article, or marked it read along with a whole feed. Name the
 * listings that will be asked about where they are known, and less is loaded.
 */
export async function loadReadState(
  db: Db,
  index: MatchIndex,
  userId: string,
  only?: Listing[],
): Promise<(listing: Listing) => boolean> {
  if (only?.length === 0) return () => false;
  const ids = only?.flatMap(({ current }) => index.idsOf(current.articleId));
  const reads = db.selectFrom('reads').select('articleId').where('userId', '=', userId);
  const [readRows, sweepRows] = await Promise.all([
    (ids ? reads.where('articleId', 'in', ids) : reads).execute(),
    db
      .selectFrom('readSweeps')
      .select(['selection', 'asOf'])
      .where('userId', '=', userId)
      .orderBy('asOf', 'desc')
      .execute(),
  ]);
  const opened = new Set(readRows.map((row) => row.articleId));
  const sweeps = sweepRows.map((row): Sweep => ({ ...row, selection: fromJson(row.selection) }));

  return ({ current: { first, articleId } }) => {
    for (const sweep of sweeps) {
      if (sweep.asOf < first.seq) break;
      sweep.matching ??= index.select(sweep.selection);
      if (hasBit(sweep.matching, first.asOf(sweep.asOf).position)) return true;
    }
    return index.idsOf(articleId).some((id) => opened.has(id));
  };
}
