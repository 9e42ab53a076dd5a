import { sql, type Kysely } from 'kysely';
import type { Store } from '../db/store';
import type { Controls } from '../pipeline/runs/withLock';
import { Refusal } from '../runtime/errors';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

const ROWS_PER_INSERT = 500;

/** In the order of their creation, so that a row's parents are there before it. */
async function portableTables(embedded: Store): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'table' order by rowid`.execute(embedded.db);
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite_|search|migrations$)/.test(name));
}

async function copyTable(
  from: AnyDb,
  to: AnyDb,
  table: string,
  signal?: AbortSignal,
): Promise<void> {
  if (await to.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
    throw new Refusal('conflict', 'The database already holds a store; name an empty one');
  }
  let rows: Record<string, unknown>[] = [];
  const flush = async (): Promise<void> => {
    signal?.throwIfAborted();
    if (rows.length > 0) await to.insertInto(table).values(rows).execute();
    rows = [];
  };
  for await (const row of from.selectFrom(table).selectAll().stream(ROWS_PER_INSERT)) {
    rows.push(table === 'articles' ? { ...row, searchIndexed: 0 } : row);
    if (rows.length === ROWS_PER_INSERT) await flush();
  }
  await flush();
}

/**
 * Copies one moment of a store to an empty one on the other engine, all or nothing. The search index
 * is the engine's own, so the copy's articles are left for `indexPending`.
 */
export async function copyStore(
  from: Store,
  to: Store,
  { signal, onProgress }: Controls,
): Promise<void> {
  const tables = await portableTables(from.engine === 'sqlite' ? from : to);
  const reading = from.db.transaction();
  const snapshot =
    from.engine === 'sqlite' ? reading : reading.setIsolationLevel('repeatable read');
  await snapshot.execute((source) =>
    to.write(async (target) => {
      for (const table of tables) {
        onProgress?.(`Copying ${table}`);
        await copyTable(source as unknown as AnyDb, target as unknown as AnyDb, table, signal);
      }
    }),
  );
}
