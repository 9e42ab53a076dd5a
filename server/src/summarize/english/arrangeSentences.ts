import { PARTS, type Part } from '../../../../src/types/api/summaries';
import * as cue from './cues';
import type { Sentence } from './readSentences';
import type { Guess } from './roleModel';

/** A sentence's place in the summary. Background has none. */
export type Role = Part | 'background';

/** A lead-up is short. What runs longer before "We review…" is the paper's substance. */
const LONGEST_LEAD_UP = 4;

/** The model learnt from reports of studies. These rules fit its roles to reviews and laboratory papers. */
function fitToProse(sentences: Sentence[], roles: Role[]): void {
  const own = sentences.findIndex(({ text }) => cue.OWN_WORK.test(text) || cue.SCOPE.test(text));
  const isReview = own >= 0 && cue.SCOPE.test(sentences[own]!.text);
  const summing = sentences.findLastIndex(({ text }) => /^In (?:conclusion|summary)/.test(text));

  function fit(role: Role, text: string, i: number): Role {
    const isClaim = cue.CLAIM.test(text);
    const setsOut = i === own || (i < own && own <= LONGEST_LEAD_UP && !cue.DEED.test(text));
    if (isReview && setsOut && !/search|database/.test(text)) return 'background';
    if (role === 'background') {
      if (isClaim) return 'results';
      const isLate = own < 0 ? i >= LONGEST_LEAD_UP : i > own || (own > LONGEST_LEAD_UP && i > 1);
      return isLate && i !== own && !cue.OWN_WORK.test(text) ? 'results' : role;
    }
    if (role === 'methods' && isClaim && !/\d/.test(text)) return 'results';
    return role === 'conclusion' && i < summing ? 'results' : role;
  }
  sentences.forEach(({ text, under }, i) => {
    if (under === 'nothing') roles[i] = fit(roles[i]!, text, i);
  });
}

/** The sentences that state the aim, or failing that the open question. There may be none. */
function findAims(sentences: Sentence[], roles: Role[]): number[] {
  const where = (role: Role, ...cues: RegExp[]): number[] =>
    [...roles.keys()].filter(
      (i) => roles[i] === role && (!cues[0] || cues.some((one) => one.test(sentences[i]!.text))),
    );
  const headed = where('background').filter((i) => sentences[i]!.under === 'aimHeading');
  const stated = where('background', cue.STATED_AIM, cue.OWN_WORK, cue.SCOPE).filter(
    (i) => cue.STATED_AIM.test(sentences[i]!.text) || !cue.EARLIER_WORK.test(sentences[i]!.text),
  );
  if (stated.length > 0) return [...stated, ...headed.filter((i) => i > stated[0]!)];
  if (headed.length > 0) return headed;
  const passive = where('background', cue.STUDIED);
  if (passive.length > 0) return passive.slice(-1);
  // The methods can spare a sentence only if they have another.
  const spare = where('methods').length > 1 ? where('methods', cue.STATED_AIM, cue.PURPOSE) : [];
  const purpose = spare[0] ?? where('background', cue.PURPOSE).at(-1);
  if (purpose !== undefined) return [purpose];
  return where('background', cue.GAP).slice(-1);
}

/** Methods are often a mere clause. A doubtful conclusion would reach the card, so it needs more. */
const LEAST_CHANCE = { conclusion: 0.25, results: 0.2, methods: 0.06 };

/** A sentence can state two parts, as in "Using PET, we found". It goes to the one that has no other. */
function fillEmptyParts(sentences: Sentence[], guesses: Guess[], roles: Role[]): void {
  const isReview = sentences.some(({ text }) => cue.SCOPE.test(text));
  for (const part of ['conclusion', 'results', 'methods'] as const) {
    if (roles.includes(part)) continue;
    const chanceOf = (i: number): number => guesses[i]!.chances[PARTS.indexOf(part)]!;
    const canMove = (i: number): boolean => {
      const { text } = sentences[i]!;
      if (part === 'methods' && !cue.DEED.test(text)) return false;
      if (roles[i] === 'background') return part === 'methods' || !isReview;
      return roles.filter((role) => role === roles[i]).length > 1 && !cue.LEANING.test(text);
    };
    const [best] = [...roles.keys()].filter(canMove).sort((a, b) => chanceOf(b) - chanceOf(a));
    if (best !== undefined && chanceOf(best) >= LEAST_CHANCE[part]) roles[best] = part;
  }
}

/** Settles each sentence's role, telling the aim from the background that the model lumps with it. */
export function arrangeSentences(sentences: Sentence[], guesses: Guess[]): Role[] {
  const roles = guesses.map(({ part }): Role => (part === 'objective' ? 'background' : part));
  fitToProse(sentences, roles);
  fillEmptyParts(sentences, guesses, roles);
  for (const i of findAims(sentences, roles)) roles[i] = 'objective';
  return roles;
}
