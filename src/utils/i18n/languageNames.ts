import { LANGUAGES, type Labels } from '../../types/api/common';
import { labelsFrom } from '../languages/packs';

/** Each language in its own words, so that a reader finds theirs from any other. */
export const LANGUAGE_NAMES: Labels = labelsFrom(({ language }) => language.name);

/** The options of every language switcher. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((lang) => ({
  value: lang,
  label: LANGUAGE_NAMES[lang],
  lang,
}));
