import { setTimeout as sleep } from 'node:timers/promises';
import { parentPort, workerData } from 'node:worker_threads';
import { openContext } from '../../openContext';
import type { Config } from '../../runtime/config';
import { describeError } from '../../runtime/describeError';
import { indexPending } from '../../search/indexPending';
import { summarizePending } from '../../summarize/summarizePending';
import type { Stage, StageOrder } from './stageThreads';

const PAUSE_MS = 50;

const { stage, config } = workerData as { stage: Stage; config: Config };
const stopping = new AbortController();
const { signal } = stopping;
let moreToCome = true;
parentPort!
  .on('message', (order: StageOrder) => {
    moreToCome = false;
    if (order === 'stop') stopping.abort();
  })
  .unref();

const context = await openContext(config);
try {
  for (let again = true; again; await sleep(PAUSE_MS)) {
    again = moreToCome;
    if (stage === 'indexing') await indexPending(context, signal);
    else parentPort!.postMessage((await summarizePending(context, { signal })).errors);
  }
} catch (error) {
  // SQLite's own error class loses its message on the way to another thread.
  if (!signal.aborted) throw new Error(describeError(error));
} finally {
  await context.store.close();
}
