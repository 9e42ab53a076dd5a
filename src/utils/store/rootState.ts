import type { Reducer, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { MigrationManifest } from 'redux-persist';
import type { Call, Credentials } from '../../types/client';
import type { Platform } from '../../types/platform';

/** Each slice adds its own key here by declaration merging, so that none imports the store. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface RootState {}

export type SyncReason = 'start' | 'signIn' | 'reconnect' | 'foreground' | 'retry';

/** What thunks are given. */
export interface Services {
  call: Call;
  platform: Platform;
  now: () => Date;
  /** Replaces the credentials that `call` uses, and cancels every call made with the old ones. */
  setCredentials: (credentials: Credentials | null) => void;
  /** Resolves once every feature has had its turn. */
  sync: (reason: SyncReason) => Promise<void>;
  countUnsynced: () => number;
  /** Sends the pending changes, and tells within two seconds how many have not arrived. */
  sendUnsynced: () => Promise<number>;
  /** Resolves once the state is on the device's storage. */
  flush: () => Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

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
