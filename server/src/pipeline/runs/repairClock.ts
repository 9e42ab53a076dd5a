import { sourceIdSchema } from '../../../../src/types/api/articles';
import { raiseMeta } from '../../db/meta';
import type { Context, Db } from '../../db/store';
import { addDays, HOUR_MS, isoDay } from '../../runtime/time';
import { completeUpTo, forgetFutureWindows } from '../fetch/planWindows';

/** Whether a source has been read past this clock's time, and dates its own records so too. */
export async function isClockBehind(db: Db, now: Date): Promise<boolean> {
  for (const source of sourceIdSchema.options) {
    if (((await completeUpTo(db, source)) ?? '') <= now.toISOString()) continue;
    const later = await db
      .selectFrom('sourceRecords')
      .select('key')
      .where('source', '=', source)
      .where('arrivedOn', '>', isoDay(addDays(now, 1)))
      .limit(1)
      .executeTakeFirst();
    if (later) return true;
  }
  return false;
}

/**
 * Takes the times that were stored under a clock that ran ahead back to the present. Left alone,
 * those articles would head every feed until their day came. A clock that is behind changes nothing.
 */
export async function repairClock({ store, clock, log }: Context): Promise<void> {
  const now = clock();
  if (await isClockBehind(store.db, now)) {
    return log.warn('The sources have dated records after today; check the clock');
  }
  // Servers that share a store differ a little.
  const [at, future] = [now.toISOString(), new Date(+now + HOUR_MS).toISOString()];
  const misdated = await store.db
    .selectFrom('articleVersions')
    .select('seq')
    .where('at', '>', future)
    .limit(1)
    .executeTakeFirst();
  await store.write(async (tx) => {
    await forgetFutureWindows(tx, now, future);
    await tx.updateTable('pickResets').set({ resetAt: at }).where('resetAt', '>', future).execute();
    if (!misdated) return;
    log.warn('Articles were stored under a clock that ran ahead, and are dated anew');
    await tx
      .updateTable('articles')
      .set((eb) => ({ indexedAt: at, revision: eb('revision', '+', 1) }))
      .where('indexedAt', '>', future)
      .execute();
    await tx.updateTable('articleVersions').set({ at }).where('at', '>', future).execute();
    await tx.updateTable('reads').set({ openedAt: at }).where('openedAt', '>', future).execute();
    await tx
      .updateTable('dismissed')
      .set({ dismissedAt: at })
      .where('dismissedAt', '>', future)
      .execute();
    await raiseMeta(tx, 'clockRepairs');
  });
}
