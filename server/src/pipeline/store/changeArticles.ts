import { insertRows } from '../../db/bulk';
import { firstFreeArticleId, lastSeq } from '../../db/history';
import { raiseMeta, readMeta } from '../../db/meta';
import type { Db, Store } from '../../db/store';
import type { Decision } from './decide';
import type { Snapshot } from './loadSnapshot';
import { planWrites, type Occasion, type Writes } from './planWrites';

async function markDuplicate(tx: Db, { id, mergedInto }: Writes['duplicates'][0]): Promise<void> {
  await tx
    .updateTable('articles')
    .set((eb) => ({ mergedInto, revision: eb('revision', '+', 1) }))
    // With no ids it cannot be found as an article, and indexing again takes it out of search.
    .set({ pmid: null, pmcid: null, doi: null, searchIndexed: 0 })
    .where((eb) => eb('id', '=', id).or('mergedInto', '=', id))
    .execute();
  const correction = await tx
    .deleteFrom('articleCorrections')
    .where('articleId', '=', id)
    .returning('tags')
    .executeTakeFirst();
  if (!correction) return;
  await tx
    .insertInto('articleCorrections')
    .values({ articleId: mergedInto, ...correction })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function applyWrites(tx: Db, writes: Writes): Promise<void> {
  await insertRows(tx, 'articles', writes.newArticles);
  await insertRows(tx, 'articleTexts', writes.newTexts);
  for (const { id, columns, texts } of writes.updates) {
    await tx
      .updateTable('articles')
      .set((eb) => ({ ...columns, revision: eb('revision', '+', 1) }))
      .where('id', '=', id)
      .execute();
    if (texts)
      await tx.updateTable('articleTexts').set(texts).where('articleId', '=', id).execute();
  }
  for (const duplicate of writes.duplicates) await markDuplicate(tx, duplicate);

  await insertRows(tx, 'sourceRecords', writes.newRecords);
  for (const { source, key, ...columns } of writes.changedRecords) {
    await tx
      .updateTable('sourceRecords')
      .set(columns)
      .where('source', '=', source)
      .where('key', '=', key)
      .execute();
  }

  const last = await lastSeq(tx);
  const versions = writes.versions.map((row, index) => ({ seq: last + 1 + index, ...row }));
  await insertRows(tx, 'articleVersions', versions);
}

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
      await raiseMeta(tx, STAMP);
      await applyWrites(tx, writes);
      await change.alongside?.(tx, writes);
      return true;
    });
    if (stored) return { ...change, writes };
  }
}
