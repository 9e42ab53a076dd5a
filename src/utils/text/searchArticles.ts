import type { Article } from '../../types/api/articles';
import type { Catalog } from '../../types/api/catalog';
import type { SearchScope } from '../../types/api/search';
import { createRule } from '../matching/rule';
import { toFilter, toSelection, withIds } from '../matching/selection';
import { matchesQuery, toSearchText, type ArticleText, type SearchText } from './matchQuery';
import { cited, identified } from './pasted';
import type { Filed, Query } from './query';
import { readSearch } from './readSearch';

const searchTexts = new WeakMap<ArticleText, SearchText>();

function searchTextOf(article: ArticleText): SearchText {
  const text = searchTexts.get(article) ?? toSearchText(article);
  searchTexts.set(article, text);
  return text;
}

/**
 * What the server's search would find if these were all its articles, in their own order, with the
 * query whose hits to mark. Without a catalog, names of topics and journals are just words.
 */
export function searchArticles<Known extends Article & ArticleText>(
  articles: Known[],
  text: string,
  scope: SearchScope,
  catalog: Catalog | null,
): { found: Known[]; query: Query } {
  const { identifiers, whole, loose, citation } = readSearch(text, scope, catalog);
  const rules = new Map<Filed, ReturnType<typeof createRule>>();
  const isFiled = (article: Known, filed: Filed): boolean => {
    const filter = (): ReturnType<typeof toFilter> =>
      toFilter(withIds(toSelection({}), filed.group, [filed.id]));
    const rule = rules.get(filed) ?? createRule(filter(), catalog!);
    rules.set(filed, rule);
    return rule(article, () => false).matches;
  };
  const fits = (query: Query, article: Known): boolean =>
    matchesQuery(query, searchTextOf(article), (filed) => isFiled(article, filed));

  const named = identified(articles, identifiers);
  const found = articles.filter((article) => named.includes(article) || fits(whole, article));
  if (found.length > 0) return { found, query: whole };
  const guessed = articles.filter((article) => fits(loose, article));
  return {
    found: guessed.length === 0 && citation ? cited(articles, citation) : guessed,
    query: loose,
  };
}
