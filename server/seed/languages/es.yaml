# Spanish, as written in Spain. docs/summaries.md explains the fields. The glossary is model-written.
model: Xenova/opus-mt-en-es

numbers:
  groupedBy: '.'
  compound: tens and units
  and: y
  values:
    0: cero un/uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce
    13: trece catorce quince dieciséis diecisiete dieciocho diecinueve
    21: veintiún/veintiuno/veintiuna veintidós veintitrés veinticuatro veinticinco
    26: veintiséis veintisiete veintiocho veintinueve
    200: doscientos/doscientas
    300: trescientos/trescientas
    400: cuatrocientos/cuatrocientas
    500: quinientos/quinientas
    600: seiscientos/seiscientas
    700: setecientos/setecientas
    800: ochocientos/ochocientas
    900: novecientos/novecientas
  tens: veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa cien/ciento
  scales: { mil: 3, millón: 6, millones: 6, billón: 12, billones: 12 }
  implying:
    1: primer/primero/primera ambos/ambas/doble/segundo/segunda triple/tercer/tercero/tercera
    4: cuarto/cuarta quinto/quinta sexto/sexta séptimo/séptima octavo/octava noveno/novena décimo/décima
  percent: por\sciento
  phase: fases?
  either: y|o
  counted: días?|semanas?|mes|meses|años?|tipo|grado
# A space, which no reader can take for a decimal mark.
thousandsMark: "\u00a0"

wording:
  denies: no(?! s[oó]lo| obstante)|nunca|jamás|ning[uú]n[oa]?|nada|nadie|tampoco|sin(?! embargo)
  implies:
    - ni|(?:desconoc|ausen|falt|carec|carencia|libre|exent|ignor|asintom)\p{L}*
    - (?:incapa|imposib|insuficien|inadecua|inciert|improbab|inefica|incomplet|independien)\p{L}*
  up: aument|increment|mayor(?!ía)|mejor|superior|elev|\bmás (?!baj|cort|peque|lent)|prolong|\bsub[ei]
  down: disminu|reduc|reduj|menor|menos|peor|inferior|\bbaj[aoó]|descen|deterior|más (?:cort|peque)|declive|\bca[yíe]
dangling: el|la|los|las|del|de|en|y|que

# The model must translate these through the guards, and the result must match each pattern.
proof:
  The treatment did not reduce the risk of death.:
    - tratamiento
    - muerte|morir|mortalidad|fallec
  Of 1,234 patients, 12.5% had a headache.:
    - pacientes
  Side effects were more common with aspirin than with placebo.:
    - efectos (?:secundarios|adversos|colaterales)|reacciones adversas
    - comunes|frecuen|habituales
  The drug did not slow the progression of the disease.:
    - no (?:se |ha )?(?:ralenti|fren|retras|retard|desaceler|disminu|reduj|reduc|enlentec|detuv|lentific)
    - enfermedad
  Patients who had a stroke were older.:
    - mayor|edad|viej|ancian

# English forms, with what to `say` for each, what is `also` right, and what to `mend` in place: a
# known wrong rendering and a replacement of the same gender and number.
terms:
  mean: { say: [media], also: [medio, promedi, signific, decir, implic] }
  prospective: { say: [prospectivo], also: [prospectiv] }
  mild: { say: [leve], also: [ligero, ligera] }
  stroke / strokes:
    {
      say: [ictus, ictus],
      mend:
        {
          accidente cerebrovascular: ictus,
          accidentes cerebrovasculares: ictus,
          accidente cerebral vascular: ictus,
          derrame cerebral: ictus,
          derrames cerebrales: ictus,
          golpe: ictus,
          golpes: ictus,
          trazo: ictus,
          trazos: ictus,
        },
    }
  stroke volume: { say: [volumen sistólico] }
  heat stroke: { say: [golpe de calor] }
  transient ischemic attack / transient ischaemic attack:
    {
      say: [ataque isquémico transitorio, ataque isquémico transitorio],
      also: [isquémico transitorio, isquémicos transitorios],
    }
  thrombectomy: { say: [trombectomía] }
  thrombolysis: { say: [trombólisis] }
  large vessel occlusion / large-vessel occlusion:
    { say: [oclusión de gran vaso, oclusión de gran vaso], also: [grandes vasos, vasos grandes] }
  small vessel disease / small-vessel disease:
    {
      say: [enfermedad de pequeño vaso, enfermedad de pequeño vaso],
      also: [pequeños vasos, vasos pequeños],
    }
  hemorrhage / haemorrhage / hemorrhages / haemorrhages:
    { say: [hemorragia, hemorragia, hemorragias, hemorragias], also: [hemorrágic, sangrado] }
  modified Rankin Scale: { say: [escala de Rankin modificada], also: [Rankin] }
  seizure / seizures:
    {
      say: [crisis, crisis],
      also: [convulsi],
      mend: { incautación: crisis, incautaciones: crisis, confiscación: crisis },
    }
  seizure freedom:
    {
      say: [ausencia de crisis],
      also: [libertad de crisis, ausencia de convulsiones, libre de crisis, libres de crisis],
    }
  absence seizures: { say: [crisis de ausencia] }
  status epilepticus: { say: [estado epiléptico], also: [estatus epiléptico, status epilepticus] }
  spike / spikes: { say: [punta, puntas], also: [espiga, pico, espícula, spike] }
  drug-resistant: { say: [farmacorresistente], also: [resisten] }
  migraine: { say: [migraña], also: [migraños] }
  headache / headaches: { say: [cefalea, cefaleas], also: [dolor de cabeza, dolores de cabeza] }
  cluster headache: { say: [cefalea en racimos], also: [cefalea en racimo] }
  multiple sclerosis: { say: [esclerosis múltiple] }
  relapse / relapses: { say: [recaída, recaídas], also: [brote, recidiva] }
  relapsing-remitting: { say: [remitente-recurrente], also: [remitente] }
  disability: { say: [discapacidad], also: [incapacidad] }
  disabling: { say: [discapacitante], also: [incapacitante, invalidante] }
  disease-modifying: { say: [modificador de la enfermedad], also: [modifica] }
  lesion / lesions: { say: [lesión, lesiones] }
  white matter: { say: [sustancia blanca], mend: { materia blanca: sustancia blanca } }
  gray matter / grey matter:
    { say: [sustancia gris, sustancia gris], mend: { materia gris: sustancia gris } }
  spinal cord: { say: [médula espinal], also: [medular] }
  brainstem / brain stem:
    { say: [tronco encefálico, tronco encefálico], also: [tronco cerebral, tronco del encéfalo] }
  cerebrospinal fluid: { say: [líquido cefalorraquídeo] }
  blood-brain barrier: { say: [barrera hematoencefálica] }
  mild cognitive impairment:
    { say: [deterioro cognitivo leve], also: [cognitivo leve, cognitiva leve] }
  tangles: { say: [ovillos] }
  off time / off-time: { say: [tiempo en off, tiempo en off], also: [tiempo off] }
  wearing-off / wearing off:
    { say: [deterioro de fin de dosis, deterioro de fin de dosis], also: [wearing] }
  freezing of gait: { say: [congelación de la marcha], also: [bloqueo de la marcha] }
  gait: { say: [marcha] }
  tremor: { say: [temblor] }
  palsy: { say: [parálisis] }
  deep brain stimulation: { say: [estimulación cerebral profunda] }
  restless legs syndrome: { say: [síndrome de piernas inquietas], also: [piernas inquietas] }
  repeat expansion / repeat expansions:
    { say: [expansión de repeticiones, expansiones de repeticiones], also: [expansión] }
  concussion: { say: [conmoción cerebral], also: [conmociones cerebrales] }
  traumatic brain injury:
    { say: [traumatismo craneoencefálico], also: [cerebral traumátic, cerebrales traumátic] }
  placebo: { say: [placebo] }
  sham: { say: [simulación], also: [simulad, sham] }
  trial / trials:
    { say: [ensayo, ensayos], also: [estudio, prueba], mend: { juicio: ensayo, juicios: ensayos } }
  open-label: { say: [abierto], also: [abierta] }
  double-blind: { say: [doble ciego] }
  noninferior / non-inferior:
    { say: [no inferior, no inferior], also: [no fue inferior, no es inferior, no era inferior] }
  noninferiority / non-inferiority: { say: [no inferioridad, no inferioridad] }
  intention-to-treat: { say: [intención de tratar] }
  adverse event / adverse events:
    { say: [acontecimiento adverso, acontecimientos adversos], also: [advers] }
  hazard ratio / hazard ratios:
    { say: [cociente de riesgos, cocientes de riesgos], also: [hazard ratio, razón de riesgo] }
  odds ratio / odds ratios:
    { say: [odds ratio, odds ratios], also: [razón de probabilidades, razón de posibilidades] }
  median: { say: [mediana] }

# What an abbreviation may become. Any other must stay as it is.
abbreviations:
  AD: [EA]
  PD: [EP]
  MCI: [DCL]
  TBI: [TCE]
  ICH: [HIC]
  SAH: [HSA]
  PML: [LMP]
  ADHD: [TDAH]
  PET: [TEP]
  NMR: [RMN]
  NSAID: [AINE]
  SSRI: [ISRS]
  MAOI: [IMAO]
  ACE: [ECA, IECA]
  COPD: [EPOC]
  DVT: [TVP]
  VTE: [TEV]
  HBV: [VHB]
  HCV: [VHC]
  HPV: [VPH]
  IU: [UI]
  ULN: [LSN]
  AUC: [ABC]
  IQR: [RIC]
  CI: [IC]
  MRI: [RM, IRM, RMN]
  CT: [TC, TAC]
  CSF: [LCR]
  CNS: [SNC]
  DNA: [ADN]
  RNA: [ARN]
  mRNA: [ARNm]
  HIV: [VIH]
  AIDS: [SIDA, sida]
  MS: [EM]
  ALS: [ELA]
  TIA: [AIT]
  RCT: [ECA]
  ICU: [UCI]
  SD: [DE]
  BMI: [IMC]
  WHO: [OMS]
  US: [EE. UU, EE.UU, Estados Unidos, estadounidense]
  USA: [EE. UU, EE.UU, Estados Unidos]
  UK: [Reino Unido]
  EU: [UE]

# The words of a bracket of statistics, which is put into the language without the model.
statistics:
  to: a
  and: 'y'
  or: o
  of: de
  vs: frente a
  vs.: frente a
  versus: frente a
  for: para
  with: con
  all: todos
  both: ambos
  respectively: respectivamente
  mean: media
  median: mediana
  mean age: edad media
  median age: mediana de edad
  range: rango
  interquartile range: rango intercuartílico
  difference: diferencia
  mean difference: diferencia media
  risk difference: diferencia de riesgo
  adjusted: con ajuste,
  confidence interval: intervalo de confianza
  CI: IC
  hazard ratio: cociente de riesgos
  adjusted hazard ratio: cociente de riesgos ajustado
  odds ratio: odds ratio
  adjusted odds ratio: odds ratio ajustada
  risk ratio: razón de riesgos
  rate ratio: razón de tasas
  relative risk: riesgo relativo
  sensitivity: sensibilidad
  specificity: especificidad
  noninferiority: no inferioridad
  superiority: superioridad
  interaction: interacción
  trend: tendencia
  percentage points: puntos porcentuales
  points: puntos
  years: años
  months: meses
  weeks: semanas
  days: días
  hours: horas
  minutes: minutos
  patients: pacientes
  women: mujeres
  men: hombres
  female: mujeres
  male: hombres
  placebo: placebo
  million: millones
  billion: mil millones
  trillion: billones
