import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runPipeline } from '../../src/pipeline/run';
import { addDays, isoDay } from '../../src/runtime/time';
import { addSubscribers } from '../support/addSubscribers';
import { inventedRecords, LANCET } from '../support/inventedRecords';
import { EPILEPSY, NOT_NEUROLOGICAL, pipelineRig, RCT, rowsOf } from '../support/pipelineRig';
import { runCli } from '../support/runCli';
import { storeContents } from './storeContents';

const KILLS_PER_SCENARIO = 10;
const EVERYTHING = { topicIds: [], designIds: [], phaseIds: [], journalIds: [] };
const KILLER = new URL('killAtWrite.mjs', import.meta.url).href;
const [LAST_WEEK, YESTERDAY] = [-7, -1].map((days) => isoDay(addDays(new Date(), days)));

const earlier = (changes = {}) => [
  ...inventedRecords(4, { created: LAST_WEEK, ...changes }),
  { pmid: '90000010', created: LAST_WEEK, journal: LANCET, ...NOT_NEUROLOGICAL, ...changes },
];
const tonight = [
  ...inventedRecords(210, { created: YESTERDAY, sources: ['pubmed'] }, 90001000),
  ...inventedRecords(3, { created: YESTERDAY }, 90002000),
  { pmid: null, pmcid: 'PMC1', created: YESTERDAY, sources: ['europepmc'] },
  {
    pmid: '90003000',
    created: YESTERDAY,
    types: [['D016440', 'Retraction Notice']],
    links: [['RetractionOf', '90000001']],
  },
];

const SCENARIOS = {
  'a first fill': () => pipelineRig([...earlier(), ...tonight]),
  'an ordinary night': async () => {
    const rig = await pipelineRig(earlier());
    await runPipeline(rig.context);
    await addSubscribers(rig.context, [EVERYTHING]);
    rig.sources.records = [
      ...earlier({ revised: YESTERDAY, mesh: EPILEPSY, types: RCT }),
      ...tonight,
    ];
    return rig;
  },
};

const runUntilWrite = ({ context }, point) =>
  runCli(
    { ...context.settings, NODE_OPTIONS: `--import=${KILLER}`, KILL_AT_WRITE: String(point) },
    ['run'],
  );

describe.each(Object.entries(SCENARIOS))('SIGKILL during %s', (name, prepare) => {
  it(`at ${KILLS_PER_SCENARIO} points ends in the same store as an undisturbed run`, async () => {
    const undisturbed = await prepare();
    const { code, stderr } = await runUntilWrite(undisturbed, 0);
    expect(code, stderr).toBe(0);
    const writes = Number(/writes: (\d+)/.exec(stderr)[1]);
    const expected = await storeContents(undisturbed.context);
    const added = async ({ context }) =>
      (await rowsOf(context, 'runs')).reduce((sum, run) => sum + run.added, 0);
    expect(await added(undisturbed)).toBe(expected.articles.length);

    // One seeded point in each tenth of the run.
    const offsets = fc.sample(fc.noBias(fc.nat(999)), {
      numRuns: KILLS_PER_SCENARIO,
      seed: name.length,
    });
    await Promise.all(
      offsets.map(async (offset, tenth) => {
        const point = 1 + Math.floor(((tenth + offset / 1000) * writes) / KILLS_PER_SCENARIO);
        const rig = await prepare();
        expect((await runUntilWrite(rig, point)).code, `write ${point}`).toBeNull();
        expect(await runPipeline(rig.context)).toMatchObject({ state: 'done', errors: 0 });
        expect(await storeContents(rig.context), `write ${point} of ${writes}`).toEqual(expected);
        expect(await added(rig)).toBe(expected.articles.length);
      }),
    );
  });
});
