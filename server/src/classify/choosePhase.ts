import type { ClassifierInput, Badge } from './classification';
import { designWording, TRIALS } from './designFromText';
import { firstIn, namesOf } from './chooseDesign';
import { hasSign, isSign, phraseBadge, titleSign, wordOf, type Hit, type Scan } from './scan';
import type { ClassifierRules } from './rules/compileRules';

const HAVE_A_PHASE = [...TRIALS, 'protocol'];

/** The phase that the record gives its own study, not one that it calls for or looks back on. */
function phaseWording(scan: Scan): Hit | undefined {
  const aboutOthers = new Set(
    scan.cues.filter((cue) => isSign(cue, 'otherStudy')).map((cue) => wordOf(scan, cue).sentence),
  );
  const own = scan.cues.filter((cue) => {
    const { zone, sentence } = wordOf(scan, cue);
    return cue.rule.group === 'phase' && (zone === 'title' || !aboutOthers.has(sentence));
  });
  const named = own.filter(({ rule }) => rule.kind === 'phrases');
  const first = named.find((cue) => wordOf(scan, cue).zone !== 'background') ?? named[0] ?? own[0];
  // "Phase 2/3" also matches "phase 2": the longest match gives the later phase.
  return own.filter(({ from }) => from === first?.from).sort((one, other) => other.to - one.to)[0];
}

export function choosePhase(
  { publicationTypes }: ClassifierInput,
  scan: Scan,
  design: Badge | null,
  rules: ClassifierRules,
): Badge | null {
  if (design?.id === 'preclinical') return design;
  const names = namesOf(publicationTypes);
  for (const { id, types } of rules.phases) {
    const type = firstIn(names, types);
    if (type) return { id, basis: 'publicationType', detail: type };
  }
  // A bare title can name a trial and its phase without saying how it was designed.
  const isTrial = design
    ? HAVE_A_PHASE.includes(design.id)
    : !scan.hasAbstract && designWording(scan)('non-randomised-trial', 'hints');
  const hit = isTrial && phaseWording(scan);
  return hit ? phraseBadge(scan, hit.rule.id, hit) : null;
}

/** Whether the record calls its own study a pilot. */
export function isPilot(scan: Scan): boolean {
  return titleSign(scan, 'pilot') !== undefined || hasSign(scan, 'ownPilot');
}
