import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  isPending,
  reconcile,
  type SavedEntries,
  type SavedEntry,
  type SavedReply,
} from '../../articles/savedEntries';
import type { RootState } from '../rootState';

export interface SavedState {
  entries: SavedEntries;
  /** The server's list has reached this device at least once. */
  known: boolean;
  /** Of the store that gave that list. */
  historyId?: string;
}

declare module '../rootState' {
  interface RootState {
    saved: SavedState;
  }
}

const initialState: SavedState = { entries: {}, known: false };

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    savedChanged(state, { payload }: PayloadAction<SavedEntry>) {
      state.entries[payload.articleId] = payload;
    },
    savedSynced(state, { payload }: PayloadAction<SavedReply & { historyId?: string }>) {
      const restored = state.historyId !== undefined && state.historyId !== payload.historyId;
      state.entries = reconcile(state.entries, payload, restored);
      state.historyId = payload.historyId;
      state.known = true;
    },
  },
});

export const { savedChanged, savedSynced } = savedSlice.actions;

export const countUnsentSaves = createSelector(
  (state: RootState) => state.saved.entries,
  (entries) => Object.values(entries).filter(isPending).length,
);
