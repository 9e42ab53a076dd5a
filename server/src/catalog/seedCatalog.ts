import type { Catalog } from '../../../src/types/api/catalog';
import { buildCatalog } from './buildCatalog';
import { parseSeed } from './seed/parseSeed';
import { readSeedFiles } from './seed/seedFiles';

/** The catalog of a fresh store, for work that needs no store. */
export function seedCatalog(): Catalog {
  return buildCatalog(parseSeed(readSeedFiles()));
}
