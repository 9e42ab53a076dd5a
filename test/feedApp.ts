import { onTestFinished } from 'vitest';
import { feedServer } from './feedServer';
import { readerReplies } from './readerReplies';
import { settle, signedInStore } from './testStore';
import { queryFeed } from '../src/types/api/feed';
import { feedNews, visibleItems } from '../src/utils/articles/feedReads';
import { feedActions } from '../src/utils/store/feed/feedSlice';
import { showFeed } from '../src/utils/store/feed/loadFeed';
import { beginVisit, recordVisit } from '../src/utils/store/feed/visits';

export const LAST_WEEK = { listedAt: '2026-03-05T02:00:00.000Z' };
export const EPILEPSY = { topicIds: ['epilepsy', 'epilepsy-general'] };
const quiet = async () => {
  for (let turn = 0; turn < 20; turn++) await settle();
};

export function backendOf(...nights) {
  const backend = feedServer();
  for (const night of nights) backend.add(...[night].flat());
  return backend;
}

/** Does what the screen does when it appears, and after each change of query. */
export async function launch(backend, { storage, offline, preferences, before } = {}) {
  const replies = (server) => {
    readerReplies({ preferences })(server);
    backend.attach(server);
    server.setReachable(!offline);
    before?.(server);
  };
  const app = await signedInStore({ storage, replies });
  onTestFinished(app.stop);
  const { dispatch, getState } = app.store;
  const feed = () => getState().feed;
  const now = () => app.clock.time.getTime();
  const act = async (action) => {
    const result = dispatch(action);
    await quiet();
    dispatch(recordVisit());
    await quiet();
    return result;
  };
  dispatch(beginVisit());
  dispatch(feedActions.cameIntoView(now()));
  dispatch(showFeed());
  await act(() => undefined);
  return {
    ...{ ...app, dispatch, feed, act, now },
    change: (action) => (dispatch(action), act(showFeed())),
    ids: () => visibleItems(feed().shown).map(({ id }) => Number(id)),
    news: () => feedNews(feed().shown, now(), feed().visit.answer !== null),
    async restart(options = {}) {
      await app.persistor.flush();
      app.stop();
      return launch(backend, { storage: app.device.storage, preferences, ...options });
    },
    async returnAfter(minutes) {
      dispatch(feedActions.appLeft(now()));
      app.clock.time = new Date(now() + minutes * 60_000);
      await act(() => app.device.foreground());
    },
  };
}

/** Keeps the feed's replies, as they were when asked for, until `release`. */
export function holdReplies(server, backend) {
  const held = [];
  server.on(queryFeed, ({ body }, { signal }) => {
    const page = backend.answer(body);
    return new Promise((resolve) => held.push({ signal, reply: () => resolve(page) }));
  });
  const release = () => (
    backend.attach(server),
    held.toReversed().forEach(({ reply }) => reply()),
    quiet()
  );
  return { held, release };
}
