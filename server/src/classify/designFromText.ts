import { chances, scores } from '../learning/linearModel';
import type { Badge } from './classification';
import { MODEL_DESIGNS, OBSERVATIONAL_DESIGNS, OTHER, type Models } from './models/seedModels';
import { textFeatures } from './models/textFeatures';
import type { ClassifierRules } from './rules/compileRules';
import { hasSign, phraseBadge, strongestClaim, wordOf, type Hit, type Scan } from './scan';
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
  // Other people's trials fill the background, and a trial's own conclusion may cite a side analysis.
  if (zone === 'background') return cue.rule.id !== 'rct';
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
/** The model's designs that bear out a title's wording; a guideline often reports its review. */
const BORNE_OUT_BY: Record<string, string[]> = {
  guideline: ['guideline', 'narrative-review', ...SYNTHESES],
  ...Object.fromEntries([TRIALS, SYNTHESES].flatMap((family) => family.map((id) => [id, family]))),
  ...Object.fromEntries(OBSERVATIONAL_DESIGNS.map((id) => [id, [OTHER]])),
};
/** Designs whose title wording others use too, such as "mice" or "post hoc". */
const LOOSE_TITLES = ['narrative-review', 'preclinical', SECONDARY, ...OBSERVATIONAL_DESIGNS];
const OBSERVATIONAL = 'observational';
const GENETIC = 'genetic-association';
const BROAD_DESIGNS = ['qualitative', 'modelling', 'human-experiment', GENETIC, 'laboratory'];
const REPORTS_NO_STUDY = ['protocol', 'guideline', 'narrative-review', ...SYNTHESES];
const CLASSES = [...MODEL_DESIGNS, OTHER];

/** The least chance at which a design is given. */
const LEAST = {
  byTitle: 0.005,
  byLooseTitle: 0.25,
  byRandomisation: 0.05,
  byWording: 0.2,
  byModel: 0.35,
  trialByModel: 0.75,
  byBareTitle: 0.9,
  observationByWording: 0.1,
  observationByModel: 0.9,
};
/** What firm wording adds to a design's score: the corpus has too few trials to teach its worth. */
const FIRM = 2.5;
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
  const namesTrial = hasSign(scan, 'trial');
  const odds = chances(
    MODEL_DESIGNS.map((id, at) => {
      if ((onlyAnimals && TRIALS.includes(id)) || worded(id, 'unlessTitle')) return -Infinity;
      const firm =
        worded(id, 'firm') ??
        (id === 'rct' && namesTrial && worded(SECONDARY, 'title', 'firm', 'abstract'));
      return (raw[at] as number) + (firm ? FIRM : 0) + (isCertain(id) ? CERTAIN : 0);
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
    // To the model, a review's protocol reads like the review.
    if (id === 'protocol' && design.source === 'title' && worded(id, 'firm', 'abstract'))
      return design;
    const least =
      scan.hasAbstract && LOOSE_TITLES.includes(id) ? LEAST.byLooseTitle : LEAST.byTitle;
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
  if (SYNTHESES.some((id) => worded(id, 'firm') && familyChance(id, chanceOf) > chanceOf('rct')))
    return undefined;
  if (chanceOf('rct') < (firm ? LEAST.byRandomisation : LEAST.byLooseTitle)) return undefined;
  return firm ?? worded(SECONDARY, 'abstract') ?? loose;
}

function observation(raw: number[], worded: Wording): TextDesign | null {
  const odds = chances(raw);
  const ranked = OBSERVATIONAL_DESIGNS.map((id, at) => ({ id, chance: odds[at] as number }));
  for (const { id, chance } of ranked.sort((one, other) => other.chance - one.chance)) {
    const described = chance >= LEAST.observationByWording && worded(id, 'abstract');
    if (described) return described;
    if (chance >= LEAST.observationByModel) return guessed(id);
  }
  return null;
}

/** For a study that names no design, the broad one that its words suggest. */
function broadDesign(scan: Scan, worded: Wording, chanceOf: ChanceOf): TextDesign | null {
  if (REPORTS_NO_STUDY.reduce((sum, id) => sum + chanceOf(id), 0) > 0.5) return null;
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
  if (stated) return stated;
  // A paper that sets out a method or a pathway, unless it goes on to try it in a study.
  const method =
    !worded('protocol', 'unlessTitle') && !hasSign(scan, 'people') && worded('protocol', 'hints');
  if (method) return method;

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
  if (described) return described;
  const broad = broadDesign(scan, worded, chanceOf);
  if (isOther || chance < (id === 'rct' ? LEAST.trialByModel : LEAST.byModel)) return broad;
  // Studies about trials read like unrandomised ones, and work on people's tissue like that on mice.
  const inPeople = broad && (broad.tag.id !== 'laboratory' || hasSign(scan, 'people'));
  const misleads = id === 'non-randomised-trial' || (id === 'preclinical' && inPeople);
  return misleads ? broad : guessed(id);
}
