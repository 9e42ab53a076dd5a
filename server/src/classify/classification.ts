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
  evidence: Evidence[];
}

export type Classifier = (input: ClassifierInput) => Classification;

/** A tag with what it rests on. */
export type Tag = Omit<Evidence, 'group'>;
