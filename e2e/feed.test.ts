import { it } from 'vitest';
import { runPipeline } from '../server/src/pipeline/run';
import { addArticles, retagArticles } from '../server/test/support/addArticles';
import { inventedRecord } from '../server/test/support/inventedRecords';
import { startSourceStandIn } from '../server/test/support/sourceStandIn';
import { expect, expectAccessible, newPhone, startServer } from './support/browser';
import { card, listOption, openArticle, shownTitles, star } from './support/feed';
import { press, readerOf, titled } from './support/feedReader';
import { arriveSignedIn } from './support/signIn';

it('of 17 that arrive, the 7 that match are new, above the divider', async () => {
  const earlier = { topicIds: ['stroke'], indexedAt: new Date(Date.now() - 2e8).toISOString() };
  const tall = { viewport: { width: 390, height: 1600 }, colorScheme: 'dark' };
  const { server, page } = await readerOf(
    titled(1, 'Old', earlier),
    { topicIds: ['stroke'] },
    tall,
  );
  await addArticles(server.context, [
    ...titled(7, 'Stroke', { topicIds: ['stroke'] }),
    ...titled(10, 'Epilepsy', { topicIds: ['epilepsy'] }),
  ]);
  await press(page, 'Refresh');

  await expect(page.getByText('7 new since your last visit')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Stroke \d, New,/ })).toHaveCount(7);
  const divider = await page.getByText('End of what is new').boundingBox();
  expect(divider.y).toBeGreaterThan((await card(page, 'Stroke 1').boundingBox()).y);
  expect(divider.y).toBeLessThan((await card(page, 'Old 1').boundingBox()).y);
  await expectAccessible(page);
});

it('paging through 120 unread, reading on the way while a run adds more, skips and repeats none', async () => {
  const { server, page } = await readerOf(titled(120, 'Study'));
  await listOption(page, 'Unread only');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await addArticles(server.context, titled(30, 'Later'));

  const seen = new Set();
  let titles = await shownTitles(page);
  for (let step = 0; ; step += 1) {
    expect(new Set(titles).size).toBe(titles.length);
    titles.forEach((title) => seen.add(title));
    const last = titles.at(-1);
    if (last === 'Study 1') break;
    if (step % 10 === 5) {
      await openArticle(page, titles.at(-5));
      await press(page, 'Back');
    }
    // After a jump the list draws ahead for a moment, to where it expects the scroll to end.
    await expect(async () => {
      await card(page, last).evaluate((each) => each.scrollIntoView());
      titles = await shownTitles(page);
      expect(titles.slice(0, -1)).toContain(last);
    }).toPass();
  }
  expect([...seen]).toEqual(
    titled(120, 'Study')
      .map(({ title }) => title)
      .toReversed(),
  );
});

it('the feed keeps its place, and does not page on, while an article covers it', async () => {
  const { page } = await readerOf(titled(400, 'Study'));
  await expect(card(page, 'Study 400')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await card(page, 'Study 394').evaluate((each) => each.scrollIntoView());
  const pages = [];
  page.on('request', (request) => request.postData()?.includes('cursor') && pages.push(request));
  const before = await card(page, 'Study 390').boundingBox();
  await openArticle(page, 'Study 390');
  await expect(page.getByText('This article has no abstract.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Back');
  await expect(card(page, 'Study 390')).toContainText('Read');
  expect(await card(page, 'Study 390').boundingBox()).toEqual(before);
  expect(pages.length).toBeLessThanOrEqual(1);
});

it('an article that comes to match is listed once, at the top, as newly matched', async () => {
  const indexedAt = new Date(Date.now() - 20 * 864e5).toISOString();
  const articles = [
    { title: 'Late', indexedAt },
    ...titled(1, 'Trial', { designId: 'rct', indexedAt }),
  ];
  const { server, page, ids } = await readerOf(articles, { designIds: ['rct'] });
  await retagArticles(server.context, [{ id: ids[0], designId: 'rct' }]);
  await press(page, 'Refresh');
  await expect(card(page, 'Late')).toContainText('Newly matched');
  expect(await shownTitles(page)).toEqual(['Late', 'Trial 1']);
});

it('a read article that gets its final date is still one card, and still read', async () => {
  const sources = await startSourceStandIn([inventedRecord({ title: 'Online first' })]);
  const server = await startServer(sources.settings);
  await runPipeline(server.context);
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url);
  await openArticle(page, 'Online first');
  await press(page, 'Back');

  sources.records[0].published = '2026-02-03';
  await runPipeline(server.context);
  await press(page, 'Refresh');
  await expect(card(page, 'Online first')).toContainText(/Feb\s2026\s· Read/);
  expect(await shownTitles(page)).toEqual(['Online first']);
});

it('a star from the phone survives a stale tablet, on which a swipe removes it until undone', async () => {
  const { server, page: tablet, api } = await readerOf(titled(1, 'Study'));
  const savedCount = async () => (await api.get('/saved')).body.items.length;
  const phone = await newPhone(server);
  await arriveSignedIn(phone, server.url);
  await star(phone, 'Study 1');
  await expect.poll(savedCount).toBe(1);

  await openArticle(tablet, 'Study 1');
  await press(tablet, 'Back');
  await press(tablet, 'Refresh');
  await tablet.getByRole('tab', { name: 'Saved' }).click();
  await expect(tablet.getByRole('searchbox')).toBeVisible();
  await card(tablet, 'Study 1').hover({ position: { x: 300, y: 50 } });
  const { y } = await card(tablet, 'Study 1').boundingBox();
  await tablet.mouse.down();
  await tablet.mouse.move(40, y + 50, { steps: 10 });
  await tablet.mouse.up();
  await expect(tablet.getByText('Tap the star on any article to keep it here.')).toBeVisible();
  await expect.poll(savedCount).toBe(0);
  await press(tablet, 'Undo');
  await expect(card(tablet, 'Study 1')).toBeVisible();
  await expect.poll(savedCount).toBe(1);
});
