import { writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { markRestored } from '../../src/backup/backup';
import { writeMeta } from '../../src/db/meta';
import { feedStatus } from '../../src/feed/feedStatus';
import { importFiles } from '../../src/pipeline/run';
import { describeRun } from '../../src/pipeline/runs/describeRun';
import { inventedRecords } from '../support/inventedRecords';
import { editJournals, pipelineRig, recordFile, rowsOf } from '../support/pipelineRig';
import { pubmedXml } from '../support/pubmedXml';
import { testServer } from '../support/testServer';

const day = (number) => new Date(Date.UTC(2026, 2, number)).toISOString().slice(0, 10);
const pubmedOf = (run) => run.details.sources.find(({ source }) => source === 'pubmed');
const statusOf = async ({ context }) => (await feedStatus(context)).state;

/** A store that was filled on 9 March, and `count` records of that day in just one source. */
async function filledRig(count, source = 'pubmed') {
  const rig = await pipelineRig([{ pmid: '1', created: day(8) }]);
  await rig.night(day(9));
  const add = (number, on, first) =>
    rig.sources.records.push(
      ...inventedRecords(number, { created: day(on), sources: [source] }, first),
    );
  add(count, 9, 100);
  const news = async () => (await rig.versions()).filter(({ quiet }) => !quiet).length;
  /** Each of these nights also brings one record, so that windows can move on. */
  async function nights(first, last) {
    let run;
    for (let number = first; number <= last; number += 1) {
      add(1, number - 1, 1000 + number);
      run = await rig.night(day(number));
    }
    return run;
  }
  return { ...rig, news, nights };
}

describe('records that do not come', () => {
  it.each(['omitted', 'damaged'])(
    'asks for %s ones until they do, and they are news',
    async (kind) => {
      const rig = await filledRig(20);
      rig.sources[kind] = ['100', '101', '102', '103', '104'];
      const first = await rig.nights(10, 10);
      expect(first).toMatchObject({ state: 'done', added: 16, errors: 5 });
      expect(describeRun(first)).toContain('Record 104 ');
      const later = await rig.nights(11, 30);
      expect([later.errors, pubmedOf(later)]).toMatchObject([0, { from: day(27), awaited: 5 }]);
      rig.sources[kind] = [];
      expect(pubmedOf(await rig.nights(31, 31))).toMatchObject({ awaited: 0 });
      expect(await rig.news()).toBe(20 + 22);
    },
  );

  it('asks again for a revision, which may be a retraction', async () => {
    const rig = await filledRig(1);
    await rig.nights(10, 14);
    Object.assign(rig.sources.records[1], {
      revised: day(14),
      types: [['D016441', 'Retracted Publication']],
    });
    rig.sources.omitted = ['100'];
    await rig.nights(15, 20);
    rig.sources.omitted = [];
    await rig.nights(21, 21);
    expect(await rig.article('100')).toMatchObject({ retracted: 1 });
  });

  it('stops asking once the search has also dropped a record, and a week has passed', async () => {
    const rig = await filledRig(3);
    rig.sources.omitted = ['100'];
    await rig.nights(10, 10);
    rig.sources.records.splice(1, 1);
    expect(pubmedOf(await rig.nights(11, 16)).awaited).toBe(1);
    rig.sources.faults.pubmed = 'empty';
    expect(pubmedOf(await rig.nights(17, 19)).awaited).toBe(1);
    rig.sources.faults = {};
    expect(pubmedOf(await rig.nights(20, 20)).awaited).toBe(0);
  });

  it.each([
    ['europepmc', 'short', 1],
    ['europepmc', 'empty', 0],
    ['pubmed', 'unknownField', 1],
    ['pubmed', 'empty', 0],
    ['pubmed', '400', 1],
  ])('loses nothing to a week in which %s answers %s', async (source, fault, errors) => {
    const rig = await filledRig(28, source);
    rig.sources.faults[source] = fault;
    expect(await rig.nights(10, 16)).toMatchObject({ state: 'done', errors });
    rig.sources.faults = {};
    await rig.nights(17, 17);
    expect(await rig.news()).toBe(28 + 8);
  });

  it('searches the days of a small shortfall for a month, and then lets them go', async () => {
    const rig = await filledRig(0, 'europepmc');
    const phantom = JSON.stringify({ hitCount: 2, resultList: { result: [{ id: '7' }] } });
    rig.sources.intercept = ({ form }) =>
      form.get('query')?.includes('UPDATE_DATE') && { body: phantom };
    const startOf = (run) => run.details.sources.find(({ source }) => source === 'europepmc').from;
    expect(startOf(await rig.nights(10, 20))).toBe(day(7));
    expect(startOf(await rig.nights(49, 50))).toBe(day(19));
  });

  it('fails a source that recognises none of the journals', async () => {
    const rig = await filledRig(1);
    rig.sources.unknownNlmIds = (await rig.context.catalog()).journals.map(({ nlmId }) => nlmId);
    expect(pubmedOf(await rig.nights(10, 14)).failure).toContain('recognises none');
    rig.sources.unknownNlmIds = [];
    await rig.nights(15, 15);
    expect(await rig.news()).toBe(1 + 6);
  });

  it('shows a source that has had no hits for three days as a fault', async () => {
    const rig = await pipelineRig([{ pmid: '1', created: day(8) }]);
    await editJournals(rig.context, () => ({ active: true }));
    await rig.night(day(9));
    rig.sources.faults.europepmc = 'empty';
    const errors = [];
    for (const number of [10, 11, 12]) {
      rig.sources.records.push({ pmid: String(number), created: day(number - 1) });
      errors.push((await rig.night(day(number))).errors);
    }
    expect([errors, await statusOf(rig)]).toEqual([[0, 0, 1], 'partial']);
    expect(describeRun(await rig.night(day(12)))).toContain(`no new record from ${day(9)} on`);
  });
});

describe('a wrong clock', () => {
  it('loses no day to nights that were 30 days ahead, and takes their dates back', async () => {
    const rig = await filledRig(2);
    for (const number of [10, 11, 12, 13]) {
      rig.sources.records.push({ pmid: String(number), created: day(number - 1) });
      await rig.night(day(number + 30));
    }
    rig.context.setNow(`${day(14)}T01:00Z`);
    expect(await statusOf(rig)).toBe('overdue');
    const run = await rig.nights(14, 14);
    expect(await rig.news()).toBe(2 + 4 + 1);
    const dates = [
      ...(await rig.articles()).map((row) => row.indexedAt),
      ...(await rig.versions()).map((row) => row.at),
    ];
    expect(dates.toSorted().at(-1)).toBe(run.startedAt);

    rig.sources.faults = { pubmed: '503', europepmc: '503' };
    await rig.nights(15, 15);
    expect(await feedStatus(rig.context)).toMatchObject({
      state: 'failed',
      lastUpdatedAt: run.finishedAt,
    });
  });

  it('searches a month back when release 1.0 left a window in the future', async () => {
    const rig = await filledRig(2);
    await rig.context.store.write((tx) =>
      writeMeta(tx, 'lastSuccess:pubmed', `${day(50)}T02:00:00.000Z`),
    );
    await rig.nights(20, 20);
    expect(await rig.news()).toBe(3);
    expect(pubmedOf(await rig.nights(21, 21)).from).toBe(day(18));
  });

  it('changes nothing while it is behind, and then goes on where it was', async () => {
    const rig = await filledRig(2);
    rig.sources.records.push({ pmid: '2', created: '2025-03-01' });
    await rig.nights(10, 10);
    const before = await rig.articles();
    await rig.night('2025-03-11');
    expect((await rig.articles()).slice(0, before.length)).toEqual(before);
    expect(pubmedOf(await rig.nights(12, 12)).from).toBe(day(8));
    expect(await rig.news()).toBe(2 + 2);
  });
});

describe('a restored store', () => {
  it.each([
    ['a night has passed since its backup', 11, [undefined, 1]],
    ['its backup is of this night', 9, [3, 1]],
  ])('shows what it catches up on as new, when %s', async (_, restoredOn, counts) => {
    const rig = await filledRig(2);
    const reader = await (await testServer({}, rig.context)).signUp();
    await reader.put('/preferences', { notifyEnabled: true });
    await reader.post('/devices', { token: 'a-phone', platform: 'ios' });
    await markRestored(rig.context.store, new Date(`${day(restoredOn)}T12:00Z`));
    const countAfter = async (night) => {
      await rig.nights(night, night);
      return (await reader.post('/devices/collect')).body.message?.count;
    };
    expect([await countAfter(12), await countAfter(13)]).toEqual(counts);
    expect((await reader.get('/feed')).body.newCount).toBe(4);
  });
});

describe('an import', () => {
  it('stores all but a damaged record, and names that one', async () => {
    const { context } = await pipelineRig();
    const records = inventedRecords(200);
    records[150].title = 'Cut <i>short';
    records[160].title = 'Sleep\u000band&nbsp;seizures';
    const run = await importFiles(context, [recordFile(records)]);
    expect(run).toMatchObject({ state: 'failed', added: 199 });
    expect(describeRun(run)).toMatch(/90000151 was skipped[^]*90000161 was mended/);
  });

  it("hands PubMed's deletions to the store", async () => {
    const rig = await pipelineRig();
    const file = recordFile([]);
    writeFileSync(file, pubmedXml([{}, '<DeleteCitation><PMID>90000001</PMID></DeleteCitation>']));
    await importFiles(rig.context, [file]);
    const [{ record }] = await rowsOf(rig.context, 'sourceRecords');
    expect(JSON.parse(record).deleted).toBe(true);
  });
});
