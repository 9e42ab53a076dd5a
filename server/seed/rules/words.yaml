# Word lists that a phrase in any rule file can use as $name. docs/classification.md has the syntax.
few: 2|3|4|5|two|three|four|five|six|seven|eight|nine
count: '#|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred'
people: patient|participant|subject|adult|child|children|adolescent|infant|neonate|individual|people|person|volunteer|women|men|survivor|veteran|outpatient|inpatient|caregiver|resident|student|boy|girl
person: man|woman|male|female|boy|girl|patient|child|infant|lady|gentleman|adolescent|neonate|newborn|baby
animals: mouse|mice|rat|rodent|murine|rabbit|piglet|pig|swine|gerbil|hamster|zebrafish|drosophila|elegans|macaque|monkey|marmoset|dog|sheep|pup|broiler|chicken|lamb|calves|cattle|cow|ewe|goat|horse
brain: brain|cerebral|intracranial|intracerebral|cerebellar|brainstem|CNS
tumour: tumour|neoplasm|cancer|malignancy
disease: disease|disorder|syndrome
study: trial|study
analysis: analysis|analyses
did: conducted|performed|undertook|did|designed|carried|completed|initiated|ran
guidelines: guideline|recommendation|criteria|statement
databases: PubMed|MEDLINE|Embase|Cochrane|Scopus|CINAHL|PsycINFO|LILACS
report: report|describe|present
society: society|association|academy|organization|organisation|college|federation|committee|force|panel|group|European|American|international|national|ESO|EAN|AAN|AHA|ASA|ILAE|EANO|EFNS|PNS|EHF|IHS|MDS|ECTRIMS|MAGNIMS|AASM|NICE|EULAR|ESC
phases: 1|2|3|4|I|II|III|IV|1a|1b|2a|2b|3a|3b|Ia|Ib|IIa|IIb|IIIa|IIIb
msDrugs: ocrelizumab|natalizumab|glatiramer|teriflunomide|siponimod|ponesimod|ublituximab|tolebrutinib|evobrutinib|diroximel|frexalimab
