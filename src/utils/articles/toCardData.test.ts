import { expect, test } from 'vitest';
import { testCard, testDetail, testSummary } from '../../../test/testArticles';
import { testCatalog } from '../../../test/testCatalog';
import { acceptedIds } from '../matching/criteria';
import { searchSaved } from './searchSaved';
import { toCardData } from './toCardData';

const catalog = testCatalog();
const reading = (ticked = [], language = 'en') => ({
  ...{ catalog, language, ownTopics: acceptedIds(ticked, catalog, 'topic') },
});

test('puts the reader’s own topics first, and gives "General" no chip', () => {
  const article = testCard('1', { topicIds: ['stroke', 'tia', 'epilepsy', 'epilepsy-general'] });
  const topics = (ticked) => toCardData(article, reading(ticked)).topics;
  expect(topics([])).toEqual(['Stroke', 'Epilepsy', 'TIA']);
  expect(topics(['tia'])).toEqual(['TIA', 'Stroke', 'Epilepsy']);
  expect(topics(['epilepsy-general'])).toEqual(['Epilepsy', 'Stroke', 'TIA']);
});

test('a date is no more exact than it is known', () => {
  const date = (pubDatePrecision) =>
    toCardData(testCard('1', { pubDate: '2026-01-01', pubDatePrecision }), reading()).date;
  expect(['day', 'month', 'year'].map(date)).toEqual(['1 Jan 2026', 'Jan 2026', '2026']);
});

test('a retraction outranks an expression of concern', () => {
  const article = testCard('1', { retracted: true, expressionOfConcern: true });
  expect(toCardData(article, reading()).warning).toBe('retracted');
});

test('a whole article’s finding follows the language, and falls back to English', () => {
  const article = testDetail('1', { summaries: { en: testSummary('en'), es: testSummary('es') } });
  expect(toCardData(article, reading([], 'es')).finding.lang).toBe('es');
  expect(toCardData(article, reading([], 'nl')).finding.lang).toBe('en');
  expect(toCardData({ ...article, summaryStatus: 'blocked' }, reading()).finding).toBeNull();
});

test.each([
  ['muller', ['1']],
  ['ictus LANCET', ['2']],
  ['randomised recurs', ['1']],
  ['test.2', ['2']],
  ['(hr 0.72', ['1']],
  ['  ', ['1', '2']],
  ['null', []],
])('a search of saved articles for "%s" finds %j', (query, ids) => {
  const saved = [
    testDetail('1', { authors: ['Müller A'] }),
    testCard('2', { journalId: 'lancet' }),
  ];
  expect(searchSaved(saved, query, reading([], 'es')).map(({ id }) => id)).toEqual(ids);
});
