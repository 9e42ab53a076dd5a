import { deleteMeta, writeMeta } from './meta';
import type { Store } from './store';

const VITAL_TABLES = [
  'users',
  'sessions',
  'signInAttempts',
  'preferences',
  'articles',
  'articleVersions',
  'summaries',
  'reads',
  'runs',
] as const;

/** Throws when a table that signing in or the feed needs cannot be read. */
export async function probeReading({ db }: Store): Promise<void> {
  for (const table of VITAL_TABLES) await db.selectFrom(table).selectAll().limit(1).execute();
}

/** Throws when a transaction cannot reach the disk. It leaves nothing behind. */
export function probeWriting(store: Store): Promise<void> {
  return store.write(async (tx) => {
    await writeMeta(tx, 'probe', '1');
    await deleteMeta(tx, 'probe');
  });
}
