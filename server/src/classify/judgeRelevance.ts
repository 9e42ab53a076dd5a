import type { Evidence } from '../../../src/types/api/articles';
import type { Tag } from './classification';
import { chanceOfYes, type LinearModel } from './models/linearModel';
import { relevanceFeatures } from './models/relevanceFeatures';
import { inTitle, isSign, ownMentions, quote, wordOf, type Reading } from './reading';

const LIKELY = 0.13;
/** A missed trial or guideline costs far more than a stray one. */
const LIKELY_ENOUGH_FOR_EVIDENCE = 0.1;
/** For a text with next to no word of the rules, where the model has little but the corpus's base rate. */
const LIKELY_UNAIDED = 0.38;
const EVIDENCE_DESIGNS = ['guideline', 'rct', 'meta-analysis'];

/** Why a record counts as neurological, if it does. Any topic is reason enough. */
export function judgeRelevance(
  reading: Reading,
  topics: Tag[],
  design: Tag | null,
  model: LinearModel,
): Evidence | undefined {
  const because = (basis: Evidence['basis'], detail: string): Evidence => ({
    group: 'relevance',
    id: 'neurological',
    basis,
    detail,
  });
  const [topic] = topics;
  if (topic) return because(topic.basis, topic.detail);
  const isEvidence = design !== null && EVIDENCE_DESIGNS.includes(design.id);
  const general = reading.cues.find((cue) => isSign(cue, 'nervousSystem') && inTitle(reading, cue));
  const worded = general && because('phrase', quote(reading, general));
  if (worded && (isEvidence || !reading.hasAbstract)) return worded;
  let mentions = reading.cues.filter((cue) => isSign(cue, 'nervousSystem')).length;
  for (const hits of reading.mentions.values()) mentions += ownMentions(hits).length;
  if (mentions === 0 && reading.falseFriends.size > 0) return undefined;
  const aided = mentions >= (reading.hasAbstract ? 2 : 1);
  const least = !aided ? LIKELY_UNAIDED : isEvidence ? LIKELY_ENOUGH_FOR_EVIDENCE : LIKELY;
  return chanceOfYes(model(relevanceFeatures(reading))) >= least
    ? (worded ?? because('model', ''))
    : undefined;
}

/** From 0 to 1. Half is for a title that names the field, half for the sentences that do. */
export function centrality(reading: Reading): number {
  const hits = [
    ...[...reading.mentions.values()].flatMap(ownMentions),
    ...reading.cues.filter((cue) => isSign(cue, 'nervousSystem')),
  ];
  const titled = Number(hits.some((hit) => inTitle(reading, hit)));
  const sentences = new Set(hits.map((hit) => wordOf(reading, hit).sentence)).size;
  const share = Math.min(1, (3 * sentences) / ((reading.words.at(-1)?.sentence ?? 0) + 1));
  return Math.round(50 * (titled + share)) / 100;
}
