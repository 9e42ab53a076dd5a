import { sourceIdSchema } from '../../../src/types/api/articles';
import type { FeedStatus } from '../../../src/types/api/feed';
import { historyId } from '../db/history';
import type { Context } from '../db/store';
import { DAY_MS, HOUR_MS } from '../runtime/time';

// A night's run gets three hours before readers are told that it is late.
const OVERDUE_AFTER_MS = DAY_MS + 3 * HOUR_MS;
const SOURCES = sourceIdSchema.options.length;
/** Servers that share a store differ a little. */
const CLOCKS_DIFFER_MS = 300_000;

export async function feedStatus({
  store,
  clock,
}: Context): Promise<FeedStatus & { historyId: string }> {
  const now = clock().getTime();
  const lastRun = store.db
    .selectFrom('runs')
    .select(['state', 'finishedAt', 'sourcesDown'])
    .where('kind', '!=', 'backIssues')
    .orderBy('id', 'desc')
    .limit(1);
  const nights = lastRun.where('kind', '=', 'fetch');
  const night = await nights.where('state', 'in', ['done', 'failed']).executeTakeFirst();
  const lastUpdate = (runs: typeof lastRun) =>
    runs
      .where('state', '=', 'done')
      .where('sourcesDown', '<', SOURCES)
      // A run under a clock that was ahead does not tell how fresh the feed is.
      .where('finishedAt', '<=', new Date(now + CLOCKS_DIFFER_MS).toISOString())
      .executeTakeFirst();
  // An import counts only until the sources have been read.
  const update = (await lastUpdate(nights)) ?? (await lastUpdate(lastRun));
  const lastUpdatedAt = update?.finishedAt ?? null;

  const state = (): FeedStatus['state'] => {
    if (night?.state === 'failed' || night?.sourcesDown === SOURCES) return 'failed';
    if (!lastUpdatedAt) return night ? 'overdue' : 'awaitingFirstRun';
    if (now - Date.parse(lastUpdatedAt) > OVERDUE_AFTER_MS) return 'overdue';
    return night?.sourcesDown ? 'partial' : 'current';
  };
  return { state: state(), lastUpdatedAt, historyId: await historyId(store.db) };
}
