import { it } from 'vitest';
import { STAND_IN_LEAD, summarizerStandIn } from '../../server/test/support/summarizerStandIn';
import { expect, expectAccessible } from '../support/browser';
import { openedArticle } from '../support/openedArticle';

it('Acceptance check 5: Language switch with a missing language', async () => {
  const { page, block } = await openedArticle(summarizerStandIn({ missing: ['nl'] }));
  const note = page.getByText('Not yet available in your language.');

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(block('Resultados')).toContainText(STAND_IN_LEAD.es);
  await expect(page.getByText('Machine-translated from English')).toBeVisible();
  await expect(note).toBeHidden();

  await page.getByRole('radio', { name: 'Nederlands' }).click();
  await expect(note).toBeVisible();
  await expect(block('Results')).toHaveText('ResultsSeizures fell in 61% of patients (HR 0.72).');
  await expectAccessible(page);
});
