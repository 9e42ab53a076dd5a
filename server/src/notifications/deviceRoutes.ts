import {
  collectMessage,
  registerDevice,
  unregisterDevice,
  type Device,
} from '../../../src/types/api/devices';
import type { OpenMatcher } from '../articles/matchIndex/openIndex';
import type { Context, Db } from '../db/store';
import { feedReader } from '../feed/loadFeedPage';
import type { Api, Reader } from '../http/api';
import { Refusal } from '../runtime/errors';
import { loadAnnouncement } from './notifyReaders';
import { openMessages } from './takeMessage';

/** A session has one device, and a device one session: a token moves to whoever signed in last. */
async function addDevice(tx: Db, reader: Reader, device: Device, now: Date): Promise<void> {
  const { id: userId, sessionId } = reader;
  const known = await tx
    .selectFrom('sessions')
    .leftJoin('devices', 'sessionId', 'tokenHash')
    .leftJoin('lastMessages', 'lastMessages.userId', 'sessions.userId')
    .select(['collectedDay', 'toldSeq', 'day'])
    .where('tokenHash', '=', sessionId)
    .executeTakeFirst();
  if (!known) throw new Refusal('unauthorized', 'This session has ended; sign in');
  await tx
    .deleteFrom('devices')
    .where((row) => row.or([row('token', '=', device.token), row('sessionId', '=', sessionId)]))
    .execute();
  // A new device skips the message from before its time, which it may have shown in a past session.
  const collectedDay = known.collectedDay ?? known.day ?? '';
  const toldSeq = known.toldSeq ?? (await loadAnnouncement(tx)).upToSeq;
  await tx
    .insertInto('devices')
    .values({ ...device, userId, sessionId, collectedDay, toldSeq, updatedAt: now.toISOString() })
    .execute();
}

export function addDeviceRoutes(api: Api, context: Context, openMatcher: OpenMatcher): void {
  const { store, clock } = context;
  const takeMessage = openMessages(context, openMatcher);

  api.on(registerDevice, async ({ caller, body }) => {
    await store.write((tx) => addDevice(tx, caller, body, clock()));
    return { ok: true };
  });

  api.on(unregisterDevice, async ({ caller }) => {
    await store.write((tx) =>
      tx.deleteFrom('devices').where('sessionId', '=', caller.sessionId).execute(),
    );
    return { ok: true };
  });

  api.on(collectMessage, async (call) => ({
    message: await takeMessage(feedReader(call)),
  }));
}
