import { wordOf, type Hit, type Reading } from '../reading';
import { hashOf, mix } from '../text/hash';
import type { FeatureGroup } from './linearModel';

type Place = 'title' | 'keywords' | 'first' | 'last' | 'middle';
const STEPS = [1, 2, 3, 5, 8];
const CONTEXT = 3;

/** The mentions that can tag a topic by themselves, one for each place in the text. */
export function ownMentions(hits: Hit[]): Hit[] {
  const own: Hit[] = [];
  for (const hit of hits) {
    if (hit.rule.kind === 'within') continue;
    const last = own.at(-1);
    if (!last || hit.from > last.to) own.push(hit);
    else if (last.rule.kind === 'hints' && hit.rule.kind !== 'hints') own[own.length - 1] = hit;
  }
  return own;
}

function placeFinder(reading: Reading): (hit: Hit) => Place {
  const first = reading.words.find(({ zone }) => zone !== 'title' && zone !== 'label')?.sentence;
  const last = reading.words.findLast(({ zone }) => zone !== 'keywords')?.sentence;
  return (hit) => {
    const { zone, sentence } = wordOf(reading, hit);
    if (zone === 'title' || zone === 'keywords') return zone;
    if (sentence === first) return 'first';
    return zone === 'conclusion' || sentence === last ? 'last' : 'middle';
  };
}

/**
 * For each topic that is mentioned: where, how often, in which company and against which rivals.
 * Most features are shared by all topics, so those that the corpus is thin in learn from the rest.
 */
export function topicFeatures(reading: Reading): Map<string, () => FeatureGroup[]> {
  const placeOf = placeFinder(reading);
  const topics = [...reading.mentions]
    .map(([topic, hits]) => ({ topic, own: ownMentions(hits) }))
    .filter(({ own }) => own.length > 0)
    .map((entry) => ({
      ...entry,
      titled: entry.own.some((hit) => hit.rule.kind !== 'hints' && placeOf(hit) === 'title'),
    }));
  const most = Math.max(...topics.map(({ own }) => own.length));
  const titleWords = reading.words.filter(({ zone }) => zone === 'title');
  return new Map(
    topics.map(({ topic, own }) => [
      topic,
      () => {
        const rivals = topics.filter((other) => other.titled && other.topic !== topic);
        const topicKey = hashOf(topic);
        const counts = new Map<string, number>();
        const phrases: number[] = [];
        const context: number[] = [];
        const facts = [
          reading.hasAbstract ? 'abstract' : 'bare',
          rivals.length > 0 ? 'rival' : 'alone',
          `share ${Math.floor((4 * own.length) / most)}`,
        ];
        for (const hit of own) {
          const strength = hit.rule.kind === 'phrases' ? 'named' : hit.rule.kind;
          const place = placeOf(hit);
          const count = (counts.get(strength) ?? 0) + 1;
          counts.set(strength, count);
          facts.push(`${strength} ${place}`);
          if (STEPS.includes(count)) facts.push(`${strength} ${count}`);
          phrases.push(hit.rule.key, mix(hit.rule.key, place === 'title' ? 1 : count > 2 ? 2 : 3));
          if (own.length > 3 && place !== 'title') continue;
          for (let step = 1; step <= CONTEXT; step += 1) {
            const side = (place === 'title' ? 10 : 20) + Math.min(step, 2);
            context.push(
              mix(side, reading.words[hit.from - step]?.stem ?? 0),
              mix(-side, reading.words[hit.to + step]?.stem ?? 0),
            );
          }
        }
        const shared = facts.map(hashOf);
        return [
          { value: 1, ids: shared },
          {
            value: 0.5,
            ids: [...shared, ...rivals.map((rival) => hashOf(rival.topic))].map((id) =>
              mix(topicKey, id),
            ),
          },
          { value: 0.7, ids: phrases },
          { value: 0.2, ids: context },
          { value: 0.2, ids: titleWords.map(({ stem }) => mix(topicKey, stem)) },
          {
            value: 4 / Math.sqrt(reading.words.length + 50),
            ids: reading.words.map(({ stem }) => mix(topicKey + 1, stem)),
          },
        ];
      },
    ]),
  );
}
