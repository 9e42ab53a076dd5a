import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import released from '../../../../test/fixtures/device-1.0.json';
import { preferenceServer } from '../../../../test/preferenceServer';
import { testCatalog } from '../../../../test/testCatalog';
import { failure, settle, signedInStore } from '../../../../test/testStore';
import { getFilters } from '../../../types/api/catalog';
import { FIRST_INTEREST_ID, postEdits } from '../../../types/api/preferences';
import { agreesWith, editKey, toChoices } from '../../matching/choices';
import { toInterest } from '../../matching/selection';
import { selectCatalog } from '../catalog/catalogSlice';
import { selectLanguage } from '../session/selectLanguage';
import { selectChoices, selectPreferenceValues } from './preferencesSlice';
import { refreshChoices, saveEdits } from './syncPreferences';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const minute = (n) => new Date(Date.UTC(2026, 2, 10, 10, n));
const interest = (lists) => ({ kind: 'interest', interest: toInterest(lists) });
const locale = (language) => ({ kind: 'locale', locale: language });

async function phone(account, options = {}) {
  const app = await signedInStore({ replies: account.replies, ...options });
  const settled = async (work) => {
    work();
    for (let i = 0; i < 3; i += 1) await settle();
  };
  return {
    ...app,
    state: () => app.store.getState().preferences,
    filter: () => selectChoices(app.store.getState()),
    first: () => selectChoices(app.store.getState()).interests[0],
    at: (n) => (app.clock.time = minute(n)),
    save: (...edits) => settled(() => app.store.dispatch(saveEdits(edits))),
    connect: (connected) => settled(() => app.device.setConnected(connected)),
    resume: () => settled(app.device.foreground),
  };
}

async function twoPhones(saved = {}) {
  const account = preferenceServer(saved);
  const [stale, other] = [await phone(account), await phone(account)];
  await stale.connect(false);
  return { account, stale, other };
}

describe('preferences', () => {
  it('keeps an offline edit and the catalog through a restart, and sends it under its own time', async () => {
    const { account, stale } = await twoPhones();
    stale.at(1);
    await stale.save(locale('nl'));
    await Promise.all([stale.persistor.flush(), vi.advanceTimersByTimeAsync(10)]);
    const replies = (server) => (account.replies(server), server.setReachable(false));
    const again = await phone(account, { storage: stale.device.storage, replies });
    expect(selectLanguage(again.store.getState())).toBe('nl');
    expect(selectCatalog(again.store.getState()).journals).toHaveLength(5);
    again.at(5);
    await again.connect(true);
    expect(again.server.calls(postEdits).map(({ body }) => body)).toEqual([
      { edits: [{ edit: locale('nl'), at: minute(1).toJSON() }], sentAt: minute(5).toJSON() },
    ]);
    expect(again.state().pending).toEqual([]);
  });

  it('fetches the journals and preferences on a refresh, and keeps what did not change', async () => {
    const account = preferenceServer();
    const [first, second] = [await phone(account), await phone(account)];
    const catalog = () => selectCatalog(second.store.getState());
    const before = [second.filter(), catalog()];
    await second.store.dispatch(refreshChoices());
    expect(second.filter()).toBe(before[0]);
    expect(catalog()).toBe(before[1]);
    await first.save(interest({ designIds: ['rct'] }));
    second.server.on(getFilters, () => testCatalog({ bmj: { title: 'The BMJ' } }));
    await second.store.dispatch(refreshChoices());
    expect(second.first().designIds).toEqual(['rct']);
    expect(catalog().journals.at(-1).title).toBe('The BMJ');
  });

  it('lets an older offline edit of an interest lose whole, and says so', async () => {
    const { account, stale, other } = await twoPhones({ topicIds: ['stroke'] });
    const older = interest({ topicIds: ['stroke'], journalIds: ['seizure'] });
    stale.at(1);
    await stale.save(older);
    other.at(2);
    await other.save(interest({ topicIds: ['headache'] }));
    stale.at(3);
    await stale.save(locale('es'));
    await stale.connect(true);
    expect(account.standing).toMatchObject({
      topicIds: ['headache'],
      journalIds: [],
      locale: 'es',
    });
    expect(stale.first()).toMatchObject({ topicIds: ['headache'], journalIds: [] });
    expect(stale.state().notice).toEqual({ kind: 'overruled', edit: older });
  });

  it('raises no alarm when a reply was lost and two edits of one thing go again', async () => {
    const { account, stale } = await twoPhones();
    for (const [n, topic] of ['stroke', 'epilepsy'].entries()) {
      stale.at(n);
      await stale.save(interest({ topicIds: [topic] }));
    }
    stale.server.on(postEdits, (request) => (account.post(request), failure('server')));
    await stale.connect(true);
    stale.server.on(postEdits, account.post);
    await vi.advanceTimersByTimeAsync(20_000);
    expect(stale.state()).toMatchObject({ pending: [], notice: null });
    expect(stale.first().topicIds).toEqual(['epilepsy']);
  });

  it('loses no edit made while a request is in flight', async () => {
    const account = preferenceServer();
    const app = await phone(account);
    const waiting = [];
    app.server.on(postEdits, async (request) => {
      await new Promise((resolve) => waiting.push(resolve));
      return account.post(request);
    });
    await app.save(interest({ topicIds: ['stroke'] }));
    await app.save(interest({ topicIds: ['epilepsy'] }));
    expect(waiting).toHaveLength(1);
    while (waiting.length > 0) {
      waiting.shift()();
      await settle();
      expect(app.first().topicIds).toEqual(['epilepsy']);
    }
    expect(account.standing.topicIds).toEqual(['epilepsy']);
  });

  it('names the cause of a refusal, and saves the other edits', async () => {
    const app = await phone(preferenceServer({ journalIds: ['bmj'] }));
    await app.save(interest({ journalIds: ['lost'] }), locale('nl'));
    expect(app.state()).toMatchObject({
      ...{ pending: [], saved: { journalIds: ['bmj'], locale: 'nl' } },
      notice: { kind: 'refused', problem: { code: 'unknownIds', values: ['lost'] } },
    });
  });

  it('drops only the edit that makes the server refuse a whole call', async () => {
    const account = preferenceServer();
    const app = await phone(account);
    app.server.on(postEdits, (request) =>
      JSON.stringify(request).includes('"es"') ? failure('rejected') : account.post(request),
    );
    const notify = { kind: 'notify', notifyEnabled: true };
    await app.save(interest({ topicIds: ['tia'] }), locale('es'), notify);
    expect(account.standing).toMatchObject({
      topicIds: ['tia'],
      locale: 'en',
      notifyEnabled: true,
    });
    expect(app.state()).toMatchObject({ pending: [], notice: { kind: 'refused' } });
  });

  it('ends onboarding here once it was finished on another device', async () => {
    const account = preferenceServer({ version: 0 });
    const app = await phone(account, { onboarded: false });
    expect(app.store.getState().session.onboarded).toBe(false);
    await (await phone(account)).save(locale('en'));
    await app.resume();
    expect(app.store.getState().session.onboarded).toBe(true);
  });

  it('gives every device the last edit of each thing, whatever their clocks and connections', async () => {
    const ids = fc.constantFrom('a', 'b', 'c');
    const topicIds = fc.subarray(['stroke', 'epilepsy', 'headache'], { minLength: 1 });
    const edits = fc.oneof(
      fc.record({ id: ids, topicIds, terms: fc.subarray(['tau', 'Golla']) }).map(interest),
      ids.map((id) => ({ kind: 'removeInterest', id })),
      fc
        .tuple(fc.constantFrom(['design', 'cohort'], ['term', 'mouse']), fc.boolean())
        .map(([[group, value], muted]) => ({ kind: 'mute', group, value, muted })),
      fc.constantFrom('nl', 'es').map(locale),
      fc.boolean().map((notifyEnabled) => ({ kind: 'notify', notifyEnabled })),
    );
    const link = fc.constantFrom('up', 'down', 'losesReplies');
    const step = fc.record({ device: fc.nat(2), action: fc.oneof(edits, edits, link) });
    const CLOCK_ERRORS = [0, 500, -100_000];

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 24, size: 'max' }), async (steps) => {
        const account = preferenceServer();
        const phones = [await phone(account), await phone(account), await phone(account)];
        const setTime = (n) => {
          account.now = minute(n).getTime();
          phones.forEach((each, device) => each.at(n + CLOCK_ERRORS[device]));
        };
        const setLink = async (each, state) => {
          const lose = (request) => (account.post(request), failure('server'));
          each.server.on(postEdits, state === 'losesReplies' ? lose : account.post);
          await each.connect(state !== 'down');
        };
        const [last, made] = [new Map(), phones.map(() => new Set())];
        for (const [n, { device, action }] of steps.entries()) {
          setTime(n);
          if (typeof action === 'string') await setLink(phones[device], action);
          else {
            last.set(editKey(action), action);
            made[device].add(JSON.stringify([action, phones[device].clock.time]));
            await phones[device].save(action);
          }
        }
        setTime(59);
        for (const each of phones) await setLink(each, 'up').then(each.resume);
        for (const each of phones) await each.resume();

        const standing = toChoices(account.standing);
        for (const edit of last.values()) expect(agreesWith(standing, edit)).toBe(true);
        expect(standing.interests[0].id).toBe(FIRST_INTEREST_ID);
        phones.forEach((each, device) => {
          expect(selectPreferenceValues(each.store.getState())).toEqual(standing);
          const sent = each.server.calls(postEdits).flatMap(({ body }) => body.edits);
          expect(new Set(sent.map(({ edit, at }) => JSON.stringify([edit, at])))).toEqual(
            made[device],
          );
          each.stop();
        });
      }),
      { numRuns: 60 },
    );
  });
});

describe('a device left by release 1.0', () => {
  function storageWith(pending) {
    const row = JSON.parse(released.reading['persist:preferences']);
    row.pending = JSON.stringify([...JSON.parse(row.pending), ...pending]);
    return new Map([['persist:preferences', JSON.stringify(row)]]);
  }
  const old = (n, changes) => ({ id: `e${n}`, changes, editedAt: minute(n), contested: [] });

  async function open(account, pending) {
    const replies = (server) => (account.replies(server), server.setReachable(false));
    return phone(account, { storage: storageWith(pending), replies });
  }

  it('has its selection as the first interest, and sends its pending edits under their times', async () => {
    const account = preferenceServer({ topicIds: ['stroke'] });
    const pending = [old(1, { designIds: ['rct'], locale: 'nl' }), old(2, { journalIds: ['bmj'] })];
    const app = await open(account, pending);
    const wanted = { topicIds: ['stroke'], designIds: ['rct'], journalIds: ['bmj'] };
    expect(app.filter().interests).toEqual([toInterest(wanted)]);
    app.at(30);
    await app.connect(true);
    expect(account.standing).toMatchObject({ ...wanted, locale: 'nl', notifyEnabled: true });
    expect(app.server.calls(postEdits)[0].body.edits.map(({ at }) => at.slice(11, 16))).toEqual([
      ...['08:30', '10:01', '10:01', '10:02'],
    ]);
  });

  it('loses its pending edit to a later one, and none of the interests added since', async () => {
    const account = preferenceServer({ topicIds: ['stroke'] });
    const app = await open(account, [old(1, { journalIds: ['seizure'] })]);
    const other = await phone(account);
    other.at(2);
    await other.save(interest({ topicIds: ['headache'] }), interest({ id: 'b', terms: ['tau'] }));
    app.at(3);
    await app.connect(true);
    expect(app.filter()).toEqual(other.filter());
    expect(app.state().notice.kind).toBe('overruled');
  });
});
