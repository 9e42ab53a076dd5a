import type { Db } from '../../db/store';
import type { Field, TextQuery } from '../query/query';

/** An article's words by field, parted by spaces. */
export type IndexEntry = { id: number } & Record<Field, string>;

/** All that differs between the databases. An engine stores words and gives ids back. */
export interface TextEngine {
  put(tx: Db, entries: IndexEntry[]): Promise<void>;
  /** Every article that fits, in any order. */
  find(db: Db, query: TextQuery): Promise<number[]>;
}
