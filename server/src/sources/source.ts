import type { SourceId } from '../../../src/types/api/articles';
import type { Journal } from '../../../src/types/api/catalog';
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
  signal?: AbortSignal;
}

export type SourceEvent =
  /** `revised` records are older than the window, and only update what is stored. */
  | { kind: 'added' | 'revised'; records: SourceRecord[] }
  /** Journals that the source says it does not know. */
  | { kind: 'unrecognised'; journalIds: string[] }
  /** One record that could not be read. */
  | { kind: 'badRecord'; message: string }
  /** Worth a curator's look, but no failure. */
  | { kind: 'warning'; message: string };

export interface Source {
  id: SourceId;
  /** Throws when the window was not wholly covered; what came before that is still good. */
  fetch(request: SourceRequest): AsyncIterable<SourceEvent>;
}
