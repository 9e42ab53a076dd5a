import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { packageFile } from '../../src/runtime/packageFile';

/** Starts the built command with just these settings. */
export function startCli(settings, args) {
  const child = spawn(process.execPath, [packageFile('dist/cli.mjs'), ...args], {
    env: { PATH: process.env.PATH, ...settings },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

export async function runCli(settings, args, input = '') {
  const child = startCli(settings, args);
  child.stdin.end(input);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
}
