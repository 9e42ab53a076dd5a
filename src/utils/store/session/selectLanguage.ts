import type { Language } from '../../../types/api/common';
import { selectChosenLanguage } from '../preferences/preferencesSlice';
import type { RootState } from '../rootState';
import { selectReader } from './sessionSlice';

/** The language of the interface and of the summaries. */
export function selectLanguage(state: RootState): Language {
  return selectChosenLanguage(state) ?? selectReader(state)?.locale ?? state.session.deviceLanguage;
}
