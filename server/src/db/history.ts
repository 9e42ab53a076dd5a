import { randomInt, randomUUID } from 'node:crypto';
import { readMeta, writeMeta } from './meta';
import type { Db, Store } from './store';

const HISTORY_ID = 'historyId';
const LEAST_ARTICLE_ID = 'leastArticleId';
/** Article ids have at most nine digits. */
const ID_LIMIT = 1_000_000_000;
/** More articles than a store adds between a backup and its restore. */
const LEAST_GAP = 1_000_000;

/** Names the store's line of history. A restore starts another, in which marks mean other things. */
export async function historyId(db: Db): Promise<string> {
  return (await readMeta(db, HISTORY_ID))!;
}

/** Gives a store its `historyId` if it has none. */
export async function nameHistory(store: Store): Promise<void> {
  if (await readMeta(store.db, HISTORY_ID)) return;
  await store.write(async (tx) => {
    if (!(await readMeta(tx, HISTORY_ID))) await writeMeta(tx, HISTORY_ID, randomUUID());
  });
}

export async function firstFreeArticleId(db: Db): Promise<number> {
  const { last } = await db
    .selectFrom('articles')
    .select(({ fn }) => fn.max<number | null>('id').as('last'))
    .executeTakeFirstOrThrow();
  return Math.max((last ?? 0) + 1, Number((await readMeta(db, LEAST_ARTICLE_ID)) ?? 0));
}

/**
 * For a store that went back in time. Devices still hold the ids that it gave out since, so new ones
 * start far beyond. The jump is random, as nothing tells whether this backup was restored before.
 */
export async function startNewHistory(tx: Db): Promise<void> {
  const least = (await firstFreeArticleId(tx)) + LEAST_GAP;
  const jump = randomInt(Math.ceil((ID_LIMIT - least) / 8));
  await writeMeta(tx, LEAST_ARTICLE_ID, String(least + jump));
  await writeMeta(tx, HISTORY_ID, randomUUID());
}

/** The latest point in the feed's history; 0 while there are no articles. */
export async function lastSeq(db: Db): Promise<number> {
  const { seq } = await db
    .selectFrom('articleVersions')
    .select(({ fn }) => fn.max<number | null>('seq').as('seq'))
    .executeTakeFirstOrThrow();
  return seq ?? 0;
}
