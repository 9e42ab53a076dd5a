import { getStoredState, KEY_PREFIX, REHYDRATE, type PersistedState } from 'redux-persist';
import { readerFeatures } from './features';
import type { AppThunk } from './rootState';

/**
 * Takes over a row that another browser tab wrote, if it can hold unsent changes. This tab's next
 * write would otherwise replace them.
 */
export const adoptRow =
  (row: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform: { storage } }) => {
    for (const [key, { unsynced, persist }] of Object.entries(readerFeatures)) {
      if (row !== KEY_PREFIX + key || !unsynced) continue;
      const payload = (await getStoredState({ key, storage })) as PersistedState;
      if (payload?._persist.version === persist?.version)
        dispatch({ type: REHYDRATE, key, payload });
    }
  };
