import { expect, it } from 'vitest';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';

const DAY = (day) => `2027-03-${String(day).padStart(2, '0')}T02:00:00.000Z`;
const SUBJECTS = [
  'Tenecteplase thrombolysis',
  'Ketogenic diet',
  'Erenumab injections',
  'Gait speed',
];
const titles = ({ items }) => items.map((item) => item.title);
const subjectsOf = (picks) => titles(picks).map((title) => title.split(' ')[0]);

/** Each subject has three old articles, and six of this week. */
async function setUp() {
  const { context, signUp } = await testServer();
  context.setNow(DAY(20));
  const about = (count, indexedAt) =>
    SUBJECTS.flatMap((subject, s) =>
      Array.from({ length: count }, (_, i) => ({
        title: `${subject} in patients of centre ${i}`,
        abstract: `We studied ${subject.toLowerCase()} in adults.`,
        topicIds: [s === 1 ? 'epilepsy' : 'stroke'],
        designId: s === 3 ? 'cohort' : 'case-control',
        ...{ indexedAt, quiet: true },
      })),
    );
  const old = await addArticles(context, about(3, DAY(1)));
  const recent = await addArticles(context, about(6, DAY(19)));
  const reader = await signUp();
  const save = (ids, saved = true) =>
    reader.put('/saved', { changes: ids.map((articleId) => ({ articleId, saved, at: DAY(20) })) });
  const picks = async (query = '', as = reader) => (await as.get(`/feed/picks?${query}`)).body;
  return { context, signUp, reader, old, recent, save, picks };
}

it('follows importance within the last seven days while there is no history', async () => {
  const { reader, picks } = await setUp();
  const found = await picks();
  expect(titles(found)).toEqual(titles((await reader.get('/feed?limit=10')).body));
  expect(found).toMatchObject({ days: 7, learned: false });
  expect(found.items[0].reason).toEqual({ kind: 'importance', words: [] });
  expect((await picks('limit=100')).items).toHaveLength(24);
  expect((await picks('limit=100&days=30')).items).toHaveLength(36);
});

it('covers the time that a reader was away', async () => {
  const { context, picks } = await setUp();
  await addArticles(context, [{ title: 'Missed trial', designId: 'rct', indexedAt: DAY(21) }]);
  context.setNow('2027-04-10T01:00:00Z');
  expect(await picks()).toMatchObject({ days: 20, items: [{ title: 'Missed trial' }] });
});

it('learns from saves, says why, and changes nothing for anyone else or in the feed', async () => {
  const { reader, signUp, old, save, picks } = await setUp();
  const [before, feed] = [await picks(), titles((await reader.get('/feed')).body)];
  await save(old.slice(0, 2));
  const after = await picks('limit=6');
  expect(subjectsOf(after)).toEqual(Array(6).fill('Tenecteplase'));
  expect(after.items[0].reason).toEqual({ kind: 'saved', words: ['Tenecteplase', 'thrombolysis'] });
  expect(titles(await picks('', await signUp()))).toEqual(titles(before));
  expect(titles((await reader.get('/feed')).body)).toEqual(feed);
  await save(old.slice(0, 2), false);
  expect(await picks()).toEqual(before);
});

it('learns less from an open than from a save', async () => {
  const { reader, old, save, picks } = await setUp();
  await reader.put('/reads', { articleIds: old.slice(3, 6) });
  expect((await picks()).items[0].reason).toEqual({ kind: 'opened', words: ['Ketogenic', 'diet'] });
  await save(old.slice(6, 9));
  expect(subjectsOf(await picks())[0]).toBe('Erenumab');
});

it('lowers what is like a dismissed article, until that is undone or all is reset', async () => {
  const { reader, old, save, picks } = await setUp();
  const before = await picks();
  const articleIds = [before.items[0].id, '999'];
  await reader.put('/dismissed', { articleIds });
  expect(subjectsOf(await picks())).not.toContain('Gait');
  expect((await picks('limit=100')).items).toHaveLength(23);
  await reader.put('/dismissed', { articleIds, dismissed: false });
  expect(await picks()).toEqual(before);

  await reader.put('/dismissed', { articleIds });
  await save(old.slice(0, 2));
  await reader.delete('/feed/picks/signals');
  expect(await picks()).toEqual(before);
  expect((await reader.get('/saved')).body.items).toHaveLength(2);
});

it('gives each interest a share, and names the term that brought a pick', async () => {
  const { reader, old, save, picks } = await setUp();
  const interests = [{ id: 'diet', terms: ['ketogenic'] }];
  await reader.put('/preferences', { topicIds: ['stroke'], interests });
  await save([...old.slice(0, 3), ...old.slice(6, 9)]);
  const diets = (await picks()).items.filter((item) => item.interestIds.includes('diet'));
  expect(diets.map((item) => item.reason)).toEqual(
    Array(3).fill({ kind: 'term', words: ['ketogenic'] }),
  );
});

it('leaves out what is muted or retracted, and puts saves last', async () => {
  const { context, reader, recent, save, picks } = await setUp();
  await reader.put('/preferences', { muted: { topicIds: ['epilepsy'] } });
  await retagArticles(context, [{ id: recent[0], retracted: true }]);
  await save([recent[1]]);
  const { items } = await picks('limit=100');
  expect([items.length, items.at(-1).id]).toEqual([17, recent[1]]);
});

it('keeps a bounded number of dismissals, and none of a deleted account', async () => {
  const { context, reader } = await setUp();
  const ids = await addArticles(context, Array(1100).fill({}));
  for (const from of [0, 400, 800]) {
    await reader.put('/dismissed', { articleIds: ids.slice(from, from + 400) });
  }
  const rows = () => context.store.db.selectFrom('dismissed').select('articleId').execute();
  expect(await rows()).toHaveLength(1000);
  await reader.delete('/account');
  expect(await rows()).toEqual([]);
});
