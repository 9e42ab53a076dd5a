import { configureStore } from '@reduxjs/toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { READER, settle } from '../../../test/testStore';
import { connectionFeature, problemChanged, serverChosen } from './connection/connectionSlice';
import { createSync } from './createSync';
import { sessionExpired, sessionFeature, signedIn } from './session/sessionSlice';

const offlineChanged = (offline) => problemChanged(offline ? 'offline' : null);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUp() {
  const world = { reasons: [], pending: 0, reachable: false, work: async () => {} };
  const call = async () => {
    store.dispatch(offlineChanged(!world.reachable));
    return { ok: false };
  };
  const store = configureStore({
    reducer: { connection: connectionFeature.reducer, session: sessionFeature.reducer },
    middleware: (defaults) => defaults({ thunk: { extraArgument: { call } } }),
  });
  const feature = {
    sync: (reason) => () => (world.reasons.push(reason), world.work()),
    unsynced: () => world.pending,
  };
  const sync = createSync([feature], store);
  store.subscribe(sync.watch);
  store.dispatch(serverChosen('https://digest.example.org'));
  store.dispatch(signedIn({ user: READER, server: '', onboarded: true }));
  return { world, store, sync };
}

it('retries ever more slowly while changes are pending, and then stops', async () => {
  const { world, sync } = setUp();
  world.pending = 1;
  sync.watch();
  await vi.advanceTimersByTimeAsync(5_000 + 10_000 + 20_000);
  expect(world.reasons).toEqual(['retry', 'retry', 'retry']);
  world.pending = 0;
  await vi.advanceTimersByTimeAsync(40_000);
  expect(world.reasons).toHaveLength(3);
  expect(vi.getTimerCount()).toBe(0);
});

it('finds a server that has come back, though the network never changed', async () => {
  const { world, store } = setUp();
  store.dispatch(offlineChanged(true));
  await vi.advanceTimersByTimeAsync(5_000);
  expect(world.reasons).toEqual([]);
  world.reachable = true;
  await vi.advanceTimersByTimeAsync(10_000);
  expect(world.reasons).toEqual(['reconnect']);
});

it('syncs once when the network returns, after the sync that was still hanging', async () => {
  const { world, sync } = setUp();
  let finish;
  world.work = () => new Promise((resolve) => (finish = resolve));
  void sync.sync('start');
  [true, false, true, true].forEach(sync.onConnectionChange);
  await settle();
  expect(world.reasons).toEqual(['start']);
  finish();
  await settle();
  finish();
  await settle();
  expect(world.reasons).toEqual(['start', 'reconnect']);
});

it('does not spin when one request of a sync fails and the next succeeds', async () => {
  const { world, store, sync } = setUp();
  world.work = async () => [true, false].forEach((is) => store.dispatch(offlineChanged(is)));
  await sync.sync('start');
  await settle();
  expect(world.reasons).toEqual(['start']);
});

it('does nothing without a session', async () => {
  const { world, store, sync } = setUp();
  world.pending = 1;
  store.dispatch(sessionExpired());
  await sync.sync('foreground');
  expect([world.reasons, vi.getTimerCount()]).toEqual([[], 0]);
});
