import { describe, expect, it, onTestFinished } from 'vitest';
import { temporaryFolder } from '../../../test/support/testContext';
import { loadEngine } from './loadEngine';
import { translateSentences } from './translateSentences';

const folder = process.env.TEST_MODEL_DIR;
const never = new AbortController().signal;

it('names the file that a folder lacks', async () => {
  const place = { folder: temporaryFolder(), download: false };
  await expect(loadEngine('Xenova/opus-mt-en-nl', place, never)).rejects.toThrow(
    /opus-mt-en-nl.config\.json|is not installed/,
  );
});

describe.skipIf(!folder)(
  'a real model (skipped unless TEST_MODEL_DIR names a folder of models)',
  () => {
    it.each(['nl', 'es'])('translates a batch into %s with its numbers and names', async (lang) => {
      const { engine, close } = await loadEngine(
        `Xenova/opus-mt-en-${lang}`,
        { folder, download: false },
        never,
      );
      onTestFinished(close);
      const english = [
        'The treatment was safe.',
        'In the DAWN group, 1,234 patients received lecanemab for 18 months (HR 0.72; 95% CI 0.55 to 0.94).',
      ];
      const { sentences } = await translateSentences(engine, english, lang, 1);
      expect(sentences[0]).not.toMatch(/treatment/);
      // The short one must not run on while the long one is being finished.
      expect(sentences[0].split(' ').length).toBeLessThan(8);
      expect(sentences[1]).toMatch(/DAWN.* 1.234 .*\(HR 0,72; 95% (BI|IC) 0,55 (tot|a) 0,94\)/);
      expect(sentences[1]).toMatch(/lecanemab/i);
    });
  },
);
