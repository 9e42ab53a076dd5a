export interface SearchTables {
  /** `rowid` is the article's id. The other columns differ by engine: see `textIndex/engines`. */
  searchIndex: { rowid: number };
  atomAddresses: { userId: string; tokenHash: string; createdAt: string };
}
