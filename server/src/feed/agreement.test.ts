import fc from 'fast-check';
import { expect, it } from 'vitest';
import { GROUP_KINDS } from '../../../src/types/api/selection';
import { toCriteria } from '../../../src/utils/matching/criteria';
import { matches } from '../../../src/utils/matching/matches';
import { SELECTION_FIELDS } from '../../../src/utils/matching/selection';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { openRunCounter } from '../articles/matchIndex/runCounter';
import { addDays } from '../runtime/time';

async function wholeFeed(reader, query, limit) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await reader.get(`/feed?${query}&limit=${limit}&cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

it('gives counts, feed, notification and matches() the same articles for any selection', async () => {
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
    journal: [...journals.flatMap((j) => [j.id, j.sectionId]), 'category:related'],
  };
  const tags = fc.record({
    topicIds: fc.subarray(
      topics.filter((o) => !o.general).map((o) => o.id),
      { maxLength: 3 },
    ),
    designId: fc.constantFrom(null, ...pools.design),
    phaseId: fc.constantFrom(null, ...pools.phase),
    journalId: fc.constantFrom(...journals.map((j) => j.id)),
  });
  const daysAgo = (days) => addDays(new Date(), -days).toISOString();
  const make = (count, more) =>
    fc
      .sample(tags, count * 2)
      .slice(count)
      .map((t, i) => ({ ...t, ...more(i) }));

  const ids = await addArticles(
    context,
    make(150, (i) => ({ indexedAt: daysAgo(3 + ((i * 7) % 45)) })),
  );
  await retagArticles(
    context,
    make(40, (i) => ({ id: ids[i * 3], at: daysAgo(2) })),
  );
  const reader = await signUp();
  await retagArticles(
    context,
    make(50, (i) => ({ id: ids[i * 2], at: daysAgo(1) })),
  );
  await reader.put('/feed/visit', { asOf: 240 });
  await retagArticles(
    context,
    make(30, (i) => ({ id: ids[i * 4], runId: 'tonight' })),
  );
  await retagArticles(context, [{ id: ids[8], mergedInto: ids[1], runId: 'tonight' }]);
  await addArticles(
    context,
    make(20, () => ({ runId: 'tonight' })),
  );

  const everything = await wholeFeed(reader, 'topicIds=', 100);
  expect(everything).toHaveLength(169);
  const countRun = await openRunCounter(context, 'tonight');
  const group = (kind) =>
    fc.oneof(fc.constant([]), fc.subarray([...new Set(pools[kind])], { maxLength: 2 }));
  const selections = fc.record(
    Object.fromEntries(GROUP_KINDS.map((kind) => [SELECTION_FIELDS[kind], group(kind)])),
  );

  await fc.assert(
    fc.asyncProperty(selections, fc.integer({ min: 7, max: 60 }), async (selection, limit) => {
      const query = new URLSearchParams(selection).toString();
      const matching = (change = {}) => {
        const criteria = toCriteria({ ...selection, ...change }, catalog);
        return everything.filter((article) => matches(article, criteria));
      };
      const feed = await wholeFeed(reader, query, limit);
      expect(feed.map((a) => a.id).sort()).toEqual(
        matching()
          .map((a) => a.id)
          .sort(),
      );
      const days = feed.map((a) => a.listedAt.slice(0, 10));
      expect(days).toEqual(days.toSorted().reverse());

      const fresh = feed.filter((a) => a.isNew).length;
      expect((await reader.get(`/feed?${query}&limit=1`)).body.newCount).toBe(fresh);
      expect(countRun(selection, { joinedAtSeq: 190, seenSeq: 240 })).toBe(fresh);

      const { body: counts } = await reader.get(`/feed/counts?${query}`);
      const recent = (articles) => articles.filter((a) => a.indexedAt >= counts.from);
      expect(counts.total).toBe(recent(feed).length);
      expect(counts.latest.map((a) => a.id)).toEqual(feed.slice(0, 3).map((a) => a.id));
      for (const kind of GROUP_KINDS) {
        for (const id of pools[kind]) {
          const alone = matching({ [SELECTION_FIELDS[kind]]: [id] });
          expect(counts.options[kind][id], id).toBe(recent(alone).length);
        }
      }
      const hidden = recent(matching({ phaseIds: [] })).filter((a) => !a.phaseId).length;
      expect(counts.hiddenUntagged.phase).toBe(selection.phaseIds.length > 0 ? hidden : 0);
      const gains = GROUP_KINDS.map(
        (kind) => recent(matching({ [SELECTION_FIELDS[kind]]: [] })).length - counts.total,
      );
      expect(counts.widening?.gain ?? 0).toBe(Math.max(...gains));
    }),
    { numRuns: 60 },
  );
});
