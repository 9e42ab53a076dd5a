/**
 * Room for whole articles. Hundreds of them would overflow AsyncStorage, which holds 6 MB on
 * Android and about 5 MB in a browser.
 */
export interface ArticleStorage {
  keys(): Promise<string[]>;
  getMany(keys: string[]): Promise<(string | null | undefined)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  deleteMany(keys: string[]): Promise<void>;
}
