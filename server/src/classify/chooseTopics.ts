import { chanceOfYes, type LinearModel } from '../learning/linearModel';
import type { MeshHeading } from '../sources/sourceRecord';
import type { Badge } from './classification';
import { topicFeatures } from './models/topicFeatures';
import type { ClassifierRules } from './rules/compileRules';
import {
  inTitle,
  ownMentions,
  phraseBadge,
  prominent,
  sentencesOf,
  type Hit,
  type Scan,
} from './scan';
import { addTo } from './text/phraseIndex';

const LIKELY = 0.39;
/** Beside a disease that the title names, another is often only a comparison group. */
const LIKELY_BESIDE_ANOTHER = 0.5;
/** Below this a named subspecialty is one of a list, or a comparison. */
const LIKELY_SUBSPECIALTY = 0.3;
/** Enough for a topic that NLM lists among the minor headings. */
const PLAUSIBLE = 0.15;
/** In how many sentences the words must come that no model weighs, unless the title has them. */
const SENTENCES = { curatorTopic: 2, qualifier: 4, subspecialty: 3 };

interface Indexing {
  /** The topics of the headings that decide. */
  decided: Map<string, Badge>;
  subspecialties: Badge[];
  /** The topics of the other headings. */
  minor: Map<string, Badge>;
}

function indexing(mesh: MeshHeading[], hasAbstract: boolean, rules: ClassifierRules): Indexing {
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
  scan: Scan,
  id: string,
  { decided, minor }: Indexing,
  rules: ClassifierRules,
  model: LinearModel,
): Badge | undefined {
  const own = ownMentions(scan.mentions.get(id) as Hit[]);
  let best = own[0];
  for (const hit of own) if (best?.rule.kind === 'hints' && hit.rule.kind !== 'hints') best = hit;
  if (!best) return undefined;
  if (!rules.ownerOf.has(id)) {
    return prominent(scan, own, SENTENCES.curatorTopic) && phraseBadge(scan, id, best);
  }
  if (best.rule.kind !== 'hints' && inTitle(scan, best)) return phraseBadge(scan, id, best);
  const listed = minor.get(id);
  if (!listed && decided.size > 0) return undefined;
  if (
    chanceOfYes(model, topicFeatures(scan, id)) <
    (listed ? PLAUSIBLE : titleNamesDisease(scan) ? LIKELY_BESIDE_ANOTHER : LIKELY)
  )
    return undefined;
  return listed ?? phraseBadge(scan, id, best);
}

/** "Children" or "rehabilitation" makes a topic only in a study of people that has another. */
function qualifyingTopics(scan: Scan, topics: string[], rules: ClassifierRules): Badge[] {
  const tags: Badge[] = [];
  for (const [id, hits] of scan.mentions) {
    if (topics.every((topic) => rules.topics[id]?.notWith.includes(topic))) continue;
    const qualifiers = hits.filter(({ rule }) => rule.kind === 'within' && rule.id === id);
    const hit = prominent(scan, qualifiers, SENTENCES.qualifier);
    if (hit) tags.push(phraseBadge(scan, id, hit));
  }
  return tags;
}

/** Whether the title names a particular disease, of any topic. */
function titleNamesDisease(scan: Scan): boolean {
  const names = (hit: Hit) =>
    hit.rule.kind === 'phrases' && hit.rule.id !== hit.rule.owner && inTitle(scan, hit);
  return [...scan.mentions.values()].some((hits) => hits.some(names));
}

/** Those that the title names, or that fill a good share of what is said about their topic. */
function subspecialties(scan: Scan, topic: string, model: LinearModel): Badge[] {
  const hits = scan.mentions.get(topic) ?? [];
  const byId = new Map<string, Hit[]>();
  for (const hit of hits) if (hit.rule.id !== topic) addTo(byId, hit.rule.id, hit);
  // The model weighs a subspecialty against its siblings as it does a topic against others.
  const siblings = { ...scan, mentions: byId };
  let usual = SENTENCES.subspecialty;
  for (const own of byId.values()) usual = Math.max(usual, sentencesOf(scan, own) / 2);
  const mentions = ownMentions(hits);
  // Where little is said of the topic, more than half of it is enough.
  const ifNamed = Math.max(2, Math.min(usual, (sentencesOf(scan, mentions) + 1) / 2));
  const tags: Badge[] = [];
  for (const [id, own] of byId) {
    const named = own.find(({ rule }) => rule.kind === 'phrases' || rule.kind === 'abbreviations');
    const isAllThereIs = named && mentions.every(({ rule }) => rule.id === id);
    const hit = prominent(scan, own, isAllThereIs ? 1 : named ? ifNamed : usual);
    if (!hit) continue;
    // Amyloid in a study of Parkinson's disease does not make it one of Alzheimer's.
    const isAside = named
      ? () => chanceOfYes(model, topicFeatures(siblings, id)) < LIKELY_SUBSPECIALTY
      : () => own.every(({ rule }) => rule.kind === 'hints') && titleNamesDisease(scan);
    if (inTitle(scan, hit) || !isAside()) tags.push(phraseBadge(scan, id, named ?? hit));
  }
  return tags;
}

/**
 * The topics that a record is about, and their subspecialties, the best evidence for each first.
 * NLM's major headings decide where there are any; a topic that the title names always stays;
 * the model weighs other mentions.
 */
export function chooseTopics(
  scan: Scan,
  mesh: MeshHeading[],
  design: Badge | null,
  rules: ClassifierRules,
  model: LinearModel,
): Badge[] {
  const indexed = indexing(mesh, scan.hasAbstract, rules);
  const topics = new Map(indexed.decided);
  for (const id of scan.mentions.keys()) {
    const tag = topics.get(id) ?? weighMentions(scan, id, indexed, rules, model);
    if (tag) topics.set(id, tag);
  }
  if (topics.size === 0) return [];
  const ofPeople = design?.id !== 'preclinical';
  for (const tag of ofPeople ? qualifyingTopics(scan, [...topics.keys()], rules) : []) {
    if (!topics.has(tag.id)) topics.set(tag.id, tag);
  }
  const tags = [...topics.values(), ...indexed.subspecialties];
  for (const id of topics.keys()) tags.push(...subspecialties(scan, id, model));
  return tags;
}
