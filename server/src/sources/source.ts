import type { SourceId } from '../../../src/types/api/articles';
import type { Journal } from '../../../src/types/api/catalog';
import { describeError } from '../runtime/errors';
import type { SourceRecord } from './sourceRecord';

export type SourceJournal = Pick<Journal, 'id' | 'nlmId' | 'formerNlmIds' | 'issns'>;

/** UTC days as `YYYY-MM-DD`, both included. */
export interface DayWindow {
  from: string;
  to: string;
}

export interface SourceRequest extends DayWindow {
  journals: SourceJournal[];
  /**
   * Picks the PMIDs that the caller holds and wants revisions of. Decades-old records are revised
   * too, so only these are fetched. Without it, no revisions are looked for.
   */
  storedPmids?: (pmids: string[]) => Promise<string[]>;
}

/** What one reply, or one stretch of a file, holds. */
export interface RecordBatch {
  records: SourceRecord[];
  /** PMIDs that PubMed has withdrawn. */
  deleted: string[];
  /** Books have no journal, and give no record. */
  books: string[];
  /** `damaged` and `unfit` entries gave no record; a `mended` one did. */
  problems: { key: string; kind: 'damaged' | 'unfit' | 'mended'; message: string }[];
}

export type SourceEvent =
  /** `revised` records are older than the window, and only update what is stored. */
  | { kind: 'batch'; revised: boolean; batch: RecordBatch }
  /** PMIDs that the source lists, but left out of its replies. */
  | { kind: 'undelivered'; revised: boolean; pmids: string[] }
  /** A search gave a few records less than it announced, and does not say which. */
  | { kind: 'shortfall'; count: number; message: string }
  /** Journals that the source says it does not know. */
  | { kind: 'unrecognised'; journalIds: string[] }
  /** Worth a curator's look, but no failure. */
  | { kind: 'warning'; message: string };

export interface Source {
  id: SourceId;
  /** Throws when the window was not covered; what came before that is still good. */
  fetch(request: SourceRequest): AsyncIterable<SourceEvent>;
  /** Where a source can be asked for single records. */
  byPmid?: {
    fetch(pmids: string[]): AsyncIterable<RecordBatch>;
    /** Those that its search still knows. */
    listed(pmids: string[]): Promise<string[]>;
  };
}

export function emptyBatch(): RecordBatch {
  return { records: [], deleted: [], books: [], problems: [] };
}

export function addProblem(
  batch: RecordBatch,
  key: string,
  kind: RecordBatch['problems'][0]['kind'],
  cause: unknown,
): void {
  const name = key.slice(0, 40) || 'without an id';
  const outcome = kind === 'mended' ? 'was mended' : 'was skipped';
  batch.problems.push({ key, kind, message: `Record ${name} ${outcome}: ${describeError(cause)}` });
}

/** One bad record is noted, and the rest go on. */
export function addRecord(batch: RecordBatch, key: string, read: () => SourceRecord): void {
  try {
    batch.records.push(read());
  } catch (error) {
    addProblem(batch, key, 'unfit', error);
  }
}
