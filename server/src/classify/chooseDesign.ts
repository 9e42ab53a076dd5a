import type { Journal } from '../../../src/types/api/catalog';
import type { ClassifierInput, Badge } from './classification';
import { designFromText, designWording, type TextDesign, type WordingKind } from './designFromText';
import type { Models } from './models/seedModels';
import type { Scan } from './scan';
import type { ClassifierRules } from './rules/compileRules';

const NOTICES = [
  'Published Erratum',
  'Retraction of Publication',
  'Retraction Notice',
  'Expression of Concern',
  'correction',
  'retraction',
];
const LETTERS = ['Letter', 'letter'];
const STUDY_OF_PEOPLE = [
  'Infant',
  'Infant, Newborn',
  'Child, Preschool',
  'Child',
  'Adolescent',
  'Young Adult',
  'Adult',
  'Middle Aged',
  'Aged',
  ...[
    'Cohort',
    'Case-Control',
    'Cross-Sectional',
    'Longitudinal',
    'Follow-Up',
    'Prospective',
    'Retrospective',
  ].map((kind) => `${kind} Studies`),
];

/** The names of a record's publication types or MeSH headings. */
export const namesOf = (items: { name: string }[]): Set<string> =>
  new Set(items.map(({ name }) => name));

export const firstIn = (names: Set<string>, wanted: string[]): string | undefined =>
  wanted.find((name) => names.has(name));

type FromText = () => TextDesign | null;

function fromHeadings(mesh: Set<string>, fromText: FromText, rules: ClassifierRules): Badge | null {
  if (mesh.has('Animals') && !mesh.has('Humans'))
    return { id: 'preclinical', basis: 'mesh', detail: 'Animals' };
  let weak: Badge | null = null;
  for (const { id, headings, weakHeadings } of rules.designs) {
    const weakHeading = firstIn(mesh, weakHeadings);
    if (weakHeading) weak ??= { id, basis: 'mesh', detail: weakHeading };
    const heading = firstIn(mesh, headings);
    if (!heading || (id === 'preclinical' && firstIn(mesh, STUDY_OF_PEOPLE))) continue;
    // NLM gives the headings of accuracy to prognostic studies too.
    if (id !== 'diagnostic-accuracy' || fromText()?.tag.id === id)
      return { id, basis: 'mesh', detail: heading };
  }
  return fromText()?.tag ?? weak;
}

/** NLM's publication types decide, then its headings, then the text. Nothing fits a notice. */
export function chooseDesign(
  input: ClassifierInput,
  scan: Scan,
  models: Models,
  rules: ClassifierRules,
): Badge | null {
  const types = namesOf(input.publicationTypes);
  if (firstIn(types, NOTICES)) return null;
  const worded = designWording(scan);
  // The models are the dearest step, and an indexed record seldom needs them.
  let text: TextDesign | null | undefined;
  const fromText: FromText = () =>
    text === undefined ? (text = designFromText(scan, worded, models, rules)) : text;
  function stated(id: string, ...kinds: WordingKind[]): Badge | undefined {
    const design = worded(id, ...kinds) && fromText();
    return design?.tag.id === id && design.source !== 'model' ? design.tag : undefined;
  }

  for (const { id, types: own, yieldsTo } of rules.designs) {
    const type = firstIn(types, own);
    if (!type) continue;
    const outranking = yieldsTo.map((other) => stated(other, 'title', 'firm')).find(Boolean);
    return outranking ?? { id, basis: 'publicationType', detail: type };
  }
  // Headings name only laboratory and observational designs, and reviews and trials carry them too.
  const titled = rules.designs.find(
    ({ id, headings }) => headings.length === 0 && stated(id, 'title'),
  );
  const design = titled
    ? (fromText()?.tag ?? null)
    : fromHeadings(namesOf(input.mesh), fromText, rules);
  // A research letter keeps its study's design, but a letter that reads like a review is opinion.
  const letter = (!design || design.id === 'narrative-review') && firstIn(types, LETTERS);
  return letter ? { id: 'editorial', basis: 'publicationType', detail: letter } : design;
}

const NOT_OVERRULED = ['meta-analysis', 'protocol', 'editorial'];

/** Some journals hold one design: a Cochrane review of a single trial reads like that trial. */
export function inJournal(
  design: Badge | null,
  journal: Journal | undefined,
  rules: ClassifierRules,
): Badge | null {
  const own =
    journal && rules.designs.find(({ journalFields }) => journalFields.includes(journal.field));
  if (!own || !design || design.id === own.id || NOT_OVERRULED.includes(design.id)) return design;
  return { id: own.id, basis: 'journal', detail: journal.title };
}
