import { firstFreeArticleId } from '../../db/history';
import { readMeta, writeMeta } from '../../db/meta';
import type { Db, Store } from '../../db/store';
import { applyWrites } from './applyWrites';
import type { Decision } from './decide';
import type { Snapshot } from './loadSnapshot';
import { planWrites, type Occasion, type Writes } from './planWrites';

const STAMP = 'articleChanges';

export interface Change {
  snapshot: Snapshot;
  decisions: Decision[];
  /** More to write in the same transaction. */
  alongside?: (tx: Db, writes: Writes) => Promise<unknown>;
}

/**
 * The one way in which articles are added and changed. Reading and classifying happen before the
 * transaction, so that readers' writes do not wait for them, and are done again if another process
 * changed articles in between.
 */
export async function changeArticles<C extends Change>(
  store: Store,
  occasion: Occasion,
  prepare: () => Promise<C>,
): Promise<C & { writes: Writes }> {
  for (;;) {
    const stamp = await readMeta(store.db, STAMP);
    const change = await prepare();
    const writes = planWrites(
      change.decisions,
      change.snapshot,
      occasion,
      await firstFreeArticleId(store.db),
    );
    const stored = await store.write(async (tx) => {
      if ((await readMeta(tx, STAMP)) !== stamp) return false;
      await writeMeta(tx, STAMP, String(Number(stamp ?? 0) + 1));
      await applyWrites(tx, writes);
      await change.alongside?.(tx, writes);
      return true;
    });
    if (stored) return { ...change, writes };
  }
}
