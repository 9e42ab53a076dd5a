import { Cron } from 'croner';
import type { Context } from '../db/context';
import { describeError } from '../runtime/describeError';
import { listRuns } from './listRuns';
import { isRunDue, RETRY_AFTER_MS } from './runs/isRunDue';
import { spawnCommand } from './runs/spawnCommand';

// 02:00 is one of these. The others make up for a failed night, a dead server or a sleeping machine.
const EVERY_FIVE_MINUTES = '*/5 * * * *';

type RunCommand = (command: 'run' | 'translate', signal: AbortSignal) => Promise<void>;

/**
 * Runs each night at 02:00 UTC, and at once when that was missed. The work is done by child
 * processes, so requests never wait for it and its memory is given back.
 */
export function startSchedule(
  context: Context,
  runCommand: RunCommand = spawnCommand,
): { stop(): Promise<void> } {
  const { store, config, clock, log } = context;
  const stopping = new AbortController();
  const busy = new Map<string, Promise<void>>();
  let translateFrom = 0;

  const startUnlessBusy = (name: string, work: () => Promise<void>): void => {
    if (busy.has(name) || stopping.signal.aborted) return;
    const done = work().catch((error: unknown) => log.error(describeError(error)));
    busy.set(
      name,
      done.finally(() => busy.delete(name)),
    );
  };

  async function translateIfWaiting(): Promise<void> {
    if (!config.translate || clock().getTime() < translateFrom) return;
    if (!(await store.db.selectFrom('translationQueue').select('lang').limit(1).executeTakeFirst()))
      return;
    await runCommand('translate', stopping.signal).catch((error: unknown) => {
      translateFrom = clock().getTime() + RETRY_AFTER_MS;
      throw error;
    });
  }

  async function runIfDue(): Promise<void> {
    // Asked under the lock, so that of several servers the others find the night taken or done.
    const lock = await store.tryLock('schedule');
    if (!lock) return;
    try {
      const [last] = await listRuns(context, 1, 'fetch');
      if (isRunDue(last, clock())) await runCommand('run', stopping.signal);
    } finally {
      await lock.release();
      startUnlessBusy('translate', translateIfWaiting);
    }
  }

  const check = (): void => startUnlessBusy('run', runIfDue);
  const cron = new Cron(EVERY_FIVE_MINUTES, { timezone: 'UTC' }, check);
  check();
  return {
    async stop() {
      cron.stop();
      stopping.abort();
      await Promise.all(busy.values());
    },
  };
}
