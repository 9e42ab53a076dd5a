import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRule } from '../../../src/utils/matching/rule';
import {
  idsIn,
  termsOf,
  toFilter,
  toInterest,
  toMutes,
  withIds,
} from '../../../src/utils/matching/selection';
import { matchesQuery, toSearchText } from '../../../src/utils/text/matchQuery';
import { parseTerm } from '../../../src/utils/text/parseQuery';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { countNewFor, matchAnnounced } from '../notifications/takeMessage';
import { addDays } from '../runtime/time';
import { indexPending } from '../textIndex/indexPending';

const WORDS = ['tolebrutinib', 'mice', 'carotid', 'web', 'sleep'];
const AUTHORS = ['Müller A', 'Jack CR Jr', 'Okafor N'];
const TERMS = [...WORDS, '"carotid web"', 'mice OR sleep', 'web NOT mice', 'Muller A', 'tolebr'];

async function wholeFeed(reader, request, limit = 100) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const { body } = await reader.post('/feed/query', { ...request, limit, cursor });
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

const idsOf = (articles) => articles.map(({ id }) => id).sort();

/** A store with retags, a duplicate, a visit and a night whose texts are not indexed yet. */
async function eventfulStore() {
  const { context, signUp } = await testServer();
  const catalog = await context.catalog();
  const topics = catalog.options.filter((o) =>
    ['stroke', 'epilepsy', 'functional'].includes(o.parentId ?? o.id),
  );
  const journals = catalog.journals.filter((_, i) => i % 40 === 0);
  const pools = {
    topic: topics.map((o) => o.id),
    design: ['rct', 'cohort', 'editorial'],
    phase: ['phase-2', 'phase-3'],
    journal: [...new Set([...journals.flatMap((j) => [j.id, j.sectionId]), 'category:related'])],
  };
  const sentence = fc.shuffledSubarray(WORDS, { maxLength: 3 }).map((w) => `On ${w.join(' ')}`);
  const article = fc.record({
    topicIds: fc.subarray(
      topics.filter((o) => !o.general).map((o) => o.id),
      { maxLength: 3 },
    ),
    designId: fc.constantFrom(null, ...pools.design),
    phaseId: fc.constantFrom(null, ...pools.phase),
    journalId: fc.constantFrom(...journals.map((j) => j.id)),
    title: sentence,
    abstract: sentence,
    authors: fc.subarray(AUTHORS, { maxLength: 2 }),
  });
  const daysAgo = (days) => addDays(new Date(), -days).toISOString();
  const make = (count, more) =>
    fc
      .sample(article, count * 2)
      .slice(count)
      .map((t, i) => ({ ...t, ...more(i) }));
  const texts = new Map();
  const add = async (articles) => {
    const ids = await addArticles(context, articles);
    ids.forEach((id, i) => texts.set(id, toSearchText(articles[i])));
    return ids;
  };

  const retag = async (changes) => {
    await retagArticles(context, changes);
    for (const { id, abstract } of changes) {
      texts.get(id).abstract = toSearchText({ title: '', authors: [], abstract }).abstract;
    }
  };

  const ids = await add(make(150, (i) => ({ indexedAt: daysAgo(3 + ((i * 7) % 45)) })));
  await retag(make(40, (i) => ({ id: ids[i * 3], at: daysAgo(2) })));
  const reader = await signUp();
  await retag(make(50, (i) => ({ id: ids[i * 2], at: daysAgo(1) })));
  await reader.put('/feed/visit', { asOf: 240 });
  await indexPending(context);
  await retag(make(30, (i) => ({ id: ids[i * 4], runId: 'tonight' })));
  await retagArticles(context, [
    { id: ids[8], mergedInto: ids[1], runId: 'tonight' },
    { id: ids[9], listed: false },
  ]);
  await add(make(20, () => ({ runId: 'tonight' })));
  return { context, catalog, reader, pools, texts };
}

it('gives feed, mutes, counts, sweeps, notification and the rule the same articles', async () => {
  const { context, catalog, reader, pools, texts } = await eventfulStore();
  const everything = await wholeFeed(reader, { filter: toFilter() });
  expect(everything).toHaveLength(168);
  const announced = await matchAnnounced(context, { fromSeq: 240 });

  const some = (pool) => fc.oneof(fc.constant([]), fc.subarray(pool, { maxLength: 2 }));
  const lists = fc.record({
    ...Object.fromEntries(Object.entries(pools).map(([group, ids]) => [`${group}Ids`, some(ids)])),
    terms: some(TERMS),
  });
  const filters = fc.record({
    interests: fc
      .array(lists, { minLength: 1, maxLength: 4 })
      .map((all) => all.map((one, i) => toInterest({ ...one, id: `i${i}` }))),
    muted: fc.option(lists, { freq: 3, nil: undefined }).map(toMutes),
  });
  const hasTermIn =
    ({ id }) =>
    (term) =>
      matchesQuery(parseTerm(term).query, texts.get(id));
  const judge = (filter) => {
    const rule = createRule(filter, catalog);
    return (article) => rule(article, hasTermIn(article));
  };
  const matching = (filter, verdictOf = judge(filter)) =>
    everything.filter((article) => verdictOf(article).matches);

  await fc.assert(
    fc.asyncProperty(filters, fc.integer({ min: 15, max: 60 }), async (filter, limit) => {
      const { interests, muted } = filter;
      const feed = await wholeFeed(reader, { filter }, limit);
      expect(idsOf(feed)).toEqual(idsOf(matching(filter)));
      const days = feed.map((a) => a.listedAt.slice(0, 10));
      expect(days).toEqual(days.toSorted().reverse());
      const verdictOf = judge(filter);
      for (const item of feed) {
        const met = verdictOf(item).interests.filter(({ excludedBy }) => !excludedBy[0]);
        expect(item.interestIds).toEqual(met.map(({ interest }) => interest.id));
        expect(item.matchedTerms).toEqual(termsOf(filter).filter(hasTermIn(item)));
      }

      const hidden = await wholeFeed(reader, { filter, mutedOnly: true });
      expect(idsOf([...feed, ...hidden])).toEqual(idsOf(matching({ interests, muted: toMutes() })));

      const fresh = feed.filter((a) => a.isNew).length;
      const { body: page } = await reader.post('/feed/query', { filter, limit: 1 });
      expect(page).toMatchObject({
        newCount: fresh,
        unread: { total: feed.length, new: fresh },
        muted: { total: hidden.length },
      });
      expect(await countNewFor(announced, { id: 'r', joinedAtSeq: 190 }, filter, 240)).toBe(fresh);

      await reader.put('/reads/sweeps/one', { filter, asOf: page.asOf });
      const unread = await wholeFeed(reader, { filter: toFilter(), unreadOnly: true });
      expect(idsOf([...unread, ...feed])).toEqual(idsOf(everything));
      await reader.delete('/reads/sweeps/one');

      const focus = interests.at(-1);
      const { body: counts } = await reader.post('/feed/counts', { filter, interestId: focus.id });
      const recent = (articles) => articles.filter((a) => a.indexedAt >= counts.from);
      const brings = (interest) => recent(matching(toFilter(interest, muted)));
      const narrowed = await wholeFeed(reader, { filter, interestId: focus.id });
      expect(counts).toMatchObject({
        total: recent(narrowed).length,
        latest: narrowed.slice(0, 3).map(({ id }) => ({ id })),
        feed: { total: recent(feed).length },
        muted: { total: recent(hidden).length },
      });
      for (const one of interests) expect(counts.interests[one.id].total).toBe(brings(one).length);
      for (const [group, ids] of Object.entries(pools)) {
        for (const id of ids) {
          expect(counts.options[group][id], id).toBe(brings(withIds(focus, group, [id])).length);
        }
      }
      const unphased = brings(withIds(focus, 'phase', [])).filter((a) => !a.phaseId).length;
      expect(counts.hiddenUntagged.phase).toBe(idsIn(focus, 'phase')[0] ? unphased : 0);
      const gains = [...Object.keys(pools), 'term'].map(
        (group) => brings(withIds(focus, group, [])).length - counts.total,
      );
      expect(counts.widening?.gain ?? 0).toBe(Math.max(...gains));
    }),
    { numRuns: 40 },
  );
});
