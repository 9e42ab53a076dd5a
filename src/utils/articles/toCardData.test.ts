import { expect, test } from 'vitest';
import { testCard, testDetail, testSummary } from '../../../test/testArticles';
import { testCatalog } from '../../../test/testCatalog';
import { acceptedIds } from '../matching/criteria';
import { toCardData } from './toCardData';

const catalog = testCatalog();
const context = (ticked = [], language = 'en') => ({
  ...{ catalog, language, ownTopics: acceptedIds(ticked, catalog, 'topic') },
});

test('puts the reader’s own topics first, and gives "General" no chip', () => {
  const article = testCard('1', { topicIds: ['stroke', 'tia', 'epilepsy', 'epilepsy-general'] });
  const topics = (ticked) => toCardData(article, context(ticked)).topics;
  expect(topics(['stroke'])).toEqual(['TIA', 'Epilepsy']);
  expect(topics(['tia'])).toEqual(['TIA', 'Epilepsy']);
  expect(topics(['epilepsy-general'])).toEqual(['Epilepsy', 'TIA']);
});

test('a card shows a subspecialty in place of its topic, and the article’s screen both', () => {
  const article = testCard('1', { topicIds: ['stroke', 'tia', 'ich'] });
  expect(toCardData(article, context()).topics).toEqual(['TIA', 'Haemorrhage']);
  expect(toCardData(article, context(), 'full').topics).toEqual(['Stroke', 'TIA', 'Haemorrhage']);
});

test('a date is no more exact than it is known', () => {
  const date = (pubDatePrecision) =>
    toCardData(testCard('1', { pubDate: '2026-01-01', pubDatePrecision }), context()).date;
  expect(['day', 'month', 'year'].map(date)).toEqual(['1 Jan 2026', 'Jan 2026', '2026']);
});

test('a retraction outranks an expression of concern', () => {
  const article = testCard('1', { retracted: true, expressionOfConcern: true });
  expect(toCardData(article, context()).warning).toBe('retracted');
});

test('a whole article’s finding follows the language, and falls back to English', () => {
  const article = testDetail('1', { summaries: { en: testSummary('en'), es: testSummary('es') } });
  expect(toCardData(article, context([], 'es')).finding.lang).toBe('es');
  expect(toCardData(article, context([], 'nl')).finding.lang).toBe('en');
  expect(toCardData({ ...article, summaryStatus: 'blocked' }, context()).finding).toBeNull();
});

test('the sample size follows the language, and leaves no gap when unknown', () => {
  const size = (participants) =>
    toCardData(testCard('1', { participants }), context([], 'nl')).size;
  expect([size(12345), size(null)]).toEqual(['n = 12.345', null]);
});
