import type { Context } from '../db/context';
import { keepHeapSmall, tuneForRecords } from '../runtime/tuneEngine';
import { createProgress } from './progress';
import { withContext } from './withContext';

interface Controls {
  signal: AbortSignal;
  onProgress: (text: string) => void;
}

/** For work that shows progress and stops at SIGINT or SIGTERM. A second signal kills at once. */
export async function withLongWork<T>(
  work: (context: Context, controls: Controls) => Promise<T>,
): Promise<T> {
  keepHeapSmall();
  tuneForRecords();
  const stopping = new AbortController();
  const stop = (name: string): void =>
    stopping.abort(
      new Error(`Stopped by ${name}; nothing is lost, and running again completes it`),
    );
  const progress = createProgress();
  process.once('SIGINT', stop).once('SIGTERM', stop);
  try {
    return await withContext((context) =>
      work(context, { signal: stopping.signal, onProgress: progress.show }),
    );
  } finally {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    progress.end();
  }
}
