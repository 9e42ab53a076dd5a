import { pino } from 'pino';
import { it } from 'vitest';
import { englishSummarizer } from '../server/src/summarize/english/extractSummary';
import { translatingSummarizer } from '../server/src/summarize/translate/translatingSummarizer';
import { apertium, hasApertium } from '../server/test/support/apertium';
import { expect, expectAccessible } from './support/browser';
import { openedArticle } from './support/openedArticle';

it('shows real Spanish, with a damaged sentence in English and marked', async ({ skip }) => {
  skip(!hasApertium, 'apertium-eng-spa is not installed');
  const es = async (texts) =>
    (await apertium(texts)).map((text) => text.replace(/\d+ años/, '3 años'));
  const spanish = translatingSummarizer(
    { es, nl: async (texts) => texts.map(() => null) },
    pino({ enabled: false }),
  );
  const { page, block } = await openedArticle({
    summarize: (...call) => (call[2] === 'en' ? englishSummarizer : spanish).summarize(...call),
  });

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(block('Resultados')).toContainText(/61% de pacientes \(HR 0,72\)/);
  await expect(block('Métodos')).toContainText(
    '[EN] We followed a cohort of 240 adults for 2 years.',
  );
  await expectAccessible(page);
});
