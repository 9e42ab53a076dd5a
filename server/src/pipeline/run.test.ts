import { describe, expect, it } from 'vitest';
import { LANCET, NEUROLOGY } from '../../test/support/inventedRecords';
import {
  EPILEPSY,
  IMPATIENT,
  NOT_NEUROLOGICAL,
  pipelineRig,
  RCT,
  rowsOf,
} from '../../test/support/pipelineRig';
import { summarizerStandIn } from '../../test/support/summarizerStandIn';
import { unrecognisedJournals } from '../health/healthReport';
import { listRuns } from './runs/runHistory';
import { fetchBackIssues } from './run';

const on = (day, pmid, changes = {}) => ({
  pmid: `900000${pmid}`,
  created: `2026-${day}`,
  ...changes,
});
const backIssue = (day) => ({ quiet: 1, at: `2026-${day}T00:00:00.000Z` });
const news = (run) => ({ quiet: 0, at: run.startedAt, runId: run.id, mergedInto: null });

describe('windows', () => {
  it('fills 30 days quietly the first time, even after an import, and then brings news once', async () => {
    const rig = await pipelineRig([on('02-06', '01'), on('02-07', '02'), on('03-08', '03')]);
    await rig.import([]);
    expect(await rig.night('2026-03-09')).toMatchObject({
      state: 'done',
      date: '2026-03-09',
      fetched: 4,
      added: 2,
      errors: 0,
    });
    rig.sources.records.push(on('03-09', '04'));
    const runs = [];
    for (const day of [10, 11, 12]) runs.push(await rig.night(`2026-03-${day}`));
    expect(runs.map((run) => run.added)).toEqual([1, 0, 0]);
    expect(await rig.versions()).toMatchObject([
      backIssue('02-07'),
      backIssue('03-08'),
      news(runs[0]),
    ]);
  });

  it('makes up for three nights on which PubMed failed', async () => {
    const rig = await pipelineRig([on('03-08', '09')]);
    await rig.night('2026-03-09');
    rig.sources.records.push(on('03-09', '01', { sources: ['pubmed'] }));
    for (const [day, fault] of [
      [10, '503'],
      [11, 'error200'],
      [12, 'truncate'],
    ]) {
      rig.sources.faults.pubmed = fault;
      expect(await rig.night(`2026-03-${day}`)).toMatchObject({
        state: 'done',
        errors: 1,
        added: 0,
      });
    }
    rig.sources.faults = {};
    const run = await rig.night('2026-03-13');
    expect(run.details.sources.map(({ from }) => from)).toEqual(['2026-03-07', '2026-03-07']);
    expect(await rig.versions()).toMatchObject([backIssue('03-08'), news(run)]);
    expect((await rowsOf(rig.context, 'runs', 'id')).map((row) => row.sourcesDown)).toEqual([
      0, 1, 1, 1, 0,
    ]);
  });

  it('files a late arrival by the day it came, and keeps its publication date', async () => {
    const rig = await pipelineRig();
    await rig.night('2026-03-10');
    rig.sources.records.push(on('03-10', '01', { published: '2024-11-01' }));
    await rig.night('2026-03-11');
    expect(await rig.articles()).toMatchObject([
      { indexedAt: '2026-03-11T02:00:00.000Z', pubDate: '2024-11-01' },
    ]);
  });

  it("announces tonight's articles although the other source is having its first fill", async () => {
    const rig = await pipelineRig([on('03-01', '01', { sources: ['pubmed'] })], IMPATIENT);
    rig.sources.faults.pubmed = '503';
    await rig.night('2026-03-09');
    rig.sources.faults = {};
    rig.sources.records.push(on('03-09', '02'));
    const run = await rig.night('2026-03-10');
    expect(await rig.versions()).toMatchObject([news(run), backIssue('03-01')]);
  });

  it('takes what a widened window finds as back issues', async () => {
    const rig = await pipelineRig([on('01-20', '01')]);
    await rig.night('2026-03-09');
    rig.sources.records.push(on('03-09', '02'));
    const run = await rig.night('2026-03-10', { days: 60 });
    expect(await rig.versions()).toMatchObject([backIssue('01-20'), news(run)]);
  });

  it('recovers from a clock that was once far ahead', async () => {
    const rig = await pipelineRig([on('03-09', '01')]);
    await rig.night('2030-01-01');
    expect(await rig.night('2026-03-10')).toMatchObject({ added: 1 });
  });
});

describe('holes in one journal', () => {
  it('does not ask for an inactive journal, and fills its gap when it is active again', async () => {
    const rig = await pipelineRig();
    await rig.night('2026-01-10');
    await rig.editJournal('neurology', { active: false });
    rig.sources.records.push(on('01-15', '01'), on('03-09', '02'));
    rig.sources.requests.length = 0;
    await rig.night('2026-03-09');
    expect(rig.sources.requests.map(({ form }) => String(form)).join()).not.toMatch(
      /0401060|0028-3878/,
    );
    await rig.editJournal('neurology', { active: true });
    const run = await rig.night('2026-03-10');
    expect(await rig.versions()).toMatchObject([backIssue('01-15'), news(run)]);
  });

  it('flags a journal that PubMed does not know, and fills its gap later', async () => {
    const rig = await pipelineRig();
    await rig.night('2026-03-01');
    rig.sources.unknownNlmIds = [NEUROLOGY.nlmId];
    rig.sources.records.push(on('03-02', '01', { sources: ['pubmed'] }));
    await rig.night('2026-03-08');
    const { details, errors } = await rig.night('2026-03-09');
    expect(errors).toBe(0);
    expect(details.flags).toContainEqual(
      expect.objectContaining({ journalId: 'neurology', kind: 'unrecognised' }),
    );
    rig.sources.unknownNlmIds = [];
    await rig.night('2026-03-10');
    expect(await rig.versions()).toMatchObject([backIssue('03-02')]);
    expect(await unrecognisedJournals(rig.context)).toEqual([]);
  });

  it('reads 30 days of a journal that is newly listed, or whose id was mended', async () => {
    const lancet = on('03-09', '02', { journal: LANCET });
    const rig = await pipelineRig([on('02-20', '01', { sources: ['pubmed'] }), lancet]);
    await rig.editJournal('neurology', { nlmId: '9000001' });
    await rig.editJournal('lancet', { active: false });
    await rig.night('2026-03-09');
    await rig.editJournal('neurology', { nlmId: NEUROLOGY.nlmId });
    await rig.editJournal('lancet', { active: true });
    await rig.night('2026-03-10');
    expect(await rig.versions()).toMatchObject([backIssue('02-20'), backIssue('03-09')]);
  });

  it("fetches one journal's back issues without counting as a night", async () => {
    const rig = await pipelineRig([on('03-01', '01'), on('03-01', '02', { journal: LANCET })]);
    rig.context.setNow('2026-03-09T12:00:00Z');
    expect(await fetchBackIssues(rig.context, 'lancet')).toMatchObject({
      kind: 'backIssues',
      state: 'done',
      added: 1,
    });
    await rig.night('2026-03-10');
    expect(await rig.versions()).toMatchObject([backIssue('03-01'), backIssue('03-01')]);
  });

  it('recovers what was held back once the scope is all', async () => {
    const rig = await pipelineRig([on('03-01', '01', { journal: LANCET, ...NOT_NEUROLOGICAL })]);
    await rig.night('2026-03-09');
    await rig.editJournal('lancet', { scope: 'all' });
    await rig.night('2026-03-10');
    expect(await rig.versions()).toMatchObject([backIssue('03-01')]);
  });
});

describe('revisions', () => {
  it.each([0, 30])(
    'retags when MeSH arrives, admits what it shows neurological, and adds no old record (--days %i)',
    async (days) => {
      const records = [
        on('03-01', '01'),
        on('03-01', '02', { journal: LANCET, ...NOT_NEUROLOGICAL }),
      ];
      const rig = await pipelineRig([...records, on('01-01', '03')]);
      await rig.night('2026-03-09');
      for (const record of rig.sources.records)
        Object.assign(record, { revised: '2026-03-09', mesh: EPILEPSY, types: RCT });
      const run = await rig.night('2026-03-10', { days });
      expect(run.added).toBe(1);
      expect(await rig.versions()).toMatchObject([
        { articleId: 1, ...backIssue('03-01') },
        { articleId: 1, designId: 'rct', ...news(run) },
        { articleId: 2, ...news(run) },
      ]);
      expect(await rig.articles()).toMatchObject([
        { indexedAt: '2026-03-01T00:00:00.000Z' },
        { indexedAt: run.startedAt, sourceIds: '["pubmed","europepmc"]' },
      ]);
    },
  );
});

describe('the run', () => {
  it('fails when both sources are down, and keeps earlier days', async () => {
    const rig = await pipelineRig([on('03-01', '01')], IMPATIENT);
    await rig.night('2026-03-09');
    rig.sources.faults = { pubmed: '503', europepmc: 'error200' };
    expect(await rig.night('2026-03-10')).toMatchObject({ state: 'failed', errors: 2 });
    expect(await rig.articles()).toHaveLength(1);
    expect((await listRuns(rig.context, 5)).map((run) => run.state)).toEqual(['failed', 'done']);
  });

  it('refuses a second run, and lets an import wait its turn', async () => {
    const rig = await pipelineRig([on('03-01', '01')]);
    let second, imported;
    rig.sources.intercept = async () => {
      imported ??= rig.import([on('03-01', '02')]);
      second ??= await rig.night('2026-03-09').catch((error) => error);
    };
    await rig.night('2026-03-09');
    expect(second).toMatchObject({ code: 'conflict' });
    expect(await imported).toMatchObject({ state: 'done', added: 1 });
  });

  it("translates the night's own articles once the feed is up to date, and leaves a first fill", async () => {
    const rig = await pipelineRig([on('03-01', '01')], { DIGEST_TRANSLATE: 'on' });
    const standIn = summarizerStandIn();
    const states = [];
    const summarizer = {
      async summarize(...call) {
        if (call[2] !== 'en') states.push((await listRuns(rig.context, 1))[0].state);
        return standIn.summarize(...call);
      },
    };
    await rig.night('2026-03-09', { summarizer });
    rig.sources.records.push(on('03-09', '02'));
    await rig.night('2026-03-10', { summarizer });
    const summaries = await rowsOf(rig.context, 'summaries', 'articleId', 'lang');
    expect(summaries.map((row) => `${row.articleId} ${row.lang}`)).toEqual([
      '1 en',
      '2 en',
      '2 es',
      '2 nl',
    ]);
    expect(states).toEqual(['done', 'done']);
  });
});
