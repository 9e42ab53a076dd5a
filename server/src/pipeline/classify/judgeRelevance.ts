import type { Evidence } from '../../../../src/types/api/articles';
import type { Tag } from './classification';
import { inTitle, isSign, quote, type Reading } from './reading';

const LIKELY = Number(process.env.REL ?? 0.3);
/** A missed trial or guideline costs far more than a stray one. */
const LIKELY_ENOUGH_FOR_EVIDENCE = Number(process.env.REL2 ?? 0.15);
const EVIDENCE_DESIGNS = ['guideline', 'rct', 'meta-analysis'];

/** Why a record counts as neurological, if it does. */
export function judgeRelevance(
  reading: Reading,
  topics: Tag[],
  design: Tag | null,
  chance: () => number,
): Evidence | undefined {
  const because = (basis: Evidence['basis'], detail: string): Evidence => ({
    group: 'relevance',
    id: 'neurological',
    basis,
    detail,
  });
  const [topic] = topics;
  if (topic) return because(topic.basis, topic.detail);
  const general = reading.cues.find((cue) => isSign(cue, 'nervousSystem') && inTitle(reading, cue));
  if (general) return because('phrase', quote(reading, general));
  const least =
    design && EVIDENCE_DESIGNS.includes(design.id) ? LIKELY_ENOUGH_FOR_EVIDENCE : LIKELY;
  return chance() >= least ? because('model', '') : undefined;
}
