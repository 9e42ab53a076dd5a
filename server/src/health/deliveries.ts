import type { Db } from '../db/store';
import { addDays, isoDay } from '../runtime/time';

const RHYTHM_DAYS = 365;

export interface Delivery {
  day: string;
  records: number;
}

/** By journal id: the last time that a source was read to the end for it. */
export async function lastReads(db: Db): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('coverage')
    .select(({ fn }) => ['journalId', fn.max('coveredAt').as('at')])
    .groupBy('journalId')
    .execute();
  return new Map(rows.map(({ journalId, at }) => [journalId, at]));
}

/**
 * The days on which records of a journal entered a source, held-back ones included, oldest first.
 * They cover the year up to its last delivery.
 */
export async function deliveries(db: Db, journalId: string): Promise<Delivery[]> {
  const records = db.selectFrom('sourceRecords').where('journalId', '=', journalId);
  const { last } = await records
    .select(({ fn }) => fn.max<string | null>('arrivedOn').as('last'))
    .executeTakeFirstOrThrow();
  if (!last) return [];
  const rows = await records
    .select(({ fn }) => ['arrivedOn', fn.count(fn.coalesce('pmid', 'key')).distinct().as('count')])
    .where('arrivedOn', '>', isoDay(addDays(new Date(last), -RHYTHM_DAYS)))
    .groupBy('arrivedOn')
    .orderBy('arrivedOn')
    .execute();
  return rows.map(({ arrivedOn, count }) => ({ day: arrivedOn, records: Number(count) }));
}

/** When the sources were first read. A store may have stood unused before that. */
export async function firstFetch(db: Db): Promise<string | undefined> {
  const run = await db
    .selectFrom('runs')
    .select('startedAt')
    .where('kind', '=', 'fetch')
    .where('state', '=', 'done')
    .orderBy('startedAt')
    .limit(1)
    .executeTakeFirst();
  return run?.startedAt;
}
