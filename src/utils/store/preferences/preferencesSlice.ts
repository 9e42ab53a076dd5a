import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PreferenceSet } from '../../../types/api/preferences';
import type { Selection } from '../../../types/api/selection';
import type { FailureKind } from '../../../types/client';
import {
  accept,
  addEdit,
  currentValues,
  EMPTY_QUEUE,
  overrule,
  receive,
  refuse,
  type PendingEdit,
  type PreferenceQueue,
} from './preferenceQueue';
import { toSelection } from '../../matching/selection';
import type { RootState } from '../rootState';

export interface PreferencesState extends PreferenceQueue {
  /** Why the last attempt to sync failed. */
  failure: FailureKind | null;
}

declare module '../rootState' {
  interface RootState {
    preferences: PreferencesState;
  }
}

type Answer = PayloadAction<{ sent: PendingEdit; standing: PreferenceSet; now: string }>;

const initialState: PreferencesState = { ...EMPTY_QUEUE, failure: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    editMade(state, { payload }: PayloadAction<Omit<PendingEdit, 'contested'>>) {
      Object.assign(state, addEdit(state, payload));
    },
    preferencesReceived(state, { payload }: PayloadAction<PreferenceSet>) {
      Object.assign(state, receive(state, payload));
    },
    editAccepted(state, { payload }: Answer) {
      Object.assign(state, accept(state, payload.sent, payload.standing));
    },
    editOverruled(state, { payload }: Answer) {
      Object.assign(state, overrule(state, payload.sent, payload.standing, payload.now));
    },
    editRefused(state, { payload }: PayloadAction<{ sent: PendingEdit; ids: string[] }>) {
      Object.assign(state, refuse(state, payload.sent, payload.ids));
    },
    syncFailureSet(state, { payload }: PayloadAction<FailureKind | null>) {
      state.failure = payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
});

export const {
  editMade,
  preferencesReceived,
  editAccepted,
  editOverruled,
  editRefused,
  syncFailureSet,
  noticeDismissed,
} = preferencesSlice.actions;

export const selectPreferenceValues = createSelector(
  [(state: RootState) => state.preferences.saved, (state: RootState) => state.preferences.pending],
  (saved, pending) => currentValues({ saved, pending }),
);

const selectSelectionText = createSelector([selectPreferenceValues], (values) => {
  const known = values.topicIds && values.designIds && values.phaseIds && values.journalIds;
  return JSON.stringify(known ? toSelection(values) : null);
});

/** Null until this device knows the reader's choices. It keeps its identity while they stay. */
export const selectSelection = createSelector(
  [selectSelectionText],
  (text) => JSON.parse(text) as Selection | null,
);
