import { expect, it } from 'vitest';
import { inventedRecords, LANCET } from '../../test/support/inventedRecords';
import { pipelineRig } from '../../test/support/pipelineRig';
import { journalFlags } from './journalFlags';

it('flags a journal for a week after it delivers far above its rhythm', async () => {
  const rig = await pipelineRig();
  const day = (created, count, first, more) =>
    inventedRecords(count, { created, abstract: [], ...more }, first);
  rig.context.setNow('2026-03-10T08:00:00Z');
  await rig.import([
    ...day('2026-02-01', 20, 90001000),
    ...day('2026-03-09', 160, 90002000),
    ...day('2026-02-01', 120, 90003000, { journal: LANCET }),
    ...day('2026-03-09', 160, 90004000, { journal: LANCET }),
  ]);
  expect(await journalFlags(rig.context, [])).toMatchObject([
    {
      journalId: 'neurology',
      kind: 'surge',
      message: expect.stringMatching(/160 records on 2026-03-09, against at most 20/),
    },
  ]);
  rig.context.setNow('2026-03-18T08:00:00Z');
  expect(await journalFlags(rig.context, [])).toEqual([]);
});
