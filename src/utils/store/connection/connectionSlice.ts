import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignUpMode } from '../../../types/api/accounts';
import { getHealth } from '../../../types/api/health';
import type { CallResult } from '../../../types/client';
import type { AppThunk, Feature, RootState } from '../rootState';

const PROBLEMS = ['offline', 'timeout', 'server', 'badData'] as const;

/** Why the server is of no use just now. Only `offline` means that it could not be reached. */
export type ConnectionProblem = (typeof PROBLEMS)[number];

interface Health {
  /** The server holds invented articles. */
  sample: boolean;
  signUp: SignUpMode;
}

interface ConnectionState extends Health {
  /** The origin of the reader's server; empty until a phone has been told one. */
  server: string;
  /** By the latest word of either the network or a request. */
  problem: ConnectionProblem | null;
  /** What kept the pending changes back. It stays until they have all been sent. */
  heldUpBy: ConnectionProblem | null;
  storageFailed: boolean;
}

declare module '../rootState' {
  interface RootState {
    connection: ConnectionState;
  }
}

const UNKNOWN_HEALTH: Health = { sample: false, signUp: 'open' };

const initialState: ConnectionState = {
  ...UNKNOWN_HEALTH,
  server: '',
  problem: null,
  heldUpBy: null,
  storageFailed: false,
};

const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverChosen(state, { payload: server }: PayloadAction<string>) {
      if (server !== state.server) Object.assign(state, { server }, UNKNOWN_HEALTH);
    },
    healthReported(state, { payload }: PayloadAction<Health & { server: string }>) {
      if (payload.server === state.server) Object.assign(state, payload);
    },
    problemChanged(state, { payload }: PayloadAction<ConnectionProblem | null>) {
      state.problem = payload;
    },
    heldUpChanged(state, { payload }: PayloadAction<ConnectionProblem | null>) {
      state.heldUpBy = payload;
    },
    storageFailedChanged(state, { payload }: PayloadAction<boolean>) {
      state.storageFailed = payload;
    },
  },
});

export const { serverChosen, problemChanged, heldUpChanged, storageFailedChanged } =
  connectionSlice.actions;

export const selectProblem = (state: RootState): ConnectionProblem | null =>
  state.connection.problem;
export const selectOffline = (state: RootState): boolean => selectProblem(state) === 'offline';

/** Learns from the result of any call how the server is doing. */
export const noteResult =
  (result: CallResult<unknown>): AppThunk =>
  (dispatch, getState) => {
    const problem = PROBLEMS.find((each) => !result.ok && result.kind === each) ?? null;
    if (problem !== selectProblem(getState())) dispatch(problemChanged(problem));
  };

/** Learns whether the server answers, whether it is a sample, and who may create an account. */
export const checkHealth =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    const { server } = getState().connection;
    if (!server) return;
    const result = await call(getHealth, {});
    if (!result.ok) return;
    const { sample, signUp = 'open' } = result.data;
    dispatch(connectionSlice.actions.healthReported({ server, sample, signUp }));
  };

export const connectionFeature: Feature<ConnectionState> = {
  reducer: connectionSlice.reducer,
  persist: { version: 1, fields: ['server', 'sample'] },
  sync: checkHealth,
};
