import { collectMessage, unregisterDevice } from '../../types/api/devices';
import type { Send } from '../../types/client';
import type { Platform } from '../../types/platform';
import { endOfQuietHours } from './quietHours';

interface Surroundings extends Pick<Platform, 'credentials' | 'push'> {
  send: Send;
  now: () => Date;
}

/**
 * The background task: collects the day's message and raises it. It needs no store, so the system
 * can run it with the app closed. Gives false when the server could not be asked.
 */
export async function deliverMessage(surroundings: Surroundings): Promise<boolean> {
  const { send, credentials, push, now } = surroundings;
  const session = await credentials.read();
  if (!session) return true;

  if ((await push.getPermission()) !== 'granted') {
    const { ok } = await send(unregisterDevice, {}, session);
    if (ok) await push.stop();
    return ok;
  }

  const result = await send(collectMessage, {}, session);
  if ((await credentials.read())?.token !== session.token) return true;
  if (!result.ok) {
    // The app registers the device, and starts this task again, when it is next opened.
    if (result.kind === 'unauthorized' || result.kind === 'notFound') await push.stop();
    return false;
  }

  const { message } = result.data;
  const at = endOfQuietHours(now());
  if (message && !(at && at >= new Date(message.expiresAt))) await push.show(message.text, at);
  return true;
}
