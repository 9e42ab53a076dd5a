// A run only announces how far history has come. Each reader's count is worked out when their
// device asks, under the choices that they have by then.
import { readMeta, writeMeta } from '../db/meta';
import type { Context, Db } from '../db/store';
import { addDays, isoDay } from '../runtime/time';

const ANNOUNCEMENT = 'announcement';
const SILENT_DAYS = 60;

export interface Announcement {
  /** The UTC day. A device takes one message for each. Days are only compared for being equal. */
  day: string;
  expiresAt: string;
  /** It covers the day before too, for a reader who was not told then, or too early. */
  fromSeq: number;
  /** Where this day's own articles begin. */
  dayFromSeq: number;
  upToSeq: number;
}

export async function loadAnnouncement(db: Db): Promise<Announcement> {
  const stored = await readMeta(db, ANNOUNCEMENT);
  const none = { day: '', expiresAt: '', fromSeq: 0, dayFromSeq: 0, upToSeq: 0 };
  return stored ? (JSON.parse(stored) as Announcement) : none;
}

/** Opens the day's message, or adds to it what came since. Safe to repeat. */
export async function notifyReaders({ store, clock }: Context): Promise<void> {
  const now = clock();
  await store.write(async (tx) => {
    const last = await loadAnnouncement(tx);
    // Nobody tells the server of an uninstall, so long silence stands for one. It is measured up to
    // the last message, so that one night under a wrong clock removes nothing.
    const until = new Date(Math.min(now.getTime(), Date.parse(last.expiresAt) || 0));
    const lastHeard = addDays(until, -SILENT_DAYS).toISOString();
    await tx.deleteFrom('devices').where('updatedAt', '<', lastHeard).execute();

    const { upToSeq } = await tx
      .selectFrom('articleVersions')
      .select(({ fn }) => fn.max<number | null>('seq').as('upToSeq'))
      .where('seq', '>', last.upToSeq)
      .where('quiet', '=', 0)
      .executeTakeFirstOrThrow();
    if (!upToSeq) return;
    const day = isoDay(now);
    const starts = day === last.day ? last : { fromSeq: last.dayFromSeq, dayFromSeq: last.upToSeq };
    const next: Announcement = {
      ...starts,
      day,
      expiresAt: addDays(now, 1).toISOString(),
      upToSeq,
    };
    await writeMeta(tx, ANNOUNCEMENT, JSON.stringify(next));
  });
}
