import { expect, test } from 'vitest';
import { testFeedItem, testFeedPage } from '../../../test/testArticles';
import { toFeedList } from './feedList';
import { feedNews } from './feedNews';

test.each([
  ['an unread new article', { isNew: true }, 'new'],
  ['a new article that was opened here', { isNew: true, readHere: ['1'] }, 'caughtUp'],
  ['nothing new', {}, 'caughtUp'],
  ['nothing new in the cache', { upToDate: false }, null],
  ['a first visit', { returning: false }, null],
  ['a list of the unread', { unreadOnly: true }, null],
])('the top of the feed, given %s', (_, given, news) => {
  const { isNew = false, unreadOnly = false, readHere = [], ...visit } = given;
  const list = toFeedList({ unreadOnly }, testFeedPage([testFeedItem('1', { isNew })]));
  expect(feedNews(list, new Set(readHere), { returning: true, upToDate: true, ...visit })).toBe(
    news,
  );
});
