import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedChange, SavedItem } from '../../../types/api/saved';
import { reconcile, type SavedEntries, type SavedEntry } from '../../articles/savedEntries';
import type { RootState } from '../rootState';

export interface SavedState {
  entries: SavedEntries;
  /** The server's list has reached this device at least once. */
  known: boolean;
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
    savedSynced(state, { payload }: PayloadAction<{ taken: SavedChange[]; items: SavedItem[] }>) {
      state.entries = reconcile(state.entries, payload.taken, payload.items);
      state.known = true;
    },
  },
});

export const { savedChanged, savedSynced } = savedSlice.actions;

export const countUnsentSaves = createSelector(
  (state: RootState) => state.saved.entries,
  (entries) => Object.values(entries).filter(({ syncState }) => syncState !== 'synced').length,
);
