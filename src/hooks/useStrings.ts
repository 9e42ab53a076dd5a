import { useMemo } from 'react';
import { translator, type Namespace, type Translate } from '../utils/i18n/translator';
import { useLanguage } from './useLanguage';

export function useStrings<Name extends Namespace>(namespace: Name): Translate<Name> {
  const language = useLanguage();
  return useMemo(() => translator(language, namespace), [language, namespace]);
}
