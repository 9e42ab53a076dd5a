import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import type { Config } from '../runtime/config';
import { migrate } from './migrate';
import type { Store } from './store';

type Location = Pick<Config, 'databaseUrl' | 'storeFile'>;

/** Connects to a store as it is. This takes no lock, so it does not wait for a writer. */
export async function connectStore({ databaseUrl, storeFile }: Location): Promise<Store> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./sqlite')).openSqlite(storeFile);
}

/** Asking creates nothing. */
export async function storeExists(location: Location): Promise<boolean> {
  if (!location.databaseUrl) return existsSync(location.storeFile);
  const store = await connectStore(location);
  const { rows } = await sql`select 1 where to_regclass('migrations') is not null`
    .execute(store.db)
    .finally(() => store.close());
  return rows.length > 0;
}

/** Opens the configured store, creating it or bringing it up to date where needed. */
export async function openStore(location: Location): Promise<Store> {
  const store = await connectStore(location);
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
