import { it } from 'vitest';
import { expect } from './support/browser';
import { openArticle } from './support/feed';
import { readerOf } from './support/feedReader';

it('an Undo takes back its own tap, and leaves a later one on the same interest', async () => {
  const terms = ['"Abel A"', '"Brink B"', 'study', 'tau'];
  const article = { title: 'A study', authors: ['Abel A', 'Brink B'] };
  const { page, api } = await readerOf([article], { terms });
  const followed = async () => (await api.get('/preferences')).body.terms.sort();
  await openArticle(page, 'A study');
  await page.getByRole('checkbox', { name: 'Follow Abel A' }).click();
  await page.getByRole('checkbox', { name: 'Follow Brink B' }).click();
  await expect.poll(followed).toEqual(['study', 'tau']);

  const toast = page.getByText('No longer following Abel A').locator('..');
  await toast.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(followed, { timeout: 5000 }).toEqual(['"Abel A"', 'study', 'tau']);
});
