import { inTitle, isSign, type Scan } from '../scan';
import { mix, presentFeatures, type Features } from '../../learning/features';

const MOST_REPEATS = 4;

/** Single words, and how often any topic or the nervous system at large comes up. */
export function relevanceFeatures(scan: Scan): Features {
  const hits = [...scan.mentions.values(), scan.cues.filter((cue) => isSign(cue, 'nervousSystem'))];
  const kinds = [scan.hasAbstract ? mix(0, 1) : mix(0, 2)];
  const phrases: number[] = [];
  const counts = new Map<number, number>();
  for (const ofOneTopic of hits) {
    for (const hit of ofOneTopic) {
      const kind = mix(hit.rule.kindKey, Number(inTitle(scan, hit)));
      const count = Math.min((counts.get(kind) ?? 0) + 1, MOST_REPEATS);
      counts.set(kind, count);
      kinds.push(mix(kind, count));
      phrases.push(hit.rule.key);
    }
  }
  const title: number[] = [];
  const body: number[] = [];
  scan.words.forEach(({ stem, zone }, at) => {
    if (scan.falseFriends.size > 0 && scan.falseFriends.has(at)) return;
    if (zone === 'title') title.push(mix(stem, 1));
    body.push(stem);
  });
  return presentFeatures([
    { value: 0.7, ids: kinds },
    { value: 0.5, ids: phrases },
    { value: 0.4, ids: title },
    { value: 5 / Math.sqrt(body.length + 50), ids: body },
  ]);
}
