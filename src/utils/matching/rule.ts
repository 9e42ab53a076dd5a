import type { Catalog } from '../../types/api/catalog';
import type { FeedFilter, GroupId, Interest, Mutes } from '../../types/api/selection';
import { acceptedIds, idsUnder } from './criteria';
import { interestsOf, TERM_GROUP, tickedGroups } from './selection';
import { tagsInGroup, type Tags } from './tags';

/** Whether the article in question has a term in its title, abstract or authors. */
export type HasTerm = (term: string) => boolean;

export interface InterestVerdict {
  interest: Interest;
  /** The narrowed groups, `term` included, in which the article has no value. None means a match. */
  excludedBy: GroupId[];
  /** Those of the interest's terms that the article has. */
  terms: string[];
}

export interface Mute {
  group: GroupId;
  value: string;
}

export interface Verdict {
  /** Some interest matches, and no mute does. */
  matches: boolean;
  interests: InterestVerdict[];
  mutedBy: Mute[];
}

export function listMutes(muted: Mutes): Mute[] {
  return [...tickedGroups(muted), [TERM_GROUP, muted.terms] as const].flatMap(([group, values]) =>
    values.map((value) => ({ group, value })),
  );
}

/**
 * The matching rule. Within an interest, groups are ANDed and the values of one group are ORed. The
 * feed is the union of the interests. A mute hides what positively has it, and wins over them all.
 */
export function createRule(
  filter: FeedFilter,
  catalog: Catalog,
): (article: Tags, hasTerm: HasTerm) => Verdict {
  const mutes = listMutes(filter.muted).map((mute) => ({
    mute,
    hides: idsUnder([mute.value], catalog, mute.group),
  }));
  const narrowings = interestsOf(filter).map((interest) => ({
    interest,
    groups: tickedGroups(interest).flatMap(([group, ticked]) => {
      const accepted = acceptedIds(ticked, catalog, group);
      return accepted ? [{ group, accepted }] : [];
    }),
  }));

  return (article, hasTerm) => {
    const interests = narrowings.map(({ interest, groups }) => {
      const excludedBy = groups
        .filter(
          ({ group, accepted }) => !tagsInGroup(article, group).some((id) => accepted.has(id)),
        )
        .map(({ group }) => group);
      const terms = interest.terms.filter((term) => hasTerm(term));
      if (interest.terms.length > 0 && terms.length === 0) excludedBy.push(TERM_GROUP);
      return { interest, excludedBy, terms };
    });
    const mutedBy = mutes
      .filter(({ mute: { group, value }, hides }) =>
        group === TERM_GROUP
          ? hasTerm(value)
          : tagsInGroup(article, group).some((id) => hides.has(id)),
      )
      .map(({ mute }) => mute);
    const wanted = interests.some(({ excludedBy }) => excludedBy.length === 0);
    return { matches: wanted && mutedBy.length === 0, interests, mutedBy };
  };
}
