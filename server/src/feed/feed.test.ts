import { describe, expect, it } from 'vitest';
import { addArticles, addRun, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { addDays } from '../runtime/time';
import { indexPending } from '../textIndex/indexPending';

const NIGHT = (day) => `2027-03-${String(day).padStart(2, '0')}T02:00:00.000Z`;
const titles = (page) => page.body.items.map((item) => item.title);

async function setUp() {
  const server = await testServer();
  server.context.setNow(NIGHT(10));
  return { ...server, reader: await server.signUp() };
}

describe('matching', () => {
  it('ANDs groups, ORs values, and lets a missing design through only when designs are not narrowed', async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [
      { title: 'stroke trial', topicIds: ['stroke'], designId: 'rct' },
      { title: 'epilepsy trial', topicIds: ['epilepsy'], designId: 'rct' },
      { title: 'headache trial', topicIds: ['headache'], designId: 'rct' },
      { title: 'stroke, no design', topicIds: ['stroke'] },
    ]);
    const feed = async (query) => titles(await reader.get(`/feed?${query}`)).sort();
    expect(await feed('topicIds=stroke,epilepsy&designIds=rct')).toEqual([
      'epilepsy trial',
      'stroke trial',
    ]);
    expect(await feed('topicIds=stroke&designIds=')).toEqual(['stroke trial', 'stroke, no design']);
    const { options } = await context.catalog();
    const every = options.filter((o) => o.groupId === 'design').map((o) => o.id);
    expect(await feed(`topicIds=stroke&designIds=${every}`)).toContain('stroke, no design');
  });

  it('applies the saved preferences only when the request names no group', async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [{ topicIds: ['stroke'] }, { topicIds: ['epilepsy'] }]);
    await reader.put('/preferences', { topicIds: ['stroke'] });
    const saved = await reader.get('/feed');
    expect(saved.body.items.map((item) => item.topicIds)).toEqual([['stroke', 'stroke-general']]);
    expect(saved.body.items[0]).not.toHaveProperty('abstract');
    expect(saved.body.preferenceVersion).toBe(1);
    expect((await reader.get('/feed?topicIds=')).body.items).toHaveLength(2);
  });

  it('names an unknown id, a bad cursor and a limit that is too high', async () => {
    const { reader } = await setUp();
    expect((await reader.get('/feed?topicIds=stroke,strok')).body).toMatchObject({
      code: 'unknownIds',
      ids: ['strok'],
    });
    expect((await reader.get('/feed?cursor=x')).body.message).toMatch(/^cursor/);
    expect((await reader.get('/feed?limit=101')).body.message).toMatch(/^limit/);
  });

  it('names the group that emptied the feed', async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [
      { designId: 'guideline' },
      { designId: 'guideline' },
      { designId: 'rct', phaseId: 'phase-3' },
    ]);
    const { body } = await reader.get('/feed?designIds=guideline&phaseIds=phase-3');
    expect(body.emptiedBy).toEqual({ group: 'phase', gain: 2 });
  });
});

describe('terms and mutes', () => {
  it('hides only what a mute positively names, and tells how many and which', async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [
      { title: 'mouse study', designId: 'preclinical' },
      { title: 'old mouse study', designId: 'preclinical', indexedAt: NIGHT(1) },
      { title: 'no design' },
    ]);
    await reader.put('/preferences', { muted: { designIds: ['preclinical'] } });
    const page = await reader.get('/feed');
    expect([titles(page), page.body.muted]).toEqual([['no design'], { total: 2, week: 1 }]);
    expect(titles(await reader.get('/feed?mutedOnly=true'))).toEqual([
      'mouse study',
      'old mouse study',
    ]);
    const { body } = await reader.post('/feed/counts', {});
    expect(body.muted.each).toEqual({ design: { preclinical: 2 } });
  });

  it("takes neither a topic's synonym nor the start of a word for a term", async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [
      { title: 'On lecanemab' },
      { title: 'On amyloid', topicIds: ['dementia'] },
      { title: 'On tolebrutinib' },
    ]);
    await indexPending(context);
    await reader.put('/preferences', { terms: ['lecanemab', 'tolebr'] });
    expect((await reader.get('/feed')).body.items).toMatchObject([{ matchedTerms: ['lecanemab'] }]);
  });

  it('lifts an article whose abstract brings a followed term days later', async () => {
    const { context, reader } = await setUp();
    const ids = await addArticles(context, [
      { title: 'late', indexedAt: NIGHT(1) },
      { title: 'tolebrutinib all along', indexedAt: NIGHT(2) },
    ]);
    await indexPending(context);
    await reader.put('/preferences', { terms: ['tolebrutinib'] });
    await reader.put('/feed/visit', { asOf: (await reader.get('/feed')).body.asOf });
    await retagArticles(
      context,
      ids.map((id) => ({ id, abstract: 'We gave tolebrutinib.' })),
    );
    for (const when of ['before its text is indexed', 'and after']) {
      expect((await reader.get('/feed')).body.items, when).toMatchObject([
        { title: 'late', newlyMatched: true },
        { isNew: false, listedAt: NIGHT(2) },
      ]);
      await indexPending(context);
    }
  });

  it('takes a thousand ids in an address or a body', async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [{ journalId: 'stroke' }, { journalId: 'lancet' }]);
    const journalIds = Array(1000).fill('stroke');
    const filter = { interests: [{ id: 'a', journalIds }] };
    expect((await reader.get(`/feed?journalIds=${journalIds}`)).body.items).toHaveLength(1);
    expect((await reader.post('/feed/query', { filter })).body.items).toHaveLength(1);
  });
});

it.each([
  [3, { days: 3, total: 3, perWeek: 3 }],
  [20, { days: 20, total: 20, perWeek: 7 }],
  [40, { days: 28, total: 28, perWeek: 7 }],
])('gives the rate of a store of %i days over the days that it has', async (length, expected) => {
  const { context, reader } = await setUp();
  const daily = Array.from({ length }, (_, ago) => addDays(context.clock(), -ago).toISOString());
  await addArticles(
    context,
    daily.map((indexedAt) => ({ indexedAt })),
  );
  expect((await reader.get('/feed/counts')).body).toMatchObject(expected);
});

describe('order', () => {
  it('puts the newest day first, then what matters most', async () => {
    const { context, reader } = await setUp();
    const { journals } = await context.catalog();
    const [top, modest] = [1, 3].map((tier) => journals.find((j) => j.tier === tier).id);
    await addArticles(context, [
      { title: 'top trial', designId: 'rct', journalId: top },
      { title: 'editorial', designId: 'editorial', journalId: top },
      { title: 'unclassified', journalId: modest },
      { title: 'modest trial', designId: 'rct', journalId: modest },
      { title: 'case', designId: 'case-report', journalId: top },
      { title: 'old guideline', designId: 'guideline', indexedAt: NIGHT(9) },
    ]);
    expect(titles(await reader.get('/feed'))).toEqual([
      'top trial',
      'modest trial',
      'case',
      'editorial',
      'unclassified',
      'old guideline',
    ]);
  });

  it('pages through 120 unread articles, read on the way while a run adds and retags, each once', async () => {
    const { context, reader } = await setUp();
    const ids = await addArticles(
      context,
      Array.from({ length: 120 }, (_, i) => ({
        indexedAt: NIGHT(8 + (i % 3)),
        designId: 'cohort',
      })),
    );
    const seen = [];
    let cursor = '';
    do {
      const { body } = await reader.get(`/feed?unreadOnly=true&limit=25&cursor=${cursor}`);
      seen.push(...body.items.map((item) => item.id));
      await reader.put('/reads', { articleIds: seen });
      await addArticles(context, [{ designId: 'rct' }, { designId: 'editorial' }]);
      const unseen = ids.filter((id) => !seen.includes(id)).slice(0, 3);
      await retagArticles(
        context,
        unseen.map((id) => ({ id, designId: 'guideline' })),
      );
      cursor = body.nextCursor;
    } while (cursor);
    expect(seen.toSorted()).toEqual(ids.toSorted());
  });
});

describe('what is new', () => {
  it('lifts an article that matches only after late indexing to the top, once', async () => {
    const { context, reader, signUp } = await setUp();
    const [late] = await addArticles(context, [
      { title: 'late', indexedAt: NIGHT(1) },
      { title: 'known', indexedAt: NIGHT(5), designId: 'rct' },
    ]);
    await reader.put('/feed/visit', { asOf: 2 });
    await retagArticles(context, [{ id: late, designId: 'rct' }]);

    const { body } = await reader.get('/feed?designIds=rct');
    expect(body.newCount).toBe(1);
    expect(body.items).toMatchObject([
      { title: 'late', newlyMatched: true, isNew: true, listedAt: NIGHT(10), indexedAt: NIGHT(1) },
      { title: 'known', newlyMatched: false, isNew: false },
    ]);
    expect(titles(await reader.get('/feed?designIds='))).toEqual(['known', 'late']);
    expect(titles(await (await signUp()).get('/feed?designIds=rct'))).toEqual(['known', 'late']);

    await reader.put('/feed/visit', { asOf: body.asOf });
    await retagArticles(context, [{ id: late, topicIds: ['stroke'] }]);
    expect((await reader.get('/feed?designIds=rct')).body).toMatchObject({
      newCount: 0,
      items: [{ title: 'late', newlyMatched: false }, {}],
    });
  });

  it("leaves an article under its own day when an upgrade's retagging makes it match", async () => {
    const { context, reader } = await setUp();
    const [id] = await addArticles(context, [{ indexedAt: NIGHT(1), quiet: true }]);
    await retagArticles(context, [{ id, designId: 'rct', quiet: true }]);
    expect((await reader.get('/feed?designIds=rct')).body.items).toMatchObject([
      { listedAt: NIGHT(1), isNew: false },
    ]);
  });

  it('counts no first fill as new, and keeps the furthest visit of any device', async () => {
    const { context, reader } = await setUp();
    await addArticles(context, [{ quiet: true }, {}, {}]);
    expect((await reader.get('/feed')).body.newCount).toBe(2);
    await reader.put('/feed/visit', { asOf: 999 });
    await reader.put('/feed/visit', { asOf: 1 });
    await addArticles(context, [{}]);
    expect((await reader.get('/feed')).body).toMatchObject({ since: 3, newCount: 1 });
    expect((await reader.get('/feed?since=0')).body.newCount).toBe(3);
  });
});

it('says when the feed was updated, and when the last run was partial, failed or is overdue', async () => {
  const { context, reader } = await setUp();
  const status = async () => (await reader.get('/feed')).body.status;
  expect(await status()).toMatchObject({ state: 'awaitingFirstRun', lastUpdatedAt: null });
  await addRun(context);
  expect(await status()).toMatchObject({ state: 'current', lastUpdatedAt: NIGHT(10) });
  context.setNow(NIGHT(11));
  await addRun(context, { sourcesDown: 1 });
  expect((await status()).state).toBe('partial');
  context.setNow(NIGHT(13));
  expect((await status()).state).toBe('overdue');
  await addRun(context, { state: 'failed', sourcesDown: 2 });
  expect(await status()).toMatchObject({ state: 'failed', lastUpdatedAt: NIGHT(11) });
});
