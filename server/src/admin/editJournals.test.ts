import { describe, expect, it } from 'vitest';
import { BREAST_CANCER, curatedServer, journalIn, PLOS_ONE } from '../../test/support/curating';
import { inventedRecord, LANCET, NEUROLOGY } from '../../test/support/inventedRecords';
import { startSourceStandIn } from '../../test/support/sourceStandIn';
import { runPipeline } from '../pipeline/run';
import { addDays, isoDay } from '../runtime/time';

const daysAgo = (days) => isoDay(addDays(new Date(), -days));
const record = (pmid, journal, more) => inventedRecord({ pmid, journal, ...more });

async function withSources(records) {
  const sources = await startSourceStandIn(records);
  const server = await curatedServer(sources.settings);
  const reader = await server.signUp();
  const pmids = async () => (await reader.get('/feed')).body.items.map(({ pmid }) => pmid).sort();
  return { ...server, sources, pmids };
}

const announced = (context) =>
  context.store.db
    .selectFrom('articleVersions')
    .select('articleId')
    .where('quiet', '=', 0)
    .execute();

describe('adding a journal', () => {
  it('needs only an ISSN, shows what it found, and fetches 30 days as no news', async () => {
    const { curator, context, pmids } = await withSources([
      record('1', PLOS_ONE),
      record('2', PLOS_ONE, { created: daysAgo(25) }),
      record('3', PLOS_ONE, { created: daysAgo(40) }),
      record('4', PLOS_ONE, BREAST_CANCER),
    ]);
    const preview = await curator.post('/admin/journals?dryRun=true', { query: '19326203' });
    expect(preview.body.recentTitles).toContain(BREAST_CANCER.title);
    expect(await journalIn(context, 'plos-one')).toBeUndefined();

    const { body } = await curator.post('/admin/journals', { query: '19326203' });
    expect(body.journal).toEqual(await journalIn(context, 'plos-one'));
    expect(body.journal).toMatchObject({ nlmId: PLOS_ONE.nlmId, scope: 'neurology-only' });
    expect(await pmids()).toEqual(['1', '2']);
    expect(await announced(context)).toEqual([]);
  });

  it('names the cause of each refusal', async () => {
    const moved = { ...LANCET, nlmId: '109999999', abbreviation: 'Lancet New' };
    const { curator, context } = await withSources([record('1', NEUROLOGY), record('2', moved)]);
    await curator.patch('/admin/journals/brain', { active: false });
    const before = await context.catalog();
    for (const [query, cause] of [
      ['1932-6204', /wrong check digit/],
      ['1526-632x', /Neurology \(neurology\) is already on the list/],
      ['lancet neurol', /already on the list/],
      ['0372537', /reactivate it instead/],
      ['Lancet New', /if it has moved, edit that to 109999999/],
      ['J Imaginary Res', /PubMed has no articles/],
    ]) {
      expect((await curator.post('/admin/journals', { query })).body.message).toMatch(cause);
    }
    expect(await context.catalog()).toBe(before);
  });
});

describe('editing a journal', () => {
  it('recovers held-back records as soon as the scope is "all"', async () => {
    const { curator, context, pmids } = await withSources([
      record('1', LANCET),
      record('2', LANCET, BREAST_CANCER),
    ]);
    await runPipeline(context);
    expect(await pmids()).toEqual(['1']);
    const { body } = await curator.patch('/admin/journals/lancet', { scope: 'all' });
    expect(body.notes).toEqual(['Held-back records that are now articles: 1.']);
    expect(await pmids()).toEqual(['1', '2']);
  });

  it('leaves no hole after a reactivation, an import or a move to a new NLM record', async () => {
    const { curator, context, sources, pmids } = await withSources([
      record('1', LANCET, { created: daysAgo(65) }),
    ]);
    context.setNow(addDays(new Date(), -60));
    await runPipeline(context);
    await curator.patch('/admin/journals/lancet', { active: false });
    sources.records.push(
      record('2', LANCET, { created: daysAgo(50) }),
      record('3', PLOS_ONE, { created: daysAgo(20) }),
      record(
        '4',
        { ...NEUROLOGY, nlmId: '109999999', issn: '1234-5679', essn: '1234-5679' },
        { created: daysAgo(20) },
      ),
    );
    context.setNow(new Date());
    await runPipeline(context);
    expect(await pmids()).toEqual(['1']);

    await curator.patch('/admin/journals/lancet', { active: true });
    await curator.patch('/admin/journals/neurology', { nlmId: '109999999' });
    const content = `nlmId;title;issn;category\n${PLOS_ONE.nlmId};PLOS ONE;${PLOS_ONE.issn};general`;
    await curator.post('/admin/journals/import', { format: 'csv', content });
    await runPipeline(context);
    expect(await pmids()).toEqual(['1', '2', '3', '4']);
    expect((await journalIn(context, 'neurology')).formerNlmIds).toEqual([NEUROLOGY.nlmId]);
  });

  it('keeps an emptied field known, and tells how many readers had ticked it', async () => {
    const { curator, context, readerOf } = await curatedServer();
    const reader = await readerOf({ journalIds: ['field:related:otology'] });
    await readerOf({ journalIds: ['otol-neurotol'] });
    const { body } = await curator.patch('/admin/journals/otol-neurotol', {
      field: 'Ear & Balance',
    });
    expect(body.readers).toEqual({ narrowed: 1, emptied: 1, widened: 0, keptMoved: 0 });
    expect((await reader.get('/feed')).status).toBe(200);
    const { journalSections } = await context.catalog();
    expect(journalSections.find(({ id }) => id === 'field:related:ear-balance').labels.nl).toBe(
      'Ear & Balance',
    );
  });

  it('logs who, when, before and after, and nothing for an edit that changes nothing', async () => {
    const { curator, context } = await curatedServer();
    const at = new Date(Date.now() + 1000).toISOString();
    context.setNow(at);
    for (const name of ['JNNP', '0022-3050'])
      await curator.patch(`/admin/journals/${name}`, { tier: 2, field: 'GENERAL Neurology' });
    const { body } = await curator.get('/admin/changes?subjectId=j-neurol-neurosurg-psychiatry');
    expect(body.items).toMatchObject([
      { who: 'library desk', at },
      { who: 'seed', before: null },
    ]);
    expect([body.items[0].before, body.items[0].after]).toEqual([{ tier: 1 }, { tier: 2 }]);
  });

  it("refuses another journal's identifier, a misspelt property and a half-good file", async () => {
    const { curator, context } = await curatedServer();
    const before = await context.catalog();
    const content = 'nlmId,tier\n0401060,3\n0372537,9';
    const replies = [
      await curator.patch('/admin/journals/brain', { issn: NEUROLOGY.issn }),
      await curator.patch('/admin/journals/brain', { teir: 2 }),
      await curator.patch('/admin/journals/brain?dryrun=true', { tier: 2 }),
      await curator.patch('/admin/journals/brain', { title: 'a\0b' }),
      await curator.post('/admin/journals/import', { format: 'csv', content }),
      await curator.patch('/admin/journals/brian', { tier: 2 }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400, 404]);
    expect(await context.catalog()).toBe(before);
  });
});
