import { chmodSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { tableNames } from '../../test/support/dumpStore';
import { runCli } from '../../test/support/runCli';
import { testContext } from '../../test/support/testContext';
import { PASSWORD, testServer } from '../../test/support/testServer';
import { createInvitation } from './invitations';
import { startSession } from './sessions';
import { countAttempt } from './signInAttempts';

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

  it('counts an IPv6 /64 as one address', async () => {
    const { as, signUp } = await testServer();
    await signUp(email);
    const from = async (remoteAddress, password) =>
      (await as().post('/auth/signin', { email, password }, { remoteAddress })).status;
    for (let i = 1; i <= 10; i += 1) await from(`2001:db8:0:1::${i}`, 'a wrong guess');
    expect([
      await from('2001:db8:0:1::99', PASSWORD),
      await from('2001:db8:0:2::1', PASSWORD),
    ]).toEqual([429, 200]);
  });

  it('lets the owner in where they signed in before, while many networks guess', async () => {
    const { as, context, signUp } = await testServer();
    const { user } = await signUp(email);
    await context.store.write(async (tx) => {
      for (let i = 0; i < 100; i += 1)
        await countAttempt(tx, user.id, `198.51.100.${i}`, context.clock());
    });
    const from = async (remoteAddress) =>
      (await as().post('/auth/signin', { email, password: PASSWORD }, { remoteAddress })).status;
    expect([await from('192.0.2.7'), await from('127.0.0.1')]).toEqual([429, 200]);
  });

  it('forgets wrong passwords that a clock running ahead recorded', async () => {
    const { as, context, signUp, signIn } = await testServer();
    await signUp(email);
    context.setNow(Date.now() + 30 * 86_400_000);
    for (let i = 0; i < 10; i += 1) await as().post('/auth/signin', { email, password: 'wrong' });
    context.setNow(Date.now());
    expect((await signIn(email)).user.email).toBe(email);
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

describe('who may sign up', () => {
  it('is nobody once the operator closes it, while readers still sign in', async () => {
    const open = await testServer();
    await open.signUp(email);
    const { as, signIn } = await testServer({ ...open.context.settings, DIGEST_SIGNUP: 'closed' });
    const invitation = await createInvitation(open.context);
    const { status, body } = await as().post('/auth/signup', {
      email,
      password: PASSWORD,
      invitation,
    });
    expect([status, body.message]).toEqual([403, 'Sign-up is closed on this server']);
    expect((await as().get('/health')).body.signUp).toBe('closed');
    await signIn(email);
  });

  it('is one reader for each invitation, within two weeks', async () => {
    const { as, context } = await testServer({ DIGEST_SIGNUP: 'invitation' });
    const attempt = async (name, invitation?) =>
      (
        await as().post('/auth/signup', {
          email: `${name}@example.org`,
          password: PASSWORD,
          invitation,
        })
      ).status;
    const printed = (await runCli(context.settings, ['invite'])).stdout;
    const [second, third] = [await createInvitation(context), await createInvitation(context)];
    expect([await attempt('a'), await attempt('a', 'guess')]).toEqual([403, 403]);
    expect(await attempt('a', printed.toUpperCase().replaceAll('-', ' '))).toBe(200);
    expect([await attempt('b', printed), await attempt('a', second)]).toEqual([403, 409]);
    const race = await Promise.all([attempt('b', second), attempt('c', second)]);
    expect(race.toSorted()).toEqual([200, 403]);
    context.setNow(Date.now() + 15 * 86_400_000);
    expect(await attempt('d', third)).toBe(403);
  });
});

describe('changing the password', () => {
  const newPassword = 'a new long password';

  it('keeps this session, ends the others, and replaces the old password', async () => {
    const { as, signUp, signIn } = await testServer();
    const [phone, tablet] = [await signUp(email), await signIn(email)];
    expect((await phone.put('/account/password', { password: PASSWORD, newPassword })).status).toBe(
      200,
    );
    expect((await phone.get('/feed')).status).toBe(200);
    expect((await tablet.get('/feed')).body.code).toBe('unauthorized');
    const attempt = async (password) =>
      (await as().post('/auth/signin', { email, password })).status;
    expect([await attempt(PASSWORD), await attempt(newPassword)]).toEqual([401, 200]);
  });

  it('needs the present one, which cannot be guessed here either, and a long enough new one', async () => {
    const { signUp, signIn } = await testServer();
    const [phone, tablet] = [await signUp(email), await signIn(email)];
    const change = async (body) => (await phone.put('/account/password', body)).body.code;
    expect(await change({ password: PASSWORD, newPassword: 'short' })).toBe('invalid');
    const codes = await Promise.all(
      Array.from({ length: 11 }, () => change({ password: 'guess', newPassword })),
    );
    expect(codes.toSorted()).toEqual(['tooManyAttempts', ...Array(10).fill('wrongPassword')]);
    expect((await tablet.get('/feed')).status).toBe(200);
  });
});

describe('sessions', () => {
  it('keeps the hundred that were used last', async () => {
    const { context, signUp, signIn } = await testServer();
    const first = await signUp(email);
    await context.store.write(async (tx) => {
      for (let i = 0; i < 120; i += 1)
        await startSession(tx, first.user.id, new Date(Date.now() + 1000));
    });
    const last = await signIn(email);
    expect([(await first.get('/feed')).status, (await last.get('/feed')).status]).toEqual([
      401, 200,
    ]);
    expect(await context.store.db.selectFrom('sessions').selectAll().execute()).toHaveLength(100);
  });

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

it('tells each device of a deleted account so, and no other token', async () => {
  const { as, signUp, signIn } = await testServer();
  const [phone, tablet, left] = [await signUp(email), await signIn(email), await signIn(email)];
  await left.post('/auth/signout');
  await phone.delete('/account');
  await signUp(email);
  const replies = [
    await phone.delete('/account'),
    await tablet.get('/feed'),
    await left.get('/feed'),
    await as('x').get('/feed'),
  ];
  expect(replies.map(({ body }) => body.code)).toEqual([
    'accountNotFound',
    'accountNotFound',
    'unauthorized',
    'unauthorized',
  ]);
});

describe.skipIf(process.env.TEST_DATABASE_URL)('the files of the embedded store', () => {
  const filesOf = ({ config }) =>
    readdirSync(config.dataDir).map((name) => join(config.dataDir, name));

  it('hold no address of a deleted reader, in the log or in a page that was split or freed', async () => {
    const { as, context } = await testServer();
    const addresses = Array.from({ length: 600 }, (_, i) => `r${(i * 7919) % 1009}x@example.org`);
    const tokens = await context.store.write(async (tx) => {
      const started = [];
      for (const [i, address] of addresses.entries()) {
        const user = { id: `u${i}`, email: address, passwordHash: 'h'.repeat(97), createdAt: '' };
        await tx
          .insertInto('users')
          .values({ ...user, joinedAtSeq: 0, seenSeq: 0 })
          .execute();
        started.push(await startSession(tx, user.id, new Date()));
      }
      return started;
    });
    const leaves = (_, i) => i % 6 !== 0;
    for (const token of tokens.filter(leaves)) await as(token).delete('/account');
    const bytes = filesOf(context)
      .map((file) => readFileSync(file, 'latin1'))
      .join();
    expect(addresses.filter((address) => bytes.includes(address))).toEqual(
      addresses.filter((_, i) => !leaves(_, i)),
    );
  });

  it("are their owner's alone, also in a folder and a store that others could read", async () => {
    const context = await testContext();
    const modes = () => new Set(filesOf(context).map((file) => statSync(file).mode & 0o777));
    await (await context.store.tryLock('run')).release();
    expect(modes()).toEqual(new Set([0o600]));
    for (const file of filesOf(context)) chmodSync(file, 0o644);
    await (await (await testContext(context.settings)).store.tryLock('run')).release();
    expect(modes()).toEqual(new Set([0o600]));
  });
});
