import { it } from 'vitest';
import { addArticles } from '../server/test/support/addArticles';
import { doubleTap, expect, expectAccessible, goOffline } from './support/browser';
import { card, listOption, openArticle, shownTitles, storedArticles } from './support/feed';
import { press, readerOf, titled } from './support/feedReader';

const says = (page, words) => expect(page.getByText(words).first()).toBeVisible();

async function scrollTo(page, title) {
  await expect(async () => {
    await card(page, (await shownTitles(page)).at(-1)).evaluate((last) => last.scrollIntoView());
    expect(await shownTitles(page)).toContain(title);
  }).toPass({ intervals: [50] });
  await card(page, title).evaluate((each) => each.scrollIntoView({ block: 'center' }));
}

it('the count of new articles follows reading and "Mark as unread", and outlasts a restart', async () => {
  const { server, page } = await readerOf(titled(1, 'Old'));
  await addArticles(server.context, titled(150, 'Study'));
  await press(page, 'Refresh');
  await says(page, '150 new since your last visit');
  await openArticle(page, 'Study 150');
  await says(page, 'Why this article');
  await press(page, 'Back');
  await says(page, '149 new since your last visit');
  await openArticle(page, 'Study 150');
  await press(page, 'Mark as unread');
  await says(page, '150 new since your last visit');

  await page.reload();
  await says(page, '151 unread today');
  await expect(page.getByText(/caught up/)).toHaveCount(0);
});

it('a double tap on "Mark all as read" is undone whole, at the reader’s place', async () => {
  const { page, unread } = await readerOf(titled(300, 'Study'));
  await listOption(page, 'Unread only');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await scrollTo(page, 'Study 240');
  await press(page, 'List options');
  await doubleTap(page.getByRole('button', { name: /^Mark all as read/ }));
  await says(page, "You're all caught up");
  await expect.poll(unread).toBe(0);
  await press(page, 'Undo');
  await expect.poll(unread).toBe(300);
  await expect(card(page, 'Study 240')).toBeInViewport();
});

it('with all marked as read and Unread on, all of today still opens offline', async () => {
  const { page, unread } = await readerOf(titled(230, 'Study'));
  await listOption(page, 'Mark all as read');
  await listOption(page, 'Unread only');
  await expect.poll(unread).toBe(0);
  await page.reload();
  await expect.poll(() => storedArticles(page)).toBe(230);
  await goOffline(page);
  await page.reload();
  await says(page, 'This device holds no unread articles');
  await press(page, 'Show read articles');
  await card(page, 'Study 230').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    expect(await shownTitles(page)).toContain('Study 1');
  }).toPass();
  await openArticle(page, 'Study 1');
  await says(page, 'This article has no abstract.');
  await expect(page.getByText('Offline – showing last update.').last()).toBeVisible();
});

it('the compact list shows five long titles on a phone, under a header of 74', async () => {
  const lead = 'A randomised, double-blind, placebo-controlled trial of a long name '.repeat(3);
  const { page } = await readerOf(titled(9, lead, { designId: 'rct', participants: 1200 }));
  await listOption(page, 'Compact list');
  await expect(card(page, `${lead} 5`)).toBeInViewport({ ratio: 1 });
  expect((await page.getByTestId('feed').boundingBox()).y).toBe(74);
  await expectAccessible(page);
});

it('at 320 by 568 in Dutch, notices leave the list most of the screen', async () => {
  const small = { viewport: { width: 320, height: 568 } };
  const { page } = await readerOf(titled(9, 'Study'), { locale: 'nl' }, small);
  await press(page, 'Filteren');
  await page.getByRole('searchbox').fill('RCT');
  await page
    .getByRole('checkbox', { name: /andomi/ })
    .first()
    .click();
  await goOffline(page);
  await press(page, 'Toepassen');
  await says(page, /^Offline/);
  expect((await page.getByTestId('feed').boundingBox()).height).toBeGreaterThan(568 * 0.6);
});

it('a pick that was turned down stays in the feed, and comes back after a reset', async () => {
  const { page } = await readerOf(titled(3, 'Study'));
  await press(page, 'Top picks');
  await expect(page.getByTestId('reason')).toHaveCount(3);
  await expectAccessible(page);
  await card(page, 'Study 2').getByRole('button', { name: 'Less like this' }).click();
  await says(page, 'You will get fewer picks like that one.');
  await press(page, 'Back');
  await expect(card(page, 'Study 2')).toBeVisible();
  await press(page, 'Top picks');
  await expect(page.getByTestId('reason')).toHaveCount(2);
  await press(page, 'Reset Top picks');
  await press(page, 'Reset');
  await expect(page.getByTestId('reason')).toHaveCount(3);
});
