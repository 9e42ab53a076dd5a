import type { User } from '../src/types/api/accounts';
import { getHealth } from '../src/types/api/health';
import { createAppStore } from '../src/utils/store/createAppStore';
import { fakeDevice, SERVER, type FakeDevice } from './fakeDevice';
import { fakeServer, type FakeServer } from './fakeServer';
import { signedInRows } from './signedInRows';

export { failure } from './fakeServer';

export const READER: User = {
  id: 'reader-1',
  email: 'reader@example.org',
  createdAt: '2026-03-01T09:00:00.000Z',
  locale: 'en',
};

export interface StoreOptions {
  /** Sets up the server, and the device, before the app starts. */
  replies?: (server: FakeServer, device: FakeDevice) => void;
  storage?: Map<string, string>;
  onboarded?: boolean;
  locale?: User['locale'];
}

/** Lets every promise chain that waits for no timer run to its end. */
export async function settle(): Promise<void> {
  for (let turn = 0; turn < 1000; turn++) await Promise.resolve();
}

/** The real store on a fake device and server, started and done with its first sync. */
export async function testStore({ replies, storage }: StoreOptions = {}) {
  const [server, device] = [fakeServer(), fakeDevice(storage)];
  const clock = { time: new Date('2026-03-10T09:00:00.000Z') };
  server.on(getHealth, () => ({ ok: true, sample: false }) as const);
  replies?.(server, device);
  const app = createAppStore({
    send: server.send,
    platform: device.platform,
    now: () => clock.time,
  });
  await app.start();
  await settle();
  const setConnected = (connected: boolean) => {
    server.setReachable(connected);
    device.setConnected(connected);
  };
  return { ...app, server, device: { ...device, setConnected }, clock };
}

export function signedInStore(options: StoreOptions = {}) {
  const { storage = new Map<string, string>(), onboarded = true, locale = 'en' } = options;
  const rows = signedInRows(SERVER, { token: 'token-1', user: { ...READER, locale }, onboarded });
  if (!storage.has('persist:session')) Object.entries(rows).forEach((row) => storage.set(...row));
  return testStore({ ...options, storage });
}
