import type { Part } from '../summarizer';
import {
  ALLOCATION,
  CLAIM,
  CONCLUDING,
  DEED,
  GAP,
  OWN_WORK,
  REMARK,
  SCOPE,
  STATED_AIM,
  STUDIED,
} from './cues';
import type { Sentence } from './readSentences';
import { NO_HEADING } from './sectionLabels';

/** A sentence's place in the summary. Background is used only when no aim is stated. */
export type Role = Part | 'background';

/** A review's lead-up is short. What runs longer before "We review…" is its substance. */
const LONGEST_LEAD_UP = 5;

/** The model learnt from reports of studies. These rules fit its roles to reviews and laboratory papers. */
function fitToProse(sentences: Sentence[], roles: Role[]): void {
  const own = sentences.findIndex(({ text }) => OWN_WORK.test(text) || SCOPE.test(text));
  const isReview = own >= 0 && SCOPE.test(sentences[own]!.text);
  // A case report may start with the case, and so have no background at all.
  const isStory = own < 0 && /\b(?:was|were|presented)\b/.test(sentences[0]!.text);
  const last = sentences.length - 1;
  sentences.forEach(({ text, heading }, i) => {
    if (heading !== NO_HEADING) return;
    const role = roles[i];
    if (isReview && i >= own && (i === own || SCOPE.test(text))) roles[i] = 'objective';
    else if (isReview && i < own && own <= LONGEST_LEAD_UP) roles[i] = 'background';
    else if (role === 'background' && own >= 0 && i >= own) {
      if (CLAIM.test(text)) roles[i] = 'results';
      else if (i > own && !OWN_WORK.test(text)) roles[i] = 'results';
    } else if (role === 'background' && isStory && i > 0) roles[i] = 'methods';
    else if (role === 'methods' && (REMARK.test(text) || (CLAIM.test(text) && !/\d/.test(text))))
      roles[i] = 'results';
    else if (role === 'methods' && (isReview ? !/search|database/.test(text) : !DEED.test(text))) {
      roles[i] = 'background';
    } else if (role === 'results' && i >= last - 2 && CONCLUDING.test(text))
      roles[i] = 'conclusion';
    else if (role === 'results' && roles[i - 1] === 'conclusion') roles[i] = 'conclusion';
  });
}

/** Under "Methods and results", the first sentence and the allocation are methods, numbers or not. */
function fitToJointHeading(sentences: Sentence[], roles: Role[]): void {
  sentences.forEach(({ text, heading }, i) => {
    if (roles[i] !== 'results' || heading === NO_HEADING || !heading.parts.includes('methods'))
      return;
    const opens = sentences[i - 1]?.heading !== heading && roles[i - 1] !== 'methods';
    if (
      roles[i + 1] === 'results' &&
      (opens || (roles[i - 1] === 'methods' && ALLOCATION.test(text)))
    )
      roles[i] = 'methods';
  });
}

function findAims(sentences: Sentence[], roles: Role[]): number[] {
  const indexes = roles.map((_, i) => i);
  const where = (role: Role, test: (sentence: Sentence) => boolean = () => true): number[] =>
    indexes.filter((i) => roles[i] === role && test(sentences[i]!));
  const isAim = ({ text }: Sentence): boolean =>
    STATED_AIM.test(text) || OWN_WORK.test(text) || SCOPE.test(text);

  const scope = where('objective');
  if (scope.length > 0) return scope;
  const headed = where('background', ({ heading }) => heading.aim);
  if (headed.length === 1) return headed;
  const stated = where('background', isAim);
  if (stated.length > 0) return stated;
  if (headed.length > 0) return headed.slice(-1);
  const passive = where('background', ({ text }) => STUDIED.test(text));
  if (passive.length > 0) return passive.slice(-1);

  // "In this study, we assessed…" often opens the methods, which can spare it if more follows.
  const [first, second] = where('methods');
  const background = where('background').filter((i) => i === 0 || roles[i - 1] === 'background');
  if (first !== undefined && sentences[first]!.heading === NO_HEADING && isAim(sentences[first]!)) {
    if (second !== undefined || background.length === 0) return [first];
  }
  // With no aim stated, the open question comes nearest, and after that the subject.
  const gap = background.findLast((i) => GAP.test(sentences[i]!.text));
  return gap === undefined ? background.slice(0, 1) : [gap];
}

/** Settles each sentence's role, telling the aim from the background that the model lumps with it. */
export function arrangeSentences(sentences: Sentence[], parts: Part[]): Role[] {
  const roles = parts.map((part): Role => (part === 'objective' ? 'background' : part));
  if (sentences.some(({ heading }) => heading === NO_HEADING)) fitToProse(sentences, roles);
  fitToJointHeading(sentences, roles);
  for (const i of findAims(sentences, roles)) roles[i] = 'objective';
  return roles;
}
