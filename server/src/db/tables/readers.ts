import type { Language } from '../../../../src/types/api/common';
import type { Device } from '../../../../src/types/api/devices';
import type { FeedFilter, Selection } from '../../../../src/types/api/selection';
import type { TimedChoices } from '../../../../src/utils/matching/mergeEdits';
import type { Flag, Json } from './columns';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    passwordHash: string;
    createdAt: string;
    /** Tag changes up to here happened before this reader could have missed the article. */
    joinedAtSeq: number;
    seenSeq: number;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  signInAttempts: { userId: string; address: string; at: string };
  /** Hashes of the networks from which the owner signed in. Strangers' guesses never close these. */
  knownNetworks: { userId: string; networkHash: string; at: string };
  /** Nothing here names the reader. It lets their other devices learn that the account is gone. */
  deletedSessions: { tokenHash: string; deletedAt: string };
  invitations: { codeHash: string; expiresAt: string };
}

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

/** A reader's last action on an article. A removal stays, so that a stale save cannot undo it. */
export interface SavedArticleRow {
  userId: string;
  articleId: number;
  saved: Flag;
  /** Its place in the list. */
  savedAt: string;
  /** By the server's clock. */
  changedAt: string;
  /** The session that acted, and the moment by its device's clock. */
  sessionId: string;
  deviceAt: string;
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
  savedArticles: SavedArticleRow;
  devices: Device & {
    sessionId: string;
    userId: string;
    /** When it was last heard from, to within a day. */
    updatedAt: string;
    /** The day of the last message that it took. */
    collectedDay: string;
    /** No message counts what arrived up to this point in history. */
    toldSeq: number;
  };
  /** The day of the last message that any of a reader's devices took. */
  lastMessages: { userId: string; day: string };
  atomAddresses: { userId: string; tokenHash: string; createdAt: string };
}
