# Topics and their subspecialties. docs/classification.md explains the keys and the phrases.
stroke:
  unlessTitle: >
    myocardial infarction; coronary; pulmonary embolism; venous thromboembolism;
    deep vein|venous thrombosis; heart failure; aortic valve|stenosis; peripheral artery|arterial;
    cardiovascular outcome|event
  journalFields: stroke
  phrases: >
    stroke; poststroke; cerebrovascular disease|disorder|accident|event; neurovascular disease;
    $brain infarct|infarction|ischemia; ischemic brain injury|damage; cerebral artery occlusion;
    MCAO; tMCAO; cerebral ischemic; intracranial hemorrhage; large|medium|distal vessel occlusion;
    M1|M2|M3|MCA|ICA|tandem segment? occlusion; branch atheromatous;
    basilar|vertebrobasilar artery? occlusion|insufficiency;
    pontine|thalamic|medullary infarct|infarction; cerebral vasoconstriction;
    spinal cord infarction|ischemia; ischemic spinal cord;
    cerebral embolism|vasculopathy|arteriopathy; Binswanger;
    vascular dementia; multi infarct; vascular cognitive impairment;
    cerebral arteriosclerosis|atherosclerosis
  hints: >
    cerebrovascular; NIHSS; Rankin; penumbra; oxygen glucose deprivation; infarct volume|size|core;
    carotid; cerebral artery|arteries; hemorrhagic transformation; neurointerventional;
    retinal artery occlusion; cerebral|chronic hypoperfusion; superficial siderosis;
    vascular cognitive; thrombectomy; cerebral embolic;
    cerebral arterial|artery? gas|air embolism; white matter lesion|damage; cerebral|CNS vasculitis
  abbreviations: AIS; CVA; LVO
  unless: >
    stroke volume|work|index; heat|sun|swim|swimming|pen|brush|power|two|four|crawl|tennis stroke;
    stroke like; Stroke Scale; Disorders and Stroke; stroke of genius|luck;
    traumatic intracranial|intracerebral|subarachnoid hemorrhage;
    hypoxic ischemic brain injury|damage; CAG CAA; CAA CAG|interruption|repeat|codon;
    common carotid artery? stenosis|occlusion; CADASIL like;
    myocardial infarction and|or? nonfatal|ischemic? stroke;
    stroke and|or? nonfatal? myocardial infarction; MI and|or? nonfatal? stroke;
    heart failure and|or? stroke; stroke and|or? heart failure;
    cardiac|cardiovascular and cerebrovascular event; death and|or? nonfatal|disabling? stroke;
    non fatal stroke; TIA 1; CAA interrupted; aortic aneurysm;
    thrombectomy ... pulmonary|coronary|limb|myocardial|iliofemoral|portal|deep;
    pulmonary|coronary|limb|myocardial|iliofemoral|portal|deep ... thrombectomy
  subspecialties:
    acute-reperfusion:
      within: >
        thrombolysis; thrombolytic; thrombectomy; alteplase; tenecteplase; reteplase; prourokinase;
        endovascular reperfusion|recanalization; reperfusion therapy|treatment; EVT; IVT; rtPA; tPA;
        tissue plasminogen activator; stent retriever; door to needle|groin|puncture;
        large|medium|distal vessel occlusion; first pass; mobile stroke unit; recanalization; basilar artery occlusion;
        endovascular treatment|therapy ... stroke|infarct|infarction|occlusion;
        stroke ... endovascular treatment|therapy
    stroke-prevention:
      within: >
        stroke prevention|recurrence|risk; secondary|primary prevention; recurrent ischemic? stroke;
        prevention|risk of incident? ischemic? stroke; prevent|preventing ... stroke;
        incident stroke; antiplatelet; aspirin; clopidogrel; ticagrelor; cilostazol;
        anticoagulation; anticoagulant; antithrombotic; apixaban; rivaroxaban; edoxaban; dabigatran;
        asundexian; milvexian; warfarin; statin
    tia:
      phrases: >
        transient ischemic attack; minor|nondisabling acute? ischemic? stroke; amaurosis fugax
      abbreviations: TIA
    cardioembolic-stroke:
      phrases: cardioembolic; cryptogenic ischemic? stroke; embolic stroke; ESUS
      within: atrial fibrillation|cardiopathy|appendage; foramen ovale; PFO; cardioembolism
    large-artery-disease:
      phrases: >
        carotid artery? stenosis|endarterectomy|stenting|revascularization|occlusion|dissection|web|disease;
        cervical|vertebral artery dissection|stenosis; moyamoya; large artery atherosclerosis;
        intracranial artery|arterial? atherosclerosis|atherosclerotic|stenosis|dissection;
        extracranial intracranial bypass; transcarotid artery? revascularization
      within: carotid plaque|atherosclerosis; tandem occlusion|lesion
    intracerebral-haemorrhage:
      phrases: >
        intracerebral|cerebral|cerebellar|lobar|intraparenchymal|brain|thalamic|ganglia|pontine hemorrhage|hematoma;
        hemorrhagic stroke; perihematomal
      within: >
        hematoma expansion|evacuation; intraventricular hemorrhage;
        spontaneous intracranial hemorrhage
      abbreviations: ICH
    subarachnoid-haemorrhage:
      phrases: >
        subarachnoid hemorrhage; aSAH; $brain aneurysm|vasospasm; delayed cerebral ischemia;
        unruptured aneurysm; aneurysm of the ... carotid|cerebral|basilar|communicating artery;
        communicating|cerebral|basilar|carotid|cerebellar|vertebral|ophthalmic artery aneurysm;
        flow diverter|diversion|diverting; Woven EndoBridge; pipeline embolization
      hints: aneurysm; coiling; clipping
      abbreviations: SAH
    small-vessel-disease:
      phrases: >
        cerebral small vessel; CSVD; amyloid angiopathy; CADASIL; CARASIL;
        lacunar stroke|infarct|infarction; cerebral microbleed|microangiopathy; leukoaraiosis;
        small subcortical infarct
      hints: >
        small vessel disease; white matter hyperintensity; microbleed; lacune; perivascular space
      abbreviations: CAA; SVD
    venous-thrombosis:
      phrases: >
        cerebral|cortical venous|vein thrombosis; venous|dural|sagittal|cavernous sinus thrombosis;
        sinovenous thrombosis; CVST
      abbreviations: CVT
    vascular-malformations:
      phrases: >
        $brain|spinal arteriovenous|cavernous|vascular malformation; $brain AVM|cavernoma;
        cavernoma; dural arteriovenous fistula|fistulae; carotid cavernous fistula; vein of Galen
      hints: arteriovenous|cavernous malformation

neurocritical:
  journalFields: neurocritical care
  phrases: >
    neurocritical; neurointensive; neuro ICU; neurological|neuroscience intensive care;
    status epilepticus; subarachnoid hemorrhage; delayed cerebral ischemia;
    posterior reversible encephalopathy; severe traumatic brain injury;
    critical illness polyneuropathy|myopathy; ICU acquired weakness
  hints: acute brain injury
  within: critically ill; intensive|critical care; mechanical ventilation; tracheostomy
  unless: >
    Glasgow Coma; idiopathic intracranial hypertension; loss of consciousness;
    home|noninvasive mechanical ventilation
  subspecialties:
    disorders-of-consciousness:
      phrases: >
        disorder of consciousness; coma; comatose; vegetative state; minimally conscious;
        brain death; unresponsive wakefulness; death by neurologic|neurological criteria;
        covert consciousness; cognitive motor dissociation
      hints: consciousness
    cardiac-arrest:
      phrases: >
        neuroprognostication; postanoxic; anoxic brain|encephalopathy|coma;
        targeted temperature management;
        comatose|coma|brain|neurological|neurologic|EEG|hypothermia|neuroprotection ... cardiac arrest;
        cardiac arrest ... coma|brain|neurological|neurologic|EEG; post resuscitation care;
        post cardiac arrest care|syndrome
      within: cardiac arrest
    intracranial-pressure:
      phrases: >
        intracranial pressure|hypertension; $brain edema|herniation;
        decompressive craniectomy|hemicraniectomy; raised|elevated ICP; cerebral perfusion pressure;
        external ventricular drain|drainage; brain tissue oxygen|oxygenation
      hints: cerebral autoregulation; neuromonitoring
    delirium:
      phrases: >
        delirium; septic|hepatic|metabolic|uremic|Wernicke|toxic encephalopathy;
        sepsis associated encephalopathy

neurotrauma:
  unlessTitle: stroke; $brain ischemia
  journalFields: neurotrauma
  phrases: neurotrauma; peripheral? nerve injury; brachial plexus injury|avulsion; skull fracture
  hints: >
    brain injury; nerve regeneration|repair|transection|crush; Glasgow Coma|Outcome; brain damage;
    spinal cord regeneration|repair
  unless: >
    ischemic|hypoxic|anoxic|early|neonatal|perinatal|preterm|reperfusion|induced brain injury;
    spared nerve injury; ischemic spinal cord injury
  subspecialties:
    traumatic-brain-injury:
      phrases: >
        traumatic brain; head|craniocerebral injury|trauma; brain trauma; TBI; mTBI;
        diffuse|traumatic axonal injury; controlled cortical impact; fluid percussion;
        $brain contusion; blast injury|exposure;
        traumatic intracranial|intracerebral|subarachnoid hemorrhage
    concussion:
      phrases: >
        concussion; concussive; postconcussion; postconcussive; subconcussive; mild traumatic brain;
        mTBI; mild TBI; chronic traumatic encephalopathy; head impact
      abbreviations: CTE
    spinal-cord-injury:
      phrases: spinal cord injury|injured|trauma|contusion|transection; injured spinal cord
      hints: tetraplegia
      abbreviations: SCI
    subdural-haematoma:
      phrases: subdural|extradural hematoma|hemorrhage; cSDH; middle meningeal artery embolization
      hints: epidural hematoma

neurorehabilitation:
  journalFields: neurorehabilitation
  phrases: neurorehabilitation; neurological|neuro rehabilitation; constraint induced
  hints: hemiplegia; hemiplegic; hemiparesis; hemiparetic; gait training
  within: >
    rehabilitation; telerehabilitation; physiotherapy;
    physical|occupational|exercise|mirror therapy;
    gait|balance|treadmill|resistance|exercise|aerobic|strength|locomotor training; motor recovery
  unless: >
    primary? progressive nonfluent? aphasia; hemiplegic migraine; alternating hemiplegia;
    heat stroke; stroke volume
  subspecialties:
    stroke-rehabilitation:
      phrases: >
        stroke|poststroke ... rehabilitation|telerehabilitation;
        rehabilitation|telerehabilitation ... stroke|poststroke; stroke recovery; chronic stroke;
        Fugl Meyer; motor|limb|arm|gait|walking recovery|function|training ... stroke
      within: stroke; poststroke
    spasticity:
      phrases: spasticity; intrathecal baclofen
    aphasia-rehabilitation:
      phrases: >
        cognitive rehabilitation; poststroke|stroke|chronic aphasia;
        aphasia therapy|treatment|rehabilitation|recovery; with aphasia;
        spatial|hemispatial|unilateral|visuospatial neglect
      hints: aphasia; cognitive training; speech and? language? therapy
    neurotechnology:
      phrases: >
        brain computer|machine|spine interface; neuroprosthesis; neuroprosthetic;
        functional electrical stimulation
      within: robot; robotic; exoskeleton; virtual reality
