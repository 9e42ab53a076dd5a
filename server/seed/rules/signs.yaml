# Wording that tags nothing by itself. The models weigh every sign; the code reads those marked *.

# * A disease named in the rest of the sentence, or just after "without", is not the subject.
exclusion:
  phrases: >
    exclusion criteria|criterion; we excluded; excluding; after exclusion of;
    adverse event|effect|reaction ... were|included|including; side effect were|included|including;
    on behalf of
excluded:
  phrases: were|was excluded|ineligible; published by
absence:
  phrases: without; no history|prior|previous|known; free of|from; other than
  unless: with and|or|versus|vs those|patient? without

# * A phase named in such a sentence belongs to another study.
otherStudy:
  phrases: >
    warrant|warranted|warranting; is|are needed|required|planned|underway|justified|necessary;
    is|are under way; is|are currently? ongoing; future;
    support ... further|development|evaluation|investigation|progression|initiation;
    further|larger|subsequent|planned|upcoming|previous|earlier|prior|preceding|recent|definitive ... phase;
    recommended phase; phase # dose; inform|justify ... phase; support|supporting a|an ... phase;
    promising|promise|encouraging ... phase; based on ... phase;
    phase $phases $study showed|suggested|found|demonstrated|indicated|has|have
  unless: this ... phase

# * General words of the nervous system, which also vouch for an abbreviation such as MS.
nervousSystem:
  phrases: >
    neurological|neurologic|neurology|neurologist|neurosurgery|neurosurgical|neurodegenerative|neurodegeneration|neuropathology|neuroimaging;
    brain|cerebral|cerebellar|cerebellum|intracranial|brainstem|hippocampal|hippocampus|thalamic|striatal|neuron|neuronal|axonal|microglia|astrocyte;
    nervous system; spinal cord; cerebrospinal; white|grey|gray matter;
    encephalopathy|leukoencephalopathy|hydrocephalus|craniotomy;
    neuroscience|neuroimage|EMG|neuroinflammation|neuroprotection|neuroprotective|neurotoxicity|neurofilament|neurophysiology|electroencephalography|EEG|transcranial;
    cranial nerve; paired helical filament; CNS; neuro; neurocognitive|neuropsychiatric|neuropsychological|neurodevelopmental;
    synapse|synaptic|presynaptic|postsynaptic|axon|interneuron|neurite|neurogenesis|neurotransmitter;
    glia|glial|microglial|astrocytic|oligodendrocyte|myelin|myelination|meninges|meningeal;
    neocortex|neocortical|prefrontal|amygdala|thalamus|striatum|forebrain|midbrain|hypothalamic|coeruleus;
    neural circuit|activity|stem|progenitor|dynamics|representation|correlate|mechanism|population;
    visual|motor|auditory|sensory|somatosensory|entorhinal|frontal|temporal|parietal cortex; fMRI
  unless: >
    brain natriuretic|drain;
    intracranial hemorrhage|bleeding

# * People were studied, so "randomised" may be more than an animal experiment.
people:
  phrases: $count ... $people; healthy control|volunteer|subject|participant; informed consent

registration:
  phrases: ClinicalTrials gov; trial registration|registry|register; ISRCTN; EudraCT; ChiCTR; ANZCTR
trialConduct:
  phrases: >
    placebo; sham; double|single|assessor blind|blinded|masked; primary end? outcome|endpoint|point;
    usual|standard care; control|intervention group|arm; crossover; cross over

# * "Post hoc" and the like then point to a trial.
trial:
  phrases: >
    trial; RCT; randomized; placebo; open label;
    phase 1|2|3|4|I|II|III|IV|1b|2a|2b|3b|Ib|IIa|IIb|IIIb
  unless: target trial; single trial; trial by trial

manyTrials:
  phrases: >
    $count ... trials|RCTs were|with|involving|including|comprising;
    $count study|article were|with|involving|including|comprising|met

# * A study whose abstract has statistics and no future tense is finished.
future:
  phrases: will
statistics:
  phrases: >
    CI; confidence interval; odds|hazard|risk ratio; p #; regression; significantly
# * In a title, this leaves no doubt that the paper is a study's plan.
plan:
  phrases: rationale and? study|trial? design; design and rationale
benchWork:
  phrases: recombinant; wild type; western blot; overexpression
genomics:
  phrases: >
    mendelian randomization; genome wide; GWAS; bioinformatic; bibliometric; in silico;
    molecular docking|dynamics

# * A study that prepares for a definitive one: by its title, and by what it says of itself.
pilot:
  phrases: pilot; feasibility; exploratory; proof of concept|principle; preliminary
ownPilot:
  phrases: >
    this ... pilot|feasibility|exploratory ... $study!; this ... proof of concept ... $study!;
    we $did a|an ... pilot|feasibility|exploratory ... $study!

# * In a title, another specialty's disease: nerves in the text then do not make it neurology,
# unless the title also has one of the words of centralNervousSystem.
otherSpecialty:
  phrases: >
    colorectal|colon|breast|lung|prostate|pancreatic|gastric|ovarian|liver|bladder|cervical|skin|neck cancer|carcinoma|tumour|adenocarcinoma;
    melanoma; leukemia; hepatocellular; cancer stem|cell|progression|growth|immunotherapy|metastasis;
    antitumor|antitumour|tumorigenesis; tumour growth|immunity|microenvironment|progression;
    colitis; psoriasis; asthma; osteoporosis; osteoarthritis; cardiac amyloidosis; heart failure;
    macular degeneration|edema; diabetic retinopathy; cataract; myopia
centralNervousSystem:
  phrases: $brain; nervous system; neurological|neurologic|neurotoxicity|cognitive; leptomeningeal
