import { describe, expect, it } from 'vitest';
import { classifying } from '../../test/support/classifying';

const classify = classifying();
const TRIAL =
  'METHODS: We randomly assigned 300 patients to the treatment or usual care. RESULTS: The primary outcome occurred in 30% and 41% (P=0.03).';

describe('a badge that was once wrong', () => {
  it("gives Huntington's disease for its name, and not for any CAG repeat", () => {
    const repeats =
      'The CAG repeat was sized. Longer CAG repeats gave earlier onset. Polyglutamine tracts grew. CAG repeat length varied.';
    expect(classify('CAG repeats in spinocerebellar ataxia type 12', repeats).shown).not.toContain(
      'huntington-chorea',
    );
    expect(classify("CAG repeats in Huntington's disease", repeats).shown).toContain(
      'huntington-chorea',
    );
  });

  it.each([
    'A rural perspective on the 2026 AHA/ASA guideline for acute ischemic stroke',
    'The 2026 AHA/ASA guideline update on stroke: a guide for nurses',
    'Comparison of American and European guideline recommendations for stroke prevention',
  ])('takes "%s" for no guideline', (title) => {
    const abstract =
      'This guideline changes practice. We review the new recommendations and discuss what they mean.';
    expect(classify(title, abstract).designId).toBe('narrative-review');
  });

  it('takes a Cochrane review of one trial for a review, by its journal or by its wording', () => {
    const found =
      'One trial, in which 16 children were randomly assigned to the drug or placebo, was double-blind.';
    const methods =
      'SEARCH METHODS: We searched three databases. We used standard Cochrane methods.';
    expect(classify('A drug for dystonia', found, { nlmId: '100909747' }).designId).toBe(
      'systematic-review',
    );
    expect(classify('A drug for dystonia', `${methods} ${found}`).designId).toBe(
      'systematic-review',
    );
  });

  it('takes no acronym for an animal, a protein or a disease', () => {
    const abstract =
      'We examined postmortem brain tissue of 40 patients. A plaque-induced gene (PIG) programme rose. Staining confirmed it.';
    expect(classify("Microglia in Alzheimer's disease at autopsy", abstract).designId).toBe(
      'laboratory',
    );
    expect(classify('Donanemab in the TRAILBLAZER-ALZ trial').topicIds).toEqual([
      'alzheimers-disease',
    ]);
    expect(classify('Counselling or TAU for smokers', TRIAL).neurological).toBe(false);
  });

  it.each([
    ['A shunt for ascites', `${TRIAL} Encephalopathy was as common in both groups.`],
    [
      'Enteric neurons drive colorectal cancer',
      'Neurons in mice released serotonin. Tumours grew faster.',
    ],
  ])('keeps "%s" out of neurology', (title, abstract) => {
    expect(classify(title, abstract)).toMatchObject({
      neurological: false,
      topicIds: [],
      centrality: 0,
    });
  });
});

describe('a design that other wording resembles', () => {
  it.each([
    [
      'rct',
      'A comparison of three drugs for migraine',
      'In a 17-week randomized study of 220 patients, we compared three drugs. Attacks fell most with the first.',
    ],
    ['rct', 'Protocol for early walking after stroke in a randomised trial', TRIAL],
    [
      'protocol',
      'Rationale and design of a randomised sham-controlled trial in migraine',
      'The trial is double-blind. In all, 300 patients are randomised to stimulation or sham.',
    ],
    [
      'protocol',
      'An efficient protocol for isolation of microglia from mice',
      'We describe each step. Cells from adult mice were sorted within two hours.',
    ],
    [
      'narrative-review',
      'The 2026 AHA/ASA guideline updates for patients with stroke: a guide for pharmacists',
      'The 2026 guideline keeps many recommendations and gives new guidance on thrombolysis.',
    ],
    [
      'guideline',
      'French guidelines for the care of myasthenia',
      'Care varies. Experts reviewed the evidence. Steroids should be started early.',
    ],
    [
      'systematic-review',
      'Risk factors for epilepsy: an umbrella review',
      'Many factors have been proposed. This review summarizes them, and we discuss what is known.',
    ],
  ])('is %s for "%s"', (design, title, abstract) => {
    expect(classify(title, abstract).designId).toBe(design);
  });

  it.each([
    [
      'protocol',
      'Relevance of a modified irrigation protocol for wound infection after craniotomy',
      'The protocol was used for ten years. Of 160 operations, 12 were followed by infection.',
    ],
    [
      'rct',
      'Two dural sealants: an in vitro study',
      'Sixty specimens were randomized into two groups. Burst pressure differed significantly.',
    ],
    [
      'case-control',
      'Memory in the elderly',
      'We studied 520 healthy controls in a memory study. Scores correlated with atrophy.',
    ],
    [
      'cross-sectional',
      'Mood and the risk of dementia',
      'BACKGROUND: Cross-sectional studies suggest a link. METHODS: For seven years, 800 adults were examined yearly.',
    ],
    [
      'human-experiment',
      'Safety of stent retrievers in stroke',
      'Outcomes of 300 patients were compared. Reperfusion was associated with device length.',
    ],
    [
      'observational',
      'Edoxaban in the elderly in the CLEAR trial',
      'Of 9000 patients, 3000 were old. Age was associated with stroke. Patients with frailty bled more.',
    ],
  ])('is not %s for "%s"', (design, title, abstract) => {
    expect(classify(title, abstract).designId).not.toBe(design);
  });
});

describe('a topic that is only in passing', () => {
  it.each([
    [
      'movement',
      'Copper in the liver',
      'Copper was high. Published by Wiley on behalf of the Parkinson and Movement Disorder Society.',
    ],
    ['neurotrauma', 'Tau worsens brain damage after stroke', 'Brain damage was larger in mice.'],
    ['polyneuropathy', 'Motor neuronopathy in Kennedy disease', ''],
    ['neuropathic-pain', 'Spinal cord stimulation restores walking', ''],
    ['repeat-expansions', 'Neuronal intranuclear inclusions in the ageing brain', ''],
    [
      'alzheimers-disease',
      'Survival in dementia with Lewy bodies',
      "Dementia with Lewy bodies is common. We followed 200 patients with dementia with Lewy bodies. Survival was shorter than in diseases such as Alzheimer's disease. Falls predicted death. Some had relatives with Alzheimer's disease. Age mattered too.",
    ],
  ])('is not %s in "%s"', (topic, title, abstract) => {
    expect(classify(title, abstract).shown).not.toContain(topic);
  });
});

it.each([
  ['acute-reperfusion', 'First-pass effect in M2 occlusions'],
  ['epilepsy-surgery', 'Responsive neurostimulation of the centromedian nucleus'],
  ['frontotemporal-dementia', 'Word finding in logopenic aphasia'],
])('knows %s by the words of its specialists, as in "%s"', (topic, title) => {
  expect(classify(title).topicIds).toContain(topic);
});

describe('what the feed ranks by', () => {
  it('finds neurology more central in a stroke trial than in a shared or a passing subject', () => {
    const centrality = (title, abstract) => classify(title, abstract).centrality;
    const statement = 'Sleep clinics should offer video visits. Sleep care gains from them.';
    const guidance =
      'The heart is stiff. Diuretics help. Scans confirm it. Some have polyneuropathy. Drugs slow it. Care is shared.';
    expect(centrality('Aspirin after stroke', 'Stroke recurs. We counted strokes.')).toBe(1);
    expect(centrality('Sleep telehealth: a position statement', statement)).toBe(0.5);
    expect(centrality('Cardiac amyloidosis: clinical guidance', guidance)).toBeLessThan(0.3);
  });

  it('marks a pilot, and not a trial that follows one', () => {
    expect(classify('Yoga for migraine: a pilot randomised trial', TRIAL).pilot).toBe(true);
    expect(classify('Yoga for migraine', `This was a feasibility study. ${TRIAL}`).pilot).toBe(
      true,
    );
    expect(
      classify('Yoga for migraine', `An earlier pilot study was promising. ${TRIAL}`).pilot,
    ).toBe(false);
  });
});

/** Invented records of a night, each with a topic and its design. None names its design in the title. */
const NIGHT = [
  ['acute-reperfusion', 'rct', 'Tenecteplase before thrombectomy for stroke', TRIAL],
  [
    'migraine',
    'meta-analysis',
    'Exercise for migraine',
    'We searched MEDLINE and Embase. Nine trials were pooled in a random-effects meta-analysis. Attacks fell (SMD -0.4, 95% CI -0.6 to -0.2).',
  ],
  [
    'myasthenia',
    'protocol',
    'Early thymectomy in myasthenia',
    'In all, 120 patients will be randomised. The primary outcome will be remission. The trial will inform practice.',
  ],
  [
    'parkinsons-disease',
    'cohort',
    "Falls in Parkinson's disease",
    'In this prospective cohort, 640 patients were followed for six years. Falls were associated with age (HR 1.4).',
  ],
  [
    'glioma',
    'preclinical',
    'A kinase drives glioma growth',
    'Knockdown slowed growth in cell lines. Treated mice survived longer. Western blot confirmed the target.',
  ],
  [
    'autoimmune-encephalitis',
    'case-report',
    'LGI1 encephalitis with bradycardia',
    'A 61-year-old man presented with fainting. He was treated with steroids. He had no relapse.',
  ],
  [
    'multiple-sclerosis',
    'narrative-review',
    'Remyelination in multiple sclerosis',
    'Repair is often incomplete. Here we review recent advances, and discuss how they may lead to treatments.',
  ],
  [
    'tremor',
    'observational',
    'Handwriting in essential tremor',
    'Patients with tremor were recruited. In all, 54 patients completed a questionnaire. Severity correlated with legibility.',
  ],
  [
    'ataxia',
    'genetic-association',
    'A new locus for recessive ataxia',
    'Exome sequencing was done in three pedigrees. Biallelic variants segregated with the disease. Linkage confirmed the locus.',
  ],
  [
    'palliative-care',
    'qualitative',
    'Advance care planning in neurology',
    'We held semi-structured interviews with carers. Thematic analysis gave four themes. Trust was the main theme.',
  ],
  [
    'neuroimaging',
    'modelling',
    'Brain MRI segmentation by deep learning',
    'We propose a convolutional network. The algorithm was trained on public scans. It led the benchmark.',
  ],
  [
    'clinical-neurophysiology',
    'human-experiment',
    'EEG rhythms during a reaching task',
    'Healthy volunteers performed a task. Stimuli were shown in two sessions. Beta power fell during the task.',
  ],
  [
    'post-infectious',
    'cross-sectional',
    'Neurological symptoms in long COVID',
    'An online survey was completed by 900 adults. In this cross-sectional sample, symptoms were associated with sex.',
  ],
  [
    'hydrocephalus-csf',
    'cohort',
    'Shunt failure in hydrocephalus',
    'We retrospectively reviewed 210 consecutive patients. Median follow-up was four years. A third needed revision.',
  ],
  [
    'toxic-nutritional',
    'case-report',
    'Nitrous oxide and the nervous system',
    'We report a case of a 19-year-old woman with numb feet. She was given vitamin B12. She had recovered by spring.',
  ],
  [
    'pregnancy',
    'narrative-review',
    'Neurological care in pregnancy',
    'This review summarizes which drugs may be used, and outlines what is known about delivery.',
  ],
  [
    'practice-education',
    'cross-sectional',
    'Burnout among neurology residents',
    'A national survey was sent to all programmes. Of 410 respondents, half reported burnout.',
  ],
  [
    'neurodegeneration',
    'narrative-review',
    'Autophagy in neurodegenerative diseases',
    'Cells must clear their waste. We review the evidence and highlight open questions.',
  ],
  [
    'neuroscience',
    'preclinical',
    'Hippocampal interneurons gate synaptic plasticity',
    'We recorded from neurons in mice. Silencing interneurons raised firing. Knockout mice lacked the effect.',
  ],
  [
    'neurosurgery',
    'cohort',
    'Wound infection after craniotomy',
    'We retrospectively reviewed 800 consecutive patients. Infection was associated with the length of surgery.',
  ],
];

// A floor, not a list of cases: retraining may move a record or two.
it('tags nine in ten of an invented night rightly', () => {
  const wrong = NIGHT.flatMap(([topic, design, title, abstract]) => {
    const { neurological, topicIds, designId } = classify(title, abstract);
    return neurological && topicIds.includes(topic) && designId === design
      ? []
      : `${title}: ${topicIds} ${designId}`;
  });
  expect(wrong.length, wrong.join('\n')).toBeLessThanOrEqual(NIGHT.length / 10);
});
