// npx tsx server/training/sentenceRoles/measure.ts FILE...   (PubMed XML, also .gz)
import { checkedSummary } from '../../src/summarize/checkedSummary';
import { createSummarizer } from '../../src/summarize/createSummarizer';
import { assignRoles, loadWeights } from '../../src/summarize/english/roleModel';
import { NO_HEADING } from '../../src/summarize/english/sectionLabels';
import type { SourceRecord } from '../../src/sources/sourceRecord';
import { isHeldOut, labelledSentences, readCorpus } from './readCorpus';

const LONG_ABSTRACT_WORDS = 250;

const share = (hits: boolean[]): string =>
  `${((100 * hits.filter(Boolean).length) / hits.length).toFixed(2)}% of ${hits.length}`;

function measureRoles(records: SourceRecord[]): void {
  const weights = loadWeights();
  const abstracts = records.map(labelledSentences).filter((examples) => examples !== null);
  const verdicts = abstracts.map((examples) => {
    const hidden = examples.map(({ text }) => ({ text, heading: NO_HEADING }));
    return assignRoles(weights, hidden).map((role, i) => role === examples[i]!.role);
  });
  console.log(`Sentences with the right role, labels hidden: ${share(verdicts.flat())}`);
  console.log(
    `Abstracts with every role right: ${share(verdicts.map((all) => all.every(Boolean)))}`,
  );
}

async function measureSummaries(records: SourceRecord[]): Promise<void> {
  const summarizer = createSummarizer();
  const ready: boolean[] = [];
  const lengths: number[] = [];
  for (const { title, abstract } of records) {
    const outcome = await checkedSummary(summarizer, title, abstract, 'en');
    ready.push(outcome.kind === 'ready');
    const text = abstract.map((section) => section.text).join(' ');
    if (outcome.kind === 'ready' && text.split(' ').length >= LONG_ABSTRACT_WORDS) {
      lengths.push(Object.values(outcome.summary).join(' ').length / text.length);
    }
  }
  const median = lengths.sort((a, b) => a - b)[lengths.length >> 1] ?? NaN;
  console.log(`English summary ready: ${share(ready)}`);
  console.log(
    `Median length of the summary, for ${lengths.length} long abstracts: ${Math.round(100 * median)}%`,
  );
}

async function measure(files: string[]): Promise<void> {
  const records = (await readCorpus(files)).filter(isHeldOut);
  measureRoles(records);
  await measureSummaries(records);
}

void measure(process.argv.slice(2));
