import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toFilter, toSelection } from '../../../src/utils/matching/selection';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';

const titles = (page) => page.body.items.map((item) => item.title);

async function setUp() {
  const server = await testServer();
  return { ...server, reader: await server.signUp() };
}

const readOf = async (reader) =>
  Object.fromEntries((await reader.get('/feed')).body.items.map((i) => [i.title, i.read]));

it('marks all of one feed as read, but no later arrival, and undoes just that', async () => {
  const { context, reader, signUp } = await setUp();
  const [opened] = await addArticles(context, [
    { title: 'opened', topicIds: ['stroke'] },
    { title: 'swept', topicIds: ['stroke'] },
    { title: 'elsewhere', topicIds: ['epilepsy'] },
  ]);
  await reader.put('/reads', { articleIds: [opened, '999', 'x'] });
  const selection = { topicIds: ['stroke'], designIds: [], phaseIds: [], journalIds: [] };
  await addArticles(context, [{ title: 'later', topicIds: ['stroke'] }]);
  await reader.put('/reads/sweeps/one', { selection, asOf: 3 });
  expect(await readOf(reader)).toEqual({
    opened: true,
    swept: true,
    elsewhere: false,
    later: false,
  });
  expect(Object.values(await readOf(await signUp()))).not.toContain(true);

  await reader.put('/reads/sweeps/two', { selection, asOf: 4 });
  await reader.put('/reads/sweeps/three', { selection, asOf: 4 });
  await reader.delete('/reads/sweeps/three');
  expect(titles(await reader.get('/feed?unreadOnly=true'))).toEqual(['elsewhere']);
  await reader.delete('/reads/sweeps/two');
  expect(await readOf(reader)).toMatchObject({ opened: true, later: false });
});

it('shows two articles that turn out to be one as one card, still read', async () => {
  const { context, reader } = await setUp();
  const [kept, duplicate] = await addArticles(context, [{ title: 'kept' }, { title: 'duplicate' }]);
  await reader.put('/reads', { articleIds: [duplicate] });
  await retagArticles(context, [{ id: duplicate, mergedInto: kept }]);
  expect(await readOf(reader)).toEqual({ kept: true });
  expect((await reader.get(`/articles/${duplicate}`)).body.id).toBe(kept);
});

it('counts what is unread over the whole feed, and not one page', async () => {
  const { context, reader } = await setUp();
  const old = { indexedAt: '2026-01-01T02:00:00.000Z', quiet: true };
  const ids = await addArticles(context, [old, { quiet: true }, {}, {}, {}]);
  await reader.put('/reads', { articleIds: [ids[4]] });
  expect((await reader.get('/feed?limit=1')).body).toMatchObject({
    newCount: 3,
    unread: { total: 4, new: 2, today: 3 },
  });
});

it('tells a device which of its cards changed, were read or are gone', async () => {
  const { context, reader } = await setUp();
  const ids = await addArticles(context, [{}, {}, {}]);
  await retagArticles(context, [
    { id: ids[0], retracted: true },
    { id: ids[2], listed: false },
  ]);
  await reader.put('/reads', { articleIds: [ids[1]] });
  const { body } = await reader.post('/feed/states', { articleIds: [...ids, 'x'] });
  expect(body.items).toEqual([
    { id: ids[0], revision: 2, read: false },
    { id: ids[1], revision: 1, read: true },
  ]);
});

it('ignores a visit and a sweep from before a restore', async () => {
  const { context, reader } = await setUp();
  await addArticles(context, [{}]);
  const mark = { asOf: 1, historyId: 'another' };
  await reader.put('/feed/visit', mark);
  await reader.put('/reads/sweeps/one', { ...mark, filter: toFilter() });
  expect((await reader.get('/feed')).body.unread.new).toBe(1);
});

it('keeps little for an account, however much it marks, and forgets nothing', async () => {
  const { context, reader } = await setUp();
  const ids = await addArticles(context, Array(700).fill({}));
  const selection = toSelection({});
  for (let asOf = 1; asOf <= 25; asOf += 1)
    await reader.put(`/reads/sweeps/${asOf}`, { selection, asOf });
  await reader.put('/reads', { articleIds: ids.slice(100, 600) });
  const rows = (table) => context.store.db.selectFrom(table).selectAll().execute();
  expect([(await rows('sweeps')).length, (await rows('reads')).length]).toEqual([11, 200]);
  expect((await reader.get('/feed')).body.unread.total).toBe(175);
  const unknown = { selection: { ...selection, topicIds: ['nope'] }, asOf: 1 };
  expect((await reader.put('/reads/sweeps/x', unknown)).body.code).toBe('unknownIds');
});

it('agrees with a plain model through any run of opens, unreads, sweeps and undos', async () => {
  const { context, signUp } = await testServer();
  const topicOf = (place) => (place % 2 ? 'stroke' : 'sleep');
  const ids = await addArticles(
    context,
    [0, 1, 2, 3, 4, 5].map((i) => ({ topicIds: [topicOf(i)] })),
  );
  await retagArticles(context, [{ id: ids[0], designId: 'rct' }]);
  const step = fc.record({
    kind: fc.constantFrom('open', 'unread', 'sweep', 'undo'),
    place: fc.nat(5),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 14 }), async (steps) => {
      const reader = await signUp();
      const [opened, sweeps] = [new Set(), new Map()];
      for (const { kind, place } of steps) {
        const [articleIds, path] = [[ids[place]], `/reads/sweeps/${place}`];
        if (kind === 'open') {
          opened.add(ids[place]);
          await reader.put('/reads', { articleIds });
        } else if (kind === 'unread') {
          for (const set of [opened, ...sweeps.values()]) set.delete(ids[place]);
          await reader.put('/reads', { articleIds, read: false });
        } else if (kind === 'sweep') {
          const covered = ids.filter((_, i) => i <= place && topicOf(i) === topicOf(place));
          if (!sweeps.has(place)) sweeps.set(place, new Set(covered));
          const filter = toFilter({ topicIds: [topicOf(place)] });
          await reader.put(path, { filter, asOf: place + 1 });
        } else {
          sweeps.delete(place);
          await reader.delete(path);
        }
      }
      const { items } = (await reader.get('/feed')).body;
      const isRead = (id) => [opened, ...sweeps.values()].some((set) => set.has(id));
      expect(items.map(({ read }) => read)).toEqual(items.map(({ id }) => isRead(id)));
    }),
    { numRuns: 15 },
  );
});
