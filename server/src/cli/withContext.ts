import type { Context } from '../db/store';
import { describeLocation, readConfig } from '../runtime/config';

/** Opens the configured store, and says so when that creates it. */
export async function openConfigured(): Promise<Context> {
  const [{ openContext }, { storeExists }] = await Promise.all([
    import('../openContext'),
    import('../db/openStore'),
  ]);
  const config = readConfig(process.env);
  const existed = await storeExists(config);
  const context = await openContext(config);
  if (!existed) {
    const setting = config.databaseUrl ? 'DATABASE_URL' : 'DIGEST_DATA_DIR';
    const created = `Created a new, empty store at ${describeLocation(config)}`;
    console.error(`${created}. If you meant an existing one, check ${setting}.`);
  }
  return context;
}

/** Runs a command's work on the configured store, and closes it afterwards. */
export async function withContext<T>(work: (context: Context) => Promise<T>): Promise<T> {
  const context = await openConfigured();
  try {
    return await work(context);
  } finally {
    await context.store.close();
  }
}
