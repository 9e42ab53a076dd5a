import type { PreferenceNotice } from '../utils/store/preferences/preferenceQueue';
import { noticeDismissed } from '../utils/store/preferences/preferencesSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

export function usePreferenceNotice(): { notice: PreferenceNotice | null; dismiss: () => void } {
  const dispatch = useAppDispatch();
  return {
    notice: useAppSelector((state) => state.preferences.notice),
    dismiss: () => dispatch(noticeDismissed()),
  };
}
