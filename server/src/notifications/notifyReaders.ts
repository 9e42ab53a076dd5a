import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../db/context';
import type { Db } from '../db/store';
import type { NotificationRow } from '../db/tables/notifications';
import { addDays, isoDay } from '../runtime/time';
import { countForReaders, type ReaderCount } from './countForReaders';
import { removeSilentDevices } from './devices';

type Occasion = Omit<NotificationRow, keyof ReaderCount>;

/** The store itself refuses a second message of one day or one run, whichever server tries. */
async function queue(tx: Db, counts: ReaderCount[], occasion: Occasion): Promise<void> {
  const { day, runId, upToSeq, expiresAt } = occasion;
  const values = sql.join(counts.map(({ userId, count }) => sql`(${userId}, ${sql.lit(count)})`));
  // The join drops a reader who deleted their account since they were counted.
  await sql`
    with counts (id, count) as (values ${values})
    insert into notifications ("userId", count, day, "runId", "upToSeq", "expiresAt")
    select id, count, ${day}, ${runId}, ${sql.lit(upToSeq)}, ${expiresAt}
    from counts join users using (id) where true
    on conflict ("userId") do update set
      count = excluded.count, day = excluded.day, "runId" = excluded."runId",
      "upToSeq" = excluded."upToSeq", "expiresAt" = excluded."expiresAt"
    where notifications.day < excluded.day and notifications."runId" <> excluded."runId"
  `.execute(tx);
}

/** Queues the day's message for each reader to whom the run brought something. Safe to repeat. */
export async function notifyReaders(context: Context, runId: string): Promise<void> {
  const { store, clock } = context;
  const now = clock();
  await store.write((tx) => removeSilentDevices(tx, now));

  const last = await store.db
    .selectFrom('articleVersions')
    .select(({ fn }) => fn.max('seq').as('seq'))
    .where('runId', '=', runId)
    .where('quiet', '=', 0)
    .executeTakeFirst();
  if (!last?.seq) return;

  const expiresAt = addDays(now, 1).toISOString();
  const occasion = { day: isoDay(now), runId, upToSeq: last.seq, expiresAt };
  for await (const page of countForReaders(context, runId)) {
    const counts = page.filter(({ count }) => count > 0);
    if (counts.length > 0) await store.write((tx) => queue(tx, counts, occasion));
    await letOthersRun();
  }
}
