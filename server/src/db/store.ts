import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Catalog } from '../../../src/types/api/catalog';
import type { Config } from '../runtime/config';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

export interface Lock {
  /** Fires when the lock is lost with its database connection. */
  lost: AbortSignal;
  release(): Promise<void>;
}

export interface Store {
  engine: Engine;
  /** For reading only. */
  db: Db;
  /**
   * One transaction. Writers take turns across all processes, so "highest id plus one" is safe and
   * ids appear in order. Keep it short, and never call `write` from within it.
   */
  write<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** A lock across all processes that dies with its holder; null when another has it. */
  tryLock(name: string): Promise<Lock | null>;
  /** After a deletion: clears the old rows from the embedded store's log, now or as soon as it can. */
  eraseTraces(): Promise<void>;
  close(): Promise<void>;
}

/** What every feature is handed. */
export interface Context {
  config: Config;
  store: Store;
  clock: () => Date;
  log: Logger;
  /** The catalog as it stands in the store: the same object for as long as nothing changes. */
  catalog: () => Promise<Catalog>;
}
