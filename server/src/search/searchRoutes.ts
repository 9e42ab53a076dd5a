import { getSearch, RESULTS_PER_PAGE } from '../../../src/types/api/search';
import { checkedSelection } from '../articles/checkedSelection';
import { loadCards } from '../articles/loadArticles';
import type { OpenIndex } from '../articles/matchIndex/openIndex';
import type { Context } from '../db/context';
import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';
import type { Api } from '../http/api';
import { loadPreferences } from '../preferences/preferenceStore';
import { findArticles } from './findArticles';
import { createHighlighter } from './highlighter';
import { leavesOf } from './query/query';
import { rankHits } from './rankHits';

async function loadAbstracts(db: Db, ids: number[]): Promise<Map<string, { text: string }[]>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('articleTexts')
    .select(['articleId', 'abstract'])
    .where('articleId', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [String(row.articleId), fromJson(row.abstract)]));
}

export function addSearchRoutes(api: Api, context: Context, openIndex: OpenIndex): void {
  const { store } = context;

  api.on(getSearch, async ({ query: request, caller }) => {
    const index = await openIndex();
    const facets = checkedSelection(request, index.catalog);
    const lang = request.lang ?? (await loadPreferences(store.db, caller.id)).locale;
    const { query, grades } = await findArticles(store, index, request.q, request.scope);
    const end = request.page * RESULTS_PER_PAGE;
    const { ids, total } = rankHits(index, grades, facets, end - RESULTS_PER_PAGE, end);

    const [cards, abstracts] = await Promise.all([
      loadCards(context, ids, lang),
      loadAbstracts(store.db, ids),
    ]);
    const highlight = createHighlighter(query);
    const items = cards.map((card) => ({
      ...card,
      titleHits: highlight.title(card.title),
      authorHits: highlight.authors(card.authors),
      snippet: highlight.snippet(abstracts.get(card.id) ?? []),
    }));
    const tags = (query ? leavesOf(query) : []).filter((leaf) => leaf.kind === 'tag');
    return { items, total, filedUnder: [...new Set(tags.map((tag) => tag.labels[lang]))] };
  });
}
