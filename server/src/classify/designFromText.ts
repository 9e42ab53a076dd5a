import { SECONDARY, type TextDesign, type Wording } from './designWording';
import { chances } from './models/linearModel';
import { MODEL_DESIGNS, OBSERVATIONAL_DESIGNS, OTHER, type Models } from './models/seedModels';
import { textFeatures } from './models/textFeatures';
import { isSign, type Reading } from './reading';
import type { Rules } from './rules/compileRules';

export const TRIALS = ['rct', 'non-randomised-trial', SECONDARY];
const SYNTHESES = ['meta-analysis', 'systematic-review'];
/** The model's designs that bear out a title's wording; a guideline often reports its review. */
const BORNE_OUT_BY: Record<string, string[]> = {
  guideline: ['guideline', 'narrative-review', ...SYNTHESES],
  ...Object.fromEntries([TRIALS, SYNTHESES].flatMap((family) => family.map((id) => [id, family]))),
  ...Object.fromEntries(OBSERVATIONAL_DESIGNS.map((id) => [id, [OTHER]])),
};
/** Designs whose title wording others use too, such as "mice" or "post hoc". */
const LOOSE_TITLES = ['narrative-review', 'preclinical', SECONDARY, ...OBSERVATIONAL_DESIGNS];
const CLASSES = [...MODEL_DESIGNS, OTHER];

/** The least chance at which a design is given. */
const LEAST = {
  byTitle: 0.005,
  byLooseTitle: 0.25,
  byRandomisation: 0.05,
  byWording: 0.2,
  byModel: 0.35,
  byBareTitle: 0.9,
  observationByWording: 0.1,
  observationByModel: 0.6,
};
/** What firm wording adds to a design's score: the corpus has too few trials to teach its worth. */
const FIRM = 2.5;

type ChanceOf = (id: string) => number;

const guessed = (id: string): TextDesign => ({
  tag: { id, basis: 'model', detail: '' },
  source: 'model',
});

function weigh(scores: number[], reading: Reading, worded: Wording): ChanceOf {
  const onlyAnimals =
    worded('preclinical', 'firm') && !reading.cues.some((cue) => isSign(cue, 'people'));
  const namesTrial = reading.cues.some((cue) => isSign(cue, 'trial'));
  const odds = chances(
    MODEL_DESIGNS.map((id, at) => {
      if (onlyAnimals && TRIALS.includes(id)) return -Infinity;
      const firm =
        worded(id, 'firm') ??
        (id === 'rct' && namesTrial && worded(SECONDARY, 'title', 'firm', 'abstract'));
      return (scores[at] as number) + (firm ? FIRM : 0);
    }),
  );
  return (id) => odds[CLASSES.indexOf(id)] ?? 0;
}

function familyChance(id: string, chanceOf: ChanceOf): number {
  return (BORNE_OUT_BY[id] ?? [id]).reduce((sum, member) => sum + chanceOf(member), 0);
}

/** The title's wording decides, unless the model all but rules it out. */
function fromTitle(
  reading: Reading,
  worded: Wording,
  chanceOf: ChanceOf,
  rules: Rules,
): TextDesign | undefined {
  for (const { id } of rules.designs) {
    // These often bear their trial's title, and say what they are in the abstract.
    const told = id === SECONDARY || id === 'protocol';
    const design =
      worded(id, 'title') ??
      (reading.hasAbstract ? worded(id, told ? 'firm' : 'hints') : undefined);
    if (!design) continue;
    // To the model, a review's protocol reads like the review.
    if (id === 'protocol' && design.source === 'title' && worded(id, 'firm')) return design;
    const least =
      reading.hasAbstract && LOOSE_TITLES.includes(id) ? LEAST.byLooseTitle : LEAST.byTitle;
    if (id !== 'editorial' && familyChance(id, chanceOf) < least) continue;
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
  if (SYNTHESES.some((id) => worded(id, 'firm') && familyChance(id, chanceOf) > chanceOf('rct')))
    return undefined;
  if (chanceOf('rct') < (firm ? LEAST.byRandomisation : LEAST.byLooseTitle)) return undefined;
  return firm ?? worded(SECONDARY, 'abstract') ?? loose;
}

function observation(scores: number[], worded: Wording): TextDesign | null {
  const odds = chances(scores);
  const ranked = OBSERVATIONAL_DESIGNS.map((id, at) => ({ id, chance: odds[at] as number }));
  for (const { id, chance } of ranked.sort((one, other) => other.chance - one.chance)) {
    const described = chance >= LEAST.observationByWording && worded(id, 'abstract');
    if (described) return described;
    if (chance >= LEAST.observationByModel) return guessed(id);
  }
  return null;
}

/** The design that title and abstract give: their own wording, weighed by the models. */
export function designFromText(
  reading: Reading,
  worded: Wording,
  models: Models,
  rules: Rules,
): TextDesign | null {
  const features = textFeatures(reading);
  const chanceOf = weigh(models.design(features), reading, worded);
  const stated = fromTitle(reading, worded, chanceOf, rules) ?? randomisedTrial(worded, chanceOf);
  if (stated) return stated;

  const id = MODEL_DESIGNS.reduce((best, next) => (chanceOf(next) > chanceOf(best) ? next : best));
  const chance = chanceOf(id);
  if (!reading.hasAbstract)
    return !TRIALS.includes(id) && chance >= LEAST.byBareTitle ? guessed(id) : null;
  const isOther = chanceOf(OTHER) > chance;
  const observed = isOther && observation(models.observation(features), worded);
  if (observed) return observed;
  const described = chance >= LEAST.byWording && worded(id, 'firm', 'abstract');
  if (described) return described;
  // Studies about trials read much like the few unrandomised ones that the model has seen.
  return !isOther && chance >= LEAST.byModel && id !== 'non-randomised-trial' ? guessed(id) : null;
}
