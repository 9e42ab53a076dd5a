export interface SearchTables {
  /** `rowid` is the article's id. The other columns differ by engine: see `search/engines`. */
  searchIndex: { rowid: number };
}
