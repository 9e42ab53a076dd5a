import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { LANCET } from '../../test/support/inventedRecords';
import { pipelineRig, RCT } from '../../test/support/pipelineRig';
import { writeMeta } from '../db/meta';
import { retagAfterUpgrade, tagsAreOutdated } from './catchUpTags';
import { correctArticle } from './correctArticle';

const classifier = vi.hoisted(() => ({ overrule: (classification, _input) => classification }));

vi.mock('../classify/createClassifier', async (original) => {
  const { createClassifier } = await original();
  return {
    createClassifier(catalog) {
      const classify = createClassifier(catalog);
      return (input) => classifier.overrule(classify(input), input);
    },
  };
});
const mend = () => (classifier.overrule = (classification) => classification);

it('counts a failure of the classifier, and tries the record again in the next run', async () => {
  const created = '2026-03-09';
  const rig = await pipelineRig([
    { pmid: '90000001', types: RCT, created, keywords: ['trouble'] },
    { pmid: '90000002', types: RCT, created, keywords: ['trouble'], journal: LANCET },
    { pmid: '90000003', types: RCT, created },
  ]);
  classifier.overrule = (classification, { keywords }) => {
    if (keywords.length > 0) throw new Error('A fault in a rule');
    return classification;
  };
  const designs = async () =>
    Object.fromEntries((await rig.articles()).map(({ pmid, designId }) => [pmid, designId]));

  expect(await rig.night('2026-03-10')).toMatchObject({ state: 'done', errors: 2 });
  expect(await designs()).toEqual({ 90000001: null, 90000003: 'rct' });

  mend();
  expect(await rig.night('2026-03-20')).toMatchObject({ errors: 0 });
  expect(await designs()).toEqual({ 90000001: 'rct', 90000002: 'rct', 90000003: 'rct' });
});

it('retags the store of an earlier release quietly, once, and keeps corrections', async () => {
  const rig = await pipelineRig();
  const { context } = rig;
  classifier.overrule = (found) => ({ ...found, designId: 'editorial', neurological: false });
  await rig.import([
    { pmid: '90000001', types: RCT },
    { pmid: '90000002', types: RCT },
    { pmid: '90000003', types: RCT, journal: LANCET },
  ]);
  await correctArticle(context, 'pmid:90000002', { designId: 'protocol' }, 'test');
  await context.store.write((tx) => writeMeta(tx, 'taggedBy', 'an earlier release'));
  const before = (await rig.versions()).length;

  mend();
  await retagAfterUpgrade(context);
  expect((await rig.articles()).map(({ designId }) => designId)).toEqual([
    'rct',
    'protocol',
    'rct',
  ]);
  expect((await rig.versions()).slice(before)).toMatchObject([{ quiet: 1 }, { quiet: 1 }]);
  expect(await tagsAreOutdated(context)).toBe(false);
});

it('joins the copies of one paper that an earlier release stored apart', async () => {
  const rig = await pipelineRig();
  const [title, doi] = ['Examplumab for focal seizures in adults', '10.5555/one'];
  await rig.import([
    { pmid: '90000001', title, doi },
    { pmid: '90000002', title: `${title} COPY`, doi },
    { pmid: '90000003', title, doi, authors: ['Replier B'] },
  ]);
  await rig.context.store.write(async (tx) => {
    const record = sql`replace(record, ' COPY', '')`;
    await tx.updateTable('sourceRecords').set({ titleKey: '', record }).execute();
    await writeMeta(tx, 'taggedBy', 'an earlier release');
  });

  await retagAfterUpgrade(rig.context);
  expect((await rig.articles()).map(({ mergedInto }) => mergedInto)).toEqual([null, 1, null]);
});
