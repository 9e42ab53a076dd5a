import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Context } from '../../db/context';
import { MatchIndex } from './matchIndex';

const ROWS_PER_QUERY = 1000;

/** Gives the index with everything that any process had committed when it was called. */
export type OpenIndex = () => Promise<MatchIndex>;

export function openIndex({ store, catalog }: Context): OpenIndex {
  let index: MatchIndex | undefined;
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<MatchIndex> | undefined;

  async function catchUp(): Promise<MatchIndex> {
    waiting = undefined;
    index ??= new MatchIndex(await catalog());
    for (;;) {
      const rows = await store.db
        .selectFrom('articleVersions')
        .selectAll()
        .where('seq', '>', index.lastSeq)
        .orderBy('seq')
        .limit(ROWS_PER_QUERY)
        .execute();
      // Read after the rows, so that it knows every option that they name.
      index.useCatalog(await catalog());
      for (const row of rows) index.append(row);
      if (rows.length < ROWS_PER_QUERY) return index;
      await letOthersRun();
    }
  }

  // One catch-up runs at a time, and all who ask meanwhile share the next.
  return () => {
    waiting ??= running.then(catchUp, catchUp);
    running = waiting;
    return waiting;
  };
}
