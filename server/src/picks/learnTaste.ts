// Rocchio's method on TF-IDF: a weight for each word, from the mean of what a reader liked less the
// mean of what they did not. On so few examples it ranks better than a model trained by descent.
import { toWords } from '../../../src/utils/text/words';
import type { Features } from '../learning/features';
import { slotOf, WORD_SLOTS } from './articleWords';

export type Signal = 'saved' | 'opened' | 'dismissed';

/** `pull` on the weights; `evidence` in saves; `doubt` keeps a single example from being a mean. */
const SIGNALS: Record<Signal, { pull: number; evidence: number; doubt: number }> = {
  saved: { pull: 1, evidence: 1, doubt: 2 },
  opened: { pull: 0.25, evidence: 0.15, doubt: 5 },
  dismissed: { pull: -0.5, evidence: 0.5, doubt: 2 },
};
const SIGNAL_NAMES = Object.keys(SIGNALS) as Signal[];
/** What all candidates share says little of this reader. */
const COMMON_PULL = -0.2;
/** The best candidates lend their words too, which fills out what few examples leave unsaid. */
const [BEST_PULL, BEST_SHARE] = [0.55, 0.03];
/** Dividing by length alone would favour a bare title over an abstract. */
const MEAN_LENGTH_SHARE = 0.3;
/** Importance points for one standard deviation of likeness, reached by half at this evidence. */
const [MOST_POINTS, HALF_EVIDENCE] = [52, 6];
const DAMPED_FROM = 3;
const MOST_SHARED_WORDS = 3;
/** Small words, and those of method. They count in the ranking, and make a poor reason. */
const SAYS_NOTHING = new Set(
  `about after among and are before between can does during for from has how into its new not over
  than that the their through under use using versus what when who with within without
  adults analysis associated association based blind case clinical cohort comparison controlled data
  disease double effect effects efficacy evidence factors following impact label meta multicenter
  multicentre non observational longitudinal global long term open outcome outcomes patient patients people phase placebo population prospective
  randomised randomized report results retrospective review risk role safety studies study
  systematic therapy treatment trial trials`.split(/\s+/),
);

export interface Taste {
  /** For each candidate, what to add to its importance. */
  points: number[];
  /** The words of a title that tie it most to the articles of one signal. */
  sharedWords(title: string, signal: Signal): string[];
}

function weighWords(articles: Features[]): {
  rarity: Float32Array;
  lengthOf: Map<Features, number>;
} {
  const rarity = new Float32Array(WORD_SLOTS);
  const used: number[] = [];
  for (const { ids } of articles) {
    for (let at = 0; at < ids.length; at += 1) if (rarity[ids[at]!]!++ === 0) used.push(ids[at]!);
  }
  for (const slot of used) rarity[slot] = 1 + Math.log((1 + articles.length) / (1 + rarity[slot]!));
  const lengths = articles.map(({ ids, values }) => {
    let squares = 0;
    for (let at = 0; at < ids.length; at += 1) squares += square(values[at]! * rarity[ids[at]!]!);
    return Math.sqrt(squares);
  });
  const floor = mean(lengths) * MEAN_LENGTH_SHARE || 1;
  const adjusted = (at: number): number => lengths[at]! * (1 - MEAN_LENGTH_SHARE) + floor;
  return { rarity, lengthOf: new Map(articles.map((article, at) => [article, adjusted(at)])) };
}

const square = (value: number): number => value * value;
const mean = (values: number[]): number => values.reduce((a, b) => a + b, 0) / values.length;

/** In standard deviations. A near copy of a save is damped, or nothing else about it would count. */
function standardise(scores: number[]): number[] {
  const middle = mean(scores);
  const spread = Math.sqrt(mean(scores.map((score) => square(score - middle)))) || 1;
  return scores
    .map((score) => (score - middle) / spread)
    .map((z) => (z > DAMPED_FROM ? DAMPED_FROM + Math.log1p(z - DAMPED_FROM) : z));
}

/** `pause` comes between its passes over the candidates, each of which takes milliseconds. */
export async function learnTaste(
  candidates: Features[],
  examples: Record<Signal, Features[]>,
  pause?: () => Promise<void>,
): Promise<Taste> {
  await pause?.();
  const { rarity, lengthOf } = weighWords([...candidates, ...Object.values(examples).flat()]);
  const weights = new Float32Array(WORD_SLOTS);
  const pullTowards = (articles: Features[], pull: number, target = weights): Float32Array => {
    for (const article of articles) {
      const [{ ids, values }, step] = [article, pull / lengthOf.get(article)!];
      for (let at = 0; at < ids.length; at += 1) {
        target[ids[at]!]! += step * values[at]! * square(rarity[ids[at]!]!);
      }
    }
    return target;
  };
  const score = (article: Features): number => {
    const { ids, values } = article;
    let sum = 0;
    for (let at = 0; at < ids.length; at += 1) sum += values[at]! * weights[ids[at]!]!;
    return sum / lengthOf.get(article)!;
  };

  await pause?.();
  let [evidence, liking] = [0, 0];
  for (const name of SIGNAL_NAMES) {
    const [signal, { length }] = [SIGNALS[name], examples[name]];
    const pull = signal.pull / (length + signal.doubt);
    pullTowards(examples[name], pull);
    evidence += signal.evidence * length;
    liking += Math.max(0, pull * length);
  }
  pullTowards(candidates, (COMMON_PULL * liking) / candidates.length);
  await pause?.();
  const trust = evidence / (evidence + HALF_EVIDENCE);
  const first = candidates.map((article) => ({ article, score: score(article) }));
  const best = first.sort((a, b) => b.score - a.score).slice(0, candidates.length * BEST_SHARE);
  pullTowards(
    best.map(({ article }) => article),
    (BEST_PULL * liking * trust) / best.length,
  );

  const ties: Partial<Record<Signal, Float32Array>> = {};
  return {
    points: standardise(candidates.map(score)).map((z) => z * MOST_POINTS * trust),
    sharedWords(title, signal) {
      const tie = (ties[signal] ??= pullTowards(examples[signal], 1, new Float32Array(WORD_SLOTS)));
      const printed = new Set(title.match(/[\p{L}\p{N}]+(?:[-'’][\p{L}\p{N}]+)*/gu));
      const tied = [...printed].map((word) => {
        const parts = toWords(word).filter((part) => part.length > 2 && !SAYS_NOTHING.has(part));
        return { word, strength: Math.max(0, ...parts.map((part) => tie[slotOf(part)]!)) };
      });
      const strengths = tied.map(({ strength }) => strength).sort((a, b) => b - a);
      const least = Math.max(strengths[0]! / 3, strengths[MOST_SHARED_WORDS - 1] ?? 0);
      return tied
        .filter(({ strength }) => strength > 0 && strength >= least)
        .slice(0, MOST_SHARED_WORDS)
        .map(({ word }) => word);
    },
  };
}
