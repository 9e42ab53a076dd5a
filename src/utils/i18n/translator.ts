import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../../types/api/common';
import { PACKS, type Pack } from '../languages/packs';

export type Namespace = keyof Pack;
export type Translate<Name extends Namespace> = TFunction<Name>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Pack;
  }
}

const i18n = createInstance();
void i18n.init({
  resources: PACKS,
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
