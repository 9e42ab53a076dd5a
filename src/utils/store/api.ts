import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Route, RouteRequest } from '../../types/api/route';
import type { Failure } from '../../types/client';
import type { Feature, Services } from './rootState';

interface ApiRequest {
  route: Route;
  parts: RouteRequest<Route>;
}

/** What an endpoint's `query` gives: a route of the contract, with its parts checked by type. */
export function request<R extends Route>(route: R, parts: RouteRequest<R>): ApiRequest {
  return { route, parts: parts as RouteRequest<Route> };
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (
  { route, parts },
  { extra, signal },
) => {
  const result = await (extra as Services).call(route, parts, { signal });
  return result.ok ? { data: result.data } : { error: result };
};

/** What is read from the server and not kept on the device. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery,
  // An entry that nothing shows is dropped at once, which also cancels its request.
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type ApiState = ReturnType<typeof api.reducer>;

declare module './rootState' {
  interface RootState {
    api: ApiState;
  }
}

export const apiFeature: Feature<ApiState> = {
  reducer: api.reducer,
  sync: (reason) => (dispatch) => {
    if (reason === 'reconnect') dispatch(api.internalActions.onOnline());
    else if (reason === 'foreground') dispatch(api.internalActions.onFocus());
    else return;
    // Awaited, so that these replies count as part of this sync and start no other.
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  },
};

/** A hook's `error` as one of our failures. Cancelling is not failing. */
export function failureOf(error: Failure | object | undefined): Failure | undefined {
  if (!error) return undefined;
  if ('kind' in error) return error.kind === 'cancelled' ? undefined : error;
  return 'name' in error && error.name === 'AbortError'
    ? undefined
    : { ok: false, kind: 'badData' };
}
