import { describe, it } from 'vitest';
import { addArticles, addRun } from '../server/test/support/addArticles';
import { expect, goOffline, newPhone, startServer } from './support/browser';
import { choice, openPreferences, press, unfold } from './support/chooser';
import { shownTitles } from './support/feed';
import { arriveSignedIn } from './support/signIn';

const YEAR_MS = 365 * 86_400_000;

async function serverWithArticles() {
  const server = await startServer();
  await addArticles(server.context, [
    { title: 'A trial', topicIds: ['stroke'], designId: 'rct' },
    { title: 'A cohort', topicIds: ['epilepsy'], designId: 'cohort' },
  ]);
  await addRun(server.context);
  return server;
}

async function phone(server, { clockAhead = 0, ...arrival } = {}) {
  const page = await newPhone(server);
  if (clockAhead) await page.clock.setSystemTime(Date.now() + clockAhead);
  const { token } = await arriveSignedIn(page, server.url, arrival);
  const saved = async () => (await server.as(token).get('/preferences')).body;
  if (arrival.onboarded !== false) await expect(page.getByRole('article').first()).toBeVisible();
  return { page, saved };
}

async function editDesigns(page, ...labels) {
  await openPreferences(page);
  await unfold(page, 'Study designs');
  for (const label of labels) await choice(page, label).click();
}

async function saveDesigns(page, ...labels) {
  await editDesigns(page, ...labels);
  await press(page, 'Save');
  await page.getByRole('tab', { name: 'Feed' }).click();
}

const foreground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

describe('onboarding', () => {
  it("starts in the device's language and resumes after a restart, having saved nothing", async () => {
    const server = await serverWithArticles();
    const page = await newPhone(server, { locale: 'nl-NL' });
    await page.goto('/');
    await page.getByRole('button', { name: /Maak een account/ }).click();
    await page.getByRole('textbox').first().fill('reader@example.org');
    await page.getByLabel('Wachtwoord', { exact: true }).fill('correct horse');
    await press(page, 'Account maken');
    await expect(page.getByRole('radio', { name: 'Nederlands' })).toBeChecked();
    await press(page, 'Verder');
    await choice(page, 'Epilepsiepoli').click();
    await page.waitForFunction(() => localStorage['persist:onboarding'].includes('epilepsy'));

    await page.reload();
    await expect(choice(page, 'Epilepsiepoli')).toBeChecked();
    const reader = await server.signIn('reader@example.org');
    expect((await reader.get('/preferences')).body.version).toBe(0);
    await press(page, 'Verder');
    await press(page, 'Niet nu');
    await expect.poll(() => shownTitles(page)).toEqual(['A cohort']);
  });
});

describe('preferences', () => {
  it('takes an offline edit at once, keeps it through a restart and syncs it', async () => {
    const { page, saved } = await phone(await serverWithArticles());
    const goOnline = await goOffline(page);
    await saveDesigns(page, 'Randomised controlled trial');
    await expect.poll(() => shownTitles(page)).toEqual(['A trial']);

    await page.reload();
    await expect.poll(() => shownTitles(page)).toEqual(['A trial']);
    expect((await saved()).designIds).toEqual([]);
    await goOnline();
    await expect.poll(saved).toMatchObject({ designIds: ['rct'], version: 2 });
  });

  it('reaches a second device on foreground, whichever way their clocks are off', async () => {
    const server = await serverWithArticles();
    const ahead = await phone(server, { clockAhead: YEAR_MS });
    const behind = await phone(server, { clockAhead: -YEAR_MS });

    await saveDesigns(ahead.page, 'Randomised controlled trial');
    await expect.poll(ahead.saved).toMatchObject({ designIds: ['rct'] });
    await foreground(behind.page);
    await expect.poll(() => shownTitles(behind.page)).toEqual(['A trial']);

    await saveDesigns(behind.page, 'Cohort study', 'Randomised controlled trial');
    await expect.poll(behind.saved).toMatchObject({ designIds: ['cohort'], version: 3 });
    await foreground(ahead.page);
    await expect.poll(() => shownTitles(ahead.page)).toEqual(['A cohort']);
  });

  it('tells a device whose offline edit lost to a later one, though its clock is ahead', async () => {
    const server = await serverWithArticles();
    const stale = await phone(server, { clockAhead: YEAR_MS });
    const other = await phone(server);
    const goOnline = await goOffline(stale.page);
    await saveDesigns(stale.page, 'Randomised controlled trial');
    await saveDesigns(other.page, 'Cohort study');
    await expect.poll(other.saved).toMatchObject({ designIds: ['cohort'] });

    await goOnline();
    await expect(stale.page.getByText(/replaced by a later one/).first()).toBeVisible();
    await expect.poll(() => shownTitles(stale.page)).toEqual(['A cohort']);
  });

  it("asks before the browser's Back, or its own, drops an unsaved change", async () => {
    const { page, saved } = await phone(await serverWithArticles());
    await editDesigns(page, 'Cohort study');
    for (const leave of [() => page.goBack(), () => page.goBack(), () => press(page, 'Back')]) {
      await leave();
      await press(page, 'Keep editing');
      await expect(choice(page, 'Cohort study')).toBeChecked();
      await expect(page).toHaveURL(/settings\/preferences$/);
    }
    await page.goBack();
    await press(page, 'Discard');
    await expect(page.getByRole('button', { name: /^Edit preferences/ })).toBeVisible();
    await expect(page).toHaveURL(/settings$/);
    expect((await saved()).designIds).toEqual([]);
  });
});
