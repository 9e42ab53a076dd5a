import { describe, expect, it } from 'vitest';
import { isLeading, scoreImportance } from './importance';

const TOP = { tier: 1, top: true };
const tier = (number) => ({ tier: number, top: false });
const score = ([designId, journal, more]) =>
  scoreImportance({
    ...{ designId, journal, phaseId: null, participants: null, hasAbstract: true },
    ...{ pilot: 0, centrality: 1, retracted: 0, ...more },
  });

const myastheniaTrial = ['rct', TOP, { phaseId: 'phase-3', participants: 249 }];

// Each pair was seen on a replayed day; the PMIDs name the articles that had these facts.
describe('importance puts', () => {
  it.each([
    [
      'a phase 3 trial (42507440) above guidance on a heart disease (41171219)',
      myastheniaTrial,
      ['guideline', tier(2), { centrality: 0.2 }],
    ],
    ['that trial above a telehealth statement (39441539)', myastheniaTrial, ['guideline', tier(2)]],
    [
      'TRACE-5 (41655588) above a larger trial of teleconsultation (42189536)',
      ['rct', TOP, { phaseId: 'phase-3', participants: 452 }],
      ['rct', TOP, { participants: 986 }],
    ],
    [
      'a review in a top journal (25072194) above any small case-control study',
      ['narrative-review', TOP],
      ['case-control', TOP, { participants: 60 }],
    ],
    [
      "the stroke guideline (41582814) above a top journal's cohort (42557872)",
      ['guideline', tier(1)],
      ['cohort', TOP, { participants: 397 }],
    ],
    [
      'that guideline above a secondary analysis (26163429)',
      ['guideline', tier(1)],
      ['trial-secondary-analysis', TOP, { participants: 1402 }],
    ],
    [
      "a European guideline (40401775) above a top journal's cohort (38165364)",
      ['guideline', tier(2)],
      ['cohort', TOP],
    ],
    [
      'a neurological cohort (42456683) above a large trial in cardiac arrest (42273960)',
      ['cohort', TOP, { participants: 278 }],
      ['rct', TOP, { participants: 2913, centrality: 0.1 }],
    ],
    [
      'a trial of 613 (24381967) above one of 20 (11524467)',
      ['rct', TOP, { participants: 613 }],
      ['rct', TOP, { participants: 20 }],
    ],
  ])('%s', (_, higher, lower) => expect(score(higher)).toBeGreaterThan(score(lower)));

  it.each([
    ['a definitive trial above a pilot', ['rct', tier(2)], ['rct', tier(2), { pilot: 1 }]],
    [
      "a modest journal's trial above a top journal's case report",
      ['rct', tier(3)],
      ['case-report', TOP],
    ],
    [
      "a modest journal's cohort above its review",
      ['cohort', tier(3)],
      ['narrative-review', tier(3)],
    ],
    [
      'anything above a retracted article',
      ['editorial', tier(3), { centrality: 0, hasAbstract: false }],
      ['rct', TOP, { phaseId: 'phase-3', participants: 9000, retracted: 1 }],
    ],
  ])('%s', (_, higher, lower) => expect(score(higher)).toBeGreaterThan(score(lower)));
});

it('calls only weighty trials and guidelines leading', () => {
  const leads = (article) => isLeading(article[0], score(article));
  expect([myastheniaTrial, ['guideline', tier(1)]].map(leads)).toEqual([true, true]);
  const others = [
    ['rct', TOP, { participants: 20 }],
    ['rct', tier(2)],
    ['meta-analysis', TOP, { participants: 1e6 }],
  ];
  expect(others.map(leads)).toEqual([false, false, false]);
});
