import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { expandTopics } from '../../../src/utils/matching/tags';
import { addArticles } from '../../test/support/addArticles';
import { curatedServer, labelsOf, optionIn } from '../../test/support/curating';
import { buildCatalog } from '../catalog/buildCatalog';
import { catalogProblems, completed } from '../catalog/catalogRules';
import { addOption, editOption } from '../catalog/editOptions';
import { fromKinds } from '../catalog/entries';
import { Refusal } from '../runtime/errors';

const TOPICS = '/admin/vocabulary/topic';
const NOBODY = { narrowed: 0, emptied: 0, widened: 0, keptMoved: 0 };
const feedIds = async (reader) => (await reader.get('/feed')).body.items.map(({ id }) => id).sort();
const childrenOf = async (curator, parent) =>
  (await curator.get(TOPICS)).body.items.filter((o) => o.parentId === parent).map(({ id }) => id);

describe('curating the vocabulary', () => {
  it("makes a General with a topic's first subspecialty, and keeps it last", async () => {
    const { curator } = await curatedServer();
    await curator.post(TOPICS, { id: 'palliative', labels: labelsOf('Palliative') });
    expect(await childrenOf(curator, 'palliative')).toEqual([]);
    const add = (id, more) =>
      curator.post(TOPICS, { id, parentId: 'palliative', labels: labelsOf(id), ...more });
    await add('a');
    await add('b');
    await add('c', { position: 2 });
    await curator.patch(`${TOPICS}/a`, { position: 99 });
    expect(await childrenOf(curator, 'palliative')).toEqual(['c', 'b', 'a', 'palliative-general']);
  });

  it('rewords one language, and the short label with it unless that is its own', async () => {
    const { curator, context } = await curatedServer();
    await curator.post(TOPICS, { id: 'x', labels: labelsOf('Old'), shortLabels: { es: 'Corto' } });
    await curator.patch(`${TOPICS}/x`, {
      labels: { nl: 'Nieuw', es: 'Nuevo' },
      synonyms: { nl: ['vers'] },
    });
    expect(await optionIn(context, 'x')).toMatchObject({
      labels: { nl: 'Nieuw', en: 'Old', es: 'Nuevo' },
      shortLabels: { nl: 'Nieuw', en: 'Old', es: 'Corto' },
      synonyms: { nl: ['vers'], en: [], es: [] },
    });
  });

  it('retires without touching a selection or widening a feed, and counts the readers', async () => {
    const { curator, context, readerOf } = await curatedServer();
    const [rct] = await addArticles(context, [{ designId: 'rct' }, { designId: 'cohort' }, {}]);
    const only = await readerOf({ designIds: ['rct'] });
    await readerOf({ designIds: ['rct', 'cohort'] });
    await readerOf({ designIds: ['cohort'] });
    const before = (await only.get('/preferences')).body;
    const retire = (query = '') =>
      curator.patch(`/admin/vocabulary/design/rct${query}`, { active: false });

    expect((await retire('?dryRun=true')).body).toMatchObject({
      applied: false,
      readers: { ...NOBODY, narrowed: 2, emptied: 1 },
    });
    expect((await optionIn(context, 'rct')).active).toBe(true);
    await retire();
    expect((await only.get('/preferences')).body).toEqual(before);
    expect(await feedIds(only)).toEqual([rct]);
    const offered = (await context.catalog()).startingPoints.flatMap((p) => p.selection.designIds);
    expect(offered).not.toContain('rct');
  });

  it('merges articles and readers into the other option, and can undo that', async () => {
    const { curator, context, readerOf } = await curatedServer();
    const ids = await addArticles(context, [{ topicIds: ['tics'] }, { topicIds: ['tremor'] }]);
    const reader = await readerOf({ topicIds: ['tics'] });
    await readerOf({ topicIds: ['movement'] });
    const { body } = await curator.patch(`${TOPICS}/tics`, { mergedInto: 'tremor' });
    expect(body.readers).toEqual({ ...NOBODY, widened: 1 });
    expect((await reader.get('/preferences')).body.topicIds).toEqual(['tics']);
    expect(await feedIds(reader)).toEqual(ids);
    await curator.patch(`${TOPICS}/tics`, { active: true });
    expect(await feedIds(reader)).toEqual([ids[0]]);
  });

  it('keeps a moved subspecialty in the feed of a reader who ticked its old topic', async () => {
    const { curator, context, readerOf } = await curatedServer();
    const ids = await addArticles(context, [{ topicIds: ['ataxia'] }]);
    const reader = await readerOf({ topicIds: ['movement'] });
    await readerOf({ topicIds: ['neurogenetics'] });
    const { body } = await curator.patch(`${TOPICS}/ataxia`, { parentId: 'neurogenetics' });
    expect(body.readers).toEqual({ ...NOBODY, keptMoved: 1, widened: 1 });
    expect((await reader.get('/preferences')).body).toMatchObject({
      topicIds: ['movement', 'ataxia'],
      version: 2,
    });
    expect(await feedIds(reader)).toEqual(ids);
  });

  it('refuses each edit that would break the tree, and changes nothing', async () => {
    const { curator, context } = await curatedServer();
    await curator.patch(`${TOPICS}/tics`, { active: false });
    await curator.post(TOPICS, { id: 'lone', labels: labelsOf('Lone') });
    const before = await context.catalog();
    for (const [path, patch, cause] of [
      ['topic/lone', { parentId: 'lone' }, /beneath itself/],
      ['topic/stroke', { parentId: 'tia' }, /still has subspecialties/],
      ['topic/lone', { parentId: 'tia' }, /three levels deep/],
      ['topic/tia', { parentId: 'nothing' }, /no topic "nothing"/],
      ['topic/tia', { mergedInto: 'tia' }, /into itself/],
      ['topic/tia', { mergedInto: 'rct' }, /no topic "rct"/],
      ['topic/tia', { mergedInto: 'tics' }, /tics is retired/],
      ['topic/stroke', { mergedInto: 'epilepsy' }, /still has subspecialties/],
      ['topic/stroke', { active: false }, /still has subspecialties/],
      ['topic/stroke-general', { active: false }, /stays with its topic/],
      ['design/rct', { parentId: 'cohort' }, /only topics/],
      ['topic/lone', { explanations: { en: 'One only.' } }, /all three languages/],
    ]) {
      const { body } = await curator.patch(`/admin/vocabulary/${path}`, patch);
      expect(body.message, path).toMatch(cause);
    }
    expect((await curator.post(TOPICS, { id: 'tia', labels: labelsOf('x') })).status).toBe(409);
    expect(await context.catalog()).toBe(before);
  });

  it('leaves every stored tag a place in a two-level tree, after any accepted edits', () => {
    const id = fc.constantFrom('a', 'b', 'c', 'd', 'a-general', 'b-general');
    const patch = fc.oneof(
      fc.record({ parentId: fc.option(id) }),
      fc.record({ mergedInto: id }),
      fc.record({ active: fc.boolean() }),
      fc.record({ position: fc.integer({ min: 1, max: 4 }) }),
    );
    const start = ['a', 'b', 'c', 'd'].reduce(
      (entries, id) => addOption(entries, 'topic', { id, labels: labelsOf(id) }),
      fromKinds({ group: [{ id: 'topic', labels: {}, order: 0 }], topic: [] }),
    );
    fc.assert(
      fc.property(fc.array(fc.tuple(id, patch), { minLength: 10, maxLength: 40 }), (edits) => {
        let entries = start;
        for (const edit of edits) {
          try {
            const next = completed(editOption(entries, 'topic', ...edit));
            if (catalogProblems(next).length === 0) entries = next;
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
        }
        const catalog = buildCatalog(entries);
        expect(catalog.options).toHaveLength(entries.options.topic.length);
        for (const option of catalog.options) {
          const tags = expandTopics([option.id], catalog).map((tag) =>
            entries.options.topic.find((o) => o.id === tag),
          );
          expect(tags.filter((tag) => !tag.parentId)).toHaveLength(1);
          if (option.active) expect(tags.every((tag) => tag.active)).toBe(true);
        }
      }),
      { numRuns: 300 },
    );
  });
});
