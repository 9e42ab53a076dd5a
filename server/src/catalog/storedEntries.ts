import { randomUUID } from 'node:crypto';
import type { Change } from '../../../src/types/api/admin/edits';
import type { Catalog } from '../../../src/types/api/catalog';
import { chunksOf } from '../db/bulk';
import { readMeta, writeMeta } from '../db/meta';
import type { Db, Store } from '../db/store';
import { fromJson, toJson } from '../db/tables/columns';
import { buildCatalog } from './buildCatalog';
import { logChanges } from './changeLog';
import type { Difference } from './differences';
import { fromKinds, type Entries, type EntriesByKind, type Entry } from './entries';

/** The key in `meta` whose value changes with every change of the catalog. */
const CATALOG_VERSION = 'catalogVersion';

export interface Author {
  who: string;
  at: string;
  /** A curator's values are protected from later seeds. */
  isCurator: boolean;
}

interface History {
  curated: string[];
  activeSince: string;
}

export type HistoryOf = (kind: string, id: string) => History | undefined;

export async function loadEntries(db: Db): Promise<Entries> {
  const rows = await db.selectFrom('catalogEntries').select(['kind', 'value']).execute();
  const kinds: EntriesByKind = {};
  for (const { kind, value } of rows) (kinds[kind] ??= []).push(fromJson(value) as Entry);
  return fromKinds(kinds);
}

export async function loadHistory(db: Db): Promise<HistoryOf> {
  const rows = await db
    .selectFrom('catalogEntries')
    .select(['kind', 'id', 'curated', 'activeSince'])
    .execute();
  const byKey = new Map(rows.map((row) => [`${row.kind} ${row.id}`, row]));
  return (kind, id) => {
    const row = byKey.get(`${kind} ${id}`);
    return row && { curated: fromJson(row.curated), activeSince: row.activeSince };
  };
}

export function toChange({ kind, entry, before, after }: Difference, { who, at }: Author): Change {
  return { at, who, kind, subjectId: entry.id, before, after };
}

/** What a curator left blank in a new entry, and what was made for them, a seed may still fill. */
function curatedPaths({ kind, entry, before, after }: Difference): string[] {
  if (before) return Object.keys(after);
  if (kind === 'field' || ('general' in entry && entry.general)) return [];
  return Object.keys(after).filter((path) => String(after[path]) !== '');
}

/** Stores and logs the differences, and so tells every process that the catalog has changed. */
export async function saveDifferences(tx: Db, found: Difference[], author: Author): Promise<void> {
  if (found.length === 0) return;
  const historyOf = await loadHistory(tx);
  const rows = found.map((difference) => {
    const { kind, entry, after } = difference;
    const { curated = [], activeSince = author.at } = historyOf(kind, entry.id) ?? {};
    return {
      kind,
      id: entry.id,
      value: toJson<object>(entry),
      curated: toJson([
        ...new Set([...curated, ...(author.isCurator ? curatedPaths(difference) : [])]),
      ]),
      activeSince: after.active === true ? author.at : activeSince,
    };
  });
  for (const chunk of chunksOf(rows, 1000)) {
    await tx
      .insertInto('catalogEntries')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['kind', 'id']).doUpdateSet(({ ref }) => ({
          value: ref('excluded.value'),
          curated: ref('excluded.curated'),
          activeSince: ref('excluded.activeSince'),
        })),
      )
      .execute();
  }
  await logChanges(
    tx,
    found.map((difference) => toChange(difference, author)),
  );
  await writeMeta(tx, CATALOG_VERSION, randomUUID());
}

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
