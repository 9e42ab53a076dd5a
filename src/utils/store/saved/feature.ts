import type { Feature } from '../feature';
import { countUnsentSaves, savedSlice, type SavedState } from './savedSlice';
import { syncSaved } from './savedThunks';

export const savedFeature: Feature<SavedState> = {
  reducer: savedSlice.reducer,
  persist: { version: 1 },
  sync: syncSaved,
  unsynced: countUnsentSaves,
};
