import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { expect, it } from 'vitest';
import { runCli } from '../../test/support/runCli';
import { temporaryFolder, testContext, testSettings } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { packageFile } from '../runtime/packageFile';
import { rebuildEmptiedIndex } from '../textIndex/indexPending';

const fixture = (name) => gunzipSync(readFileSync(packageFile(`test/fixtures/${name}.gz`)));

async function inPlace({ DATABASE_URL, DIGEST_DATA_DIR }) {
  if (!DATABASE_URL)
    return writeFileSync(join(DIGEST_DATA_DIR, 'digest.sqlite'), fixture('store-1.0.sqlite'));
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(fixture('store-1.0.postgres.sql').toString()).finally(() => client.end());
}

async function fromBackup(settings) {
  const file = join(temporaryFolder(), 'released.sqlite');
  writeFileSync(file, fixture('store-1.0.sqlite'));
  expect((await runCli(settings, ['restore', file])).code).toBe(0);
}

it.each([
  ['in place', inPlace],
  ['from a backup', fromBackup],
])('opens a store of release 1.0 whole, %s', async (_, bring) => {
  const settings = await testSettings();
  const print = async (...args) => (await runCli(settings, args)).stdout;
  await bring(settings);
  const context = await testContext(settings);
  await rebuildEmptiedIndex(context);
  context.setNow('2027-01-05T08:00:00Z');
  const reader = await (await testServer({}, context)).signIn('reader@example.org');
  const get = async (path) => (await reader.get(path)).body;

  expect(await get('/preferences')).toMatchObject({
    ...{ topicIds: ['epilepsy'], journalIds: ['category:neurology'] },
    ...{ locale: 'nl', notifyEnabled: true, version: 1 },
  });
  expect((await get('/feed')).items).toMatchObject([
    { pmid: '90000004', designId: 'rct', isNew: true, read: true },
    { pmid: '90000001', sourceIds: ['pubmed', 'europepmc'], isNew: false, read: true },
    { pmid: '90000002', designId: 'protocol', isNew: false, read: false },
  ]);
  expect((await get('/saved')).items).toMatchObject([{ articleId: '3' }]);
  expect((await get('/articles/3')).summaries.nl.results).toContain('HR 0,72');
  expect((await get('/search?q=Muller+A&scope=author')).total).toBe(3);

  const { journals } = await get('/filters');
  expect(journals.find(({ id }) => id === 'neurology').reason).toBe('Edited by a curator.');
  expect(journals.find(({ id }) => id === 'neurology').top).toBe(true);
  expect(journals.find(({ id }) => id === 'nature')).toMatchObject({ scope: 'neurology-only' });
  expect(await print('tokens', 'list')).toContain('library desk');
  expect(await print('changes', 'neurology')).toContain('Edited by a curator.');
  expect(JSON.parse(await print('runs', '--json'))).toMatchObject([{ added: 1 }, { added: 2 }]);
  await print('journals', 'edit', 'lancet', '--scope', 'all');
  expect((await get('/feed?journalIds=lancet')).items).toMatchObject([{ pmid: '90000003' }]);
});
