import { inTitle, ownMentions, sentencesOf, wordOf, type Hit, type Scan } from '../scan';
import { hashOf, mix, presentFeatures, type Features } from '../../learning/features';

enum Place {
  Title = 1,
  Keywords,
  First,
  Middle,
  Last,
}
enum Fact {
  Abstract = 1,
  Rival,
  Share,
  Place,
  Count,
  Listed,
  Pattern,
  Spread,
  Company,
}

/** The numbers of mentions that each get a feature. */
const STEPS = [1, 2, 3, 5, 8];
const CONTEXT_WORDS = 3;

function placeFinder(scan: Scan): (hit: Hit) => Place {
  const first = scan.words.find(({ zone }) => zone !== 'title' && zone !== 'label')?.sentence;
  const last = scan.words.findLast(({ zone }) => zone !== 'keywords')?.sentence;
  return (hit) => {
    const { zone, sentence } = wordOf(scan, hit);
    if (zone === 'title') return Place.Title;
    if (zone === 'keywords') return Place.Keywords;
    if (sentence === first) return Place.First;
    return zone === 'conclusion' || sentence === last ? Place.Last : Place.Middle;
  };
}

/** The words around a mention: "such as" or "including" marks one made in passing. */
function addContext({ words }: Scan, hit: Hit, context: number[]): void {
  for (let step = 1; step <= CONTEXT_WORDS; step += 1) {
    const side = Math.min(step, 2);
    context.push(
      mix(side, words[hit.from - step]?.stem ?? 0),
      mix(-side, words[hit.to + step]?.stem ?? 0),
    );
  }
}

function mentionFeatures(
  scan: Scan,
  own: Hit[],
): Record<'facts' | 'phrases' | 'context', number[]> {
  const placeOf = placeFinder(scan);
  const features = { facts: [] as number[], phrases: [] as number[], context: [] as number[] };
  const counts = new Map<string, number>();
  // A bit for each place that names the topic, and one for a title that hints at it.
  let pattern = 0;
  for (const hit of own) {
    const { kind, key } = hit.rule;
    const place = placeOf(hit);
    const count = (counts.get(kind) ?? 0) + 1;
    counts.set(kind, count);
    pattern |= kind !== 'hints' ? 1 << place : Number(place === Place.Title);
    features.facts.push(mix(mix(Fact.Place, place), hashOf(kind)));
    if (STEPS.includes(count)) features.facts.push(mix(mix(Fact.Count, count), hashOf(kind)));
    features.phrases.push(key, mix(key, place === Place.Title ? 1 : count > 2 ? 2 : 3));
    if (own.length <= 8) addContext(scan, hit, features.context);
  }
  features.facts.push(mix(Fact.Pattern, pattern));
  return features;
}

/**
 * Where a topic is mentioned, how often, in which company and against which rivals. The weightiest
 * features are shared by all topics, so those that the corpus is thin in learn from the rest.
 */
export function topicFeatures(scan: Scan, topic: string): Features {
  const own = ownMentions(scan.mentions.get(topic) ?? []);
  const { facts, phrases, context } = mentionFeatures(scan, own);
  const rivals: number[] = [];
  let most = 0;
  let listed = false;
  let company = 0;
  for (const [id, hits] of scan.mentions) {
    const theirs = ownMentions(hits);
    most = Math.max(most, theirs.length);
    if (id === topic) continue;
    if (theirs.some((hit) => hit.rule.kind !== 'hints')) company += 1;
    if (theirs.some((hit) => hit.rule.kind !== 'hints' && inTitle(scan, hit)))
      rivals.push(hashOf(id));
    listed ||= theirs.some((hit) => Math.abs(hit.from - (own[0]?.from ?? 0)) < 6);
  }
  facts.push(
    mix(Fact.Abstract, Number(scan.hasAbstract)),
    mix(Fact.Rival, Math.min(rivals.length, 1)),
    mix(Fact.Listed, Number(listed) + 2 * Math.min(own.length, 3)),
    mix(Fact.Share, Math.floor((4 * own.length) / most)),
    mix(Fact.Company, Math.min(company, 4)),
  );
  const spread = (10 * sentencesOf(scan, own)) / (scan.words.at(-1)!.sentence + 1);
  for (const step of STEPS) if (spread >= step) facts.push(mix(Fact.Spread, step));
  const topicKey = hashOf(topic);
  const title: number[] = [];
  const body: number[] = [];
  for (const { stem, zone } of scan.words) {
    if (zone === 'title') title.push(mix(topicKey, stem));
    body.push(mix(topicKey + 1, stem));
  }
  return presentFeatures([
    { value: 1, ids: facts },
    { value: 0.5, ids: facts.concat(rivals).map((id) => mix(topicKey, id)) },
    { value: 0.7, ids: phrases },
    { value: 0.3, ids: scan.cues.map(({ rule }) => rule.kindKey) },
    { value: 0.2, ids: context },
    { value: 0.2, ids: title },
    { value: 4 / Math.sqrt(body.length + 50), ids: body },
  ]);
}
