import { useMemo } from 'react';
import type { Language } from '../types/api/common';
import { formats, type Formats } from '../utils/i18n/formats';
import { translator, type Namespace, type Translate } from '../utils/i18n/translator';
import { selectLanguage } from '../utils/store/session/selectLanguage';
import { useAppSelector } from './useAppStore';

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

export function useStrings<Name extends Namespace>(namespace: Name): Translate<Name> {
  const language = useLanguage();
  return useMemo(() => translator(language, namespace), [language, namespace]);
}

export function useFormat(): Formats {
  return formats(useLanguage());
}
