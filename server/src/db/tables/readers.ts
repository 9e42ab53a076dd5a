import type { Language } from '../../../../src/types/api/common';
import type { FeedFilter, Selection } from '../../../../src/types/api/selection';
import type { TimedChoices } from '../../../../src/utils/matching/mergeEdits';
import type { Flag, Json } from './columns';

export interface PreferenceRow {
  userId: string;
  feedFilter: Json<FeedFilter>;
  notifyEnabled: Flag;
  locale: Language;
  updatedAt: string;
  version: number;
  /** Null until the first edit that is timed apart: all then date from `updatedAt`. */
  editTimes: Json<TimedChoices['times']> | null;
}

/** Every row of a reader references `users` with a cascade, and so goes with the account. */
export interface ReaderTables {
  preferences: PreferenceRow;
  reads: { userId: string; articleId: number };
  readSweeps: {
    userId: string;
    id: string;
    selection: Json<Selection>;
    asOf: number;
    createdAt: string;
  };
}
