// npx tsx server/training/sentenceRoles/train.ts
import { PARTS } from '../../../src/types/api/summaries';
import { writeModel } from '../../src/learning/linearModel';
import { train } from '../../src/learning/train';
import { ROLE_MODEL_FILE, roleFeatures } from '../../src/summarize/english/roleModel';
import { isHeldOut } from '../classifier/corpus';
import * as data from './examples';

/** The few abstracts that were written without headings are most like those the model is used on. */
const UNHEADED_WEIGHT = 6;

function examplesOf(sentences: data.Example, weight: number) {
  return roleFeatures(sentences.map(({ text }) => text)).flatMap((features, i) => {
    const { parts } = sentences[i]!;
    return parts.map((part) => ({
      features,
      allowed: [PARTS.indexOf(part)],
      weight: weight / parts.length,
    }));
  });
}

async function trainRoles(): Promise<void> {
  const records = (await data.abstracts()).filter((one) => !isHeldOut(one.pmid));
  const headed = records.flatMap(data.headedExample);
  const unheaded = data.readLabelled('roles').filter((one) => !data.isHeldOutItem(one));
  const examples = [
    ...headed.flatMap((sentences) => examplesOf(sentences, 1)),
    ...unheaded.flatMap((item) => examplesOf(data.labelledExample(item), UNHEADED_WEIGHT)),
  ];
  const settings = { bits: 20, epochs: 14, rate: 0.02, dropout: 0.5, leastExamples: 4 };
  writeModel(ROLE_MODEL_FILE, train(examples, { outputs: PARTS.length, ...settings }));
  console.log(`Trained on ${headed.length} + ${unheaded.length} abstracts: ${ROLE_MODEL_FILE}`);
}

void trainRoles();
