import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PARTS } from '../../../../src/types/api/summaries';
import { findNumberFault } from '../summarizer';
import { extractSummary } from './extractSummary';

const sectionsOf = (abstract) =>
  typeof abstract === 'string'
    ? [{ label: null, category: null, text: abstract }]
    : Object.entries(abstract).map(([label, text]) => ({ label, category: null, text }));
const summarize = (abstract, title = 'A study', attempt = 1) =>
  extractSummary(title, sectionsOf(abstract), attempt);

const BACKGROUND = 'Neuromyelitis optica is a rare disease that causes lasting disability.';
const AIM =
  'We aimed to test whether examplumab prevents relapses in adults with neuromyelitis optica.';
const DESIGN = 'We randomly assigned 412 adults to examplumab or placebo for 48 weeks.';
const RESULT =
  'Relapse occurred in 12% with examplumab and 31% with placebo (HR 0.36; 95% CI 0.22 to 0.58).';
const CONCLUSION = 'These findings suggest that examplumab may prevent relapses.';
const STUDY = { objective: AIM, methods: DESIGN, results: RESULT, conclusion: CONCLUSION };
const HEADED = { OBJECTIVE: AIM, METHODS: DESIGN, RESULTS: RESULT, CONCLUSIONS: CONCLUSION };

describe('an abstract with headings', () => {
  it('takes the objective over the importance, and drops funding and registration', () => {
    expect(
      summarize({
        IMPORTANCE: BACKGROUND,
        OBJECTIVE: AIM,
        'DESIGN, SETTING, AND PARTICIPANTS': `${DESIGN} This trial is registered with ClinicalTrials.gov, NCT09999999.`,
        FINDINGS: RESULT,
        'CONCLUSIONS AND RELEVANCE': `${CONCLUSION} (Funded by the Example Fund; EudraCT number, 2099-000001-01.). © 2026 The Authors.`,
        FUNDING: 'The Example Fund.',
        'TRIAL REGISTRATION': 'ClinicalTrials.gov Identifier: NCT09999999.',
      }),
    ).toMatchObject({ ...STUDY, abridged: true });
  });

  it.each([
    `Background: ${AIM} Methods: ${DESIGN} Results: ${RESULT} Conclusions: ${CONCLUSION}`,
    `BACKGROUND ${AIM} METHODS ${DESIGN} RESULTS ${RESULT} CONCLUSIONS ${CONCLUSION}`,
    `**AIM:** ${AIM} **METHODS:** ${DESIGN} **RESULTS:** ${RESULT} **CONCLUSION**: ${CONCLUSION}`,
    `(1) Aims: ${AIM} (2) Methods: ${DESIGN} (3) Results: ${RESULT} (4) Conclusions: ${CONCLUSION}`,
    `Objective${AIM}Methods${DESIGN}Results${RESULT}Conclusion${CONCLUSION}Trial registration: NCT09999999.`,
    `Objectives${AIM}Selection criteria${DESIGN}Main results${RESULT}Authors' conclusions${CONCLUSION}`,
    `AIM: ${AIM} METHODS: ${DESIGN} RESULTS: ${RESULT.slice(0, -1)} CONCLUSION: ${CONCLUSION}`,
  ])('finds headings that were left in the text', (text) => {
    expect(summarize(text)).toMatchObject({
      ...STUDY,
      results: expect.stringContaining(RESULT.slice(0, -1)),
      abridged: false,
    });
  });

  it.each(['METHODS AND RESULTS', 'METHODS'])('parts methods from results under %s', (label) => {
    const abstract = { AIMS: AIM, [label]: `${DESIGN} ${RESULT}`, CONCLUSIONS: CONCLUSION };
    expect(summarize(abstract)).toMatchObject(STUDY);
  });

  it('never drops what stands under an unknown heading', () => {
    const update = 'Key updates concern the choice of thrombolytic.';
    const all = (abstract) => PARTS.map((part) => summarize(abstract)[part]).join(' ');
    expect(all({ SCOPE: `${BACKGROUND} ${AIM}`, METHODS: DESIGN })).toContain(BACKGROUND);
    expect(all({ AIM, METHODS: `${DESIGN} STRUCTURE: ${update}` })).toContain(update);
  });

  it.each(['VIDEO-EEG', 'SUPPLEMENTATION', 'FINANCIAL FINDINGS'])(
    'takes %s for no aside',
    (label) => {
      expect(summarize({ AIM, METHODS: DESIGN, [label]: RESULT, CONCLUSION }).results).toBe(RESULT);
    },
  );

  it('gives a protocol no results and no conclusion', () => {
    const methods = 'We will enrol 400 adults.';
    expect(
      summarize({ INTRODUCTION: AIM, 'METHODS AND ANALYSIS': methods, ETHICS: 'It is approved.' }),
    ).toMatchObject({ objective: AIM, methods, results: '', conclusion: '', finding: '' });
  });

  it('closes fragments, so that they do not run into each other', () => {
    const abstract = { DESIGN: 'Cohort study', SETTING: 'Two clinics', RESULTS: RESULT };
    expect(summarize(abstract).methods).toBe('Cohort study. Two clinics.');
  });

  it('keeps every result, however many there are', () => {
    const RESULTS = Array.from({ length: 30 }, (_, i) => `Marker ${i} was higher.`).join(' ');
    expect(summarize({ ...HEADED, RESULTS }).results).toBe(RESULTS);
  });

  it('keeps an early stop that comes with the registration', () => {
    const stop = 'This trial is registered as NCT09999999, and was terminated for futility.';
    expect(summarize({ ...HEADED, METHODS: `${DESIGN} ${stop}` }).methods).toContain(stop);
  });

  it('leaves out the routine of the analysis, and says that there is more', () => {
    const abstract = { ...HEADED, METHODS: `${DESIGN} Statistical tests were two-sided.` };
    expect(summarize(abstract)).toMatchObject({ methods: DESIGN, abridged: true });
    expect(summarize(abstract, 'A study', 2).abridged).toBe(false);
  });
});

describe('the objective', () => {
  const { OBJECTIVE: _aim, ...rest } = HEADED;

  it('comes from the methods, or else the title, when there is only background', () => {
    const aim = 'We conducted a trial to evaluate the efficacy of examplumab.';
    expect(summarize({ BACKGROUND, ...rest, METHODS: `${aim} ${DESIGN}` }).objective).toBe(aim);
    expect(summarize({ BACKGROUND, ...rest }, 'Trial of examplumab').objective).toBe(
      'Trial of examplumab.',
    );
  });

  it.each([
    'We aimed to test these factors.',
    'Therefore, we aimed to test diet.',
    'This question was the aim of our study.',
  ])('brings along what "%s" refers to', (aim) => {
    const named = 'Smoking and obesity may cause relapses.';
    expect(summarize({ BACKGROUND: `${BACKGROUND} ${named} ${aim}`, ...rest }).objective).toBe(
      `${named} ${aim}`,
    );
  });

  it('has the abbreviations explained that only the background defines', () => {
    const { abbreviations } = summarize({
      BACKGROUND:
        'By age at onset (AO), adults with neuromyelitis optica (NMO) get disease-modifying treatments (DMTs) and magnetic resonance imaging (MRI).',
      OBJECTIVE: 'To test a DMT in NMO by AO and the annual relapse rate (ARR).',
      ...rest,
    });
    expect(abbreviations).toEqual([
      { short: 'AO', long: 'age at onset' },
      { short: 'NMO', long: 'neuromyelitis optica' },
      { short: 'DMTs', long: 'disease-modifying treatments' },
    ]);
  });
});

describe("the card's finding", () => {
  const FIRST = 'Examplumab prevented relapses.';
  const findingOf = (CONCLUSIONS, title?) => summarize({ ...HEADED, CONCLUSIONS }, title).finding;

  it('is the first sentence of the conclusion', () => {
    expect(findingOf(`${FIRST} It may change practice.`)).toBe(FIRST);
  });

  it.each([
    'However, the effect was gone after a year.',
    'Serious adverse events were more common.',
    'It did not improve disability.',
    'It was well tolerated but did not affect clinical outcomes.',
    'The primary endpoint was not met.',
    'The certainty of the evidence is very low.',
  ])('includes "%s"', (sentence) => {
    expect(findingOf(`${FIRST} ${sentence} It may change practice.`)).toBe(`${FIRST} ${sentence}`);
  });

  it('is left out whole where it would fill the screen', () => {
    expect(findingOf(`Positions include ${'one more position; '.repeat(60)}and a last.`)).toBe('');
  });

  it.each([
    BACKGROUND,
    'This is the first trial of its kind.',
    'We review the options.',
    'Considerable work is needed to validate the criteria.',
    'The levels of evidence are based on those of another society.',
  ])('is never "%s"', (sentence) => {
    expect([findingOf(`${sentence} ${FIRST}`), findingOf(sentence)]).toEqual([FIRST, '']);
  });

  it("is a guideline's first recommendation, where no heading marks a conclusion", () => {
    const advice = 'We recommend closure in selected patients.';
    const text = `This guideline aims to guide the care of a patent foramen. A panel graded the evidence. ${advice} Overall, we suggest against closure in the elderly.`;
    expect(summarize(text, 'Guideline on patent foramen ovale').finding).toBe(advice);
  });

  it('is none for a withdrawn paper, but stays when a drug was withdrawn', () => {
    expect(findingOf(FIRST, 'WITHDRAWN: Examplumab in adults')).toBe('');
    expect(summarize('The authors have withdrawn this manuscript. It had errors.').finding).toBe(
      '',
    );
    expect(findingOf(FIRST, 'Withdrawn from examplumab: a cohort')).toBe(FIRST);
  });
});

describe('an abstract without headings', () => {
  it('is sorted by the model, without its background or its funders', () => {
    const funders = 'Example Foundation, and the Institute for Examples.';
    const text = [BACKGROUND, AIM, DESIGN, RESULT, CONCLUSION, funders].join(' ');
    expect(summarize(text)).toMatchObject(STUDY);
  });

  it("makes no methods or findings of a review's lead-up", () => {
    const scope = 'In this review, we discuss the causes and treatment of tremor.';
    const text = `Tremor is common. It affects about 5% of older adults. Its causes are poorly understood. ${scope}`;
    expect(summarize(text)).toMatchObject({
      objective: expect.stringContaining(scope),
      methods: '',
      results: '',
      finding: '',
    });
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

it('only ever quotes whole sentences, each at most once, and never loses a result', () => {
  const pool = [AIM, DESIGN, RESULT, CONCLUSION, 'However, 3 of 1,200 fell.', 'These were mild.'];
  const label = fc.constantFrom(null, 'BACKGROUND', 'METHODS', 'CASE', 'RESULTS', 'ODD', 'SUMMARY');
  const abstracts = fc
    .shuffledSubarray(pool, { minLength: 1 })
    .chain((texts) =>
      fc.tuple(...texts.map((text) => label.map((label) => ({ label, category: null, text })))),
    );
  fc.assert(
    fc.property(abstracts, fc.constantFrom(1, 2), (abstract, attempt) => {
      const summary = extractSummary('A study.', abstract, attempt);
      const all = PARTS.map((part) => summary[part]).join(' ');
      expect([...pool, 'A study.'].reduce((rest, one) => rest.replace(one, ''), all).trim()).toBe(
        '',
      );
      for (const { label, text } of abstract)
        if (label === 'RESULTS' || label === 'ODD') expect(all).toContain(text);
      expect(findNumberFault('A study.', abstract, summary, 'en')).toBeNull();
    }),
  );
});
