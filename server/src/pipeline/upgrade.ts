import type { Context } from '../db/store';
import {
  hasOutdatedSummaries,
  hasPendingSummaries,
  remakeSummaries,
  summarizePending,
} from '../summarize/summarizePending';
import { indexPending, PENDING } from '../textIndex/indexPending';
import { retagAfterUpgrade, tagsAreOutdated } from './catchUpTags';
import { withLock, type Controls } from './runs/withLock';

/** Whether stored articles have the tags, summaries or search index of another release. */
export async function needsUpgrade(context: Context): Promise<boolean> {
  const { db } = context.store;
  const unindexed = db.selectFrom('articles').select('id').where(PENDING).limit(1);
  if (await unindexed.executeTakeFirst()) return true;
  if ((await hasPendingSummaries(db)) || (await hasOutdatedSummaries(db))) return true;
  const record = await db.selectFrom('sourceRecords').select('key').limit(1).executeTakeFirst();
  return record !== undefined && tagsAreOutdated(context);
}

/** Gives the stored articles this release's tags. Waits for a process that is at it. */
export function upgradeTags(context: Context, controls: Controls): Promise<void> {
  const options = { ...controls, name: 'upgrade', waitingText: 'Waiting for the upgrade to end' };
  return withLock(context.store, options, (signal) => retagAfterUpgrade(context, signal));
}

/** Summarizes and indexes articles that were added or changed outside a run. */
export async function completeArticles(context: Context, signal?: AbortSignal): Promise<void> {
  await indexPending(context, signal);
  await summarizePending(context, { signal });
}

/** Brings the articles of an earlier release up to date, while readers go on. Safe to repeat. */
export async function upgradeStore(context: Context, controls: Controls = {}): Promise<void> {
  controls.onProgress?.('Bringing the stored articles up to date');
  // Search finds nothing in articles that are not indexed, while old tags and summaries still serve.
  await indexPending(context, controls.signal);
  await upgradeTags(context, controls);
  await completeArticles(context, controls.signal);
  await remakeSummaries(context, { signal: controls.signal });
}
