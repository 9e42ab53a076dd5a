import type { Catalog } from '../../../src/types/api/catalog';
import { readMeta } from '../db/meta';
import type { Store } from '../db/store';
import { buildCatalog } from './buildCatalog';
import { CATALOG_VERSION, loadEntries } from './storedEntries';

/** Gives the same object until this process or another one changes the catalog. */
export function cacheCatalog(store: Store): () => Promise<Catalog> {
  let cached: { version: string | undefined; catalog: Promise<Catalog> } | undefined;
  return async () => {
    const version = await readMeta(store.db, CATALOG_VERSION);
    if (!cached || cached.version !== version) {
      const catalog = loadEntries(store.db).then(buildCatalog);
      catalog.catch(() => (cached = undefined));
      cached = { version, catalog };
    }
    return cached.catalog;
  };
}
