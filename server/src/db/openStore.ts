import type { Config } from '../runtime/config';
import { migrate } from './migrate';
import type { Store } from './store';

/** Opens the configured store, creating it or bringing it up to date where needed. */
export async function openStore(config: Pick<Config, 'databaseUrl' | 'storeFile'>): Promise<Store> {
  const store = config.databaseUrl
    ? (await import('./postgres')).openPostgres(config.databaseUrl)
    : await (await import('./sqlite')).openSqlite(config.storeFile);
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
