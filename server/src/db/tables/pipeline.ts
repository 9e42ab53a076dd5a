import type { SourceId } from '../../../../src/types/api/articles';
import type { Flag } from './columns';

export interface PipelineTables {
  runs: {
    id: string;
    /** `fetch` reads both sources for all journals. */
    kind: 'fetch' | 'import' | 'backIssues';
    state: 'queued' | 'fetching' | 'summarizing' | 'indexing' | 'notifying' | 'done' | 'failed';
    startedAt: string;
    finishedAt: string | null;
    fetched: number;
    added: number;
    errors: number;
    sourcesDown: number;
    details: string;
  };
  sourceRecords: {
    source: SourceId;
    key: string;
    journalId: string;
    articleId: number | null;
    heldBack: Flag;
    record: string;
  };
}
