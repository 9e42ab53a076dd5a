import type { Language } from '../../../src/types/api/common';
import type { PushMessage } from '../../../src/types/api/devices';
import type { FeedFilter } from '../../../src/types/api/selection';
import { PACKS } from '../../../src/utils/languages/packs';
import { openTermFinder } from '../articles/matchIndex/findTerms';
import { Matcher, type Asker } from '../articles/matchIndex/matcher';
import { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { OpenMatcher } from '../articles/matchIndex/openIndex';
import { countNew, openView } from '../articles/matchIndex/view';
import { lastSeq } from '../db/history';
import { readMeta } from '../db/meta';
import type { Context } from '../db/store';
import { fromJson } from '../db/tables/columns';
import type { Reader } from '../http/api';
import { Refusal } from '../runtime/errors';
import { addDays, isoDay } from '../runtime/time';
import { loadAnnouncement, type Announcement } from './notifyReaders';

const MOST_HELD = 3000;

export function messageText(count: number, language: Language): string {
  return `${count.toLocaleString(language)} ${PACKS[language].notification[count === 1 ? 'one' : 'other']}`;
}

/**
 * Indexes only the articles that were announced, with their texts, so that a reader costs little.
 * Null when they are too many to hold, as after a curator's retagging of the whole store.
 */
export async function matchAnnounced(
  { store: { db }, catalog }: Context,
  { fromSeq }: Pick<Announcement, 'fromSeq'>,
): Promise<Matcher | null> {
  const announced = db
    .selectFrom('articleVersions')
    .select('articleId')
    .where('seq', '>', fromSeq)
    .where('quiet', '=', 0);
  if (await announced.limit(1).offset(MOST_HELD).executeTakeFirst()) return null;
  const rows = await db
    .selectFrom('articleVersions')
    .selectAll()
    .where('articleId', 'in', announced)
    .orderBy('seq')
    .execute();
  const index = new MatchIndex(await catalog());
  for (const row of rows) index.append(row);
  return new Matcher(index, openTermFinder(db, index));
}

/** How many articles a reader's feed shows as new since a point in history. */
export async function countNewFor(
  matcher: Matcher,
  reader: Asker & Pick<Reader, 'joinedAtSeq'>,
  filter: FeedFilter,
  since: number,
): Promise<number> {
  const { matching } = await matcher.match(filter, reader);
  return countNew(openView(matcher.index, matching, matcher.asOf, reader.joinedAtSeq), since);
}

/** Gives the call that hands a device the day's message, once. */
export function openMessages(
  context: Context,
  openMatcher: OpenMatcher,
): (reader: Asker & Reader) => Promise<PushMessage | null> {
  const { store, clock } = context;
  let last: { state: unknown[]; matcher: Promise<Matcher | null> } | undefined;

  async function matcherFor(announcement: Announcement): Promise<Matcher> {
    const state = [announcement.fromSeq, await lastSeq(store.db), await context.catalog()];
    if (!last?.state.every((part, place) => part === state[place])) {
      last = { state, matcher: matchAnnounced(context, announcement) };
      last.matcher.catch(() => (last = undefined));
    }
    return (await last.matcher) ?? openMatcher();
  }

  return async (reader) => {
    const now = clock();
    const device = await store.db
      .selectFrom('devices')
      .innerJoin('preferences', 'preferences.userId', 'devices.userId')
      .select(['devices.updatedAt', 'collectedDay', 'toldSeq'])
      .select(['feedFilter', 'locale', 'notifyEnabled'])
      .where('sessionId', '=', reader.sessionId)
      .executeTakeFirst();
    if (!device) throw new Refusal('notFound', 'This session has no registered device');

    const announcement = await loadAnnouncement(store.db);
    const { day, fromSeq, upToSeq } = announcement;
    // After a restore, the first run adds again what the lost history may have announced.
    const restoredSeq = Number((await readMeta(store.db, 'announceAfterSeq')) ?? 0);
    const since = Math.max(fromSeq, device.toldSeq, reader.seenSeq, restoredSeq);
    const waiting =
      device.notifyEnabled === 1 &&
      device.collectedDay !== day &&
      since < upToSeq &&
      announcement.expiresAt > now.toISOString();
    const matcher = waiting && (await matcherFor(announcement));
    const count = matcher
      ? await countNewFor(matcher, reader, fromJson(device.feedFilter), since)
      : 0;
    // Phones ask many times a day, and mostly there is nothing to write.
    if (count === 0 && device.updatedAt.startsWith(isoDay(now))) return null;

    const told = matcher && count > 0 && { collectedDay: day, toldSeq: matcher.asOf };
    const taken = await store.write(async (tx) => {
      const { numUpdatedRows } = await tx
        .updateTable('devices')
        .set({ updatedAt: now.toISOString(), ...told })
        .where('sessionId', '=', reader.sessionId)
        .where('collectedDay', '=', device.collectedDay)
        .executeTakeFirstOrThrow();
      if (!told || numUpdatedRows === 0n) return false;
      await tx
        .insertInto('lastMessages')
        .values({ userId: reader.id, day })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ day }))
        .execute();
      return true;
    });
    const [expiresAt] = [announcement.expiresAt, addDays(now, 1).toISOString()].sort();
    return taken ? { text: messageText(count, device.locale), count, expiresAt: expiresAt! } : null;
  };
}
