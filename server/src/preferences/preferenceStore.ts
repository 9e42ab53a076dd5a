import type { Language } from '../../../src/types/api/common';
import type { PreferenceSet } from '../../../src/types/api/preferences';
import { toSelection } from '../../../src/utils/matching/selection';
import type { Db } from '../db/store';
import { fromJson, toFlag, toJson } from '../db/tables/columns';
import type { PreferenceRow } from '../db/tables/readers';
import { Refusal } from '../runtime/refusal';

export type StoredPreferences = PreferenceSet & Pick<PreferenceRow, 'savedBy'>;

export function defaultPreferences(userId: string, locale: Language): StoredPreferences {
  const unsaved = { updatedAt: new Date(0).toISOString(), version: 0, savedBy: null };
  return { userId, ...toSelection({}), notifyEnabled: false, locale, ...unsaved };
}

export async function loadPreferences(db: Db, userId: string): Promise<StoredPreferences> {
  const row = await db
    .selectFrom('preferences')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw new Refusal('unauthorized', 'This account has been deleted');
  const { selection, notifyEnabled, ...rest } = row;
  return { ...rest, ...fromJson(selection), notifyEnabled: notifyEnabled === 1 };
}

export async function storePreferences(tx: Db, preferences: StoredPreferences): Promise<void> {
  const { userId, locale, updatedAt, version, savedBy } = preferences;
  const selection = toJson(toSelection(preferences));
  const notifyEnabled = toFlag(preferences.notifyEnabled);
  const values = { selection, notifyEnabled, locale, updatedAt, version, savedBy };
  await tx
    .insertInto('preferences')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .execute();
}
