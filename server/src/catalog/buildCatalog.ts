import {
  journalCategorySchema,
  type Catalog,
  type FilterOption,
  type Journal,
  type JournalSection,
} from '../../../src/types/api/catalog';
import type { Labels } from '../../../src/types/api/common';
import { GROUP_KINDS, type GroupKind } from '../../../src/types/api/selection';
import { OPTION_GROUPS, sectionIdOf, slug, type Entries } from './entries';

const GROUP_LABELS: Record<GroupKind, Labels> = {
  topic: {
    nl: 'Onderwerpen en subspecialismen',
    en: 'Topics & subspecialties',
    es: 'Temas y subespecialidades',
  },
  design: { nl: 'Onderzoeksopzet', en: 'Study designs', es: 'Diseños de estudio' },
  phase: { nl: 'Onderzoeksfasen', en: 'Research phases', es: 'Fases de investigación' },
  journal: { nl: 'Tijdschriften', en: 'Journals', es: 'Revistas' },
};

const CATEGORY_LABELS: Record<Journal['category'], Labels> = {
  neurology: { nl: 'Neurologie', en: 'Neurology', es: 'Neurología' },
  related: { nl: 'Verwante vakgebieden', en: 'Related fields', es: 'Campos afines' },
  general: { nl: 'Algemeen medisch', en: 'General medical', es: 'Revistas médicas generales' },
};

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export function inOrder<T extends { id: string; order: number }>(entries: T[]): T[] {
  return entries.toSorted((a, b) => a.order - b.order || compareText(a.id, b.id));
}

function parentsBeforeChildren(options: FilterOption[]): FilterOption[] {
  const sorted = inOrder(options);
  const under = (parentId: string | null): FilterOption[] =>
    sorted.filter((option) => option.parentId === parentId);
  return under(null).flatMap((parent) => [parent, ...under(parent.id)]);
}

function journalSections(entries: Entries): JournalSection[] {
  return journalCategorySchema.options.flatMap((category, position) => {
    const parentId = `category:${category}`;
    const fields = inOrder(entries.field.filter((field) => field.category === category));
    return [
      { id: parentId, parentId: null, labels: CATEGORY_LABELS[category], order: position },
      ...fields.map(({ id, labels }, order) => ({ id, parentId, labels, order })),
    ];
  });
}

function journalsBySection(entries: Entries, sections: JournalSection[]): Journal[] {
  const places = new Map(sections.map(({ id }, place) => [id, place]));
  return entries.journal
    .map((entry) => {
      const journal = { ...entry, sectionId: sectionIdOf(entry) };
      const name = `${slug(entry.title).replace(/^the-/, '')} ${entry.id}`;
      return { journal, name, place: places.get(journal.sectionId) ?? 0 };
    })
    .sort((a, b) => a.place - b.place || compareText(a.name, b.name))
    .map(({ journal }) => journal);
}

export function buildCatalog(entries: Entries): Catalog {
  const sections = journalSections(entries);
  return {
    groups: GROUP_KINDS.map((kind, order) => {
      const { nl, en, es } = GROUP_LABELS[kind];
      return { id: kind, kind, labelNl: nl, labelEn: en, labelEs: es, order };
    }),
    options: OPTION_GROUPS.flatMap((group) => parentsBeforeChildren(entries[group])),
    journalSections: sections,
    journals: journalsBySection(entries, sections),
    startingPoints: inOrder(entries.startingPoint)
      .filter(({ active }) => active)
      .map(({ id, labels, selection }) => ({ id, labels, selection })),
  };
}
