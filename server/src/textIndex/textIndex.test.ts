import { expect, it, onTestFinished } from 'vitest';
import { addArticles } from '../../test/support/addArticles';
import { testContext } from '../../test/support/testContext';
import { indexPending, lastStamp } from './indexPending';
import { openTextIndex } from './textIndex';

it('tells what a term matches, and when that may have changed', async () => {
  const context = await testContext();
  const { store } = context;
  const index = openTextIndex(context);
  onTestFinished(index.close);
  const find = async (term) => [...(await index.findTerm(term))];

  await addArticles(context, [{ title: 'Zebra' }, { title: 'Okapi' }, { title: 'Zebras' }]);
  expect(await lastStamp(store.db)).toBe(0);
  await indexPending(context);
  const stamp = await lastStamp(store.db);
  expect(await find('zebra')).toEqual([1, 3]);
  expect(await find('zebr')).toEqual([]);
  expect(await find('zebra OR')).toEqual([]);

  await addArticles(context, [{ abstract: 'A zebra.' }]);
  await store.write((tx) =>
    tx
      .updateTable('articles')
      .set({ title: 'Okapi', searchIndexed: 0 })
      .where('id', '=', 1)
      .execute(),
  );
  await indexPending(context);
  expect(await lastStamp(store.db)).toBeGreaterThan(stamp);
  expect(await find('okapi')).toEqual([1, 2]);
  expect(await find('zebra')).toEqual([3, 4]);
});
