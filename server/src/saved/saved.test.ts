import { expect, test } from 'vitest';
import { MOST_SAVED_ARTICLES, MOST_SAVED_CHANGES_PER_CALL } from '../../../src/types/api/saved';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';

const second = (n) => new Date(Date.UTC(2026, 2, 10, 9, 0, n)).toISOString();

async function twoDevices(articles = 3) {
  const server = await testServer();
  server.context.setNow(second(0));
  const ids = await addArticles(server.context, Array(articles).fill({}));
  const phone = await server.signUp();
  const tablet = await server.signIn(phone.email);
  /** Times are seconds: `at` and `sent` on the device's clock, `arrives` on the server's. */
  const act = async (device, articleId, saved, at, { sent = at, arrives = sent, ...rest } = {}) => {
    server.context.setNow(second(arrives));
    const changes = [{ articleId, saved, at: second(at), ...rest }];
    return (await device.put('/saved', { changes, sentAt: second(sent) })).body;
  };
  const listed = async () => (await tablet.get('/saved')).body.items.map((item) => item.articleId);
  return { ...server, ids, phone, tablet, act, listed };
}

test('lists the newest save first, on every device of that reader only', async () => {
  const { phone, act, listed, signUp } = await twoDevices();
  await act(phone, '2', true, 1);
  const { items } = await act(phone, '1', true, 2);
  expect(items[0]).toEqual({ articleId: '1', savedAt: second(2), revision: 1 });
  expect(await listed()).toEqual(['1', '2']);
  expect((await (await signUp()).get('/saved')).body.items).toEqual([]);
});

test('a stale save does not undo a newer removal, nor a stale removal a newer save', async () => {
  const { phone, tablet, act, listed } = await twoDevices();
  await act(phone, '1', false, 20);
  await act(phone, '2', true, 20);
  await act(tablet, '1', true, 10, { sent: 30 });
  await act(tablet, '2', false, 10, { sent: 30 });
  expect(await listed()).toEqual(['2']);
});

test('a device whose clock runs a day ahead gains nothing by it', async () => {
  const { phone, tablet, act, listed } = await twoDevices();
  await act(phone, '1', true, 20);
  await act(tablet, '1', false, 86_410, { sent: 86_430, arrives: 30 });
  expect(await listed()).toEqual(['1']);
});

test('a slow request does not outrank the next action of the same device', async () => {
  const { phone, act, listed } = await twoDevices();
  await act(phone, '1', true, 1, { arrives: 9 });
  await act(phone, '1', false, 2, { sent: 10 });
  expect(await listed()).toEqual([]);
});

test('an action counts after the device’s clock was set back', async () => {
  const { phone, act, listed } = await twoDevices();
  await act(phone, '1', true, 3600, { arrives: 1 });
  await act(phone, '1', false, 5);
  expect(await listed()).toEqual([]);
});

test('a repeated request changes nothing', async () => {
  const { phone, act } = await twoDevices();
  const first = await act(phone, '1', true, 1);
  expect(await act(phone, '1', true, 1, { sent: 50, arrives: 58 })).toEqual(first);
});

test('an undone removal keeps its place', async () => {
  const { phone, act, listed } = await twoDevices();
  await act(phone, '1', true, 1);
  await act(phone, '2', true, 2);
  await act(phone, '1', false, 3);
  await act(phone, '1', true, 4, { savedAt: second(1) });
  expect(await listed()).toEqual(['2', '1']);
});

test('gives the revision that the article has now', async () => {
  const { context, phone, act } = await twoDevices();
  await act(phone, '1', true, 1);
  await retagArticles(context, [{ id: '1', designId: 'rct' }]);
  expect((await phone.get('/saved')).body.items[0].revision).toBe(2);
});

test('a save follows a duplicate to its survivor, and one removal ends it', async () => {
  const { context, phone, act, listed } = await twoDevices();
  await act(phone, '2', true, 1);
  await act(phone, '3', true, 2);
  await act(phone, '1', false, 3);
  await retagArticles(context, [
    { id: '2', mergedInto: '1' },
    { id: '3', mergedInto: '1' },
  ]);
  expect(await listed()).toEqual(['1']);
  await act(phone, '3', false, 4);
  expect(await listed()).toEqual([]);
});

test('names unknown articles, and does not let them block a device’s queue', async () => {
  const { phone, act } = await twoDevices();
  for (const id of ['99', 'abc', '1e9']) {
    expect(await act(phone, id, true, 1)).toMatchObject({
      items: [],
      refusedIds: [],
      unknownIds: [id],
    });
  }
});

test('refuses saves beyond the limit by name, and takes them once there is room', async () => {
  const { phone, ids, act } = await twoDevices(MOST_SAVED_ARTICLES + 1);
  const changes = ids.map((articleId) => ({ articleId, saved: true, at: second(0) }));
  expect((await phone.put('/saved', { changes })).status).toBe(400);
  let reply;
  while (changes.length > 0) {
    reply = await phone.put('/saved', { changes: changes.splice(0, MOST_SAVED_CHANGES_PER_CALL) });
  }
  expect(reply.body.refusedIds).toEqual([ids.at(-1)]);
  await act(phone, '1', false, 1);
  const { items, refusedIds } = await act(phone, ids.at(-1), true, 2);
  expect([items.length, refusedIds]).toEqual([MOST_SAVED_ARTICLES, []]);
});

test('a save under an id that the store never had finds its article by PMID, or is named', async () => {
  const { phone, act, listed } = await twoDevices();
  expect((await act(phone, '70', true, 1, { pmid: '90000002' })).unknownIds).toEqual([]);
  expect((await act(phone, '71', true, 2, { pmid: '1' })).unknownIds).toEqual(['71']);
  expect(await listed()).toEqual(['2']);
});

test('a save dated by a server clock that ran ahead can still be removed', async () => {
  const { phone, tablet, act, listed } = await twoDevices();
  await act(phone, '1', true, 1, { arrives: 30 * 86_400 });
  await act(tablet, '1', false, 10);
  expect(await listed()).toEqual([]);
});

test('keeps only the latest removals', async () => {
  const { context, ids, phone } = await twoDevices(2200);
  for (let at = 0; at < ids.length; at += MOST_SAVED_CHANGES_PER_CALL) {
    const batch = ids.slice(at, at + MOST_SAVED_CHANGES_PER_CALL);
    const changes = batch.map((articleId) => ({ articleId, saved: false, at: second(0) }));
    expect((await phone.put('/saved', { changes })).status).toBe(200);
  }
  expect(await context.store.db.selectFrom('savedArticles').selectAll().execute()).toHaveLength(
    2000,
  );
});
