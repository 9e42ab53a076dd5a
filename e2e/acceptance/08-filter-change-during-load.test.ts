import { it } from 'vitest';
import { addArticles, addRun } from '../../server/test/support/addArticles';
import { expect, expectAccessible, newPhone, startServer } from '../support/browser';
import { shownTitles } from '../support/feed';
import { arriveSignedIn } from '../support/signIn';

async function toggleTopics(page, ...names) {
  await page.getByRole('button', { name: 'Filter', exact: true }).click();
  await page.getByRole('button', { name: /^Topics & subspecialties/ }).click();
  for (const name of names) await page.getByRole('checkbox', { name }).first().click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

it('Acceptance check 8: Filter change during load', async () => {
  const server = await startServer();
  const topics = ['stroke', 'epilepsy', 'headache'];
  await addArticles(
    server.context,
    topics.map((topic) => ({ title: `On ${topic}`, topicIds: [topic] })),
  );
  await addRun(server.context);
  const page = await newPhone(server);
  const [held, cancelled] = [[], []];
  await page.route('**/api/feed/query', (route) =>
    held.length < 3 ? void held.push(route) : route.continue(),
  );
  page.on('requestfailed', (request) => cancelled.push(request));
  await arriveSignedIn(page, server.url);
  await expect.poll(() => held.length).toBe(1);
  await expect(page.getByRole('progressbar')).toBeVisible();

  await toggleTopics(page, /^Stroke and/);
  await toggleTopics(page, /^Epilepsy and/, /^Stroke and/);
  await expect.poll(() => held.length).toBe(3);
  for (const route of held.toReversed()) await route.continue();

  await expect.poll(() => shownTitles(page)).toEqual(['On epilepsy']);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  expect(cancelled).toEqual(expect.arrayContaining([held[0].request(), held[1].request()]));
  await expect(page.getByRole('button', { name: /Temporary filter Epilepsy/i })).toBeVisible();
  await expectAccessible(page);
});
