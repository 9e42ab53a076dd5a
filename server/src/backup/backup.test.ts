import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { dumpStore } from '../../test/support/dumpStore';
import { runCli } from '../../test/support/runCli';
import { temporaryFolder, testContext, testSettings } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { openStore } from '../db/openStore';
import { readConfig } from '../runtime/config';
import { indexPending } from '../search/indexPending';

async function storeInUse(settings = {}) {
  const server = await testServer(settings);
  const reader = await server.signUp();
  const [articleId] = await addArticles(server.context, [{ title: 'Thrombectomy in Zürich' }, {}]);
  await indexPending(server.context);
  await reader.put('/preferences', { topicIds: ['stroke'] });
  await reader.put('/saved', {
    changes: [{ articleId, saved: true, at: new Date().toISOString() }],
  });
  return { ...server, reader };
}

async function expectSameStore(original, settings) {
  const copy = await testServer({}, await testContext(settings));
  expect(await dumpStore(copy.context.store)).toEqual(await dumpStore(original.context.store));
  expect((await copy.as(original.reader.token).get('/search?q=zurich')).body.total).toBe(1);
}

const newFile = () => join(temporaryFolder(), 'copy.sqlite');

describe('backup and restore', () => {
  it('give back every row, sessions and search included', async () => {
    const [original, file, target] = [await storeInUse(), newFile(), await testSettings()];
    expect((await runCli(original.context.settings, ['backup', file])).code).toBe(0);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    const before = readFileSync(file);
    expect((await runCli(target, ['restore', file])).code).toBe(0);
    expect(readFileSync(file).equals(before)).toBe(true);
    await expectSameStore(original, target);
  });

  it('copy one moment of a store that is being written', async () => {
    const [{ context }, file] = [await storeInUse(), newFile()];
    let finished = false;
    const copying = runCli(context.settings, ['backup', file]).finally(() => (finished = true));
    while (!finished) {
      await addArticles(context, [{}]);
      await new Promise(setImmediate);
    }
    expect((await copying).code).toBe(0);
    const copy = await openStore({ storeFile: file });
    onTestFinished(() => copy.close());
    const { articles, articleVersions, articleTexts } = await dumpStore(copy);
    expect(articles.length).toBeGreaterThan(2);
    expect([articleVersions.length, articleTexts.length]).toEqual([
      articles.length,
      articles.length,
    ]);
  });

  it('overwrite neither a file nor a store, and name a file that is no backup', async () => {
    const [{ context }, file] = [await storeInUse(), newFile()];
    await runCli(context.settings, ['backup', file]);
    await addArticles(context, [{}]);
    const before = await dumpStore(context.store);
    expect((await runCli(context.settings, ['backup', file])).stderr).toContain('exists');
    expect((await runCli(context.settings, ['restore', file])).stderr).toContain('holds a store');
    expect(await dumpStore(context.store)).toEqual(before);

    writeFileSync(file, 'nlmId,title\n'.repeat(100));
    const refused = await runCli(await testSettings(), ['restore', file]);
    expect([refused.code, refused.stderr]).toEqual([1, expect.stringContaining('not a database')]);
  });
});

it.runIf(process.env.TEST_DATABASE_URL)('moves an embedded store to PostgreSQL whole', async () => {
  const original = await storeInUse({ DATABASE_URL: '' });
  const target = await testSettings({ DIGEST_DATA_DIR: original.context.config.dataDir });
  expect((await runCli(target, ['move-to-postgres'])).code).toBe(0);
  await expectSameStore(original, target);
});

it('refuses a store from a newer release, and leaves it untouched', async () => {
  const { context } = await storeInUse();
  await context.store.write((tx) =>
    tx.insertInto('migrations').values({ name: '999-later' }).execute(),
  );
  const before = await dumpStore(context.store);
  await expect(openStore(readConfig(context.settings))).rejects.toThrow('from a newer release');
  expect(await dumpStore(context.store)).toEqual(before);
});
