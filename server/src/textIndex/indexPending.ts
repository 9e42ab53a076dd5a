import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import { toSearchText, type SearchText } from '../../../src/utils/text/matchQuery';
import { inChunks } from '../db/bulk';
import { raiseMeta, readMeta } from '../db/meta';
import type { Context, Db, Store } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { putTexts } from './engines';

const BATCH_SIZE = 500;
const STAMP = 'searchStamp';

// A literal, as SQLite uses a partial index only when it can see the value.
export const PENDING = sql<boolean>`"searchIndexed" = 0`;

/** The present words of these articles, whether the index holds them yet or not. */
export async function loadSearchTexts(db: Db, ids: number[]): Promise<Map<number, SearchText>> {
  const rows = await inChunks(ids, (chunk) =>
    db
      .selectFrom('articles')
      .leftJoin('articleTexts', 'articleId', 'id')
      .select(['id', 'title', 'authors', 'pubDate', 'issueYear', 'abstract'])
      .where('id', 'in', chunk)
      .orderBy('id')
      .execute(),
  );
  return new Map(
    rows.map(({ id, authors, abstract, ...rest }) => {
      const abstractSections = abstract ? fromJson(abstract) : [];
      return [id, toSearchText({ ...rest, authors: fromJson(authors), abstractSections })];
    }),
  );
}

/** Rises whenever any process indexes a text. */
export async function lastStamp(db: Db): Promise<number> {
  return Number((await readMeta(db, STAMP)) ?? 0);
}

/** Reads and marks in one transaction, so that a text changed meanwhile is not taken as done. */
async function indexBatch(tx: Db, engine: Store['engine']): Promise<number> {
  const pending = tx.selectFrom('articles').select('id').where(PENDING).orderBy('id');
  const ids = (await pending.limit(BATCH_SIZE).execute()).map(({ id }) => id);
  if (ids.length === 0) return 0;
  await raiseMeta(tx, STAMP);
  await tx.updateTable('articles').set({ searchIndexed: 1 }).where('id', 'in', ids).execute();
  await putTexts(tx, engine, await loadSearchTexts(tx, ids));
  return ids.length;
}

/** Indexes the text of every article that is new or changed. Tags are not part of the index. */
export async function indexPending({ store }: Context, signal?: AbortSignal): Promise<void> {
  for (let indexed = BATCH_SIZE; indexed === BATCH_SIZE;) {
    await letOthersRun();
    signal?.throwIfAborted();
    indexed = await store.write((tx) => indexBatch(tx, store.engine));
  }
}

/** After an upgrade emptied the index, fills it before readers can ask and be told "no hits". */
export async function rebuildEmptiedIndex(context: Context): Promise<void> {
  const { db } = context.store;
  const { pending } = await db
    .selectFrom('articles')
    .select(({ fn }) => fn.countAll<number>().as('pending'))
    .where(PENDING)
    .executeTakeFirstOrThrow();
  if (pending === 0) return;
  context.log.info(`Building the search index for ${pending} articles`);
  await indexPending(context);
}
