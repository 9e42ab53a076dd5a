import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Selection } from '../../../types/api/selection';
import type { RootState } from '../rootState';

// The server's word covers older ones, and the cached feed is far shorter than this.
const MOST_RECENT_READS = 1000;

/** A "mark all as read", or with no `body` its undo. */
interface SweepChange {
  id: string;
  body: { selection: Selection; asOf: number } | null;
}

export interface ReadsState {
  /** Opened on this device, oldest first. */
  recent: string[];
  unsent: string[];
  unsentSweeps: SweepChange[];
  /** The latest point in the feed's history that was shown on this device. */
  visit: { asOf: number; sent: boolean } | null;
}

declare module '../rootState' {
  interface RootState {
    reads: ReadsState;
  }
}

const initialState: ReadsState = { recent: [], unsent: [], unsentSweeps: [], visit: null };

export const readsSlice = createSlice({
  name: 'reads',
  initialState,
  reducers: {
    articleRead(state, { payload: id }: PayloadAction<string>) {
      state.recent = [...state.recent, id].slice(-MOST_RECENT_READS);
      state.unsent.push(id);
    },
    readsSent(state, { payload: ids }: PayloadAction<string[]>) {
      const sent = new Set(ids);
      state.unsent = state.unsent.filter((id) => !sent.has(id));
    },
    sweepChanged(state, { payload }: PayloadAction<SweepChange>) {
      state.unsentSweeps = [...state.unsentSweeps.filter(({ id }) => id !== payload.id), payload];
    },
    sweepSent(state, { payload }: PayloadAction<SweepChange>) {
      state.unsentSweeps = state.unsentSweeps.filter(
        ({ id, body }) => id !== payload.id || !body !== !payload.body,
      );
    },
    feedVisited(state, { payload: asOf }: PayloadAction<number>) {
      state.visit = { asOf, sent: false };
    },
    visitSent(state, { payload: asOf }: PayloadAction<number>) {
      if (state.visit?.asOf === asOf) state.visit.sent = true;
    },
  },
});

export const { articleRead, readsSent, sweepChanged, sweepSent, feedVisited, visitSent } =
  readsSlice.actions;

export const selectReadHere = createSelector(
  (state: RootState) => state.reads.recent,
  (ids): ReadonlySet<string> => new Set(ids),
);

export function countUnsentReads({ reads }: RootState): number {
  return reads.unsent.length + reads.unsentSweeps.length;
}
