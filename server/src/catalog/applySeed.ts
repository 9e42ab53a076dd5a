import type { Context } from '../db/context';
import { readMeta, writeMeta } from '../db/meta';
import { toJson } from '../db/tables/columns';
import { ENTRY_KINDS } from './entries';
import { seedEntries } from './seedCatalog';
import { CATALOG_VERSION } from './storedEntries';

export async function applySeed({ store, clock }: Context): Promise<void> {
  await store.write(async (tx) => {
    if (await readMeta(tx, CATALOG_VERSION)) return;
    const entries = seedEntries();
    const rows = ENTRY_KINDS.flatMap((kind) =>
      entries[kind].map((entry) => ({
        kind,
        id: entry.id,
        value: toJson<object>(entry),
        curated: toJson<string[]>([]),
        activeSince: clock().toISOString(),
      })),
    );
    await tx.insertInto('catalogEntries').values(rows).execute();
    await writeMeta(tx, CATALOG_VERSION, '1');
  });
}
