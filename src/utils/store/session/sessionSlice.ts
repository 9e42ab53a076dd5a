import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../types/api/accounts';
import type { Language } from '../../../types/api/common';
import type { Feature, RootState } from '../rootState';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'expired' | 'deleted';
  /** Whose data the device holds. It outlasts an expired session, as their pending changes do. */
  owner: { user: User; server: string } | null;
  onboarded: boolean;
  /** The interface's language until a reader has chosen one. */
  deviceLanguage: Language;
}

declare module '../rootState' {
  interface RootState {
    session: SessionState;
  }
}

const initialState: SessionState = {
  status: 'starting',
  owner: null,
  onboarded: false,
  deviceLanguage: 'en',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    started(state, { payload }: PayloadAction<{ signedIn: boolean; language: Language }>) {
      state.deviceLanguage = payload.language;
      state.status = payload.signedIn ? 'signedIn' : state.owner ? 'expired' : 'signedOut';
    },
    signedIn(
      state,
      { payload }: PayloadAction<{ user: User; server: string; onboarded: boolean }>,
    ) {
      state.status = 'signedIn';
      state.owner = { user: payload.user, server: payload.server };
      // Onboarding may have been finished here, offline, before the session expired.
      state.onboarded ||= payload.onboarded;
    },
    sessionExpired(state) {
      state.status = 'expired';
    },
    /** Also empties every slice that belongs to the reader. */
    readerLeft(state, { payload: status }: PayloadAction<'signedOut' | 'deleted'>) {
      Object.assign(state, { status, owner: null, onboarded: false });
    },
    onboardingFinished(state) {
      state.onboarded = true;
    },
  },
});

export const { started, signedIn, sessionExpired, readerLeft, onboardingFinished } =
  sessionSlice.actions;

export const selectReader = (state: RootState): User | null => state.session.owner?.user ?? null;
export const selectSignedIn = (state: RootState): boolean => state.session.status === 'signedIn';

export const sessionFeature: Feature<SessionState> = {
  reducer: sessionSlice.reducer,
  persist: { version: 1, fields: ['owner', 'onboarded'] },
};
