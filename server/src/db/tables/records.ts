import type { SourceId } from '../../../../src/types/api/articles';
import type { TagCorrection } from '../../../../src/types/api/runs';
import type { Flag, Json } from './columns';

export interface SourceRecordRow {
  source: SourceId;
  key: string;
  pmid: string | null;
  pmcid: string | null;
  doi: string | null;
  journalId: string;
  articleId: number | null;
  /** Set on one record of each publication that is held back, so that a count is of publications. */
  heldBack: Flag;
  /** The same for records of one journal that have the same title. */
  titleKey: string;
  /** The journal of each of its recent references, one to a line. */
  cites: string;
  /** The classifier failed on its publication, so the next run tries again. */
  unclassified: Flag;
  /** The day on which it entered its source, or else the day on which it was first stored. */
  arrivedOn: string;
  /** The rest of the record, as JSON. */
  record: string;
  /** Null when it is the same as its article's. */
  abstract: string | null;
}

export interface RecordTables {
  sourceRecords: SourceRecordRow;
  /** What has been published about a PMID, whether or not that article has arrived. */
  notices: { pmid: string; kind: 'retraction' | 'concern' | 'erratum' };
  articleCorrections: { articleId: number; tags: Json<TagCorrection> };
}
