import { chances, scores } from '../learning/linearModel';
import type { Badge } from './classification';
import { MODEL_DESIGNS, OBSERVATIONAL_DESIGNS, OTHER, type Models } from './models/seedModels';
import { textFeatures } from './models/textFeatures';
import type { ClassifierRules } from './rules/compileRules';
import {
  hasSign,
  phraseBadge,
  strongestClaim,
  titleSign,
  wordOf,
  type Hit,
  type Scan,
} from './scan';
import { addTo } from './text/phraseIndex';
import { NUMBER_STEMS } from './text/splitWords';

const SECONDARY = 'trial-secondary-analysis';

export interface TextDesign {
  tag: Badge;
  source: 'title' | 'hints' | 'unlessTitle' | 'certain' | 'firm' | 'abstract' | 'model';
}

export type WordingKind = Exclude<TextDesign['source'], 'model'>;

/** The first wording of a design, trying the kinds in the order given. */
export type Wording = (id: string, ...kinds: WordingKind[]) => TextDesign | undefined;

function isInPlace(scan: Scan, cue: Hit): boolean {
  const { zone } = wordOf(scan, cue);
  if (['title', 'hints', 'unlessTitle'].includes(cue.rule.kind)) return zone === 'title';
  // Other people's studies fill the background, and a trial's own conclusion may cite a side analysis.
  if (zone === 'background') return !['rct', ...OBSERVATIONAL_DESIGNS].includes(cue.rule.id);
  if (zone === 'conclusion') return cue.rule.id !== SECONDARY;
  return zone === 'body' || zone === 'label';
}

export function designWording(scan: Scan): Wording {
  const byDesign = new Map<string, Hit[]>();
  for (const cue of scan.cues) {
    if (cue.rule.group === 'design' && isInPlace(scan, cue)) addTo(byDesign, cue.rule.id, cue);
  }
  return (id, ...kinds) => {
    const cues = byDesign.get(id);
    if (!cues) return undefined;
    for (const source of kinds) {
      for (const cue of cues) {
        if (cue.rule.kind === source) return { tag: phraseBadge(scan, id, cue), source };
      }
    }
    return undefined;
  };
}

export const TRIALS = ['rct', 'non-randomised-trial', SECONDARY];
const SYNTHESES = ['meta-analysis', 'systematic-review'];
const REVIEWS = ['narrative-review', ...SYNTHESES];
/** The model's designs that bear out a title's wording; a guideline often reports its review. */
const BORNE_OUT_BY: Record<string, string[]> = {
  guideline: ['guideline', ...REVIEWS],
  'meta-analysis': SYNTHESES,
  'systematic-review': REVIEWS,
  ...Object.fromEntries(TRIALS.map((id) => [id, TRIALS])),
  ...Object.fromEntries(OBSERVATIONAL_DESIGNS.map((id) => [id, [OTHER]])),
};
/** Designs whose title wording others use too, such as "mice" or "post hoc". */
const LOOSE_TITLES = ['narrative-review', 'preclinical', SECONDARY, ...OBSERVATIONAL_DESIGNS];
const OBSERVATIONAL = 'observational';
const GENETIC = 'genetic-association';
const BROAD_DESIGNS = ['qualitative', 'modelling', 'human-experiment', GENETIC, 'laboratory'];
const REPORTS_NO_STUDY = ['protocol', 'guideline', ...REVIEWS];
const CLASSES = [...MODEL_DESIGNS, OTHER];

/** The least chance at which a design is given. */
const LEAST = {
  byTitle: 0.005,
  byLooseTitle: 0.25,
  byRandomisation: 0.05,
  byWording: 0.3,
  overBroadDesign: 0.7,
  byModel: 0.35,
  trialByModel: 0.75,
  byBareTitle: 0.9,
  observationByWording: 0.2,
  cohortByModel: 0.9,
};
/** What firm wording adds to a design's score: the corpus has too few trials to teach its worth. */
const FIRM = 2;
/** And certain wording: more than any other words can outweigh. */
const CERTAIN = 15;

type ChanceOf = (id: string) => number;

const guessed = (id: string): TextDesign => ({
  tag: { id, basis: 'model', detail: '' },
  source: 'model',
});

function weigh(raw: number[], scan: Scan, worded: Wording): ChanceOf {
  const onlyAnimals = worded('preclinical', 'firm') && !hasSign(scan, 'people');
  // Whether a systematic review pools its studies is left to the model.
  const isCertain = (id: string) =>
    worded(id === 'meta-analysis' ? 'systematic-review' : id, 'certain');
  // "A protocol for early walking" may be the treatment that a finished trial tested.
  const hasResults = hasSign(scan, 'statistics') && !hasSign(scan, 'future');
  const isFinished = hasResults && (hasSign(scan, 'people') || worded('rct', 'firm'));
  const namesTrial = hasSign(scan, 'trial');
  const odds = chances(
    MODEL_DESIGNS.map((id, at) => {
      if ((onlyAnimals && TRIALS.includes(id)) || worded(id, 'unlessTitle')) return -Infinity;
      if (id === 'protocol' && isFinished) return -Infinity;
      const firm =
        worded(id, 'firm') ??
        (id === 'rct' && namesTrial && worded(SECONDARY, 'title', 'firm', 'abstract'));
      // What reads like a guideline, under a title that comments on one, is a review of it.
      const isComment = id === 'narrative-review' && worded('guideline', 'unlessTitle');
      const score = Math.max(raw[at]!, isComment ? raw[CLASSES.indexOf('guideline')]! : -Infinity);
      return score + (firm ? FIRM : 0) + (isCertain(id) ? CERTAIN : 0);
    }),
  );
  return (id) => odds[CLASSES.indexOf(id)] ?? 0;
}

function familyChance(id: string, chanceOf: ChanceOf): number {
  return (BORNE_OUT_BY[id] ?? [id]).reduce((sum, member) => sum + chanceOf(member), 0);
}

/** The title's wording decides, unless the model all but rules it out. */
function fromTitle(
  scan: Scan,
  worded: Wording,
  chanceOf: ChanceOf,
  rules: ClassifierRules,
): TextDesign | undefined {
  for (const { id } of rules.designs) {
    // These often bear their trial's title, and say what they are in the abstract.
    const told = id === SECONDARY || id === 'protocol';
    const design =
      worded(id, 'title') ?? (scan.hasAbstract ? worded(id, told ? 'firm' : 'hints') : undefined);
    if (!design || (id === 'guideline' && worded(id, 'unlessTitle'))) continue;
    // To the model, a protocol may read like the review or trial that it plans.
    const isPlan = id === 'protocol' && (titleSign(scan, 'plan') ?? worded(id, 'firm', 'abstract'));
    if (isPlan && design.source === 'title') return design;
    const isLoose = scan.hasAbstract && LOOSE_TITLES.includes(id);
    const least = isLoose ? LEAST.byLooseTitle : LEAST.byTitle;
    if (id !== 'editorial' && familyChance(id, chanceOf) < least) continue;
    // A title may leave out that its review pools the results.
    if (id === 'systematic-review' && chanceOf('meta-analysis') > chanceOf(id))
      return worded('meta-analysis', 'firm') ?? design;
    // "A phase 2 trial" leaves open whether it was randomised.
    if (id !== 'non-randomised-trial' || chanceOf('rct') < LEAST.byRandomisation) return design;
    return (
      worded('rct', 'firm') ??
      (chanceOf('rct') >= LEAST.byLooseTitle ? worded('rct', 'abstract') : undefined) ??
      design
    );
  }
  return undefined;
}

function randomisedTrial(worded: Wording, chanceOf: ChanceOf): TextDesign | undefined {
  const [firm, loose] = [worded('rct', 'firm'), worded('rct', 'abstract')];
  // A review of trials also says how many participants were randomised.
  const readsAsReview = familyChance('meta-analysis', chanceOf) > chanceOf('rct');
  if (readsAsReview && SYNTHESES.some((id) => worded(id, 'firm'))) return undefined;
  if (chanceOf('rct') < (firm ? LEAST.byRandomisation : LEAST.byLooseTitle)) return undefined;
  return firm ?? worded(SECONDARY, 'abstract') ?? loose;
}

function observation(raw: number[], worded: Wording): TextDesign | null {
  const odds = chances(raw);
  const ranked = OBSERVATIONAL_DESIGNS.map((id, at) => ({ id, chance: odds[at] as number }));
  for (const { id, chance } of ranked.sort((one, other) => other.chance - one.chance)) {
    const described = chance >= LEAST.observationByWording && worded(id, 'abstract');
    if (described) return described;
    // Following people over time shows in many words; the other designs must be stated.
    if (id === 'cohort' && chance >= LEAST.cohortByModel) return guessed(id);
  }
  return null;
}

/** For a study that names no design, the broad one that its words suggest. */
function broadDesign(scan: Scan, worded: Wording, chanceOf: ChanceOf): TextDesign | null {
  if (REPORTS_NO_STUDY.reduce((sum, id) => sum + chanceOf(id), 0) > 0.25) return null;
  if (titleSign(scan, 'trial')) return null;
  // A study of people is observational at least, so a narrower claim must be clear or the stronger.
  const tag =
    strongestClaim(scan, BROAD_DESIGNS, 5) ??
    strongestClaim(scan, [...BROAD_DESIGNS, OBSERVATIONAL], 3) ??
    strongestClaim(scan, [OBSERVATIONAL, 'laboratory'], 2);
  if (tag?.id !== OBSERVATIONAL) return tag ? { tag, source: 'model' } : null;
  // An essay speaks of patients too, but does not count them.
  const counts = scan.words.some(
    ({ stem, zone }) => zone === 'body' && NUMBER_STEMS.includes(stem),
  );
  const intervenes = TRIALS.some((id) => worded(id, 'firm', 'abstract'));
  return (counts || hasSign(scan, 'people')) && !intervenes ? { tag, source: 'model' } : null;
}

/** The design that title and abstract give: their own wording, weighed by the models. */
export function designFromText(
  scan: Scan,
  worded: Wording,
  models: Models,
  rules: ClassifierRules,
): TextDesign | null {
  const features = textFeatures(scan);
  const chanceOf = weigh(scores(models.design, features), scan, worded);
  const stated = fromTitle(scan, worded, chanceOf, rules) ?? randomisedTrial(worded, chanceOf);
  // A paper that sets out a method or a pathway, unless it goes on to try it in people.
  const method =
    !worded('protocol', 'unlessTitle') && !hasSign(scan, 'people') && worded('protocol', 'hints');
  if (method && (!stated || stated.tag.id === 'preclinical')) return method;
  if (stated) return stated;

  const id = MODEL_DESIGNS.reduce((best, next) => (chanceOf(next) > chanceOf(best) ? next : best));
  const chance = chanceOf(id);
  if (!scan.hasAbstract)
    return !TRIALS.includes(id) && chance >= LEAST.byBareTitle ? guessed(id) : null;
  const isOther = chanceOf(OTHER) > chance;
  // A genetic study speaks of cases, controls and cohorts too.
  const genetic = isOther && strongestClaim(scan, [GENETIC], 7);
  if (genetic) return { tag: genetic, source: 'model' };
  const observed = isOther && observation(scores(models.observation, features), worded);
  if (observed) return observed;
  const described = chance >= LEAST.byWording && worded(id, 'firm', 'abstract');
  // A study of patients or their tissue often cites work in mice.
  if (described && (id !== 'preclinical' || chance >= LEAST.overBroadDesign)) return described;
  const broad = broadDesign(scan, worded, chanceOf);
  if (described) return broad ?? described;
  if (isOther || chance < (id === 'rct' ? LEAST.trialByModel : LEAST.byModel)) return broad;
  // Studies about trials read like unrandomised ones, and work on people's tissue like that on mice.
  const inPeople = broad && (broad.tag.id !== 'laboratory' || hasSign(scan, 'people'));
  const misleads = id === 'non-randomised-trial' || (id === 'preclinical' && inPeople);
  // The raters call any paper with "protocol" in its title a protocol, and the model learns that.
  return misleads || (id === 'protocol' && !hasSign(scan, 'future')) ? broad : guessed(id);
}
