import { setTimeout as sleep } from 'node:timers/promises';
import type { Store } from '../../db/store';
import { Refusal } from '../../runtime/refusal';

const RETRY_MS = 250;

interface LockOptions {
  whenBusy: 'refuse' | 'wait';
  signal?: AbortSignal;
  onProgress?: (text: string) => void;
}

/** One run at a time, across all processes. `work` must stop when the signal it is given fires. */
export async function withRunLock<T>(
  store: Store,
  { whenBusy, signal, onProgress }: LockOptions,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  for (;;) {
    signal?.throwIfAborted();
    const lock = await store.tryLock('run');
    if (lock) {
      try {
        return await work(AbortSignal.any(signal ? [signal, lock.lost] : [lock.lost]));
      } finally {
        await lock.release();
      }
    }
    if (whenBusy === 'refuse') throw new Refusal('conflict', 'Another run is in progress');
    onProgress?.('Waiting for the run in progress to end');
    await sleep(RETRY_MS);
  }
}
