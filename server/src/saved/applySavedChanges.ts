import type { RouteInput } from '../../../src/types/api/route';
import { MOST_SAVED_ARTICLES, type putSaved, type SavedChange } from '../../../src/types/api/saved';
import { resolveArticleIds } from '../articles/loadArticles';
import { keepLatest } from '../db/bulk';
import type { Db } from '../db/store';
import { toFlag } from '../db/tables/columns';
import type { SavedArticleRow } from '../db/tables/readers';
import type { Reader } from '../http/api';
import { HOUR_MS, serverTime } from '../runtime/time';
import { listSaved } from './listSaved';

/** Removals are kept so that an older save cannot undo them, but only this many of the latest. */
const MOST_REMOVALS = 2000;

/**
 * A corrected time includes its request's delay, which can reverse two quick actions of one device
 * and makes a repeated request look later. So within a session the device's own clock also counts.
 */
function supersedes(action: SavedArticleRow, held: SavedArticleRow): boolean {
  if (action.sessionId === held.sessionId && action.deviceAt >= held.deviceAt) {
    return action.deviceAt > held.deviceAt || action.saved !== held.saved;
  }
  return action.changedAt >= held.changedAt;
}

/** The reader's rows for each of these articles, and for the duplicates merged into it. */
async function loadRows(
  tx: Db,
  userId: string,
  articleIds: number[],
): Promise<Map<number, SavedArticleRow[]>> {
  const rows = await tx
    .selectFrom('savedArticles')
    .innerJoin('articles', 'id', 'articleId')
    .selectAll('savedArticles')
    .select('mergedInto')
    .where('userId', '=', userId)
    .where((eb) => eb(eb.fn.coalesce('mergedInto', 'id'), 'in', articleIds))
    .execute();
  const byArticle = new Map<number, SavedArticleRow[]>();
  for (const { mergedInto, ...row } of rows) {
    const id = mergedInto ?? row.articleId;
    byArticle.set(id, [...(byArticle.get(id) ?? []), row]);
  }
  return byArticle;
}

async function storeRow(tx: Db, row: SavedArticleRow): Promise<void> {
  await tx
    .insertInto('savedArticles')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'articleId']).doUpdateSet(row))
    .execute();
}

/** The article that each change means: by its id, or else by its PMID or DOI. */
async function resolveChanges(tx: Db, changes: SavedChange[]): Promise<Map<string, number>> {
  const resolved = await resolveArticleIds(
    tx,
    changes.map(({ articleId }) => articleId),
  );
  for (const { articleId, pmid, doi } of changes) {
    const value = pmid ?? doi;
    if (resolved.has(articleId) || !value) continue;
    const row = await tx
      .selectFrom('articles')
      .select(['id', 'mergedInto'])
      .where(pmid ? 'pmid' : 'doi', '=', value)
      .executeTakeFirst();
    if (row) resolved.set(articleId, row.mergedInto ?? row.id);
  }
  return resolved;
}

/** Applies the changes in order, and tells which saves found the list full or no article. */
export async function applySavedChanges(
  tx: Db,
  { id: userId, sessionId }: Reader,
  { changes, sentAt }: RouteInput<typeof putSaved>['body'],
  now: Date,
): Promise<{ refusedIds: string[]; unknownIds: string[] }> {
  const resolved = await resolveChanges(tx, changes);
  const unknownIds = changes.flatMap(({ articleId, saved }) =>
    saved && !resolved.has(articleId) ? articleId : [],
  );
  if (resolved.size === 0) return { refusedIds: [], unknownIds };
  const rowsOf = await loadRows(tx, userId, [...resolved.values()]);
  const listed = new Set((await listSaved(tx, userId)).map(({ articleId }) => Number(articleId)));
  const refusedIds: string[] = [];

  for (const change of changes) {
    const articleId = resolved.get(change.articleId);
    if (articleId === undefined) continue;
    const changedAt = serverTime(change.at, sentAt, now);
    const action = {
      ...{ userId, articleId, sessionId, changedAt },
      saved: toFlag(change.saved),
      savedAt: change.savedAt ? serverTime(change.savedAt, undefined, now) : changedAt,
      deviceAt: new Date(change.at).toISOString(),
    };
    const held = rowsOf.get(articleId);
    const rows = held?.map((row) => {
      // A time that lies far ahead was stored while the server's clock was wrong.
      if (Date.parse(row.changedAt) > now.getTime() + HOUR_MS)
        return { ...action, articleId: row.articleId };
      if (!supersedes(action, row)) return row;
      const latest = changedAt > row.changedAt ? changedAt : row.changedAt;
      return { ...action, articleId: row.articleId, changedAt: latest };
    }) ?? [action];

    if (!rows.some((row) => row.saved)) listed.delete(articleId);
    else if (listed.has(articleId) || listed.size < MOST_SAVED_ARTICLES) listed.add(articleId);
    else {
      refusedIds.push(change.articleId);
      continue;
    }
    for (const row of rows) if (!held?.includes(row)) await storeRow(tx, row);
    rowsOf.set(articleId, rows);
  }
  const removals = { key: 'articleId', by: 'changedAt', most: MOST_REMOVALS } as const;
  if (changes.some(({ saved }) => !saved))
    await keepLatest(tx, 'savedArticles', { userId, saved: 0 }, removals);
  return { refusedIds, unknownIds };
}
