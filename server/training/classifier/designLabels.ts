import type { CorpusRecord } from './corpus';

export const NONE = 'none';
const OBSERVATIONAL = ['diagnostic-accuracy', 'case-control', 'cohort', 'cross-sectional'];
const UNTYPED = [...OBSERVATIONAL, 'non-randomised-trial', NONE];

const BY_STUDY_TYPE: [RegExp, string[]][] = [
  [/^Human-RCT/, ['rct']],
  [/^Human-systematic/, ['systematic-review', 'meta-analysis']],
  [/^Non-systematic/, ['narrative-review', 'guideline']],
  [/case-report$/, ['case-report']],
  [/protocol$/, ['protocol']],
  [/^(Animal|In-vitro)/, ['preclinical']],
  [/^Human-non-RCT/, ['non-randomised-trial', 'cohort', 'case-control']],
  [/^Remaining/, [...OBSERVATIONAL, NONE]],
];

const BY_TYPE: [RegExp, string[]][] = [
  [/^Clinical Trial Protocol$/, ['protocol']],
  [/^(Editorial|Comment|News|Interview|Published Erratum|Retraction.*)$/, []],
  [/Guideline$|^Consensus/, ['guideline']],
  [/Meta-Analysis$/, ['meta-analysis']],
  [/^(Systematic|Scoping) Review$/, ['systematic-review']],
  [/^(Randomized Controlled Trial|Equivalence Trial|Pragmatic Clinical Trial)$/, ['rct']],
  [/^Case Reports$/, ['case-report']],
  [/^Review$/, ['narrative-review']],
  [/^(Controlled |Adaptive )?Clinical Trial(,|$)/, ['non-randomised-trial']],
];

const BY_HEADING: [RegExp, string][] = [
  [/^(Sensitivity and Specificity|ROC Curve)$/, 'diagnostic-accuracy'],
  [/^Case-Control Studies$/, 'case-control'],
  [/^(Cohort|Longitudinal|Follow-Up) Studies$/, 'cohort'],
  [/^Cross-Sectional Studies$/, 'cross-sectional'],
];

function byHeadings({ mesh, abstract }: CorpusRecord): string[] {
  const has = (pattern: RegExp): boolean => mesh.some(({ name }) => pattern.test(name));
  if (has(/^Animals$/) && !has(/^Humans$/)) return ['preclinical'];
  const designs = BY_HEADING.flatMap(([pattern, id]) => (has(pattern) ? id : []));
  const followed = has(/^(Pro|Retro)spective Studies$/);
  if (designs.length > 0)
    return followed && !designs.includes('cohort') && designs[0] === 'diagnostic-accuracy'
      ? [...designs, 'cohort']
      : designs;
  if (followed) return ['cohort', 'non-randomised-trial'];
  if (abstract.length === 0) return [];
  const laboratory = has(
    /^(Mice|Rats|Disease Models, Animal|Cells, Cultured|Cell Line.*|HEK293 Cells|HeLa Cells|Induced Pluripotent Stem Cells)$/,
  );
  if (has(/^(Infant|Child|Adolescent|Adult|Middle Aged|Aged)$/))
    return laboratory ? [...UNTYPED, 'preclinical'] : UNTYPED;
  return laboratory ? ['preclinical'] : [...UNTYPED, 'preclinical'];
}

/** The designs of which a record's is one, by its label or NLM's indexing; empty when unknown. */
export function designLabels(record: CorpusRecord): string[] {
  const { studyType, publicationTypes, mesh, title } = record;
  if (studyType) return BY_STUDY_TYPE.find(([pattern]) => pattern.test(studyType))?.[1] ?? [];
  if (mesh.length === 0) return [];
  const typed = BY_TYPE.find(([pattern]) =>
    publicationTypes.some(({ name }) => pattern.test(name)),
  )?.[1];
  // NLM's protocol type dates from 2019, and its systematic review type is missing from many.
  if (
    /\bprotocol\b|rationale and design|design and rationale/i.test(title) &&
    typed?.[0] !== 'protocol'
  )
    return [];
  if (/systematic|meta-?analys/i.test(title) && (!typed || typed[0] === 'narrative-review'))
    return [];
  if (typed?.[0] === 'non-randomised-trial' && record.pubDate < '2010')
    return ['non-randomised-trial', 'rct', 'cohort'];
  return typed ?? byHeadings(record);
}
