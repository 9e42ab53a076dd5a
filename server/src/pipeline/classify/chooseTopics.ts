import type { Tag } from './classification';
import { chances, type LinearModel } from './models/linearModel';
import { ownMentions, topicFeatures } from './models/topicFeatures';
import { inTitle, quote, wordOf, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';
import type { MeshHeading } from '../sourceRecord';

const LIKELY = Number(process.env.LIKELY ?? 0.5);
/** Enough for a topic that NLM lists among the minor headings. */
const PLAUSIBLE = 0.15;
const MENTIONS_OF_A_SUBJECT = 3;

const phraseTag = (reading: Reading, id: string, hit: Hit): Tag => ({
  id,
  basis: 'phrase',
  detail: quote(reading, hit),
});

/** The first of the hits, if the title has it or the rest of the record keeps coming back to it. */
function prominent(reading: Reading, hits: Hit[], least: number): Hit | undefined {
  const [first] = hits;
  if (!first || inTitle(reading, first)) return first;
  const sentences = new Set(hits.map((hit) => wordOf(reading, hit).sentence));
  return sentences.size >= least ? first : undefined;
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
        : (chances(model(features))[0] as number);
    const minor = listed.find((tag) => ownerOf(tag) === id);
    if (minor && chance >= PLAUSIBLE) topics.set(id, { ...minor, id });
    else if (named || (chance >= LIKELY && !(decidedByMesh && id in rules.topics)))
      topics.set(id, phraseTag(reading, id, best));
  }
  for (const tag of topics.size === 0 && !reading.hasAbstract ? listed : [])
    topics.set(ownerOf(tag), { ...tag, id: ownerOf(tag) });
  return topics;
}

function subspecialties(reading: Reading, topic: string): Tag[] {
  const hits = reading.mentions.get(topic) ?? [];
  const ids = new Set(hits.flatMap(({ rule }) => (rule.id === topic ? [] : rule.id)));
  const isOnlyOne = ownMentions(hits).every(({ rule }, _, [first]) => rule.id === first?.rule.id);
  return [...ids].flatMap((id) => {
    const own = hits.filter(({ rule }) => rule.id === id);
    const named = own.find(({ rule }) => rule.kind === 'phrases' || rule.kind === 'abbreviations');
    const hit = prominent(reading, own, named && isOnlyOne ? 1 : MENTIONS_OF_A_SUBJECT);
    return hit ? phraseTag(reading, id, named ?? hit) : [];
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
  // "Children" or "rehabilitation" makes a topic only in an article that already has another.
  for (const [id, hits] of topics.size > 0 ? reading.mentions : []) {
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
