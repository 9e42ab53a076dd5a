import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { testContext, testSettings } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { readConfig } from '../runtime/config';
import { readMeta, writeMeta } from './meta';
import { openStore } from './openStore';

async function twoConnections() {
  const config = readConfig(await testSettings());
  const stores = await Promise.all([openStore(config), openStore(config)]);
  onTestFinished(() => Promise.all(stores.map((store) => store.close())));
  return stores;
}

it('lets writers on two connections take turns, so that no update is lost', async () => {
  const stores = await twoConnections();
  const increment = (store) =>
    store.write(async (tx) =>
      writeMeta(tx, 'n', String(Number((await readMeta(tx, 'n')) ?? 0) + 1)),
    );
  await Promise.all(Array.from({ length: 40 }, (_, i) => increment(stores[i % 2])));
  expect(await readMeta(stores[0].db, 'n')).toBe('40');
});

it('keeps nothing of a write that fails, and goes on', async () => {
  const [store] = await twoConnections();
  const failing = store.write(async (tx) => {
    await writeMeta(tx, 'half', 'done');
    throw new Error('stopped');
  });
  await expect(failing).rejects.toThrow('stopped');
  await store.write((tx) => writeMeta(tx, 'whole', 'done'));
  expect([await readMeta(store.db, 'half'), await readMeta(store.db, 'whole')]).toEqual([
    undefined,
    'done',
  ]);
});

it('gives a lock to one holder at a time', async () => {
  const [one, other] = await twoConnections();
  const lock = await one.tryLock('night');
  expect(await other.tryLock('night')).toBeNull();
  await lock.release();
  await expect
    .poll(async () => (await other.tryLock('night'))?.release().then(() => 'had'))
    .toBe('had');
});

it("shows one server another's readers, articles and reads at once", async () => {
  const one = await testServer();
  const other = await testServer({}, await testContext(one.context.settings));
  const reader = await one.signUp();
  const elsewhere = other.as(reader.token);
  expect((await elsewhere.get('/feed')).body.items).toEqual([]);
  const articleIds = await addArticles(one.context, [{ title: 'Seen on both' }]);
  await reader.put('/reads', { articleIds });
  expect((await elsewhere.get('/feed')).body.items).toMatchObject([
    { title: 'Seen on both', read: true },
  ]);
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'serves on after the database drops its connections',
  async () => {
    const settings = await testSettings();
    const name = `dropped-${process.pid}`;
    const { context, signUp } = await testServer({
      DATABASE_URL: `${settings.DATABASE_URL}&application_name=${name}`,
    });
    const reader = await signUp();
    const lock = await context.store.tryLock('night');
    const lost = once(lock.lost, 'abort');
    const { store } = await testContext();
    await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = ${name}`.execute(
      store.db,
    );
    await lost;
    await expect
      .poll(async () => (await reader.put('/preferences', { locale: 'nl' })).status)
      .toBe(200);
    await expect.poll(async () => (await reader.get('/feed')).status).toBe(200);
  },
);
