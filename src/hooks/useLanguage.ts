import type { Language } from '../types/api/common';
import { selectLanguage } from '../utils/store/session/selectLanguage';
import { useAppSelector } from './useAppStore';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}
