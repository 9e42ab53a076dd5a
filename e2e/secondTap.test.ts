import { it } from 'vitest';
import { addArticles, addRun } from '../server/test/support/addArticles';
import { doubleTap, expect, newPhone, startServer } from './support/browser';
import { card } from './support/feed';
import { arriveSignedIn } from './support/signIn';

const TITLES = ['First study', 'Second study', 'Third study'];
const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function inSaved() {
  const server = await startServer();
  await addRun(server.context);
  const ids = await addArticles(
    server.context,
    TITLES.map((title) => ({ title })),
  );
  const page = await newPhone(server);
  const reader = server.as((await arriveSignedIn(page, server.url)).token);
  const at = new Date().toISOString();
  const changes = ids.map((id) => ({ articleId: String(id), saved: true, at }));
  await reader.put('/saved', { changes, sentAt: at });
  await page.goto('/saved');
  await expect(page.getByRole('article')).toHaveCount(3);
  return { page, saves: async () => (await reader.get('/saved')).body.items.length };
}

async function swipeAway(page, title, distance = 200) {
  await card(page, title).click({ trial: true });
  const { y } = await card(page, title).boundingBox();
  await page.mouse.move(300, y + 50);
  await page.mouse.down();
  await page.mouse.move(300 - distance, y + 50, { steps: 8 });
  await page.mouse.up();
}

it('unsaves one article for a double tap on its star', async () => {
  const { page, saves } = await inSaved();
  await doubleTap(button(page, 'Unsave').first());
  await button(page, 'Undo').click();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect.poll(saves).toBe(3);
});

it('undoes two swipes at once, and opens no article at the end of a swipe', async () => {
  const { page, saves } = await inSaved();
  await swipeAway(page, TITLES[2], 70);
  for (const title of TITLES.slice(0, 2)) await swipeAway(page, title);
  await expect.poll(saves).toBe(1);
  await expect(page).toHaveURL(/saved$/);
  await button(page, 'Undo').click();
  await expect.poll(saves).toBe(3);
});

it('skips no step of onboarding, and answers no question unseen', async () => {
  const server = await startServer();
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url, { onboarded: false });
  await doubleTap(button(page, 'Continue'));
  await page.getByRole('searchbox').click({ trial: true });
  await doubleTap(button(page, 'Continue'));
  await button(page, 'Not now').click({ trial: true });
  await expect(heading(page, 'Notifications')).toBeVisible();
});

it('stays in Settings after a double tap on Save in Preferences', async () => {
  const server = await startServer();
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url, { path: '/settings' });
  await page.getByRole('button', { name: /^Edit preferences/ }).click();
  await doubleTap(button(page, 'Save'));
  await button(page, 'Sign out').click({ trial: true });
  await expect(page).toHaveURL(/settings$/);
});
