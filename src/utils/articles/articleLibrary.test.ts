import { expect, test } from 'vitest';
import { fakeDevice } from '../../../test/fakeDevice';
import { testCard, testDetail } from '../../../test/testArticles';
import { libraryIn } from './articleLibrary';

function emptyLibrary() {
  const { platform, storage } = fakeDevice();
  return { library: libraryIn(platform.articleStorage), storage };
}

test('holds the best copy of an article, once', async () => {
  const { library, storage } = emptyLibrary();
  const newest = testDetail('1', { revision: 3 });
  for (const article of [testCard('1'), testDetail('1'), newest, testDetail('1'), testCard('1')]) {
    await library.put([article]);
  }
  expect(await library.get(['1', '2'])).toEqual([newest]);
  expect(storage.size).toBe(1);
});

test('lacks what is absent, only a card, or out of date', async () => {
  const { library } = emptyLibrary();
  await library.put([
    testCard('1', { revision: 2 }),
    testDetail('2'),
    testDetail('3', { revision: 2 }),
  ]);
  const wanted = ['1', '2', '3', '4'].map((id) => ({ id, revision: 2 }));
  expect(await library.lacking(wanted)).toEqual(['1', '2', '4']);
});

test('a damaged article is dropped, so that it is fetched again', async () => {
  const { library, storage } = emptyLibrary();
  await library.put([testDetail('1'), testDetail('2')]);
  storage.set([...storage.keys()][0], '{"format":1,"arti');
  expect(await library.get(['1', '2'])).toEqual([testDetail('2')]);
  expect(await library.lacking([{ id: '1', revision: 1 }])).toEqual(['1']);
});
