import { readFileSync } from 'node:fs';
import { it } from 'vitest';
import { indexPending } from '../server/src/textIndex/indexPending';
import { addArticles, addRun } from '../server/test/support/addArticles';
import { expect, expectAccessible, goOffline, newPhone, startServer } from './support/browser';
import { card, openArticle, star } from './support/feed';
import { arriveSignedIn } from './support/signIn';

const DRUG = 'Tenecteplase in {late} stroke: 50% of APOE ε4 carriers';
const OTHER = 'Thrombectomy for basilar occlusion';

async function arrive(path) {
  const server = await startServer();
  await addArticles(server.context, [
    {
      ...{ title: DRUG, authors: ['Müller AB', 'Jack CR Jr'], topicIds: ['acute-reperfusion'] },
      ...{ abstract: 'We gave tenecteplase late. It helped.', pmcid: 'PMC7', volume: '57' },
    },
    { title: OTHER, topicIds: ['acute-reperfusion'] },
  ]);
  await addRun(server.context);
  await indexPending(server.context);
  const page = await newPhone(server, { permissions: ['clipboard-read', 'clipboard-write'] });
  const preferences = { topicIds: ['epilepsy'] };
  const { token } = await arriveSignedIn(page, server.url, { path, preferences });
  const tap = (name, role = 'button') => page.getByRole(role, { name }).click();
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  return { server, page, tap, copied, api: server.as(token) };
}

it('finds a drug, follows it with one tap, and offers its topic beside it', async () => {
  const { page, tap, api } = await arrive('/search');
  await page.getByRole('searchbox').fill('tenecteplase');
  await expect(page.getByText('1 article', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await tap(/^Follow/, 'checkbox');
  await expect
    .poll(async () => (await api.get('/feed')).body.items)
    .toMatchObject([{ title: DRUG }]);

  await tap('See all articles under Reperfusion');
  await expect(page.getByText('2 articles', { exact: true })).toBeVisible();
  await expect(card(page, OTHER)).toBeVisible();
});

it('searches and exports Saved without a connection', async () => {
  const { page, tap } = await arrive('/search');
  await page.getByRole('searchbox').fill('reperfusion');
  for (const title of [DRUG, OTHER]) await star(page, title);
  await tap('Saved', 'tab');
  await page.getByRole('searchbox', { name: 'Search saved articles' }).fill('helped');
  await expect(page.getByText('It helped.')).toBeVisible();

  await goOffline(page);
  await page.getByRole('searchbox', { name: 'Search saved articles' }).fill('APOE4 Mueller');
  await expect(card(page, OTHER)).toBeHidden();
  await tap('Export');
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await tap(/^Export as RIS/);
  const file = readFileSync(await (await download).path(), 'utf8');
  expect(file.match(/^(?:TI|VL) {2}- .*/gm)).toEqual([`TI  - ${DRUG}`, 'VL  - 57']);
});

it('copies a citation, and offers the free text and the way through a library', async () => {
  const { page, tap, copied } = await arrive('/settings');
  await tap(/^Library access/);
  await page.getByLabel('Proxy or link resolver').fill('proxy.example.org');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Give a whole web address')).toBeVisible();
  await page.getByLabel('Proxy or link resolver').fill('https://proxy.example.org/login?url=');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await tap('Search', 'tab');
  await page.getByRole('searchbox').fill('Jack CR Jr');
  await openArticle(page, DRUG);
  await page.evaluate(() => (window.open = (url) => void (window.opened = url)));
  const opened = () => page.evaluate(() => String(window.opened));
  await tap('Via my library');
  expect(await opened()).toBe('https://proxy.example.org/login?url=https://doi.org/10.5555/test.1');
  await tap('Free full text');
  expect(await opened()).toBe('https://pmc.ncbi.nlm.nih.gov/articles/PMC7/');
  await tap('Cite or export');
  await tap(/^Copy citation/);
  await expect(page.getByText('Citation copied')).toBeVisible();
  expect(await copied()).toContain(`Müller AB, Jack CR Jr. ${DRUG}. Stroke.`);
});

it('makes a private feed address, and revokes it', async () => {
  const { page, tap, copied } = await arrive('/settings');
  await tap(/^Private feed address/);
  await tap('Create an address');
  await tap('Copy address');
  await expect(page.getByText('Address copied')).toBeVisible();
  await expectAccessible(page);
  const address = await copied();
  expect((await page.request.get(address)).status()).toBe(200);
  await tap('Revoke the address');
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create an address' })).toBeVisible();
  expect((await page.request.get(address)).status()).toBe(404);
});
