import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageFile } from '../../runtime/packageFile';

const GRACE_MS = 10_000;

/** Runs a `neurodigest` command as a child until it has ended. Aborting asks it to stop. */
export async function spawnCommand(
  command: string,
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
    setTimeout(() => child.kill('SIGKILL'), GRACE_MS).unref();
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
