import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { readMeta, writeMeta } from '../db/meta';
import type { Context } from '../db/store';
import { packageFile } from '../runtime/packageFile';
import { currentRules } from './currentRules';
import { quietOccasion, type Occasion } from './store/planWrites';
import { applyReview, storedPages, unclassifiedPages } from './store/reviewStored';

const TAGGED_BY = 'taggedBy';

/** Changes with the release, and with any of the classifier's files. */
async function classifierFingerprint(): Promise<string> {
  const seed = packageFile('server/seed');
  const hash = createHash('sha256').update(version);
  for (const name of (await readdir(seed, { recursive: true })).sort()) {
    if (/^(?:rules.|models.|vocabulary).*\.\w+$/.test(name))
      hash.update(await readFile(join(seed, name)));
  }
  return hash.digest('hex');
}

/** Whether the stored tags are those of another release. */
export async function tagsAreOutdated({ store }: Context): Promise<boolean> {
  return (await readMeta(store.db, TAGGED_BY)) !== (await classifierFingerprint());
}

/**
 * Gives every stored record this release's tags, newest first, as no news to anyone. Curators'
 * corrections stand. Safe to repeat; the caller summarizes and indexes what it admits.
 */
export async function retagAfterUpgrade(context: Context, signal?: AbortSignal): Promise<void> {
  if (!(await tagsAreOutdated(context))) return;
  for await (const page of storedPages(context)) {
    signal?.throwIfAborted();
    const occasion = quietOccasion(null, context.clock().toISOString());
    await applyReview(context, page, await currentRules(context), occasion);
  }
  const fingerprint = await classifierFingerprint();
  await context.store.write((tx) => writeMeta(tx, TAGGED_BY, fingerprint));
}

/** Classifies again what the classifier failed on. */
export async function retryUnclassified(context: Context, occasion: Occasion): Promise<void> {
  for (const page of await unclassifiedPages(context.store.db)) {
    await applyReview(context, page, await currentRules(context), occasion);
  }
}

/** How many publications still wait for the classifier. */
export async function countUnclassified({ store }: Context): Promise<number> {
  const { count } = await store.db
    .selectFrom('sourceRecords')
    .select(({ fn }) => fn.count(fn.coalesce('pmid', 'key')).distinct().as('count'))
    .where('unclassified', '=', 1)
    .executeTakeFirstOrThrow();
  return Number(count);
}
