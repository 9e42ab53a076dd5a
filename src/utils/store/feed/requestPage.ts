import { getFeed, type FeedPage } from '../../../types/api/feed';
import type { CallResult } from '../../../types/client';
import type { FeedQuery } from '../../articles/feedList';
import { toSelectionQuery } from '../../filters/toSelectionQuery';
import { countUnsentReads } from '../reads/readsSlice';
import { sendReads } from '../reads/readsThunks';
import type { AppThunk, Services } from '../rootState';
import { feedChanged, type LoadReason } from './feedSlice';

const PAGE_SIZE = 40;
const CANCELLED = { ok: false, kind: 'cancelled' } as const;

const inFlight = new WeakMap<Services, AbortController>();

export const cancelRequest = (): AppThunk => (dispatch, _getState, services) => {
  inFlight.get(services)?.abort();
  dispatch(feedChanged({ request: { state: 'idle' } }));
};

interface PageWanted {
  query: FeedQuery;
  reason: LoadReason;
  since: number | null;
  cursor?: string;
}

/** The feed has one request at a time. This one cancels the last, whose `onResult` never runs. */
export const requestPage =
  (
    { query: { selection, language, unreadOnly }, reason, since, cursor }: PageWanted,
    onResult: (result: CallResult<FeedPage>) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, services) => {
    inFlight.get(services)?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    inFlight.set(services, controller);
    dispatch(feedChanged({ request: { state: 'loading', reason } }));

    // The server says what is read and what is new, so it must first hear what this device knows.
    const visitUnsent = since === null && getState().reads.visit?.sent === false;
    if (visitUnsent || countUnsentReads(getState()) > 0) await dispatch(sendReads());

    const query = {
      ...toSelectionQuery(selection),
      lang: language,
      limit: PAGE_SIZE,
      unreadOnly: String(unreadOnly),
      since: since ?? undefined,
      cursor,
    };
    const result = signal.aborted ? CANCELLED : await services.call(getFeed, { query }, { signal });
    if (signal.aborted) return;
    if (result.ok || result.kind !== 'cancelled') onResult(result);
    dispatch(
      feedChanged({
        request:
          result.ok || result.kind === 'cancelled'
            ? { state: 'idle' }
            : { state: 'failed', reason, failure: result.kind },
      }),
    );
  };
