# Dutch. docs/summaries.md explains the fields. The glossary is model-written.
model: Xenova/opus-mt-en-nl

numbers:
  groupedBy: '.'
  compound: units and tens
  and: '[eë]n'
  values:
    0: nul een/één twee drie vier vijf zes zeven acht negen tien elf twaalf
    13: dertien veertien vijftien zestien zeventien achttien negentien
  tens: twintig dertig veertig vijftig zestig zeventig tachtig negentig
  scales: { honderd: 2, duizend: 3, miljoen: 6, miljard: 9, biljoen: 12 }
  implying:
    1: eerste beide/beiden/dubbel/dubbele/tweede derde vierde vijfde zesde zevende
    # "Acht" is also a verb.
    8: achtste/acht negende tiende elfde twaalfde
  endings: maal|tal|voud(?:ige?)?|jarige?|jaars|daagse?|weekse?|(?:weke|maande|jaar)lijkse?|armige?
  percent: procent
  phase: fases?
  either: en|of
  counted: dag|dagen|week|weken|maand|maanden|jaar|type|graad
thousandsMark: '.'

wording:
  denies: niet(?! alleen)|geen|nooit|noch|niets|niemand|nergens|zonder|evenmin
  implies: on(?!der|ze|s$|t)\p{L}{4,}|non|\p{L}*(?:vrije?|loos|loze)|(?:gebrek|ontbr|afwezig)\p{L}*
  up: hoger|hoog|toen[ae]m|toegenomen|\btoe\b|verbeter|grote?r|langer|\bmeer\b|vaker|beter|stijg|ste+g|verleng|superieur
  down: lager|verla+g|afn[ae]m|afgenomen|\baf\b|minder|\b(?:ge)?daal|daling|reduc|slechter|korter|kleiner|achteruit|inferieur
dangling: de|het|een|van|en

# The model must translate these through the guards, and the result must match each pattern.
proof:
  The treatment did not reduce the risk of death.:
    - behandel
    - overl|dood|sterf|sterv
  Of 1,234 patients, 12.5% had a headache.:
    - pati[eë]nten
  Side effects were more common with aspirin than with placebo.:
    - bijwerking|neveneffect|bijverschijnsel
    - vaker|meer|frequenter|algemener|gebruikelijker|gangbaarder
  The drug did not slow the progression of the disease.:
    - vertra|rem
    - ziekte|aandoening
  Patients who had a stroke were older.:
    - ouder

# English forms, with what to `say` for each, what is `also` right, and what to `mend` in place: a
# known wrong rendering and a replacement of the same gender and number.
terms:
  mean: { say: [gemiddelde], also: [gemiddeld, beteken, wil zeggen] }
  prospective: { say: [prospectieve], also: [prospectief] }
  mild: { say: [lichte], also: [licht, mild] }
  stroke / strokes:
    {
      say: [beroerte, beroertes],
      also: [CVA, herseninfarct],
      mend: { slag: beroerte, slagen: beroertes },
    }
  stroke volume: { say: [slagvolume] }
  heat stroke: { say: [hitteberoerte], also: [zonnesteek] }
  transient ischemic attack / transient ischaemic attack:
    { say: [TIA, TIA], also: [ischemische aanval] }
  thrombectomy: { say: [trombectomie], also: [thrombectomie] }
  thrombolysis: { say: [trombolyse], also: [thrombolyse] }
  large vessel occlusion / large-vessel occlusion:
    {
      say: [occlusie van een groot vat, occlusie van een groot vat],
      also: [grote vaten, grote bloedvaten],
    }
  small vessel disease / small-vessel disease:
    {
      say: [kleinevatenziekte, kleinevatenziekte],
      also: [kleine vaten, kleine bloedvaten, microangiopathie],
    }
  hemorrhage / haemorrhage / hemorrhages / haemorrhages:
    { say: [bloeding, bloeding, bloedingen, bloedingen], also: [hemorragi] }
  modified Rankin Scale: { say: [gemodificeerde Rankin-schaal], also: [Rankin] }
  seizure / seizures:
    {
      say: [aanval, aanvallen],
      also: [insult, convulsie],
      mend:
        {
          inbeslagname: aanval,
          inbeslagneming: aanval,
          inbeslagnames: aanvallen,
          inbeslagnemingen: aanvallen,
        },
    }
  seizure freedom: { say: [aanvalsvrijheid], also: [aanvalsvrij, vrij van aanvallen] }
  absence seizures: { say: [absences] }
  status epilepticus: { say: [status epilepticus] }
  spike / spikes: { say: [piek, pieken], also: [spike] }
  drug-resistant: { say: [therapieresistente], also: [resisten] }
  migraine: { say: [migraine] }
  headache / headaches: { say: [hoofdpijn, hoofdpijn] }
  cluster headache: { say: [clusterhoofdpijn], also: [cluster hoofdpijn] }
  multiple sclerosis: { say: [multiple sclerose], also: [multipele sclerose] }
  relapse / relapses: { say: [terugval, terugvallen], also: [schub, relaps, recidie, exacerbatie] }
  relapsing-remitting: { say: [relapsing-remitting] }
  disability: { say: [invaliditeit], also: [beperking, handicap] }
  disabling: { say: [invaliderende], also: [invalider] }
  disease-modifying: { say: [ziektemodificerende], also: [modificer] }
  lesion / lesions: { say: [laesie, laesies], also: [letsel] }
  white matter:
    { say: [witte stof], also: [wittestof, witte-stof], mend: { witte materie: witte stof } }
  gray matter / grey matter:
    { say: [grijze stof, grijze stof], also: [grijzestof], mend: { grijze materie: grijze stof } }
  spinal cord: { say: [ruggenmerg], also: [ruggemerg, dwarslaesie, myelum] }
  brainstem / brain stem: { say: [hersenstam, hersenstam] }
  cerebrospinal fluid: { say: [liquor], also: [hersenvocht, cerebrospina] }
  blood-brain barrier: { say: [bloed-hersenbarrière], also: [hersenbarrière] }
  mild cognitive impairment:
    { say: [lichte cognitieve stoornis], also: [milde cognitieve, lichte cognitieve] }
  tangles: { say: [tangles], also: [kluwen] }
  off time / off-time: { say: [off-tijd, off-tijd], also: [off tijd] }
  wearing-off / wearing off: { say: [wearing-off, wearing-off] }
  freezing of gait: { say: [freezing bij het lopen], also: [freezing] }
  gait: { say: [looppatroon], also: [lopen, loop, gang] }
  tremor: { say: [tremor] }
  palsy: { say: [verlamming], also: [parese, paralyse] }
  deep brain stimulation: { say: [diepe hersenstimulatie], also: [diepe hersen stimulatie] }
  restless legs syndrome: { say: [rustelozebenensyndroom], also: [rusteloze benen, restless legs] }
  repeat expansion / repeat expansions: { say: [repeatexpansie, repeatexpansies], also: [expansie] }
  concussion: { say: [hersenschudding] }
  traumatic brain injury: { say: [traumatisch hersenletsel], also: [hersenletsel] }
  placebo: { say: [placebo] }
  sham: { say: [sham], also: [schijn] }
  trial / trials:
    {
      say: [studie, studies],
      also: [onderzoek, trial, proef, proeven],
      mend: { rechtszaak: studie, rechtszaken: studies },
    }
  open-label: { say: [open-label], also: [open label] }
  double-blind: { say: [dubbelblinde], also: [dubbelblind, dubbel blind, dubbel-blind] }
  noninferior / non-inferior:
    { say: [non-inferieur, non-inferieur], also: [niet-inferieur, niet inferieur] }
  noninferiority / non-inferiority:
    { say: [non-inferioriteit, non-inferioriteit], also: [niet-inferioriteit] }
  intention-to-treat: { say: [intention-to-treat] }
  adverse event / adverse events:
    { say: [ongewenst voorval, ongewenste voorvallen], also: [bijwerking, ongewenste] }
  hazard ratio / hazard ratios: { say: [hazardratio, hazardratio's], also: [hazard ratio] }
  odds ratio / odds ratios: { say: [oddsratio, oddsratio's], also: [odds ratio] }
  median: { say: [mediaan], also: [mediane] }

# What an abbreviation may become. Any other must stay as it is.
abbreviations:
  AIDS: [aids]
  HIV: [hiv]
  IU: [IE]
  SAH: [SAB]
  ECG: [ecg]
  EEG: [eeg]
  IV: [i.v., intraveneu]
  CI: [BI]
  CSF: [liquor]
  CNS: [CZS]
  ICU: [IC]
  US: [VS, Verenigde Staten, Amerikaans]
  USA: [VS, Verenigde Staten]
  UK: [VK, Verenigd Koninkrijk, Brits]

# The words of a bracket of statistics, which is put into the language without the model.
statistics:
  to: tot
  and: en
  or: of
  of: van
  vs: vs
  vs.: vs.
  versus: versus
  for: voor
  with: met
  all: alle
  both: beide
  respectively: respectievelijk
  mean: gemiddelde
  median: mediaan
  mean age: gemiddelde leeftijd
  median age: mediane leeftijd
  range: spreiding
  interquartile range: interkwartielafstand
  difference: verschil
  mean difference: gemiddeld verschil
  risk difference: risicoverschil
  adjusted: gecorrigeerde
  confidence interval: betrouwbaarheidsinterval
  CI: BI
  hazard ratio: hazardratio
  adjusted hazard ratio: gecorrigeerde hazardratio
  odds ratio: oddsratio
  adjusted odds ratio: gecorrigeerde oddsratio
  risk ratio: risicoratio
  rate ratio: rate ratio
  relative risk: relatief risico
  sensitivity: sensitiviteit
  specificity: specificiteit
  noninferiority: non-inferioriteit
  superiority: superioriteit
  interaction: interactie
  trend: trend
  percentage points: procentpunten
  points: punten
  years: jaar
  months: maanden
  weeks: weken
  days: dagen
  hours: uur
  minutes: minuten
  patients: patiënten
  women: vrouwen
  men: mannen
  female: vrouw
  male: man
  placebo: placebo
  million: miljoen
  billion: miljard
  trillion: biljoen
