import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { getHealth } from '../../../src/types/api/health';
import { readMeta } from '../db/meta';
import { probeReading, probeWriting } from '../db/probe';
import type { Context } from '../db/store';
import { describeError, Refusal } from '../runtime/errors';
import type { Api } from './api';

/** Without these, the server is of no use to a reader. */
const VITAL_ROUTES = ['/api/auth/signin', '/api/auth/signup', '/api/feed', '/api/feed/query'];
const FAILURE_COUNTS_MS = 30_000;
const WRITE_TRUSTED_MS = 5000;
/** A write that waits its turn behind a run is no fault. */
const LONGEST_WAIT_MS = 1000;

/**
 * Health is judged twice over: by trying the store, and by how the last sign-in and feed ended.
 * Add it before the routes that it watches.
 */
export function addHealthRoute(server: FastifyInstance, api: Api, context: Context): void {
  const { store, config, catalog, clock, log } = context;
  const failedAt = new Map<string, number>();
  const within = (ms: number, moment: number): boolean => Math.abs(+clock() - moment) < ms;
  let wroteAt = -Infinity;
  let writing: Promise<void> | undefined;

  server.addHook('onResponse', async ({ routeOptions: { url = '' } }, { statusCode }) => {
    if (!VITAL_ROUTES.includes(url)) return;
    if (statusCode >= 500) failedAt.set(url, +clock());
    else if (statusCode < 300) failedAt.delete(url);
  });

  async function tryStore(): Promise<void> {
    await Promise.all([probeReading(store), catalog()]);
    if (failedAt.size === 0 && within(WRITE_TRUSTED_MS, wroteAt)) return;
    writing ??= probeWriting(store)
      .then(() => void (wroteAt = +clock()))
      .finally(() => (writing = undefined));
    await Promise.race([writing, sleep(LONGEST_WAIT_MS, undefined, { ref: false })]);
  }

  api.on(getHealth, async () => {
    await tryStore().catch((error: unknown) => {
      log.error(`The store fails its health check: ${describeError(error)}`);
      // This explains the calls that failed, and health is back as soon as the store is.
      failedAt.clear();
      wroteAt = -Infinity;
      throw new Refusal('unavailable', 'The store cannot be read or written; see the log');
    });
    for (const [url, moment] of failedAt) {
      if (within(FAILURE_COUNTS_MS, moment)) {
        throw new Refusal('unavailable', `The last call to ${url} failed; see the log`);
      }
      failedAt.delete(url);
    }
    const sample = (await readMeta(store.db, 'sample')) === '1';
    return { ok: true, sample, signUp: config.signUp };
  });
}
