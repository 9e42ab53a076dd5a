import { setImmediate as letOthersRun } from 'node:timers/promises';
import pLimit from 'p-limit';
import { groupsOf } from '../../../../src/utils/matching/selection';
import { readMeta } from '../../db/meta';
import type { Context } from '../../db/store';
import { lastStamp } from '../../textIndex/indexPending';
import type { TextIndex } from '../../textIndex/textIndex';
import { openTermFinder } from './findTerms';
import { Matcher } from './matcher';
import { MatchIndex } from './matchIndex';

const ROWS_PER_QUERY = 1000;

/** Gives the index with everything that any process had committed when it was called. */
export type OpenIndex = () => Promise<MatchIndex>;
export type OpenMatcher = () => Promise<Matcher>;

export function openIndex({ store, catalog }: Context): OpenIndex {
  let index: MatchIndex | undefined;
  let builtUnder: string | undefined;
  const inTurn = pLimit(1);
  let waiting: Promise<MatchIndex> | undefined;

  async function catchUp(): Promise<MatchIndex> {
    waiting = undefined;
    // Repairing times that a wrong clock wrote is the one change to rows that were already read.
    const [clockRepairs, known] = [await readMeta(store.db, 'clockRepairs'), await catalog()];
    const conditions = `${clockRepairs} ${groupsOf(known).join()}`;
    if (!index || conditions !== builtUnder) index = new MatchIndex(known);
    builtUnder = conditions;
    for (;;) {
      const rows = await store.db
        .selectFrom('articleVersions')
        .selectAll()
        .where('seq', '>', index.lastSeq)
        .orderBy('seq')
        .limit(ROWS_PER_QUERY)
        .execute();
      // Read after the rows, so that it knows every option that they name.
      index.useCatalog(rows.length > 0 ? await catalog() : known);
      for (const row of rows) index.append(row);
      if (rows.length < ROWS_PER_QUERY) return index;
      await letOthersRun();
    }
  }

  // One catch-up runs at a time, and all who ask meanwhile share the next.
  return () => (waiting ??= inTurn(catchUp));
}

/** Gives the same matcher, with all that it has worked out, for as long as nothing changes. */
export function openMatcher(
  { store }: Context,
  open: OpenIndex,
  textIndex: TextIndex,
): OpenMatcher {
  let last: { matcher: Matcher; stamp: number } | undefined;
  return async () => {
    const stamp = await lastStamp(store.db);
    const index = await open();
    const { asOf, catalog } = last?.matcher ?? {};
    const same =
      last?.matcher.index === index && asOf === index.lastSeq && catalog === index.catalog;
    if (!same || last?.stamp !== stamp) {
      last = { matcher: new Matcher(index, openTermFinder(store.db, index, textIndex)), stamp };
    }
    return last.matcher;
  };
}
