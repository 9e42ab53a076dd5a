import { collectMessage, registerDevice, unregisterDevice } from '../../../src/types/api/devices';
import type { Context } from '../db/context';
import type { Api } from '../http/api';
import { addDevice, removeDevice } from './devices';
import { takeMessage } from './takeMessage';

export function addDeviceRoutes(api: Api, context: Context): void {
  const { store, clock } = context;

  api.on(registerDevice, async ({ caller, body }) => {
    await store.write((tx) => addDevice(tx, caller, body, clock()));
    return { ok: true };
  });

  api.on(unregisterDevice, async ({ caller }) => {
    await store.write((tx) => removeDevice(tx, caller.sessionId));
    return { ok: true };
  });

  api.on(collectMessage, async ({ caller }) => ({ message: await takeMessage(context, caller) }));
}
