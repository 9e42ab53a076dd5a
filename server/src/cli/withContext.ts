import type { Context } from '../db/context';
import { readConfig } from '../runtime/config';

/** Runs a command's work on the configured store, and closes it afterwards. */
export async function withContext<T>(work: (context: Context) => Promise<T>): Promise<T> {
  const { openContext } = await import('../openContext');
  const context = await openContext(readConfig(process.env));
  try {
    return await work(context);
  } finally {
    await context.store.close();
  }
}
