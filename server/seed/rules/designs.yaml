# In order of precedence: the first design whose type, title wording or heading fits is taken.
# docs/classification.md explains the keys. Types in lower case are Europe PMC's own.
editorial:
  types: Editorial; Comment; News; Interview; editorial; article-commentary; reply; news
  title: >
    ^ reply; ^ in reply|response; ^ author|reader reply|response;
    ^ response to ... letter|comment|commentary|al|correspondence;
    ^ response|letter by ... regarding; letter to the? editor; ^ letter; ^ re .;
    ^ comment|commentary .; ^ comment|commentary on|to|regarding;
    ^ a|invited|editorial|expert comment|commentary; ^ editorial; ^ editor note; ^ correspondence;
    ^ viewpoint .; author reply .; ^ matters arising; ^ concerns regarding; ^ response to .;
    ^ response to ... et al; commentary on

protocol:
  certain: this is a|the protocol for a Cochrane; protocol for a Cochrane review
  firm: >
    $people will be ... randomized|randomly; primary outcome|endpoint will be;
    ethics and dissemination; will be randomly assigned|allocated; will be randomized to|into|in|#;
    will be systematically? searched; we will systematically? search
  types: Clinical Trial Protocol
  title: >
    study|trial|research|review protocol;
    protocol for|of a|an|the? ... $study|review|RCT|analysis|cohort|evaluation; ^ protocol .;
    ^ a protocol .; ^ protocol for|of a|an; ^ a protocol for|of a|an;
    rationale and study|trial? design|protocol|methods|methodology;
    design and rationale|methods|methodology|protocol; rationale design; statistical analysis plan;
    ^ study|trial design .; protocol paper|update; protocol and rationale|design;
    design of a|the ... trial .; protocol for|of ... $study!; study|trial # protocol;
    ^ study? rationale ... design; ^ design and? of the ... study! .; ^ $study ... protocol .;
    protocol for|of ... systematic|scoping review; randomized protocol .;
    design and baseline characteristics; ^ protocol for|of|to|and; protocol $study|article|paper .;
    ^ $study|cohort|RCT protocol; RCT protocol
  hints: >
    ^ a|an ... protocol for|to|combining|using|developing; ^ protocol in|on;
    development|proposal|design|optimization|description of|for ... protocol;
    standardized|standard|optimized|simplified|simple|efficient|robust|detailed|basic|practical|proposed protocol;
    and protocol for|to; ^ a|an ... protocol .; protocol for|of ... extraction|isolation|purification|detection|generation|sequencing|testing;
    extraction|isolation|purification|dissociation|enrichment|staining|testing protocol; standardizing protocol
  abstract: >
    $people will be ... randomized|randomly|recruited|enrolled|allocated|assigned|included|followed;
    we will recruit|enrol|enroll|conduct|randomize|include|search;
    primary outcome|endpoint|end measure|point? will be; ethics and dissemination;
    this|the study|trial? protocol describe|outline|present|detail; $report the protocol|rationale;
    this $study|review will
  unless: per protocol
  unlessTitle: >
    evaluation|impact|effect|effectiveness|efficacy|outcome|result|comparison|adherence|implementation of|to|with ... protocol

guideline:
  firm: >
    this|these clinical? practice? guideline;
    aim|aimed|objective|purpose ... develop|provide|update ... guideline;
    we developed ... guideline|recommendation
  types: >
    Practice Guideline; Guideline; Consensus Development Conference;
    Consensus Development Conference, NIH; Consensus Statement
  title: >
    consensus|position|scientific|policy statement; position paper;
    consensus paper|document|recommendation|guideline|guidance|criteria|definition|report|conference;
    expert|international|national|European consensus; practice advisory|parameter;
    guideline update|summary; report of the ... consortium|task|committee|workgroup|work|working;
    consensus|international working group report; $society diagnostic? criteria .; ^ guideline for|on|from|of;
    ^ $nation guideline for|on; guideline of|from|by ... $society;
    clinical|practice|practical|management|treatment|national|international|revised|updated|based guideline for|on|from|by|of|management;
    clinical|practice|treatment|national|international|based|consensus guideline .;
    clinical practice update; clinical guidance .; $society ... guideline|guidance for|on; $society ... guideline .;
    $society ... recommendation for|on; ^ # ... guideline for|on; ^ recommendation from;
    expert|practice|updated|based recommendation; recommendation statement;
    recommendation from|of|by ... $society; appropriate use recommendation|criteria; consensus on;
    ^ $society ... recommendation .; $society ... guideline #;
    ^ revised|updated|proposed diagnostic? criteria for|and|of; # revision of the ... criteria;
    recommendation for|on ... diagnosis|management|treatment|prevention|use
  abstract: >
    this|these clinical? practice? guideline|statement; Delphi; consensus was reached|achieved;
    writing group|committee; task force; expert|consensus|multidisciplinary panel;
    panel of ... expert; recommendation were developed|formulated|graded|made;
    good practice statement|point
  unlessTitle: >
    perspective|commentary|comment|reflection|view|viewpoint|look|focus|thoughts on|at ... $guidelines;
    lesson|highlight|takeaway|message|insight|change|new|evidence from|of|in ... $guidelines;
    implication|evolution|survey|critique|appraisal|comparison|overview|synopsis|interpretation|review of ... $guidelines;
    ^ navigating|interpreting|understanding|translating|comparing|implementing|applying|beyond ... $guidelines;
    quality of evidence in; state of the art on ... $guidelines; ^ a guide for|to; ^ what ... know|new|changed|mean;
    ^ key takeaway|change|message; ^ a comparative|critical analysis|review|appraisal; guideline commentary;
    analysis informing; ^ implication|lesson for|from
  unless: >
    adherence|compliance|concordance|implementation|impact|validation|appraisal|quality|comparison|awareness|application|evaluation|review|performance|analysis|accuracy|effect|use|version|according to|with|of|on ... guideline|recommendation|criteria|definition|statement|consensus;
    applying|implementing|using|following|after|before|no ... guideline|recommendation|criteria|consensus;
    quality|strength|level of evidence|recommendation in ... guideline

meta-analysis:
  firm: >
    conducting|performing a meta $analysis; included|eligible in|for the|this? meta $analysis;
    and a meta $analysis of; individual patient|participant data ... meta $analysis;
    we $did ... meta $analysis; meta $analysis was|were $did; random|fixed effect meta $analysis;
    using|with a? random|fixed effect model ... pool|pooled; pooled RR|OR|HR|odds|risk|prevalence;
    we pooled ... study|trial|result|data; RR|MD|SMD ... CI ... study|trial|participant
  types: Meta-Analysis; Network Meta-Analysis
  title: meta $analysis|analytic|regression; metaanalysis; metanalysis; mega analysis of ... trial
  abstract: >
    this|we|our ... meta $analysis; meta $analysis was|were; random|fixed effect meta|model;
    pooled prevalence|effect|odds|risk|sensitivity|proportion|incidence|mean|OR|RR;
    I2|heterogeneity #; we pooled ... risk|odds|estimate|effect; standardized mean difference;
    RR|MD|SMD ... trial|study|participant
  unlessTitle: genome wide association; GWAS; Mendelian randomization
  unless: >
    genome wide association? study? meta analysis; GWAS meta analysis; meta analysis of genome wide;
    without meta analysis; genome wide ... meta analysis; meta analysis was not;
    would have ... meta analysis; preclude|precluded|unable|prevented ... meta analysis;
    trial! and|with a|an? updated? meta analysis;
    trial! and|with a|an? updated? systematic review and meta analysis

systematic-review:
  journalFields: evidence synthesis
  certain: >
    standard Cochrane; procedure expected by the? Cochrane; ^ search methods .;
    a systematic literature? review was|were $did; paper|article|study systematically review
  unless: trial! and|with a|an? updated? systematic review; in|for systematic reviews
  firm: >
    PRISMA; PROSPERO; systematically searched; we $did a systematic|scoping review;
    this systematic|scoping review; selection criteria .;
    systematic literature? search was|of|in; systematically review|reviewed the|all|published;
    eligible study were|included; $count study|article|publication|paper were included|eligible|selected;
    search ... $databases ... $databases ... $databases; searched ... $databases ... $databases ... $databases;
    study ... met the|our? inclusion|eligibility criteria;
    searched the Cochrane ... register; two review author independently;
    $count article|publication|study|trial met|fulfilled the|our? inclusion|eligibility criteria
  types: Systematic Review; Scoping Review; systematic-review
  yieldsTo: protocol; guideline; meta-analysis
  title: >
    systematic ... review; scoping|umbrella|Cochrane|rapid literature? review; systematic overview;
    systemic review; qualitative evidence synthesis; meta synthesis|ethnography
  abstract: >
    this|we|our ... systematic|scoping literature? review; systematically searched|reviewed;
    systematic literature? search; PRISMA; PROSPERO; searched ... PubMed|MEDLINE|Embase|Cochrane;
    PubMed|MEDLINE|Embase|Cochrane ... searched; study|article met ... inclusion|eligibility;
    study|article|trial were included; selection criteria .; search method|strategy .;
    data sources .; database were|was searched; risk of bias; literature search

trial-secondary-analysis:
  unless: >
    without post hoc; post hoc test|comparison; pooled analysis of ... cohort|observational;
    genome wide ... analysis; with|and|plus|by a|an|its? open label extension;
    with|and|plus a|an? extension $study|phase
  title: >
    post hoc; posthoc;
    secondary|subgroup|exploratory|prespecified|ancillary|mediation|pooled|integrated data? $analysis;
    subanalysis; substudy; sub study|analysis; open label extension; extension $study|phase;
    $analysis of|from the|a|an|$few ... trial|RCT; insight|data|lesson|evidence from ... trial;
    term follow up of ... trial; ancillary study; economic evaluation ... trial;
    cost effectiveness|utility ... trial; alongside|within a|an|the ... trial!
  firm: >
    this is|was? a|an? ... post hoc $analysis|study; this is|was? a? posthoc;
    we $did a|an? post hoc $analysis of|using ... trial; post hoc $analysis of ... trial;
    ^ a? post hoc $analysis of data; this is|was? a? prespecified? substudy|subanalysis;
    this is|was? a|an? prespecified|preplanned|planned|exploratory? secondary|subgroup|pooled|ancillary $analysis|study;
    secondary data? $analysis of|using ... trial|RCT|randomized|data; this open label extension;
    this is|was? a|an? prespecified|preplanned? exploratory $analysis of;
    using data from ... a randomized $study!; data were combined|pooled from $few ... randomized;
    data from $count phase $phases $study ... were pooled|used|analyzed|combined
  abstract: >
    data|results from the ... trial! were used|analyzed; we ... post hoc $analysis; we ... secondary $analysis;
    data|sample from ... randomized|phase ... trial; data were pooled|drawn|derived from ... trial;
    we used|analyzed|pooled ... data from ... trial; as part of a|an ... randomized;
    in the context of a|an ... randomized;
    participating|participated|embedded|nested in|within a|an|the ... randomized ... trial;
    follow up of a|an|the ... randomized

rct:
  firm: >
    $people were randomized|randomly; were then|prospectively? randomly assigned|allocated|allotted|divided|separated|placed;
    we randomly assigned|allocated; we randomized; underwent randomization; block randomized;
    divided|assigned|allocated randomly; $few randomized group; were randomized to|into|in|#;
    this was|is? a|an? ... randomized ... $study!; we $did a|an ... randomized;
    a|an ... randomized ... $study|design! was $did|used; $study randomized $count;
    ^ a? prospective? randomized ... $study! .; in a ... randomized $study! of|in $count;
    in a randomized ... design|manner|fashion;
    randomized controlled|cross|crossover|group ... design; randomized ... assignment|allocation to;
    in this ... randomized ... $study!; in a randomized controlled|clinical? trial! with|involving $count
  types: Randomized Controlled Trial; Equivalence Trial; Pragmatic Clinical Trial
  yieldsTo: protocol; trial-secondary-analysis
  title: >
    randomized ... $study|comparison|pilot|experiment|investigation!; RCT!;
    placebo|sham controlled ... trial!; double blind ... trial!;
    trial! with randomized|random allocation|assignment; ^ $few ... randomized ... trial of
  abstract: >
    $people ... randomized|randomly; were|was randomized; randomly assigned|allocated|divided;
    underwent randomization; we randomized; this|we ... randomized ... $study!;
    a randomized ... $study! was;
    randomized ... double|single|open|placebo|sham|parallel|crossover|assessor;
    double blind ... randomized|placebo|crossover; 1 1 ratio; intention|intent to treat;
    we ... assigned ... $people; randomization; random allocation|assignment|order;
    placebo|sham controlled; or matching|matched? placebo; randomized ... trial!;
    receive ... placebo; compared|relative to|with placebo; randomly applied|administered;
    in random|randomized order
  unlessTitle: systematic review; in vitro study
  unless: >
    non|not|quasi|mendelian randomized|randomization;
    randomly selected|sampled|chosen|split|recruited;
    $people ... randomly selected|sampled|chosen|split|recruited;
    emulating|emulation|emulated of? a|an|the? randomized;
    future|further|larger|previous|prior|recent|published|definitive|no|supporting prospective|large|multicenter|multicentre|controlled? randomized;
    need|lack|absence for|of ... randomized; warrant|warranting|support|justify a|an ... randomized;
    randomized ... is|are needed|warranted|required|lacking; $animals ... randomized|randomly;
    randomized complete? block design;
    will be ... randomized|randomly; $study ... in ... $animals; call|why ... randomized ... $study;
    basis|rationale for ... randomized ... $study; non|not|quasi randomized ... $study|design;
    need for a|an|larger? randomized ... $study;
    previous|prior|earlier|additional|future randomized ... $study;
    warranted|needed|required|confirmed in|by a|an? ... randomized ... $study

non-randomised-trial:
  firm: >
    this was|is? a|an? ... phase $phases; we $did a|an ... phase $phases;
    phase $phases ... $study! was $did; single arm|group ... $study!; open label ... $study!;
    first in human ... $study!; nonrandomized ... trial!; non randomized ... trial!;
    $people ... in a|this phase $phases ... $study!; in this ... phase $phases ... $study!
  types: >
    Controlled Clinical Trial; Clinical Trial; Adaptive Clinical Trial; Clinical Trial, Phase I;
    Clinical Trial, Phase II; Clinical Trial, Phase III; Clinical Trial, Phase IV
  yieldsTo: protocol; trial-secondary-analysis; rct
  hints: phase $phases ... $study!; open label ... $study!; feasibility|pilot trial!
  title: >
    phase 1|I|1a|1b|Ia|Ib ... $study!; first in human ... $study!; single arm ... $study;
    nonrandomized ... $study; non randomized ... $study; quasi experimental
  abstract: >
    single arm|group; open label; nonrandomized; non randomized; quasi experimental;
    dose escalation; first in human; uncontrolled $study|pilot; pilot|feasibility $study!;
    pre and? post intervention|treatment

case-report:
  firm: >
    we here|herein? $report a|an|the|one rare|unusual|unique|first? case! of; case presentation .;
    a # year old $person! presented|was|with|who
  types: Case Reports; case-report
  title: >
    case report|series;
    ^ a|an|first rare|unusual|atypical|unique|fatal|new|novel|challenging|rare? case of|with;
    $few rare? case of|with; in a|an ... $person! with;
    report of a|one|$few ... case|patient|family; ^ $few case of; ^ a case study .;
    illustrative case; year|month old ... $person; teaching video? neuroimage; clinical reasoning .;
    pearls oy; case illustration|presentation; in a|an ... $person! .
  abstract: >
    year|month|day|week old ... $person;
    we here|herein? $report ... case|patient|woman|man|boy|girl|sibling;
    case presentation|report|description|summary; this case; in his|her;
    he|she was|had|presented|developed|underwent; our patient; $count year old;
    we $report a|an|$few ... with|who; the patient! was|had|presented|developed|underwent; proband!;
    first reported? case; a|one|two|three case ... is|are reported|described|presented;
    author $report a|an|the|two|three ... case

narrative-review:
  firm: >
    this narrative|mini|brief? review|seminar; purpose of review; we review the|recent|current;
    present|provide a|an focused|brief|concise|narrative review
  types: Review; review-article
  yieldsTo: protocol; guideline; meta-analysis; systematic-review; case-report
  title: >
    narrative|integrative|comprehensive|critical|mini|brief|updated|literature|clinical|focused review;
    ^ a|an? review|overview .; ^ a|an review|overview of; trials update; ^ an? update on;
    state of the art review; minireview; literature overview; ^ a tutorial|primer;
    ^ FDA|EMA approval? review|summary
  abstract: >
    this|present|current narrative|mini|brief|short? review|chapter|overview|perspective|seminar;
    we review|summarize|discuss|outline|highlight; purpose of review; recent findings .;
    this article|paper review|discuss|summarize|provide|highlight;
    is|are reviewed|discussed|summarized; recent advance|progress|development;
    this|the article|paper|essay|chapter examine|explore|outline|argue|consider|focus|address;
    we argue|survey; overview of; current knowledge|understanding|concept|state
  unless: retrospective ... review; chart|record review; this ... retrospective review; we reviewed

preclinical:
  firm: $animals were|underwent|received; extracted human? teeth|molar|premolar; an in vitro study
  title: $animals; in vitro; animal model
  abstract: >
    $animals; in vitro; cell line|culture; cultured; knockout; transgenic; organoid; iPSC;
    Wistar; Sprague; stem cell; neuronal|cell model; C57BL; primate|baboon; cat; knockdown
  unless: chicken pox; Trojan horse; dog|rat|monkey|animal bite|attack|ownership|owner|assisted; therapy|service|assistance dog
  headings: >
    Disease Models, Animal; Drug Evaluation, Preclinical; In Vitro Techniques; Cells, Cultured

diagnostic-accuracy:
  title: diagnostic test? accuracy|performance|value|utility; sensitivity and specificity
  abstract: diagnostic accuracy|performance; sensitivity ... specificity; reference standard
  headings: Sensitivity and Specificity; ROC Curve; Predictive Value of Tests

case-control:
  title: case control|controlled
  abstract: >
    case control|controlled; case and ... matched control; $people ... $count ... control;
    matched healthy? control
  unless: previous|prior|earlier|few|several ... case control
  headings: Case-Control Studies

cohort:
  title: >
    cohort $study|analysis;
    prospective|retrospective|longitudinal|nationwide|based|multicenter|multicentre|observational cohort;
    longitudinal ... study; registry|register based? $study|analysis; target trial;
    retrospective ... study|analysis; prospective ... observational; follow up study
  abstract: >
    cohort study!; prospective|retrospective|longitudinal|observational|based cohort!;
    retrospective ... study|analysis|review!; retrospectively;
    prospective ... observational|registry; were followed; median|mean follow up;
    longitudinal study!; propensity score; consecutive patient;
    prospectively enrolled|collected|recruited|followed; target trial
  headings: Cohort Studies; Longitudinal Studies; Follow-Up Studies
  weakHeadings: Prospective Studies; Retrospective Studies

cross-sectional:
  title: cross sectional; survey
  abstract: cross sectional; online|national|nationwide|based|anonymous survey; survey was
  headings: Cross-Sectional Studies
  unless: cross sectional area|imaging; cross sectional and longitudinal; previous|prior|earlier ... cross sectional

# The broad designs, for a study that fits none of the above. The one that most sentences suggest is
# taken, and of equal claims the first.
qualitative:
  suggests: >
    qualitative $study|research|analysis|interview|design|approach|method|data; focus group;
    semistructured|depth interview; semi structured interview; thematic|content analysis; theme;
    grounded theory; phenomenological; mixed method; lived experience; thematically

modelling:
  suggests: >
    Markov; microsimulation; decision analytic|tree; finite element; computational; in silico;
    simulation|simulated; mathematical model; cost effectiveness|utility; QALY; bibliometric;
    deep learning; convolutional; transformer; large language model; molecular docking;
    we propose|introduce a|an ... framework|model|method|network; benchmark; Burden of Disease;
    network pharmacology; bioinformatic analysis; chatbot|ChatGPT

human-experiment:
  suggests: >
    healthy young? volunteer; task; experiment #; stimulus|stimuli; sham; session; experimental condition;
    $people ... received|performed ... stimulation|training|session|infusion|dose;
    before and after ... stimulation|training|intervention|treatment; the|this intervention;
    transplantation|implantation|infusion|injection of|in; tolerated; feasibility;
    pre and? post; stimulation was applied|delivered; training program|programme

genetic-association:
  suggests: >
    genome wide; GWAS; Mendelian randomization; exome; genome|Sanger|read|generation sequencing;
    polymorphism|SNP; allele; haplotype; risk|disease|susceptibility|novel|new locus|loci; linkage; genotyped|genotyping; heritability;
    pathogenic|rare|novel|missense|novo|biallelic|genetic|coding variant; pedigree; kindred;
    mutation in|was|were; repeat expansion in|was|were; segregated|cosegregated with; proband; polygenic;
    genetic analysis|screening|testing|study|correlation|association

laboratory:
  suggests: >
    postmortem; post mortem; autopsy|autopsied; brain tissue|sample|section|bank|donor;
    immunohistochemistry|immunohistochemical|immunoreactivity|immunoreactive|immunostaining|immunofluorescence;
    staining|stained; histological|histochemical|ultrastructural|neuropathological; microscopy;
    assay; PCR; blot|blotting; proteomic|transcriptomic|transcriptome|proteome; mass spectrometry;
    RNA seq|sequencing; single cell|nucleus; mRNA; gene|protein expression; cadaveric|cadaver;
    specimen; fibroblast; flow cytometry; cloning; cryo; crystal structure; in ... brain from; inclusion body

observational:
  suggests: >
    observational; $count ... $people|case|control|carrier; $people ... were|underwent|completed|had|showed;
    $people with; were recruited|enrolled|included|assessed|evaluated|examined|compared;
    correlated with; was|were associated with; regression; questionnaire; cohort; registry; prevalence
