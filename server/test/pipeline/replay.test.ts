import { expect, it, onTestFinished } from 'vitest';
import { fromJson } from '../../src/db/tables/columns';
import { runPipeline } from '../../src/pipeline/run';
import { rowsOf } from '../support/pipelineRig';
import { runCli } from '../support/runCli';
import { describeWithShared, sharedFile } from '../support/shared';
import { testContext } from '../support/testContext';

const NOTICE = /<PublicationType UI="D0(16425|16440|00075742)"/;

async function replayRig(size, settings = {}) {
  const { startReplay } = await import(sharedFile('tools/replay.mjs'));
  const replay = await startReplay(size);
  onTestFinished(replay.close);
  const context = await testContext({ ...replay.env, NCBI_API_KEY: 'replay', ...settings });
  const { journals } = await context.catalog();
  const neurology = journals.filter(({ category }) => category === 'neurology');
  const articles = () => rowsOf(context, 'articles', 'id');

  async function expectEveryArticleOnce() {
    const wanted = replay.released.filter(
      ({ journal, xml }) =>
        neurology.some(({ nlmId }) => nlmId === journal.nlmId) && !NOTICE.test(xml),
    );
    const stored = (await articles()).filter(({ journalId }) =>
      neurology.some(({ id }) => id === journalId),
    );
    expect(wanted.length).toBeGreaterThan(0);
    expect(stored.map(({ pmid, sourceIds }) => `${pmid} ${fromJson(sourceIds)}`).sort()).toEqual(
      wanted
        .map(
          ({ pmid, inPubmed, inEuropepmc }) =>
            `${pmid} ${[inPubmed && 'pubmed', inEuropepmc && 'europepmc'].filter(Boolean)}`,
        )
        .sort(),
    );
  }
  return { replay, context, articles, expectEveryArticleOnce };
}

describeWithShared('real records over both protocols', () => {
  it('stores each article once, through a first fill, a night, indexing and a retraction', async () => {
    const { replay, context, articles, expectEveryArticleOnce } = await replayRig({ perDay: 60 });
    const { code, stdout } = await runCli(context.settings, ['run', '--json']);
    expect([code, JSON.parse(stdout).errors]).toEqual([0, 0]);
    await expectEveryArticleOnce();
    const filled = await articles();
    expect(await runPipeline(context)).toMatchObject({ state: 'done', added: 0, errors: 0 });
    expect(await articles()).toEqual(filled);

    const { released } = replay.controls.night();
    const night = await runPipeline(context);
    await expectEveryArticleOnce();
    const beforeIndexing = await articles();
    const tonights = beforeIndexing.filter(({ indexedAt }) => indexedAt === night.startedAt);
    expect(tonights).toHaveLength(night.added);
    expect(released).toEqual(expect.arrayContaining(tonights.map(({ pmid }) => pmid)));

    replay.controls.index();
    const retracted = ['["pubmed"]', '["europepmc"]'].map(
      (only) =>
        filled.findLast(({ sourceIds, retracted }) => sourceIds === only && !retracted).pmid,
    );
    for (const pmid of retracted) replay.controls.retract(new URLSearchParams({ pmid }));
    const indexing = await runPipeline(context);
    await expectEveryArticleOnce();
    const indexed = await articles();
    expect(indexed.slice(0, beforeIndexing.length)).toMatchObject(
      beforeIndexing.map(({ pmid, indexedAt, retracted: was }) => ({
        indexedAt,
        retracted: retracted.includes(pmid) ? 1 : was,
      })),
    );
    const versions = await rowsOf(context, 'articleVersions');
    expect(
      versions.some(({ runId, articleId }) => runId === indexing.id && articleId <= filled.length),
    ).toBe(true);
    const records = await rowsOf(context, 'sourceRecords');
    const withMesh = new Set(
      replay.released.filter(({ xml }) => xml.includes('<MeshHeading>')).map(({ pmid }) => pmid),
    );
    expect(
      records.filter(
        ({ pmid, record }) => withMesh.has(pmid) && JSON.parse(record).mesh.length === 0,
      ),
    ).toEqual([]);
    expect(replay.controls.stats().notUnderstood).toEqual([]);
  });

  it('counts each fault of either source as an error, and makes up for it', async () => {
    const { replay, context, expectEveryArticleOnce } = await replayRig({ perDay: 10, days: 2 });
    const impatient = { ...context, config: { ...context.config, sourceTimeoutMs: 1000 } };
    for (const fault of ['503', 'error200', 'truncate', 'hang']) {
      replay.controls.night();
      Object.assign(replay.faults, { pubmed: fault, europepmc: fault });
      expect(await runPipeline(impatient), fault).toMatchObject({
        state: 'failed',
        errors: 2,
        added: 0,
      });
    }
    Object.assign(replay.faults, { pubmed: '503', europepmc: 'off' });
    expect(await runPipeline(context)).toMatchObject({ state: 'done', errors: 1 });
    Object.assign(replay.faults, { pubmed: 'off' });
    expect(await runPipeline(context)).toMatchObject({ state: 'done', errors: 0 });
    await expectEveryArticleOnce();
  });
});
