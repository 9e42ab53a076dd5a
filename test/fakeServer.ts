import type { Route, RouteRequest, RouteResponse } from '../src/types/api/route';
import type { Failure, FailureKind, Send } from '../src/types/client';

type Reply<R extends Route> = RouteResponse<R> | Failure;
type Options = Parameters<Send>[2];
type Handler<R extends Route> = (
  request: RouteRequest<R>,
  options: Options,
) => Reply<R> | Promise<Reply<R>>;

export function failure(kind: FailureKind, details: Partial<Failure> = {}): Failure {
  return { ok: false, kind, ...details };
}

/** Stands in for the HTTP client. A route without a handler fails as a server error does. */
export function fakeServer() {
  const handlers = new Map<Route, Handler<never>>();
  const log: { route: Route; request: unknown; options: Options }[] = [];
  const state = { reachable: true };

  const send: Send = async (route, request, options) => {
    if (!state.reachable) return failure('offline');
    log.push({ route, request, options });
    const reply = (await handlers.get(route)?.(request as never, options)) ?? failure('server');
    return (reply as Failure).ok === false
      ? (reply as Failure)
      : { ok: true, data: reply as never };
  };

  return {
    send,
    log,
    routes: () => [...handlers.keys()],
    on<R extends Route>(route: R, handler: Handler<R>) {
      handlers.set(route, handler as unknown as Handler<never>);
    },
    /** Takes away the handlers of every path that starts so. */
    fail(path: string) {
      for (const route of handlers.keys()) if (route.path.startsWith(path)) handlers.delete(route);
    },
    calls<R extends Route>(route: R) {
      return log.filter((call) => call.route === route).map((c) => c.request as RouteRequest<R>);
    },
    setReachable(reachable: boolean) {
      state.reachable = reachable;
    },
  };
}
export type FakeServer = ReturnType<typeof fakeServer>;
