import { getArticles } from '../src/types/api/articles';
import { putVisit, queryFeed, queryStates, type FeedItem } from '../src/types/api/feed';
import { deleteSweep, putReads, putSweep } from '../src/types/api/reads';
import { createRule } from '../src/utils/matching/rule';
import type { FakeServer } from './fakeServer';
import { TEST_STATUS, testDetail, testFeedItem, testFeedPage } from './testArticles';
import { testCatalog } from './testCatalog';

const catalog = testCatalog();

/**
 * A feed with history, paging and read state, for tests of the app. An article's id is its mark, so
 * `add` makes a night. The browser tests cover the same ground against the real server.
 */
export function feedServer() {
  const articles: FeedItem[] = [];
  const state = { seen: 0, historyId: 'first', changes: [] };
  const matcher = (filter) => {
    const judge = createRule(filter, catalog);
    return (item) => judge(item, (term) => item.title.includes(term)).matches;
  };
  const isRead = (item) => state.changes.findLast(({ covers }) => covers(item))?.read ?? false;

  function answer({ filter, cursor, limit, unreadOnly, since = state.seen }) {
    const [asOf, before] = cursor?.split('_').map(Number) ?? [articles.length, Infinity];
    const all = articles
      .slice(0, asOf)
      .filter(matcher(filter))
      .map((item) => ({ ...item, isNew: Number(item.id) > since, read: isRead(item) }))
      .reverse();
    const left = all.filter(({ id, read }) => Number(id) < before && !(unreadOnly && read));
    const items = left.slice(0, limit);
    const nextCursor = left.length > limit ? `${asOf}_${items.at(-1).id}` : null;
    const status = { ...TEST_STATUS, historyId: state.historyId };
    return testFeedPage(all, { items, nextCursor, asOf, since, status });
  }

  return {
    articles,
    state,
    answer,
    countUnread: () => articles.filter((item) => !isRead(item)).length,
    add(count: number, fields: Partial<FeedItem> = {}) {
      for (let i = 0; i < count; i++) articles.push(testFeedItem(`${articles.length + 1}`, fields));
    },
    attach(server: FakeServer) {
      const changing = (change) => (request) => (change(request), { ok: true });
      server.on(queryFeed, ({ body }) => answer(body));
      server.on(queryStates, ({ body }) => ({
        items: articles
          .filter(({ id }) => body.articleIds.includes(id))
          .map((item) => ({ id: item.id, revision: item.revision, read: isRead(item) })),
      }));
      server.on(getArticles, ({ query }) => ({
        items: articles
          .filter(({ id }) => query.ids.split(',').includes(id))
          .map(({ id, title, revision, retracted }) =>
            testDetail(id, { title, revision, retracted }),
          ),
      }));
      server.on(
        putVisit,
        changing(({ body }) => (state.seen = Math.max(state.seen, body.asOf))),
      );
      server.on(
        putReads,
        changing(({ body: { articleIds, read } }) =>
          state.changes.push({ read, covers: ({ id }) => articleIds.includes(id) }),
        ),
      );
      server.on(
        putSweep,
        changing(({ params: { id }, body: { filter, asOf } }) => {
          const matches = matcher(filter);
          state.changes.push({ id, read: true, covers: (it) => it.id <= asOf && matches(it) });
        }),
      );
      server.on(
        deleteSweep,
        changing(
          ({ params }) => (state.changes = state.changes.filter(({ id }) => id !== params.id)),
        ),
      );
    },
  };
}
