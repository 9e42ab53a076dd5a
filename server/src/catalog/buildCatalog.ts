import {
  journalCategorySchema,
  type Catalog,
  type FilterOption,
  type Journal,
  type JournalSection,
  type StartingPoint,
} from '../../../src/types/api/catalog';
import { labelsFrom } from '../../../src/utils/languages/packs';
import { optionTree } from '../../../src/utils/matching/optionTree';
import { tickedGroups, withIds } from '../../../src/utils/matching/selection';
import { sectionIdOf, slug, type Entries } from './entries';

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

function inOrder<T extends { id: string; order: number }>(entries: T[]): T[] {
  return entries.toSorted((a, b) => a.order - b.order || compareText(a.id, b.id));
}

/** Each parent followed by its children, General last, with `order` counting from 0. */
export function inTreeOrder(options: FilterOption[]): FilterOption[] {
  const sorted = inOrder(options).sort((a, b) => Number(a.general) - Number(b.general));
  const under = (parentId: string | null): FilterOption[] =>
    sorted
      .filter((option) => option.parentId === parentId)
      .flatMap((option, order) => [{ ...option, order }, ...under(option.id)]);
  return under(null);
}

function journalSections(entries: Entries): JournalSection[] {
  return journalCategorySchema.options.flatMap((category, position) => {
    const parentId = `category:${category}`;
    const fields = inOrder(entries.field.filter((field) => field.category === category));
    return [
      {
        id: parentId,
        parentId: null,
        labels: labelsFrom(({ catalog }) => catalog.categories[category]),
        order: position,
      },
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

/** Leaves out what is retired. Nothing is offered when that would turn a group into "all". */
function offered({ id, labels, selection }: StartingPoint, catalog: Catalog): StartingPoint[] {
  let current = selection;
  for (const [group, ticked] of tickedGroups(selection)) {
    const nodes = ticked.flatMap((id) => optionTree(catalog, group).byId.get(id) ?? []);
    const ids = [...new Set(nodes.filter((node) => node.active).map((node) => node.id))];
    if (ids.length === 0) return [];
    current = withIds(current, group, ids);
  }
  return [{ id, labels, selection: current }];
}

export function buildCatalog(entries: Entries): Catalog {
  const sections = journalSections(entries);
  const groups = inOrder(entries.group);
  const catalog: Catalog = {
    groups: groups.map(({ id, labels: { nl, en, es } }, order) => ({
      id,
      kind: id,
      labelNl: nl,
      labelEn: en,
      labelEs: es,
      order,
    })),
    options: groups.flatMap(({ id }) => inTreeOrder(entries.options[id] ?? [])),
    journalSections: sections,
    journals: journalsBySection(entries, sections),
    startingPoints: [],
  };
  catalog.startingPoints = inOrder(entries.startingPoint)
    .filter(({ active }) => active)
    .flatMap((point) => offered(point, catalog));
  return catalog;
}
