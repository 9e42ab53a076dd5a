import { pino } from 'pino';
import { applySeed } from './catalog/applySeed';
import { cacheCatalog } from './catalog/storedEntries';
import { nameHistory } from './db/history';
import { openStore } from './db/openStore';
import type { Context } from './db/store';
import type { Config } from './runtime/config';

/** Opens the store, seeded and up to date. The caller closes `store`. */
export async function openContext(
  config: Config,
  clock: () => Date = () => new Date(),
): Promise<Context> {
  const log = pino(
    { level: config.logLevel, base: null, timestamp: pino.stdTimeFunctions.isoTime },
    process.stderr,
  );
  const store = await openStore(config);
  const context = { config, store, clock, log, catalog: cacheCatalog(store) };
  try {
    await nameHistory(store);
    await applySeed(context);
    return context;
  } catch (error) {
    await store.close();
    throw error;
  }
}
