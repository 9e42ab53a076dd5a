import { it } from 'vitest';
import { addArticles, addRun } from '../server/test/support/addArticles';
import { PASSWORD } from '../server/test/support/testServer';
import { expect, expectAccessible, goOffline, newPhone, startServer } from './support/browser';
import { deviceRows } from './support/deviceRows';
import { star } from './support/feed';
import { readingOneArticle, TITLE } from './support/oneArticle';
import { arriveSignedIn, signInByForm } from './support/signIn';

const tab = (page, name) => page.getByRole('tab', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** A reader who has starred an article while offline. */
async function starredOffline() {
  const { server, page, reader } = await readingOneArticle();
  const goOnline = await goOffline(page);
  await star(page, TITLE);
  const saves = () => server.context.store.db.selectFrom('savedArticles').selectAll().execute();
  return { server, page, goOnline, saves, reader };
}

it('explains each failed sign-in, keeps the form, and then lets the reader in', async () => {
  const server = await startServer();
  const { email } = await server.signUp();
  const page = await newPhone(server);
  await page.goto('/');
  await signInByForm(page, email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('Wrong password');
  await expectAccessible(page);

  const goOnline = await goOffline(page);
  await signInByForm(page, email, PASSWORD);
  await expect(page.getByRole('alert')).toHaveText("You're offline; sign-in needs a connection.");
  await goOnline();

  await page.route('**/auth/signin', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Please try again');

  await button(page, 'New here? Create an account').click();
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('already has an account');

  await button(page, 'I have an account').click();
  await page.getByLabel('Password').press('Enter');
  await expect(page).toHaveURL(/onboarding/);
});

it('keeps a pending save through an expired session and a restart', async () => {
  const { page, goOnline, saves, reader } = await starredOffline();
  await reader.post('/auth/signout');
  await goOnline();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Email')).toHaveValue('reader@example.org');
  await expectAccessible(page);
  expect(await saves()).toEqual([]);

  await signInByForm(page);
  await expect(tab(page, 'Feed')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(saves).toHaveLength(1);
});

it('warns at sign-out while offline, and online sends the save and leaves nothing', async () => {
  const { page, goOnline, saves, reader } = await starredOffline();
  await tab(page, 'Settings').click();
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  await button(page, 'Stay signed in').click();

  await goOnline();
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Email')).toHaveValue('');
  expect(await saves()).toHaveLength(1);
  await expect.poll(async () => (await reader.get('/saved')).status).toBe(401);
  await expect
    .poll(async () => JSON.stringify(await deviceRows(page)))
    .not.toMatch(/reader@|credentials|worth keeping/);

  await page.goto('/saved');
  await expect(page).toHaveURL(/welcome/);
});

it("signs out the browser's other tabs too", async () => {
  const server = await startServer();
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url, { path: '/settings' });
  const other = await page.context().newPage();
  await other.goto('/settings');
  await expect(other.getByText('reader@example.org')).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(other.getByLabel('Email')).toHaveValue('');
});

it('keeps what each of two tabs starred offline, once both are closed', async () => {
  const server = await startServer();
  await addRun(server.context);
  await addArticles(server.context, [{ title: 'First study' }, { title: 'Second study' }]);
  const page = await newPhone(server);
  const { token } = await arriveSignedIn(page, server.url);
  const other = await page.context().newPage();
  await other.goto('/');
  const tabs = [
    [page, 'First study'],
    [other, 'Second study'],
  ];
  for (const [each, title] of tabs) {
    await expect(each.getByText(title)).toBeVisible();
    await goOffline(each);
  }
  for (const [each, title] of tabs) await star(each, title);
  const pending = () => page.evaluate(() => localStorage['persist:saved'].match(/pendingAdd/g));
  await expect.poll(pending).toHaveLength(2);
  await Promise.all([page.close(), other.close()]);

  await (await page.context().newPage()).goto('/');
  await expect.poll(async () => (await server.as(token).get('/saved')).body.items).toHaveLength(2);
});

it('leads back into the app from a deep link', async () => {
  const server = await startServer();
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url, {
    path: '/settings/about',
    preferences: { locale: 'nl' },
  });
  await expect(page.locator('html')).toHaveAttribute('lang', 'nl');
  await expectAccessible(page);
  await button(page, 'Terug').click();
  await expect(page).toHaveURL(/feed$/);
});
