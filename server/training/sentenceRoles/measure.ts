// npx tsx server/training/sentenceRoles/measure.ts [--tuning, for the part that is not held out]
import { PARTS } from '../../../src/types/api/summaries';
import { englishSummarizer, extractSummary } from '../../src/summarize/english/extractSummary';
import { assignParts } from '../../src/summarize/english/roleModel';
import { checkedSummary, type Draft } from '../../src/summarize/summarizer';
import { findDamage } from '../../src/summarize/translate/findDamage';
import { isHeldOut } from '../classifier/corpus';
import * as data from './examples';

const heldOut = !process.argv.includes('--tuning');

function report(name: string, hits: boolean[]): void {
  const count = hits.filter(Boolean).length;
  console.log(`${name}: ${(count / hits.length).toFixed(3)} (${count} of ${hits.length})`);
}

const textOf = (summary: Draft | null): string => PARTS.map((part) => summary?.[part]).join(' ');
const summarize = (title: string, text: string): Draft | null =>
  extractSummary(title, [{ label: null, category: null, text }]);

/** As a whole number or word: "12" is not kept by "2012" or "12.5". */
function holds(text: string, marked: string): boolean {
  const escaped = marked.replace(/[^\w ]/g, '\\$&');
  return new RegExp(`(?<!\\w|\\d[.,])${escaped}(?!\\d|[.,]\\d)`).test(text);
}

function measureLabelled(): void {
  const trials = data.readLabelled('trials').filter((one) => data.isHeldOutItem(one) === heldOut);
  const kept = (field: 'participants' | 'armResults', how: 'some' | 'every'): boolean[] =>
    trials.flatMap(({ title, abstract, [field]: marks }) => {
      const stated = marks.filter((marked) => holds(abstract, marked));
      const text = textOf(summarize(title, abstract));
      return stated.length > 0 ? stated[how]((marked) => holds(text, marked)) : [];
    });
  report('Sample size kept', kept('participants', 'some'));
  report('Results kept', kept('armResults', 'every'));

  const items = data.readLabelled('roles').filter((one) => data.isHeldOutItem(one) === heldOut);
  const empty = items.map((item) => {
    const stated = data.labelledExample(item).flatMap(({ parts }) => parts);
    const summary = summarize('', item.sentences.join(' '));
    return PARTS.slice(1).flatMap((part) => (stated.includes(part) ? !summary?.[part] : []));
  });
  report('A stated part left empty, of parts', empty.flat());
  report(
    'A stated part left empty, of abstracts',
    empty.map((parts) => parts.includes(true)),
  );

  const pairs = data.readLabelled('parallel');
  const refused = pairs.map(
    ({ english, text, lang }) => findDamage(english, text, lang).length > 0,
  );
  report('Good translations refused', refused);
}

async function measureCorpus(): Promise<void> {
  const records = (await data.abstracts()).filter((one) => isHeldOut(one.pmid) === heldOut);
  const right = records
    .flatMap(data.headedExample)
    .flatMap((sentences) =>
      assignParts(sentences.map(({ text }) => ({ text, parts: PARTS }))).map(
        ({ part }, i) => part === sentences[i]!.parts[0],
      ),
    );
  report('Sentences with the right part, headings hidden', right);

  const summaries: (Draft | null)[] = [];
  const lengths: number[] = [];
  for (const { title, abstract } of records) {
    const outcome = await checkedSummary(englishSummarizer, title, abstract, 'en');
    summaries.push(outcome.kind === 'ready' ? outcome.summary : null);
    const { length } = abstract.map(({ text }) => text).join(' ');
    lengths.push(textOf(summaries.at(-1)!).length / length);
  }
  report('English summary ready', summaries.map(Boolean));
  report(
    'With a finding',
    summaries.map((summary) => Boolean(summary?.finding)),
  );
  const median = lengths.sort((a, b) => a - b)[lengths.length >> 1]!;
  console.log(`Median length, as a share of the abstract: ${median.toFixed(2)}`);
}

measureLabelled();
void measureCorpus();
