import type { Catalog } from '../../../src/types/api/catalog';
import type { Store } from '../db/store';

export function cacheCatalog(_store: Store): () => Promise<Catalog> {
  throw new Error('not written yet');
}
