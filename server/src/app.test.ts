import { describe, expect, it } from 'vitest';
import { pino } from 'pino';
import { runCli } from '../test/support/runCli';
import { testContext } from '../test/support/testContext';
import { PASSWORD, testServer } from '../test/support/testServer';

async function routesOf(server) {
  const { body } = await server.as().get('/openapi.json');
  return Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({
      method,
      secret: method === 'get' && path.includes('{'),
      path: path.replace('/api', '').replace(/\{\w+\}/g, '1'),
      access: Object.keys(security[0] ?? { public: [] })[0],
    })),
  );
}

const curatorToken = async ({ context }) =>
  (await runCli(context.settings, ['tokens', 'create', 'desk'])).stdout.trim();

describe('who gets in', () => {
  it('leaves only health, sign-up, sign-in and secret addresses open, and all of /admin to curators', async () => {
    const routes = await routesOf(await testServer());
    const open = routes
      .filter((route) => route.access === 'public' && !route.secret)
      .map((route) => route.path);
    expect(open.toSorted()).toEqual(['/auth/signin', '/auth/signup', '/health']);
    expect(routes.filter((r) => r.access === 'curator')).toEqual(
      routes.filter((r) => r.path.startsWith('/admin/')),
    );
  });

  it('refuses a missing, foreign, expired and wrong-role token on every other route', async () => {
    const [server, elsewhere] = [await testServer(), await testServer()];
    const expired = (await server.signUp()).token;
    server.context.setNow(Date.now() + 91 * 86_400_000);
    const own = { reader: (await server.signUp()).token, curator: await curatorToken(server) };
    const foreign = {
      reader: (await elsewhere.signUp()).token,
      curator: await curatorToken(elsewhere),
    };
    expect((await server.as(own.curator).get('/admin/journals')).status).toBe(200);

    const guarded = (await routesOf(server)).filter((route) => route.access !== 'public');
    expect(guarded.length).toBeGreaterThan(25);
    for (const { method, path, access } of guarded) {
      const wrongRole = own[access === 'reader' ? 'curator' : 'reader'];
      for (const token of [undefined, foreign[access], expired, wrongRole]) {
        expect((await server.as(token)[method](path)).status, `${method} ${path}`).toBe(401);
      }
    }
  });

  it("refuses calls from another site's page, and sends security headers", async () => {
    const reader = await (await testServer()).signUp();
    const statusWith = async (headers) =>
      (await reader.get('/feed', undefined, { headers })).status;
    expect(await statusWith({ 'sec-fetch-site': 'cross-site' })).toBe(403);
    expect(await statusWith({ origin: 'https://other.example', host: 'digest.example' })).toBe(403);
    expect(await statusWith({ origin: 'https://digest.example', host: 'digest.example' })).toBe(
      200,
    );
    const { headers } = await reader.get('/feed');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['content-security-policy']).toContain("script-src 'self'");
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});

describe('limits', () => {
  it('refuses a body over a megabyte, a list over its length, and broken or deep JSON', async () => {
    const reader = await (await testServer()).signUp();
    const asJson = { headers: { 'content-type': 'application/json' } };
    const codeOf = async (body) => (await reader.put('/reads', body, asJson)).body.code;
    expect(await codeOf(JSON.stringify({ articleIds: ['1'.repeat(1_100_000)] }))).toBe('tooLarge');
    expect(await codeOf(JSON.stringify({ articleIds: Array(501).fill('1') }))).toBe('invalid');
    expect(await codeOf('{"articleIds": [')).toBe('invalid');
    expect(await codeOf(`{"articleIds": ${'['.repeat(400_000)}${']'.repeat(400_000)}}`)).toBe(
      'tooLarge',
    );
    expect(await codeOf(JSON.stringify({ articleIds: Array(25_002).fill(0) }))).toBe('tooLarge');
    expect(await codeOf(JSON.stringify({ articleIds: ['",{'.repeat(60_000)] }))).toBe('invalid');
  });

  it('refuses the 601st sign-in of a minute from one address, while readers there read on', async () => {
    const server = await testServer();
    const reader = await server.signUp();
    const attempt = (options?) => server.as().post('/auth/signin', {}, options);
    const statuses = (await Promise.all(Array.from({ length: 600 }, () => attempt()))).map(
      (r) => r.status,
    );
    expect(statuses.filter((status) => status === 429)).toHaveLength(1);
    expect((await attempt({ remoteAddress: '192.0.2.7' })).status).toBe(400);
    expect((await reader.put('/preferences', { locale: 'nl' })).status).toBe(200);
  });
});

it('logs a failure without the password or token, and tells the caller nothing of it', async () => {
  const lines = [];
  const context = {
    ...(await testContext()),
    log: pino({ level: 'debug' }, { write: (line) => lines.push(line) }),
  };
  const server = await testServer({}, context);
  const reader = await server.signUp();
  await context.store.write((tx) => tx.schema.dropTable('signInAttempts').execute());
  await reader.get('/search?q=private+interest');
  const { status, body } = await reader.post('/auth/signin', {
    email: reader.email,
    password: PASSWORD,
  });
  expect([status, body.message]).toEqual([500, 'The server failed; try again']);
  expect(lines.join()).toContain('signInAttempts');
  expect(lines.join()).not.toMatch(new RegExp(`${PASSWORD}|${reader.token}|private`));
});

it('serves the app at any screen address, but never in place of a missing call or script', async () => {
  const { app } = await testServer();
  const statuses = await Promise.all(
    ['/', '/article/7', '/api/nothing', '/missing.js'].map((url) => app.inject(url)),
  );
  expect(statuses.map((r) => [r.statusCode, r.headers['content-type'].split(';')[0]])).toEqual([
    [200, 'text/html'],
    [200, 'text/html'],
    [404, 'application/json'],
    [404, 'application/json'],
  ]);
});
