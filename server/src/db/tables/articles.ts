import type { Generated } from 'kysely';
import type { Article, Evidence, SourceId } from '../../../../src/types/api/articles';
import type { Language } from '../../../../src/types/api/common';
import type { Abbreviation, SummaryStatus, SummaryText } from '../../../../src/types/api/summaries';
import type { Flag, Json } from './columns';

/** As the classifier gave them; `publicTags` makes them what readers see. */
export interface TagColumns {
  journalId: string;
  topicIds: Json<string[]>;
  designId: string | null;
  phaseId: string | null;
  /** By group, for any group that the seed adds to the four above. */
  moreTags: Json<Record<string, string[]>>;
}

/** Beside the tags, what decides whether and how high a feed lists an article. */
export interface RankColumns {
  participants: number | null;
  pilot: Flag;
  /** How central neurology is to the paper, from 0 to 1. */
  centrality: number;
  retracted: Flag;
  /** 0 for what proved to be no article, such as a congress abstract. Its id still resolves. */
  listed: Flag;
}

export interface ArticleRow extends TagColumns, RankColumns {
  id: number;
  revision: number;
  /** A duplicate stays, so that its id still resolves. This names a row that is not merged. */
  mergedInto: number | null;
  pmid: string | null;
  pmcid: string | null;
  doi: string | null;
  title: string;
  authors: Json<string[]>;
  pubDate: string;
  pubDatePrecision: Article['pubDatePrecision'];
  volume: string | null;
  issue: string | null;
  issueYear: number | null;
  pages: string | null;
  indexedAt: string;
  sourceIds: Json<SourceId[]>;
  /** `pending` asks the summary stage for a summary of the present text. */
  summaryStatus: SummaryStatus;
  /** 0 asks the index stage to index the present text. */
  searchIndexed: Flag;
  expressionOfConcern: Flag;
  hasErratum: Flag;
  freeFullText: Flag;
}

/** The feed's history: a row when an article is added, and one whenever these columns or its text change. */
export interface ArticleVersionRow extends TagColumns, RankColumns {
  /** Counts up from 1 without gaps. */
  seq: number;
  articleId: number;
  /** `indexedAt` in an article's first row, and the moment of the change in later ones. */
  at: string;
  runId: string | null;
  hasAbstract: Flag;
  /** From a first fill, an import, back issues or an upgrade: never shown as new, never announced. */
  quiet: Flag;
  /** Set in the last row of a duplicate. */
  mergedInto: number | null;
}

export interface ArticleTables {
  articles: ArticleRow;
  articleVersions: ArticleVersionRow;
  articleTexts: {
    articleId: number;
    abstract: Json<{ label: string | null; category: string | null; text: string }[]>;
    copyright: string | null;
    evidence: Json<Evidence[]>;
  };
  /** `rowid` is the article's id. The other columns differ by engine: see `textIndex/engines`. */
  searchIndex: { rowid: number };
}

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
