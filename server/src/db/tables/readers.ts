import type { Language } from '../../../../src/types/api/common';
import type { Selection } from '../../../../src/types/api/selection';
import type { Flag, Json } from './columns';

export interface PreferenceRow {
  userId: string;
  selection: Json<Selection>;
  notifyEnabled: Flag;
  locale: Language;
  updatedAt: string;
  version: number;
  /** The session that saved last. */
  savedBy: string | null;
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
