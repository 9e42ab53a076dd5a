import type { ClassifierInput, Tag } from './classification';
import { isSign, quote, wordOf, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';

const TRIAL_DESIGNS = ['rct', 'non-randomised-trial', 'trial-secondary-analysis', 'protocol'];

/** The phase that the record gives its own study, not one that it calls for or looks back on. */
export function phaseWording(reading: Reading): Hit | undefined {
  const aboutOthers = new Set(
    reading.cues
      .filter((cue) => isSign(cue, 'otherStudy'))
      .map((cue) => wordOf(reading, cue).sentence),
  );
  const own = reading.cues.filter((cue) => {
    const { zone, sentence } = wordOf(reading, cue);
    return cue.rule.group === 'phase' && (zone === 'title' || !aboutOthers.has(sentence));
  });
  const named = own.filter(({ rule }) => rule.kind === 'phrases');
  const first =
    named.find((cue) => wordOf(reading, cue).zone !== 'background') ?? named[0] ?? own[0];
  // "Phase 2/3" also matches "phase 2": the longest match gives the later phase.
  return own.filter(({ from }) => from === first?.from).sort((one, other) => other.to - one.to)[0];
}

export function choosePhase(
  { publicationTypes }: ClassifierInput,
  reading: Reading,
  design: Tag | null,
  rules: Rules,
): Tag | null {
  if (design?.id === 'preclinical') return design;
  if (!design || !TRIAL_DESIGNS.includes(design.id)) return null;
  for (const [id, { types }] of Object.entries(rules.phases)) {
    const type = publicationTypes.find(({ name }) => types.includes(name));
    if (type) return { id, basis: 'publicationType', detail: type.name };
  }
  const hit = phaseWording(reading);
  return hit ? { id: hit.rule.id, basis: 'phrase', detail: quote(reading, hit) } : null;
}
