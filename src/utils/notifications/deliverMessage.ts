import { collectMessage, unregisterDevice } from '../../types/api/devices';
import type { Surroundings } from '../../types/platform';

const [QUIET_FROM, QUIET_UNTIL] = [22, 7];

/** The end of the quiet hours that `now` falls in, by the device's clock; null during the day. */
export function endOfQuietHours(now: Date): Date | null {
  const hour = now.getHours();
  if (hour >= QUIET_UNTIL && hour < QUIET_FROM) return null;
  const day = now.getDate() + (hour >= QUIET_FROM ? 1 : 0);
  return new Date(now.getFullYear(), now.getMonth(), day, QUIET_UNTIL);
}

/**
 * The background task: collects the day's message and raises it. It needs no store, so the system
 * can run it with the app closed. Gives false when the server could not be asked.
 */
export async function deliverMessage({ send, platform, now }: Surroundings): Promise<boolean> {
  const { credentials, push } = platform;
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
