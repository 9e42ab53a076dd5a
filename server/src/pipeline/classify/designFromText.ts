import type { Tag } from './classification';
import { chances } from './models/linearModel';
import { MODEL_DESIGNS, OBSERVATIONAL_DESIGNS, type Models } from './models/seedModels';
import { textFeatures } from './models/textFeatures';
import { quote, wordOf, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';

const SECONDARY = 'trial-secondary-analysis';
const OTHER = 'other';
const P = (k: string, d: number): number => Number(process.env[k] ?? d);

/** Designs that the model is not asked to tell apart when wording is weighed. */
const FAMILIES = [
  ['rct', 'non-randomised-trial', SECONDARY],
  ['guideline', 'narrative-review'],
  ['meta-analysis', 'systematic-review'],
];
/** Title wording decides unless the model all but rules it out, as it does for randomised mice. */
const POSSIBLE = P('POSSIBLE', 0.02);
/** Enough for wording that other designs use too, such as "mice" or "post hoc". */
const PLAUSIBLE = P('SOFT', 0.25);
const LOOSE_TITLES = ['narrative-review', 'preclinical', ...OBSERVATIONAL_DESIGNS];
const LIKELY = P('DLIKELY', 0.35);
const LIKELY_OBSERVATION = P('OL', 0.6);
/** What firm wording adds to a design's score: the corpus has too few trials to teach its worth. */
const FIRM = P('FIRM', 2);
/** A guess from a bare title must be nearly certain. */
const CERTAIN = 0.9;

export interface TextDesign extends Tag {
  source: 'title' | 'abstract' | 'model';
}

type Kind = 'title' | 'firm' | 'abstract';
type ChanceOf = (id: string) => number;

/** The first wording of a design that stands where its rule looks for it. */
function wordingOf(reading: Reading, id: string, kind: Kind): Hit | undefined {
  return reading.cues.find((cue) => {
    if (cue.rule.id !== id || cue.rule.kind !== kind) return false;
    const { zone } = wordOf(reading, cue);
    return kind === 'title'
      ? zone === 'title'
      : zone === 'body' ||
          zone === 'label' ||
          (zone === 'background' && id !== 'rct') ||
          (zone === 'conclusion' && id !== SECONDARY);
  });
}

function worded(
  reading: Reading,
  id: string,
  source: 'title' | 'abstract',
): TextDesign | undefined {
  const hit =
    source === 'title'
      ? wordingOf(reading, id, 'title')
      : (wordingOf(reading, id, 'firm') ?? wordingOf(reading, id, 'abstract'));
  return hit && { id, basis: 'phrase', detail: quote(reading, hit), source };
}

const guessed = (id: string): TextDesign => ({ id, basis: 'model', detail: '', source: 'model' });

function familyChance(id: string, chanceOf: ChanceOf): number {
  if (OBSERVATIONAL_DESIGNS.includes(id)) return chanceOf(OTHER);
  const family = FAMILIES.find((ids) => ids.includes(id)) ?? [id];
  return family.reduce((sum, member) => sum + chanceOf(member), 0);
}

function fromTitle(reading: Reading, chanceOf: ChanceOf, rules: Rules): TextDesign | undefined {
  for (const id of Object.keys(rules.designs)) {
    // A secondary analysis often bears its trial's title, and says what it is in the abstract.
    const design =
      worded(reading, id, 'title') ??
      (id === SECONDARY ? worded(reading, id, 'abstract') : undefined);
    if (!design) continue;
    const loose = reading.hasAbstract && (LOOSE_TITLES.includes(id) || id === SECONDARY);
    if (id !== 'editorial' && familyChance(id, chanceOf) < (loose ? PLAUSIBLE : POSSIBLE)) continue;
    // "A phase 2 trial" leaves open whether it was randomised.
    const randomised = id === 'non-randomised-trial' && chanceOf('rct') >= PLAUSIBLE;
    return (randomised && worded(reading, 'rct', 'abstract')) || design;
  }
  return undefined;
}

function observation(reading: Reading, scores: number[]): TextDesign | null {
  const odds = chances(scores);
  const ranked = OBSERVATIONAL_DESIGNS.map((id, at) => ({ id, chance: odds[at] as number })).sort(
    (one, other) => other.chance - one.chance,
  );
  for (const { id, chance } of ranked) {
    const described = chance >= P('OP', 0.1) && worded(reading, id, 'abstract');
    if (described) return described;
    if (chance >= LIKELY_OBSERVATION) return guessed(id);
  }
  return null;
}

/** The design that title and abstract give: their own wording, weighed by the models. */
export function designFromText(reading: Reading, models: Models, rules: Rules): TextDesign | null {
  const features = textFeatures(reading);
  const classes = [...MODEL_DESIGNS, OTHER];
  const firm = MODEL_DESIGNS.map((id) => wordingOf(reading, id, 'firm') !== undefined);
  const odds = chances(
    models.design(features).map((score, at) => (firm[at] ? score + FIRM : score)),
  );
  const chanceOf: ChanceOf = (id) => odds[classes.indexOf(id)] ?? 0;
  const titled = fromTitle(reading, chanceOf, rules);
  if (titled) return titled;

  const randomised = worded(reading, 'rct', 'abstract');
  if (randomised && chanceOf('rct') >= P('RCT', 0.2)) return randomised;
  const id = classes[odds.indexOf(Math.max(...odds))] as string;
  if (chanceOf(id) < (reading.hasAbstract ? LIKELY : CERTAIN)) return null;
  if (id === OTHER)
    return reading.hasAbstract ? observation(reading, models.observation(features)) : null;
  // No trial is called randomised without a word of it.
  if (id === 'rct')
    return (
      (process.env.NR ? undefined : guessed(id)) ??
      worded(reading, 'non-randomised-trial', 'abstract') ??
      null
    );
  return worded(reading, id, 'abstract') ?? guessed(id);
}
