import type { Feature } from '../feature';
import { preferencesSlice, type PreferencesState } from './preferencesSlice';
import { syncPreferences } from './syncPreferences';

export const preferencesFeature: Feature<PreferencesState> = {
  reducer: preferencesSlice.reducer,
  persist: { version: 1, fields: ['saved', 'pending', 'notice'] },
  sync: syncPreferences,
  unsynced: (state) => state.preferences.pending.length,
};
