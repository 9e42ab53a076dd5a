import type { SourceId } from '../../../../src/types/api/articles';
import type { PipelineRun, TagCorrection } from '../../../../src/types/api/runs';
import type { Flag, Json } from './columns';

export interface RunRow {
  id: string;
  /** `fetch` reads both sources for all journals. */
  kind: PipelineRun['kind'];
  state: PipelineRun['state'];
  startedAt: string;
  finishedAt: string | null;
  fetched: number;
  added: number;
  errors: number;
  sourcesDown: number;
  /** JSON that `runDetailsSchema` reads. */
  details: string;
}

export interface PipelineTables {
  runs: RunRow;
  /** When a source was last read to the end for a journal, and under which identifiers. */
  coverage: { source: SourceId; journalId: string; identifiers: string; coveredAt: string };
  /** Records that a source listed, but did not deliver in a form that could be read. */
  awaitedRecords: {
    source: SourceId;
    pmid: string;
    /** It is news if it entered the source on or after this day. Null for a revision. */
    newsFrom: string | null;
    since: string;
  };
  unrecognisedJournals: { source: SourceId; journalId: string };
}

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
