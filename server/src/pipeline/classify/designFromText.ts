import type { Tag } from './classification';
import { MODEL_DESIGNS } from './models/seedModels';
import { quote, wordOf, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';

const SECONDARY = 'trial-secondary-analysis';
const TRIALS = ['rct', 'non-randomised-trial'];
const OBSERVATIONAL = ['diagnostic-accuracy', 'case-control', 'cohort', 'cross-sectional'];
const P = (k: string, d: number): number => Number(process.env[k] ?? d);
/** Title wording decides unless the model all but rules it out, as it does for randomised mice. */
const POSSIBLE = P('POSSIBLE', 0.03);
const LIKELY = P('DLIKELY', 0.4);
/** A guess from a bare title must be nearly certain. */
const CERTAIN = 0.9;

export interface TextDesign extends Tag {
  source: 'title' | 'abstract' | 'model';
}

/** The first wording of a design that stands where its rule looks for it. */
export function wordingOf(
  reading: Reading,
  id: string,
  kind: 'title' | 'abstract',
): Hit | undefined {
  return reading.cues.find((cue) => {
    if (cue.rule.id !== id || cue.rule.kind !== kind) return false;
    const { zone } = wordOf(reading, cue);
    return kind === 'title' ? zone === 'title' : zone !== 'title' && zone !== 'keywords';
  });
}

/** The design that title and abstract give, from their wording and the model's `chances`. */
export function designFromText(
  reading: Reading,
  chances: number[],
  rules: Rules,
): TextDesign | null {
  const chanceOf = (ids: string[]): number =>
    ids.reduce((sum, id) => sum + (chances[MODEL_DESIGNS.indexOf(id)] ?? 0), 0);
  const worded = (id: string, source: 'title' | 'abstract'): TextDesign | undefined => {
    const hit = wordingOf(reading, id, source);
    return hit && { id, basis: 'phrase', detail: quote(reading, hit), source };
  };
  const secondary = worded(SECONDARY, 'title') ?? worded(SECONDARY, 'abstract');
  const ofTrial = secondary && chanceOf(TRIALS) >= P('SEC', 0.3);

  for (const id of Object.keys(rules.designs)) {
    if (id === SECONDARY && ofTrial) return secondary;
    const titled = id !== SECONDARY && worded(id, 'title');
    if (!titled) continue;
    const family = [TRIALS, OBSERVATIONAL].find((ids) => ids.includes(id)) ?? [id];
    const least =
      family === OBSERVATIONAL || id === 'preclinical' || id === 'narrative-review'
        ? P('SOFT', 0.3)
        : POSSIBLE;
    if (id === 'editorial' || chanceOf(family) >= least) return titled;
  }

  const families = [
    OBSERVATIONAL,
    ...MODEL_DESIGNS.filter((id) => !OBSERVATIONAL.includes(id)).map((id) => [id]),
  ];
  const family = families.reduce((best, next) => (chanceOf(next) > chanceOf(best) ? next : best));
  const least = reading.hasAbstract ? LIKELY : CERTAIN;
  if (chanceOf(family) < least) return null;
  const ranked = family.toSorted((one, other) => chanceOf([other]) - chanceOf([one]));
  for (const id of ranked) {
    const described = worded(id, 'abstract');
    if (described && chanceOf([id]) >= POSSIBLE) return described;
  }
  const [id = ''] = ranked;
  return chanceOf([id]) >= least ? { id, basis: 'model', detail: '', source: 'model' } : null;
}
