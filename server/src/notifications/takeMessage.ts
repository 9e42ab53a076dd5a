import type { PushMessage } from '../../../src/types/api/devices';
import type { Context } from '../db/context';
import type { Reader } from '../http/api';
import { Refusal } from '../runtime/refusal';
import { isoDay } from '../runtime/time';
import { messageText } from './messageText';

/** Hands a device the message that waits for it, once. */
export async function takeMessage(
  { store, clock }: Context,
  { sessionId, seenSeq }: Reader,
): Promise<PushMessage | null> {
  const now = clock();
  const row = await store.db
    .selectFrom('devices')
    .innerJoin('preferences', 'preferences.userId', 'devices.userId')
    .leftJoin('notifications', 'notifications.userId', 'devices.userId')
    .select(['devices.updatedAt', 'collectedDay', 'locale', 'notifyEnabled'])
    .select(['day', 'count', 'upToSeq', 'expiresAt'])
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  if (!row) throw new Refusal('notFound', 'This session has no registered device');

  const { collectedDay, day, count, upToSeq, expiresAt } = row;
  const waiting = day !== null && day > collectedDay;
  // Phones ask many times a day, and mostly there is nothing to write.
  if (!waiting && row.updatedAt >= isoDay(now)) return null;

  const { numUpdatedRows } = await store.write((tx) =>
    tx
      .updateTable('devices')
      .set({ updatedAt: now.toISOString(), collectedDay: waiting ? day : collectedDay })
      .where('sessionId', '=', sessionId)
      .where('collectedDay', '=', collectedDay)
      .executeTakeFirstOrThrow(),
  );
  if (!waiting || numUpdatedRows === 0n) return null;
  const wanted = row.notifyEnabled === 1 && seenSeq < upToSeq! && expiresAt! > now.toISOString();
  return wanted
    ? { text: messageText(count!, row.locale), count: count!, expiresAt: expiresAt! }
    : null;
}
