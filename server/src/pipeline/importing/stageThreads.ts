import type { Context } from '../../db/context';
import { describeError } from '../../runtime/describeError';
import { startThread } from './startThread';

export type Stage = 'summarizing' | 'indexing';
export type StageOrder = 'finish' | 'stop';

/**
 * Runs later stages in threads, on the articles that `work` is storing. This only saves time: the
 * run's own stages still follow, and do whatever a thread has left. Returns the errors counted.
 */
export async function withStageThreads(
  { config, log }: Context,
  stages: readonly Stage[],
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<number> {
  let errors = 0;
  const threads = stages.map((stage) =>
    startThread('stage', { stage, config })
      .on('message', (count: number) => (errors += count))
      .on('error', (error) => log.warn(`The ${stage} thread stopped: ${describeError(error)}`)),
  );
  const ended = threads.map((thread) => new Promise((resolve) => thread.once('exit', resolve)));
  const tell = (order: StageOrder): void => threads.forEach((thread) => thread.postMessage(order));
  const stop = (): void => tell('stop');
  signal.addEventListener('abort', stop);
  try {
    await work();
  } finally {
    tell(signal.aborted ? 'stop' : 'finish');
    await Promise.all(ended);
    signal.removeEventListener('abort', stop);
  }
  return errors;
}
