import type { Feature } from '../feature';
import { countUnsentReads, readsSlice, type ReadsState } from './readsSlice';
import { sendReads } from './readsThunks';

export const readsFeature: Feature<ReadsState> = {
  reducer: readsSlice.reducer,
  persist: { version: 1 },
  sync: sendReads,
  // An unsent visit is not worth a warning. It goes with the next sync or feed request.
  unsynced: countUnsentReads,
};
