import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { mapKinds, type Entries } from './entries';

/** The key in `meta` whose value changes with every change of the catalog. */
export const CATALOG_VERSION = 'catalogVersion';

export async function loadEntries(db: Db): Promise<Entries> {
  const rows = await db.selectFrom('catalogEntries').select(['kind', 'value']).execute();
  return mapKinds((kind) => rows.flatMap((row) => (row.kind === kind ? fromJson(row.value) : [])));
}
