import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';
import { startCli } from '../../test/support/runCli';
import { testContext, testSettings } from '../../test/support/testContext';
import { PASSWORD, testServer } from '../../test/support/testServer';
import { createApi } from './api';
import { createServer } from './createServer';
import { restUntil } from './threadShare';

/** A server with just these routes. Any token is the reader of that name. */
async function serverWith(routes, changes = {}) {
  const server = await createServer({ ...(await testContext()), ...changes });
  onTestFinished(() => server.close());
  const api = createApi(server, { reader: async (id) => ({ id }) });
  const usual = { method: 'GET', access: 'reader', summary: '', response: z.string() };
  for (const [route, handler] of routes) api.on({ ...usual, ...route }, handler);
  const call = (reader, path, options = {}) =>
    server.inject({
      url: `/api${path}`,
      ...options,
      headers: { authorization: `Bearer ${reader}`, ...options.headers },
    });
  return { server, call };
}

function sendRaw(port, request) {
  const socket = connect(port, '127.0.0.1').on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  socket.write(request);
  return socket;
}

const HALF_A_REQUEST =
  'POST /api/auth/signin HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{';

describe("one caller's share", () => {
  it("serves another reader among the first of one's two hundred calls", async () => {
    const served = [];
    const note = async ({ caller }) => String(served.push(caller.id));
    const { call } = await serverWith([
      [{ path: '/a' }, note],
      [{ path: '/b' }, note],
    ]);
    const flood = Array.from({ length: 200 }, (_, i) => call('greedy', i % 2 ? '/a' : '/b'));
    const replies = await Promise.all([...flood, call('other', '/a')]);
    expect(served.indexOf('other')).toBeLessThan(3);
    expect(replies.every(({ statusCode }) => statusCode === 200)).toBe(true);
  });

  it('lets one rest after costly calls, the longer the costlier, but not after a single one', () => {
    const busyShare = (ms) => {
      let [now, until] = [0, -Infinity];
      for (let call = 0; call < 1000; call += 1) {
        now = Math.max(now, until) + ms;
        until = restUntil(until, now, ms);
      }
      return Math.round((100 * 1000 * ms) / now);
    };
    expect([5, 30, 100, 250].map(busyShare)).toEqual([100, 34, 10, 4]);
    expect(restUntil(-Infinity, 0, 120)).toBeLessThan(0);
    expect(restUntil(-Infinity, 0, 20, true)).toBe(60);
  });

  it('is as many calls at once, and in a minute, as the route says', async () => {
    let [running, most] = [0, 0];
    const slow = async () => {
      most = Math.max(most, ++running);
      for (let turn = 0; turn < 10; turn += 1) await new Promise(setImmediate);
      return String(running--);
    };
    const { call } = await serverWith([
      [{ path: '/a', limits: { atOnce: 1, perMinute: 5 } }, slow],
    ]);
    const replies = await Promise.all(Array.from({ length: 6 }, () => call('greedy', '/a')));
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 200, 200, 429]);
    expect([most, (await call('other', '/a')).statusCode]).toEqual([1, 200]);
  });
});

it('sends a file from a secret address to any site, and never logs that address', async () => {
  const lines = [];
  const log = pino({ level: 'trace' }, { write: (line) => lines.push(line) });
  const route = {
    path: '/files/:key',
    access: 'public',
    produces: ['text/csv'],
    params: z.object({ key: z.string() }),
  };
  const send = async ({ params }) => {
    if (params.key === 'secret2') throw new Error('A fault');
    return { type: 'text/csv', text: '"é",1', name: 'list.csv' };
  };
  const { call } = await serverWith([[route, send]], { log });
  const { body, headers } = await call('', '/files/secret1', {
    headers: { 'sec-fetch-site': 'cross-site' },
  });
  expect([body, headers['content-type'], headers['content-disposition']]).toEqual([
    '"é",1',
    'text/csv; charset=utf-8',
    'attachment; filename="list.csv"',
  ]);
  expect((await call('', '/files/secret2')).json().code).toBe('internal');
  expect(lines.join()).toContain('/api/files/:key');
  expect(lines.join()).not.toContain('secret');
});

describe('a request past a limit', () => {
  it('is told the limit of its body, its address or its time', async () => {
    const { app, as } = await testServer();
    const large = await as().post('/auth/signin', { email: 'a'.repeat(2 ** 20) });
    expect([large.status, large.body.message]).toEqual([413, expect.stringContaining('1 MB')]);

    await app.listen({ host: '127.0.0.1', port: 0 });
    const { server } = app;
    const answerTo = (request) => text(sendRaw(server.address().port, request));
    const long = (length) =>
      `GET /api/health?${'a'.repeat(length)} HTTP/1.1\r\nHost: a\r\nConnection: close\r\n\r\n`;
    expect(await answerTo(long(200_000))).toContain('200 OK');
    expect(await answerTo(long(2 ** 18))).toMatch(/431[^]*256 kB/);

    expect([
      server.requestTimeout,
      server.headersTimeout,
      server.connectionsCheckingInterval,
    ]).toEqual([30_000, 30_000, 1000]);
    Object.assign(server, { requestTimeout: 1, headersTimeout: 1 });
    expect(await answerTo(HALF_A_REQUEST)).toMatch(/408[^]*30 seconds/);
  });

  it('does not keep the server from stopping', async () => {
    const child = startCli(await testSettings({ PORT: '0' }), ['serve']);
    let port;
    while (!port) port = /127\.0\.0\.1:(\d+)\n/.exec(await once(child.stderr, 'data'))?.[1];
    sendRaw(port, HALF_A_REQUEST);
    await fetch(`http://127.0.0.1:${port}/api/health`);
    child.kill('SIGTERM');
    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});

describe('health', () => {
  const statusOf = async ({ as }) => (await as().get('/health')).status;

  it.each(['sessions', 'articleVersions'])('fails while %s cannot be read', async (table) => {
    const server = await testServer();
    const rename = (from, to) =>
      server.context.store.write((tx) => tx.schema.alterTable(from).renameTo(to).execute());
    await rename(table, 'away');
    expect(await statusOf(server)).toBe(503);
    await rename('away', table);
    expect(await statusOf(server)).toBe(200);
  });

  it('fails while nothing can be written', async () => {
    const context = await testContext();
    const write = () => Promise.reject(new Error('database or disk is full'));
    expect(
      await statusOf(await testServer({}, { ...context, store: { ...context.store, write } })),
    ).toBe(503);
  });

  it('fails after a sign-in that failed for any other reason, until one works', async () => {
    const server = await testServer();
    const { email } = await server.signUp();
    const setHash = (passwordHash) =>
      server.context.store.write((tx) => tx.updateTable('users').set({ passwordHash }).execute());
    await setHash('no hash');
    expect((await server.as().post('/auth/signin', { email, password: PASSWORD })).status).toBe(
      500,
    );
    expect((await server.as().get('/health')).body.message).toContain('/api/auth/signin failed');
    await server.signIn((await server.signUp()).email);
    expect(await statusOf(server)).toBe(200);
  });
});
