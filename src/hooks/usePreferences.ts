import { useCallback } from 'react';
import type { Choices } from '../types/api/preferences';
import type { FailureKind } from '../types/client';
import { selectCatalogFailure } from '../utils/store/catalog/catalogSlice';
import {
  noticeDismissed,
  selectPreferenceValues,
  type PreferenceNotice,
} from '../utils/store/preferences/preferencesSlice';
import {
  awaitOutcome,
  refreshChoices,
  savePreferences,
} from '../utils/store/preferences/syncPreferences';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface Preferences {
  notifyEnabled: boolean;
  /** Takes only what the reader edited, so that it undoes nothing chosen on another device. */
  save: (changes: Partial<Choices>) => void;
}

export function usePreferences(): Preferences {
  const dispatch = useAppDispatch();
  return {
    notifyEnabled: useAppSelector((state) => selectPreferenceValues(state).notifyEnabled),
    save: useCallback((changes) => dispatch(savePreferences(changes)), [dispatch]),
  };
}

export function useSaveOutcome(): () => ReturnType<ReturnType<typeof awaitOutcome>> {
  const dispatch = useAppDispatch();
  return () => dispatch(awaitOutcome());
}

export function usePreferenceNotice(): { notice: PreferenceNotice | null; dismiss: () => void } {
  const dispatch = useAppDispatch();
  return {
    notice: useAppSelector((state) => state.preferences.notice),
    dismiss: () => dispatch(noticeDismissed()),
  };
}

/** For a screen that still waits for the catalog or the reader's preferences. */
export function useChoicesLoading(): { failure: FailureKind | null; retry: () => void } {
  const dispatch = useAppDispatch();
  return {
    failure: useAppSelector((state) => selectCatalogFailure(state) ?? state.preferences.failure),
    retry: () => void dispatch(refreshChoices()),
  };
}
