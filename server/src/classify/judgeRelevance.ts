import type { Evidence } from '../../../src/types/api/articles';
import { chanceOfYes, type LinearModel } from '../learning/linearModel';
import type { Badge } from './classification';
import { relevanceFeatures } from './models/relevanceFeatures';
import {
  inTitle,
  isSign,
  ownMentions,
  quote,
  titleSign,
  wordOf,
  type Hit,
  type Scan,
} from './scan';

/** The least chance at which the model admits a record, by how many sentences have a neurological word. */
const LIKELY = [0.6, 0.3, 0.2, 0.14];
/** These lead a reader's day, so the model's word is not enough: the text must be about neurology. */
const LEADING_DESIGNS = ['guideline', 'rct', 'trial-secondary-analysis', 'meta-analysis'];
const LEAST_CENTRALITY_TO_LEAD = 0.45;

/** The places where the text speaks of a neurological disease, or of the nervous system. */
function neurologicalWords(scan: Scan): Hit[] {
  const general = scan.cues.filter((cue) => isSign(cue, 'nervousSystem'));
  return general.concat(...[...scan.mentions.values()].map(ownMentions));
}

const spread = (scan: Scan, hits: Hit[]): number =>
  new Set(hits.map((hit) => wordOf(scan, hit).sentence)).size;

/** Subjects that neurology shares with other specialties, which write most about them. */
const SHARED_SUBJECTS = [
  'sleep',
  'sleep-apnoea',
  'insomnia',
  'spine',
  'radiculopathy',
  'myositis',
  'delirium',
  'neurodevelopmental',
];
const isShared = ({ rule }: Hit): boolean => SHARED_SUBJECTS.includes(rule.id);

/**
 * From 0 to 1. Half is for a title that names the field, half for the sentences that do. It is
 * halved for a paper that neurology only shares with another specialty.
 */
export function centrality(scan: Scan): number {
  const hits = neurologicalWords(scan);
  const titled = hits.filter((hit) => inTitle(scan, hit));
  const sentences = (scan.words.at(-1)?.sentence ?? 0) + 1;
  const sum = Math.min(1, titled.length) + Math.min(1, (3 * spread(scan, hits)) / sentences);
  const shared = titled.length > 0 ? titled.every(isShared) : titleSign(scan, 'otherSpecialty');
  return Math.round((shared ? 25 : 50) * sum) / 100;
}

/** Why a record counts as neurological, if it does. Any disease topic is reason enough. */
export function judgeRelevance(
  scan: Scan,
  [topic]: Badge[],
  design: Badge | null,
  model: LinearModel,
): Evidence | undefined {
  const because = (basis: Evidence['basis'], detail: string): Evidence => ({
    group: 'relevance',
    id: 'neurological',
    basis,
    detail,
  });
  if (topic) return because(topic.basis, topic.detail);
  if (titleSign(scan, 'otherSpecialty') && !titleSign(scan, 'centralNervousSystem'))
    return undefined;
  const general = titleSign(scan, 'nervousSystem');
  if (general) return because('phrase', quote(scan, general));
  if (design && LEADING_DESIGNS.includes(design.id) && centrality(scan) < LEAST_CENTRALITY_TO_LEAD)
    return undefined;
  const sentences = spread(scan, neurologicalWords(scan));
  if (sentences === 0 && scan.falseFriends.size > 0) return undefined;
  const isLikely =
    chanceOfYes(model, relevanceFeatures(scan)) >= LIKELY[Math.min(sentences, LIKELY.length - 1)]!;
  return isLikely ? because('model', '') : undefined;
}
