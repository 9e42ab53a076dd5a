import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootState';

export interface ConnectionState {
  /** The origin of the reader's server; empty until a phone has been told one. */
  server: string;
  /** The server holds invented articles. */
  sample: boolean;
  /** By the latest word of either the network or a request. */
  offline: boolean;
  storageFailed: boolean;
}

declare module '../rootState' {
  interface RootState {
    connection: ConnectionState;
  }
}

const initialState: ConnectionState = {
  server: '',
  sample: false,
  offline: false,
  storageFailed: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverChosen(state, { payload: server }: PayloadAction<string>) {
      if (server !== state.server) Object.assign(state, { server, sample: false });
    },
    healthReported(state, { payload }: PayloadAction<{ server: string; sample: boolean }>) {
      if (payload.server === state.server) state.sample = payload.sample;
    },
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = payload;
    },
    storageFailedChanged(state, { payload }: PayloadAction<boolean>) {
      state.storageFailed = payload;
    },
  },
});

export const { serverChosen, healthReported, offlineChanged, storageFailedChanged } =
  connectionSlice.actions;

export const selectOffline = (state: RootState): boolean => state.connection.offline;
