import type { Language } from '../../../../src/types/api/common';
import type { FeedFilter, Selection } from '../../../../src/types/api/selection';
import type { TimedChoices } from '../../../../src/utils/matching/mergeEdits';
import type { Flag, Json } from './columns';

interface PreferenceRow {
  userId: string;
  feedFilter: Json<FeedFilter>;
  notifyEnabled: Flag;
  locale: Language;
  updatedAt: string;
  version: number;
  /** Null until the first edit that is timed apart: all then date from `updatedAt`. */
  editTimes: Json<TimedChoices['times']> | null;
}

/** One "mark all as read". The row with the empty id holds what can no longer be undone. */
interface SweepRow {
  userId: string;
  id: string;
  /** Rises with each of the reader's sweeps. */
  place: number;
  /** A packed set of the positions of articles' first versions. */
  articles: string;
  /** What release 1.0 stored in its place. It is turned into `articles` when first read. */
  released: Json<{ selection: Selection; asOf: number }> | null;
}

/** Every row of a reader references `users` with a cascade, and so goes with the account. */
export interface ReaderTables {
  preferences: PreferenceRow;
  /** The articles that were opened last. Older ones are folded into the sweeps. */
  reads: { userId: string; articleId: number; openedAt: string };
  sweeps: SweepRow;
  dismissed: { userId: string; articleId: number; dismissedAt: string };
  /** Saves and opens up to `resetAt` teach Top picks nothing. */
  pickResets: { userId: string; resetAt: string };
}
