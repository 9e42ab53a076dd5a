import type { Reducer } from '@reduxjs/toolkit';
import type { MigrationManifest } from 'redux-persist';
import type { AppThunk, RootState, SyncReason } from './rootState';

export interface Syncing {
  /** Runs only while a reader is signed in, and never overlaps itself. */
  sync?: (reason: SyncReason) => AppThunk<unknown>;
  /** Changes that the server lacks. While there are any, `sync` is retried and sign-out warns. */
  unsynced?: (state: RootState) => number;
}

/** What a slice tells the store about itself. */
export interface Feature<State> extends Syncing {
  reducer: Reducer<State>;
  /** One storage row. Android allows 2 MB a row and 6 MB in all. */
  persist?: {
    /** Raise it, with a migration under the new number, whenever the stored shape changes. */
    version: number;
    /** All of them by default. */
    fields?: (keyof State & string)[];
    migrations?: MigrationManifest;
  };
}
