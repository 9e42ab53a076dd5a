export interface SearchTables {
  /** `rowid` is the article's id. The other columns differ by engine: see `textIndex/engines`. */
  searchIndex: { rowid: number };
  /** When each article was last indexed, as a number that rises with every batch. */
  searchStamps: { articleId: number; stamp: number };
  atomAddresses: { userId: string; tokenHash: string; createdAt: string };
}
