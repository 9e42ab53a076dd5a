import { z } from 'zod';
import type { Catalog } from '../../../src/types/api/catalog';
import type { Language } from '../../../src/types/api/common';
import {
  getSearch,
  RESULTS_PER_PAGE,
  type SearchItem,
  type SearchPage,
} from '../../../src/types/api/search';
import { markHits } from '../../../src/utils/text/hits';
import { NOTHING, type Filed, type Query } from '../../../src/utils/text/query';
import type { Search } from '../../../src/utils/text/readSearch';
import { loadCards } from '../articles/loadArticles';
import type { Bits } from '../articles/matchIndex/bits';
import { cacheCatalog } from '../catalog/storedEntries';
import { fromJson, toJson, type Json } from '../db/tables/columns';
import { connectThread } from '../textIndex/threads';
import { findHits } from './findHits';
import { idsWithin, rankHits, type ArticleList } from './ranking';

const store = await connectThread();
const catalog = cacheCatalog(store);
const replySchema = z.compile(getSearch.response);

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

function labelOf({ group, id }: Filed, { journals, options }: Catalog, lang: Language): string {
  if (group === 'journal') return journals.find((one) => one.id === id)!.abbreviation;
  return options.find((one) => one.groupId === group && one.id === id)!.shortLabels[lang];
}

async function loadItems(
  known: Catalog,
  ids: number[],
  query: Query,
  lang: Language,
): Promise<SearchItem[]> {
  if (ids.length === 0) return [];
  const cards = await loadCards({ store, catalog: async () => known }, ids, lang);
  const texts = await store.db
    .selectFrom('articleTexts')
    .select(['articleId', 'abstract'])
    .where('articleId', 'in', ids)
    .execute();
  const abstracts = new Map(texts.map((row) => [String(row.articleId), fromJson(row.abstract)]));
  return cards.map((card) => {
    const text = {
      title: card.title,
      authors: card.authors,
      abstractSections: abstracts.get(card.id),
    };
    return { ...card, ...markHits(text, query) };
  });
}

/** As JSON, since copying a page's objects to the main thread costs more than serialising them. */
export async function findPage(task: SearchTask): Promise<Json<SearchPage>> {
  const { search, articles, passing, lang } = task;
  const filed = new Map([...task.filed].map(([key, bits]) => [key, idsWithin(articles, bits)]));
  const { foundBy, tiers } = search
    ? await findHits(store, search, filed)
    : { foundBy: 'words' as const, tiers: [articles.ids] };
  const end = task.page * RESULTS_PER_PAGE;
  const { ids, total } = rankHits(articles, tiers, passing, end - RESULTS_PER_PAGE, end);
  const query = search?.[foundBy === 'words' ? 'whole' : 'loose'] ?? NOTHING;
  const known = await catalog();
  const items = await loadItems(known, ids, query, lang);

  // What a pasted citation's words happen to name is of no interest.
  const { problem = null, named = [], related = [] } = (foundBy !== 'reference' && search) || {};
  const label = (one: Filed): string => labelOf(one, known, lang);
  return toJson(
    replySchema.parse({
      items,
      total,
      foundBy,
      problem,
      filedUnder: [...new Set(named.map(label))],
      related: related.map((one) => ({ ...one, label: label(one) })),
    } satisfies SearchPage),
  );
}
