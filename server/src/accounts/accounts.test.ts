import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { tableNames } from '../../test/support/dumpStore';
import { runCli } from '../../test/support/runCli';
import { PASSWORD, testServer } from '../../test/support/testServer';

const email = 'reader@example.org';

describe('signing up and in', () => {
  it('matches an address whatever its case or surrounding spaces', async () => {
    const { as, signUp, signIn } = await testServer();
    const { user } = await signUp(' Reader@Example.ORG ');
    expect((await signIn('READER@example.org')).user).toEqual({ ...user, email });
    const again = await as().post('/auth/signup', { email, password: PASSWORD });
    expect([again.status, again.body.code]).toEqual([409, 'emailTaken']);
  });

  it('stores neither the password nor the token', async () => {
    const { context, signUp } = await testServer();
    const { token } = await signUp();
    const [row] = await context.store.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'id')
      .selectAll()
      .execute();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(row)).not.toMatch(new RegExp(`${PASSWORD}|${token}`));
  });

  it('names what is wrong with a sign-up', async () => {
    const { as } = await testServer();
    const { status, body } = await as().post('/auth/signup', {
      email: 'reader',
      password: 'short',
    });
    expect(status).toBe(400);
    expect(body.message).toBe(
      'email: is not an e-mail address; password: needs at least 8 characters',
    );
  });

  it('stops a guesser after ten tries, but not a colleague at that address or the owner elsewhere', async () => {
    const { as, context, signUp, signIn } = await testServer();
    const colleague = await signUp();
    await signUp(email);
    const attempt = async (password, options?) =>
      (await as().post('/auth/signin', { email, password }, options)).status;
    const guesses = await Promise.all(Array.from({ length: 14 }, () => attempt('a wrong guess')));
    expect(guesses.toSorted()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    expect(await attempt(PASSWORD)).toBe(429);
    expect(await attempt(PASSWORD, { headers: { 'x-forwarded-for': '192.0.2.7' } })).toBe(429);
    await signIn(colleague.email);
    expect(await attempt(PASSWORD, { remoteAddress: '192.0.2.7' })).toBe(200);
    context.setNow(Date.now() + 16 * 60_000);
    expect(await attempt(PASSWORD)).toBe(200);
  });

  it('tells callers apart behind a trusted proxy, by the address that the proxy added', async () => {
    const { as, signUp } = await testServer({ DIGEST_TRUSTED_PROXIES: '127.0.0.1' });
    await signUp(email);
    const from = async (forwarded, password) =>
      (
        await as().post(
          '/auth/signin',
          { email, password },
          { headers: { 'x-forwarded-for': forwarded } },
        )
      ).status;
    for (let i = 0; i < 10; i += 1) await from(`198.51.100.${i}, 192.0.2.1`, 'a wrong guess');
    expect([await from('192.0.2.1', PASSWORD), await from('192.0.2.2', PASSWORD)]).toEqual([
      429, 200,
    ]);
  });
});

describe('sessions', () => {
  it('ends only this device at sign-out, also when the call declares an empty JSON body', async () => {
    const { signUp, signIn } = await testServer();
    const [phone, tablet] = [await signUp(email), await signIn(email)];
    await phone.post('/auth/signout', undefined, {
      headers: { 'content-type': 'application/json' },
    });
    expect([(await phone.get('/feed')).status, (await tablet.get('/feed')).status]).toEqual([
      401, 200,
    ]);
  });

  it('lasts while in use, and ends after 90 idle days', async () => {
    const { context, signUp } = await testServer();
    const reader = await signUp();
    const statusOnDay = async (day) => {
      context.setNow(Date.now() + day * 86_400_000);
      return (await reader.get('/preferences')).status;
    };
    expect([await statusOnDay(80), await statusOnDay(160), await statusOnDay(251)]).toEqual([
      200, 200, 401,
    ]);
  });

  it('ends them all when an operator resets the password', async () => {
    const { as, context, signUp } = await testServer();
    const reader = await signUp(email);
    const { stdout } = await runCli(context.settings, ['reset-password', 'Reader@example.org']);
    expect((await reader.get('/feed')).status).toBe(401);
    const attempt = async (password) =>
      (await as().post('/auth/signin', { email, password })).status;
    expect([await attempt(PASSWORD), await attempt(stdout.trim())]).toEqual([401, 200]);
  });
});

it('deletes every row of a reader with the account, and nothing of anyone else', async () => {
  const { as, context, signUp, signIn } = await testServer();
  const [articleId] = await addArticles(context, [{}]);
  const [reader, other] = [await signUp(email), await signUp()];
  const tablet = await signIn(email);
  const selection = { topicIds: [], designIds: [], phaseIds: [], journalIds: [] };
  const replies = [
    await reader.put('/reads', { articleIds: [articleId] }),
    await reader.put('/reads/sweeps/a', { selection, asOf: 1 }),
    await reader.put('/saved', {
      changes: [{ articleId, saved: true, at: new Date().toISOString() }],
    }),
    await reader.post('/devices', { token: 'a-device-token-of-a-test', platform: 'ios' }),
    await as().post('/auth/signin', { email, password: 'a wrong guess' }),
    await reader.delete('/account'),
  ];
  expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 200, 401, 200]);

  const { db } = context.store;
  for (const name of await tableNames(context.store)) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    expect(JSON.stringify(rows), name).not.toMatch(
      new RegExp(`${reader.user.id}|${email}|a-device-token`),
    );
  }
  expect([
    (await tablet.get('/feed')).status,
    (await other.get('/feed')).body.items.length,
  ]).toEqual([401, 1]);
  expect((await as().post('/auth/signin', { email, password: PASSWORD })).body.message).toBe(
    'account not found',
  );
});
