import { describe, it } from 'vitest';
import { addArticles, addRun } from '../server/test/support/addArticles';
import { doubleText, expect, expectAccessible, newPhone, startServer } from './support/browser';
import { choice, press, unfold } from './support/chooser';
import { shownTitles } from './support/feed';
import { arriveSignedIn } from './support/signIn';

const many = (count, fields) => Array.from({ length: count }, () => fields);

async function open(path, preferences = {}, options = {}) {
  const server = await startServer();
  await addArticles(server.context, [
    { title: 'A late trial', topicIds: ['tia'], designId: 'rct', phaseId: 'phase-3' },
    ...many(12, { topicIds: ['tia'], designId: 'guideline' }),
    ...many(130, { topicIds: ['migraine'], designId: 'cohort' }),
  ]);
  await addRun(server.context);
  const page = await newPhone(server, options);
  await arriveSignedIn(page, server.url, { path, preferences });
  return page;
}

const places = (page) =>
  page.getByRole('checkbox').evaluateAll((boxes) => {
    const origin = boxes[0].getBoundingClientRect();
    return boxes.map((box) => {
      const { x, y, width, height } = box.getBoundingClientRect();
      return [x, y - origin.y, width, height].map(Math.round).join();
    });
  });

describe('the chooser', () => {
  it('counts what the feed then shows, and what a phase hides', async () => {
    const page = await open('/settings/preferences', { topicIds: ['stroke'] });
    await unfold(page, 'Research phases');
    await choice(page, 'Phase III, 1 article').click();
    await expect(
      page.getByText(/^Choosing also hides articles without a phase/).locator('..'),
    ).toContainText('12');
    await expect(page.getByRole('button', { name: 'Allow all phases (+12)' })).toBeVisible();
    await press(page, 'Latest titles');
    await expect(page.getByText('A late trial').last()).toBeVisible();
    await press(page, 'Save');
    await page.getByRole('tab', { name: 'Feed' }).click();
    await expect.poll(() => shownTitles(page)).toEqual(['A late trial']);
  });

  it('moves no chip or row on a tick, or when counts arrive or go', async () => {
    // Tall enough for every row of the test to be mounted at once.
    const page = await open(
      '/settings/preferences',
      {},
      { viewport: { width: 390, height: 5000 } },
    );
    await expect(page.getByText('143 in the last day')).toBeVisible();
    const sections = ['Journals', 'Neurology', 'Headache', 'Research phases', 'Study designs'];
    for (const label of [...sections, 'Topics & subspecialties', 'Headache and facial pain']) {
      await unfold(page, label);
    }
    await choice(page, 'General medical').waitFor();
    const before = await places(page);
    expect(before.length).toBeGreaterThan(70);

    for (const label of [
      'Phase III',
      'Guideline or consensus statement',
      'Migraine',
      'Cephalalgia',
    ]) {
      await choice(page, label).click();
    }
    await expect(page.getByText('No recent articles match')).toBeVisible();
    await expect.poll(() => places(page)).toEqual(before);
    await page.context().setOffline(true);
    await expect(page.getByText('No article counts right now')).toBeVisible();
    await expect.poll(() => places(page)).toEqual(before);
  });

  it.each(['light', 'dark'])('has no axe violations in the %s theme', async (colorScheme) => {
    const page = await open(
      '/settings/preferences',
      { topicIds: ['tia'], phaseIds: ['phase-3'] },
      { colorScheme },
    );
    for (const label of ['Research phases', 'Topics & subspecialties', 'Stroke and [^,]*']) {
      await unfold(page, label);
    }
    await page.getByRole('button', { name: /^Allow all/ }).waitFor();
    await press(page, 'Latest titles');
    await expectAccessible(page);
    await page.getByRole('searchbox').fill('trial');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Selected 2' }).click();
    await expectAccessible(page);
  });

  it('keeps the list and the button in reach with Dutch at 200% and a keyboard', async () => {
    const narrow = { locale: 'nl', phaseIds: ['phase-3'] };
    const page = await open('/settings/preferences', narrow);
    const save = page.getByRole('button', { name: 'Opslaan' });
    await page.getByRole('button', { name: /^Alle fasen toestaan/ }).waitFor();
    await doubleText(page);
    await expect(save).toBeInViewport({ ratio: 1 });
    await unfold(page, 'Onderzoeksfasen');

    await page.getByRole('searchbox').fill('migraine');
    await choice(page, 'Migraine').waitFor();
    await doubleText(page);
    await page.setViewportSize({ width: 360, height: 420 });
    await choice(page, 'Migraine').click();
    await expect(choice(page, 'Migraine')).toBeInViewport({ ratio: 1 });
    await expect(save).toBeInViewport({ ratio: 1 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
  });
});

describe('Journals we read', () => {
  it('folds by field, finds a short name, and has no axe violations', async () => {
    const page = await open('/settings/journals');
    await unfold(page, 'Headache');
    await expect(page.getByText('The Journal of Headache and Pain')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('searchbox').fill('nejm');
    await expect(page.getByText(/New England Journal of Medicine$/)).toBeVisible();
    await expect(page.getByText('The Journal of Headache and Pain')).toBeHidden();
    await expectAccessible(page);
  });
});
