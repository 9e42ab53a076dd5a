import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { FeedFilter, GroupId, Interest, Mutes } from '../../types/api/selection';
import { translator } from '../i18n/translator';
import { optionTree, type OptionNode } from '../matching/optionTree';
import { listMutes } from '../matching/rule';
import { groupsOf, idsIn, selectionKey, TERM_GROUP, type Lists } from '../matching/selection';
import type { Subject } from './editInterests';
import { isRetired, type Choice } from './offerChoices';
import { findOption, findSection, groupLabel, optionLabel, shortLabel } from './optionLabels';

const MOST_NAMED = 2;

/** One of the reader's choices; a whole section counts as one. */
export interface Chosen extends Subject {
  retired: boolean;
  /** The ids that the reader chose and that have since been merged into this one. */
  formerIds: string[];
}

export function hasChanged({ retired, formerIds }: Chosen): boolean {
  return retired || formerIds.length > 0;
}

/** A group's choices in the order they were made, after those that a curator has since changed. */
export function listChosen(lists: Lists, catalog: Catalog, group: GroupId): Chosen[] {
  const { byId } = optionTree(catalog, group);
  const chosen = new Map<string, Chosen>();
  for (const ticked of idsIn(lists, group)) {
    const node = byId.get(ticked);
    const id = node?.id ?? ticked;
    const retired = node ? isRetired(catalog, group, node) : false;
    const formerIds = [...(chosen.get(id)?.formerIds ?? []), ...(id === ticked ? [] : [ticked])];
    chosen.set(id, { group, id, retired, formerIds });
  }
  const covered = (node?: OptionNode): boolean =>
    !!node?.parent && (chosen.has(node.parent.id) || covered(node.parent));
  const all = [...chosen.values()];
  return [
    ...all.filter(hasChanged),
    ...all.filter((entry) => !hasChanged(entry) && !covered(byId.get(entry.id))),
  ];
}

/** What a group leaves out, where that is the shorter way to say what it holds; otherwise nothing. */
export function listExceptions(lists: Lists, catalog: Catalog, group: GroupId): string[] {
  const chosen = listChosen(lists, catalog, group);
  if (chosen.length <= MOST_NAMED + 1 || chosen.some(hasChanged)) return [];
  const ids = new Set(chosen.map(({ id }) => id));
  const touched = (node: OptionNode): boolean => ids.has(node.id) || node.children.some(touched);
  const leftOut = (node: OptionNode): string[] => {
    if (ids.has(node.id) || isRetired(catalog, group, node)) return [];
    return touched(node) ? node.children.flatMap(leftOut) : [node.id];
  };
  const exceptions = optionTree(catalog, group).roots.flatMap(leftOut);
  return exceptions.length <= MOST_NAMED ? exceptions : [];
}

/** Picks a string's wording for this group, or else the one that names any group by its label. */
export function aboutGroup(
  catalog: Catalog,
  group: GroupId,
  language: Language,
): { context: 'topic'; group: string } {
  // i18next's types know only the contexts that the strings spell out.
  return { context: group as 'topic', group: groupLabel(catalog, group, language) };
}

/** A short name that is clear away from its headings, where "General" or "Stroke" would not be. */
export function subjectName({ group, id }: Subject, catalog: Catalog, language: Language): string {
  const t = translator(language, 'filters');
  // The quotes around a phrase or an author's name are syntax.
  if (group === TERM_GROUP) return t('termName', { name: id.replace(/^"([^"]*)"$/, '$1') });
  const name = shortLabel(catalog, group, id, language);
  const node = optionTree(catalog, group).byId.get(id);
  if (group === 'journal') return findSection(catalog, id) ? t('sectionName', { name }) : name;
  if (!node?.parent) return name;
  const parent = shortLabel(catalog, group, node.parent.id, language);
  if (node.general) return t('generalName', { name: parent });
  return name === parent ? optionLabel(catalog, group, id, language) : name;
}

function markRetired(name: string, of: Choice | Chosen, language: Language): string {
  if (!of.retired) return name;
  const words = of.group === 'journal' ? 'inactiveName' : 'retiredName';
  return translator(language, 'filters')(words, { name });
}

/** A choice's label under its headings, and what a screen reader says for it. */
export function describeChoice(
  choice: Choice,
  catalog: Catalog,
  language: Language,
  count?: number,
): { label: string; spoken: string } {
  const { group, id, parent, general } = choice;
  const label = markRetired(optionLabel(catalog, group, id, language), choice, language);
  const name =
    parent && general ? `${optionLabel(catalog, group, parent.id, language)}: ${label}` : label;
  const t = translator(language, 'filters');
  return { label, spoken: count === undefined ? name : t('withCount', { name, count }) };
}

/** A choice's name, with what became of it if a curator retired or merged it. */
export function describeChosen(chosen: Chosen, catalog: Catalog, language: Language): string {
  const t = translator(language, 'filters');
  const name = subjectName(chosen, catalog, language);
  const former = chosen.formerIds.map(
    (id) => findOption(catalog, chosen.group, id)?.labels[language],
  );
  const named = former.length > 0 ? t('mergedName', { former: former.join(', '), name }) : name;
  return markRetired(named, chosen, language);
}

function firstOf(names: string[], most: number): string {
  const named = names.slice(0, most).join(', ');
  return names.length > most ? `${named} +${names.length - most}` : named;
}

/** "Epilepsy, Stroke +3", or null for a group in which nothing is ticked. */
export function describeGroup(
  lists: Lists,
  catalog: Catalog,
  group: GroupId,
  language: Language,
): string | null {
  const chosen = listChosen(lists, catalog, group);
  if (chosen.length === 0) return null;
  const leftOut = listExceptions(lists, catalog, group);
  if (leftOut.length > 0) {
    const names = leftOut.map((id) => subjectName({ group, id }, catalog, language)).join(', ');
    const about = aboutGroup(catalog, group, language);
    return translator(language, 'filters')('allExcept', { ...about, names });
  }
  const names = chosen.map((entry) => describeChosen(entry, catalog, language));
  return firstOf(names, Math.max(MOST_NAMED, chosen.filter(hasChanged).length));
}

/** The groups in `always` are named also when they are not narrowed. */
function describeGroups(
  lists: Lists,
  catalog: Catalog,
  language: Language,
  always: GroupId[],
): string {
  const t = translator(language, 'filters');
  const all = (group: GroupId): string => t('allOf', aboutGroup(catalog, group, language));
  return [TERM_GROUP, ...groupsOf(catalog)]
    .flatMap(
      (group) =>
        describeGroup(lists, catalog, group, language) ??
        (always.includes(group) ? all(group) : []),
    )
    .join(' · ');
}

/** "Epilepsy, Stroke · RCT · All journals". */
export function describeSelection(lists: Lists, catalog: Catalog, language: Language): string {
  return describeGroups(lists, catalog, language, ['topic', 'journal']);
}

/** The reader's name for it, or that of the starting point which it equals, or what it narrows. */
export function interestName(interest: Interest, catalog: Catalog, language: Language): string {
  const key = selectionKey(interest);
  return (
    interest.name ??
    catalog.startingPoints.find(({ selection }) => selectionKey(selection) === key)?.labels[
      language
    ] ??
    (describeGroups(interest, catalog, language, []) ||
      translator(language, 'interests')('everything'))
  );
}

/** "Preclinical, “mouse” +2", or null. */
export function describeMutes(muted: Mutes, catalog: Catalog, language: Language): string | null {
  const names = listMutes(muted).map(({ group, value }) =>
    subjectName({ group, id: value }, catalog, language),
  );
  return firstOf(names, MOST_NAMED) || null;
}

/** One line for a reader's interests and mutes. */
export function describeFilter(filter: FeedFilter, catalog: Catalog, language: Language): string {
  const t = translator(language, 'interests');
  const [first = {}, second] = filter.interests;
  const count = filter.interests.length;
  const interests = second ? t('count', { count }) : describeSelection(first, catalog, language);
  const names = describeMutes(filter.muted, catalog, language);
  return names ? `${interests} · ${t('mutedNames', { names })}` : interests;
}
