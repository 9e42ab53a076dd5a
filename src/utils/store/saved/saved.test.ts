import { expect, onTestFinished, test, vi } from 'vitest';
import { readerReplies } from '../../../../test/readerReplies';
import { testCard, testDetail, testFeedItem, testFeedPage } from '../../../../test/testArticles';
import { settle, signedInStore } from '../../../../test/testStore';
import { getArticles } from '../../../types/api/articles';
import { getSaved, putSaved } from '../../../types/api/saved';
import { savedList } from '../../articles/savedEntries';
import { articlesHeld } from '../articles/articlesSlice';
import { stockLibrary } from '../articles/libraryThunks';
import { showFeed } from '../feed/loadFeed';
import { forgetReader } from '../session/endSession';
import { loadSaved, saveArticle, syncSaved, unsaveArticle } from './savedThunks';

async function launch(serving, storage?) {
  const replies = serving ? readerReplies(serving) : (server) => server.setReachable(false);
  const app = await signedInStore({ storage, replies });
  onTestFinished(app.stop);
  const { dispatch, getState } = app.store;
  await dispatch(loadSaved());
  return {
    ...app,
    dispatch,
    held: (id) => getState().articles.byId[id],
    listed: () => savedList(getState().saved.entries).map((e) => `${e.articleId} ${e.syncState}`),
    inLibrary: async () => (await app.device.platform.articleStorage.keys()).length,
    restart: (next) => app.persistor.flush().then(() => launch(next, app.device.storage)),
  };
}

test('offline changes collapse to the last action, and survive a restart', async () => {
  const app = await launch();
  await app.dispatch(saveArticle(testCard('1')));
  await app.dispatch(saveArticle(testCard('2')));
  app.dispatch(unsaveArticle(testCard('2')));
  const offline = await app.restart();
  expect([offline.listed(), offline.held('1')]).toEqual([['1 pendingAdd'], testCard('1')]);

  const online = await offline.restart({});
  const { changes } = online.server.calls(putSaved)[0].body;
  expect(changes.map(({ articleId, saved }) => `${articleId} ${saved}`)).toEqual([
    '2 false',
    '1 true',
  ]);
  expect([online.listed(), online.held('1')]).toEqual([['1 synced'], testDetail('1')]);
});

test('a save made while the list is on its way is not lost to the reply', async () => {
  const app = await launch({});
  let reply;
  app.server.on(getSaved, () => new Promise((resolve) => (reply = resolve)));
  const syncing = app.dispatch(syncSaved());
  await settle();
  await app.dispatch(saveArticle(testCard('1')));
  reply({ items: [] });
  await syncing;
  await settle();
  expect(app.listed()).toEqual(['1 synced']);
});

test('a save that the server has no room for stays on the device', async () => {
  const app = await launch({});
  app.server.on(putSaved, () => ({ items: [], refusedIds: ['1'] }));
  await app.dispatch(saveArticle(testCard('1')));
  await settle();
  expect([app.listed(), app.server.calls(putSaved).length]).toEqual([['1 pendingAdd'], 1]);
});

test('a restored server gets the saves that it lost, and the device keeps those it cannot take', async () => {
  const app = await launch({});
  const item = (articleId) => ({ articleId, savedAt: '2026-01-01T00:00:00.000Z', revision: 1 });
  app.server.on(getSaved, () => ({ items: ['1', '2', '3'].map(item), historyId: 'first' }));
  await app.dispatch(loadSaved());

  app.server.on(getSaved, () => ({ items: [item('1')], historyId: 'restored' }));
  const reply = { items: ['1', '2'].map(item), refusedIds: [], historyId: 'restored' };
  app.server.on(putSaved, () => ({ ...reply, unknownIds: ['3'] }));
  await app.dispatch(loadSaved());
  expect(app.listed()).toEqual(['1 synced', '2 synced', '3 deviceOnly']);
  expect(app.server.calls(putSaved)).toMatchObject([
    { body: { changes: [{ articleId: '2' }, { articleId: '3', pmid: testCard('3').pmid }] } },
  ]);

  app.server.on(putSaved, () => ({ ...reply, items: ['1', '2', '900'].map(item) }));
  await app.dispatch(loadSaved());
  expect(app.listed()).toEqual(['1 synced', '2 synced', '900 synced']);
});

test('hundreds of saved articles are whole offline, and are fetched only once', async () => {
  const savedIds = Array.from({ length: 600 }, (_, i) => String(i + 1));
  const online = await (await launch({ savedIds })).restart({ savedIds });
  expect(online.server.calls(getArticles)).toEqual([]);
  const offline = await online.restart();
  expect(savedIds.map(offline.held)).toEqual(savedIds.map((id) => testDetail(id)));
});

test('a later retraction reaches the saved copy', async () => {
  const details = [testDetail('1', { revision: 2, retracted: true })];
  const app = await (await launch({ savedIds: ['1'] })).restart({ savedIds: ['1'], details });
  expect((await app.restart()).held('1').retracted).toBe(true);
});

test('a newer card flags the saved copy without taking its text away', async () => {
  const app = await (await launch({ savedIds: ['1'] })).restart();
  app.dispatch(articlesHeld([testCard('1', { revision: 2, retracted: true })]));
  expect(app.held('1')).toMatchObject(testDetail('1', { retracted: true }));
});

test('the library lets go of old feed articles, never of saved ones, and is emptied at sign-out', async () => {
  const showing = async (app) => {
    await app.dispatch(showFeed());
    await app.dispatch(stockLibrary());
    return app;
  };
  const serving = (ids) => ({
    savedIds: ['1'],
    page: testFeedPage(ids.map((id) => testFeedItem(id))),
  });
  const first = await showing(await launch(serving(['1', '2', '3'])));
  expect(await first.inLibrary()).toBe(3);
  const later = await showing(await first.restart(serving(['4'])));
  expect(await later.inLibrary()).toBe(2);
  expect((await later.restart()).held('1')).toEqual(testDetail('1'));
  await later.dispatch(forgetReader());
  expect(await later.inLibrary()).toBe(0);
});

test('on a full device a save still reaches the server, and the reader is told', async () => {
  const app = await launch({});
  vi.spyOn(console, 'warn').mockReturnValue();
  app.device.platform.articleStorage.setMany = () => Promise.reject(new Error('disk full'));
  expect(await app.dispatch(saveArticle(testCard('1')))).toBe('notOnDevice');
  await settle();
  expect(app.listed()).toEqual(['1 synced']);
});
