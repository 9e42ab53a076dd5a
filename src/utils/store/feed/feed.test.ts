import { describe, expect, onTestFinished, test } from 'vitest';
import { readerReplies } from '../../../../test/readerReplies';
import { testFeedItem, testFeedPage } from '../../../../test/testArticles';
import { failure, settle, signedInStore } from '../../../../test/testStore';
import { getFeed, putVisit } from '../../../types/api/feed';
import { deleteSweep, putReads, putSweep } from '../../../types/api/reads';
import { toSelection } from '../../matching/selection';
import { markRead } from '../reads/readsThunks';
import { filterForNow } from './filterForNow';
import { noteScroll } from './followReader';
import { loadMore, loadTop, showQuery, showWaiting } from './loadFeed';
import { markAllRead } from './markAllRead';
import { beginVisit, comeIntoView, leaveApp, recordVisit } from './visits';

const query = (selection = {}, unreadOnly = false) => ({
  ...{ selection: toSelection(selection), language: 'en', unreadOnly },
});
const pageOf = (ids, fields = {}, item = {}) =>
  testFeedPage(
    [...ids].map((id) => testFeedItem(id, item)),
    fields,
  );

/** Does what the screen does when it appears. Without a page the device is offline. */
async function launch(page, storage?) {
  const app = await signedInStore({ storage, replies: readerReplies({ page }) });
  onTestFinished(app.stop);
  const { dispatch, getState } = app.store;
  if (!page) app.device.setConnected(false);
  dispatch(beginVisit());
  dispatch(comeIntoView());
  await dispatch(showQuery(query()));
  return {
    ...app,
    dispatch,
    feed: () => getState().feed,
    ids: () =>
      getState()
        .feed.shown?.items.map(({ id }) => id)
        .join(''),
    serve: (next) => app.server.on(getFeed, () => next),
    lastQuery: () => app.server.calls(getFeed).at(-1).query,
    restart: (next) => app.persistor.flush().then(() => launch(next, app.device.storage)),
    async returnAfter(minutes) {
      dispatch(leaveApp());
      app.clock.time = new Date(app.clock.time.getTime() + minutes * 60_000);
      app.device.foreground();
      await settle();
    },
  };
}

describe('requests', () => {
  test('a filter change cancels the request in flight, whose late reply is dropped', async () => {
    const app = await launch(pageOf('1'));
    const held = [];
    app.server.on(getFeed, (_, { signal }) => new Promise((reply) => held.push({ reply, signal })));
    for (const topic of ['stroke', 'epilepsy'])
      app.dispatch(showQuery(query({ topicIds: [topic] })));
    expect([app.ids(), ...held.map(({ signal }) => signal.aborted)]).toEqual(['1', true, false]);
    held[1].reply(pageOf('3'));
    held[0].reply(pageOf('2'));
    await settle();
    expect([app.ids(), app.feed().request.state]).toEqual(['3', 'idle']);
  });

  test('a page of the last filter never joins the next one’s list', async () => {
    const app = await launch(pageOf('1', { nextCursor: 'c' }));
    let reply;
    app.serve(new Promise((resolve) => (reply = resolve)));
    app.dispatch(loadMore());
    app.serve(pageOf('7'));
    await app.dispatch(showQuery(query({ topicIds: ['stroke'] })));
    reply(pageOf('2'));
    await settle();
    expect(app.ids()).toBe('7');
  });

  test('a page that failed can be asked for again', async () => {
    const app = await launch(pageOf('1', { nextCursor: 'c' }));
    app.serve(failure('server'));
    await app.dispatch(loadMore());
    app.serve(pageOf('2'));
    await app.dispatch(loadMore());
    expect([app.ids(), app.lastQuery().cursor]).toEqual(['12', 'c']);
  });
});

describe('refreshing', () => {
  test('new articles wait while the reader is in the list, and changed ones update in place', async () => {
    const app = await launch(pageOf('12'));
    app.dispatch(noteScroll(true, 1));
    app.serve(pageOf('312', { asOf: 11 }, { revision: 2, retracted: true }));
    await app.returnAfter(1);
    app.dispatch(recordVisit());
    expect([app.ids(), app.feed().shown.items[0].retracted]).toEqual(['12', true]);
    expect(app.store.getState().reads.visit.asOf).toBe(10);
    app.dispatch(showWaiting());
    expect(app.ids()).toBe('312');
  });

  test('they also wait when the line comes back while the reader is looking at the top', async () => {
    const app = await launch(pageOf('1'));
    app.device.setConnected(false);
    app.clock.time = new Date(app.clock.time.getTime() + 5000);
    app.serve(pageOf('21', { asOf: 11 }));
    app.device.setConnected(true);
    await settle();
    expect([app.ids(), app.feed().waiting.asOf]).toEqual(['1', 11]);
  });

  test('they appear at once in an untouched list, and when the reader asks', async () => {
    const app = await launch(pageOf('1'));
    app.serve(pageOf('21', { asOf: 11 }));
    await app.returnAfter(1);
    expect(app.ids()).toBe('21');
    app.dispatch(noteScroll(true, 1));
    app.serve(pageOf('321', { asOf: 12 }));
    await app.dispatch(loadTop('refresh'));
    expect(app.ids()).toBe('321');
  });
});

test('a long scroll holds a bounded number of cards, and has them again on the way back', async () => {
  const ids = (from) => Array.from({ length: 40 }, (_, i) => String(from + i));
  const app = await launch(pageOf(ids(0), { nextCursor: 'c' }));
  const scrollTo = (place) => (app.dispatch(noteScroll(true, place)), settle());
  for (let from = 40; from < 2000; from += 40) {
    app.serve(pageOf(ids(from), { nextCursor: 'c' }, { read: true }));
    await app.dispatch(loadMore());
    await scrollTo(from);
  }
  const withCard = () => app.feed().shown.items.filter((entry) => entry.title).length;
  expect([app.feed().shown.items.length, withCard()]).toEqual([2000, 360]);

  app.device.setConnected(false);
  await scrollTo(1000);
  app.device.setConnected(true);
  await settle();
  expect(app.feed().shown.items[1000]).toEqual(testFeedItem('1000', { read: true }));
  expect(withCard()).toBe(360);
});

describe('visits', () => {
  test('what is new stays new through a visit, and a long absence starts another', async () => {
    const app = await launch(pageOf('1', {}, { isNew: true }));
    expect(app.lastQuery().since).toBeUndefined();
    app.dispatch(recordVisit());
    await app.returnAfter(29);
    expect(app.lastQuery().since).toBe(5);
    await app.returnAfter(30);
    expect(app.lastQuery().since).toBeUndefined();
    expect(app.server.calls(putVisit)).toEqual([{ body: { asOf: 10 } }]);
  });

  test('a temporary filter is no visit, is not cached, and is gone after a restart', async () => {
    const app = await launch(pageOf('1'));
    app.serve(pageOf('2', { asOf: 11 }));
    app.dispatch(filterForNow(toSelection({ topicIds: ['epilepsy'] })));
    await app.dispatch(showQuery(query({ topicIds: ['epilepsy'] })));
    app.dispatch(recordVisit());
    expect(app.store.getState().reads.visit).toBeNull();
    const again = await app.restart();
    expect([again.ids(), again.feed().temporary]).toEqual(['1', null]);
  });

  test('cached articles are new again only if the reader never saw them', async () => {
    const app = await launch(pageOf('1', {}, { isNew: true }));
    expect((await app.restart()).feed().shown.newCount).toBe(1);
    app.dispatch(recordVisit());
    expect((await app.restart()).feed().shown.newCount).toBe(0);
  });
});

describe('offline', () => {
  test('a filter sifts the cache, and the full list follows on reconnecting', async () => {
    const items = [testFeedItem('1'), testFeedItem('2', { designId: 'cohort' })];
    const app = await launch(testFeedPage(items));
    app.device.setConnected(false);
    await app.dispatch(showQuery(query({ designIds: ['cohort'] })));
    expect([app.ids(), app.feed().shown.sifted]).toEqual(['2', true]);
    app.serve(pageOf('28'));
    app.device.setConnected(true);
    await settle();
    expect([app.ids(), app.feed().shown.sifted]).toEqual(['28', false]);
  });

  test('ten articles that were read offline stay read through a restart and a reconnection', async () => {
    const ids = [...'0123456789'];
    const app = await (await launch(pageOf(ids))).restart();
    ids.forEach((id) => app.dispatch(markRead(id)));
    const again = await app.restart(pageOf(ids));
    expect(again.server.calls(putReads)).toEqual([{ body: { articleIds: ids } }]);
    expect(again.store.getState().reads).toMatchObject({ recent: ids, unsent: [] });
  });

  test.each([
    ['many cards', 1],
    ['huge cards', 30_000],
  ])('the cache fits an Android row with %s', async (_, length) => {
    const big = (from) =>
      pageOf(
        Array.from({ length: 40 }, (_, i) => String(from + i)),
        { nextCursor: `after ${from + 39}` },
        { title: '€'.repeat(length) },
      );
    const app = await launch(big(0));
    for (let from = 40; from < 400; from += 40) {
      app.serve(big(from));
      await app.dispatch(loadMore());
    }
    const { items, nextCursor } = (await app.restart()).feed().shown;
    expect(Buffer.byteLength(app.device.storage.get('persist:feed'))).toBeLessThan(2_000_000);
    expect([items.length, nextCursor]).toEqual(length === 1 ? [200, 'after 199'] : [10, null]);
  });
});

describe('mark all as read', () => {
  test('reaches the server before the next page is asked for, and can be undone', async () => {
    const app = await launch(pageOf('12', { nextCursor: 'c' }));
    const undo = app.dispatch(markAllRead());
    expect(app.feed().cached.items.map(({ read }) => read)).toEqual([true, true]);
    await app.dispatch(loadMore());
    expect(app.server.log.slice(-2).map(({ route }) => route)).toEqual([putSweep, getFeed]);
    undo();
    await settle();
    const [{ params, body }] = app.server.calls(putSweep);
    expect([body.asOf, app.server.calls(deleteSweep)]).toEqual([10, [{ params }]]);
    expect(app.feed().shown.items.map(({ read }) => read)).toEqual([false, false]);
  });

  test('waits offline through a restart, and covers only what was shown', async () => {
    const app = await (await launch(pageOf('1'))).restart();
    app.dispatch(markAllRead());
    const again = await app.restart(pageOf('21', { asOf: 11 }));
    expect(again.server.calls(putSweep).map(({ body }) => body.asOf)).toEqual([10]);
  });
});
