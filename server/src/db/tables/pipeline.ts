import type { SourceId } from '../../../../src/types/api/articles';
import type { PipelineRun } from '../../../../src/types/api/runs';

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
