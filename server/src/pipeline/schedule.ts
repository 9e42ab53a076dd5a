import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Cron } from 'croner';
import type { PipelineRun } from '../../../src/types/api/runs';
import type { Context } from '../db/store';
import { describeError } from '../runtime/errors';
import { packageFile } from '../runtime/packageFile';
import { HOUR_MS, nightStart } from '../runtime/time';
import { listRuns } from './runs/runHistory';
import { needsUpgrade } from './upgrade';

// 02:00 is one of these. The others make up for a failed night, a dead server or a sleeping machine.
const EVERY_FIVE_MINUTES = '*/5 * * * *';
const RETRY_AFTER_MS = HOUR_MS / 2;
/** A record that has not come by then is left to the next night. */
const STRAGGLERS_WITHIN_MS = 3 * HOUR_MS;
const STOP_GRACE_MS = 10_000;

type Command = 'run' | 'upgrade' | 'translate';
type RunCommand = (command: Command, signal: AbortSignal) => Promise<void>;

/** Whether the night that began at the last 02:00 UTC still needs a run, given the last fetch. */
export function isRunDue(last: PipelineRun | undefined, now: Date): boolean {
  if (!last?.finishedAt) return true;
  const [night, rested] = [+nightStart(now), +now - Date.parse(last.finishedAt)];
  if (+nightStart(new Date(last.startedAt)) !== night || rested < -RETRY_AFTER_MS) return true;
  const { sources } = last.details;
  const failed = last.state === 'failed' || sources.some(({ failure }) => failure);
  const stragglers =
    +now - night < STRAGGLERS_WITHIN_MS && sources.some(({ undelivered }) => undelivered > 0);
  return (failed || stragglers) && rested >= RETRY_AFTER_MS;
}

/** Runs a `neurodigest` command as a child until it has ended. Aborting asks it to stop. */
export async function spawnCommand(
  command: Command,
  signal: AbortSignal,
  env: NodeJS.ProcessEnv = process.env,
): Promise<void> {
  if (signal.aborted) return;
  const child = spawn(process.execPath, [packageFile('dist/cli.mjs'), command], {
    env,
    stdio: ['ignore', 2, 2],
  });
  const stop = (): void => {
    child.kill('SIGTERM');
    setTimeout(() => child.kill('SIGKILL'), STOP_GRACE_MS).unref();
  };
  signal.addEventListener('abort', stop);
  try {
    const [code, killedBy] = await once(child, 'exit');
    if (code !== 0 && !signal.aborted) {
      throw new Error(`neurodigest ${command} ended with ${killedBy ?? `exit code ${code}`}`);
    }
  } finally {
    signal.removeEventListener('abort', stop);
  }
}

/**
 * The server's background work: each night's run at 02:00 UTC, or at once when that was missed, an
 * upgraded store's catching up, and translation. It is done by child processes, so requests never
 * wait for it and its memory is given back. Without the schedule, only the upgrade is done.
 */
export function startSchedule(
  context: Context,
  runCommand: RunCommand = spawnCommand,
): { stop(): Promise<void> } {
  const { store, config, clock, log } = context;
  const stopping = new AbortController();
  const busy = new Map<string, Promise<void>>();
  const failedAt = new Map<Command, number>();

  const startUnlessBusy = (name: string, work: () => Promise<void>): void => {
    if (busy.has(name) || stopping.signal.aborted) return;
    const done = work().catch((error: unknown) => log.error(describeError(error)));
    busy.set(
      name,
      done.finally(() => busy.delete(name)),
    );
  };

  async function runUnlessJustFailed(command: Command): Promise<void> {
    if (Math.abs(+clock() - (failedAt.get(command) ?? -Infinity)) < RETRY_AFTER_MS) return;
    await runCommand(command, stopping.signal).catch((error: unknown) => {
      failedAt.set(command, +clock());
      throw error;
    });
  }

  async function translateIfWaiting(): Promise<void> {
    const waiting = store.db.selectFrom('translationQueue').select('lang').limit(1);
    if (config.translate && (await waiting.executeTakeFirst()))
      await runUnlessJustFailed('translate');
  }

  async function runIfDue(): Promise<void> {
    // Asked under the lock, so that of several servers the others find the night taken or done.
    const lock = await store.tryLock('schedule');
    if (!lock) return;
    try {
      const [last] = await listRuns(context, 1, 'fetch');
      if (config.schedule && isRunDue(last, clock())) await runCommand('run', stopping.signal);
      else if (await needsUpgrade(context)) await runUnlessJustFailed('upgrade');
    } finally {
      await lock.release();
      if (config.schedule) startUnlessBusy('translate', translateIfWaiting);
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
