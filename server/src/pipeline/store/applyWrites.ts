import { insertRows } from '../../db/bulk';
import { lastSeq } from '../../db/lastSeq';
import type { Db } from '../../db/store';
import type { Writes } from './planWrites';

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

export async function applyWrites(tx: Db, writes: Writes): Promise<void> {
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
