import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import { putVisit } from '../../../types/api/feed';
import { deleteSweep, MOST_READS_PER_CALL, putReads, putSweep } from '../../../types/api/reads';
import type { Selection } from '../../../types/api/selection';
import type { Call, CallResult } from '../../../types/client';
import type { ReadChange } from '../../articles/feedReads';
import { toFilter } from '../../matching/selection';
import { inTurns } from '../inTurns';
import type { AppThunk, Feature } from '../rootState';

/** The latest point in the feed's history that was shown on this device. */
interface Visit {
  asOf: number;
  historyId?: string;
  sent: boolean;
}

export interface ReadsState {
  /** In the order in which they were made, since a later one wins over an earlier. */
  unsent: ReadChange[];
  /** All since the app started. A reply that was on its way knows nothing of the last ones. */
  made: ReadChange[];
  visit: Visit | null;
}

declare module '../rootState' {
  interface RootState {
    reads: ReadsState;
  }
}

const subjectOf = (change: ReadChange): string =>
  change.kind === 'mark' ? `article ${change.articleId}` : `sweep ${change.id}`;
const contentOf = (change: ReadChange): string =>
  `${subjectOf(change)} ${change.kind === 'mark' ? change.read : change.kind}`;

const initialState: ReadsState = { unsent: [], made: [], visit: null };

const readsSlice = createSlice({
  name: 'reads',
  initialState,
  reducers: {
    /** `at` and `covered` are for the feed's lists, which follow each change. */
    readChanged(
      state,
      { payload }: PayloadAction<{ change: ReadChange; at: number; covered?: string[] }>,
    ) {
      const subject = subjectOf(payload.change);
      state.unsent = [...state.unsent.filter((old) => subjectOf(old) !== subject), payload.change];
      state.made.push(payload.change);
    },
    changesSent(state, { payload }: PayloadAction<ReadChange[]>) {
      const sent = new Set(payload.map(contentOf));
      state.unsent = state.unsent.filter((change) => !sent.has(contentOf(change)));
    },
    feedVisited(state, { payload }: PayloadAction<Omit<Visit, 'sent'>>) {
      state.visit = { ...payload, sent: false };
    },
    visitSent(state, { payload: asOf }: PayloadAction<number>) {
      if (state.visit?.asOf === asOf) state.visit.sent = true;
    },
    /** The server was restored from a backup, so its marks and revisions begin again. */
    historyWentBack(state) {
      state.visit = null;
      state.unsent = state.unsent.filter(({ kind }) => kind !== 'sweep');
    },
  },
});

export const { readChanged, feedVisited, historyWentBack } = readsSlice.actions;
const { changesSent, visitSent } = readsSlice.actions;

// What the server rejects it will always reject, and it must not hold up the rest.
const isSettled = (result: CallResult<unknown>): boolean =>
  result.ok || (result.kind === 'rejected' && result.code !== 'tooManyAttempts');

/** Sends the oldest change, and with a mark the like marks that follow it. */
function sendNext(
  call: Call,
  first: ReadChange,
  unsent: ReadChange[],
): [sent: ReadChange[], Promise<CallResult<unknown>>] {
  if (first.kind === 'undoSweep') return [[first], call(deleteSweep, { params: { id: first.id } })];
  if (first.kind === 'sweep') {
    const { kind: _kind, id, ...body } = first;
    return [[first], call(putSweep, { params: { id }, body })];
  }
  const marks: (typeof first)[] = [];
  for (const change of unsent.slice(0, MOST_READS_PER_CALL)) {
    if (change.kind !== 'mark' || change.read !== first.read) break;
    marks.push(change);
  }
  const articleIds = marks.map(({ articleId }) => articleId);
  return [marks, call(putReads, { body: { articleIds, read: first.read } })];
}

/** Sends the changes and the visit that the server lacks. */
export const sendReads = inTurns(async (dispatch, getState, { call }) => {
  for (let first; (first = getState().reads.unsent[0]);) {
    const [sent, reply] = sendNext(call, first, getState().reads.unsent);
    if (!isSettled(await reply)) return;
    dispatch(changesSent(sent));
  }
  const { visit } = getState().reads;
  if (!visit || visit.sent) return;
  const { asOf, historyId } = visit;
  if (isSettled(await call(putVisit, { body: { asOf, historyId } }))) dispatch(visitSent(asOf));
});

export const changeRead =
  (change: ReadChange, covered?: string[]): AppThunk =>
  (dispatch, _getState, { now }) => {
    dispatch(readChanged({ change, covered, at: now().getTime() }));
    void dispatch(sendReads());
  };

export const markRead = (articleId: string, read = true): AppThunk =>
  changeRead({ kind: 'mark', articleId, read });

/**
 * Asks the server something that depends on what is read, so it first hears what this device knows.
 * Gives the reply with the changes that it cannot reflect. A sweep reaches articles that the device
 * does not hold, so after one that was made meanwhile the server is asked again.
 */
export const askAfterReads =
  <Data>(
    ask: () => Promise<CallResult<Data>>,
  ): AppThunk<Promise<[CallResult<Data>, unheard: ReadChange[]]>> =>
  async (dispatch, getState) => {
    for (;;) {
      if (getState().reads.unsent.length > 0) await dispatch(sendReads());
      const { unsent, made } = getState().reads;
      const result = await ask();
      const meanwhile = getState().reads.made.slice(made.length);
      if (!result.ok || meanwhile.every(({ kind }) => kind === 'mark')) {
        return [result, [...unsent, ...meanwhile]];
      }
    }
  };

interface Version1 {
  unsent: string[];
  unsentSweeps: { id: string; body: { selection: Selection; asOf: number } | null }[];
}

function fromVersion1(stored: PersistedState): PersistedState {
  const { unsent, unsentSweeps } = stored as PersistedState & Version1;
  const changes: ReadChange[] = [
    ...unsent.map((articleId): ReadChange => ({ kind: 'mark', articleId, read: true })),
    ...unsentSweeps.map(({ id, body }): ReadChange => {
      if (!body) return { kind: 'undoSweep', id };
      return { kind: 'sweep', id, filter: toFilter(body.selection), asOf: body.asOf };
    }),
  ];
  const { _persist, visit } = stored as NonNullable<PersistedState> & ReadsState;
  return { _persist, visit, unsent: changes } as PersistedState;
}

export const readsFeature: Feature<ReadsState> = {
  reducer: readsSlice.reducer,
  persist: { version: 2, fields: ['unsent', 'visit'], migrations: { 2: fromVersion1 } },
  sync: sendReads,
  // An unsent visit is not worth a warning. It goes with the next sync or feed request.
  unsynced: ({ reads }) => reads.unsent.length,
};
