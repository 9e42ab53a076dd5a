import type { Db } from './store';

/** A single value that belongs to the store as a whole. */
export async function readMeta(db: Db, key: string): Promise<string | undefined> {
  const row = await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst();
  return row?.value;
}

export async function writeMeta(tx: Db, key: string, value: string): Promise<void> {
  await tx
    .insertInto('meta')
    .values({ key, value })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
    .execute();
}

/** Counts a value up by one, so that other processes can tell that something changed. */
export async function raiseMeta(tx: Db, key: string): Promise<void> {
  await writeMeta(tx, key, String(Number((await readMeta(tx, key)) ?? 0) + 1));
}

export async function deleteMeta(tx: Db, key: string): Promise<void> {
  await tx.deleteFrom('meta').where('key', '=', key).execute();
}
