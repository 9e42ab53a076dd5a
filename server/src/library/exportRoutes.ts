import { getExport } from '../../../src/types/api/library';
import { EXPORT_FORMATS, toReferences } from '../../../src/utils/text/references';
import { loadDetails, resolveArticleIds } from '../articles/loadArticles';
import { chunksOf } from '../db/bulk';
import type { Context } from '../db/store';
import type { Api } from '../http/api';
import { takeTurn } from '../http/callerLimits';
import { Refusal } from '../runtime/errors';

const ARTICLES_PER_TURN = 40;

export function addExportRoute(api: Api, context: Context): void {
  api.on(getExport, async ({ query: { ids, format }, request }) => {
    const resolved = await resolveArticleIds(context.store.db, ids);
    const unknown = ids.filter((id) => !resolved.has(id));
    if (unknown.length > 0)
      throw new Refusal('unknownIds', `Unknown articles: ${unknown.join(', ')}`, unknown);

    const catalog = await context.catalog();
    const wanted = [...new Set(ids.map((id) => resolved.get(id)!))];
    let text = '';
    for (const chunk of chunksOf(wanted, ARTICLES_PER_TURN)) {
      await takeTurn(request);
      text += toReferences(await loadDetails(context, chunk), format, catalog);
    }
    const { name, type } = EXPORT_FORMATS[format];
    return { name, type, text };
  });
}
