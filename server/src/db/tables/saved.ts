import type { Flag } from './columns';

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

export interface SavedTables {
  savedArticles: SavedArticleRow;
}
