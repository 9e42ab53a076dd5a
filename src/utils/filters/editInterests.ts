import { nanoid } from '@reduxjs/toolkit';
import type { Catalog } from '../../types/api/catalog';
import type { Edit, Problem } from '../../types/api/preferences';
import type { FeedFilter, GroupId, Interest, Selection } from '../../types/api/selection';
import { applyEdit, editsBetween, toChoices } from '../matching/choices';
import { findEditProblem } from '../matching/findProblem';
import {
  idsIn,
  interestsOf,
  selectionKey,
  TERM_GROUP,
  tickedGroups,
  tidyTerm,
  toInterest,
  toSelection,
  withIds,
  type Lists,
} from '../matching/selection';
import { termKey } from '../text/parseQuery';
import { covers, without } from './editSelection';

/** What can be followed or muted: an option of a group, or a term, whose text is its id. */
export interface Subject {
  group: GroupId;
  id: string;
}

/** Phases are left out: the one that readers would mute, Preclinical, is also a design. */
export const canMute = (group: GroupId): boolean => group !== 'phase';

/** From here on a follow joins an interest of its kind, which leaves the reader room for their own. */
const MOST_INTERESTS_APART = 12;

export function narrowedGroups(lists: Lists): GroupId[] {
  const groups = tickedGroups(lists).map(([group]) => group);
  return idsIn(lists, TERM_GROUP).length > 0 ? [...groups, TERM_GROUP] : groups;
}

/** As an interest, it lets every article in. */
export const isBlank = (lists: Lists): boolean => narrowedGroups(lists).length === 0;

export const holdsOnly = (lists: Lists, group: GroupId): boolean =>
  narrowedGroups(lists).join() === group;

export const newInterest = (lists: Lists = {}): Interest =>
  toInterest({ ...toSelection(lists), terms: lists.terms, id: nanoid(10) });

/** A changed interest keeps its place, and a new one comes last. */
export function withInterest(filter: FeedFilter, interest: Interest): FeedFilter {
  const changed = filter.interests.map((other) => (other.id === interest.id ? interest : other));
  return { ...filter, interests: changed.includes(interest) ? changed : [...changed, interest] };
}

/** The last interest is emptied instead. */
export function withoutInterest(filter: FeedFilter, id: string): FeedFilter {
  const interests = filter.interests.filter((interest) => interest.id !== id);
  return { ...filter, interests: interests.length > 0 ? interests : [toInterest({ id })] };
}

export function holds(lists: Lists, { group, id }: Subject, catalog: Catalog): boolean {
  const ids = idsIn(lists, group);
  if (group !== TERM_GROUP) return covers(ids, group, id, catalog);
  return ids.length > 0 && ids.map(termKey).includes(termKey(id));
}

export function withSubject<T extends Lists>(lists: T, subject: Subject, catalog: Catalog): T {
  const { group, id } = subject;
  if (holds(lists, subject, catalog)) return lists;
  return withIds(lists, group, [...idsIn(lists, group), group === TERM_GROUP ? tidyTerm(id) : id]);
}

export function withoutSubject<T extends Lists>(lists: T, subject: Subject, catalog: Catalog): T {
  const { group, id } = subject;
  const rest =
    group === TERM_GROUP
      ? idsIn(lists, group).filter((term) => termKey(term) !== termKey(id))
      : without(idsIn(lists, group), group, id, catalog);
  return withIds(lists, group, rest);
}

/** The interests that take every article on a subject, whatever else it is. */
function following(filter: FeedFilter, subject: Subject, catalog: Catalog): Interest[] {
  return filter.interests.filter(
    (interest) => holdsOnly(interest, subject.group) && holds(interest, subject, catalog),
  );
}

export function relationTo(
  filter: FeedFilter,
  subject: Subject,
  catalog: Catalog,
): 'followed' | 'muted' | null {
  if (holds(filter.muted, subject, catalog)) return 'muted';
  return following(filter, subject, catalog).length > 0 ? 'followed' : null;
}

type Change = (filter: FeedFilter, subject: Subject, catalog: Catalog) => FeedFilter;

/** It leaves the interests as they are, so that lifting the mute brings the same feed back. */
const mute: Change = (filter, subject, catalog) => ({
  ...filter,
  muted: withSubject(filter.muted, subject, catalog),
});

const unmute: Change = (filter, subject, catalog) => ({
  ...filter,
  muted: withoutSubject(filter.muted, subject, catalog),
});

/**
 * It never takes an article out of the feed. An interest of its own has its own weekly rate, and
 * cannot collide with what another device follows meanwhile.
 */
const follow: Change = (before, subject, catalog) => {
  const filter = unmute(before, subject, catalog);
  if (following(filter, subject, catalog).length > 0) return filter;
  const { interests } = filter;
  const alike = interests.filter((other) => !other.name && holdsOnly(other, subject.group)).at(-1);
  const home = (interests.length >= MOST_INTERESTS_APART && alike) || newInterest();
  return withInterest(filter, withSubject(home, subject, catalog));
};

const unfollow: Change = (filter, subject, catalog) =>
  following(filter, subject, catalog).reduce((changed, interest) => {
    const rest = withoutSubject(interest, subject, catalog);
    return isBlank(rest) ? withoutInterest(changed, interest.id) : withInterest(changed, rest);
  }, filter);

export const WISHES = { follow, unfollow, mute, unmute };
export type Wish = keyof typeof WISHES;

/** A selection takes the place of an only interest without terms, and otherwise joins the others. */
export function keepSelection(filter: FeedFilter, selection: Selection): FeedFilter {
  const [only, second] = filter.interests;
  if (only?.terms.length === 0 && !second) {
    return withInterest(filter, toInterest({ ...selection, id: only.id, name: only.name }));
  }
  const known = filter.interests.some((other) => selectionKey(other) === selectionKey(selection));
  return known ? filter : withInterest(filter, newInterest(selection));
}

export function filterEdits(before: FeedFilter, after: FeedFilter): Edit[] {
  return editsBetween({ ...toChoices(), ...before }, { ...toChoices(), ...after });
}

export function withEdits(filter: FeedFilter, edits: Edit[]): FeedFilter {
  const edited = edits.reduce(applyEdit, { ...toChoices(), ...filter });
  return { interests: interestsOf(edited), muted: edited.muted };
}

/** An interest as it is `now`, less what was added from `before` to `after`, and with what was removed. */
function withoutChange(now: Interest, before: Lists, after: Lists): Interest {
  return [...narrowedGroups(before), ...narrowedGroups(after)].reduce((interest, group) => {
    const [was, became] = [idsIn(before, group), idsIn(after, group)];
    const kept = idsIn(now, group).filter((id) => was.includes(id) || !became.includes(id));
    const removed = was.filter((id) => !became.includes(id));
    return withIds(interest, group, [...new Set([...kept, ...removed])]);
  }, now);
}

/** Undoes the change from `before` to `after`, and leaves whatever the reader has changed since. */
export function takeBack(now: FeedFilter, before: FeedFilter, after: FeedFilter): FeedFilter {
  return filterEdits(after, before).reduce((filter, edit) => {
    if (edit.kind !== 'interest' && edit.kind !== 'removeInterest')
      return withEdits(filter, [edit]);
    const id = edit.kind === 'interest' ? edit.interest.id : edit.id;
    const [was, became, is] = [before, after, now].map(({ interests }) =>
      interests.find((interest) => interest.id === id),
    );
    const named = toInterest({ ...is, id, name: is?.name ?? was?.name });
    const rest = withoutChange(named, was ?? {}, became ?? {});
    const staysBlank = is && was && isBlank(was);
    return isBlank(rest) && !staysBlank ? withoutInterest(filter, id) : withInterest(filter, rest);
  }, now);
}

/** Why the server would refuse this change, or null. */
export function findNewProblem(
  before: FeedFilter,
  after: FeedFilter,
  catalog: Catalog,
): Problem | null {
  const problems = filterEdits(before, after).map((edit) => findEditProblem(edit, after, catalog));
  // An id that this device's catalog lacks may be newer than it, so only the server can judge it.
  return problems.find((problem) => problem && problem.code !== 'unknownIds') ?? null;
}
