import * as cue from './cues';
import type { Sentence } from './readSentences';
import { sharedWords } from './sharedWords';

/** A sentence that ranks about this high is kept, however long the summary gets. */
export const ESSENTIAL = 100;

const points = (pattern: RegExp, text: string, worth: number): number =>
  pattern.test(text) ? worth : 0;

function raise(ranks: number[], index: number): void {
  if (index >= 0 && ranks[index]! < ESSENTIAL / 2) ranks[index]! += ESSENTIAL;
}

const highest = (scores: number[]): number =>
  scores.indexOf(scores.reduce((a, b) => Math.max(a, b)));

export function rankAims(sentences: Sentence[]): number[] {
  return sentences.map(({ text }, i) => points(cue.STATED_AIM, text, 2) - i / 10);
}

/** The sentence of the methods that says what was measured first of all, or -1. */
export function findOutcome(sentences: Sentence[]): number {
  const named = sentences.findIndex(({ text }) => cue.PRIMARY.test(text));
  return named >= 0 ? named : sentences.findIndex(({ label }) => /outcome/i.test(label));
}

export function rankMethods(sentences: Sentence[], outcome: number, isTrial: boolean): number[] {
  const ranks = sentences.map(
    ({ text }, i) =>
      points(cue.DESIGN, text, 3) +
      points(cue.SAMPLE, text, 3) -
      points(cue.ANALYSIS, text, 2) +
      (i === 0 ? 3.5 : -i / 10),
  );
  raise(ranks, highest(ranks));
  // The results speak of "the primary outcome" and of "group A" without saying what those are.
  raise(ranks, outcome);
  raise(
    ranks,
    sentences.findIndex(
      ({ text, label }) => cue.ALLOCATION.test(text) || (isTrial && /^intervention/i.test(label)),
    ),
  );
  if (isTrial)
    raise(
      ranks,
      sentences.findIndex(({ text }) => cue.SAMPLE.test(text)),
    );
  return ranks;
}

/** `subject` is what the study is about: its title, aim, outcome and conclusion. */
export function rankResults(sentences: Sentence[], subject: string[], isTrial: boolean): number[] {
  const texts = sentences.map(({ text }) => text);
  const shared = sharedWords(texts, subject);
  const kinds = texts.map((text) => {
    const statistic = cue.STATISTIC.test(text);
    const baseline = !statistic && cue.BASELINE.test(text);
    const finding = !baseline && (statistic || cue.FINDING.test(text));
    return { text, statistic, baseline, finding, secondary: finding && cue.SECONDARY.test(text) };
  });
  const ranks = kinds.map(
    ({ statistic, finding, secondary }, i) =>
      Math.min(shared[i]!, 4) +
      (finding ? 2 : 0) +
      (statistic ? 1 : 0) -
      (secondary ? 2 : 0) -
      i / 2,
  );
  const best = highest(ranks);

  // Authors name the primary result, or else give it first, whether or not it was significant.
  const named = kinds.flatMap(({ text, baseline }, i) =>
    !baseline && cue.PRIMARY.test(text) ? i : [],
  );
  for (const i of named.slice(0, 2)) raise(ranks, i);
  const first = kinds.findIndex(({ finding }) => finding);
  if (first <= (named[0] ?? Infinity)) raise(ranks, first);
  if (named.length === 0) {
    raise(ranks, best);
    if (!kinds.some(({ statistic }, i) => statistic && ranks[i]! > ESSENTIAL / 2))
      raise(
        ranks,
        kinds.findIndex(({ statistic }) => statistic),
      );
  }
  if (isTrial) {
    // Without these, a trial's summary would look better than the trial.
    raise(
      ranks,
      kinds.findLastIndex(({ text }) => cue.HARM.test(text)),
    );
    raise(
      ranks,
      kinds.findIndex(({ text, baseline }) => !baseline && cue.NULL_RESULT.test(text)),
    );
    if (kinds[0]?.baseline) ranks[0]! += 4;
  }
  return ranks;
}
