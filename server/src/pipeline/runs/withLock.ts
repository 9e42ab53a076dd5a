import { setTimeout as sleep } from 'node:timers/promises';
import type { Store } from '../../db/store';
import { Refusal } from '../../runtime/errors';

const RETRY_MS = 250;

/** How a command steers long work. */
export interface Controls {
  /** Aborting throws its reason. What is stored by then stays, and the next run completes it. */
  signal?: AbortSignal;
  onProgress?: (text: string) => void;
}

interface LockOptions extends Controls {
  name: string;
  /** Shown while another holds the lock. Without it, the work is refused at once. */
  waitingText?: string;
}

/** One holder at a time, across all processes. `work` must stop when the signal it is given fires. */
export async function withLock<T>(
  store: Store,
  { name, waitingText, signal, onProgress }: LockOptions,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  for (;;) {
    signal?.throwIfAborted();
    const lock = await store.tryLock(name);
    if (lock) {
      try {
        return await work(AbortSignal.any(signal ? [signal, lock.lost] : [lock.lost]));
      } finally {
        await lock.release();
      }
    }
    if (!waitingText) throw new Refusal('conflict', `Another ${name} is in progress`);
    onProgress?.(waitingText);
    await sleep(RETRY_MS);
  }
}
