import type { Part } from '../../../../src/types/api/summaries';
import * as cue from './cues';
import type { Sentence } from './readSentences';
import { assignParts } from './roleModel';

/** A sentence's place in the summary. Background has none. */
export type Role = Part | 'background';

/** A lead-up is short. What runs longer before "We review…" is the paper's substance. */
const LONGEST_LEAD_UP = 4;

/** The model learnt from reports of studies. These rules fit its roles to reviews and laboratory papers. */
function fitToProse(sentences: Sentence[], roles: Role[]): void {
  const own = sentences.findIndex(({ text }) => cue.OWN_WORK.test(text) || cue.SCOPE.test(text));
  const isReview = own >= 0 && cue.SCOPE.test(sentences[own]!.text);
  // A case report may start with the case, and so have no background at all.
  const isStory = own < 0 && /\b(?:was|were|presented)\b/.test(sentences[0]!.text);
  const last = sentences.length - 1;

  function fit(role: Role, text: string, i: number): Role {
    const isClaim = cue.CLAIM.test(text) || cue.REMARK.test(text);
    const setsOut = i === own || (i < own && own <= LONGEST_LEAD_UP && !cue.DEED.test(text));
    if (isReview && setsOut && !/search|database/.test(text)) return 'background';
    if (role === 'background') {
      if (isClaim) return 'results';
      if (isStory && i > 0) return 'methods';
      const isLate = own < 0 ? i >= LONGEST_LEAD_UP : i > own || (own > LONGEST_LEAD_UP && i > 1);
      return isLate && i !== own && !cue.OWN_WORK.test(text) ? 'results' : role;
    }
    if (role === 'methods' && isClaim && !/\d/.test(text)) return 'results';
    if (role !== 'results') return role;
    const concludes = i >= last - 2 && cue.CONCLUDING.test(text);
    return concludes || roles[i - 1] === 'conclusion' ? 'conclusion' : role;
  }
  sentences.forEach(({ text, under }, i) => {
    if (under === 'nothing') roles[i] = fit(roles[i]!, text, i);
  });
}

/** Under "Methods and results", the first sentence and the allocation are methods, numbers or not. */
function fitToJointHeading(sentences: Sentence[], roles: Role[]): void {
  sentences.forEach(({ text, parts, under }, i) => {
    if (roles[i] !== 'results' || under !== 'heading' || !parts.includes('methods')) return;
    const followsMethods = roles[i - 1] === 'methods';
    const opens = sentences[i - 1]?.parts !== parts && !followsMethods;
    if (roles[i + 1] === 'results' && (opens || (followsMethods && cue.ALLOCATION.test(text))))
      roles[i] = 'methods';
  });
}

/** The sentences that state the aim, or failing that the open question. There may be none. */
function findAims(sentences: Sentence[], roles: Role[]): number[] {
  const where = (role: Role, ...cues: RegExp[]): number[] =>
    [...roles.keys()].filter(
      (i) => roles[i] === role && (!cues[0] || cues.some((one) => one.test(sentences[i]!.text))),
    );
  const headed = where('background').filter((i) => sentences[i]!.under === 'aimHeading');
  const stated = where('background', cue.STATED_AIM, cue.OWN_WORK, cue.SCOPE);
  if (stated.length > 0) return [...stated, ...headed.filter((i) => i > stated[0]!)];
  if (headed.length > 0) return headed;
  const passive = where('background', cue.STUDIED, cue.PURPOSE);
  if (passive.length > 0) return passive.slice(-1);
  // The methods can spare a sentence only if they have another.
  const [purpose] = where('methods', cue.STATED_AIM, cue.PURPOSE);
  if (purpose !== undefined && where('methods').length > 1) return [purpose];
  return where('background', cue.GAP).slice(-1);
}

/** Settles each sentence's role, telling the aim from the background that the model lumps with it. */
export function arrangeSentences(sentences: Sentence[]): Role[] {
  const roles = assignParts(sentences).map((part): Role =>
    part === 'objective' ? 'background' : part,
  );
  fitToProse(sentences, roles);
  fitToJointHeading(sentences, roles);
  for (const i of findAims(sentences, roles)) roles[i] = 'objective';
  return roles;
}
