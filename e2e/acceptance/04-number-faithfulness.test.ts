import { it } from 'vitest';
import { summarizerStandIn } from '../../server/test/support/summarizerStandIn';
import { expect, expectAccessible } from '../support/browser';
import { openedArticle } from '../support/openedArticle';

it('Acceptance check 4: Number faithfulness', async () => {
  const summarizer = summarizerStandIn({ alter: (text) => text.replace('HR 0.72', 'HR 0.62') });
  const { page, stored, block } = await openedArticle(summarizer);

  expect(summarizer.calls.map(({ lang }) => lang)).toEqual(['en', 'en']);
  expect(stored.summaryStatus).toBe('blocked');
  await expect(page.getByText('Summary unavailable.')).toBeVisible();
  await expect(block('RESULTS')).toContainText('Seizures fell in 61% of patients (HR 0.72).');
  await expect(page.getByText('0.62')).toHaveCount(0);
  await expectAccessible(page);
});
