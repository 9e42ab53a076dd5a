import type { MeshHeading } from '../sources/sourceRecord';
import type { Tag } from './classification';
import { chanceOfYes, type LinearModel } from './models/linearModel';
import { topicFeatures } from './models/topicFeatures';
import { inTitle, ownMentions, phraseTag, prominent, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';
import { subspecialties } from './subspecialties';

const LIKELY = 0.39;
/** Enough for a topic that NLM lists among the minor headings. */
const PLAUSIBLE = 0.15;
/** In how many sentences the words of a curator's topic, or words like "children", must come. */
const SENTENCES = { curatorTopic: 2, qualifier: 4 };

interface Indexing {
  /** The topics of the headings that decide. */
  decided: Map<string, Tag>;
  subspecialties: Tag[];
  /** The topics of the other headings. */
  minor: Map<string, Tag>;
}

function indexing(mesh: MeshHeading[], hasAbstract: boolean, rules: Rules): Indexing {
  const found: Indexing = { decided: new Map(), subspecialties: [], minor: new Map() };
  // Without an abstract, nothing could bear a minor heading out.
  const allDecide =
    !hasAbstract && !mesh.some(({ name, major }) => major && rules.headings.has(name));
  for (const { name, major } of mesh) {
    const ids = rules.headings.get(name);
    if (!ids) continue;
    for (const id of ids) {
      const topic = rules.ownerOf.get(id) as string;
      const topics = major || allDecide ? found.decided : found.minor;
      if (!topics.has(topic)) topics.set(topic, { id: topic, basis: 'mesh', detail: name });
      if (major || allDecide) found.subspecialties.push({ id, basis: 'mesh', detail: name });
    }
  }
  return found;
}

/** The tag for a topic that the text mentions, if it is a subject of the record. */
function weighMentions(
  reading: Reading,
  id: string,
  { decided, minor }: Indexing,
  rules: Rules,
  model: LinearModel,
): Tag | undefined {
  const own = ownMentions(reading.mentions.get(id) as Hit[]);
  let best = own[0];
  for (const hit of own) if (best?.rule.kind === 'hints' && hit.rule.kind !== 'hints') best = hit;
  if (!best) return undefined;
  if (!rules.ownerOf.has(id)) {
    return prominent(reading, own, SENTENCES.curatorTopic) && phraseTag(reading, id, best);
  }
  if (best.rule.kind !== 'hints' && inTitle(reading, best)) return phraseTag(reading, id, best);
  const listed = minor.get(id);
  if (!listed && decided.size > 0) return undefined;
  if (chanceOfYes(model(topicFeatures(reading, id))) < (listed ? PLAUSIBLE : LIKELY))
    return undefined;
  return listed ?? phraseTag(reading, id, best);
}

/** "Children" or "rehabilitation" makes a topic only in a study of people that has another. */
function qualifyingTopics(reading: Reading, topics: string[], rules: Rules): Tag[] {
  const tags: Tag[] = [];
  for (const [id, hits] of reading.mentions) {
    if (topics.every((topic) => rules.topics[id]?.notWith.includes(topic))) continue;
    const qualifiers = hits.filter(({ rule }) => rule.kind === 'within' && rule.id === id);
    const hit = prominent(reading, qualifiers, SENTENCES.qualifier);
    if (hit) tags.push(phraseTag(reading, id, hit));
  }
  return tags;
}

/**
 * The topics that a record is about, and their subspecialties, the best evidence for each first.
 * NLM's major headings decide where there are any; a topic that the title names always stays;
 * the model weighs other mentions.
 */
export function chooseTopics(
  reading: Reading,
  mesh: MeshHeading[],
  design: Tag | null,
  rules: Rules,
  model: LinearModel,
): Tag[] {
  const indexed = indexing(mesh, reading.hasAbstract, rules);
  const topics = new Map(indexed.decided);
  for (const id of reading.mentions.keys()) {
    const tag = topics.get(id) ?? weighMentions(reading, id, indexed, rules, model);
    if (tag) topics.set(id, tag);
  }
  if (topics.size === 0) return [];
  const ofPeople = design?.id !== 'preclinical';
  for (const tag of ofPeople ? qualifyingTopics(reading, [...topics.keys()], rules) : []) {
    if (!topics.has(tag.id)) topics.set(tag.id, tag);
  }
  const tags = [...topics.values(), ...indexed.subspecialties];
  for (const id of topics.keys()) tags.push(...subspecialties(reading, id));
  return tags;
}
