# Topics and their subspecialties. docs/classification.md explains the keys and the phrases.
movement:
  journalFields: movement disorders
  phrases: >
    movement disorder; parkinsonism; parkinsonian; dyskinesia; synucleinopathy; myoclonus;
    akathisia; hemifacial spasm; Lewy body; Wilson disease; restless leg; stiff person;
    brain iron accumulation; brain calcification; neuroleptic malignant
  hints: >
    synuclein; dopaminergic; substantia nigra; nigrostriatal; bradykinesia; basal ganglia;
    extrapyramidal; polyglutamine; polyQ; CAG repeat; Purkinje cell loss|degeneration|death;
    dentatorubral; subthalamic; pallidal
  unless: >
    Wolff Parkinson; ciliary|biliary|scapular dyskinesia; PD 1|L1|L2; PK PD; anti PD;
    eye|limb movement disorder; ataxia telangiectasia mutated; ataxia telangiectasia and Rad3;
    Huntington Beach; ataxia telangiectasia kinase; myoclonus epilepsy
  subspecialties:
    parkinsons-disease:
      phrases: >
        Parkinson; antiparkinsonian; hemiparkinsonian; levodopa; foslevodopa; freezing of gait;
        MPTP; 6 OHDA|hydroxydopamine; opicapone; safinamide; rasagiline; prasinezumab; tavapadon
      hints: LRRK2; UPDRS; Hoehn; PINK1; parkin; L dopa; apomorphine; GBA1
      abbreviations: PD
    atypical-parkinsonism:
      phrases: >
        atypical parkinsonism|parkinsonian; supranuclear palsy; multiple system atrophy;
        corticobasal; Richardson syndrome
      abbreviations: PSP; MSA
    tremor:
      phrases: tremor
    dystonia:
      phrases: >
        dystonia; dystonic; dystonicus; blepharospasm; spasmodic torticollis|dysphonia; writer cramp; Meige
    huntington-chorea:
      phrases: Huntington; chorea; mHTT; hemichorea; hemiballism|hemiballismus; neuroacanthocytosis
      hints: HTT; huntingtin
      abbreviations: HD
    ataxia:
      phrases: >
        ataxia; spinocerebellar; Friedreich; Machado Joseph; FXTAS; ARSACS;
        SCA1|SCA2|SCA3|SCA6|SCA7|SCA8|SCA10|SCA12|SCA17|SCA27B|SCA31|SCA36; omaveloxolone
      hints: >
        ataxic; ataxin; ATXN1|ATXN2|ATXN3|ATXN7; RFC1; cerebellar degeneration|atrophy; frataxin;
        DRPLA; dentatorubropallidoluysian; FGF14
      abbreviations: CANVAS
    tics:
      phrases: Tourette; tic disorder|severity; motor|vocal|phonic tic
      hints: tic
    deep-brain-stimulation:
      hints: deep brain stimulation; thalamotomy; pallidotomy; subthalamic|pallidal nucleus? stimulation
      within: DBS; focused ultrasound

dementia:
  journalFields: dementia and cognition
  phrases: >
    dementia; demented; cognitive|neurocognitive impairment|decline|dysfunction|disorder; tauopathy;
    amnesia; Korsakoff; memory clinic|impairment|disorder|loss; Creutzfeldt;
    corticobasal degeneration; limbic predominant age related; LATE NC|neuropathologic|neuropathological; AIDS|HIV 1? encephalopathy
  hints: >
    cognitive deficit|function|performance|symptom|complaint|outcome|aging|ageing|frailty|reserve|screening|status|impaired;
    cognitively; memory deficit|decline|dysfunction; cognition; brain fog; tau; MMSE; MoCA;
    neuropsychological; neurocognitive; cognitive; memory; argyrophilic grain; APOE; APOE4; amyloid; TREM2; donepezil;
    memantine; cholinesterase inhibitor; neurofibrillary
  unless: >
    AD HIES; amyloid cardiomyopathy|neuropathy|polyneuropathy;
    cognitive behavior|behavioral|therapy|processing|load|interview; memory T|B|cell|CD4|CD8;
    shape|immune|immunological memory; serum amyloid; functional cognitive disorder
  subspecialties:
    alzheimers-disease:
      phrases: >
        Alzheimer; lecanemab; donanemab; aducanumab; gantenerumab; trontinemab;
        posterior cortical atrophy; ADNI; amyloid related imaging; anti amyloid; antiamyloid; 5xFAD;
        APP PS1; 3xTg
      hints: >
        amyloid beta|β|plaque|precursor|pathology|deposition; beta|β amyloid; Abeta; Aβ; Aβ42;
        presenilin; PSEN1; APP; BACE1; secretase; Aβ40; Abeta42; senile plaque
      abbreviations: AD
    mild-cognitive-impairment:
      phrases: >
        mild cognitive impairment; subjective cognitive|memory decline|complaint|impairment; aMCI
      abbreviations: MCI
    frontotemporal-dementia:
      phrases: >
        frontotemporal dementia|lobar|degeneration; fronto temporal dementia|lobar; FTLD; bvFTD;
        semantic dementia; progressive nonfluent? aphasia; logopenic; Pick disease;
        progressive apraxia of speech
      hints: progranulin; GRN|MAPT mutation; C9orf72
      abbreviations: FTD
    lewy-body-dementia:
      phrases: with Lewy body; Lewy body dementia|disease|disorder|variant; Parkinson disease? dementia
      abbreviations: DLB
    vascular-cognitive-impairment:
      phrases: >
        vascular dementia|cognitive; stroke|poststroke dementia|cognitive; multi infarct dementia;
        VCID; Binswanger
      abbreviations: VaD; VCI
    dementia-biomarkers:
      phrases: >
        amyloid|tau PET|positron; tau217; ptau217; tau181; ptau181; florbetapir; flortaucipir;
        centiloid
      within: biomarker; neurofilament light; plasma|serum|blood|CSF GFAP|tau; plasma|CSF p tau
    normal-pressure-hydrocephalus:
      phrases: normal pressure hydrocephalus; iNPH

neuromuscular:
  journalFields: neuromuscular
  phrases: >
    neuromuscular disease|disorder|condition|medicine; myopathy; nerve conduction; neuropathy;
    spastic paraplegia; radiculopathy; muscle disease|disorder;
    peripheral nerve disease|disorder|injury; poliomyelitis; botulism; neuromyotonia
  hints: >
    neuromuscular; electromyography; electrodiagnostic; peripheral nerve; muscle biopsy|weakness;
    neuropathic pain; neuralgia; rhabdomyolysis; Schwann; motor neuron|neurone; TDP 43;
    neuromuscular junction
  unless: >
    optic|auditory|autonomic neuropathy; motor neuronopathy;
    neuromuscular block|blockade|blocking|electrical|training|control|fatigue; atrial myopathy;
    trigeminal|postherpetic|herpetic|glossopharyngeal neuralgia; ALS inhibitor|inhibiting|herbicide;
    BLS and? ALS; ALS provider|ambulance|training|course|algorithm|unit|crew; alpha|α SMA;
    optic|vestibular neuritis
  subspecialties:
    motor-neuron-disease:
      phrases: >
        amyotrophic|primary lateral sclerosis; motor neuron|neurone disease|disorder;
        motoneuron disease; ALSFRS; tofersen; bulbar muscular|muscle atrophy; Kennedy disease;
        progressive muscular atrophy; with ALS; C9ALS; ALS FTD; FTD ALS; Hirayama; spinobulbar
      hints: riluzole; C9orf72; SOD1
      abbreviations: ALS; MND; SBMA
    spinal-muscular-atrophy:
      phrases: spinal muscular atrophy; nusinersen; risdiplam; onasemnogene; SMN1; SMN2
      abbreviations: SMA
    myasthenia:
      phrases: myasthenia; myasthenic; gMG; Lambert Eaton; neuromuscular junction disorder|disease
      hints: acetylcholine receptor antibody; MuSK; thymectomy; efgartigimod
      abbreviations: MG
    immune-neuropathies:
      phrases: >
        Guillain Barre; CIDP; inflammatory demyelinating polyneuropathy|polyradiculoneuropathy;
        polyradiculoneuropathy; multifocal motor neuropathy; Miller Fisher; nodopathy; anti MAG;
        POEMS syndrome;
        inflammatory|autoimmune|immune|vasculitic|paraproteinemic mediated? neuropathy
      abbreviations: GBS
    polyneuropathy:
      phrases: >
        polyneuropathy;
        peripheral|diabetic|sensory|axonal|hereditary|inherited|amyloid|sensorimotor neuropathy;
        neuronopathy; Charcot Marie; CMT1A; small fiber|fibre neuropathy; ATTRv;
        hereditary transthyretin; CIPN
      abbreviations: CMT
    focal-neuropathies:
      phrases: >
        carpal|cubital|tarsal tunnel; Bell palsy; facial nerve? palsy|paralysis; plexopathy;
        neuralgic amyotrophy; Parsonage Turner; mononeuropathy;
        ulnar|median|radial|peroneal|fibular|entrapment|sciatic neuropathy; nerve entrapment;
        meralgia
      hints: brachial plexus
    muscular-dystrophies:
      phrases: >
        muscular|myotonic dystrophy; Duchenne; dystrophinopathy; facioscapulohumeral; FSHD; LGMD;
        Pompe; myotonia; paramyotonia; dysferlinopathy; periodic paralysis; oculopharyngodistal; mdx;
        delandistrogene|eteplirsen|vamorolone|viltolarsen;
        congenital|distal|nemaline|myofibrillar|metabolic|mitochondrial|centronuclear|myotubular|GNE|hereditary myopathy
      hints: dystrophin; DMPK; McArdle; DM2; CUG repeat
      abbreviations: DMD; DM1
    myositis:
      phrases: >
        myositis; dermatomyositis; polymyositis; inflammatory|necrotizing myopathy; antisynthetase

neurogenetics:
  notWith: neuro-oncology
  journalFields: neurogenetics
  phrases: >
    neurogenetic; CADASIL; Charcot Marie; Huntington; spinocerebellar ataxia; Friedreich;
    muscular|myotonic dystrophy; spinal muscular atrophy; Rett; Angelman;
    hereditary|inherited|recessive|dominant cerebellar? ataxia|neuropathy
  within: >
    pathogenic|novel|biallelic|missense|heterozygous|homozygous|novo|truncating|rare|genetic|function variant;
    mutation; exome; genome sequencing|wide; genotype phenotype; genetic; monogenic; hereditary;
    autosomal; polygenic
  subspecialties:
    repeat-expansions:
      phrases: fragile X; FXTAS; neuronal intranuclear inclusion body? disease; NIID; C9orf72; RFC1; NOTCH2NLC
      hints: >
        repeat expansion; CAG|CTG|CGG|GAA|trinucleotide|hexanucleotide repeat; polyglutamine; FMR1
    mitochondrial-disease:
      phrases: >
        MELAS; MERRF; Leigh syndrome; POLG;
        mitochondrial disease|myopathy|encephalomyopathy|encephalopathy; Leber hereditary optic;
        Kearns Sayre
    neurometabolic:
      phrases: >
        leukodystrophy; adrenoleukodystrophy; adrenomyeloneuropathy;
        neurometabolic disease|disorder; Krabbe; Niemann Pick; ceroid lipofuscinosis|lipofuscinoses;
        Batten; gangliosidosis; Wilson|Fabry|Gaucher|Pompe disease; vanishing white matter;
        GLUT1 deficiency; Aicardi Goutieres; cerebrotendinous; polyglucosan; phenylketonuria;
        brain iron accumulation; ALSP; CSF1R related; axonal spheroids and pigmented
      hints: lysosomal storage; inborn error of metabolism
    spastic-paraplegia:
      phrases: hereditary spastic; spastic paraplegia; SPG4|SPG7|SPG11
    neurocutaneous:
      phrases: neurocutaneous; neurofibromatosis; tuberous sclerosis; Sturge Weber; schwannomatosis

child-neurology:
  journalFields: child neurology
  phrases: >
    child|pediatric neurology|neurologist; neuropediatric; Duchenne; Dravet; Lennox Gastaut;
    infantile|epileptic spasm; febrile seizure|convulsion; Tourette
  within: >
    child; children; childhood; pediatric; infant; infantile; infancy; neonatal; neonate; newborn;
    adolescent; toddler; youth; preterm; boy; girl
  unless: >
    neonatal|infant|adolescent|newborn $animals; adverse childhood;
    childhood adversity|trauma|maltreatment|socioeconomic; adult child|children
  subspecialties:
    neonatal-neurology:
      phrases: >
        neonatal|perinatal|preterm seizure|encephalopathy|stroke|brain|asphyxia|hypoxic|hypoxia;
        hypoxic ischemic encephalopathy; periventricular leukomalacia; germinal matrix;
        posthemorrhagic hydrocephalus|ventricular
      within: neonatal; neonate; newborn; preterm
    cerebral-palsy:
      phrases: cerebral palsy; GMFCS
    neurodevelopmental:
      phrases: >
        neurodevelopmental disorder|delay|outcome|impairment|disability|syndrome;
        developmental delay; intellectual disability; autism; autistic; Rett; Angelman;
        microcephaly; lissencephaly; polymicrogyria; malformation of cortical development;
        spina bifida; myelomeningocele; neural tube defect;
        congenital|pediatric|infantile hydrocephalus
      hints: neurodevelopmental; neurodevelopment; ADHD; attention deficit hyperactivity
