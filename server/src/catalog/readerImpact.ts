import type { ReadersAffected } from '../../../src/types/api/admin/edits';
import type { Catalog } from '../../../src/types/api/catalog';
import type { FeedFilter, GroupId, Interest } from '../../../src/types/api/selection';
import { acceptedIds, idsUnder } from '../../../src/utils/matching/criteria';
import { optionTree } from '../../../src/utils/matching/optionTree';
import { groupsOf, idsIn, interestsOf, withIds } from '../../../src/utils/matching/selection';
import type { Db } from '../db/store';
import { fromJson, toJson } from '../db/tables/columns';

interface ReaderImpact {
  readers: ReadersAffected;
  /** By reader: the filter that keeps the subspecialties that moved away. */
  rewrites: Map<string, FeedFilter>;
}

type Gets = (id: string) => boolean;

/** Whether an interest brings new articles of an option or journal. */
function reach(interest: Interest, mutedIds: string[], catalog: Catalog, group: GroupId): Gets {
  const accepted = acceptedIds(idsIn(interest, group), catalog, group);
  const muted = idsUnder(mutedIds, catalog, group);
  const { byId } = optionTree(catalog, group);
  return (id) => {
    const node = byId.get(id);
    return !!node?.active && (accepted?.has(node.id) ?? true) && !muted.has(node.id);
  };
}

/** Whether `wide` lets through all that `narrow` does, in every group but one. */
function includes(wide: Interest, narrow: Interest, catalog: Catalog, aside: GroupId): boolean {
  const holds = (all: ReadonlySet<string> | null, some: Iterable<string> | null): boolean =>
    !all || (!!some && [...some].every((id) => all.has(id)));
  const termsOf = ({ terms }: Interest): Set<string> | null => (terms[0] ? new Set(terms) : null);
  return (
    holds(termsOf(wide), termsOf(narrow)) &&
    groupsOf(catalog).every((group) => {
      const idsOf = (of: Interest): ReadonlySet<string> | null =>
        acceptedIds(idsIn(of, group), catalog, group);
      return group === aside || holds(idsOf(wide), idsOf(narrow));
    })
  );
}

function leafIds(catalog: Catalog, group: GroupId): string[] {
  // An emptied section has no children either.
  if (group === 'journal') return catalog.journals.map(({ id }) => id);
  return [...optionTree(catalog, group).byId].flatMap(([id, node]) => (node.children[0] ? [] : id));
}

interface Effect {
  /** What the reader's filter has to become, or the same object. */
  filter: FeedFilter;
  narrowed: boolean;
  widened: boolean;
  /** The ids of the interests that nothing can match any more. */
  emptied: string[];
}

/** Judges one group. Null when no option of it changed its place, state or identity. */
function judgeOf(
  before: Catalog,
  after: Catalog,
  group: GroupId,
): ((filter: FeedFilter) => Effect) | null {
  const later = optionTree(after, group).byId;
  const shifted = [...optionTree(before, group).byId].flatMap(([id, was]) => {
    const now = later.get(id);
    const same = now?.id === was.id && now.active === was.active;
    return same && now.parent?.id === was.parent?.id ? [] : id;
  });
  if (shifted.length === 0) return null;
  const stillActive = shifted.filter((id) => later.get(id)?.active);
  const movable = stillActive.filter((id) => group === 'topic' && later.get(id)?.id === id);
  const [oldLeaves, newLeaves] = [leafIds(before, group), leafIds(after, group)];

  return (filter) => {
    const mutedIds = idsIn(filter.muted, group);
    const interests = interestsOf(filter).map((was) => {
      const [had, has] = [reach(was, [], before, group), reach(was, [], after, group)];
      const moved = movable.filter((id) => had(id) && !has(id));
      const now = moved.length > 0 ? withIds(was, group, [...idsIn(was, group), ...moved]) : was;
      const [got, gets] = [reach(was, mutedIds, before, group), reach(now, mutedIds, after, group)];
      // Who takes all of a group has not chosen the option that is retired.
      return { was, now, got, gets, chosen: idsIn(was, group).length > 0 ? shifted : stillActive };
    });
    const anyBrings = (id: string, like: Interest, when: 'got' | 'gets'): boolean =>
      interests.some((other) => other[when](id) && includes(other.was, like, before, group));
    const rewritten = interests.some(({ was, now }) => now !== was);
    return {
      filter: rewritten ? { ...filter, interests: interests.map(({ now }) => now) } : filter,
      narrowed: interests.some(({ was, got, gets, chosen }) =>
        chosen.some((id) => got(id) && !gets(id) && !anyBrings(id, was, 'gets')),
      ),
      widened: interests.some(({ was, got, gets, chosen }) =>
        (chosen === shifted ? oldLeaves : mutedIds[0] ? stillActive : []).some(
          (id) => gets(id) && !got(id) && !anyBrings(id, was, 'got'),
        ),
      ),
      emptied: interests.filter(({ gets }) => !newLeaves.some(gets)).map(({ was }) => was.id),
    };
  };
}

/** What a change of the catalog does to the feeds of those who chose or muted in a group it touches. */
export async function readerImpact(db: Db, before: Catalog, after: Catalog): Promise<ReaderImpact> {
  const readers = { narrowed: 0, emptied: 0, widened: 0 };
  const rewrites = new Map<string, FeedFilter>();
  const judges = groupsOf(after).flatMap((group) => {
    const judge = judgeOf(before, after, group);
    return judge ? { group, judge } : [];
  });
  const stored = db.selectFrom('preferences').select(['userId', 'feedFilter']);
  for (const { userId, feedFilter } of judges.length > 0 ? await stored.execute() : []) {
    const original = fromJson(feedFilter);
    let filter = original;
    const effects: Effect[] = [];
    for (const { group, judge } of judges) {
      if ([...filter.interests, filter.muted].every((lists) => !idsIn(lists, group)[0])) continue;
      effects.push(judge(filter));
      filter = effects.at(-1)!.filter;
    }
    const narrowed = effects.some((effect) => effect.narrowed);
    const emptied = new Set(effects.flatMap((effect) => effect.emptied));
    if (narrowed) readers.narrowed += 1;
    if (narrowed && emptied.size === interestsOf(filter).length) readers.emptied += 1;
    if (effects.some((effect) => effect.widened)) readers.widened += 1;
    if (filter !== original) rewrites.set(userId, filter);
  }
  return { readers: { ...readers, keptMoved: rewrites.size }, rewrites };
}

/**
 * A reader who ticked a topic would lose a subspecialty that moves away, and never be told. So it
 * is ticked for them. The edit times stay, which lets an edit that they made offline still win.
 */
export async function keepMovedChoices(tx: Db, { rewrites }: ReaderImpact): Promise<void> {
  for (const [userId, filter] of rewrites) {
    await tx
      .updateTable('preferences')
      .set((row) => ({ feedFilter: toJson(filter), version: row('version', '+', 1) }))
      .where('userId', '=', userId)
      .execute();
  }
}
