import { getArticle, getArticles } from '../src/types/api/articles';
import { getFilters } from '../src/types/api/catalog';
import { getFeed, putVisit, type FeedPage } from '../src/types/api/feed';
import { getPreferences } from '../src/types/api/preferences';
import { deleteSweep, putReads, putSweep } from '../src/types/api/reads';
import { getSaved, putSaved } from '../src/types/api/saved';
import type { Selection } from '../src/types/api/selection';
import { toSelection } from '../src/utils/matching/selection';
import type { FakeServer } from './fakeServer';
import { LAST_NIGHT, testDetail } from './testArticles';
import { testCatalog } from './testCatalog';

interface Serving {
  page?: FeedPage;
  selection?: Partial<Selection>;
  locale?: 'nl' | 'en' | 'es';
  details?: ReturnType<typeof testDetail>[];
  savedIds?: string[];
}

/** Answers all that a reading screen asks. Any id is an article; `details` alters some. */
export function readerReplies({ page, selection, locale, details, savedIds }: Serving = {}) {
  const detail = (id: string) => details?.find((each) => each.id === id) ?? testDetail(id);
  const saved = new Map(savedIds?.map((id) => [id, LAST_NIGHT]));
  const items = () =>
    [...saved].map(([articleId, savedAt]) => ({
      ...{ articleId, savedAt, revision: detail(articleId).revision },
    }));
  return (server: FakeServer) => {
    server.on(getFilters, () => testCatalog());
    server.on(getPreferences, () => ({
      ...toSelection(selection ?? {}),
      ...{ userId: 'reader-1', notifyEnabled: false, updatedAt: LAST_NIGHT, version: 1 },
      locale: locale ?? 'en',
    }));
    if (page) server.on(getFeed, () => page);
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
