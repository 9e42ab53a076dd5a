// npx tsx server/training/classifier/train.ts [--hold-out]
import { parseArgs } from 'node:util';
import { MODEL_NAMES, modelFile } from '../../src/classify/models/seedModels';
import { writeModel } from '../../src/learning/linearModel';
import { train } from '../../src/learning/train';
import { describeError } from '../../src/runtime/errors';
import { corpusRecords, isHeldOut, labelledRecords } from './corpus';
import { examplesFor, SETTINGS } from './examples';

async function trainAll(): Promise<void> {
  const { values } = parseArgs({ options: { 'hold-out': { type: 'boolean' } } });
  const records = [...(await corpusRecords()), ...labelledRecords('designs')].filter(
    ({ pmid }) => !(values['hold-out'] && isHeldOut(pmid)),
  );
  for (const name of MODEL_NAMES) {
    const examples = examplesFor(name, records);
    writeModel(modelFile(name), train(examples, SETTINGS[name]), SETTINGS[name].leastWeight);
    console.error(`${name}: trained on ${examples.length} examples`);
  }
}

trainAll().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
