import type { Tag } from './classification';
import { chances, type LinearModel } from './models/linearModel';
import { ownMentions, topicFeatures } from './models/topicFeatures';
import { inTitle, quote, wordOf, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';
import type { MeshHeading } from '../sourceRecord';

const LIKELY = Number(process.env.LIKELY ?? 0.4);
/** Enough for a topic that NLM lists among the minor headings. */
const PLAUSIBLE = 0.15;
const MENTIONS_OF_A_SUBJECT = 3;

const phraseTag = (reading: Reading, id: string, hit: Hit): Tag => ({
  id,
  basis: 'phrase',
  detail: quote(reading, hit),
});

const sentencesOf = (reading: Reading, hits: Hit[]): number =>
  new Set(hits.map((hit) => wordOf(reading, hit).sentence)).size;

/** The first of the hits, if the title has it or the rest of the record keeps coming back to it. */
function prominent(reading: Reading, hits: Hit[], least: number): Hit | undefined {
  const [first] = hits;
  if (!first || inTitle(reading, first)) return first;
  return sentencesOf(reading, hits) >= least ? first : undefined;
}

function headingTags(mesh: MeshHeading[], rules: Rules): Tag[] {
  return mesh.flatMap(({ name }) =>
    (rules.headings.get(name) ?? []).map((id) => ({ id, basis: 'mesh' as const, detail: name })),
  );
}

function mainTopics(
  reading: Reading,
  mesh: MeshHeading[],
  rules: Rules,
  model: LinearModel,
): Map<string, Tag> {
  const topics = new Map<string, Tag>();
  const ownerOf = (tag: Tag): string => rules.ownerOf.get(tag.id) ?? tag.id;
  for (const tag of headingTags(
    mesh.filter(({ major }) => major),
    rules,
  ).reverse()) {
    topics.set(ownerOf(tag), { ...tag, id: ownerOf(tag) });
  }
  const listed = headingTags(mesh, rules);
  const decidedByMesh = topics.size > 0;
  for (const [id, features] of topicFeatures(reading)) {
    if (topics.has(id)) continue;
    const own = ownMentions(reading.mentions.get(id) ?? []);
    const best = own.find(({ rule }) => rule.kind !== 'hints') ?? (own[0] as Hit);
    const named = best.rule.kind !== 'hints' && inTitle(reading, best);
    const chance = named
      ? 1
      : !(id in rules.topics)
        ? Number(!!prominent(reading, own, 2))
        : (chances(model(features()))[0] as number);
    const minor = listed.find((tag) => ownerOf(tag) === id);
    if (minor && chance >= PLAUSIBLE) topics.set(id, { ...minor, id });
    else if (named || (chance >= LIKELY && !(decidedByMesh && id in rules.topics)))
      topics.set(id, phraseTag(reading, id, best));
  }
  for (const tag of topics.size === 0 && !reading.hasAbstract ? listed : [])
    topics.set(ownerOf(tag), { ...tag, id: ownerOf(tag) });
  return topics;
}

/** Those that the title names, or that fill a good share of what is said about the topic. */
function subspecialties(reading: Reading, topic: string): Tag[] {
  const hits = (reading.mentions.get(topic) ?? []).filter(({ rule }) => rule.id !== topic);
  const ids = [...new Set(hits.map(({ rule }) => rule.id))];
  const groups = ids.map((id) => hits.filter(({ rule }) => rule.id === id));
  const most = Math.max(...groups.map((own) => sentencesOf(reading, own)));
  const isOnlyOne = ownMentions(reading.mentions.get(topic) ?? []).every(
    ({ rule }) => rule.id === ids[0],
  );
  return groups.flatMap((own) => {
    const named = own.find(({ rule }) => rule.kind === 'phrases' || rule.kind === 'abbreviations');
    const least = named && isOnlyOne ? 1 : Math.max(MENTIONS_OF_A_SUBJECT, most / 2);
    const hit = prominent(reading, own, least);
    return hit ? phraseTag(reading, hit.rule.id, named ?? hit) : [];
  });
}

/**
 * The topics that a record is about, and their subspecialties. NLM's major headings decide where
 * there are any; a topic that the title names always stays; the model weighs other mentions.
 */
export function chooseTopics(
  reading: Reading,
  mesh: MeshHeading[],
  rules: Rules,
  model: LinearModel,
): Tag[] {
  const topics = mainTopics(reading, mesh, rules, model);
  // "Children" or "rehabilitation" makes a topic only in a study of people that already has another.
  const others = reading.cues.some(
    (cue) => cue.rule.id === 'preclinical' && cue.rule.kind === 'title' && inTitle(reading, cue),
  )
    ? []
    : [...topics.keys()];
  for (const [id, hits] of reading.mentions) {
    if (others.every((other) => rules.topics[id]?.notWith.includes(other))) continue;
    const qualifiers = hits.filter(({ rule }) => rule.kind === 'within' && rule.id === id);
    const hit = prominent(reading, qualifiers, MENTIONS_OF_A_SUBJECT + 1);
    if (hit && !topics.has(id)) topics.set(id, phraseTag(reading, id, hit));
  }
  const indexed = headingTags(
    mesh.filter(({ major }) => major),
    rules,
  );
  return [
    ...indexed,
    ...topics.values(),
    ...[...topics.keys()].flatMap((id) => subspecialties(reading, id)),
  ];
}
