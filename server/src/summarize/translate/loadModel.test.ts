import { describe, expect, it, onTestFinished } from 'vitest';
import { temporaryFolder, testContext } from '../../../test/support/testContext';
import { loadModel, NoRuntime } from './loadModel';
import { checkModels } from './openModels';
import { translateSentences } from './translateSentences';

const folder = process.env.TEST_MODEL_DIR;
const never = new AbortController().signal;
const hasRuntime = await import('@huggingface/transformers').then(Boolean, () => false);

it('names the file that a folder lacks', async ({ skip }) => {
  skip(!hasRuntime, '@huggingface/transformers is not installed');
  const place = { folder: temporaryFolder(), download: false };
  await expect(loadModel('Xenova/opus-mt-en-nl', place, never)).rejects.toThrow(
    /opus-mt-en-nl.config\.json/,
  );
});

it('advises installing again only where that can help', () => {
  const cause = new Error('Cannot find module');
  expect(new NoRuntime(cause, 'linux x64').message).toMatch(/Cannot find module.*Install again/);
  expect(new NoRuntime(cause, 'darwin x64').message).toMatch(/does not exist for darwin x64/);
  expect(new NoRuntime(cause, 'darwin x64').message).not.toMatch(/install/i);
});

describe.skipIf(!folder)('real models (skipped unless TEST_MODEL_DIR names their folder)', () => {
  it('pass their test', async () => {
    const context = await testContext({ DIGEST_TRANSLATE: 'on', DIGEST_MODEL_DIR: folder });
    expect((await checkModels(context)).map(({ reason }) => reason)).toEqual([null, null]);
  });

  it.each(['nl', 'es'])('translate a batch into %s with its numbers and names', async (lang) => {
    const place = { folder, download: false };
    const { translate, close } = await loadModel(`Xenova/opus-mt-en-${lang}`, place, never);
    onTestFinished(close);
    const english = [
      'The treatment was safe.',
      'In the DAWN group, 1,234 patients received lecanemab for 18 months (HR 0.72; 95% CI 0.55 to 0.94).',
    ];
    const [short, long] = await translateSentences(translate, english, lang, 1);
    // The short one must not run on while the long one is being finished.
    expect(short.result.split(' ').length).toBeLessThan(8);
    expect(long.result).toMatch(/DAWN.* 1.234 .*\(HR 0,72; 95% (BI|IC) 0,55 (tot|a) 0,94\)/);
    expect(long.result).toMatch(/lecanemab/i);
  });
});
