import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { errorSchema } from '../../../src/types/api/common';
import type { Route, RouteInput, RouteResponse } from '../../../src/types/api/route';
import { Refusal } from '../runtime/refusal';

export interface Reader {
  id: string;
  /** The hash of the session's token. */
  sessionId: string;
  joinedAtSeq: number;
  seenSeq: number;
}

interface Callers {
  public: undefined;
  reader: Reader;
  curator: { name: string };
}

export type Guards = {
  [Access in 'reader' | 'curator']: (token: string) => Promise<Callers[Access] | undefined>;
};

type Handler<R extends Route> = (
  call: RouteInput<R> & {
    caller: Callers[R['access']];
    request: FastifyRequest;
    reply: FastifyReply;
  },
) => Promise<RouteResponse<R>>;

export interface Api {
  /** Serves one route of the contract, guarded and validated as the contract says. */
  on<R extends Route>(route: R, handler: Handler<R>): void;
}

const MOST_SIGN_INS_A_MINUTE = 600;
const MOST_WRITES_A_MINUTE = 3000;

export function createApi(server: FastifyInstance, guards: Guards): Api {
  const callers = new WeakMap<FastifyRequest, Callers[keyof Callers]>();

  const guard = (access: keyof Guards) => async (request: FastifyRequest) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await guards[access](token));
    if (!caller) {
      const needed = access === 'reader' ? 'session token; sign in' : 'curator token';
      throw new Refusal('unauthorized', `This call needs a valid ${needed}`);
    }
    callers.set(request, caller);
  };

  // Only signing in and up count by address, generously, since a whole hospital may share one.
  const signIns = server.rateLimit({ max: MOST_SIGN_INS_A_MINUTE, timeWindow: 60_000 });
  const writes = server.rateLimit({
    max: MOST_WRITES_A_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => {
      const caller = callers.get(request)!;
      return 'id' in caller ? caller.id : caller.name;
    },
  });

  return {
    on({ method, path, access, summary, params, query, body, response }, handler) {
      server.route({
        method,
        url: `/api${path}`,
        schema: {
          summary,
          security: access === 'public' ? [] : [{ [access]: [] }],
          ...(params && { params }),
          ...(query && { querystring: query }),
          ...(body && { body }),
          response: { 200: response, default: errorSchema },
        },
        onRequest: [
          ...(access === 'public' ? [] : [guard(access)]),
          ...(method === 'GET' ? [] : [access === 'public' ? signIns : writes]),
        ],
        handler: (request, reply) => {
          const call = { params: request.params, query: request.query, body: request.body };
          const context = { caller: callers.get(request), request, reply };
          return handler({ ...call, ...context } as Parameters<typeof handler>[0]);
        },
      });
    },
  };
}
