import type { MeshHeading } from '../sourceRecord';
import type { ClassifierInput, Tag } from './classification';
import type { TextDesign } from './designWording';
import type { Rules } from './rules/compileRules';

const NOTICE =
  /^(Published Erratum|Retraction of Publication|Retraction Notice|Expression of Concern|correction|retraction)$/;
const AGE_GROUP = /^(Infant|Child|Adolescent|Young Adult|Adult|Middle Aged|Aged)\b(,|$)/;
const STUDY_OF_PEOPLE =
  /^(Cohort|Case-Control|Cross-Sectional|Longitudinal|Follow-Up|Prospective|Retrospective) Studies$/;

const meshTag = (id: string, detail: string): Tag => ({ id, basis: 'mesh', detail });

function fromHeadings(mesh: MeshHeading[], text: TextDesign | null, rules: Rules): Tag | null {
  const names = mesh.map(({ name }) => name);
  if (names.includes('Animals') && !names.includes('Humans'))
    return meshTag('preclinical', 'Animals');
  for (const [id, { headings }] of Object.entries(rules.designs)) {
    const heading = names.find((name) => headings.includes(name));
    if (!heading) continue;
    if (
      id === 'preclinical' &&
      names.some((name) => AGE_GROUP.test(name) || STUDY_OF_PEOPLE.test(name))
    )
      continue;
    // NLM gives the headings of accuracy to prognostic studies too.
    if (id === 'diagnostic-accuracy' && text?.tag.id !== id) continue;
    return meshTag(id, heading);
  }
  return null;
}

function fromWeakHeadings(mesh: MeshHeading[], rules: Rules): Tag | null {
  for (const [id, { weakHeadings }] of Object.entries(rules.designs)) {
    const heading = mesh.find(({ name }) => weakHeadings.includes(name));
    if (heading) return meshTag(id, heading.name);
  }
  return null;
}

/** NLM's publication types decide, then its headings, then the text. Nothing fits a notice. */
export function chooseDesign(
  { publicationTypes, mesh }: ClassifierInput,
  text: TextDesign | null,
  rules: Rules,
): Tag | null {
  const types = publicationTypes.map(({ name }) => name);
  if (types.some((type) => NOTICE.test(type))) return null;
  const fromText = text?.tag ?? null;
  const explicit = text?.source === 'title' || text?.source === 'firm' ? fromText : null;
  for (const [id, rule] of Object.entries(rules.designs)) {
    const type = types.find((name) => rule.types.includes(name));
    if (!type) continue;
    return explicit && rule.yieldsTo.includes(explicit.id)
      ? explicit
      : { id, basis: 'publicationType', detail: type };
  }
  // Headings name only laboratory and observational designs, and reviews and trials carry them too.
  if (text?.source === 'title' && rules.designs[text.tag.id]?.headings.length === 0)
    return fromText;
  const design = fromHeadings(mesh, text, rules) ?? fromText ?? fromWeakHeadings(mesh, rules);
  // A research letter keeps its study's design, but a letter that reads like a review is opinion.
  const isOpinion =
    types.some((type) => /^letter$/i.test(type)) && (!design || design.id === 'narrative-review');
  return isOpinion ? { id: 'editorial', basis: 'publicationType', detail: 'Letter' } : design;
}
