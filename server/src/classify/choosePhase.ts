import type { ClassifierInput, Tag } from './classification';
import { TRIALS } from './designFromText';
import { designWording } from './designWording';
import { firstIn, namesOf } from './indexingNames';
import { isSign, phraseTag, wordOf, type Hit, type Reading } from './reading';
import type { Rules } from './rules/compileRules';

const HAVE_A_PHASE = [...TRIALS, 'protocol'];

/** The phase that the record gives its own study, not one that it calls for or looks back on. */
function phaseWording(reading: Reading): Hit | undefined {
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
  const names = namesOf(publicationTypes);
  for (const { id, types } of rules.phases) {
    const type = firstIn(names, types);
    if (type) return { id, basis: 'publicationType', detail: type };
  }
  // A bare title can name a trial and its phase without saying how it was designed.
  const isTrial = design
    ? HAVE_A_PHASE.includes(design.id)
    : !reading.hasAbstract && designWording(reading)('non-randomised-trial', 'hints');
  const hit = isTrial && phaseWording(reading);
  return hit ? phraseTag(reading, hit.rule.id, hit) : null;
}

/** Whether the record calls its own study a pilot, outside what it says of other studies. */
export function isPilot(reading: Reading): boolean {
  return reading.cues.some((cue) => {
    const { zone } = wordOf(reading, cue);
    return isSign(cue, 'pilot') ? zone === 'title' : isSign(cue, 'ownPilot');
  });
}
