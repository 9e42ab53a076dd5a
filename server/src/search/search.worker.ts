import type { Language } from '../../../src/types/api/common';
import { RESULTS_PER_PAGE, type SearchItem, type SearchPage } from '../../../src/types/api/search';
import { markHits } from '../../../src/utils/text/hits';
import { NOTHING, type Query } from '../../../src/utils/text/query';
import type { Search } from '../../../src/utils/text/readSearch';
import { loadCards } from '../articles/loadArticles';
import type { Bits } from '../articles/matchIndex/bits';
import { cacheCatalog } from '../catalog/cacheCatalog';
import type { Context } from '../db/context';
import { fromJson } from '../db/tables/columns';
import { connectThread } from '../textIndex/threads';
import { findHits } from './findHits';
import { idsWithin, rankHits, type ArticleList } from './ranking';

const store = await connectThread();
const context = { store, catalog: cacheCatalog(store) } as Context;

interface SearchTask {
  /** Null to list all that passes the filters. */
  search: Search | null;
  articles: ArticleList;
  /** What the match index has under the filters, and by `queryKey` under each name in the query. */
  passing: Bits;
  filed: Map<string, Bits>;
  page: number;
  lang: Language;
}

async function loadItems(ids: number[], query: Query, lang: Language): Promise<SearchItem[]> {
  if (ids.length === 0) return [];
  const cards = await loadCards(context, ids, lang);
  const texts = await store.db
    .selectFrom('articleTexts')
    .select(['articleId', 'abstract'])
    .where('articleId', 'in', ids)
    .execute();
  const abstracts = new Map(texts.map((row) => [String(row.articleId), fromJson(row.abstract)]));
  return cards.map((card) => ({
    ...card,
    ...markHits({ ...card, abstractSections: abstracts.get(card.id) }, query),
  }));
}

export async function findPage(
  task: SearchTask,
): Promise<Pick<SearchPage, 'items' | 'total' | 'foundBy'>> {
  const { search, articles, passing } = task;
  const filed = new Map([...task.filed].map(([key, bits]) => [key, idsWithin(articles, bits)]));
  const { foundBy, tiers } = search
    ? await findHits(store, search, filed)
    : { foundBy: 'words' as const, tiers: [articles.ids] };
  const end = task.page * RESULTS_PER_PAGE;
  const { ids, total } = rankHits(articles, tiers, passing, end - RESULTS_PER_PAGE, end);
  const query = search?.[foundBy === 'words' ? 'whole' : 'loose'] ?? NOTHING;
  return { items: await loadItems(ids, query, task.lang), total, foundBy };
}
