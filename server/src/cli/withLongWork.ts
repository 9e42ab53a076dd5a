import { constants, getPriority, setPriority } from 'node:os';
import type { Context } from '../db/store';
import { keepHeapSmall } from '../runtime/heap';
import { withContext } from './withContext';

const PROGRESS_EVERY_MS = process.stderr.isTTY ? 200 : 5000;

interface Controls {
  signal: AbortSignal;
  onProgress: (text: string) => void;
}

/** Lets the server have the processor first. Else a feed gets only half of a core that they share. */
export function lowerPriority(to: 'belowNormal' | 'lowest'): void {
  const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;
  const priority = to === 'lowest' ? PRIORITY_LOW : PRIORITY_BELOW_NORMAL;
  if (getPriority() < priority) setPriority(priority);
}

/**
 * For work that stops at SIGINT or SIGTERM; a second signal kills at once. Its progress goes to
 * standard error: one rewritten line in a terminal, an occasional line in a log.
 */
export async function withControls<T>(work: (controls: Controls) => Promise<T>): Promise<T> {
  const stopping = new AbortController();
  const stop = (name: string): void =>
    stopping.abort(
      new Error(`Stopped by ${name}; nothing is lost, and running again completes it`),
    );
  const clear = process.stderr.isTTY ? '\r\x1b[K' : '';
  let shownAt = -Infinity;
  const onProgress = (text: string): void => {
    if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = performance.now();
    process.stderr.write(clear ? clear + text : `${text}\n`);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
  try {
    return await work({ signal: stopping.signal, onProgress });
  } finally {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    process.stderr.write(clear);
  }
}

/** The same, on the configured store. */
export function withLongWork<T>(
  work: (context: Context, controls: Controls) => Promise<T>,
): Promise<T> {
  keepHeapSmall();
  return withControls((controls) => withContext((context) => work(context, controls)));
}
