import type { FailureKind } from '../types/client';
import { loadCatalog } from '../utils/store/catalog/loadCatalog';
import { syncPreferences } from '../utils/store/preferences/syncPreferences';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** For a screen that still waits for the catalog or the reader's preferences. */
export function useChoicesLoading(): { failure: FailureKind | null; retry: () => void } {
  const dispatch = useAppDispatch();
  return {
    failure: useAppSelector((state) => state.catalog.failure ?? state.preferences.failure),
    retry: () => void Promise.all([dispatch(loadCatalog()), dispatch(syncPreferences())]),
  };
}
