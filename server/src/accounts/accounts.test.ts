import { describe, expect, it } from 'vitest';
import { runCli } from '../../test/support/runCli';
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
