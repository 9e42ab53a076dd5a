import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { SERVER } from '../../../../test/fakeDevice';
import { preferenceServer } from '../../../../test/preferenceServer';
import { failure, READER, settle, signedInStore, testStore } from '../../../../test/testStore';
import { signIn, signOut } from '../../../types/api/accounts';
import { getHealth } from '../../../types/api/health';
import { getPreferences, postEdits } from '../../../types/api/preferences';
import { toFilter } from '../../matching/selection';
import { api, request } from '../api';
import { savePreferences } from '../preferences/syncPreferences';
import { leave } from './endSession';
import { selectLanguage } from './selectLanguage';
import { authenticate } from './startSession';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const COLLEAGUE = { ...READER, id: 'reader-2', email: 'colleague@example.org' };
const status = ({ store }) => store.getState().session.status;
const stored = ({ device }) => [...device.storage.values()].join();

async function signInAs(app, user, server = SERVER) {
  app.server.on(signIn, () => ({ token: 'token-2', user, onboarded: true }));
  await app.store.dispatch(authenticate({ mode: 'signIn', server, ...user, password: 'password' }));
  await settle();
}

/** A reader whose session turned out to be over when they saved a choice; the app then restarts. */
async function expiredWithChange() {
  const app = await signedInStore();
  app.server.on(postEdits, () => failure('unauthorized', { code: 'unauthorized' }));
  app.store.dispatch(savePreferences(toFilter({ topicIds: ['epilepsy'] })));
  await settle();
  expect(status(app)).toBe('expired');
  return testStore({ storage: app.device.storage });
}

describe('an expired session', () => {
  it('sends its pending changes when the same reader returns', async () => {
    const app = await expiredWithChange();
    expect([status(app), app.server.calls(postEdits)]).toEqual(['expired', []]);
    await signInAs(app, READER);
    expect(app.server.calls(postEdits)[0].body.edits[0].edit.interest.topicIds).toEqual([
      'epilepsy',
    ]);
  });

  it.each([
    ['another reader', COLLEAGUE, SERVER],
    ['the same id on another server', READER, 'https://other.example.org'],
  ])('gives %s none of them', async (_, user, server) => {
    const app = await expiredWithChange();
    await signInAs(app, user, server);
    expect(app.server.calls(postEdits)).toEqual([]);
    expect(stored(app)).not.toContain('epilepsy');
    const withToken = app.server.log.filter(({ options }) => options.token);
    expect(new Set(withToken.map(({ options }) => `${options.server} ${options.token}`))).toEqual(
      new Set([`${server} token-2`]),
    );
  });

  it('is wiped once its account proves to be deleted', async () => {
    const app = await expiredWithChange();
    app.server.on(signIn, () => failure('unauthorized', { code: 'accountNotFound' }));
    await app.store.dispatch(authenticate({ mode: 'signIn', server: SERVER, ...READER }));
    expect(stored(app)).not.toMatch(/epilepsy|reader@/);
  });
});

describe('signing out', () => {
  it('tries to send pending changes, and counts those that did not arrive', async () => {
    const { store, server, services } = await signedInStore();
    store.dispatch(savePreferences(toFilter({ topicIds: ['epilepsy'] })));
    await settle();
    expect(await services.sendUnsynced()).toBe(1);
    expect(server.calls(postEdits)).toHaveLength(2);
  });

  it('tells the server, and leaves nothing on the device without waiting for it', async () => {
    const app = await signedInStore();
    app.server.on(signOut, () => new Promise(() => {}));
    app.store.dispatch(savePreferences(toFilter({ topicIds: ['epilepsy'] })));
    app.device.push.collecting = true;
    app.device.push.shown.push({ text: 'Waiting until the morning' });
    await app.store.dispatch(leave());
    expect(app.server.calls(signOut)).toHaveLength(1);
    expect(stored(app)).not.toMatch(/epilepsy|reader|token-1/);
    expect(app.device.push).toMatchObject({ collecting: false, shown: [] });
  });

  it.each([{ topicIds: ['epilepsy'] }, failure('unauthorized')])(
    'keeps the late reply %j from the next reader',
    async (reply) => {
      const app = await signedInStore();
      let answer;
      app.server.on(getPreferences, () => new Promise((resolve) => (answer ??= resolve)));
      const late = app.services.call(getPreferences, {});
      await app.store.dispatch(leave());
      await signInAs(app, COLLEAGUE);
      answer(reply);
      expect([(await late).kind, status(app)]).toEqual(['cancelled', 'signedIn']);
    },
  );
});

describe('starting', () => {
  it('discards a token that the keychain kept through an uninstall', async () => {
    const credentials = JSON.stringify({ server: SERVER, token: 'token-1' });
    const app = await testStore({ storage: new Map([['credentials.v1', credentials]]) });
    expect(status(app)).toBe('signedOut');
    expect(stored(app)).not.toContain('token-1');
  });

  it('goes on past a damaged row', async () => {
    const app = await signedInStore({ storage: new Map([['persist:feed', '{"cut']]) });
    expect(status(app)).toBe('signedIn');
  });

  it('remembers offline that the server is a sample', async () => {
    const first = await signedInStore({
      replies: (server) => server.on(getHealth, () => ({ ok: true, sample: true })),
    });
    await first.persistor.flush();
    const { store } = await testStore({
      storage: first.device.storage,
      replies: (server) => server.setReachable(false),
    });
    expect(store.getState().connection).toMatchObject({ sample: true, problem: 'offline' });
  });
});

it('says so while the device cannot store a change', async () => {
  const { store, persistor, device } = await signedInStore();
  const change = async (locale) => {
    store.dispatch(savePreferences({ locale }));
    await settle();
    await persistor.flush();
    return store.getState().connection.storageFailed;
  };
  await persistor.flush();
  const full = vi.spyOn(device.platform.storage, 'setItem').mockRejectedValue(new Error('Full'));
  expect(await change('nl')).toBe(true);
  full.mockRestore();
  expect(await change('es')).toBe(false);
});

describe('a failing server', () => {
  const connection = ({ store }) => store.getState().connection;

  it('holds a change up until it arrives, also when other calls succeed meanwhile', async () => {
    const app = await signedInStore();
    app.store.dispatch(savePreferences({ locale: 'nl' }));
    await settle();
    expect(connection(app)).toMatchObject({ problem: 'server', heldUpBy: 'server' });
    await app.services.call(getHealth, {});
    expect(connection(app)).toMatchObject({ problem: null, heldUpBy: 'server' });
    preferenceServer().replies(app.server);
    await vi.advanceTimersByTimeAsync(5_000);
    expect(connection(app).heldUpBy).toBeNull();
  });

  it('is asked ever less often while it is healthy by its own account', async () => {
    const app = await signedInStore();
    app.store.dispatch(savePreferences({ locale: 'nl' }));
    await vi.advanceTimersByTimeAsync(600_000);
    expect(app.server.calls(postEdits).length).toBeLessThan(12);
  });

  it('keeps a reader who signs out waiting for two seconds at most, and the next not at all', async () => {
    const app = await signedInStore();
    app.server.on(postEdits, () => new Promise(() => {}));
    app.store.dispatch(savePreferences({ locale: 'nl' }));
    const answer = vi.fn();
    void app.services.sendUnsynced().then(answer);
    await vi.advanceTimersByTimeAsync(2_000);
    expect(answer).toHaveBeenCalledWith(1);

    await app.store.dispatch(leave());
    preferenceServer({ locale: 'es' }).replies(app.server);
    await signInAs(app, COLLEAGUE);
    expect(selectLanguage(app.store.getState())).toBe('es');
  });
});

it('keeps no query of one reader for the next', async () => {
  const app = await signedInStore({ replies: preferenceServer().replies });
  const { endpoints } = api.injectEndpoints({
    endpoints: (build) => ({ mine: build.query({ query: () => request(getPreferences, {}) }) }),
  });
  expect((await app.store.dispatch(endpoints.mine.initiate())).data.userId).toBe('reader-1');
  await app.store.dispatch(leave());
  expect(app.store.getState().api.queries).toEqual({});
});
