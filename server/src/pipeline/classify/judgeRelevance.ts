import type { Evidence } from '../../../../src/types/api/articles';
import type { Tag } from './classification';
import { chances, type LinearModel } from './models/linearModel';
import { relevanceFeatures } from './models/relevanceFeatures';
import { inTitle, isSign, quote, type Reading } from './reading';

const LIKELY = Number(process.env.REL ?? 0.35);
/** A missed trial or guideline costs far more than a stray one. */
const LIKELY_ENOUGH_FOR_EVIDENCE = Number(process.env.REL2 ?? 0.2);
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
  const [chance = 0] = chances(model(relevanceFeatures(reading)));
  return chance >= (isEvidence ? LIKELY_ENOUGH_FOR_EVIDENCE : LIKELY)
    ? (worded ?? because('model', ''))
    : undefined;
}
