import { describe, expect, it, vi } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import {
  EDITOR,
  importText,
  journalIn,
  labelsOf,
  optionIn,
  PLOS_ONE,
} from '../../test/support/curating';
import { testContext } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';
import { editJournal } from '../admin/editJournals';
import { editVocabulary } from '../admin/editVocabulary';
import { applySeed } from './applySeed';
import { listChanges } from './changeLog';
import { seedCatalog } from './seed/parseSeed';
import { readSeedFiles } from './seed/seedFiles';

/** Applies the shipped seed with changes, and gives the warnings that were logged. */
async function reseed(context, change) {
  const lists = Object.fromEntries(
    Object.entries(readSeedFiles()).map(([name, bytes]) => [name, JSON.parse(bytes.toString())]),
  );
  change(lists, (name, id) => lists[name].find((entry) => entry.id === id));
  const files = Object.entries(lists).map(([name, list]) => [
    name,
    Buffer.from(JSON.stringify(list)),
  ]);
  const log = { info: vi.fn(), warn: vi.fn() };
  await applySeed({ ...context, log }, Object.fromEntries(files));
  return log.warn.mock.calls.flat();
}

const { nlmId, issn } = PLOS_ONE;
const plos = { id: 'plos', nlmId, issn, title: 'PLOS ONE', category: 'general', reason: 'Broad.' };

describe('applySeed', () => {
  it('offers a new group that has nothing but seed entries', async () => {
    const context = await testContext();
    const labels = { nl: 'Kinderen', en: 'Children', es: 'Niños' };
    await reseed(context, ({ groups, vocabulary }) => {
      groups.push({ id: 'age', labels });
      vocabulary.push(...['children', 'adults'].map((id) => ({ groupId: 'age', id, labels })));
    });
    const [children] = await addArticles(context, [{ moreTags: { age: ['children'] } }, {}]);
    const reader = await (await testServer({}, context)).signUp();
    expect((await reader.get('/filters')).body.groups.at(-1)).toMatchObject({ id: 'age' });
    await reader.put('/preferences', { ageIds: ['children'] });
    expect((await reader.get('/feed')).body.items).toMatchObject([{ id: children }]);
  });

  it('fills a fresh store with the seed, and writes nothing while the files stay the same', async () => {
    const context = await testContext();
    expect(await context.catalog()).toEqual(seedCatalog());
    const write = vi.spyOn(context.store, 'write');
    await applySeed(context);
    expect(write).not.toHaveBeenCalled();
  });

  it('adds what is new and updates what no curator touched, in the log as "seed"', async () => {
    const context = await testContext();
    await editJournal(context, EDITOR, 'brain', { tier: 3, active: false });
    const warnings = await reseed(context, ({ journals }, find) => {
      journals.push(plos);
      Object.assign(find('journals', 'brain'), { tier: 2, reason: 'A newer reason.' });
    });
    expect(await journalIn(context, 'plos')).toMatchObject({
      scope: 'neurology-only',
      active: true,
    });
    expect(await journalIn(context, 'brain')).toMatchObject({
      tier: 3,
      active: false,
      reason: 'A newer reason.',
    });
    expect(warnings).toEqual(["The seed's tier of journal brain gave way to a curator's edit"]);
    const [change] = await listChanges(context.store.db, { subjectId: 'brain', limit: 1 });
    expect([change.who, change.after]).toEqual(['seed', { reason: 'A newer reason.' }]);
  });

  it('keeps an edit even after a seed has passed through the same value', async () => {
    const context = await testContext();
    await editJournal(context, EDITOR, 'brain', { tier: 2 });
    await reseed(context, (_, find) => (find('journals', 'brain').tier = 2));
    await applySeed(context);
    expect((await journalIn(context, 'brain')).tier).toBe(2);
  });

  it('merges languages and lists one by one, and brings back nothing that a curator removed', async () => {
    const context = await testContext();
    await editVocabulary(
      context,
      EDITOR,
      { group: 'topic', id: 'tia' },
      { labels: { nl: 'Eigen naam' } },
    );
    await editJournal(context, EDITOR, 'n-engl-j-med', { shortNames: ['The Journal'] });
    await reseed(context, (_, find) => {
      find('vocabulary', 'tia').labels = labelsOf('Newer');
      find('journals', 'n-engl-j-med').shortNames.push('New England');
    });
    expect((await optionIn(context, 'tia')).labels).toEqual({
      nl: 'Eigen naam',
      en: 'Newer',
      es: 'Newer',
    });
    expect((await journalIn(context, 'n-engl-j-med')).shortNames).toEqual([
      'The Journal',
      'New England',
    ]);
  });

  it('recognises a journal that a curator added under another id, and fills its blanks', async () => {
    const context = await testContext();
    await importText(context, `nlmId,title,issn,category\n${nlmId},Our name,${issn},related`);
    await reseed(context, ({ journals }) => journals.push(plos));
    expect((await context.catalog()).journals.filter((one) => one.nlmId === nlmId)).toMatchObject([
      { id: 'our-name', title: 'Our name', category: 'related', reason: 'Broad.' },
    ]);
  });

  it("adds a journal whose id a curator gave to another one, beside the curator's", async () => {
    const context = await testContext();
    await importText(
      context,
      'id,nlmId,title,issn,category\nplos,0417615,Pediatrics,0003-9888,related',
    );
    await reseed(context, ({ journals }) => journals.push(plos));
    await reseed(context, ({ journals }) => journals.push({ ...plos, tier: 2 }));
    expect(await journalIn(context, 'plos')).toMatchObject({
      nlmId: '0417615',
      issns: ['0003-9888'],
    });
    expect(await journalIn(context, `plos-${nlmId}`)).toMatchObject({ nlmId, tier: 2 });
  });

  it('remembers the old record of a journal that the seed moved, through later seeds', async () => {
    const context = await testContext();
    for (const tier of [1, 2]) {
      await reseed(context, (_, find) =>
        Object.assign(find('journals', 'brain'), { nlmId: '109999999', tier }),
      );
    }
    expect(await journalIn(context, 'brain')).toMatchObject({
      nlmId: '109999999',
      formerNlmIds: ['0372537'],
      tier: 2,
    });
  });

  it("leaves out only what does not fit the curator's tree, and says so", async () => {
    const context = await testContext();
    await editVocabulary(context, EDITOR, { group: 'topic', id: 'tremor' }, { parentId: null });
    await editVocabulary(context, EDITOR, { group: 'topic', id: 'tics' }, { active: false });
    const warnings = await reseed(context, ({ vocabulary, journals }, find) => {
      journals.push(plos);
      delete find('vocabulary', 'tics').parentId;
      vocabulary.push({
        id: 'tourette',
        groupId: 'topic',
        parentId: 'tics',
        labels: labelsOf('Tourette'),
      });
    });
    expect(warnings).toContain(
      "The seed's topic tourette was left out: tourette would be active beneath retired tics",
    );
    expect(await journalIn(context, 'plos')).toBeDefined();
    expect((await optionIn(context, 'tremor')).parentId).toBeNull();
  });

  it('keeps a journal that the seed dropped, but withdraws a dropped starting point', async () => {
    const context = await testContext();
    await reseed(context, (lists) => {
      lists.journals = lists.journals.filter(({ id }) => id !== 'cortex');
      lists.startingPoints.shift();
    });
    expect((await journalIn(context, 'cortex')).active).toBe(true);
    expect((await context.catalog()).startingPoints[0].id).toBe('resident-essentials');
  });

  it.each([
    [
      (find) => (find('journals', 'brain').issn = '0006-8951'),
      /journals.json, entry brain: issn: .*check digit/,
    ],
    [(find) => (find('journals', 'brain').teir = 1), /entry brain.*teir/],
    [
      (find) => (find('journals', 'cortex').nlmId = '0372537'),
      /NLM id 0372537 cannot belong to both/,
    ],
    [(find) => (find('journals', 'cortex').id = 'brain'), /journal brain is there twice/],
    [(find) => (find('vocabulary', 'tia').parentId = 'strok'), /no topic "strok"/],
    [
      (find) => (find('startingPoints', 'stroke').selection.topicIds = ['x']),
      /stroke names unknown x/,
    ],
  ])(
    'refuses a faulty seed by naming the fault, and changes nothing (%#)',
    async (spoil, cause) => {
      const context = await testContext();
      const before = await context.catalog();
      await expect(reseed(context, (_, find) => spoil(find))).rejects.toThrow(cause);
      expect(await context.catalog()).toBe(before);
    },
  );
});
