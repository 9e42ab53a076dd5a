import { chmodSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { tableNames } from '../../test/support/dumpStore';
import { testContext } from '../../test/support/testContext';
import { PASSWORD, testServer } from '../../test/support/testServer';
import { startSession } from './sessions';

const email = 'reader@example.org';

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
