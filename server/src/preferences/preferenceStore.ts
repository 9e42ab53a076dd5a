import type { Language } from '../../../src/types/api/common';
import {
  FIRST_INTEREST_ID,
  type Choices,
  type PreferenceSet,
} from '../../../src/types/api/preferences';
import { editKey, toChoices, toPreferenceFields } from '../../../src/utils/matching/choices';
import type { TimedChoices } from '../../../src/utils/matching/mergeEdits';
import type { Db } from '../db/store';
import { fromJson, toFlag, toJson } from '../db/tables/columns';
import { Refusal } from '../runtime/errors';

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
  if (!row) throw new Refusal('accountNotFound', 'This account has been deleted');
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
