import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { runCli } from '../../test/support/runCli';
import { temporaryFolder, testContext, testSettings } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { packageFile } from '../runtime/packageFile';

it('opens a store left by release 1.0 whole', async () => {
  const file = join(temporaryFolder(), 'released.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(packageFile('test/fixtures/store-1.0.sqlite.gz'))));
  const settings = await testSettings();
  const print = async (...args) => (await runCli(settings, args)).stdout;
  expect((await runCli(settings, ['restore', file])).code).toBe(0);
  const context = await testContext(settings);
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
  expect(await print('tokens', 'list')).toContain('library desk');
  expect(await print('changes', 'neurology')).toContain('Edited by a curator.');
  expect(JSON.parse(await print('runs', '--json'))).toMatchObject([{ added: 1 }, { added: 2 }]);
  await print('journals', 'edit', 'lancet', '--scope', 'all');
  expect((await get('/feed?journalIds=lancet')).items).toMatchObject([{ pmid: '90000003' }]);
});
