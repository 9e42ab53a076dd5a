import type { FeedStatus } from '../../../src/types/api/feed';
import type { Context } from '../db/context';
import { historyId } from '../db/history';
import { DAY_MS } from '../runtime/time';

// A night's run gets three hours before readers are told that it is late.
const OVERDUE_AFTER_MS = DAY_MS + 3 * 3_600_000;

async function runStatus({ store, clock }: Context): Promise<Omit<FeedStatus, 'historyId'>> {
  const lastRun = store.db
    .selectFrom('runs')
    .select(['state', 'finishedAt', 'sourcesDown'])
    .orderBy('startedAt', 'desc')
    .limit(1);
  const night = await lastRun
    .where('kind', '=', 'fetch')
    .where('state', 'in', ['done', 'failed'])
    .executeTakeFirst();
  const update =
    night?.state === 'done'
      ? night
      : await lastRun
          .where('kind', '!=', 'backIssues')
          .where('state', '=', 'done')
          .executeTakeFirst();
  const lastUpdatedAt = update?.finishedAt ?? null;

  if (night?.state === 'failed') return { state: 'failed', lastUpdatedAt };
  if (!lastUpdatedAt) return { state: 'awaitingFirstRun', lastUpdatedAt };
  if (clock().getTime() - Date.parse(lastUpdatedAt) > OVERDUE_AFTER_MS) {
    return { state: 'overdue', lastUpdatedAt };
  }
  return { state: night?.sourcesDown ? 'partial' : 'current', lastUpdatedAt };
}

export async function feedStatus(context: Context): Promise<FeedStatus & { historyId: string }> {
  return { ...(await runStatus(context)), historyId: await historyId(context.store.db) };
}
