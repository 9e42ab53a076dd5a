import { createHash } from 'node:crypto';
import { getFilters, type Catalog, type Filters } from '../../../src/types/api/catalog';
import { lastSeq } from '../db/history';
import type { Context } from '../db/store';
import type { Api } from '../http/api';
import { isoDay } from '../runtime/time';
import { weeklyRates } from './weeklyRates';

interface Tagged {
  filters: Filters;
  etag: string;
}

async function buildFilters({ store, clock }: Context, catalog: Catalog): Promise<Tagged> {
  const rates = await weeklyRates(store.db, clock());
  const journals = catalog.journals.map((j) => ({ ...j, articlesPerWeek: rates.get(j.id) ?? 0 }));
  const filters = { ...catalog, journals };
  // Weak, as the bytes differ with the compression. From the content, so that all servers agree.
  const hash = createHash('sha256').update(JSON.stringify(filters)).digest('base64url');
  return { filters, etag: `W/"${hash}"` };
}

function cacheFilters(context: Context): () => Promise<Tagged> {
  let cached: { catalog: Catalog; moment: string; tagged: Tagged } | undefined;
  return async () => {
    const catalog = await context.catalog();
    const seq = await lastSeq(context.store.db);
    const moment = `${isoDay(context.clock())} ${seq}`;
    if (cached?.catalog !== catalog || cached.moment !== moment) {
      cached = { catalog, moment, tagged: await buildFilters(context, catalog) };
    }
    return cached.tagged;
  };
}

export function addCatalogRoutes(api: Api, context: Context): void {
  const current = cacheFilters(context);
  api.on(getFilters, async ({ request, reply }) => {
    const { filters, etag } = await current();
    void reply.header('etag', etag).header('cache-control', 'private, no-cache');
    const known = request.headers['if-none-match']?.includes(etag.slice('W/'.length));
    return known ? reply.code(304).send() : filters;
  });
}
