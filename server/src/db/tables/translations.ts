import type { Generated } from 'kysely';
import type { Language } from '../../../../src/types/api/common';
import type { Abbreviation, SummaryText } from '../../../../src/types/api/summaries';
import type { Flag, Json } from './columns';

export type TargetLanguage = Exclude<Language, 'en'>;

export interface TranslationTables {
  /** Only summaries that passed the number check. */
  summaries: SummaryText & {
    articleId: number;
    lang: Language;
    generatedAt: string;
    /** Of the summarizer that chose the sentences. An older one's English is made again. */
    version: Generated<number>;
    abridged: Generated<Flag>;
    abbreviations: Generated<Json<Abbreviation[]>>;
    untranslated: Generated<Json<string[]>>;
    /** For a translation, the model's name and the digest of its files. */
    model: string | null;
  };
  /** What the cards show. Apart from the summaries, as it is translated ahead of them. */
  findings: { articleId: number; lang: Language; text: string; model: string | null };
  /** Translations still to be tried. A row goes once it has an outcome, good or bad. */
  translationQueue: {
    articleId: number;
    lang: TargetLanguage;
    indexedAt: string;
    /** Errors so far. They send a row to the back, so that it cannot hold up the others. */
    failures: number;
  };
}
