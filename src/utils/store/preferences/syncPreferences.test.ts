import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { preferenceServer } from '../../../../test/preferenceServer';
import { failure, settle, signedInStore } from '../../../../test/testStore';
import { putPreferences } from '../../../types/api/preferences';
import { selectCatalog } from '../catalog/catalogSlice';
import { selectLanguage } from '../session/selectLanguage';
import { selectPreferenceValues, selectSelection } from './preferencesSlice';
import { savePreferences } from './syncPreferences';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function phone(account, options = {}) {
  const app = await signedInStore({ replies: account.replies, ...options });
  const settled = async (work) => {
    work();
    for (let i = 0; i < 3; i += 1) await settle();
  };
  return {
    ...app,
    state: () => app.store.getState().preferences,
    selection: () => selectSelection(app.store.getState()),
    at: (minute) => (app.clock.time = new Date(Date.UTC(2026, 2, 10, 10, minute))),
    save: (changes) => settled(() => app.store.dispatch(savePreferences(changes))),
    connect: (connected) => settled(() => app.device.setConnected(connected)),
    resume: () => settled(app.device.foreground),
  };
}

async function twoPhones() {
  const account = preferenceServer();
  const [stale, other] = [await phone(account), await phone(account)];
  await stale.connect(false);
  return { account, stale, other };
}

describe('preferences', () => {
  it('sends only the edited fields, with the times of the edit and of sending', async () => {
    const { stale } = await twoPhones();
    stale.at(1);
    await stale.save({ locale: 'nl' });
    expect(selectLanguage(stale.store.getState())).toBe('nl');
    stale.at(5);
    await stale.connect(true);
    expect(stale.server.calls(putPreferences).map(({ body }) => body)).toEqual([
      { locale: 'nl', updatedAt: '2026-03-10T10:01:00.000Z', sentAt: '2026-03-10T10:05:00.000Z' },
    ]);
  });

  it('keeps an offline edit and the catalog through a restart, and then syncs', async () => {
    const { account, stale } = await twoPhones();
    await stale.save({ topicIds: ['stroke'] });
    await Promise.all([stale.persistor.flush(), vi.advanceTimersByTimeAsync(10)]);
    const replies = (server) => (account.replies(server), server.setReachable(false));
    const again = await phone(account, { storage: stale.device.storage, replies });
    expect(again.selection().topicIds).toEqual(['stroke']);
    expect(selectCatalog(again.store.getState()).journals).toHaveLength(5);
    await again.connect(true);
    expect(account.standing).toMatchObject({ topicIds: ['stroke'], version: 2 });
    expect(again.state().pending).toEqual([]);
  });

  it('picks up another device on foreground, and otherwise keeps the same objects', async () => {
    const account = preferenceServer();
    const [first, second] = [await phone(account), await phone(account)];
    const [selection, catalog] = [second.selection(), selectCatalog(second.store.getState())];
    await second.resume();
    expect(second.selection()).toBe(selection);
    expect(selectCatalog(second.store.getState())).toBe(catalog);
    await first.save({ designIds: ['rct'] });
    await second.resume();
    expect(second.selection().designIds).toEqual(['rct']);
  });

  it('lets no fresh change of language carry old topics over later ones, and says so', async () => {
    const { account, stale, other } = await twoPhones();
    stale.at(1);
    await stale.save({ topicIds: ['stroke'] });
    other.at(2);
    await other.save({ topicIds: ['epilepsy'] });
    stale.at(3);
    await stale.save({ locale: 'es' });
    await stale.connect(true);
    expect(account.standing).toMatchObject({ topicIds: ['epilepsy'], locale: 'es' });
    expect(stale.selection().topicIds).toEqual(['epilepsy']);
    expect(stale.state().notice).toEqual({ kind: 'overruled' });
  });

  it('keeps an earlier edit when the later write changed something else', async () => {
    const { account, stale, other } = await twoPhones();
    stale.at(1);
    await stale.save({ topicIds: ['stroke'] });
    other.at(2);
    await other.save({ notifyEnabled: true });
    stale.at(3);
    await stale.connect(true);
    expect(account.standing).toMatchObject({ topicIds: ['stroke'], notifyEnabled: true });
    expect(stale.state().notice).toBeNull();
  });

  it('loses no edit made while a request is in flight', async () => {
    const account = preferenceServer();
    const app = await phone(account);
    const waiting = [];
    app.server.on(putPreferences, async (request) => {
      await new Promise((resolve) => waiting.push(resolve));
      return account.put(request);
    });
    await app.save({ topicIds: ['stroke'], designIds: ['rct'] });
    await app.save({ topicIds: ['epilepsy'] });
    expect(waiting).toHaveLength(1);
    while (waiting.length > 0) {
      waiting.shift()();
      await settle();
      expect(app.selection()).toMatchObject({ topicIds: ['epilepsy'], designIds: ['rct'] });
    }
    expect(account.standing).toMatchObject({ topicIds: ['epilepsy'], designIds: ['rct'] });
  });

  it('names refused ids and saves the rest, without widening a list to all', async () => {
    const account = preferenceServer({ journalIds: ['bmj'] });
    const app = await phone(account);
    const refusal = failure('rejected', { code: 'unknownIds', ids: ['gone', 'lost'] });
    app.server.on(putPreferences, (request) =>
      request.body.topicIds.includes('gone') ? refusal : account.put(request),
    );
    await app.save({ topicIds: ['gone', 'stroke'], journalIds: ['lost'] });
    expect(app.selection()).toMatchObject({ topicIds: ['stroke'], journalIds: ['bmj'] });
    expect(app.state()).toMatchObject({ pending: [], notice: { ids: ['gone', 'lost'] } });
  });

  it('tries again after a server error', async () => {
    const account = preferenceServer();
    const app = await phone(account);
    app.server.on(putPreferences, () => failure('server'));
    await app.save({ phaseIds: ['phase-3'] });
    app.server.on(putPreferences, account.put);
    await vi.advanceTimersByTimeAsync(6_000);
    expect(account.standing.phaseIds).toEqual(['phase-3']);
  });

  it('ends onboarding here once it was finished on another device', async () => {
    const account = preferenceServer({ version: 0 });
    const app = await phone(account, { onboarded: false });
    expect(app.store.getState().session.onboarded).toBe(false);
    await (await phone(account)).save({ topicIds: ['stroke'] });
    await app.resume();
    expect(app.store.getState().session.onboarded).toBe(true);
  });

  it('brings two devices to the same values, and never drops the last edit of a field silently', async () => {
    const step = fc.record({
      device: fc.constantFrom(0, 1),
      action: fc.constantFrom('topicIds', 'designIds', 'connect', 'disconnect'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 14 }), async (steps) => {
        const account = preferenceServer();
        const phones = [await phone(account), await phone(account)];
        const last = {};
        for (const [minute, { device, action }] of steps.entries()) {
          phones.forEach((each) => each.at(minute));
          if (action.endsWith('connect')) await phones[device].connect(action === 'connect');
          else {
            last[action] = { device, value: [`id-${minute}`] };
            await phones[device].save({ [action]: last[action].value });
          }
        }
        phones.forEach((each) => each.at(59));
        for (const each of phones) await each.connect(true);
        for (const each of phones) await each.resume();
        for (const each of phones) {
          expect(selectPreferenceValues(each.store.getState())).toEqual(account.standing);
        }
        for (const [field, { device, value }] of Object.entries(last)) {
          if (phones[device].state().notice) continue;
          expect(account.standing[field]).toEqual(value);
        }
      }),
      { numRuns: 60 },
    );
  });
});
