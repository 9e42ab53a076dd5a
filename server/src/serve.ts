import { once } from 'node:events';
import { buildApp } from './app';
import type { Context } from './db/context';
import { startSchedule } from './pipeline/schedule';
import { keepHeapSmall } from './runtime/tuneEngine';

/** Listens, and keeps the nightly schedule if it is on, until SIGTERM or SIGINT. */
export async function serve(context: Context): Promise<void> {
  const { config } = context;
  keepHeapSmall();
  const app = await buildApp(context);
  const address = await app.listen({ host: config.host, port: config.port });
  process.stderr.write(`Neurology Literature Digest is at ${address}\n`);
  const schedule = config.schedule ? startSchedule(context) : undefined;
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([schedule?.stop(), app.close()]);
}
