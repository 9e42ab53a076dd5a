import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { fakeDevice, SERVER } from '../../../test/fakeDevice';
import { failure, fakeServer } from '../../../test/fakeServer';
import { collectMessage, unregisterDevice } from '../../types/api/devices';
import { deliverMessage, endOfQuietHours } from './deliverMessage';

const TEXT = '3 new articles match your filters';

beforeEach(() => void vi.stubEnv('TZ', 'Europe/Amsterdam'));
afterEach(() => void vi.unstubAllEnvs());

async function phone(expiresAt = '2026-04-01T02:00:00Z') {
  const [server, { platform, push }] = [fakeServer(), fakeDevice()];
  await platform.credentials.write({ server: SERVER, token: 'token-1' });
  Object.assign(push, { permission: 'granted', collecting: true });
  server.on(collectMessage, () => ({ message: { text: TEXT, count: 3, expiresAt } }));
  const wake = (at = '2026-03-10T12:00') =>
    deliverMessage({ platform, send: server.send, now: () => new Date(at) });
  return { server, platform, push, wake };
}

it.each([
  ['2026-03-10T07:00', null],
  ['2026-03-10T21:59', null],
  ['2026-03-10T22:00', '2026-03-11T06:00:00Z'],
  ['2026-03-10T03:10', '2026-03-10T06:00:00Z'],
  ['2026-03-10T06:59', '2026-03-10T06:00:00Z'],
  // The clocks go forward in this night.
  ['2026-03-28T23:00', '2026-03-29T05:00:00Z'],
])('holds a message collected at %s in Amsterdam until %s', async (collected, until) => {
  const { push, wake } = await phone();
  await wake(collected);
  expect(push.shown).toEqual([{ text: TEXT, at: until && new Date(until) }]);
});

it('always ends the quiet hours at the next 07:00', () => {
  const moments = fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true });
  fc.assert(
    fc.property(moments, (now) => {
      const end = endOfQuietHours(now);
      return !end || (end.getHours() === 7 && end > now && end - now <= 10 * 3_600_000);
    }),
  );
});

it('drops a message that would be stale by the morning', async () => {
  const { push, wake } = await phone('2026-03-11T02:10:00Z');
  await wake('2026-03-10T23:00');
  expect(push.shown).toEqual([]);
});

it('asks nothing when nobody is signed in', async () => {
  const { server, platform, wake } = await phone();
  await platform.credentials.clear();
  await wake();
  expect(server.log).toEqual([]);
});

it('shows nothing that arrives after its reader signed out', async () => {
  const { server, platform, push, wake } = await phone();
  server.on(collectMessage, async () => {
    await platform.credentials.clear();
    return { message: { text: TEXT, count: 3, expiresAt: '2026-04-01T02:00:00Z' } };
  });
  await wake();
  expect(push.shown).toEqual([]);
});

it('reports its token invalid once permission is withdrawn', async () => {
  const { server, push, wake } = await phone();
  server.on(unregisterDevice, () => ({ ok: true }));
  push.permission = 'denied';
  await wake();
  expect([server.log.map(({ route }) => route), push.collecting]).toEqual([
    [unregisterDevice],
    false,
  ]);
});

it.each([
  ['offline', true],
  ['server', true],
  ['unauthorized', false],
])('after the failure %s, goes on collecting: %s', async (kind, collecting) => {
  const { server, push, wake } = await phone();
  server.on(collectMessage, () => failure(kind));
  expect([await wake(), push.collecting]).toEqual([false, collecting]);
});
