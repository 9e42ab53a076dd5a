import { expect, it } from 'vitest';
import { PARTS } from '../../../src/types/api/summaries';
import { extractSummary } from '../../src/summarize/english/extractSummary';

/** Invented abstracts. A letter gives each sentence's part, with B for background. */
const ABSTRACTS = [
  `B Delayed ischaemia remains a major cause of disability after subarachnoid haemorrhage.
   O We assessed whether early vasolimab lowers its incidence.
   M In this double-blind trial at 14 centres, adults were randomly assigned to vasolimab or placebo within 48 hours.
   M The primary outcome was infarction on imaging at day 21.
   R The trial was stopped for futility after 618 patients had been enrolled.
   R Infarction occurred in 71 of 310 patients (23%) with vasolimab and 74 of 308 (24%) with placebo (P=0.74).
   R Hypotension was more frequent with vasolimab (18% vs. 7%).
   C Vasolimab did not prevent infarction and caused hypotension.`,
  `O To compare tapping therapy with usual care for essential tremor.
   M Randomised crossover study.
   M Two outpatient clinics.
   M Forty-four adults with disabling hand tremor.
   R Tremor scores improved within the therapy period (P<0.001).
   R The difference between the periods was not significant.
   R Three participants withdrew because of wrist pain.
   C Tapping therapy appears to be no better than usual care.`,
  `B Fatigue is common in multiple sclerosis, and its treatment is uncertain.
   O This systematic review aimed to estimate the effect of cooling garments.
   M We searched three databases for randomised trials and pooled them with a random-effects model.
   R Nine trials with 512 participants were included.
   R Cooling reduced fatigue slightly (standardised mean difference -0.21; 95% CI -0.40 to -0.02).
   R Only two trials reported adverse events.
   C Cooling may ease fatigue, but the certainty of the evidence is low.`,
  `B Sleep loss has been linked to dementia.
   O We investigated whether shift work is associated with incident dementia.
   M We followed 20,415 nurses for a median of 17 years.
   R Dementia developed in 903 participants.
   R Night work was associated with a higher risk (HR 1.22; 95% CI 1.04-1.43).
   R However, the association disappeared after adjustment for education.
   C These findings do not support a causal role of shift work.`,
  `B Astrocytes buffer potassium during neuronal activity.
   O How this buffering fails in epilepsy is unknown.
   R Here we show that loss of the channel Kx7 from astrocytes causes spontaneous seizures in mice.
   R Restoring Kx7 in adult animals normalised potassium clearance and abolished the seizures.
   C Together, these results identify Kx7 as a possible therapeutic target.`,
  `O This guideline aims to update the advice on withdrawing antiseizure medication.
   M A panel reviewed the literature and graded the evidence.
   R Clinicians should discuss withdrawal after two years without seizures.
   R Abrupt withdrawal is not recommended.
   C Decisions should be shared with the patient, as the evidence remains limited.`,
].map((text) => text.split(/\n\s*/).map((line) => ({ letter: line[0], text: line.slice(2) })));

const sentences = ABSTRACTS.flatMap((abstract) => {
  const text = abstract.map((sentence) => sentence.text).join(' ');
  const summary = extractSummary('An invented paper', [{ label: null, category: null, text }]);
  return abstract.map((sentence) => ({
    ...sentence,
    shownAs: PARTS.find((part) => summary[part].includes(sentence.text))?.[0].toUpperCase() ?? 'B',
    isOnCard: summary.finding.includes(sentence.text),
  }));
});

it('leaves out nothing but background from abstracts without headings', () => {
  expect(sentences.filter(({ letter, shownAs }) => shownAs === 'B' && letter !== 'B')).toEqual([]);
});

it('puts at least 85% of their sentences in the right place', () => {
  const right = sentences.filter(({ letter, shownAs }) => letter === shownAs);
  expect(right.length / sentences.length).toBeGreaterThanOrEqual(0.85);
});

it('puts each conclusion on the card, and no background', () => {
  const letters = sentences.filter(({ isOnCard }) => isOnCard).map(({ letter }) => letter);
  expect(letters.filter((letter) => letter !== 'R')).toEqual(ABSTRACTS.map(() => 'C'));
});
