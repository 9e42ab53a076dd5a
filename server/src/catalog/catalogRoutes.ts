import { getFilters } from '../../../src/types/api/catalog';
import type { Context } from '../db/context';
import type { Api } from '../http/api';

export function addCatalogRoutes(api: Api, context: Context): void {
  api.on(getFilters, async () => {
    const catalog = await context.catalog();
    return { ...catalog, journals: catalog.journals.map((j) => ({ ...j, articlesPerWeek: 0 })) };
  });
}
