import type { Language } from '../../../types/api/common';
import type { RootState } from '../rootState';
import { selectPreferenceValues } from './preferencesSlice';

export function selectChosenLanguage(state: RootState): Language | undefined {
  const drafted = state.session.onboarded ? null : state.onboarding.locale;
  return drafted ?? selectPreferenceValues(state).locale;
}
