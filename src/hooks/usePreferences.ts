import { useCallback } from 'react';
import type { Selection } from '../types/api/selection';
import type { PreferenceChanges } from '../utils/store/preferences/preferenceQueue';
import {
  selectPreferenceValues,
  selectSelection,
} from '../utils/store/preferences/preferencesSlice';
import { savePreferences } from '../utils/store/preferences/syncPreferences';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface Preferences {
  /** Includes unsent edits. Null until this device knows the reader's choices. */
  selection: Selection | null;
  notifyEnabled: boolean;
  /** Takes only what the reader edited, so that it undoes nothing chosen on another device. */
  save: (changes: PreferenceChanges) => void;
}

export function usePreferences(): Preferences {
  const dispatch = useAppDispatch();
  return {
    selection: useAppSelector(selectSelection),
    notifyEnabled: useAppSelector((state) => selectPreferenceValues(state).notifyEnabled ?? false),
    save: useCallback((changes) => dispatch(savePreferences(changes)), [dispatch]),
  };
}
