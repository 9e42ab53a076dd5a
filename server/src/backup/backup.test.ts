import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { dumpStore } from '../../test/support/dumpStore';
import { pipelineRig, recordFile, rowsOf } from '../../test/support/pipelineRig';
import { runCli } from '../../test/support/runCli';
import { temporaryFolder, testContext, testSettings } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { historyId } from '../db/history';
import { openStore } from '../db/openStore';
import { readConfig } from '../runtime/config';
import { indexPending } from '../textIndex/indexPending';
import { backup } from './backup';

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
  const contents = async ({ context }) => {
    const { meta, ...tables } = await dumpStore(context.store);
    const marksRestore = (row) => /"(historyId|leastArticleId|searchStamp)"/.test(row);
    return { ...tables, meta: meta.filter((row) => !marksRestore(row)) };
  };
  expect(await contents(copy)).toEqual(await contents(original));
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

it('never gives an id to a second paper, however often one backup is restored', async () => {
  const [rig, file] = [await pipelineRig(), newFile()];
  await rig.import([{ pmid: '1' }]);
  await runCli(rig.context.settings, ['backup', file]);
  await rig.import([{ pmid: '2' }, { pmid: '3' }]);
  const stores = [rig.context];
  for (const pmid of ['4', '5']) {
    const settings = await testSettings();
    await runCli(settings, ['restore', file]);
    await runCli(settings, ['import', recordFile([{ pmid }])]);
    stores.push(await testContext(settings));
  }
  const articles = (await Promise.all(stores.map((one) => rowsOf(one, 'articles')))).flat();
  expect(new Set(articles.map(({ id }) => id)).size).toBe(5);
  const histories = await Promise.all(stores.map(({ store }) => historyId(store.db)));
  expect(new Set(histories).size).toBe(3);

  const reader = await (await testServer({}, stores[2])).signUp();
  const { id } = articles.find(({ pmid }) => pmid === '5');
  const { items, status } = (await reader.get('/feed')).body;
  expect([items.length, status.historyId]).toEqual([2, histories[2]]);
  expect((await reader.get(`/articles/${id}`)).body.pmid).toBe('5');
  expect((await reader.get('/search?q=seizure')).body.total).toBe(2);
  expect((await reader.get('/articles/2')).status).toBe(404);
});

it('says when a store is created, and backs up an unused one only when told to', async () => {
  const [settings, file] = [await testSettings(), newFile()];
  const command = (...args) => runCli(settings, args);
  const refusal = (cause) => ({ code: 1, stderr: expect.stringContaining(cause) });
  expect(await command('backup', file)).toMatchObject(refusal('There is no store at'));
  expect((await command('journals', 'deactivate', 'lancet')).stderr).toContain('Created a new');
  expect((await command('journals', 'list')).stderr).not.toContain('Created');
  expect(await command('backup', file)).toMatchObject(refusal('neither articles nor readers'));
  expect(readdirSync(dirname(file))).toEqual([]);
  expect((await command('backup', file, '--even-if-unused')).code).toBe(0);
});

it('leaves no copy behind when stopped, and removes those of backups that were killed', async () => {
  const [{ context }, file] = [await storeInUse(), newFile()];
  const folder = dirname(file);
  const left = {
    '.draft-a1B2c3': 'store',
    'unfinished-digest-copy-a1B2c3': 'store',
    '.draft-mine00': 'notes',
  };
  for (const [name, content] of Object.entries(left)) {
    mkdirSync(join(folder, name));
    writeFileSync(join(folder, name, content), 'half');
  }
  const signal = AbortSignal.abort(new Error('Stopped'));
  await expect(backup(context.config, file, { signal })).rejects.toThrow('Stopped');
  expect(readdirSync(folder)).toEqual(['.draft-mine00']);
});

it.runIf(process.env.TEST_DATABASE_URL)('moves an embedded store to PostgreSQL whole', async () => {
  const original = await storeInUse({ DATABASE_URL: '' });
  const target = await testSettings({ DIGEST_DATA_DIR: original.context.config.dataDir });
  expect((await runCli(target, ['move-to-postgres'])).code).toBe(0);
  await expectSameStore(original, target);
  const moved = await testContext(target);
  expect(await historyId(moved.store.db)).toBe(await historyId(original.context.store.db));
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
