import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getSaved, putSaved } from '../../src/types/api/saved';
import { isSaved, savedList } from '../../src/utils/articles/savedEntries';
import { saveArticle, syncSaved, unsaveArticle } from '../../src/utils/store/saved/savedThunks';
import { testCard } from '../../test/testArticles';
import { failure, signedInStore } from '../../test/testStore';
import { addArticles } from './support/addArticles';
import { testServer } from './support/testServer';

const IDS = ['1', '2', '3'];
const START = Date.parse('2026-03-10T09:00:00Z');

const steps = fc.array(
  fc.record({
    device: fc.nat(2),
    act: fc.constantFrom('star', 'star', 'star', 'restart', 'online', 'offline', 'losingReplies'),
    id: fc.constantFrom(...IDS),
  }),
  { minLength: 10, maxLength: 40 },
);
const clockErrors = fc.array(fc.integer({ min: -1e8, max: 1e8 }), { minLength: 3, maxLength: 3 });

/** The app's real store, talking to the real server over a line that can fail. */
function phone(client, clockError, now) {
  let [app, line] = [undefined, 'online'];
  const over = (send) => async (request) => {
    if (line === 'offline') return failure('offline');
    const { body } = await send(request);
    return line === 'losingReplies' ? failure('timeout') : body;
  };
  async function restart() {
    await app?.persistor.flush();
    app?.stop();
    app = await signedInStore({ storage: app?.device.storage });
    Object.defineProperty(app.clock, 'time', { get: () => new Date(now() + clockError) });
    app.server.on(
      getSaved,
      over(() => client.get('/saved')),
    );
    app.server.on(
      putSaved,
      over(({ body }) => client.put('/saved', body)),
    );
  }
  const entries = () => app.store.getState().saved.entries;
  return {
    list: () => savedList(entries()).map(({ articleId, syncState }) => [articleId, syncState]),
    has: (id) => isSaved(entries()[id]),
    stop: () => app.stop(),
    async perform(act, id?) {
      if (act === 'restart') await restart();
      else if (act !== 'star') line = act;
      else app.store.dispatch((isSaved(entries()[id]) ? unsaveArticle : saveArticle)(testCard(id)));
      await app.store.dispatch(syncSaved());
    },
  };
}

test('three devices with wrong clocks and bad lines agree on each article’s last action', async () => {
  const server = await testServer();
  await addArticles(server.context, [{}, {}, {}]);
  const first = await server.signUp();
  const clients = [first, await server.signIn(first.email), await server.signIn(first.email)];

  await fc.assert(
    fc.asyncProperty(steps, clockErrors, async (script, errors) => {
      await server.context.store.write((tx) => tx.deleteFrom('savedArticles').execute());
      let now = START;
      const phones = clients.map((client, i) => phone(client, errors[i], () => now));
      for (const each of phones) await each.perform('restart');

      let expected = [];
      for (const { device, act, id } of script) {
        server.context.setNow((now += 1000));
        if (act === 'star') {
          expected = expected.filter((other) => other !== id);
          if (!phones[device].has(id)) expected.unshift(id);
        }
        await phones[device].perform(act, id);
      }

      for (const each of [...phones, ...phones]) await each.perform('online');
      phones.forEach((each) => each.stop());
      for (const each of phones) expect(each.list()).toEqual(expected.map((id) => [id, 'synced']));
    }),
    { numRuns: 25 },
  );
});
