// npx tsx server/training/sentenceRoles/train.ts FILE...   (PubMed XML, also .gz)
import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { WEIGHTS_FILE } from '../../src/summarize/english/roleModel';
import { fitWeights } from './fitWeights';
import { isHeldOut, labelledSentences, readCorpus } from './readCorpus';

async function train(files: string[]): Promise<void> {
  const records = (await readCorpus(files)).filter((record) => !isHeldOut(record));
  const abstracts = records.map(labelledSentences).filter((examples) => examples !== null);
  if (abstracts.length === 0) throw new Error('Name PubMed XML files that hold labelled abstracts');
  writeFileSync(WEIGHTS_FILE, gzipSync(fitWeights(abstracts), { level: 9 }));
  console.log(`Trained on ${abstracts.length} abstracts; wrote ${WEIGHTS_FILE}`);
}

void train(process.argv.slice(2));
