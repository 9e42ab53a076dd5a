import type { ErrorCode } from './api/common';
import type { Route, RouteRequest, RouteResponse } from './api/route';

/** `cancelled` is no fault: the caller gave up, or the reader who asked has signed out. */
export type FailureKind =
  | 'offline'
  | 'timeout'
  | 'unauthorized'
  | 'notFound'
  | 'rejected'
  | 'server'
  | 'badData'
  | 'cancelled';

export interface Failure {
  ok: false;
  kind: FailureKind;
  code?: ErrorCode;
  ids?: string[];
}

export type CallResult<Data> = { ok: true; data: Data } | Failure;

/** Calls the reader's server as the signed-in reader. It never throws. */
export type Call = <R extends Route>(
  route: R,
  request: RouteRequest<R>,
  options?: { signal?: AbortSignal },
) => Promise<CallResult<RouteResponse<R>>>;

/** A token is kept together with the server that issued it, so that it reaches no other. */
export interface Credentials {
  server: string;
  token: string;
}

/** Sends one request to the given server. It never throws. */
export type Send = <R extends Route>(
  route: R,
  request: RouteRequest<R>,
  options: { server: string; token?: string; signal?: AbortSignal },
) => Promise<CallResult<RouteResponse<R>>>;
