import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Route } from '../../../src/types/api/route';
import { Refusal } from '../runtime/errors';
import { createThreadShare } from './threadShare';

// Generous, since a whole hospital may share one address.
const PUBLIC_WRITES_A_MINUTE = 600;
const WRITES_A_MINUTE = 3000;
const AT_ONCE = 2;
const MOST_WAITING = 1000;
/** An app never has this many calls to one route under way. */
const FLOOD = 8;

/** A queue for each key, kept only while it has work. */
class Queues {
  private readonly queues = new Map<string, { limit: LimitFunction; size: number }>();

  sizeOf(key: string): number {
    return this.queues.get(key)?.size ?? 0;
  }

  async run<T>(key: string, atOnce: number, work: () => Promise<T>): Promise<T> {
    const queue = this.queues.get(key) ?? { limit: pLimit(atOnce), size: 0 };
    if (queue.size >= MOST_WAITING) {
      throw new Refusal('tooManyAttempts', `More than ${MOST_WAITING} calls of yours are waiting`);
    }
    this.queues.set(key, queue);
    queue.size += 1;
    try {
      return await queue.limit(work);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) this.queues.delete(key);
    }
  }
}

const turnTakers = new WeakMap<FastifyRequest, () => Promise<void>>();

/**
 * Waits until others have had the thread. Each round of the event loop starts one piece of work for
 * each caller, so a hundred calls of one reader delay another's no more than a single one does.
 * A handler calls it before costly work that follows a pause, so that this is counted too.
 */
export async function takeTurn(request: FastifyRequest): Promise<void> {
  await turnTakers.get(request)?.();
}

interface RouteLimits {
  /** Counts a call before its body is read, or refuses it. */
  admit(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  /** Runs `work` when the caller's earlier calls to this route leave room. */
  inTurn<T>(request: FastifyRequest, work: () => Promise<T>): Promise<T>;
}

/** Keeps each caller, as `keyOf` names them, to a route's `limits` and to a share of the thread. */
export function createCallerLimits(
  server: FastifyInstance,
  keyOf: (request: FastifyRequest) => string,
): (route: Route) => RouteLimits {
  const [turns, calls, awaitShare] = [new Queues(), new Queues(), createThreadShare()];
  const rate = (max: number) => server.rateLimit({ max, timeWindow: 60_000, keyGenerator: keyOf });
  const [publicWrites, writes] = [rate(PUBLIC_WRITES_A_MINUTE), rate(WRITES_A_MINUTE)];

  return ({ method, path, access, readOnly = method === 'GET', limits = {} }) => {
    const usualRate = readOnly ? undefined : access === 'public' ? publicWrites : writes;
    const count = limits.perMinute ? rate(limits.perMinute) : usualRate;
    const laneOf = (request: FastifyRequest): string => `${method} ${path} ${keyOf(request)}`;
    return {
      async admit(request, reply) {
        await count?.call(server, request, reply);
        const key = keyOf(request);
        const isFlooding = (): boolean => turns.sizeOf(key) + calls.sizeOf(laneOf(request)) > FLOOD;
        turnTakers.set(request, () => turns.run(key, 1, () => awaitShare(key, isFlooding())));
      },
      inTurn: (request, work) =>
        calls.run(laneOf(request), limits.atOnce ?? AT_ONCE, async () => {
          await takeTurn(request);
          // Whoever types on has cancelled the searches and counts that were still waiting.
          if (readOnly && request.socket.destroyed) {
            throw new Refusal('invalid', 'The caller has gone');
          }
          return work();
        }),
    };
  };
}
