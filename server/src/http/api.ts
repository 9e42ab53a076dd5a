import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { errorSchema } from '../../../src/types/api/common';
import type { Route, RouteInput, RouteResponse } from '../../../src/types/api/route';
import type { Json } from '../db/tables/columns';
import { Refusal } from '../runtime/errors';
import { createCallerLimits, takeTurn } from './callerLimits';

/** A longer one takes time to validate, and waits for its caller's turn. */
const SHORT_ADDRESS = 2000;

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

/** What the handler of a route with `produces` answers. */
interface FileReply<Type extends string = string> {
  type: Type;
  text: string;
  /** Makes it a download of this name. */
  name?: string;
}

type Handler<R extends Route> = (
  call: RouteInput<R> & {
    caller: Callers[R['access']];
    request: FastifyRequest;
    reply: FastifyReply;
  },
) => Promise<
  R extends { produces: readonly (infer Type extends string)[] }
    ? FileReply<Type>
    : RouteResponse<R> | Json<RouteResponse<R>>
>;

export interface Api {
  /** Serves one route of the contract, guarded, limited and validated as the contract says. */
  on<R extends Route>(route: R, handler: Handler<R>): void;
}

/** A caller's IPv4 address, or their IPv6 /64, since one machine can use any address in that. */
export function networkOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function schemaOf(route: Route): FastifySchema {
  const { access, summary, params, query, body, response, produces } = route;
  const files = produces?.map((type) => [type, { schema: response }]);
  return {
    summary,
    security: access === 'public' ? [] : [{ [access]: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      200: files ? { content: Object.fromEntries(files) } : response,
      default: errorSchema,
    },
  };
}

function sendFile(reply: FastifyReply, { type, text, name }: FileReply): string {
  void reply.type(`${type}; charset=utf-8`);
  if (name) {
    void reply.header('content-disposition', `attachment; filename="${encodeURIComponent(name)}"`);
  }
  return text;
}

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

  const limitsOf = createCallerLimits(server, (request) => {
    const caller = callers.get(request);
    if (!caller) return networkOf(request);
    return 'id' in caller ? caller.id : `curator ${caller.name}`;
  });

  return {
    on(route, handler) {
      const { method, path, access, produces } = route;
      const { admit, inTurn } = limitsOf(route);
      server.route({
        method,
        url: `/api${path}`,
        schema: schemaOf(route),
        config: { linkable: access === 'public' && produces !== undefined },
        onRequest: access === 'public' ? admit : [guard(access), admit],
        preValidation: async (request) => {
          if (request.url.length > SHORT_ADDRESS) await takeTurn(request);
        },
        handler: async (request, reply) => {
          const { params, query, body } = request;
          const call = { params, query, body, caller: callers.get(request), request, reply };
          const answer = await inTurn(request, () =>
            handler(call as Parameters<typeof handler>[0]),
          );
          // A thread has checked and serialised such an answer already.
          if (typeof answer === 'string') void reply.type('application/json; charset=utf-8');
          return produces ? sendFile(reply, answer as FileReply) : answer;
        },
      });
    },
  };
}
