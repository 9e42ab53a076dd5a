// npx tsx server/training/classifier/train.ts
import { writeFileSync } from 'node:fs';
import { encodeWeights } from '../../src/classify/models/linearModel';
import { MODEL_NAMES, modelFile } from '../../src/classify/models/seedModels';
import { describeError } from '../../src/runtime/describeError';
import { trainingRecords } from './corpus';
import { trainModel } from './trainModels';

async function train(): Promise<void> {
  const records = await trainingRecords();
  for (const name of MODEL_NAMES) {
    const weights = trainModel(name, records);
    const file = encodeWeights(weights);
    writeFileSync(modelFile(name), file);
    console.error(`${name}: ${weights.ids.length} features, ${file.length} bytes`);
  }
}

train().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
