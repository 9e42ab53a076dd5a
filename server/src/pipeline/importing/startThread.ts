import { Worker } from 'node:worker_threads';
import { packageFile } from '../../runtime/packageFile';

// Far above what a batch needs. Without limits V8 lets each thread's garbage pile up for longer.
const resourceLimits = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512 };

export function startThread(name: 'readAhead' | 'stage', workerData: object): Worker {
  return new Worker(packageFile(`dist/${name}.worker.mjs`), { workerData, resourceLimits });
}
