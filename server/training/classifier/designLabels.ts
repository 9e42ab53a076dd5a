import { OTHER } from '../../src/classify/models/seedModels';
import type { CorpusRecord } from './corpus';

const BY_LABEL: [RegExp, string[]][] = [
  [/^Human-RCT-non-intervention/, ['rct', OTHER]],
  [/^Human-RCT/, ['rct']],
  [/^Human-systematic/, ['systematic-review', 'meta-analysis']],
  [/^Non-systematic/, ['narrative-review', 'guideline']],
  [/case-report$/, ['case-report']],
  [/protocol$/, ['protocol']],
  [/^(Animal|In-vitro)/, ['preclinical']],
  [/^Human-non-RCT/, ['non-randomised-trial', OTHER]],
  [/^Remaining/, [OTHER]],
  [/^randomized_trial$/, ['rct']],
  [/^meta_analysis$/, ['meta-analysis']],
  [/^systematic_review$/, ['systematic-review']],
  [/^human_intervention$/, ['non-randomised-trial', OTHER]],
  [/^rodent$/, ['preclinical']],
  [/^misc$/, ['guideline', 'case-report', 'narrative-review', 'preclinical', OTHER]],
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
  [/^(Cohort|Longitudinal|Follow-Up|Prospective|Retrospective) Studies$/, 'cohort'],
  [/^Cross-Sectional Studies$/, 'cross-sectional'],
];

const AGE_GROUP = /^(Infant|Child|Adolescent|Adult|Middle Aged|Aged)$/;
const LABORATORY =
  /^(Mice|Rats|Disease Models, Animal|Cells, Cultured|Cell Line.*|HEK293 Cells|HeLa Cells|Induced Pluripotent Stem Cells)$/;

const has = ({ mesh }: CorpusRecord, heading: RegExp): boolean =>
  mesh.some(({ name }) => heading.test(name));

const observed = (record: CorpusRecord): string[] =>
  BY_HEADING.flatMap(([heading, id]) => (has(record, heading) ? id : []));

function byHeadings(record: CorpusRecord): string[] {
  if (has(record, /^Animals$/) && !has(record, /^Humans$/)) return ['preclinical'];
  if (record.mesh.length === 0 || record.abstract.length === 0) return [];
  const people = has(record, AGE_GROUP) || observed(record).length > 0;
  if (has(record, LABORATORY)) return people ? ['preclinical', OTHER] : ['preclinical'];
  return people ? [OTHER] : [OTHER, 'preclinical'];
}

/** The designs of which a record's is one, by its label or NLM's indexing; empty when unknown. */
export function designLabels(record: CorpusRecord): string[] {
  const { label, publicationTypes, title } = record;
  if (label) return BY_LABEL.find(([pattern]) => pattern.test(label))?.[1] ?? [];
  const typed = BY_TYPE.find(([type]) => publicationTypes.some(({ name }) => type.test(name)))?.[1];
  const [first = OTHER] = typed ?? [];
  // NLM's types are missing from many records whose title leaves no doubt, the older ones above all.
  if (/\bprotocol\b|rationale and design|design and rationale/i.test(title) && first !== 'protocol')
    return [];
  if (
    /systematic|scoping|meta-?analys|guideline|consensus|recommendations/i.test(title) &&
    [OTHER, 'narrative-review'].includes(first)
  )
    return [];
  if (first === 'non-randomised-trial' && (record.pubDate ?? '') < '2010')
    return [first, 'rct', OTHER];
  return typed ?? byHeadings(record);
}

/** Among records of no other design: by NLM's headings, and none where no people were studied. */
export function observationLabels(record: CorpusRecord): string[] {
  if (record.label || !designLabels(record).includes(OTHER)) return [];
  const designs = observed(record);
  // Case-control and cross-sectional studies are also indexed as prospective or retrospective.
  const stated = has(record, /^(Cohort|Longitudinal|Follow-Up) Studies$/)
    ? designs
    : designs.filter((id) => id !== 'cohort');
  if (designs.length > 0) return stated.length > 0 ? stated : designs;
  return has(record, AGE_GROUP) ? [] : [OTHER];
}
