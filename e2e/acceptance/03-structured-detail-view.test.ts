import { it } from 'vitest';
import { expect, expectAccessible } from '../support/browser';
import { openedArticle } from '../support/openedArticle';

it('Acceptance check 3: Structured detail view', async () => {
  const { page, stored, block } = await openedArticle();
  expect(stored.summaryStatus).toBe('ready');

  await expect(block('Objective')).toContainText('To describe seizure outcomes in focal epilepsy.');
  await expect(block('Methods')).toContainText('We followed a cohort of 240 adults for 2 years.');
  await expect(block('Results')).toContainText('Seizures fell in 61% of patients (HR 0.72).');
  await expect(block('Conclusion')).toContainText('Most patients improved.');
  await expect(
    page.getByText('Summary of the article only – read the original; not clinical guidance.'),
  ).toBeInViewport();
  await page.getByRole('button', { name: 'Why this article' }).click();
  await expectAccessible(page);

  const opening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Open original' }).click();
  await expect(await opening).toHaveURL('https://doi.org/10.5555/invented.90000001');
});
