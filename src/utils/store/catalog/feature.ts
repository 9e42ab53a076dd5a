import type { Feature } from '../feature';
import { catalogSlice, type CatalogState } from './catalogSlice';
import { loadCatalog } from './loadCatalog';

export const catalogFeature: Feature<CatalogState> = {
  reducer: catalogSlice.reducer,
  persist: { version: 1, fields: ['filters'] },
  sync: loadCatalog,
};
