import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findNumberFault } from '../checkedSummary';
import { extractSummary } from './extractSummary';
import { loadWeights } from './roleModel';

const weights = loadWeights();
const sectionsOf = (abstract) =>
  typeof abstract === 'string'
    ? [{ label: null, category: null, text: abstract }]
    : Object.entries(abstract).map(([label, text]) => ({ label, category: null, text }));
const summarize = (abstract, title = 'A study', attempt = 1) =>
  extractSummary(weights, title, sectionsOf(abstract), attempt);

const AIM =
  'We aimed to test whether examplumab prevents relapses in adults with neuromyelitis optica.';
const DESIGN = 'We randomly assigned 412 adults to examplumab or placebo for 48 weeks.';
const RESULT =
  'Relapse occurred in 12% with examplumab and 31% with placebo (HR 0.36; 95% CI 0.22 to 0.58).';
const CONCLUSION = 'These findings suggest that examplumab may prevent relapses.';
const STUDY = { objective: AIM, methods: DESIGN, results: RESULT, conclusion: CONCLUSION };
const filler = (count) =>
  Array.from(
    { length: count },
    (_, i) =>
      `Serum marker number ${i + 1} was higher at the last visit among those who attended the clinic in person.`,
  ).join(' ');

describe('an abstract with headings', () => {
  it('takes the objective over the importance, and drops funding and registration', () => {
    expect(
      summarize({
        IMPORTANCE: 'Relapses cause lasting disability.',
        OBJECTIVE: AIM,
        'DESIGN, SETTING, AND PARTICIPANTS': `${DESIGN} This trial is registered with ClinicalTrials.gov, NCT09999999.`,
        FINDINGS: RESULT,
        'CONCLUSIONS AND RELEVANCE': `${CONCLUSION} (Funded by the Example Fund; EudraCT number, 2099-000001-01.). © 2026 The Authors.`,
        'CLASSIFICATION OF EVIDENCE': 'This study provides Class I evidence.',
        FUNDING: 'The Example Fund.',
      }),
    ).toEqual(STUDY);
  });

  it.each([
    `Background: ${AIM} Methods: ${DESIGN} Results: ${RESULT} Conclusions: ${CONCLUSION}`,
    `BACKGROUND ${AIM} METHODS ${DESIGN} RESULTS ${RESULT} CONCLUSIONS ${CONCLUSION}`,
    `Objective${AIM}Methods${DESIGN}Results${RESULT}Conclusion${CONCLUSION}Trial registration: NCT09999999.`,
  ])('finds headings that were left in the text', (text) => {
    expect(summarize(text)).toEqual(STUDY);
  });

  it.each(['METHODS AND RESULTS', 'METHODS'])(
    'parts methods from results under %s alone',
    (label) => {
      expect(
        summarize({ AIMS: AIM, [label]: `${DESIGN} ${RESULT}`, CONCLUSIONS: CONCLUSION }),
      ).toEqual(STUDY);
    },
  );

  it('gives a protocol no results and no conclusion', () => {
    const summary = summarize({
      INTRODUCTION: AIM,
      'METHODS AND ANALYSIS': 'We will enrol 400 adults.',
      'ETHICS AND DISSEMINATION': 'Results will be published.',
    });
    expect(summary).toEqual({
      objective: AIM,
      methods: 'We will enrol 400 adults.',
      results: '',
      conclusion: '',
    });
  });

  it('closes fragments, so that they do not run into each other', () => {
    expect(summarize({ DESIGN: 'Cohort study', SETTING: 'Two clinics' }).methods).toBe(
      'Cohort study. Two clinics.',
    );
  });
});

describe('a long abstract', () => {
  const long = (results) => ({
    OBJECTIVE: AIM,
    METHODS: DESIGN,
    RESULTS: results,
    CONCLUSIONS: `${CONCLUSION} ${filler(5)}`,
  });

  it('gets much shorter, but keeps the whole conclusion', () => {
    const abstract = long(`${RESULT} ${filler(16)}`);
    const summary = summarize(abstract);
    expect(summary.conclusion).toBe(abstract.CONCLUSIONS);
    expect(summary.results).toContain(RESULT);
    expect(summary.results.length).toBeLessThan(abstract.RESULTS.length / 2);
  });

  it.each([
    ['a primary result that comes late', 'The primary outcome occurred in 30% and 31%.'],
    ['the result that the study is about', RESULT],
    ['a result that shows no benefit', 'Mortality did not differ between the groups.'],
    ['the harms', 'Serious adverse events occurred in 9% and 4%.'],
  ])('keeps %s', (_, sentence) => {
    expect(summarize(long(`${filler(7)} ${sentence} ${filler(7)}`)).results).toContain(sentence);
  });

  it.each([
    `${RESULT} However, the effect was no longer seen after a year.`,
    `Some 40 adults had been treated before. Among these, the primary outcome occurred in 9.`,
  ])('keeps sentences together that need each other', (pair) => {
    expect(summarize(long(`${filler(1)} ${pair} ${filler(12)}`), 'A study', 2).results).toContain(
      pair,
    );
  });

  it('is summarized differently at the second attempt', () => {
    const abstract = long(`${RESULT} ${filler(16)}`);
    expect(summarize(abstract, 'A study', 2).results).toBe(RESULT);
    expect(summarize(abstract).results).not.toBe(RESULT);
  });
});

describe('an abstract without headings', () => {
  it('is sorted by the model, without its background', () => {
    const background = 'Neuromyelitis optica is a rare disease that causes lasting disability.';
    expect(summarize([background, AIM, DESIGN, RESULT, CONCLUSION].join(' '))).toEqual(STUDY);
  });

  it('leaves out a closing list of funders', () => {
    const funders = 'Example Foundation, and the Institute for Examples.';
    expect(summarize([AIM, DESIGN, RESULT, CONCLUSION, funders].join(' '))).toEqual(STUDY);
  });

  it("makes no methods or findings of a review's lead-up", () => {
    const scope = 'In this review, we discuss the causes and treatment of tremor.';
    const text = `Tremor is common. It affects about 5% of older adults. Its causes are poorly understood. ${scope}`;
    expect(summarize(text)).toEqual({ objective: scope, methods: '', results: '', conclusion: '' });
  });

  it('takes "here we show" for a result', () => {
    const claim = 'Here we show that microglia clear these aggregates in aged mice.';
    const gap = 'How tau aggregates are cleared is unknown.';
    const summary = summarize(`Tau builds up with age. ${gap} ${claim} ${CONCLUSION}`);
    expect(summary).toMatchObject({ objective: gap, results: claim });
  });

  it('has no summary when it says nothing about the study', () => {
    expect(summarize('Trial registration: NCT09999999.')).toBeNull();
  });
});

it('only ever quotes whole sentences, each at most once', () => {
  const pool = [
    AIM,
    DESIGN,
    RESULT,
    CONCLUSION,
    'However, 3 of 1,200 fell.',
    'We review 2.5 decades.',
    'These were mild.',
  ];
  const label = fc.constantFrom(
    null,
    'BACKGROUND',
    'METHODS',
    'CASE REPORT',
    'RESULTS',
    'ODD',
    'CONCLUSION',
  );
  const abstracts = fc
    .shuffledSubarray(pool, { minLength: 1 })
    .chain((texts) =>
      fc.tuple(...texts.map((text) => label.map((label) => ({ label, category: null, text })))),
    );
  fc.assert(
    fc.property(abstracts, fc.constantFrom(1, 2), (abstract, attempt) => {
      const summary = extractSummary(weights, 'A study', abstract, attempt);
      const all = Object.values(summary).join(' ');
      expect(all.trim()).not.toBe('');
      expect(pool.reduce((rest, sentence) => rest.replace(sentence, ''), all).trim()).toBe('');
      expect(findNumberFault('A study', abstract, summary, 'en')).toBeNull();
    }),
  );
});
