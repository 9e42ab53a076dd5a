import { describe, expect, it, vi } from 'vitest';
import { loadSummaries, loadTeasers } from '../../src/articles/loadSummaries';
import { translationModels } from '../../src/health/translationModels';
import { summarizePending } from '../../src/summarize/summarizePending';
import { loadModel } from '../../src/summarize/translate/loadModel';
import { checkModels } from '../../src/summarize/translate/openModels';
import { translateBacklog, translateFindings } from '../../src/summarize/translateBacklog';
import { queueTranslations } from '../../src/summarize/translationQueue';
import { addArticles } from '../support/addArticles';
import { apertium, hasApertium } from '../support/apertium';
import { rowsOf } from '../support/pipelineRig';
import { testContext } from '../support/testContext';

vi.mock('../../src/summarize/translate/loadModel', async (original) => ({
  ...(await original()),
  loadModel: vi.fn(),
}));

/** With # for a number, so that the stand-ins of the masks pass through. */
const SPANISH = {
  'The treatment did not reduce the risk of death.':
    'El tratamiento no redujo el riesgo de muerte.',
  'Of # patients, #% had a headache.': 'De # pacientes, el #% tuvo dolor de cabeza.',
  'Side effects were more common with aspirin than with placebo.':
    'Los efectos secundarios fueron más comunes con aspirina que con placebo.',
  'The drug did not slow the progression of the disease.':
    'El medicamento no ralentizó la progresión de la enfermedad.',
  'Patients who had a stroke were older.':
    'Los pacientes que tuvieron un derrame cerebral eran mayores.',
  'To count falls.': 'Contar las caídas.',
  'Of # adults, #% fell.': 'De # adultos, el #% se cayó.',
  'Few fell.': 'Pocos se cayeron.',
  // It loses the "not".
  'The #% who ran did not fall.': 'El #% de los que corrieron se cayeron.',
  'Falls were rare.': 'Las caídas fueron raras.',
};

/** Installs a Spanish model that knows those sentences, and no Dutch one. Returns what it is asked. */
function install(changes = {}, files = 'aaaa') {
  const asked = [];
  const translate = async (texts) =>
    texts.map((text) => {
      asked.push(text);
      const numbers = text.match(/\d+/g) ?? [];
      const known = { ...SPANISH, ...changes }[text.replace(/\d+/g, '#')];
      return known?.replace(/#/g, () => numbers.shift()) ?? null;
    });
  loadModel.mockImplementation(async (name) => {
    if (name.endsWith('nl')) throw new Error('config.json was not found');
    return { translate, files, close: async () => {} };
  });
  return asked;
}

async function summarized(results = 'Of 1,200 adults, 4.5% fell.') {
  const context = await testContext({ DIGEST_TRANSLATE: 'on' });
  const abstract = [
    { label: 'AIM', text: 'To count falls.' },
    { label: 'RESULTS', text: results },
    { label: 'CONCLUSION', text: 'Falls were rare.' },
  ];
  await addArticles(context, [{ abstract }]);
  await context.store.write((tx) =>
    tx.updateTable('articles').set({ summaryStatus: 'pending' }).execute(),
  );
  await summarizePending(context);
  return context;
}

const spanishOf = async ({ store }) => (await loadSummaries(store.db, [1])).get(1).es;
const teaserOf = async ({ store }) => (await loadTeasers(store.db, [1], 'es')).get(1);

describe('a model', () => {
  it('translates once it has proved itself, and its files are recorded', async () => {
    install();
    const context = await summarized();
    expect((await translationModels(context)).map(({ state }) => state)).toEqual([
      'untried',
      'untried',
    ]);
    expect(await translateBacklog(context)).toMatchObject({ ready: 1, waiting: 1 });
    expect(await spanishOf(context)).toMatchObject({
      results: 'De 1\u00a0200 adultos, el 4,5% se cayó.',
      untranslated: [],
    });
    const rows = [...(await rowsOf(context, 'summaries')), ...(await rowsOf(context, 'findings'))];
    expect(rows.filter(({ lang }) => lang === 'es').map(({ model }) => model)).toEqual(
      Array(2).fill('Xenova/opus-mt-en-es@aaaa'),
    );
    expect(await translationModels(context)).toMatchObject([
      { lang: 'nl', state: 'unavailable', reason: expect.stringContaining('config.json was not') },
      { lang: 'es', state: 'ready', reason: null, files: 'aaaa' },
    ]);
  });

  it.each([
    ['loses a "not"', 'El medicamento ralentizó la progresión de la enfermedad.', 'negation'],
    ['gets past the guards', 'El fármaco no progresión lenta de la enfermedad hizo.', 'became'],
  ])('reaches no reader when its new files fail the test: it %s', async (_, wrong, cause) => {
    install();
    const context = await summarized();
    expect((await checkModels(context))[1].state).toBe('ready');
    install({ 'The drug did not slow the progression of the disease.': wrong }, 'bbbb');
    await translateFindings(context, { withinMs: 60_000 });
    const report = await translateBacklog(context);
    expect(report).toMatchObject({ ready: 0, waiting: 2, problem: expect.stringContaining(cause) });
    expect(await teaserOf(context)).toMatchObject({ lang: 'en', finding: { lang: 'en' } });
    expect((await translationModels(context))[1]).toMatchObject({ state: 'failed', files: 'bbbb' });
  });

  it('is refused when it is as poor as Apertium, which passes the guards', async ({ skip }) => {
    skip(!hasApertium, 'apertium-eng-spa is not installed');
    loadModel.mockResolvedValue({ translate: apertium, files: 'cccc', close: async () => {} });
    const [, spanish] = await checkModels(await testContext({ DIGEST_TRANSLATE: 'on' }));
    expect(spanish).toMatchObject({ state: 'failed', reason: expect.stringContaining('became') });
  });

  it('is not loaded when translation is off', async () => {
    loadModel.mockClear();
    const models = await checkModels(await testContext({ DIGEST_TRANSLATE: 'off' }));
    expect(models.map(({ state }) => state)).toEqual(['off', 'off']);
    expect(loadModel).not.toHaveBeenCalled();
  });
});

describe('a translation', () => {
  it('leaves only a rejected sentence in English, until it is asked again', async () => {
    install();
    const english = 'The 2.125% who ran did not fall.';
    const context = await summarized(`Few fell. ${english}`);
    await translateBacklog(context);
    expect(await spanishOf(context)).toMatchObject({
      results: `Pocos se cayeron. ${english}`,
      untranslated: [english],
    });
    install({ 'The #% who ran did not fall.': 'El #% de los que corrieron no se cayó.' });
    await context.store.write((tx) => queueTranslations(tx));
    await translateBacklog(context);
    expect((await spanishOf(context)).untranslated).toEqual([]);
  });

  it('is of the English that is stored', async () => {
    install();
    const context = await summarized();
    await context.store.write((tx) =>
      tx.updateTable('summaries').set({ results: 'Few fell.' }).execute(),
    );
    await translateBacklog(context);
    expect((await spanishOf(context)).results).toBe('Pocos se cayeron.');
  });
});

describe("the card's finding", () => {
  it('is translated ahead of the summary', async () => {
    const asked = install();
    const context = await summarized();
    await translateFindings(context, { articleIds: [1], withinMs: 60_000 });
    expect(await teaserOf(context)).toMatchObject({
      lang: 'en',
      finding: { lang: 'es', text: 'Las caídas fueron raras.' },
    });
    expect(asked).not.toContain('To count falls.');
  });

  it('stays English when the guards reject it', async () => {
    install({ 'Falls were rare.': 'Las caídas no fueron raras.' });
    const context = await summarized();
    await translateBacklog(context);
    expect(await teaserOf(context)).toMatchObject({ lang: 'es', finding: { lang: 'en' } });
  });

  it('gives way to the deadline, and keeps the queue', async () => {
    loadModel.mockImplementation(
      (_name, _place, signal) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
    );
    const context = await summarized();
    await translateFindings(context, { withinMs: 5 });
    expect(await rowsOf(context, 'translationQueue')).toHaveLength(2);
  });

  it('is not shown for a retracted article', async () => {
    const context = await summarized();
    await context.store.write((tx) => tx.updateTable('articles').set({ retracted: 1 }).execute());
    expect((await teaserOf(context)).finding).toBeNull();
  });
});
