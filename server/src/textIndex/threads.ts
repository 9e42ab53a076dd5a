import { sql } from 'kysely';
import { Piscina, workerData } from 'piscina';
import { connectStore } from '../db/openStore';
import type { Store } from '../db/store';
import type { Config } from '../runtime/config';
import { packageFile } from '../runtime/packageFile';

type Jobs = Record<string, (task: never) => Promise<unknown>>;

export interface Threads<Module extends Jobs> {
  /** Calls one of the worker's exports, in the first thread that is free. */
  run<Name extends keyof Module & string>(
    name: Name,
    task: Parameters<Module[Name]>[0],
  ): ReturnType<Module[Name]>;
  close(): Promise<void>;
}

/** Threads of a `*.worker.ts` file, each with its own connection. They start when first needed. */
export function openThreads<Module extends Jobs>(
  worker: string,
  config: Config,
  maxThreads: number,
): Threads<Module> {
  const pool = new Piscina({
    filename: packageFile(`dist/${worker}.worker.mjs`),
    workerData: config,
    minThreads: 0,
    maxThreads,
    idleTimeout: Infinity,
    // A thread that sleeps between tasks could not look after its PostgreSQL connection.
    atomics: 'disabled',
    recordTiming: false,
    // By default each thread would gather 48 MB of garbage between collections.
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
  });
  return {
    run: (name, task) => pool.run(task, { name }) as ReturnType<Module[typeof name]>,
    close: () => pool.close({ force: true }),
  };
}

/** Called within such a thread. */
export async function connectThread(): Promise<Store> {
  const store = await connectStore(workerData as Config);
  // 4 MB in place of 16 for each thread; the operating system caches the file for all of them.
  if (store.engine === 'sqlite') await sql`pragma cache_size = -4000`.execute(store.db);
  return store;
}
