import { expect, it } from 'vitest';
import { testCatalog } from '../../../test/testCatalog';
import { describeEffect, steadyCount } from './describeEffect';

const shape = (text) => text.replace(/\u2007/g, '_').replace(/\u2008/g, "'");

it.each([
  [undefined, 3, 'en', '__\u2012'],
  [7, 3, 'en', '__7'],
  [1768, 3, 'en', '_2k'],
  [7, 4, 'en', "'___7"],
  [1768, 4, 'en', '1,768'],
  [1768, 4, 'nl', '1.768'],
  [1768, 4, 'es', "'1768"],
])('writes %s in the room of %i digits in %s', (count, digits, language, written) => {
  expect(shape(steadyCount(count, digits, language))).toBe(written);
});

it.each([
  [28, 92, 23, 'About 23 articles a week', '92 in the last 4 weeks'],
  [20, 2975, 1021, 'About 1,021 articles a week', '2,975 in the last 20 days'],
  [2, 300, 300, '300 in the last 2 days', 'Too early for a weekly rate'],
])('names the %i days that a rate rests on', (days, total, perWeek, headline, detail) => {
  const rate = { total, perWeek };
  const counts = { days, ...rate, interests: { a: rate }, feed: rate, muted: { total: 0 } };
  const words = describeEffect(counts, 'onlyInterest', testCatalog(), 'en');
  expect(words).toMatchObject({ headline, detail });
});
