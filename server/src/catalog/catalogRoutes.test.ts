import { describe, expect, it, onTestFinished } from 'vitest';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { EDITOR } from '../../test/support/curating';
import { testServer } from '../../test/support/testServer';
import { editJournal } from '../admin/editJournals';
import { openContext } from '../openContext';
import { addDays } from '../runtime/time';

const rateOf = async (reader, id) =>
  (await reader.get('/filters')).body.journals.find((one) => one.id === id).articlesPerWeek;

const daysAgo = (context, days, count = 1) =>
  Array(count).fill({ indexedAt: addDays(context.clock(), -days).toISOString() });

describe('GET /filters', () => {
  it('answers 304 until another process changes the catalog', async () => {
    const { context, signUp } = await testServer();
    const reader = await signUp();
    const headers = { 'if-none-match': (await reader.get('/filters')).headers.etag };
    expect(await reader.get('/filters', undefined, { headers })).toMatchObject({
      status: 304,
      body: undefined,
      headers: { 'cache-control': 'private, no-cache' },
    });
    expect(await context.catalog()).toBe(await context.catalog());

    const other = await openContext(context.config);
    onTestFinished(() => other.store.close());
    await editJournal(other, EDITOR, 'brain', { title: 'Brain, renamed' });
    const { status, body } = await reader.get('/filters', undefined, { headers });
    expect(status).toBe(200);
    expect(body.journals.find(({ id }) => id === 'brain').title).toBe('Brain, renamed');
  });

  it("divides a young store's articles by its own age, and counts a duplicate once", async () => {
    const { context, signUp } = await testServer();
    const reader = await signUp();
    expect(await rateOf(reader, 'stroke')).toBe(0);
    const [kept, copy] = await addArticles(context, [
      ...daysAgo(context, 14, 5),
      ...daysAgo(context, 1, 4),
    ]);
    await retagArticles(context, [{ id: copy, mergedInto: kept }]);
    expect(await rateOf(reader, 'stroke')).toBe(4);
  });

  it('counts the last 13 weeks only', async () => {
    const { context, signUp } = await testServer();
    await addArticles(context, [...daysAgo(context, 200, 50), ...daysAgo(context, 91, 26)]);
    expect(await rateOf(await signUp(), 'stroke')).toBe(2);
  });
});
