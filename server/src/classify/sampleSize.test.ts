import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { classifying } from '../../test/support/classifying';

const classify = classifying();
const TRIAL = 'A new drug for migraine: a randomised controlled trial';
const COHORT = 'Outcome after a first seizure: a cohort study';
const sizeOf = (title, abstract) => classify(title, abstract).participants;

describe('the sample size', () => {
  it.each([
    [480, 'We randomly assigned 480 adults with migraine to the drug or placebo.'],
    [1204, 'A total of 1,204 patients underwent randomization.'],
    [13_050, 'In all, 13\u2009050 women were randomly assigned.'],
    [142, 'One hundred and forty-two patients were randomised.'],
    [
      96,
      'Patients with migraine (n\u2009=\u200996) were randomised to the drug (n = 48) or placebo (n = 48).',
    ],
    [310, 'Between 2019 and 2023, 702 people were screened and 310 were randomly assigned.'],
    [
      260,
      'Of 400 patients screened, 260 met the criteria and were randomized; 249 patients completed the trial.',
    ],
    [
      168,
      'In all, 168 patients were enrolled; 112 were randomly assigned to the drug and 56 to placebo.',
    ],
    [769, 'In all, 769 adults (lesion size, 5 cm or less) were randomly assigned.'],
    [240, 'In all, 240 (118 drug, 122 placebo) patients were randomly assigned.'],
    [20, 'In this crossover study, 20 type 1 diabetic patients were investigated.'],
    [74, 'The trial closed after 74 of the planned 92 patients were enrolled.'],
    [196, 'A total of 196 patients entered the study, 147 patients completed it.'],
    [291, 'Adult drinkers (N = 291) seeking care were randomly assigned.'],
    [41, 'BACKGROUND: To test this, 41 children were included. RESULTS: Attacks fell.'],
    [88, 'We planned to enrol about 200 patients. In the end 88 patients were randomised.'],
    [
      60,
      'BACKGROUND: It affects 9000 people here. METHODS: We enrolled 60 patients aged 18 to 65 years.',
    ],
  ])('of a trial is %i in "%s"', (size, abstract) => {
    expect(sizeOf(TRIAL, abstract)).toBe(size);
  });

  it.each([
    [812, COHORT, 'Of 5300 patients in the registry, 812 were included. In all, 90 patients died.'],
    [243, COHORT, 'We studied 243 participants (131 patients and 112 controls).'],
    [2603, 'Aspirin after stroke: a meta-analysis', 'We pooled 14 trials with 2603 participants.'],
    [3, 'Chorea after stroke: a case series', 'We describe three patients with chorea.'],
  ])('of another study is %i in "%s"', (size, title, abstract) => {
    expect(sizeOf(title, abstract)).toBe(size);
  });

  it.each([
    ['arms alone', TRIAL, 'In all, 92 patients were randomised to the drug and 42 to placebo.'],
    ['one arm', TRIAL, 'Of 511 patients randomised to the drug, 137 (27%) improved.'],
    ['a setting', TRIAL, 'Pacing was set at 45 bpm (19 patients) or off (23 patients).'],
    ['clusters', TRIAL, 'We randomly assigned 40 general practices.'],
    ['a size for each arm', TRIAL, 'There were 30 patients per group.'],
    ['groups alone', COHORT, 'We recruited 128 patients with ataxia and 125 matched controls.'],
    ['groups in brackets', COHORT, 'Patients (n = 236) and healthy controls (n = 212) were seen.'],
    ['those with an event', COHORT, 'Seizures recurred in 51 patients (34%).'],
    ['a year', COHORT, 'From 2010 to 2019 patients were followed.'],
    ['a name', COHORT, 'COVID-19 patients and type 2 diabetes patients were followed.'],
    ['a duration', COHORT, 'After 12 months patients were seen again.'],
    ['a prevalence', COHORT, 'It affects 1 in 50000 individuals.'],
    ['studies', 'Aspirin: a meta-analysis', 'Of 2949 studies screened, 18 were included.'],
    [
      'other cases',
      'Chorea: a case report',
      'A man had chorea. We found 58 patients in the literature.',
    ],
    ['a rate', COHORT, 'It strikes 10 out of 100,000 people.'],
    [
      'a review',
      'Migraine: a narrative review',
      'We review recent advances, such as a registry of 480 patients.',
    ],
  ])('is not read from %s', (_, title, abstract) => {
    expect(sizeOf(title, abstract)).toBeNull();
  });

  it('is the total, whatever the arms and the number screened', () => {
    const count = fc.integer({ min: 10, max: 9000 });
    fc.assert(
      fc.property(count, count, count, (one, other, left) => {
        const total = one + other;
        const abstract = `Of ${total + left} patients screened, ${total} were randomly assigned: ${one} to the drug and ${other} to placebo.`;
        expect(sizeOf(TRIAL, abstract)).toBe(total);
      }),
    );
  });
});
