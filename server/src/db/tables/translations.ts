import type { Language } from '../../../../src/types/api/common';

export type TargetLanguage = Exclude<Language, 'en'>;

export interface TranslationTables {
  /** Translations still to be tried. A row goes once it has an outcome, good or bad. */
  translationQueue: {
    articleId: number;
    lang: TargetLanguage;
    indexedAt: string;
    /** Errors so far. They send a row to the back, so that it cannot hold up the others. */
    failures: number;
  };
}
