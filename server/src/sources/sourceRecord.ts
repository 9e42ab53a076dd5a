import type { Article, SourceId } from '../../../src/types/api/articles';

export interface AbstractSection {
  label: string | null;
  /** NLM's `NlmCategory`, where the record gives one. */
  category: string | null;
  text: string;
}

export interface MeshHeading {
  /** Europe PMC gives names only. */
  ui: string | null;
  name: string;
  /** The descriptor or one of its qualifiers is a major topic. */
  major: boolean;
  qualifiers: string[];
}

export type CorrectionKind = 'retraction' | 'concern' | 'erratum';

/** One source's account of one publication, as plain text and free of the provider's names. */
export interface SourceRecord {
  source: SourceId;
  /** The record's key within its source. */
  key: string;
  pmid: string | null;
  pmcid: string | null;
  /** Lower case. */
  doi: string | null;
  title: string;
  authors: string[];
  journal: { nlmId: string | null; issns: string[]; title: string; abbreviation?: string };
  pubDate: string;
  pubDatePrecision: Article['pubDatePrecision'];
  volume: string | null;
  issue: string | null;
  issueYear: number | null;
  pages: string | null;
  /** The day on which the record entered its source, `YYYY-MM-DD`. */
  enteredOn: string | null;
  /** The day of the source's last change to the record. */
  revisedOn: string | null;
  abstract: AbstractSection[];
  copyright: string | null;
  publicationTypes: { ui: string | null; name: string }[];
  mesh: MeshHeading[];
  keywords: string[];
  /** The text of each reference, where the source gives them. */
  references?: string[];
  freeFullText: boolean;
  /** What has been published about this record. */
  corrections: CorrectionKind[];
  /** Set when this record is itself a notice about others, and so no article. */
  notice: { kind: CorrectionKind; pmids: string[] } | null;
}
