import { describe, it } from 'vitest';
import { addArticles, addRun } from '../server/test/support/addArticles';
import { doubleTap, expect, expectAccessible, newPhone, startServer } from './support/browser';
import { choice, openPreferences, press } from './support/chooser';
import { openArticle, shownTitles } from './support/feed';
import { arriveSignedIn } from './support/signIn';

const STROKE = { topicIds: ['stroke'] };

async function open(arrival, options = {}) {
  const server = await startServer();
  const indexedAt = new Date(Date.now() - 12 * 86_400_000).toISOString();
  await addArticles(server.context, [
    {
      title: 'A stroke trial',
      topicIds: ['tia'],
      designId: 'rct',
      authors: ['Veldman AB', 'Ruiz C'],
    },
    { title: 'Stroke in mice', topicIds: ['tia'], designId: 'preclinical' },
    { title: 'A stroke of no design', topicIds: ['tia'], indexedAt },
    { title: 'Orvenamate for seizures', topicIds: ['epilepsy'], authors: ['Veldman AB'] },
    { title: 'A namesake on seizures', topicIds: ['epilepsy'], authors: ['Veldman A'] },
  ]);
  await addRun(server.context);
  const page = await newPhone(server, options);
  const { token } = await arriveSignedIn(page, server.url, arrival);
  const saved = async () => (await server.as(token).get('/preferences')).body;
  return { page, saved };
}

const expectFeed = (page, titles) =>
  expect.poll(async () => (await shownTitles(page)).toSorted()).toEqual(titles.toSorted());

describe('following and muting', () => {
  it('follows an author from an article, with one tap however many land, and says why', async () => {
    const { page, saved } = await open({ preferences: { ...STROKE, designIds: ['rct'] } });
    await openArticle(page, 'A stroke trial');
    await doubleTap(choice(page, 'Follow Veldman AB'));
    await expect(page.getByText('Following Veldman AB')).toBeVisible();
    await expect.poll(saved).toMatchObject({ interests: [{ terms: ['"Veldman AB"'] }] });
    await expectAccessible(page);
    await press(page, 'Back');
    await expectFeed(page, ['A stroke trial', 'Orvenamate for seizures']);
    await openArticle(page, 'Orvenamate for seizures');
    await expect(page.getByText('It matches your interest “Veldman AB”.')).toBeVisible();
  });

  it('mutes a design from the head of an article, and undoes it', async () => {
    const { page, saved } = await open({ preferences: STROKE });
    await openArticle(page, 'Stroke in mice');
    await page.getByRole('button', { name: /^Preclinical study/ }).click();
    await choice(page, 'Mute Preclinical study').first().click();
    await expect(page.getByText('Not in your feed, because you muted Preclinical.')).toBeVisible();
    await press(page, 'Back');
    await expectFeed(page, ['A stroke trial', 'A stroke of no design']);
    await press(page, 'Undo');
    await expectFeed(page, ['A stroke trial', 'A stroke of no design', 'Stroke in mice']);
    await expect.poll(saved).toMatchObject({ muted: { designIds: [] } });
  });

  it('shows how many articles the mutes hid, and which', async () => {
    const preferences = { ...STROKE, muted: { terms: ['mouse', 'seizures'] } };
    const { page } = await open({ preferences, path: '/settings/preferences' });
    await page.getByRole('button', { name: /^Muted/ }).click();
    await expect(page.getByText(/^Mutes hid 1 in the last/)).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Hidden articles 1 in/ }).click();
    await expect(page.getByText('Your mutes hid 1 article')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Stroke in mice/ })).toBeVisible();
    await expect(page.getByText('Muted: “mouse”', { exact: true })).toBeVisible();
    await expectAccessible(page);
  });
});

describe('several interests', () => {
  it('come from two starting points within the three steps of onboarding', async () => {
    const { page, saved } = await open({ onboarded: false });
    await press(page, 'Continue');
    await choice(page, 'Vascular neurology').click();
    await choice(page, 'Epilepsy clinic').click();
    await expect(choice(page, 'Vascular neurology')).toBeChecked();
    await expect(page.getByText('All interests: ≈ 3 a week')).toBeVisible();
    await press(page, 'Continue');
    await press(page, 'Not now');
    await expect.poll(async () => (await shownTitles(page)).length).toBeGreaterThan(3);
    await expect.poll(async () => (await saved()).interests).toHaveLength(1);

    await openPreferences(page);
    await expect(page.getByRole('button', { name: 'Epilepsy clinic' }).first()).toContainText(
      '≈ 1 a week',
    );
    await expect(page.getByText('About 3 articles a week')).toBeVisible();
    await expectAccessible(page);
  });

  it('leave room for the list at 320 by 568 in Dutch, whatever there is to say', async () => {
    const preferences = { ...STROKE, locale: 'nl', phaseIds: ['phase-3'] };
    const viewport = { width: 320, height: 568 };
    const { page } = await open({ preferences, path: '/settings/preferences' }, { viewport });
    const listHeight = async () => (await page.getByTestId('rows').boundingBox()).height;
    await page.getByRole('button', { name: /^Alle fasen toestaan/ }).waitFor();
    expect(await listHeight()).toBeGreaterThan(200);
    await choice(page, 'Epilepsiepoli').click();
    await page.getByText('Toegevoegd als extra interesse.').waitFor();
    expect(await listHeight()).toBeGreaterThan(200);
    await expect(page.getByRole('button', { name: 'Opslaan' })).toBeInViewport({ ratio: 1 });
  });
});
