# Topics that cut across diseases. They are given only to a record that is neurological anyway.
#   phrases  give the topic from the title, or from many sentences
#   hints    give it only to a record that has no other; of equal claims the first in this file wins
post-infectious:
  phrases: >
    long|longhaul|persistent COVID; long haul|hauler; PASC; postCOVID; post acute? COVID;
    post acute sequelae; postacute sequelae|COVID; neuroCOVID; neuro COVID|PASC;
    myalgic encephalomyelitis; chronic fatigue syndrome; ME CFS; post exertional malaise;
    postinfectious|postviral|parainfectious; post|para infectious|viral; post Lyme|Ebola|polio;
    post treatment Lyme; PANDAS; postpolio; sequelae ... COVID|SARS|Ebola|infection
  hints: COVID; SARS CoV; coronavirus; Ebola
  unless: post COVID 19? pandemic|era|vaccination|vaccine; COVID 19? pandemic|era|lockdown; year! long

hydrocephalus-csf:
  phrases: >
    hydrocephalus; ventriculomegaly; ventriculoperitoneal|lumboperitoneal|ventriculoatrial;
    third ventriculostomy; CSF|fluid leak|leakage|shunt|diversion|rhinorrhea; lumbar puncture|drain;
    CSF flow|dynamics|circulation|pressure|turnover|clearance|production; glymphatic;
    cerebrospinal fluid flow|dynamics|circulation|pressure; intracranial hypotension;
    idiopathic intracranial hypertension; arachnoid cyst|web; Chiari; meningeal lymphatic
  hints: choroid plexus; shunt; syrinx; cerebrospinal fluid; CSF
  unless: GM|G|M CSF; CSF 1

toxic-nutritional:
  phrases: >
    Wernicke encephalopathy|Korsakoff; Korsakoff; Marchiafava; pellagra; beriberi; nitrous oxide;
    thiamine|B12|B1|B6|cobalamin|folate|copper|vitamin|nutritional deficiency; poisoning;
    vitamin B12|B1|B6|D|E|A deficiency; subacute combined degeneration; intoxication;
    toxic|alcoholic|nutritional neuropathy|encephalopathy|myopathy|leukoencephalopathy|optic|cerebellar;
    chemotherapy|drug|paclitaxel|oxaliplatin|vincristine|statin|alcohol induced peripheral? neuropathy|neurotoxicity|myopathy|parkinsonism|encephalopathy|movement;
    osmotic demyelination; pontine myelinolysis; ICANS; effector cell associated neurotoxicity;
    alcoholism; alcohol withdrawal|abuse|related; fetal alcohol; envenomation|envenoming; overdose;
    manganese|mercury|lead|arsenic|pesticide|solvent|aluminum|aluminium exposure|toxicity|neurotoxicity
  hints: >
    alcohol; malnutrition; pesticide; methamphetamine; cocaine; heavy metal; air pollution;
    hyponatremia; hypoglycemia; hyperammonemia; vitamin

neurodegeneration:
  phrases: >
    neurodegenerative $disease|condition|dementia; proteinopathy; polyglutamine|polyQ $disease
  hints: >
    neurodegeneration; neurodegenerative; amyloid; Abeta|Aβ|Aβ42|Abeta42|Aβ40; tau; synuclein;
    TDP 43; polyglutamine|polyQ; huntingtin; presenilin; secretase; BACE1; APOE4; prion|PrP;
    senile plaque; neurofibrillary; protein aggregation|misfolding; brain|cognitive aging|ageing;
    aging|ageing|aged human|mouse? brain|hippocampus|microglia; neuronal loss|death

neuropsychiatry:
  phrases: >
    neuropsychiatric|neuropsychiatry; psychiatric; schizophrenia; psychosis; psychotic; catatonia;
    bipolar disorder|depression; depression; depressive; anxiety; apathy; obsessive compulsive;
    PTSD; posttraumatic stress; post traumatic stress; suicide|suicidal|suicidality; agitation;
    impulse control; hallucination; electroconvulsive
  hints: >
    mental health|disorder|illness; antipsychotic; antidepressant; addiction; substance|opioid use;
    mood; ADHD; psychopathology; personality; behavioral neurology; neuropsychological|neuropsychology
  unless: spreading|term|synaptic|respiratory|ST|segment depression; Anxiety and Depression Scale

pregnancy:
  phrases: >
    pregnancy; pregnant; postpartum; post partum; puerperium|puerperal; peripartum; obstetric;
    eclampsia|preeclampsia; breastfeeding; lactation; family planning; childbearing
  unless: pregnant $animals|dam; obstetric brachial

palliative-care:
  phrases: >
    palliative|neuropalliative; end of life; hospice; advance care planning; advance directive;
    goals of care; euthanasia; assisted dying|suicide|death; assistance|aid in dying;
    life sustaining; place of death
  unless: palliative epilepsy? surgery|procedure|resection|radiotherapy

clinical-neurophysiology:
  journalFields: clinical neurophysiology
  phrases: >
    neurophysiology|neurophysiological|neurophysiologic; EEG|qEEG|EMG;
    electroencephalography|electroencephalogram|electroencephalographic;
    electromyography|electromyographic|electrodiagnostic|electrodiagnosis|electrocorticography;
    magnetoencephalography; nerve conduction; evoked potential; event related potential;
    motor unit; transcranial magnetic stimulation; cortical excitability; intraoperative neuromonitoring
  hints: >
    transcranial ... stimulation; tDCS|rTMS|TMS|tACS|MEG; brain stimulation; neuromodulation;
    theta burst; H|blink reflex

neuroimaging:
  journalFields: neuroradiology
  phrases: >
    neuroimaging; neuroradiology|neuroradiological; MRI|fMRI|SPECT|DTI|FLAIR; magnetic resonance;
    PET; positron emission; computed tomography; CT|MR angiography|perfusion|imaging|spectroscopy;
    diffusion tensor|weighted|kurtosis; tractography; voxel based; arterial spin; radiomic;
    brain|cerebral|structural|functional|molecular|amyloid|tau|perfusion|vessel|wall imaging;
    imaging biomarker|marker|feature|finding|correlate; susceptibility mapping|weighted;
    nerve|muscle|neuromuscular|transcranial ultrasound|ultrasonography|sonography|Doppler
  hints: >
    functional|structural connectivity; resting state; cortical thickness; brain volume|structure;
    white|grey|gray matter volume|integrity|microstructure; angiography; CT; default mode? network;
    near infrared spectroscopy; cerebral blood flow
  unless: >
    cardiac|cardiovascular|nuclear magnetic resonance; cardiac|cardiovascular MRI|PET;
    Neuroimaging Initiative; pet owner|ownership|therapy|dog

practice-education:
  phrases: >
    neurology|neurosurgery|neurosurgical|medical resident|residency|education|student|trainee|training|clerkship|fellowship;
    residency; curriculum|curricula; education research; workforce; burnout; telemedicine|telehealth;
    teleneurology|teleconsultation|telestroke; quality improvement|measure|indicator; malpractice;
    health|healthcare|racial|ethnic care? disparity|equity|policy; access to ... care;
    history of neurology|neurosurgery; medical ethics; neuroethics; reimbursement
  hints: >
    neurologist; neurosurgeon; resident; education; ethics|ethical; career; mentorship; historical;
    in memoriam; obituary; peer review; authorship; large language model; ChatGPT;
    neurology|neurological service|care|practice|clinic|department|consultation|examination
  unless: >
    resident microglia|macrophage|cell|memory|immune; year|level of education; home|care resident;
    ethics committee|approval|board; historical control|cohort

neurosurgery:
  journalFields: neurosurgery
  hints: >
    neurosurgery|neurosurgical; craniotomy|craniectomy|cranioplasty; transsphenoidal; endonasal;
    microsurgical|microsurgery; skull base; stereotactic; neuronavigation; surgical; surgery;
    endovascular; embolization; catheter; endoscopic; burr hole; craniosynostosis

neuroscience:
  hints: >
    neuron|neuronal|interneuron|neural; synapse|synaptic|presynaptic|postsynaptic; axon|axonal;
    dendrite|dendritic; microglia|microglial|astrocyte|astrocytic|glia|glial|oligodendrocyte; myelin;
    hippocampus|hippocampal|amygdala|striatum|thalamus|hypothalamus|hypothalamic|cerebellum;
    cortex; neurogenesis; neuroinflammation; neurotransmitter; dopamine|serotonin|GABA|GABAA|NMDA;
    brain; neuroscience; nervous system; CNS; nerve
  unless: dendritic cell; neural network; adrenal|renal cortex; brain natriuretic
