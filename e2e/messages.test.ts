import { it } from 'vitest';
import { expect, expectAccessible, newPhone, startServer } from './support/browser';
import { choice } from './support/chooser';
import { deviceRows } from './support/deviceRows';
import { star } from './support/feed';
import { readingOneArticle, TITLE } from './support/oneArticle';
import { arriveSignedIn, PASSWORD, signInByForm } from './support/signIn';

const tab = (page, name) => page.getByRole('tab', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const stored = async (page) => JSON.stringify(await deviceRows(page));

async function deleteAccount(page) {
  await tab(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
}

it('shows preferences as waiting while the server answers 503, and then sends them', async () => {
  const { page, reader } = await readingOneArticle();
  await tab(page, 'Settings').click();
  await page.getByRole('button', { name: /^Edit preferences/ }).click();
  await page.getByRole('searchbox').fill('epilepsy');
  await choice(page, 'Epilepsy surgery and neurostimulation').click();
  await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
  await button(page, 'Save').click();
  const waiting = page.getByText('1 change is waiting to be sent: the server has a problem.');
  await expect(waiting).toBeVisible();
  expect(await page.getByText('Preferences saved').count()).toBe(0);
  await expectAccessible(page);

  await page.unroute('**/api/**');
  await expect(waiting).toBeHidden();
  expect((await reader.get('/preferences')).body.topicIds).toHaveLength(1);
});

it('does not call a failing server offline', async () => {
  const { page } = await readingOneArticle();
  await expect.poll(() => page.evaluate(() => localStorage['persist:feed'])).toContain(TITLE);
  await page.route('**/api/feed**', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(/The server has a problem/).first()).toBeVisible();
  await expect(page.getByText(TITLE)).toBeVisible();
  await expect(page.getByText(/Offline/)).toHaveCount(0);
});

it('finds out by itself that the account was deleted when the reply was lost', async () => {
  const { page } = await readingOneArticle();
  await page.route('**/api/account', (route) => route.fetch().then(() => route.abort()));
  await deleteAccount(page);
  await expect(page.getByText(/not known whether the account was deleted/)).toBeVisible();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/reader@|worth keeping/);
});

it("clears a deleted account from the reader's second device", async () => {
  const { server, page } = await readingOneArticle();
  const tablet = await newPhone(server);
  await arriveSignedIn(tablet, server.url);
  await expect(tablet.getByText(TITLE)).toBeVisible();
  await deleteAccount(page);
  await expect(page.getByLabel('Email')).toBeVisible();
  await tablet.reload();
  await expect(tablet.getByText('Your account has been deleted.')).toBeVisible();
  await expect(tablet.getByText(/Sign in again/)).toHaveCount(0);
  await expect.poll(() => stored(tablet)).not.toMatch(/reader@|worth keeping/);
});

it("ends a reader's Undo with their session", async () => {
  const { server, page } = await readingOneArticle();
  await server.as().post('/auth/signup', { email: 'next@example.org', password: PASSWORD });
  await star(page, TITLE);
  await button(page, 'Unsave').click();
  await tab(page, 'Settings').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Email')).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
  await signInByForm(page, 'next@example.org');
  await expect(page).toHaveURL(/onboarding/);
  expect(await button(page, 'Undo').count()).toBe(0);
});

it('asks before signing out of onboarding', async () => {
  const server = await startServer();
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url, { onboarded: false });
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Signing out now loses them');
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByLabel('Email')).toBeVisible();
});

it('warns at sign-out while the server still hangs, and says when it has answered', async () => {
  const { page } = await readingOneArticle();
  const held = [];
  await page.route('**/api/saved', (route) => void held.push(route));
  await star(page, TITLE);
  await tab(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  expect(held.map((route) => route.request().failure())).toEqual([null]);

  await held[0].continue();
  await expect(page.getByRole('dialog')).toContainText('Your changes have now been sent');
});
