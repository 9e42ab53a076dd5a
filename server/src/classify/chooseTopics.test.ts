import { describe, expect, it } from 'vitest';
import { classifying } from '../../test/support/classifying';

const classify = classifying();
const STROKE_JOURNAL = { nlmId: '0235266' };
const NEUROLOGY = { nlmId: '0401060' };

describe('a title alone', () => {
  it.each([
    ['Tenecteplase before thrombectomy in acute ischaemic stroke', ['acute-reperfusion']],
    ['Endovascular treatment for medium-vessel occlusion', ['acute-reperfusion']],
    ['Early minimally invasive removal of intracerebral hemorrhage', ['intracerebral-haemorrhage']],
    ['Apixaban after cryptogenic stroke', ['cardioembolic-stroke', 'stroke-prevention']],
    ['Middle meningeal artery embolisation for chronic subdural haematoma', ['subdural-haematoma']],
    ['Laser ablation for drug-resistant focal epilepsies', ['epilepsy-surgery']],
    [
      'Valproate exposure in pregnancy among women with epilepsy',
      ['antiseizure-medication', 'epilepsy-pregnancy', 'pregnancy'],
    ],
    ['Clipping of an aneurysm of the anterior communicating artery', ['subarachnoid-haemorrhage']],
    ['Abscess of the brainstem', ['meningitis']],
    ['Atogepant for prevention', ['migraine']],
    ['Oxygen for cluster headache', ['cluster-headache']],
    [
      'Tolebrutinib in secondary progressive multiple sclerosis',
      ['ms-therapy', 'multiple-sclerosis', 'progressive-ms'],
    ],
    ['Ocrelizumab dosing intervals in MS', ['ms-therapy', 'multiple-sclerosis']],
    ['Relapse risk in MOGAD', ['nmosd-mogad']],
    ['Anti-NMDA receptor encephalitis after vaccination', ['autoimmune-encephalitis']],
    ['Aciclovir in herpes simplex encephalitis', ['viral-encephalitis']],
    ['Survival in progressive supranuclear palsy', ['atypical-parkinsonism']],
    ['Guillain-Barré syndrome after surgery', ['immune-neuropathies', 'ms-neuroimmunology']],
    ['Thrombolysis for stroke in children', ['acute-reperfusion', 'child-neurology']],
    ['Functional cognitive disorder in the clinic', ['functional']],
    ['Outcome of Tay-Sachs disease', ['neurometabolic']],
    ['Radiosurgery for vestibular schwannoma', ['meningioma-skull-base']],
    ['Stroke after coronary surgery', ['stroke']],
    ['Stroke care in rural hospitals', ['stroke']],
  ])('%s', (title, topicIds) => {
    expect(classify(title)).toMatchObject({ neurological: true });
    expect(classify(title).topicIds.toSorted()).toEqual(topicIds);
  });
});

describe('words that only look neurological', () => {
  it.each([
    [
      'Stroke volume variation guides fluid therapy',
      'Stroke volume was measured during surgery. Stroke volume rose after a fluid bolus.',
    ],
    [
      'Cooling methods for exertional heat stroke',
      'Heat stroke is an emergency in runners. Cold water immersion shortened heat stroke.',
    ],
    [
      'LC-MS/MS assay of vitamin D',
      'We validated a mass spectrometry (MS) assay. MS gave a linear response, and MS was cheap.',
    ],
    ['MS imaging of plant lipids', ''],
    [
      'PD-1 blockade in melanoma',
      'Antibodies to PD-1 prolong survival. PD-L1 predicted the response to anti-PD-1 therapy.',
    ],
    [
      'ALS versus BLS crews in rural trauma',
      'Advanced life support (ALS) is costly. ALS crews stayed longer on scene, and ALS did not lower mortality.',
    ],
    [
      'Peritonitis in PD',
      'Peritoneal dialysis (PD) is common in kidney failure. Patients on PD were followed for catheter infection.',
    ],
    [
      'Dupilumab for moderate AD',
      'Atopic dermatitis (AD) causes itch. Eczema scores fell in adults with AD.',
    ],
    ['Ablation in Wolff-Parkinson-White syndrome', ''],
    ['Ciliary dyskinesia and bronchiectasis', ''],
    ['Cognitive behavioural therapy for obesity', ''],
    ['Thrombectomy for intermediate-risk pulmonary embolism', ''],
    ['Statins after myocardial infarction', ''],
    ['Tamoxifen in breast cancer', ''],
    [
      'Stenting or tissue plasminogen activator in acute myocardial infarction',
      'We assigned 140 patients to a stent or thrombolysis with alteplase. The end point was death, reinfarction, or stroke. Stroke was rare, and intracranial hemorrhage occurred only after alteplase.',
    ],
    [
      'A vaccine against respiratory syncytial virus',
      'We randomly assigned 3000 adults to the vaccine or placebo. Efficacy against infection was 80%. The most common adverse events were fatigue, headache and myalgia.',
    ],
    ['Growth of children with asthma', ''],
  ])('%s', (title, abstract) => {
    expect(classify(title, abstract)).toMatchObject({ neurological: false, topicIds: [] });
  });
});

describe('a disease that is not the subject', () => {
  const migraine = (extra) =>
    classify(
      'Exercise for episodic migraine',
      `Migraine is disabling. We enrolled 200 adults with migraine. ${extra} Migraine days fell.`,
    ).topicIds;

  it.each([
    'Patients with epilepsy, seizures or a previous stroke were excluded.',
    'Exclusion criteria were epilepsy, stroke and dementia.',
    'All were without epilepsy and had no history of stroke.',
    'The scale was first made for Parkinson disease.',
    'One participant had a seizure.',
  ])('is left out: %s', (extra) => {
    expect(migraine(extra)).toEqual(['migraine']);
  });

  it('does not make a heart failure trial neurological for a stroke among its outcomes', () => {
    const abstract =
      'We randomly assigned 4000 patients with heart failure and reduced ejection fraction to finerenone or placebo. The primary outcome was cardiovascular death, myocardial infarction, stroke or hospitalization for heart failure. Finerenone reduced hospitalization for heart failure.';
    expect(classify('Finerenone in heart failure', abstract)).toMatchObject({
      neurological: false,
      topicIds: [],
    });
  });

  it('gives no subspecialty for a feature that is mentioned once', () => {
    const abstract =
      'Corticobasal syndrome has many causes. Corticobasal syndrome was confirmed in 90 patients. Dystonia was present in half. Biopsy rarely helps in corticobasal syndrome.';
    expect(classify('Pathology of corticobasal syndrome', abstract).topicIds).toEqual([
      'atypical-parkinsonism',
    ]);
  });

  it('takes neither young rats for child neurology nor tumour mutations for neurogenetics', () => {
    expect(
      classify(
        'Adolescent exposure to ethanol and later seizure thresholds in the hippocampus of rats',
      ).topicIds,
    ).toEqual(['epilepsy']);
    expect(classify('TP53 mutations in diffuse glioma').topicIds).toEqual(['glioma']);
  });
});

describe('a subject that the title leaves out', () => {
  it('is found in the abstract, under its abbreviation too', () => {
    const abstract =
      'Amyotrophic lateral sclerosis (ALS) shortens life. We followed 300 people with ALS. Weight loss predicted death in ALS.';
    expect(classify('Weight and survival', abstract).topicIds).toEqual(['motor-neuron-disease']);
  });

  it('is neurological for a trial in acute stroke', () => {
    const abstract =
      'BACKGROUND: The best blood pressure after acute ischemic stroke is unknown. METHODS: We randomly assigned 800 patients with stroke to intensive or standard control. The primary outcome was the modified Rankin scale score. RESULTS: Outcomes were similar.';
    expect(classify('Intensive blood-pressure lowering in the ambulance', abstract)).toMatchObject({
      neurological: true,
      shown: expect.arrayContaining(['stroke']),
    });
  });

  it('reads a bare abbreviation as a disease in a neurology journal', () => {
    expect(classify('Falls in PD', '', NEUROLOGY).topicIds).toEqual(['parkinsons-disease']);
    expect(classify('Falls in the ELDER-PD study', '', NEUROLOGY).shown).not.toContain('movement');
  });

  it("falls back on a specialist journal's topic, which is no proof of being neurological", () => {
    expect(classify('Time to rethink the window', '', STROKE_JOURNAL)).toMatchObject({
      neurological: false,
      topicIds: ['stroke'],
      evidence: [{ group: 'topic', id: 'stroke', basis: 'journal' }],
    });
  });

  it('gives a general article on the nervous system no disease', () => {
    expect(classify('Cancer neuroscience')).toMatchObject({
      neurological: true,
      topicIds: ['neuroscience'],
    });
  });
});

describe('MeSH', () => {
  it('gives the topic of a major heading, with the heading as evidence', () => {
    const { topicIds, neurological, evidence } = classify('A new drug', '', {
      mesh: ['Myasthenia Gravis*', 'Humans'],
    });
    expect([topicIds.toSorted(), neurological]).toEqual([
      ['ms-neuroimmunology', 'myasthenia'],
      true,
    ]);
    expect(evidence).toContainEqual({
      group: 'topic',
      id: 'myasthenia',
      basis: 'mesh',
      detail: 'Myasthenia Gravis',
    });
  });

  it("outranks the abstract's mentions, and ignores a minor heading that the text does not bear out", () => {
    const abstract = 'Epilepsy is common. Epilepsy was recorded. Epilepsy matters.';
    expect(classify('A registry', abstract, { mesh: ['Stroke*', 'Dementia'] }).topicIds).toEqual([
      'stroke',
    ]);
  });

  it('keeps what the title names, and lets the text pick the subspecialty', () => {
    const { topicIds } = classify('Seizures after thrombectomy', '', {
      mesh: ['Ischemic Stroke*'],
    });
    expect(topicIds.toSorted()).toEqual(['acute-reperfusion', 'epilepsy']);
  });
});
