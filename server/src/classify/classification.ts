import type { Evidence } from '../../../src/types/api/articles';
import type { SourceRecord } from '../sources/sourceRecord';

export type ClassifierInput = Pick<
  SourceRecord,
  'title' | 'abstract' | 'keywords' | 'publicationTypes' | 'mesh' | 'journal'
>;

export interface Classification {
  /** Judged from the record's text and headings. */
  neurological: boolean;
  /** The most specific ids only: `expandTopics` derives parents and "General". */
  topicIds: string[];
  designId: string | null;
  phaseId: string | null;
  /** The tags of any further group in the seed, by the group's id. */
  moreTags?: Record<string, string[]>;
  /** How many people were studied; null when the abstract leaves that in doubt. */
  participants: number | null;
  /** A pilot, feasibility or exploratory study. */
  pilot: boolean;
  /** From 0 to 1: how much of the paper is neurology. */
  centrality: number;
  evidence: Evidence[];
}

export type Classifier = (input: ClassifierInput) => Classification;

/** A tag with what it rests on. */
export type Badge = Omit<Evidence, 'group'>;
