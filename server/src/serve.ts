import { once } from 'node:events';
import { buildApp } from './app';
import type { Context } from './db/store';
import { startSchedule } from './pipeline/schedule';
import { keepHeapSmall } from './runtime/heap';
import { rebuildEmptiedIndex } from './textIndex/indexPending';

/** Listens, and does the background work, until SIGTERM or SIGINT. */
export async function serve(context: Context): Promise<void> {
  const { config } = context;
  keepHeapSmall();
  await rebuildEmptiedIndex(context);
  const app = await buildApp(context);
  const address = await app.listen({ host: config.host, port: config.port });
  process.stderr.write(`Neurology Literature Digest is at ${address}\n`);
  const schedule = startSchedule(context);
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await Promise.all([schedule.stop(), app.close()]);
}
