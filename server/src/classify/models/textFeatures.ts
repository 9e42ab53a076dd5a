import { wordOf, type Scan } from '../scan';
import { hashOf, mix, presentFeatures, type Features } from '../../learning/features';
import { NUMBER_STEMS, splitWords, type Word } from '../text/splitWords';

const TITLE = hashOf('title');
const BODY = hashOf('body');
const KEYWORDS = hashOf('keywords');
const OPENING = hashOf('opening');
const MOST_REPEATS = 4;

const stemsOf = (text: string): number[] => splitWords(text, 'body').map(({ stem }) => stem);

/** A study is told in the past tense and in numbers, a review in the present and in general. */
const STYLES = [
  NUMBER_STEMS,
  stemsOf('was were had showed did'),
  stemsOf('is are has have been'),
  stemsOf('may can should often might such'),
  stemsOf('we our'),
  stemsOf('he she his her'),
];
const STYLE_OF = new Map(STYLES.flatMap((stems, style) => stems.map((stem) => [stem, style])));
/** Whether any of those stems ends in these ten bits, which spares most look-ups. */
const MAY_HAVE_STYLE = new Uint8Array(1024);
for (const stem of STYLE_OF.keys()) MAY_HAVE_STYLE[stem & 1023] = 1;

function styleFeatures(words: Word[]): number[] {
  const counts = new Int32Array(STYLES.length + 1);
  // The first count is the text's length.
  counts[0] = words.length;
  for (const { stem } of words) {
    const style = MAY_HAVE_STYLE[stem & 1023] ? STYLE_OF.get(stem) : undefined;
    if (style !== undefined) (counts[style + 1] as number) += 1;
  }
  const ids: number[] = [];
  for (let style = 0; style < counts.length; style += 1) {
    const amount = (counts[style] as number) * (style === 0 ? 1 / 32 : 200 / (words.length + 20));
    const level = Math.round(Math.log2(1 + amount));
    ids.push(mix(OPENING + style, -1 - level));
    // Every level up to the one reached, so that neighbouring levels share their weights.
    for (let step = 1; step <= level; step += 1) ids.push(mix(OPENING + style, step));
  }
  return ids;
}

/** What the models of design see: words, word pairs and rule hits. No journal or date. */
export function textFeatures(scan: Scan): Features {
  const title: number[] = [];
  const body: number[] = [];
  let before = OPENING;
  for (const { stem, zone, opens, plural } of scan.words) {
    const word = plural ? stem ^ 1 : stem;
    if (opens) before = OPENING;
    if (zone === 'title') title.push(mix(TITLE, word), mix(before ^ TITLE, word));
    else body.push(word, mix(before, word));
    before = word;
  }
  const hits = [scan.hasAbstract ? BODY : TITLE];
  const phrases: number[] = [];
  const counts = new Map<number, number>();
  for (const cue of scan.cues) {
    const { zone } = wordOf(scan, cue);
    const place = zone === 'title' ? TITLE : zone === 'keywords' ? KEYWORDS : BODY;
    const kind = mix(place, cue.rule.kindKey);
    const count = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, count);
    if (count <= MOST_REPEATS) hits.push(mix(kind, count));
    phrases.push(mix(place, cue.rule.key));
  }
  return presentFeatures([
    { value: 1, ids: hits },
    { value: 0.5, ids: scan.hasAbstract ? styleFeatures(scan.words) : [] },
    { value: 0.7, ids: phrases },
    { value: 0.4, ids: title },
    { value: 5 / Math.sqrt(body.length + 100), ids: body },
  ]);
}
