import { expect, it, vi } from 'vitest';
import { LANCET } from '../../test/support/inventedRecords';
import { pipelineRig, RCT } from '../../test/support/pipelineRig';

vi.mock('../classify/createClassifier', async (original) => {
  const { createClassifier } = await original();
  return {
    createClassifier: (catalog) => (input) => {
      if (input.title === 'Trouble') throw new Error('A fault in a rule');
      return createClassifier(catalog)(input);
    },
  };
});

it('shows a record untagged when the classifier fails on it, and goes on', async () => {
  const rig = await pipelineRig();
  await rig.import([
    { title: 'Trouble', journal: LANCET, types: RCT },
    { pmid: '90000002', types: RCT },
  ]);
  expect(await rig.articles()).toMatchObject([{ designId: null }, { designId: 'rct' }]);
});
