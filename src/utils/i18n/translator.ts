import { createInstance, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '../../types/api/common';
import { namespaces } from './namespaces';

export type Namespace = keyof typeof namespaces;
export type Translate<Name extends Namespace> = TFunction<Name>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in Namespace]: (typeof namespaces)[Name]['en'] };
  }
}

const stringsIn = (language: Language): Record<string, object> =>
  Object.fromEntries(Object.entries(namespaces).map(([name, all]) => [name, all[language]]));

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, stringsIn(language)])),
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React shows every string as text, so escaping would only garble it.
  interpolation: { escapeValue: false },
});

/** One feature's words in one language. */
export function translator<Name extends Namespace>(
  language: Language,
  namespace: Name,
): Translate<Name> {
  return i18n.getFixedT(language, namespace) as unknown as Translate<Name>;
}
