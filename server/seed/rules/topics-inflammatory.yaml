# Topics and their subspecialties. docs/classification.md explains the keys and the phrases.
ms-neuroimmunology:
  journalFields: multiple sclerosis and neuroimmunology
  phrases: >
    neuroimmunology; neuroimmunological; demyelinating disease|disorder|syndrome|event;
    optic neuritis; Guillain Barre; CIDP; myasthenia gravis; Lambert Eaton;
    inflammatory demyelinating; autoimmune neurological|neurologic|neurology|nodopathy|neuropathy;
    Bickerstaff; Miller Fisher; CNS autoimmunity|autoimmune
  hints: >
    demyelination; demyelinating; remyelination; oligoclonal; cuprizone;
    neuronal|neural antibody|autoantibody; ganglioside antibody; neuroinflammatory disease|disorder
  unless: >
    LC|GC|HPLC|UPLC|UHPLC|ICP|ESI|TOF|MALDI|CE|tandem|MS MS;
    MS MS|spectra|analysis|based|Excel|Word|Access; # MS
  subspecialties:
    multiple-sclerosis:
      phrases: >
        multiple sclerosis; $msDrugs; RRMS; pwMS; clinically|radiologically isolated syndrome;
        relapsing|remitting|progressive|onset MS; autoimmune|allergic encephalomyelitis;
        McDonald criteria; paramagnetic rim; slowly expanding lesion; central vein sign
      hints: EDSS; expanded disability status; relapsing remitting
      abbreviations: MS; EAE
    ms-therapy:
      phrases: $msDrugs
      hints: >
        fingolimod; dimethyl fumarate; interferon beta|β; ofatumumab; alemtuzumab; cladribine;
        ozanimod; fenebrutinib
      within: >
        disease modifying; DMT; high efficacy; anti CD20 ... multiple|MS;
        stem cell transplantation ... multiple|MS; rituximab ... multiple|MS
    progressive-ms:
      phrases: >
        progressive multiple sclerosis; progressive MS; PPMS; SPMS;
        progression independent of relapse
    nmosd-mogad:
      phrases: >
        neuromyelitis; NMOSD; MOGAD; myelin oligodendrocyte glycoprotein antibody|IgG|associated;
        MOG antibody|IgG|associated; AQP4 IgG|antibody; aquaporin 4 antibody|IgG; satralizumab;
        Devic
      abbreviations: NMO
    autoimmune-encephalitis:
      phrases: >
        autoimmune|limbic|paraneoplastic|NMDAR|LGI1|CASPR2|antibody|mediated encephalitis;
        NMDA|aspartate receptor antibody? encephalitis; anti|antibody ... encephalitis; LGI1;
        CASPR2; IgLON5; GAD65 antibody; stiff person; opsoclonus myoclonus;
        paraneoplastic neurological|neurologic|cerebellar; autoimmune epilepsy|ataxia|cerebellar;
        Hashimoto encephalopathy; Morvan
      hints: paraneoplastic
    cns-inflammation:
      phrases: >
        neurosarcoidosis; CNS|cerebral vasculitis; nervous system vasculitis; primary angiitis;
        disseminated encephalomyelitis; ADEM; transverse myelitis; Susac; neuro Behcet;
        CLIPPERS syndrome; GFAP|protein astrocytopathy; hypertrophic pachymeningitis;
        neuropsychiatric systemic? lupus; Rasmussen encephalitis;
        neurological|neurologic immune related

neuro-infectious:
  journalFields: neuro-infectious disease
  phrases: >
    neuroinfection; neuroinfectious; CNS|intracranial|brain|system infection; encephalitis;
    meningoencephalitis; tetanus; botulism; rabies
  hints: >
    neurotropic; neuroinvasive; neuroinvasion; Zika; encephalomyelitis; myelitis; leprosy;
    neuro COVID; neurocovid; brain|CNS|neurological|encephalopathy ... HIV|AIDS;
    HIV|AIDS ... brain|CNS|neurological|neurologic|encephalopathy;
    neurological|neurologic ... virus|infection
  unless: >
    autoimmune|limbic|paraneoplastic|NMDAR|LGI1|CASPR2|antibody|receptor|mediated|Rasmussen|Bickerstaff|seronegative encephalitis;
    anti|antibody ... encephalitis; myalgic|autoimmune|allergic|disseminated encephalomyelitis;
    transverse|extensive|autoimmune myelitis; prion like; tetanus toxoid|toxin|diphtheria; diphtheria and? tetanus;
    carcinomatous|neoplastic meningitis; immune|hematopoietic system infection
  subspecialties:
    meningitis:
      phrases: >
        meningitis; $brain abscess; neuroborreliosis; neurosyphilis; ventriculitis;
        subdural empyema; tuberculoma; neurobrucellosis; neurolisteriosis; CNS|system tuberculosis;
        abscess of|in the $brain; intramedullary|cord abscess; neurotuberculosis
      hints: epidural abscess; spondylodiscitis; spinal tuberculosis
    viral-encephalitis:
      phrases: >
        viral|virus|herpes|simplex|herpetic|Japanese|borne|equine|zoster|HSV|infectious encephalitis;
        West Nile; poliomyelitis; postpolio|postpoliomyelitis; post polio;
        acute flaccid myelitis|paralysis; panencephalitis;
        tropical spastic; HTLV 1|I associated myelopathy
      within: >
        herpes; herpesvirus; HSV; zoster; enterovirus; arbovirus; flavivirus; alphavirus; Zika; rabies;
        measles; dengue; chikungunya; Nipah; cytomegalovirus; viral encephalomyelitis|meningitis
    hiv-opportunistic:
      phrases: >
        progressive multifocal leukoencephalopathy; HIV 1? associated neurocognitive|dementia;
        neuroHIV; neuroAIDS; cryptococcal meningitis|meningoencephalitis;
        cerebral toxoplasmosis|aspergillosis; AIDS|HIV 1? dementia|encephalopathy|encephalitis;
        $brain|rhinocerebral phaeohyphomycosis|mucormycosis|nocardiosis|cryptococcosis|candidiasis|histoplasmosis;
        $brain|system fungal infection; vacuolar myelopathy
      hints: JC virus|polyomavirus
      within: HIV
      abbreviations: PML
    prion-disease:
      phrases: >
        prion disease|disorder|infection|strain; Creutzfeldt; sCJD; CJD; Gerstmann Straussler;
        fatal familial insomnia; spongiform; Creutzfeld Jakob|Jacob; scrapie; kuru; antiprion
      hints: prion; PRNP; PrP; PrPSc; PrPC; Creutzfeld; RT QuIC
    parasitic-infections:
      phrases: >
        neurocysticercosis; cerebral malaria|toxoplasmosis|schistosomiasis; neuroschistosomiasis;
        sleeping sickness; amoebic|amebic encephalitis|meningoencephalitis; eosinophilic meningitis

neuro-oncology:
  journalFields: neuro-oncology
  phrases: >
    neuro oncology|oncological|oncologic; neurooncology; $brain $tumour; nervous system $tumour;
    spinal cord $tumour;
    intramedullary|intradural|pineal|glioneuronal|neuroepithelial|fossa $tumour; ependymoma;
    hemangioblastoma; ganglioglioma; intracranial germinoma|germ; subependymoma; gangliocytoma;
    neurocytoma; choroid plexus papilloma|carcinoma|tumour; pineoblastoma; embryonal tumour with;
    $brain|intramedullary|intradural|pineal|oblongata teratoma|dermoid|epidermoid|lipoma|sarcoma;
    brain stem $tumour; meningioangiomatosis
  hints: >
    temozolomide; awake craniotomy; stereotactic radiosurgery; IDH mutant|wildtype; MGMT;
    gross total resection; tumour ... brain|intracranial|cerebral|craniotomy;
    cranial irradiation|radiotherapy
  unless: Morton neuroma; brain tumour necrosis; C6 glioma
  subspecialties:
    glioma:
      phrases: >
        glioma; glioblastoma; astrocytoma; oligodendroglioma; gliosarcoma; vorasidenib;
        xanthoastrocytoma
      abbreviations: GBM
    brain-metastases:
      phrases: >
        $brain|leptomeningeal|system metastasis|metastases|metastatic;
        leptomeningeal disease|carcinomatosis; carcinomatous|neoplastic meningitis;
        whole brain radiotherapy|radiation
    meningioma-skull-base:
      phrases: >
        meningioma; schwannoma; acoustic neuroma;
        pituitary neuroendocrine? adenoma|tumour|macroadenoma; craniopharyngioma; prolactinoma;
        nerve sheath tumour; neurofibroma; skull base $tumour|chordoma; neurofibromatosis; PitNET
    cns-lymphoma:
      phrases: $brain|system lymphoma; PCNSL
    paediatric-brain-tumours:
      phrases: >
        medulloblastoma; intrinsic pontine glioma; DIPG; diffuse midline glioma; teratoid rhabdoid
      within: pediatric; children; childhood

spine:
  journalFields: spine
  phrases: >
    spinal cord injury|disease|disorder|tumour|infarction|lesion;
    spine|spinal surgery|fusion|deformity|metastasis|metastases; myelitis; laminectomy;
    laminoplasty; interbody fusion; spina bifida; tethered cord; spinal dural arteriovenous
  hints: >
    spinal cord; cervical|lumbar|thoracic spine; low back pain; intervertebral; Chiari; pedicle screw;
    scoliosis; kyphosis; spinal|vertebral instrumentation|fracture|canal|fixation
  subspecialties:
    myelopathy:
      phrases: >
        myelopathy; spinal? cord compression; syringomyelia; subacute combined degeneration;
        posterior longitudinal ligament
    radiculopathy:
      phrases: >
        radiculopathy; radicular pain|syndrome; sciatica; disc|disk herniation|degeneration;
        herniated lumbar? disc|disk; discectomy; microdiscectomy;
        spinal|lumbar|foraminal canal? stenosis; cauda equina; spondylolisthesis;
        neurogenic claudication
