import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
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
