import type { Device } from '../../../src/types/api/devices';
import type { Db } from '../db/store';
import type { Reader } from '../http/api';
import { Refusal } from '../runtime/refusal';
import { addDays } from '../runtime/time';

const SILENT_DAYS = 60;

/** A session has one device, and a device one session: a token moves to whoever signed in last. */
export async function addDevice(tx: Db, reader: Reader, device: Device, now: Date): Promise<void> {
  const { id: userId, sessionId } = reader;
  const known = await tx
    .selectFrom('sessions')
    .leftJoin('devices', 'sessionId', 'tokenHash')
    .leftJoin('notifications', 'notifications.userId', 'sessions.userId')
    .select(['collectedDay', 'day'])
    .where('tokenHash', '=', sessionId)
    .executeTakeFirst();
  if (!known) throw new Refusal('unauthorized', 'This session has ended; sign in');
  await tx
    .deleteFrom('devices')
    .where((row) => row.or([row('token', '=', device.token), row('sessionId', '=', sessionId)]))
    .execute();
  // A new device skips the message from before its time, which it may have shown in a past session.
  const collectedDay = known.collectedDay ?? known.day ?? '';
  await tx
    .insertInto('devices')
    .values({ ...device, userId, sessionId, collectedDay, updatedAt: now.toISOString() })
    .execute();
}

export async function removeDevice(tx: Db, sessionId: string): Promise<void> {
  await tx.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
}

/** Nobody tells the server of an uninstall, so long silence stands for one. */
export async function removeSilentDevices(tx: Db, now: Date): Promise<void> {
  const lastHeard = addDays(now, -SILENT_DAYS).toISOString();
  await tx.deleteFrom('devices').where('updatedAt', '<', lastHeard).execute();
}
