import type { Language } from '../../../../src/types/api/common';
import type { SummaryText } from '../../../../src/types/api/summaries';

export type TargetLanguage = Exclude<Language, 'en'>;

export interface TranslationTables {
  /** Only summaries that passed the number check. */
  summaries: SummaryText & { articleId: number; lang: Language; generatedAt: string };
  /** Translations still to be tried. A row goes once it has an outcome, good or bad. */
  translationQueue: {
    articleId: number;
    lang: TargetLanguage;
    indexedAt: string;
    /** Errors so far. They send a row to the back, so that it cannot hold up the others. */
    failures: number;
  };
}
