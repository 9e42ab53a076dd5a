import { inEachLanguage, LANGUAGES, type Labels, type Language } from '../../types/api/common';
import en from './en.json';
import es from './es.json';
import nl from './nl.json';

/** All the words of one language, for the app and the server. */
export type Pack = typeof en;

/** The compiler refuses a pack that lacks a key. */
export const PACKS: Record<Language, Pack> = { nl, en, es };

export function labelsFrom(pick: (pack: Pack) => string): Labels {
  return inEachLanguage((language) => pick(PACKS[language]));
}

/** Each language in its own words, so that a reader finds theirs from any other. */
export const LANGUAGE_NAMES: Labels = labelsFrom(({ language }) => language.name);

/** The options of every language switcher. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((lang) => ({
  value: lang,
  label: LANGUAGE_NAMES[lang],
  lang,
}));
