import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../types/api/common';
import type { Selection } from '../../../types/api/selection';
import type { OnboardingStep } from '../../../types/onboarding';
import { toSelection } from '../../matching/selection';

export interface OnboardingState {
  step: OnboardingStep;
  /** Null until the reader picks one; the device's language stands in. */
  locale: Language | null;
  selection: Selection;
}

declare module '../rootState' {
  interface RootState {
    onboarding: OnboardingState;
  }
}

const initialState: OnboardingState = {
  step: 'language',
  locale: null,
  selection: toSelection({}),
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    drafted(state, { payload }: PayloadAction<Partial<OnboardingState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { drafted } = onboardingSlice.actions;
