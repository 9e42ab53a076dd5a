# Topics and their subspecialties. docs/classification.md explains the keys and the phrases.
epilepsy:
  journalFields: epilepsy
  phrases: >
    epilepsy; epileptic; epileptogenesis; epileptogenic; epileptiform; seizure; epilepsia; ictal;
    postictal; ictogenesis
  hints: >
    convulsion; convulsive; interictal; kindling; pentylenetetrazole|pentylenetetrazol; pilocarpine;
    kainic; ILAE; hippocampal sclerosis; cortical dysplasia; DRPLA; dentatorubral;
    dentatorubropallidoluysian; FAME|BAFME; cortical myoclonic tremor; hypothalamic hamartoma
  abbreviations: TLE; JME
  unless: >
    drug|police|customs|cocaine|heroin|fentanyl|asset seizure; seizure of drug|power|asset|illicit
  subspecialties:
    antiseizure-medication:
      phrases: >
        antiseizure; anti seizure|epileptic; antiepileptic; anticonvulsant; brivaracetam;
        cenobamate; eslicarbazepine; stiripentol; rufinamide
      hints: >
        levetiracetam; lamotrigine; valproate; valproic; carbamazepine; oxcarbazepine; lacosamide;
        perampanel; phenytoin; phenobarbital; zonisamide; vigabatrin; ethosuximide; clobazam;
        ganaxolone; azetukalner
      within: >
        cannabidiol; fenfluramine; topiramate; adjunctive; monotherapy; ASM; midazolam; diazepam
    epilepsy-surgery:
      phrases: >
        epilepsy surgery; epileptogenic zone; seizure onset zone; stereoelectroencephalography;
        stereo EEG|electroencephalography; callosotomy; hemispherotomy; responsive neurostimulation
      within: >
        surgery; surgical; presurgical; resection; resective; lobectomy; hemispherectomy; SEEG;
        amygdalohippocampectomy; laser interstitial|ablation; vagus|vagal nerve stimulation;
        neurostimulation; deep brain stimulation; neuromodulation; thermocoagulation
    status-epilepticus:
      phrases: status epilepticus; epilepsia partialis; febrile infection related epilepsy
      abbreviations: NORSE
    genetic-epilepsies:
      phrases: >
        epileptic encephalopathy; Dravet; Lennox Gastaut; infantile|epileptic spasm; West syndrome;
        Lafora; Unverricht; genetic|monogenic|familial ... epilepsy;
        progressive myoclonus|myoclonic epilepsy; CDKL5
      within: >
        SCN1A; SCN2A; SCN8A; KCNQ2; KCNT1; STXBP1; PCDH19; SYNGAP1; DEPDC5; pathogenic variant;
        mutation; exome; genetic
    eeg-seizure-detection:
      phrases: seizure detection|prediction|forecasting
      within: >
        EEG; electroencephalography; electroencephalogram; electroencephalographic;
        magnetoencephalography; wearable; high frequency oscillation
    epilepsy-pregnancy:
      within: >
        pregnancy; pregnant; prenatal; in utero; teratogenic; teratogenicity; breastfeeding;
        childbearing
    sudep:
      phrases: SUDEP; sudden unexpected death in epilepsy
      within: mortality|death ... epilepsy; epilepsy ... mortality

headache:
  journalFields: headache
  phrases: headache; cephalalgia; cephalgia
  hints: >
    CGRP; calcitonin gene related peptide; trigeminovascular; spreading depression|depolarization;
    occipital nerve; ICHD
  subspecialties:
    migraine:
      phrases: >
        migraine; migraineur; migrainous; antimigraine; erenumab; fremanezumab; galcanezumab;
        eptinezumab; gepant; rimegepant; atogepant; ubrogepant; zavegepant; lasmiditan; triptan;
        sumatriptan
    cluster-headache:
      phrases: >
        cluster headache; trigeminal autonomic cephalalgia; hemicrania; SUNCT;
        short lasting unilateral neuralgiform
    tension-type-headache:
      phrases: tension type? headache
    secondary-headache:
      phrases: >
        medication overuse;
        secondary|posttraumatic|traumatic|cervicogenic|thunderclap|puncture headache;
        headache attributed; giant cell arteritis; temporal arteritis
    csf-pressure:
      phrases: >
        idiopathic|benign intracranial hypertension; pseudotumor cerebri; intracranial hypotension;
        CSF|fluid venous fistula; spinal CSF leak; spinal cerebrospinal fluid leak
      abbreviations: IIH
    trigeminal-neuralgia:
      phrases: trigeminal|glossopharyngeal|occipital neuralgia; facial pain
      hints: orofacial pain; microvascular decompression

sleep:
  journalFields: sleep
  phrases: sleep; polysomnography; polysomnographic
  hints: >
    sleepiness; actigraphy; circadian; NREM; somnolence; dream; chronotype; wakefulness; nap;
    napping; sleeping; bruxism; hypnotic; melatonin; nightmare; snoring
  unless: sleep deprived EEG; sleeping sickness|beauty
  subspecialties:
    narcolepsy:
      phrases: >
        narcolepsy; narcoleptic; cataplexy; hypersomnia; hypersomnolence; Kleine Levin;
        excessive daytime sleepiness
    parasomnias:
      phrases: >
        sleep behavior|behavioral disorder; parasomnia; sleepwalking; iRBD; sleep|night terror;
        nightmare disorder; sleep without atonia
    restless-legs:
      phrases: restless leg; Willis Ekbom; periodic limb|leg movement
      abbreviations: RLS
    sleep-apnoea:
      phrases: >
        sleep apnea; sleep disordered breathing; apnea hypopnea; OSAS; OSAHS; hypoglossal nerve stimulation;
        central|obesity hypoventilation; Ondine
      within: CPAP; positive airway pressure
      abbreviations: OSA
    insomnia:
      phrases: insomnia; circadian rhythm sleep; delayed sleep; shift work disorder
      within: sleeplessness; difficulty falling|initiating|maintaining asleep|sleep; sleeping pill

neuro-ophthalmology-otology:
  unless: vestibular schwannoma
  journalFields: neuro-ophthalmology and neuro-otology
  phrases: >
    neuro ophthalmology|ophthalmic|ophthalmologic|ophthalmological|otology|otological; neurotology
  subspecialties:
    optic-neuropathies:
      phrases: >
        optic neuritis|neuropathy|atrophy; papilledema; NAION; LHON; hemianopia; hemianopsia;
        visual snow; idiopathic intracranial hypertension; cerebral|cortical visual impairment;
        optic disc edema|swelling|drusen
      hints: optic nerve|chiasm; visual field|pathway; retinal nerve fiber|fibre
    eye-movements:
      phrases: >
        nystagmus; diplopia; ophthalmoplegia; opsoclonus; gaze palsy; skew deviation;
        Horner syndrome; oculomotor|abducens|trochlear|third|fourth|sixth cranial? nerve palsy
      hints: saccade; saccadic; eye movement; oculomotor; ocular motor
    vertigo:
      phrases: >
        vertigo; dizziness; BPPV; Meniere; vestibulopathy; head impulse; endolymphatic hydrops;
        vestibulo ocular;
        vestibular migraine|neuritis|syndrome|disorder|hypofunction|loss|dysfunction|rehabilitation|function|evoked
      hints: vestibular; semicircular canal; pulsatile tinnitus

autonomic:
  journalFields: autonomic
  phrases: >
    dysautonomia;
    autonomic dysfunction|disorder|symptom|impairment|dysreflexia|nervous|function|testing
  hints: >
    autonomic; baroreflex; sudomotor; heart rate variability; neurogenic bladder; sympathetic nerve
  unless: trigeminal|cranial autonomic symptom?
  subspecialties:
    orthostatic-intolerance:
      phrases: postural orthostatic? tachycardia; orthostatic intolerance; syncope; vasovagal
      abbreviations: POTS
    autonomic-failure:
      phrases: >
        autonomic failure|neuropathy|ganglionopathy; orthostatic|postural hypotension;
        multiple system atrophy

functional:
  phrases: >
    functional neurological|neurologic disorder|symptom; conversion disorder;
    functional cognitive disorder; persistent postural perceptual dizziness;
    dissociative neurological
  abbreviations: FND
  subspecialties:
    functional-seizures:
      phrases: >
        functional|dissociative|psychogenic|nonepileptic seizure; non epileptic seizure|attack;
        PNES; pseudoseizure
    functional-movement:
      phrases: >
        functional|psychogenic movement|motor|gait|vestibular disorder;
        functional|psychogenic tremor|dystonia|tic|parkinsonism|myoclonus;
        functional limb? weakness|paralysis; functional motor symptom

neuropathic-pain:
  unlessTitle: walking|locomotion|paralysis|hemiparesis
  phrases: >
    neuropathic pain; neuralgia; phantom limb; central post? poststroke|stroke pain;
    deafferentation pain; erythromelalgia
  hints: >
    allodynia; hyperalgesia; chronic constriction injury; spared nerve injury; nerve ligation;
    pregabalin
  subspecialties:
    painful-neuropathy:
      phrases: >
        painful ... neuropathy|polyneuropathy; small fiber|fibre neuropathy|pathology; postherpetic;
        post herpetic; diabetic peripheral? neuropathic pain
    crps:
      phrases: complex regional pain; CRPS; reflex sympathetic dystrophy
    pain-neuromodulation:
      hints: spinal cord stimulation|stimulator; dorsal root ganglion stimulation
      within: neuromodulation; nerve|magnetic|cortex|current stimulation; pulsed radiofrequency
