import { describe, expect, it } from 'vitest';
import { addArticles, addRun, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { messageText } from './takeMessage';
import { notifyReaders } from './notifyReaders';

const [STROKE, EPILEPSY] = [{ topicIds: ['stroke'] }, { topicIds: ['epilepsy'] }];
const times = (n, article) => Array.from({ length: n }, () => article);
const register = (client, token) => client.post('/devices', { token, platform: 'ios' });
const collect = async (client) => (await client.post('/devices/collect')).body.message;

async function setUp() {
  const server = await testServer();
  const { context } = server;
  context.setNow('2026-03-10T02:10:00Z');
  const subscribe = async (token, preferences = {}) => {
    const reader = await server.signUp();
    await reader.put('/preferences', { ...STROKE, notifyEnabled: true, ...preferences });
    await register(reader, token);
    return reader;
  };
  const run = async (articles) => {
    const runId = await addRun(context);
    const ids = await addArticles(
      context,
      articles.map((article) => ({ ...article, runId })),
    );
    await notifyReaders(context);
    return { runId, ids };
  };
  const tokens = async () =>
    (await context.store.db.selectFrom('devices').select('token').execute()).map((d) => d.token);
  return { server, context, subscribe, run, tokens, reader: await subscribe('phone') };
}

describe('the daily message', () => {
  it('says 7 when 17 arrive and 7 match, as the feed does', async () => {
    const { reader, run } = await setUp();
    await run([...times(7, STROKE), ...times(10, EPILEPSY)]);
    expect((await collect(reader)).text).toBe('7 new articles match your filters');
    expect((await reader.get('/feed')).body.newCount).toBe(7);
  });

  it('counts an article that came to match through late indexing', async () => {
    const { reader, run, context } = await setUp();
    const { ids } = await run([EPILEPSY]);
    context.setNow('2026-03-11T02:10:00Z');
    const runId = await addRun(context);
    await retagArticles(context, [{ id: ids[0], runId, ...STROKE }]);
    await notifyReaders(context);
    expect((await collect(reader)).count).toBe(1);
  });

  it('reaches each device of a reader once, also when one asks twice at a time', async () => {
    const { server, reader, run } = await setUp();
    const tablet = await server.signIn(reader.email);
    await register(tablet, 'tablet');
    await run([STROKE]);
    const messages = await Promise.all([reader, reader, tablet].map(collect));
    expect(messages.filter(Boolean)).toHaveLength(2);
    expect(messages[2].count).toBe(1);
    expect(await collect(tablet)).toBeNull();
  });

  it('comes once a day, whatever runs again and on whichever server', async () => {
    const { reader, run, context } = await setUp();
    await run([STROKE]);
    expect((await collect(reader)).count).toBe(1);
    await Promise.all([notifyReaders(context), notifyReaders(context)]);
    await run([STROKE, STROKE]);
    await register(reader, 'phone');
    expect(await collect(reader)).toBeNull();

    context.setNow('2026-03-11T01:00:00Z');
    await notifyReaders(context);
    expect(await collect(reader)).toBeNull();
    await run(times(3, STROKE));
    // The two that came after yesterday's message are told now, and the first one not again.
    expect((await collect(reader)).count).toBe(5);
  });

  it('still waits when the app registers its device again', async () => {
    const { reader, run } = await setUp();
    await run([STROKE]);
    await register(reader, 'phone');
    expect((await collect(reader)).count).toBe(1);
  });

  it('is not shown again after signing out and in', async () => {
    const { server, reader, run } = await setUp();
    await run([STROKE]);
    await collect(reader);
    await reader.post('/auth/signout');
    const again = await server.signIn(reader.email);
    await register(again, 'phone');
    expect(await collect(again)).toBeNull();
  });

  it('is not sent without matches, for quiet arrivals or when switched off', async () => {
    const { reader, run, subscribe } = await setUp();
    const unwilling = await subscribe('other', { ...EPILEPSY, notifyEnabled: false });
    await run([EPILEPSY, { ...STROKE, quiet: true }]);
    await unwilling.put('/preferences', { notifyEnabled: true });
    expect([await collect(reader), await collect(unwilling)]).toEqual([null, null]);
  });

  it.each([
    ['a day has passed', ({ context }) => context.setNow('2026-03-11T02:10:00Z')],
    ['it is switched off', ({ reader }) => reader.put('/preferences', { notifyEnabled: false })],
    [
      'the reader has seen the feed',
      async ({ reader }) =>
        reader.put('/feed/visit', { asOf: (await reader.get('/feed')).body.asOf }),
    ],
  ])('is dropped once %s', async (_, happen) => {
    const world = await setUp();
    await world.run([STROKE]);
    await happen(world);
    expect(await collect(world.reader)).toBeNull();
  });

  it('is in the language that the reader has when it is collected', async () => {
    const { reader, run } = await setUp();
    await run([STROKE, STROKE]);
    await reader.put('/preferences', { locale: 'es' });
    expect((await collect(reader)).text).toBe('2 artículos nuevos coinciden con sus filtros');
  });

  it('has a singular in each language', () => {
    expect(['en', 'nl', 'es'].map((language) => messageText(1, language))).toEqual([
      '1 new article matches your filters',
      '1 nieuw artikel past bij uw filters',
      '1 artículo nuevo coincide con sus filtros',
    ]);
  });

  it('counts under the choices that stand when it is collected', async () => {
    const { reader, run, subscribe } = await setUp();
    const other = await subscribe('other', { topicIds: ['headache'] });
    await run([...times(3, STROKE), { ...EPILEPSY, title: 'Tolebrutinib in mice' }, EPILEPSY]);
    await reader.put('/preferences', { muted: STROKE });
    expect(await collect(other)).toBeNull();
    await other.put('/preferences', { interests: [{ id: 'drug', terms: ['tolebrutinib'] }] });
    expect([await collect(reader), (await collect(other)).count]).toEqual([null, 1]);
  });

  it('counts what a failed run left and what its retry added as one message', async () => {
    const { reader, run, context } = await setUp();
    await addArticles(context, times(15, STROKE));
    await run(times(34, STROKE));
    expect((await collect(reader)).count).toBe(49);
  });

  it('counts as well when a night brings thousands', async () => {
    const { reader, run } = await setUp();
    await run([...times(3000, EPILEPSY), ...times(4, STROKE)]);
    expect((await collect(reader)).count).toBe(4);
  });

  it('goes on after a night under a clock that was 30 days ahead', async () => {
    const { reader, run, context } = await setUp();
    context.setNow('2026-04-09T02:10:00Z');
    await run([STROKE]);
    expect((await collect(reader)).count).toBe(1);
    for (const day of [11, 12]) {
      context.setNow(`2026-03-${day}T02:10:00Z`);
      await run([STROKE, STROKE]);
      expect(await collect(reader)).toMatchObject({
        count: 2,
        expiresAt: `2026-03-${day + 1}T02:10:00.000Z`,
      });
    }
  });
});

describe('a device', () => {
  it('moves to the reader who signed in on it last', async () => {
    const { reader, subscribe, run } = await setUp();
    const colleague = await subscribe('phone', EPILEPSY);
    await run([STROKE, EPILEPSY, EPILEPSY]);
    expect((await collect(colleague)).count).toBe(2);
    expect((await reader.post('/devices/collect')).status).toBe(404);
  });

  it.each([
    ['signing out', (reader) => reader.post('/auth/signout')],
    ['deleting the account', (reader) => reader.delete('/account')],
    ['reporting its token invalid', (reader) => reader.delete('/devices')],
  ])('is deleted by %s', async (_, act) => {
    const { reader, subscribe, tokens } = await setUp();
    await subscribe('other');
    expect((await act(reader)).status).toBe(200);
    expect(await tokens()).toEqual(['other']);
  });

  it('is deleted after 60 days of silence', async () => {
    const { reader, subscribe, context, run, tokens } = await setUp();
    await subscribe('uninstalled');
    context.setNow('2026-05-01T12:00:00Z');
    await collect(reader);
    context.setNow('2026-05-10T02:10:00Z');
    await run([STROKE]);
    expect(await tokens()).toHaveLength(2);
    context.setNow('2026-05-11T02:10:00Z');
    await run([]);
    expect(await tokens()).toEqual(['phone']);
  });

  it.each(['', 'two words', 'x'.repeat(201)])('is refused with the token %j', async (token) => {
    const { status, body } = await register((await setUp()).reader, token);
    expect([status, body.message]).toEqual([400, expect.stringContaining('token')]);
  });
});
