import type { Catalog } from '../../types/api/catalog';
import { FIRST_INTEREST_ID } from '../../types/api/preferences';
import type { FeedFilter, GroupId, Interest, Mutes, Selection } from '../../types/api/selection';
import { optionTree } from './optionTree';

/** Stands for the terms wherever a group is named. */
export const TERM_GROUP = 'term';

/** A selection, an interest or the mutes. */
export type Lists = Partial<Selection> & { terms?: string[] };

const fieldOf = (group: GroupId): string => (group === TERM_GROUP ? 'terms' : `${group}Ids`);

const asText = (value: unknown): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

/** The catalog's groups, in display order. */
export function groupsOf(catalog: Catalog): GroupId[] {
  return catalog.groups.map(({ id }) => id);
}

export function idsIn(lists: Lists, group: GroupId): string[] {
  return (lists as Record<string, string[] | undefined>)[fieldOf(group)] ?? [];
}

export function withIds<T extends Lists>(lists: T, group: GroupId, ids: string[]): T {
  return { ...lists, [fieldOf(group)]: ids };
}

/** Each group in which something is ticked, with its ids. The terms are not among them. */
export function tickedGroups(lists: Lists): [GroupId, string[]][] {
  const groups: [GroupId, string[]][] = [];
  for (const [field, list] of Object.entries<unknown>(lists)) {
    if (!field.endsWith('Ids') || !list) continue;
    const ids = Array.isArray(list) ? list.map(asText) : asText(list).split(',');
    if (ids.length > 0) groups.push([field.slice(0, -'Ids'.length), ids]);
  }
  return groups;
}

function copyTicks<T extends Lists>(source: Lists, blank: T): T {
  return tickedGroups(source).reduce(
    (lists, [group, ids]) => withIds(lists, group, [...new Set(ids)]),
    blank,
  );
}

/** Just the id lists of anything that has some of them; a missing one means all. */
export function toSelection(source: Lists): Selection {
  return copyTicks(source, { topicIds: [], designIds: [], phaseIds: [], journalIds: [] });
}

/** A term as it is kept and compared. */
export function tidyTerm(term: string): string {
  return term.replace(/\s+/g, ' ').trim();
}

const tidyTerms = (terms: string[] = []): string[] => [...new Set(terms.map(tidyTerm))];

/** A whole interest with nothing else on it. Without arguments it matches everything. */
export function toInterest(source: Partial<Interest> = {}): Interest {
  const { id = FIRST_INTEREST_ID, name, terms } = source;
  return { id, name: name?.trim() || null, ...toSelection(source), terms: tidyTerms(terms) };
}

export function toMutes(source: Partial<Mutes> = {}): Mutes {
  const blank = { topicIds: [], designIds: [], journalIds: [] };
  return { ...copyTicks(source, blank), terms: tidyTerms(source.terms) };
}

/** The filter of one selection or interest. */
export function toFilter(source: Partial<Interest> = {}, muted: Mutes = toMutes()): FeedFilter {
  return { interests: [toInterest(source)], muted };
}

/** A filter's interests. With none left, one that matches everything stands in. */
export function interestsOf({ interests }: FeedFilter): [Interest, ...Interest[]] {
  const [first = toInterest(), ...others] = interests;
  return [first, ...others];
}

/** Every term that a filter follows or mutes, once. */
export function termsOf({ interests, muted }: FeedFilter): string[] {
  return [...new Set([...interests, muted].flatMap(({ terms }) => terms))];
}

/** Equal for selections, interests or mutes that hold the same ids and terms. */
export function selectionKey(lists: Lists): string {
  const groups = [...tickedGroups(lists), [TERM_GROUP, idsIn(lists, TERM_GROUP)] as const];
  return groups
    .map(([group, ids]) => JSON.stringify([group, ...[...new Set(ids)].sort()]))
    .sort()
    .join('');
}

/** Equal for filters that give the same feed under the same interest ids. Names do not count. */
export function filterKey(filter: FeedFilter): string {
  const interests = interestsOf(filter).map((interest) => [interest.id, selectionKey(interest)]);
  return JSON.stringify([interests, selectionKey(filter.muted)]);
}

export function unknownIds(lists: Lists, catalog: Catalog): string[] {
  return tickedGroups(lists).flatMap(([group, ids]) => {
    const { byId } = optionTree(catalog, group);
    return ids.filter((id) => !byId.has(id));
  });
}
