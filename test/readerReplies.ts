import { getArticle, getArticles } from '../src/types/api/articles';
import { putVisit, queryFeed, type FeedPage } from '../src/types/api/feed';
import type { PreferenceSet } from '../src/types/api/preferences';
import { deleteSweep, putReads, putSweep } from '../src/types/api/reads';
import { getSaved, putSaved } from '../src/types/api/saved';
import type { Selection } from '../src/types/api/selection';
import type { FakeServer } from './fakeServer';
import { preferenceServer } from './preferenceServer';
import { LAST_NIGHT, testDetail } from './testArticles';

interface Serving {
  page?: FeedPage;
  selection?: Partial<Selection>;
  preferences?: Partial<PreferenceSet>;
  locale?: 'nl' | 'en' | 'es';
  details?: ReturnType<typeof testDetail>[];
  savedIds?: string[];
}

/** Answers all that a reading screen asks. Any id is an article; `details` alters some. */
export function readerReplies(serving: Serving = {}) {
  const { page, selection, preferences, locale, details, savedIds } = serving;
  const detail = (id: string) => details?.find((each) => each.id === id) ?? testDetail(id);
  const saved = new Map(savedIds?.map((id) => [id, LAST_NIGHT]));
  const items = () =>
    [...saved].map(([articleId, savedAt]) => ({
      ...{ articleId, savedAt, revision: detail(articleId).revision },
    }));
  return (server: FakeServer) => {
    preferenceServer({ ...selection, locale, ...preferences }).replies(server);
    if (page) server.on(queryFeed, () => page);
    server.on(getArticle, ({ params }) => detail(params.id));
    server.on(getArticles, ({ query }) => ({ items: query.ids.split(',').map(detail) }));
    for (const route of [putVisit, putReads, putSweep, deleteSweep]) {
      server.on(route, () => ({ ok: true }));
    }
    server.on(getSaved, () => ({ items: items() }));
    server.on(putSaved, ({ body }) => {
      for (const { articleId, at, savedAt = at, ...change } of body.changes) {
        if (change.saved) saved.set(articleId, savedAt);
        else saved.delete(articleId);
      }
      return { items: items(), refusedIds: [] };
    });
  };
}
