import type { MeshHeading } from '../sourceRecord';
import type { Tag } from './classification';
import { chances, type LinearModel } from './models/linearModel';
import { topicFeatures } from './models/topicFeatures';
import { inTitle, ownMentions, phraseTag, prominent, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';
import { subspecialties } from './subspecialties';

const LIKELY = 0.42;
/** Enough for a topic that NLM lists among the minor headings. */
const PLAUSIBLE = 0.15;
/** In how many sentences the words of a curator's topic, or words like "children", must come. */
const SENTENCES = { curatorTopic: 2, qualifier: 4 };

function headingTags(mesh: MeshHeading[], rules: Rules): Tag[] {
  const tags: Tag[] = [];
  for (const { name } of mesh) {
    for (const id of rules.headings.get(name) ?? []) tags.push({ id, basis: 'mesh', detail: name });
  }
  return tags;
}

/** The topics that the text mentions and that are its subject, apart from those already `indexed`. */
function mentionedTopics(
  reading: Reading,
  indexed: Tag[],
  listed: Tag[],
  rules: Rules,
  model: LinearModel,
): Tag[] {
  const tags: Tag[] = [];
  for (const [id, hits] of reading.mentions) {
    const own = ownMentions(hits);
    const best = own.find(({ rule }) => rule.kind !== 'hints') ?? own[0];
    if (!best || indexed.some((tag) => tag.id === id)) continue;
    if (!rules.ownerOf.has(id)) {
      if (prominent(reading, own, SENTENCES.curatorTopic)) tags.push(phraseTag(reading, id, best));
    } else if (best.rule.kind !== 'hints' && inTitle(reading, best)) {
      tags.push(phraseTag(reading, id, best));
    } else {
      const minor = listed.find((tag) => tag.id === id);
      if (!minor && indexed.length > 0) continue;
      const [chance = 0] = chances(model(topicFeatures(reading, id)));
      if (chance >= (minor ? PLAUSIBLE : LIKELY)) tags.push(minor ?? phraseTag(reading, id, best));
    }
  }
  return tags;
}

/** "Children" or "rehabilitation" makes a topic only in a study of people that has another. */
function qualifyingTopics(reading: Reading, topics: Tag[], rules: Rules): Tag[] {
  const namesAnimals = (cue: Hit): boolean =>
    cue.rule.kind === 'title' && cue.rule.id === 'preclinical' && inTitle(reading, cue);
  if (topics.length === 0 || reading.cues.some(namesAnimals)) return [];
  const tags: Tag[] = [];
  for (const [id, hits] of reading.mentions) {
    if (topics.every((topic) => rules.topics[id]?.notWith.includes(topic.id))) continue;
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
  rules: Rules,
  model: LinearModel,
): Tag[] {
  const asTopic = (tag: Tag): Tag => ({ ...tag, id: rules.ownerOf.get(tag.id) ?? tag.id });
  const major = headingTags(
    mesh.filter((heading) => heading.major),
    rules,
  );
  const listed = headingTags(mesh, rules);
  // Without an abstract, nothing could bear a minor heading out.
  const decisive = major.length > 0 || reading.hasAbstract ? major : listed;
  const indexed = decisive.map(asTopic);
  const topics = indexed.concat(
    mentionedTopics(reading, indexed, listed.map(asTopic), rules, model),
  );
  topics.push(...qualifyingTopics(reading, topics, rules));
  const tags = topics.concat(decisive);
  for (const id of new Set(topics.map((topic) => topic.id)))
    tags.push(...subspecialties(reading, id));
  return tags;
}
