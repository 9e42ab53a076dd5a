import type { Db } from '../db/store';
import { addDays, DAY_MS, isoDay } from '../runtime/time';
import { loadHistory } from './storedEntries';

/** Long enough to hold an issue of a quarterly. */
const RECENT_DAYS = 91;
const BACK_ISSUE_DAYS = 30;

/** The first day that counts as recent. */
export function recentSince(now: Date): string {
  return isoDay(addDays(now, -RECENT_DAYS));
}

/**
 * Articles a week by journal id, over the recent days on which that journal can have delivered:
 * fewer in a young store and for a journal that was added lately. The same all day.
 */
export async function weeklyRates(db: Db, now: Date): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('articles')
    .select(({ fn }) => ['journalId', fn.countAll().as('count'), fn.min('indexedAt').as('first')])
    .where('indexedAt', '>=', recentSince(now))
    // Unlike a test of the column, this lets the index on journal and date answer alone.
    .where(
      'id',
      'not in',
      db.selectFrom('articles').select('id').where('mergedInto', 'is not', null),
    )
    .groupBy('journalId')
    .execute();
  const historyOf = await loadHistory(db);
  const ageInDays = (moment: string): number =>
    (Date.parse(isoDay(now)) - Date.parse(moment.slice(0, 10))) / DAY_MS;
  const storeDays = Math.max(...rows.map(({ first }) => ageInDays(first)));
  return new Map(
    rows.map(({ journalId, count, first }) => {
      const listedDays = ageInDays(historyOf('journal', journalId)?.activeSince ?? first);
      const readDays = Math.max(listedDays + BACK_ISSUE_DAYS, ageInDays(first));
      const weeks = Math.max(1, Math.min(storeDays, readDays) / 7);
      return [journalId, Math.round((Number(count) / weeks) * 10) / 10];
    }),
  );
}
