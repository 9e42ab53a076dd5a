import type { FeedCounts, Widening } from '../../../src/types/api/feed';
import type { FeedFilter, GroupId, Interest } from '../../../src/types/api/selection';
import { listMutes } from '../../../src/utils/matching/rule';
import { loadCards } from '../articles/loadArticles';
import {
  countBits,
  emptyBits,
  forEachBit,
  intersect,
  overlapCounter,
  subtract,
  withBit,
  type Bits,
} from '../articles/matchIndex/bits';
import type { Asker, Matcher } from '../articles/matchIndex/matcher';
import { dayOf } from '../articles/matchIndex/matchIndex';
import { openView, type View } from '../articles/matchIndex/view';
import type { Context } from '../db/store';
import { DAY_MS } from '../runtime/time';
import { listFeed } from './feedOrder';

const WINDOW_DAYS = 28;
const LATEST_TITLES = 3;

interface Window {
  today: number;
  /** Of the last 28 days, the first that brought an article. */
  firstDay: number;
  /** The present versions of the articles indexed since. */
  articles: Bits;
}

const windows = new WeakMap<Matcher, Window>();

function windowOf(matcher: Matcher, today: number): Window {
  const known = windows.get(matcher);
  if (known?.today === today) return known;
  const { versions } = matcher.index;
  const window = { today, firstDay: today, articles: emptyBits(versions.length) };
  forEachBit(matcher.index.liveAt(matcher.asOf), 0, versions.length, (position) => {
    const day = dayOf(versions[position]!.first.at);
    if (day <= today - WINDOW_DAYS) return;
    withBit(window.articles, position);
    window.firstDay = Math.min(window.firstDay, day);
  });
  windows.set(matcher, window);
  return window;
}

/** Those of `among` that every group accepts, save for the one that is set aside. */
function within(among: Bits, groups: Map<GroupId, Bits>, aside?: GroupId): Bits {
  const others = [...groups].filter(([group]) => group !== aside).map(([, bits]) => bits);
  return intersect([among, ...others], among.length * 32);
}

/** The narrowed group that keeps most of `among` out. */
export function bestWidening(among: Bits, groups: Map<GroupId, Bits>): Widening | null {
  const total = countBits(within(among, groups));
  return [...groups.keys()]
    .map((group) => ({ group, gain: countBits(within(among, groups, group)) - total }))
    .reduce<Widening | null>((best, next) => (next.gain > (best?.gain ?? 0) ? next : best), null);
}

/** What a filter brought in the last four weeks, and what each option would bring `focus`. */
export async function countFeed(
  context: Context,
  matcher: Matcher,
  reader: Asker & Pick<View, 'joinedAtSeq'>,
  filter: FeedFilter,
  focus: Interest,
): Promise<FeedCounts> {
  const { index, asOf } = matcher;
  const sets = await matcher.match(filter, reader);
  const groups = await matcher.groups(focus, reader);
  const { articles, today, firstDay } = windowOf(matcher, dayOf(context.clock().getTime()));
  const days = today - firstDay + 1;
  const rate = (total: number): FeedCounts['feed'] => ({
    total,
    // Less than a week is not multiplied up, as journals publish in weekly bursts.
    perWeek: Math.round((total * 70) / Math.max(7, days)) / 10,
  });
  const unmuted = subtract(articles, sets.muted);
  const countUnmuted = overlapCounter(unmuted);

  const options: FeedCounts['options'] = {};
  const hiddenUntagged: FeedCounts['hiddenUntagged'] = {};
  for (const [group, groupIndex] of index.groups) {
    const tally = groupIndex.countWithin(within(unmuted, groups, group));
    options[group] = tally.options;
    hiddenUntagged[group] = groups.has(group) ? tally.untagged : 0;
  }

  const countHidden = overlapCounter(intersect([articles, sets.hidden], index.versions.length));
  const each: FeedCounts['muted']['each'] = {};
  for (const mute of listMutes(filter.muted)) {
    (each[mute.group] ??= {})[mute.value] = countHidden(await matcher.mute(mute, reader));
  }

  const focused = subtract(sets.interests.get(focus.id)!, sets.muted);
  const latest = listFeed(openView(index, focused, asOf, reader.joinedAtSeq), LATEST_TITLES);
  const cards = await loadCards(
    context,
    latest.map(({ articleId }) => articleId),
    'en',
  );
  const rates = [...sets.interests].map(([id, bits]) => [id, rate(countUnmuted(bits))] as const);
  return {
    from: new Date(firstDay * DAY_MS).toISOString(),
    days,
    ...rate(countUnmuted(focused)),
    options,
    hiddenUntagged,
    widening: bestWidening(unmuted, groups),
    latest: cards.map(({ id, title }) => ({ id, title })),
    interests: Object.fromEntries(rates),
    feed: rate(countUnmuted(sets.matching)),
    muted: { ...rate(countHidden(articles)), each },
  };
}
