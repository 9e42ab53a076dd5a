import { savePreferences } from '../preferences/syncPreferences';
import type { AppThunk } from '../rootState';
import { selectLanguage } from '../session/selectLanguage';
import { onboardingFinished } from '../session/sessionSlice';

export const finishOnboarding =
  (notifyEnabled: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    // The reader finished on another device while the system's question was open here.
    if (state.session.onboarded) return;
    const locale = selectLanguage(state);
    dispatch(savePreferences({ ...state.onboarding.selection, locale, notifyEnabled }));
    dispatch(onboardingFinished());
  };
