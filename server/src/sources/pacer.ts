import { setTimeout as sleep } from 'node:timers/promises';

const SECOND_MS = 1010;

export type Pacer = <Result>(task: () => Promise<Result>, signal?: AbortSignal) => Promise<Result>;

/**
 * Each of `perSecond` turns comes free a second after its request was answered. Counted that way,
 * no delay on the network can bring more requests into one second at the other end.
 */
function createPacer(perSecond: number): Pacer {
  const turns = Array.from({ length: perSecond }, () => Promise.resolve(0));
  const nextFree = (): number => performance.now() + SECOND_MS;
  return async (task, signal) => {
    const turn = turns.shift() ?? Promise.resolve(0);
    const result = turn.then(async (freeAt) => {
      const wait = freeAt - performance.now();
      if (wait > 0) await sleep(wait, undefined, { signal });
      return task();
    });
    turns.push(result.then(nextFree, nextFree));
    return result;
  };
}

const pacers = new Map<string, Pacer>();

/** A provider's limit holds for the whole machine, so all its clients here share one pace. */
export function pacerFor(baseUrl: string, perSecond: number): Pacer {
  const key = `${perSecond} ${baseUrl}`;
  const pacer = pacers.get(key) ?? createPacer(perSecond);
  pacers.set(key, pacer);
  return pacer;
}
