import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { storeContents } from '../../../test/pipeline/storeContents';
import { inventedRecords, LANCET } from '../../../test/support/inventedRecords';
import {
  EPILEPSY,
  NOT_NEUROLOGICAL,
  pipelineRig,
  RCT,
  recordFile,
} from '../../../test/support/pipelineRig';
import { chunksOf } from '../../db/bulk';
import { THREAD_FROM_BYTES } from '../../sources/readAhead';
import { importFiles } from '../run';

const RECORDS = [
  ...inventedRecords(600),
  ...inventedRecords(5, { journal: LANCET, ...NOT_NEUROLOGICAL }, 90001000),
];

describe('a file that is large enough for threads', () => {
  it('gives the same store as small files do, also where a record merges with a richer one', async () => {
    const [large, small] = [
      [recordFile(RECORDS)],
      chunksOf(RECORDS, 250).map((some) => recordFile(some)),
    ];
    const threaded = (file) => statSync(file).size >= THREAD_FROM_BYTES;
    expect([large[0], small[0]].map(threaded)).toEqual([true, false]);
    const contents = [];
    for (const files of [large, small]) {
      const rig = await pipelineRig();
      await rig.import([{ mesh: EPILEPSY, types: RCT }], 'europepmc');
      expect(await importFiles(rig.context, files)).toMatchObject({
        state: 'done',
        added: 599,
        errors: 0,
      });
      contents.push(await storeContents(rig.context));
    }
    expect(contents[0].articles[0]).toMatchObject({ designId: 'rct' });
    expect(contents[0]).toEqual(contents[1]);
  });

  it('fails with the cause when it is cut off, and keeps the whole records before the cut', async () => {
    const rig = await pipelineRig();
    const file = recordFile(RECORDS);
    writeFileSync(file, readFileSync(file).subarray(0, -100));
    const run = await importFiles(rig.context, [file]);
    expect(run).toMatchObject({ state: 'failed', errors: 2, added: 600 });
    expect(run.details.files[0].failure).toContain(`Cannot read ${file}: `);
  });

  it('can be stopped, and completed by importing it again', async () => {
    const { context, articles } = await pipelineRig();
    const files = [recordFile(RECORDS)];
    const stopping = new AbortController();
    const options = {
      signal: stopping.signal,
      onProgress: () => stopping.abort(new Error('Enough')),
    };
    await expect(importFiles(context, files, options)).rejects.toThrow('Enough');
    expect(await importFiles(context, files)).toMatchObject({ state: 'done', added: 100 });
    expect((await articles()).filter((row) => row.summaryStatus === 'ready')).toHaveLength(600);
  });
});

describe('text that a database might refuse or alter', () => {
  it('is stored, and is not taken for a change when it comes again', async () => {
    const rig = await pipelineRig();
    const noise = Array.from({ length: 3000 }, (_, index) =>
      (index ** 3 % 46649).toString(36),
    ).join('');
    const odd = [
      { title: 'Seizures \u0000 in \ud83d sleep', doi: `10.5555/${noise}` },
      { pmid: '90000002', doi: '10.5555/a\u0000\ud83d' },
    ];
    expect(await rig.import(odd, 'europepmc')).toMatchObject({ state: 'done', added: 2 });
    const before = await rig.articles();
    await rig.import(odd, 'europepmc');
    expect(await rig.articles()).toEqual(before);
  });
});
