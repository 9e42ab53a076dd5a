import axios, { isAxiosError, isCancel, type AxiosResponse } from 'axios';
import { errorSchema } from '../../types/api/common';
import type { Route, RouteResponse } from '../../types/api/route';
import type { Failure, FailureKind, Send } from '../../types/client';

interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function pathOf(route: Route, { params = {} }: RequestParts): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

function kindOfError(error: unknown): FailureKind {
  if (isCancel(error)) return 'cancelled';
  return isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'offline';
}

function failureOf({ status, data }: AxiosResponse): Failure {
  if (status >= 500) return { ok: false, kind: 'server' };
  // A hospital proxy's 401 or 404 is not our server's word that a session or an article is gone.
  const body = errorSchema.safeParse(data);
  if (!body.success) return { ok: false, kind: 'badData' };
  const kind = status === 401 ? 'unauthorized' : status === 404 ? 'notFound' : 'rejected';
  return { ok: false, kind, code: body.data.code, ids: body.data.ids };
}

export function createSend(timeout = 15_000): Send {
  return async (route, request, { server, token, signal }) => {
    const parts = request as RequestParts;
    let reply: AxiosResponse;
    try {
      reply = await axios.request({
        method: route.method,
        url: `${server}/api${pathOf(route, parts)}`,
        params: parts.query,
        data: parts.body,
        // False drops a header. Left alone, axios calls a POST without a body a form.
        headers: {
          Authorization: token ? `Bearer ${token}` : false,
          'Content-Type': parts.body ? 'application/json' : false,
        },
        signal,
        timeout,
        transitional: { clarifyTimeoutError: true },
        validateStatus: null,
      });
    } catch (error) {
      return { ok: false, kind: kindOfError(error) };
    }
    if (reply.status >= 300) return failureOf(reply);
    const parsed = route.response.safeParse(reply.data);
    if (!parsed.success) return { ok: false, kind: 'badData' };
    return { ok: true, data: parsed.data as RouteResponse<typeof route> };
  };
}

/**
 * For a build without plain HTTP. A session that an earlier build began over it ends as if the
 * server had refused it, and its token never leaves the phone.
 */
export function httpsOnly(send: Send): Send {
  return async (route, request, options) =>
    options.server.startsWith('https://')
      ? send(route, request, options)
      : { ok: false, kind: 'unauthorized' };
}

/** Whether the server itself said no. After any other failure, it may have done what was asked. */
export const isRefusal = (failure: Failure): boolean => failure.code !== undefined;
