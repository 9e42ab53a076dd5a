import type { Catalog, FilterOption, Journal, JournalSection } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { GroupId } from '../../types/api/selection';
import { translator } from '../i18n/translator';
import { optionTree } from '../matching/optionTree';
import { TERM_GROUP } from '../matching/selection';

interface Lookup {
  options: Map<string, FilterOption>;
  journals: Map<string, Journal>;
  sections: Map<string, JournalSection>;
}

const lookups = new WeakMap<Catalog, Lookup>();

function lookupOf(catalog: Catalog): Lookup {
  const lookup = lookups.get(catalog) ?? {
    options: new Map(catalog.options.map((option) => [`${option.groupId}/${option.id}`, option])),
    journals: new Map(catalog.journals.map((journal) => [journal.id, journal])),
    sections: new Map(catalog.journalSections.map((section) => [section.id, section])),
  };
  lookups.set(catalog, lookup);
  return lookup;
}

/** The option with exactly this id, also when it was merged into another. */
export function findOption(catalog: Catalog, group: GroupId, id: string): FilterOption | undefined {
  return lookupOf(catalog).options.get(`${group}/${id}`);
}

export function findJournal(catalog: Catalog, id: string): Journal | undefined {
  return lookupOf(catalog).journals.get(id);
}

export function findSection(catalog: Catalog, id: string): JournalSection | undefined {
  return lookupOf(catalog).sections.get(id);
}

/** The id that stands for this one today: itself, or the option that it was merged into. */
export function currentId(catalog: Catalog, group: GroupId, id: string): string {
  return optionTree(catalog, group).byId.get(id)?.id ?? id;
}

/** The full label, or a journal's title. An id that the catalog lacks stands for itself. */
export function optionLabel(
  catalog: Catalog,
  group: GroupId,
  id: string,
  language: Language,
): string {
  if (group === 'journal') {
    return findJournal(catalog, id)?.title ?? findSection(catalog, id)?.labels[language] ?? id;
  }
  return findOption(catalog, group, currentId(catalog, group, id))?.labels[language] ?? id;
}

/** For badges and summaries: "RCT", or a journal's abbreviation. */
export function shortLabel(
  catalog: Catalog,
  group: GroupId,
  id: string,
  language: Language,
): string {
  const short =
    group === 'journal'
      ? findJournal(catalog, id)?.abbreviation
      : findOption(catalog, group, currentId(catalog, group, id))?.shortLabels[language];
  return short || optionLabel(catalog, group, id, language);
}

const GROUP_LABEL_FIELDS = { nl: 'labelNl', en: 'labelEn', es: 'labelEs' } as const;

export function groupLabel(catalog: Catalog, group: GroupId, language: Language): string {
  if (group === TERM_GROUP) return translator(language, 'interests')('terms');
  return catalog.groups.find(({ id }) => id === group)?.[GROUP_LABEL_FIELDS[language]] ?? group;
}
