import { describe, expect, it } from 'vitest';
import { addArticles, addRun } from '../../test/support/addArticles';
import { BREAST_CANCER, curatedServer, EDITOR } from '../../test/support/curating';
import { inventedRecord, LANCET } from '../../test/support/inventedRecords';
import { startSourceStandIn } from '../../test/support/sourceStandIn';
import { testContext } from '../../test/support/testContext';
import { editJournal } from '../admin/editJournals';
import { insertRows } from '../db/bulk';
import { runPipeline } from '../pipeline/run';
import { addDays, isoDay } from '../runtime/time';
import { journalFlags } from './journalFlags';

const day = (number) => addDays(new Date(), number);
const every = (step, from, to) =>
  Array.from({ length: (to - from) / step + 1 }, (_, n) => from + n * step);

/** A store that was first read on day 0, and last read for Brain on `readOn`. */
async function watching(deliveries, readOn) {
  const context = await testContext();
  await addRun(context);
  const journalId = 'brain';
  await context.store.write(async (tx) => {
    const coveredAt = day(readOn).toISOString();
    await insertRows(tx, 'coverage', [{ source: 'pubmed', journalId, identifiers: '', coveredAt }]);
    const record = { source: 'pubmed', journalId, heldBack: 1, record: '{}' };
    const rows = deliveries.map((n) => ({ ...record, key: String(n), arrivedOn: isoDay(day(n)) }));
    await insertRows(tx, 'sourceRecords', rows);
  });
  context.setNow(day(400));
  return context;
}

const kinds = async (context) => (await journalFlags(context, [])).map(({ kind }) => kind);

describe('journalFlags', () => {
  it.each([
    ['a daily journal after a fortnight', every(1, -30, 0), 14, []],
    ['a daily journal after more', every(1, -30, 0), 15, ['silent']],
    ['a monthly that skips an issue', every(30, 0, 180), 245, []],
    ['a monthly that skips three', every(30, 0, 180), 275, ['silent']],
    ['a quarterly between issues', every(91, 0, 364), 470, []],
    ['one issue that came over a week', every(1, -10, -4), 80, []],
    ['that journal after four months', every(1, -10, -4), 120, ['silent']],
    ['years-old imported records in a young store', every(1, -900, -870), 2, []],
    ['no record in a young store', [], 29, []],
    ['no record after a month', [], 30, ['neverDelivered']],
    ['a daily journal while the sources cannot be read', every(1, -30, 50), 50, []],
  ])('judges %s', async (_, deliveries, readOn, expected) => {
    expect(await kinds(await watching(deliveries, readOn))).toEqual(expected);
  });

  it('passes over a deactivated journal, and gives a reactivated one time', async () => {
    const context = await watching([], 401);
    await editJournal(context, EDITOR, 'brain', { active: false });
    expect(await kinds(context)).toEqual([]);
    await editJournal(context, EDITOR, 'brain', { active: true });
    expect(await kinds(context)).toEqual([]);
  });
});

describe('the health report', () => {
  it('puts a journal that PubMed does not know first, and in the result of the run', async () => {
    const offTopic = { ...BREAST_CANCER, journal: LANCET };
    const sources = await startSourceStandIn([inventedRecord(offTopic)]);
    sources.unknownNlmIds.push('0372537');
    const { curator, context } = await curatedServer(sources.settings);
    await runPipeline(context);
    const message = 'Brain (brain) is not recognised by PubMed; check NLM id 0372537';
    const flags = [{ journalId: 'brain', kind: 'unrecognised', message }];
    expect((await curator.get('/admin/runs')).body.items).toMatchObject([{ details: { flags } }]);
    const { items } = (await curator.get('/admin/health')).body;
    expect(items[0].flags).toEqual(flags);
    expect(items.find(({ journalId }) => journalId === 'lancet')).toMatchObject({
      heldBack: 1,
      lastArticleAt: null,
      flags: [],
    });
  });

  it('gives the last article, the rate and the unclassified shares', async () => {
    const { curator, context } = await curatedServer();
    const indexedAt = new Date().toISOString();
    const tagged = { indexedAt, topicIds: ['tia'] };
    await addArticles(context, [{ indexedAt }, tagged, tagged, { ...tagged, designId: 'rct' }]);
    const { items } = (await curator.get('/admin/health')).body;
    expect(items.find(({ journalId }) => journalId === 'stroke')).toMatchObject({
      lastArticleAt: indexedAt,
      articlesPerWeek: 4,
      unclassified: { topic: 0.25, design: 0.75 },
    });
  });
});
