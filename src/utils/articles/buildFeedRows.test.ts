import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testFeedItem, testFeedPage } from '../../../test/testArticles';
import { toFilter } from '../matching/selection';
import { buildFeedRows } from './buildFeedRows';
import { toFeedList } from './feedList';

const NOW = Date.parse('2026-03-10T09:00:00Z');
const hoursAgo = (hours) => new Date(NOW - hours * 3_600_000).toISOString();

function rowsOf(items, page = {}, unreadOnly = false) {
  const cards = items.map(([hours, isNew = false], place) =>
    testFeedItem(String(place + 1), { listedAt: hoursAgo(hours), isNew }),
  );
  const query = { filter: toFilter(), language: 'en', unreadOnly };
  return buildFeedRows(toFeedList(query, testFeedPage(cards, page)), NOW);
}
const outline = (...given) =>
  rowsOf(...given)
    .map((row) => row.item?.id ?? row.key)
    .join(' ');

test('Today is the last 24 hours, and This week the last seven days', () => {
  expect(outline([[-1], [23.9], [24], [167], [168]])).toBe('today 1 2 thisWeek 3 4 earlier 5');
});

test('keeps the order, repeats no heading and puts nothing old under Today', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 300 })), (ages) => {
      const rows = rowsOf(ages.map((age) => [age]));
      expect(rows.flatMap((row) => row.item?.listedAt ?? [])).toEqual(ages.map(hoursAgo));
      expect(new Set(rows.map((row) => row.key)).size).toBe(rows.length);
      let section;
      for (const row of rows) {
        section = row.section ?? section;
        if (row.item && section === 'today') expect(row.item.listedAt > hoursAgo(24)).toBe(true);
      }
    }),
  );
});

test('the divider follows the last new article, also among older ones of its day', () => {
  expect(outline([[1, true], [5], [1, true], [5]])).toBe('today 1 2 3 endOfNew 4');
});

test('there is no divider while a later page holds a new article', () => {
  expect(outline([[1, true], [5]], { newCount: 2, nextCursor: 'c' })).toBe('today 1 2');
});

test('with read articles hidden, the divider comes once an older day is reached', () => {
  const page = { newCount: 3, nextCursor: 'c' };
  expect(outline([[1, true], [5]], page, true)).toBe('today 1 2');
  expect(outline([[1, true], [30]], page, true)).toBe('today 1 endOfNew thisWeek 2');
});
