import { inTitle, isSign, type Reading } from '../reading';
import { mix } from '../text/hash';
import type { FeatureGroup } from './linearModel';

const MOST_REPEATS = 4;

/** Single words, and how often any topic or the nervous system at large comes up. */
export function relevanceFeatures(reading: Reading): FeatureGroup[] {
  const hits = [
    ...reading.mentions.values(),
    reading.cues.filter((cue) => isSign(cue, 'nervousSystem')),
  ];
  const kinds = [reading.hasAbstract ? mix(0, 1) : mix(0, 2)];
  const phrases: number[] = [];
  const counts = new Map<number, number>();
  for (const ofOneTopic of hits) {
    for (const hit of ofOneTopic) {
      const kind = mix(hit.rule.kindKey, Number(inTitle(reading, hit)));
      const count = Math.min((counts.get(kind) ?? 0) + 1, MOST_REPEATS);
      counts.set(kind, count);
      kinds.push(mix(kind, count));
      phrases.push(hit.rule.key);
    }
  }
  const title: number[] = [];
  const body: number[] = [];
  reading.words.forEach(({ stem, zone }, at) => {
    if (reading.falseFriends.size > 0 && reading.falseFriends.has(at)) return;
    if (zone === 'title') title.push(mix(stem, 1));
    body.push(stem);
  });
  return [
    { value: 0.7, ids: kinds },
    { value: 0.5, ids: phrases },
    { value: 0.4, ids: title },
    { value: 5 / Math.sqrt(body.length + 50), ids: body },
  ];
}
