import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getAtomAddress } from '../../../types/api/library';
import type { RouteResponse } from '../../../types/api/route';
import { api, request } from '../api';
import type { Feature } from '../rootState';

interface LibraryState {
  /** Of the hospital library's proxy or link resolver; empty for none. */
  address: string;
}

declare module '../rootState' {
  interface RootState {
    library: LibraryState;
  }
}

const librarySlice = createSlice({
  name: 'library',
  initialState: { address: '' },
  reducers: {
    libraryAddressSet(state, { payload }: PayloadAction<string>) {
      state.address = payload;
    },
  },
});

export const { libraryAddressSet } = librarySlice.actions;

export const libraryFeature: Feature<LibraryState> = {
  reducer: librarySlice.reducer,
  persist: { version: 1 },
};

export const { useAtomAddressQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    atomAddress: build.query<RouteResponse<typeof getAtomAddress>, void>({
      query: () => request(getAtomAddress, {}),
    }),
  }),
});
