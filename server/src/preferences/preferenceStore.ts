import type { Catalog } from '../../../src/types/api/catalog';
import type { Language } from '../../../src/types/api/common';
import {
  FIRST_INTEREST_ID,
  type Choices,
  type PreferenceSet,
  type Problem,
} from '../../../src/types/api/preferences';
import type { FeedFilter } from '../../../src/types/api/selection';
import { editKey, toChoices, toPreferenceFields } from '../../../src/utils/matching/choices';
import { findProblem } from '../../../src/utils/matching/findProblem';
import type { TimedChoices } from '../../../src/utils/matching/mergeEdits';
import { toInterest, toMutes } from '../../../src/utils/matching/selection';
import type { Db } from '../db/store';
import { fromJson, toFlag, toJson } from '../db/tables/columns';
import { Refusal } from '../runtime/refusal';

export type StoredPreferences = Choices & Pick<PreferenceSet, 'userId' | 'updatedAt' | 'version'>;

export function defaultPreferences(userId: string, locale: Language): StoredPreferences {
  return { userId, ...toChoices({ locale }), updatedAt: new Date(0).toISOString(), version: 0 };
}

export function toPreferenceSet(stored: StoredPreferences): PreferenceSet {
  const { userId, updatedAt, version } = stored;
  return { userId, ...toPreferenceFields(stored), updatedAt, version };
}

export async function loadPreferences(db: Db, userId: string): Promise<StoredPreferences> {
  const row = await db
    .selectFrom('preferences')
    .select(['feedFilter', 'notifyEnabled', 'locale', 'updatedAt', 'version'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw new Refusal('unauthorized', 'This account has been deleted');
  const { feedFilter, notifyEnabled, ...rest } = row;
  return { userId, ...rest, ...fromJson(feedFilter), notifyEnabled: notifyEnabled === 1 };
}

export async function loadEditTimes(db: Db, userId: string): Promise<TimedChoices['times']> {
  const { editTimes, updatedAt } = await db
    .selectFrom('preferences')
    .select(['editTimes', 'updatedAt'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (editTimes) return fromJson(editTimes);
  const time = { at: Date.parse(updatedAt) };
  const first = editKey({ kind: 'removeInterest', id: FIRST_INTEREST_ID });
  return { [first]: time, locale: time, notify: time };
}

export async function storePreferences(
  tx: Db,
  { userId, interests, muted, locale, notifyEnabled, updatedAt, version }: StoredPreferences,
  times?: TimedChoices['times'],
): Promise<void> {
  const values = {
    feedFilter: toJson({ interests, muted }),
    notifyEnabled: toFlag(notifyEnabled),
    locale,
    updatedAt,
    version,
    editTimes: times && toJson(times),
  };
  await tx
    .insertInto('preferences')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
}

export function refuse(problem: Problem | null): void {
  if (problem?.code === 'unknownIds')
    throw new Refusal('unknownIds', problem.message, problem.values);
  if (problem) throw new Refusal('invalid', problem.message);
}

/** The filter that a caller sent, tidied. What is wrong with it is refused by name. */
export function checkedFilter(sent: FeedFilter, catalog: Catalog): FeedFilter {
  const filter = { interests: sent.interests.map(toInterest), muted: toMutes(sent.muted) };
  refuse(findProblem(filter, catalog));
  return filter;
}
