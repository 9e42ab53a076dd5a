import { describe, expect, it } from 'vitest';
import { classifying } from '../../test/support/classifying';

const classify = classifying();
const RESULTS =
  'RESULTS: The primary outcome occurred in 120 of 400 patients (30%) and in 160 of 402 (40%) (risk ratio 0.75; 95% CI 0.62 to 0.91; P=0.003). CONCLUSIONS: Treatment improved outcomes.';
const TRIAL = `METHODS: We randomly assigned 802 patients to the drug or placebo. ${RESULTS}`;
const PLAN =
  'BACKGROUND: The benefit is unknown. METHODS: In this multicentre, double-blind trial, 800 patients will be randomised to the drug or placebo. The primary outcome will be disability at 90 days. DISCUSSION: The trial will inform practice.';
const POST_HOC = `METHODS: This was a post hoc analysis of the CLEAR trial, in which 802 patients were randomly assigned to the drug or placebo. ${RESULTS}`;
const POOLED =
  'METHODS: We searched MEDLINE and Embase for randomised controlled trials and pooled their results in a random-effects meta-analysis. RESULTS: Twelve trials with 5400 patients were included. The pooled risk ratio was 0.80 (95% CI 0.70 to 0.91; I2=20%).';
const MICE =
  'Male C57BL/6 mice underwent middle cerebral artery occlusion and were then randomized to the drug or vehicle. Infarct volume was measured at 72 hours. Treated mice had smaller infarcts and less microglial activation.';

describe('from title and abstract', () => {
  it.each([
    ['rct', 'Tenecteplase for stroke at 4.5 to 24 hours', TRIAL],
    ['rct', 'Tenecteplase for stroke: a randomised controlled trial', ''],
    ['rct', 'A walking protocol after stroke: a randomized clinical trial', TRIAL],
    ['rct', 'Guideline-based care for stroke: a cluster randomised trial', TRIAL],
    ['rct', 'Tenecteplase for stroke: a phase 2 trial', TRIAL],
    [
      'rct',
      'Tenecteplase for stroke',
      `${TRIAL} In a post hoc analysis, the benefit was larger in women.`,
    ],
    ['rct', 'Tenecteplase for stroke: a randomised trial with open-label extension', TRIAL],
    ['rct', 'Response to erenumab in migraine: a randomised trial', TRIAL],
    ['protocol', 'Tenecteplase for stroke: study protocol for a randomised controlled trial', ''],
    ['protocol', 'Tenecteplase for stroke (CLEAR): a multicentre randomised trial', PLAN],
    ['protocol', 'Rationale and design of the CLEAR trial', PLAN],
    ['protocol', 'Exercise in migraine: protocol for a systematic review and meta-analysis', ''],
    [
      'trial-secondary-analysis',
      'Age and tenecteplase: a secondary analysis of a randomized clinical trial',
      TRIAL,
    ],
    ['trial-secondary-analysis', 'Age and the effect of tenecteplase', POST_HOC],
    [
      'trial-secondary-analysis',
      'Long-term safety of atogepant: the open-label extension of a phase 3 trial',
      '',
    ],
    [
      'meta-analysis',
      'Thrombectomy for large infarcts: a meta-analysis of randomised controlled trials',
      POOLED,
    ],
    ['meta-analysis', 'Thrombectomy for large infarcts', POOLED],
    ['systematic-review', 'Psychosis in epilepsy: a systematic review of case reports', ''],
    ['preclinical', 'A neuroprotectant after stroke', MICE],
    ['preclinical', 'A randomized controlled trial of a neuroprotectant in mice', MICE],
    ['editorial', 'Comment on "Tenecteplase for stroke: a randomised controlled trial"', ''],
    ['editorial', "Tenecteplase for stroke: a randomised trial - Authors' reply", ''],
    ['editorial', 'Re: Tenecteplase for stroke: a randomised trial', ''],
    ['guideline', 'European Stroke Organisation (ESO) guideline on aphasia rehabilitation', ''],
    [
      'guideline',
      '2026 Guideline for the Early Management of Patients With Acute Ischemic Stroke',
      '',
    ],
    ['guideline', 'Treatment of cluster headache: a consensus statement', ''],
    ['non-randomised-trial', 'Gene therapy in Parkinson disease: a phase 1 trial', ''],
    ['non-randomised-trial', 'A non-randomised controlled trial of singing in aphasia', ''],
    [
      'non-randomised-trial',
      'A vaccine for glioma',
      'We conducted a single-arm, open-label phase 2 trial in 40 patients. The response rate was 30% and adverse events were mild. A randomised phase 3 trial is warranted.',
    ],
    [
      'case-report',
      'Reversible chorea',
      'A 54-year-old woman presented with chorea. She had high blood glucose and recovered after insulin. This case shows a treatable cause.',
    ],
    [
      'narrative-review',
      'Advances in migraine',
      'Migraine is common and can be disabling. In this Review, we discuss recent randomised trials and summarise how new drugs may change practice.',
    ],
    [
      'cohort',
      'Thrombectomy in the very old',
      `METHODS: In this retrospective cohort study we included 802 consecutive patients from a registry. ${RESULTS} Randomised trials are needed.`,
    ],
    ['case-control', 'Head injury and ALS: a case-control study', ''],
    ['cross-sectional', 'Stigma in epilepsy: a cross-sectional survey', ''],
    ['diagnostic-accuracy', 'Diagnostic accuracy of plasma p-tau217', ''],
    ['guideline', 'Use of statins after stroke: a consensus statement', ''],
    ['guideline', 'Outcomes after exposure to valproate: practice guideline from the AAN', ''],
    ['guideline', 'Classification of seizures: position paper of the ILAE', ''],
    ['rct', 'Tirofiban in stroke: a randomised trial and meta-analysis', TRIAL],
    ['editorial', 'Response to: "Surgery for epilepsy: a meta-analysis"', ''],
    [null, 'Ocrelizumab in older adults: a phase 3b study', ''],
    [
      'guideline',
      'From evidence to action: Italian recommendations for the treatment of neglect',
      POOLED,
    ],
    ['editorial', 'A commentary on the 2024 ESC guidelines for atrial fibrillation', ''],
    ['rct', 'Physiotherapy for Parkinson disease: a clinical trial with randomised allocation', ''],
    [
      'protocol',
      'Fatty liver and stroke: a protocol of systematic review and meta-analysis',
      'BACKGROUND: The association is unclear. METHODS: PubMed and Embase will be searched for cohort studies. Two reviewers will extract the data. CONCLUSION: This review will summarise the evidence.',
    ],
    [
      'meta-analysis',
      'Corticosteroids for bacterial meningitis',
      'METHODS: We searched the Cochrane Stroke Group Trials Register and MEDLINE. Two review authors independently assessed risk of bias. We performed a random-effects meta-analysis. RESULTS: We included 16 trials, in which 4532 participants were randomised to corticosteroids. Mortality fell (RR 0.90, 95% CI 0.84 to 0.97; 9 trials; moderate-certainty evidence).',
    ],
    [null, 'Stroke in the young', ''],
    [null, 'Coffee and migraine: a Mendelian randomization study', ''],
    [null, 'Adherence to national guidelines for stroke', ''],
    [null, 'Quality of evidence in European Stroke Organisation guidelines', ''],
  ])('%s: %s', (designId, title, abstract) => {
    expect(classify(title, abstract).designId).toBe(designId);
  });

  it.each([
    ['Lessons from randomised trials in stroke', ''],
    ['Why we need a randomised trial of thrombectomy', ''],
    ['Emulating a randomised trial of statins after stroke', ''],
    [
      'Resveratrol in Friedreich ataxia',
      'This open-label, non-randomized trial gave two doses to 24 patients for 12 weeks. The primary outcome did not change. Further assessment is warranted in a randomized placebo-controlled trial.',
    ],
    [
      'Telephone therapy for migraine',
      'Fourteen patients received six sessions. Headache days fell in this uncontrolled study, supporting the need for a randomized controlled trial.',
    ],
    [
      'Fatigue and cognition in MS',
      'We used baseline data from a randomized trial of exercise. Fatigue correlated with processing speed in 120 participants (r = 0.3, p = 0.01).',
    ],
  ])('is no report of a trial: %s', (title, abstract) => {
    expect(classify(title, abstract).designId).not.toBe('rct');
  });
});

describe("with NLM's indexing", () => {
  const RCT = 'Randomized Controlled Trial';

  it.each([
    ['rct', 'Stroke care: a cohort study', '', { types: [RCT] }],
    ['protocol', 'Study protocol for the CLEAR trial', PLAN, { types: [RCT] }],
    ['trial-secondary-analysis', 'Age and tenecteplase', POST_HOC, { types: [RCT] }],
    [
      'editorial',
      'Tenecteplase for stroke: a randomised trial',
      '',
      { types: ['Comment', 'Letter'] },
    ],
    ['editorial', 'Tenecteplase for stroke', '', { types: ['Letter'] }],
    ['cohort', 'Stroke after surgery: a cohort study', '', { types: ['Letter'] }],
    ['rct', 'Tenecteplase for stroke', TRIAL, { types: ['Clinical Trial, Phase III'] }],
    ['meta-analysis', 'Thrombectomy: a meta-analysis', POOLED, { types: ['Review'] }],
    ['narrative-review', 'Chorea', '', { types: ['review-article'] }],
    ['case-report', 'Chorea', '', { types: ['Review', 'Case Reports'] }],
    ['preclinical', 'Stroke', '', { mesh: ['Animals'] }],
    [null, 'Stroke', '', { mesh: ['Animals', 'Humans'] }],
    [null, 'Stroke', '', { mesh: ['Cells, Cultured', 'Humans', 'Aged'] }],
    ['cohort', 'Stroke', '', { mesh: ['ROC Curve', 'Retrospective Studies'] }],
    ['case-control', 'Stroke', '', { mesh: ['Case-Control Studies', 'Retrospective Studies'] }],
    [null, 'Correction to: a randomised trial in stroke', '', { types: ['Published Erratum'] }],
  ])('%s: %s', (designId, title, abstract, indexing) => {
    expect(classify(title, abstract, indexing).designId).toBe(designId);
  });
});

describe('the phase', () => {
  it.each([
    ['phase-3', 'Tolebrutinib in MS: a randomised, double-blind, phase 3 trial', ''],
    ['phase-3', 'A phase II/III randomised trial in glioma', ''],
    ['phase-2', 'A phase 1b/2a trial in glioma', ''],
    [
      'phase-2',
      'A drug for stroke',
      `METHODS: In this phase 2b trial, we randomly assigned 802 patients to the drug or placebo. ${RESULTS} A phase 3 trial is warranted.`,
    ],
    [
      'phase-3',
      'A drug for stroke',
      `BACKGROUND: The drug looked promising in a phase 2 trial. METHODS: We conducted a phase 3 trial in which 802 patients were randomly assigned to the drug or placebo. ${RESULTS}`,
    ],
    ['phase-1', 'A first-in-human study of an antibody to tau', ''],
    [
      'phase-1',
      'Focused ultrasound in Alzheimer disease',
      'We treated five patients in a phase I safety trial. Treatment was well tolerated, with no serious adverse events at three months.',
    ],
    ['preclinical', 'A neuroprotectant after stroke', `${MICE} A phase 1 trial has begun.`],
    [null, 'A drug for stroke', `${TRIAL} A phase 3 trial is warranted.`],
    [null, 'A drug for stroke', `${TRIAL} These results support a phase 3 trial.`],
    [
      null,
      'A drug for stroke',
      `BACKGROUND: The drug looked promising in a phase 2 trial. ${TRIAL}`,
    ],
    [null, 'Thrombectomy: a meta-analysis of phase 3 trials', POOLED],
  ])('%s: %s %s', (phaseId, title, abstract) => {
    expect(classify(title, abstract).phaseId).toBe(phaseId);
  });

  it("is the later of NLM's phases, whatever the text says", () => {
    const types = ['Clinical Trial, Phase II', 'Clinical Trial, Phase III'];
    expect(classify('A phase 1 trial', '', { types }).evidence).toContainEqual({
      group: 'phase',
      id: 'phase-3',
      basis: 'publicationType',
      detail: 'Clinical Trial, Phase III',
    });
  });
});
