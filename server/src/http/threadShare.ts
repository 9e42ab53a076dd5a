import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

/** Work that keeps the thread no longer than this delays nobody much. */
const HARMLESS_MS = 10;
/** What a caller has in hand unless they flood, so that no rest follows an odd costly call. */
const CREDIT_MS = 2000;
const LONGEST_REST_MS = 10_000;
/** With no other caller for this long, nobody rests. */
const ALONE_AFTER_MS = 2000;

/**
 * When a caller may have the thread again, after keeping it for `ms`. The rest grows with the square,
 * so that the longer a call makes others wait, the fewer of them it meets.
 */
export function restUntil(before: number, now: number, ms: number, flooding = false): number {
  if (ms <= HARMLESS_MS) return before;
  const until = Math.max(before, flooding ? now + ms : now - CREDIT_MS) + ms ** 2 / HARMLESS_MS;
  return Math.min(until, now + LONGEST_REST_MS);
}

/** The lesser of two clocks, as a busy machine stretches the one and other threads add to the other. */
function startStopwatch(): () => number {
  const [started, usage] = [performance.now(), process.cpuUsage()];
  return () => Math.min(performance.now() - started, process.cpuUsage(usage).user / 1000);
}

/**
 * Gives the wait for a caller's next turn on the thread: until the next round of the event loop, and
 * for longer if their last turns were costly. What they do before their next pause is counted.
 */
export function createThreadShare(): (caller: string, flooding: boolean) => Promise<void> {
  const resting = new LRUCache<string, number>({ max: 10_000 });
  let last = { caller: '', at: -Infinity };
  let lastOtherAt = -Infinity;

  return async (caller, flooding) => {
    const now = performance.now();
    if (caller !== last.caller) lastOtherAt = last.at;
    last = { caller, at: now };
    const rest = (resting.get(caller) ?? 0) - now;
    if (rest > 0 && now - lastOtherAt > ALONE_AFTER_MS) resting.set(caller, now);
    else if (rest > 0) await sleep(rest);

    // Node runs all that the first immediate sets off before it runs the second.
    await new Promise<void>((begin) => {
      let elapsed: () => number;
      setImmediate(() => {
        elapsed = startStopwatch();
        begin();
      });
      setImmediate(() => {
        const before = resting.get(caller) ?? -Infinity;
        const until = restUntil(before, performance.now(), elapsed(), flooding);
        if (until !== before) resting.set(caller, until);
      });
    });
  };
}
