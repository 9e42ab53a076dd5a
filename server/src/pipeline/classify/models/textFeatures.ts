import { wordOf, type Reading } from '../reading';
import { hashOf, mix } from '../text/splitWords';
import type { FeatureGroup } from './linearModel';

const [TITLE, BODY, OPENING, LENGTH, REPEATED, BARE] = [
  'title',
  'body',
  'opening',
  'length',
  'repeated',
  'bare',
].map(hashOf) as [number, number, number, number, number, number];

/** What the design and relevance models see: words, word pairs and rule hits. No journal or date. */
export function textFeatures(reading: Reading): FeatureGroup[] {
  const title: number[] = [];
  const body: number[] = [];
  let before = OPENING;
  for (const { stem, zone, opens, plural } of reading.words) {
    const word = plural ? stem ^ 1 : stem;
    if (opens) before = OPENING;
    if (zone === 'title') title.push(mix(TITLE, word), mix(before ^ TITLE, word));
    else body.push(word, mix(before, word));
    before = word;
  }
  const hits = [
    reading.hasAbstract ? BODY : BARE,
    mix(LENGTH, Math.round(Math.log2(1 + body.length))),
  ];
  const phrases: number[] = [];
  const counts = new Map<number, number>();
  for (const cue of reading.cues) {
    const { zone } = wordOf(reading, cue);
    const place = zone === 'title' ? TITLE : zone === 'keywords' ? OPENING : BODY;
    const kind = mix(place, cue.rule.kindKey);
    const count = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, count);
    if (count <= 4) hits.push(mix(kind, REPEATED + count));
    phrases.push(mix(place, cue.rule.key));
  }
  return [
    { value: 1, ids: hits },
    { value: 0.7, ids: phrases },
    { value: 0.4, ids: title },
    { value: 5 / Math.sqrt(body.length + 100), ids: body },
  ];
}
