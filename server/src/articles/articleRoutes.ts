import { getArticle, getArticles, type ArticleDetail } from '../../../src/types/api/articles';
import type { Context } from '../db/store';
import type { Api } from '../http/api';
import { Refusal } from '../runtime/errors';
import { loadDetails, resolveArticleIds } from './loadArticles';

export function addArticleRoutes(api: Api, context: Context): void {
  const load = async (ids: string[]): Promise<ArticleDetail[]> => {
    const resolved = await resolveArticleIds(context.store.db, ids);
    return loadDetails(context, [...new Set(ids.flatMap((id) => resolved.get(id) ?? []))]);
  };

  api.on(getArticles, async ({ query }) => ({ items: await load(query.ids) }));

  api.on(getArticle, async ({ params }) => {
    const [article] = await load([params.id]);
    if (!article) throw new Refusal('notFound', `There is no article ${params.id}`);
    return article;
  });
}
