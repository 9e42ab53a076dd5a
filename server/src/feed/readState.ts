// What a reader has read: their latest opens as rows, and the rest as a few packed sets of
// articles. So the cost of a feed, and the room that an account takes, do not grow with use.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import {
  clearBit,
  emptyBits,
  forEachBit,
  hasBit,
  subtract,
  unite,
  withBit,
  type Bits,
} from '../articles/matchIndex/bits';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import { openView, type View } from '../articles/matchIndex/view';
import { chunksOf } from '../db/bulk';
import type { Db, Store } from '../db/store';
import { fromJson } from '../db/tables/columns';

const MOST_UNDOABLE = 10;
const MOST_OPENS = 300;
/** The id of the set that no undo reaches. */
const SETTLED = '';

/** The positions of articles' first versions, which stay the same for good. */
export type ArticleSet = Bits;

function pack(articles: ArticleSet): string {
  return deflateRawSync(articles, { level: 1 }).toString('base64');
}

function unpack(packed: string): ArticleSet {
  if (!packed) return emptyBits(0);
  return new Int32Array(new Uint8Array(inflateRawSync(Buffer.from(packed, 'base64'))).buffer);
}

function toArticleSet(index: MatchIndex, ids: number[]): ArticleSet {
  const versions = ids.flatMap((id) => index.latestOf(id) ?? []);
  return versions.reduce((set, { first }) => withBit(set, first.position), emptyBits(0));
}

function articlesInView({ index, shown }: View): ArticleSet {
  const articles = emptyBits(index.versions.length);
  forEachBit(shown, 0, index.versions.length, (at) => withBit(articles, index.firstPositions[at]!));
  return articles;
}

/** Another server may have stored a set that reaches beyond this one's index. */
const uniteAll = (sets: Bits[]): Bits =>
  unite(sets, Math.max(0, ...sets.map((s) => s.length * 32)));

const sweepsOf = (db: Db, userId: string) =>
  db
    .selectFrom('sweeps')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('place', 'desc')
    .execute();

async function storeSweep(
  tx: Db,
  userId: string,
  id: string,
  place: number,
  set: ArticleSet,
): Promise<void> {
  const values = { place, articles: pack(set), released: null };
  await tx
    .insertInto('sweeps')
    .values({ userId, id, ...values })
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(values))
    .execute();
}

/** Moves articles, and the sweeps that are too old or are release 1.0's, into the settled set. */
async function settle(
  tx: Db,
  index: MatchIndex,
  userId: string,
  opened: number[] = [],
): Promise<void> {
  const old = (await sweepsOf(tx, userId)).filter(
    ({ id, released }, later) => id === SETTLED || released || later >= MOST_UNDOABLE,
  );
  if (opened.length === 0 && old.every(({ id }) => id === SETTLED)) return;
  const sets = old.map(({ articles, released }) => {
    if (!released) return unpack(articles);
    const { selection, asOf } = fromJson(released);
    return articlesInView(openView(index, index.select(selection), asOf, 0));
  });
  for (const { id } of old) await removeSweep(tx, userId, id);
  await storeSweep(tx, userId, SETTLED, 0, uniteAll([...sets, toArticleSet(index, opened)]));
}

/** A repeat under the same id changes nothing. */
export async function addSweep(tx: Db, view: View, userId: string, id: string): Promise<void> {
  const sweeps = await sweepsOf(tx, userId);
  if (sweeps.some((sweep) => sweep.id === id)) return;
  await storeSweep(tx, userId, id, (sweeps[0]?.place ?? 0) + 1, articlesInView(view));
  await settle(tx, view.index, userId);
}

export async function removeSweep(tx: Db, userId: string, id: string): Promise<void> {
  await tx.deleteFrom('sweeps').where('userId', '=', userId).where('id', '=', id).execute();
}

async function removeOpens(tx: Db, userId: string, ids: number[]): Promise<void> {
  await tx.deleteFrom('reads').where('userId', '=', userId).where('articleId', 'in', ids).execute();
}

export async function markRead(
  tx: Db,
  index: MatchIndex,
  userId: string,
  ids: number[],
  openedAt: string,
): Promise<void> {
  await tx
    .insertInto('reads')
    .values(ids.map((articleId) => ({ userId, articleId, openedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const opens = await tx
    .selectFrom('reads')
    .select('articleId')
    .where('userId', '=', userId)
    .orderBy('openedAt', 'desc')
    .execute();
  if (opens.length <= MOST_OPENS) return;
  // A third goes at once, so that not every open rewrites the settled set.
  const old = opens.slice((MOST_OPENS * 2) / 3).map(({ articleId }) => articleId);
  await settle(tx, index, userId, old);
  for (const chunk of chunksOf(old, 1000)) await removeOpens(tx, userId, chunk);
}

/** Takes articles out of every earlier sweep, so only a later one, or an open, makes them read. */
export async function markUnread(
  tx: Db,
  index: MatchIndex,
  userId: string,
  survivors: number[],
): Promise<void> {
  const ids = survivors.flatMap((id) => index.idsOf(id));
  const unread = toArticleSet(index, ids);
  await removeOpens(tx, userId, ids);
  await settle(tx, index, userId);
  for (const { id, place, articles } of await sweepsOf(tx, userId)) {
    const before = unpack(articles);
    const after = subtract(before, unread);
    if (after.some((word, at) => word !== before[at]))
      await storeSweep(tx, userId, id, place, after);
  }
}

/** The articles that a reader has opened, or marked read along with a whole feed. */
export async function loadRead(
  store: Store,
  index: MatchIndex,
  userId: string,
): Promise<ArticleSet> {
  const [opens, sweeps] = await Promise.all([
    store.db.selectFrom('reads').select('articleId').where('userId', '=', userId).execute(),
    sweepsOf(store.db, userId),
  ]);
  if (sweeps.some(({ released }) => released)) {
    await store.write((tx) => settle(tx, index, userId));
    return loadRead(store, index, userId);
  }
  const opened = toArticleSet(
    index,
    opens.map(({ articleId }) => articleId),
  );
  let read = uniteAll([opened, ...sweeps.map(({ articles }) => unpack(articles))]);
  if (read.length === 0) return read;
  for (const [survivor, ids] of index.duplicates) {
    const [own, ...others] = [survivor, ...ids].map((id) => index.latestOf(id)?.first.position);
    const wasRead = others.some((position) => position !== undefined && hasBit(read, position));
    if (wasRead && own !== undefined) read = withBit(read, own);
  }
  return read;
}

export function unreadView(view: View, read: ArticleSet): View {
  if (read.length === 0) return view;
  const { firstPositions } = view.index;
  const shown = view.shown.slice();
  forEachBit(view.shown, 0, firstPositions.length, (position) => {
    if (hasBit(read, firstPositions[position]!)) clearBit(shown, position);
  });
  return { ...view, shown };
}
