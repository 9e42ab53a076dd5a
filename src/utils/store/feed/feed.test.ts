import { describe, expect, test } from 'vitest';
import { testCard } from '../../../../test/testArticles';
import { failure } from '../../../../test/testStore';
import { getFilters } from '../../../types/api/catalog';
import { putVisit, queryFeed } from '../../../types/api/feed';
import { getPreferences } from '../../../types/api/preferences';
import { putReads } from '../../../types/api/reads';
import { libraryIn } from '../../articles/articleLibrary';
import { markOf } from '../../articles/feedReads';
import { toInterest, toSelection } from '../../matching/selection';
import { articlesHeld } from '../articles/articlesSlice';
import { readLibrary } from '../articles/libraryThunks';
import { choicesSaved } from '../preferences/preferencesSlice';
import { saveEdits } from '../preferences/syncPreferences';
import { markRead } from '../reads/readsSlice';
import { feedActions } from './feedSlice';
import { filterForNow, loadMore, loadTop, markAllRead, refreshFeed, showFeed } from './loadFeed';
import { refreshIfDue } from './visits';
import { backendOf, EPILEPSY, holdReplies, LAST_WEEK, launch } from '../../../../test/feedApp';

describe('requests', () => {
  test('a filter change cancels the request in flight, whose late reply is dropped', async () => {
    const backend = backendOf(1, [1, EPILEPSY], [1, { designId: 'cohort' }]);
    const app = await launch(backend);
    const { held, release } = holdReplies(app.server, backend);
    for (const selection of [{ topicIds: ['epilepsy'] }, { designIds: ['cohort'] }]) {
      app.dispatch(filterForNow(toSelection(selection)));
      app.dispatch(showFeed());
    }
    expect([app.ids(), held.map(({ signal }) => signal.aborted)]).toEqual([
      [3, 2, 1],
      [true, false],
    ]);
    expect(app.dispatch(markAllRead())).toBeNull();
    await release();
    expect([app.ids(), app.feed().request.state]).toEqual([[3], 'idle']);
  });

  test('a page that failed can be asked for again', async () => {
    const backend = backendOf([300, LAST_WEEK]);
    const app = await launch(backend);
    app.server.on(queryFeed, () => failure('server'));
    await app.act(loadMore());
    expect(app.feed().request).toEqual({ state: 'failed', reason: 'more', failure: 'server' });
    backend.attach(app.server);
    await app.act(loadMore());
    expect(app.ids()).toHaveLength(240);
  });

  test('a refresh also fetches the journal list and the preferences', async () => {
    const app = await launch(backendOf(1));
    const asked = () => [getFilters, getPreferences].map((route) => app.server.calls(route).length);
    const before = asked();
    await app.act(refreshFeed());
    expect(asked()).toEqual(before.map((count) => count + 1));
  });
});

describe('refreshing', () => {
  test('new articles wait while the reader is in the list, and are no visit until shown', async () => {
    const backend = backendOf(2);
    const app = await launch(backend);
    app.dispatch(feedActions.listScrolled(true));
    backend.add(1);
    await app.returnAfter(1);
    expect([app.ids(), backend.state.seen]).toEqual([[2, 1], 2]);
    await app.act(feedActions.heldBackShown());
    expect([app.ids(), backend.state.seen]).toEqual([[3, 2, 1], 3]);
  });

  test('they appear at once in an untouched list, and when the reader asks', async () => {
    const backend = backendOf(1);
    const app = await launch(backend);
    backend.add(1);
    await app.returnAfter(1);
    expect(app.ids()).toEqual([2, 1]);
    app.dispatch(feedActions.listScrolled(true));
    backend.add(1);
    await app.act(loadTop('refresh'));
    expect(app.ids()).toEqual([3, 2, 1]);
  });

  test('a retraction and a read on another device reach any card on resume', async () => {
    const backend = backendOf([300, LAST_WEEK]);
    const app = await launch(backend);
    await app.act(loadMore());
    app.dispatch(feedActions.listScrolled(true));
    Object.assign(backend.articles[69], { retracted: true, revision: 2 });
    backend.state.changes.push({ read: true, covers: ({ id }) => id === '150' });
    await app.returnAfter(1);
    const { items } = app.feed().shown;
    expect(items.filter((it) => it.retracted || it.read).map(({ id }) => id)).toEqual([
      '150',
      '70',
    ]);
    expect(items).toHaveLength(240);
  });
});

describe('what the feed says', () => {
  test('new articles count on every page, and less those that are read', async () => {
    const backend = backendOf(1500);
    const app = await launch(backend);
    for (const id of app.ids().slice(0, 40)) app.dispatch(markRead(String(id)));
    expect(app.news()).toEqual({ kind: 'new', count: 1460 });
    app.dispatch(markRead('1'));
    await app.act(refreshIfDue());
    expect(app.news()).toEqual({ kind: 'new', count: 1459 });
  });

  test('after a restart, today’s unread articles are not “caught up”', async () => {
    const app = await (await launch(backendOf([9, LAST_WEEK], 151))).restart();
    expect(app.news()).toEqual({ kind: 'unreadToday', count: 151 });
    for (const id of app.ids().slice(0, 151)) app.dispatch(markRead(String(id)));
    expect(app.news()).toEqual({ kind: 'nothingToday' });
    await app.act(markAllRead());
    expect(app.news()).toEqual({ kind: 'caughtUp' });
    expect((await app.restart({ offline: true })).news()).toBeNull();
  });

  test('“new” and “newly matched” last for a visit, and a long absence starts another', async () => {
    const app = await launch(backendOf([1, { newlyMatched: true }]));
    await app.returnAfter(29);
    expect(markOf(app.feed().shown.items[0])).toBe('newlyMatched');
    app.device.setConnected(false);
    await app.returnAfter(30);
    expect(markOf(app.feed().shown.items[0])).toBeUndefined();
    expect(app.server.calls(putVisit)).toHaveLength(1);
  });

  test('an article opened while a page is on its way stays read', async () => {
    const backend = backendOf(3);
    const app = await launch(backend);
    const { release } = holdReplies(app.server, backend);
    app.dispatch(loadTop('refresh'));
    await app.act(markRead('2'));
    await release();
    expect(app.feed().shown.items.map(({ read }) => read)).toEqual([false, true, false]);
  });
});

describe('scope', () => {
  const preferences = {
    topicIds: ['stroke'],
    interests: [toInterest({ id: 'fits', topicIds: ['epilepsy'] })],
  };

  test('one interest can be read, and marked as read, by itself, also offline', async () => {
    const backend = backendOf(2, [2, EPILEPSY]);
    const app = await (await launch(backend, { preferences })).restart({ offline: true });
    await app.change(feedActions.scopeChosen({ kind: 'interest', id: 'fits' }));
    expect(app.ids()).toEqual([4, 3]);
    await app.act(markAllRead());
    await app.change(feedActions.scopeChosen({ kind: 'own' }));
    expect(app.feed().shown.items.map(({ read }) => read)).toEqual([true, true, false, false]);
    await app.act(() => app.device.setConnected(true));
    expect(backend.countUnread()).toBe(2);
  });

  test('a term that is muted offline is looked for in the stored abstracts', async () => {
    const app = await (await launch(backendOf(2))).restart({ offline: true });
    const mute = (value) => saveEdits([{ kind: 'mute', group: 'term', value, muted: true }]);
    await app.change(mute('migraine'));
    expect(app.ids()).toEqual([2, 1]);
    await app.change(mute('recurs'));
    expect(app.ids()).toEqual([]);
  });

  test('a temporary filter is no visit, is not cached, and ends when choices are saved', async () => {
    const backend = backendOf(1);
    const app = await launch(backend);
    backend.add(1, EPILEPSY);
    await app.change(filterForNow(toSelection({ topicIds: ['epilepsy'] })));
    expect([app.ids(), backend.state.seen, app.feed().cached.items.length]).toEqual([[2], 1, 2]);
    await app.change(choicesSaved());
    expect(app.ids()).toEqual([2, 1]);
  });
});

describe('offline', () => {
  test('all of today opens, whichever list was on screen, and no launch cuts the cache', async () => {
    const backend = backendOf([300, LAST_WEEK], 250);
    const first = await launch(backend);
    await first.change(feedActions.unreadOnlySwitched(true));
    await first.act(markAllRead());
    backend.add(120);
    const app = await (await first.restart()).restart({ offline: true });
    expect(app.ids()).toHaveLength(120);
    await app.change(feedActions.unreadOnlySwitched(false));
    expect(app.ids()).toHaveLength(400);
    const library = libraryIn(app.device.platform.articleStorage);
    expect(await library.lacking(app.feed().shown.items)).toEqual([]);
    expect((await app.restart()).ids()).toHaveLength(400);
  });

  test('a list of the unread goes on from the cache when its next page cannot be had', async () => {
    const app = await launch(backendOf(150));
    await app.change(feedActions.unreadOnlySwitched(true));
    app.device.setConnected(false);
    await app.act(loadMore());
    expect(app.ids()).toHaveLength(150);
  });

  test('marks reach the server in the order in which they were made', async () => {
    const backend = backendOf(5);
    const app = await (await launch(backend)).restart({ offline: true });
    [markRead('1', false), markAllRead(), markRead('2', false)].forEach((it) => app.dispatch(it));
    backend.add(1);
    const { items } = (await app.restart()).feed().shown;
    expect(items.filter(({ read }) => !read).map(({ id }) => id)).toEqual(['6', '2']);
  });

  test('a mark that meets a rate limit is kept, and still shows', async () => {
    const app = await launch(backendOf(1));
    app.server.on(putReads, () => failure('rejected', { code: 'tooManyAttempts' }));
    app.dispatch(markRead('1'));
    await app.act(loadTop('refresh'));
    expect([app.services.countUnsynced(), app.feed().shown.items[0].read]).toEqual([1, true]);
  });

  test('the cache fits an Android row however large the cards', async () => {
    const app = await launch(backendOf([60, { title: '€"'.repeat(10_000) }]));
    await app.persistor.flush();
    expect(Buffer.byteLength(app.device.storage.get('persist:feed'))).toBeLessThan(2_000_000);
    expect(app.feed().cached.items.length).toBeGreaterThan(15);
  });
});

test('the stored copy of an article does not take back a retraction that a card told of', async () => {
  const app = await launch(backendOf(1));
  await app.act(readLibrary(['1']));
  app.dispatch(articlesHeld([testCard('1', { revision: 2, retracted: true })]));
  await app.act(readLibrary(['1']));
  expect(app.store.getState().articles.byId['1'].retracted).toBe(true);
});

test('after a restore, cards, articles and marks are the server’s again', async () => {
  const backend = backendOf([5, { revision: 7, title: 'Before' }]);
  const first = await launch(backend);
  backend.articles.length = 0;
  backend.add(2, { title: 'After' });
  Object.assign(backend.state, { historyId: 'second', seen: 0 });
  await first.returnAfter(1);
  expect([first.ids(), first.news()]).toEqual([[2, 1], { kind: 'new', count: 2 }]);
  const stored = await libraryIn(first.device.platform.articleStorage).get(['1', '2', '5']);
  expect(stored.map(({ title }) => title)).toEqual(['After', 'After']);
});
