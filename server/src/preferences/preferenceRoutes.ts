import { getPreferences, putPreferences } from '../../../src/types/api/preferences';
import { GROUP_KINDS } from '../../../src/types/api/selection';
import { toCriteria } from '../../../src/utils/matching/criteria';
import { SELECTION_FIELDS } from '../../../src/utils/matching/selection';
import { checkedSelection } from '../articles/checkedSelection';
import type { Context } from '../db/context';
import type { Api } from '../http/api';
import { serverTime } from '../runtime/time';
import { loadPreferences, storePreferences } from './preferenceStore';

export function addPreferenceRoutes(api: Api, { store, clock, catalog }: Context): void {
  api.on(getPreferences, ({ caller }) => loadPreferences(store.db, caller.id));

  api.on(putPreferences, async ({ body: { updatedAt, sentAt, ...edit }, caller }) => {
    const known = await catalog();
    const criteria = toCriteria(checkedSelection(edit, known), known);
    for (const kind of GROUP_KINDS) {
      const ticked = edit[SELECTION_FIELDS[kind]];
      if (ticked) edit[SELECTION_FIELDS[kind]] = criteria[kind] ? [...new Set(ticked)] : [];
    }
    return store.write(async (tx) => {
      const now = clock();
      const editedAt = updatedAt ? serverTime(updatedAt, sentAt, now) : now.toISOString();
      const stored = await loadPreferences(tx, caller.id);
      // A corrected time includes the request's delay, which can outlast the gap between two of
      // one device's edits. The device sends them in order, so its own earlier edit never wins.
      const followsOwn = sentAt !== undefined && stored.savedBy === caller.sessionId;
      if (editedAt < stored.updatedAt && !followsOwn) return { ...stored, accepted: false };
      const saved = {
        ...stored,
        ...edit,
        updatedAt: editedAt < stored.updatedAt ? stored.updatedAt : editedAt,
        version: stored.version + 1,
        savedBy: caller.sessionId,
      };
      await storePreferences(tx, saved);
      return { ...saved, accepted: true };
    });
  });
}
