import { createHash } from 'node:crypto';
import { readMeta, writeMeta } from '../db/meta';
import type { Context } from '../db/store';
import { readSeedFiles } from './seed/seedFiles';

const FINGERPRINT = 'seedFingerprint';

/** Brings the store up to date with the seed files. Unchanged files cost a hash and one read. */
export async function applySeed(context: Context, files = readSeedFiles()): Promise<void> {
  const hash = createHash('sha256');
  for (const bytes of Object.values(files)) hash.update(bytes);
  const fingerprint = hash.digest('hex');
  if ((await readMeta(context.store.db, FINGERPRINT)) === fingerprint) return;
  const { storeSeed } = await import('./seed/mergeSeed');
  await context.store.write(async (tx) => {
    await storeSeed(context, tx, files);
    await writeMeta(tx, FINGERPRINT, fingerprint);
  });
}
