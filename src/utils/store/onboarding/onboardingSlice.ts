import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import type { Language } from '../../../types/api/common';
import type { FeedFilter, Selection } from '../../../types/api/selection';
import { toFilter } from '../../matching/selection';
import { savePreferences } from '../preferences/syncPreferences';
import type { AppThunk, Feature } from '../rootState';
import { selectLanguage } from '../session/selectLanguage';
import { onboardingFinished } from '../session/sessionSlice';

export const ONBOARDING_STEPS = ['language', 'choices', 'notifications'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface OnboardingState {
  step: OnboardingStep;
  /** Null until the reader picks one; the device's language stands in. */
  locale: Language | null;
  filter: FeedFilter;
}

declare module '../rootState' {
  interface RootState {
    onboarding: OnboardingState;
  }
}

const initialState: OnboardingState = {
  step: 'language',
  locale: null,
  filter: toFilter(),
};

const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    drafted(state, { payload }: PayloadAction<Partial<OnboardingState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { drafted } = onboardingSlice.actions;

export const finishOnboarding =
  (notifyEnabled: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    // The reader finished on another device while the system's question was open here.
    if (state.session.onboarded) return;
    const locale = selectLanguage(state);
    dispatch(savePreferences({ ...state.onboarding.filter, locale, notifyEnabled }));
    dispatch(onboardingFinished());
  };

function fromOneSelection(stored: PersistedState): PersistedState {
  const { selection, ...rest } = stored as PersistedState & { selection: Selection };
  return { ...rest, filter: toFilter(selection) } as PersistedState;
}

export const onboardingFeature: Feature<OnboardingState> = {
  reducer: onboardingSlice.reducer,
  persist: { version: 2, migrations: { 2: fromOneSelection } },
};
