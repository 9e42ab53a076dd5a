import type { FeedItem } from '../../../src/types/api/feed';
import type { getPicks, PickReason, Picks } from '../../../src/types/api/picks';
import type { RouteInput } from '../../../src/types/api/route';
import type { Matcher } from '../articles/matchIndex/matcher';
import { dayOf, type MatchIndex } from '../articles/matchIndex/matchIndex';
import { openView } from '../articles/matchIndex/view';
import type { Context, Db } from '../db/store';
import { listFeed, type PlacedListing } from '../feed/feedOrder';
import { holdersOf, loadItems, openFeed, type FeedReader } from '../feed/loadFeedPage';
import { DAY_MS } from '../runtime/time';
import type { LoadWords } from './articleWords';
import { learnTaste, type Signal, type Taste } from './learnTaste';

const [USUAL_DAYS, MOST_DAYS_AWAY] = [7, 90];
const MOST_CANDIDATES = 5000;
/** The latest ones, which also lets picks follow a reader whose work changes. */
const MOST_EXAMPLES: Record<Signal, number> = { saved: 300, dismissed: 200, opened: 100 };
/** The share of the picks that is divided evenly over the interests. */
const EVEN_SHARE = 0.6;
/** A pick that gained fewer points is there for its importance. */
const TELLING_POINTS = 4;

interface Candidate {
  listing: PlacedListing;
  learnedPoints: number;
  score: number;
}

interface History {
  saved: Set<number>;
  dismissed: Set<number>;
  /** Article ids, latest first. */
  examples: Record<Signal, number[]>;
}

async function loadHistory(db: Db, userId: string): Promise<History> {
  const [reset, saves, dismissals, opens] = await Promise.all([
    db.selectFrom('pickResets').select('resetAt').where('userId', '=', userId).executeTakeFirst(),
    db
      .selectFrom('savedArticles')
      .select(['articleId', 'changedAt as at'])
      .where('userId', '=', userId)
      .where('saved', '=', 1)
      .execute(),
    db
      .selectFrom('dismissed')
      .select(['articleId', 'dismissedAt as at'])
      .where('userId', '=', userId)
      .execute(),
    db
      .selectFrom('reads')
      .select(['articleId', 'openedAt as at'])
      .where('userId', '=', userId)
      .execute(),
  ]);
  const [saved, dismissed] = [saves, dismissals].map(
    (rows) => new Set(rows.map((r) => r.articleId)),
  );
  const latest = (rows: typeof saves, signal: Signal, outweighed: Set<number>[]): number[] =>
    rows
      .filter(({ at }) => !reset || signal === 'dismissed' || at > reset.resetAt)
      .filter(({ articleId }) => !outweighed.some((ids) => ids.has(articleId)))
      .sort((a, b) => (a.at === b.at ? b.articleId - a.articleId : a.at < b.at ? 1 : -1))
      .slice(0, MOST_EXAMPLES[signal])
      .map(({ articleId }) => articleId);
  const examples = {
    dismissed: latest(dismissals, 'dismissed', []),
    saved: latest(saves, 'saved', [dismissed!]),
    opened: latest(opens, 'opened', [dismissed!, saved!]),
  };
  return { saved: saved!, dismissed: dismissed!, examples };
}

/** A week, or as long as new articles have been waiting since a point in history. */
function daysAway(index: MatchIndex, since: number, now: number): number {
  let position = index.positionAfter(since);
  while (index.versions[position]?.quiet) position += 1;
  const waited = Math.ceil((now - (index.versions[position]?.at ?? now)) / DAY_MS);
  return Math.min(MOST_DAYS_AWAY, Math.max(USUAL_DAYS, waited));
}

/** The best of a ranked list, after each interest has had its even share. */
function shareOut(
  ranked: Candidate[],
  limit: number,
  interestsOf: (candidate: Candidate) => string[],
  interestCount: number,
): Candidate[] {
  const share = Math.max(1, Math.floor((limit * EVEN_SHARE) / interestCount));
  const taken = new Map<string, number>();
  const chosen = new Set<Candidate>();
  for (const candidate of ranked) {
    if (chosen.size === limit) break;
    const ids = interestsOf(candidate);
    if (ids.every((id) => (taken.get(id) ?? 0) >= share)) continue;
    chosen.add(candidate);
    for (const id of ids) taken.set(id, (taken.get(id) ?? 0) + 1);
  }
  for (const candidate of ranked) if (chosen.size < limit) chosen.add(candidate);
  return ranked.filter((candidate) => chosen.has(candidate));
}

function reasonFor(item: FeedItem, taste: Taste | null, followed: string[]): PickReason {
  for (const kind of ['saved', 'opened'] as const) {
    const words = taste?.sharedWords(item.title, kind) ?? [];
    if (words.length > 0) return { kind, words };
  }
  const words = item.matchedTerms.filter((term) => followed.includes(term));
  return { kind: words.length > 0 ? 'term' : 'importance', words };
}

/** Ranks what the reader's feed holds by importance, plus likeness to what they chose before. */
export async function choosePicks(
  context: Context,
  { matcher, loadWords }: { matcher: Matcher; loadWords: LoadWords },
  reader: FeedReader,
  query: RouteInput<typeof getPicks>['query'],
): Promise<Picks> {
  const { index, asOf } = matcher;
  const now = context.clock().getTime();
  const feed = await openFeed(context, matcher, reader, query);
  const { saved, dismissed, examples } = await loadHistory(context.store.db, reader.id);
  const days = query.days ?? daysAway(index, Math.max(feed.since, reader.joinedAtSeq), now);
  const from = now - days * DAY_MS;
  const view = openView(index, feed.sets.matching, asOf, reader.joinedAtSeq);
  const listings = listFeed(view, MOST_CANDIDATES, { firstDay: dayOf(from) }).filter(
    ({ current, arrival, articleId }) =>
      arrival.at >= from &&
      !current.facts.retracted &&
      !index.idsOf(articleId).some((id) => dismissed.has(id)),
  );
  const unsaved = listings.filter(({ articleId }) => !saved.has(articleId));

  const learned = Object.values(examples).some((ids) => ids.length > 0);
  let taste: Taste | null = null;
  if (learned && unsaved.length > 0) {
    const wordsOf = (ids: number[]) => loadWords(ids.flatMap((id) => index.latestOf(id) ?? []));
    const words = await loadWords(unsaved.map(({ current }) => current));
    const taught = {
      saved: await wordsOf(examples.saved),
      opened: await wordsOf(examples.opened),
      dismissed: await wordsOf(examples.dismissed),
    };
    taste = await learnTaste(words, taught, reader.pause);
  }

  await reader.pause?.();
  const rank = (among: PlacedListing[], points?: number[]): Candidate[] =>
    among
      .map((listing, at) => {
        const learnedPoints = points?.[at] ?? 0;
        return { listing, learnedPoints, score: listing.importance + learnedPoints };
      })
      .sort((a, b) => b.score - a.score);
  const { interests } = feed.sets;
  const interestsOf = ({ listing }: Candidate) => holdersOf(interests, listing.current.position);
  const chosen = [
    ...shareOut(rank(unsaved, taste?.points), query.limit, interestsOf, interests.size),
    // The reader knows their saves already, so these only fill a list that would be short.
    ...rank(listings.filter(({ articleId }) => saved.has(articleId))),
  ].slice(0, query.limit);

  const items = await loadItems(
    context,
    feed,
    chosen.map(({ listing }) => listing),
  );
  return {
    items: items.map((item, at) => {
      const met = feed.filter.interests.filter(({ id }) => item.interestIds.includes(id));
      const telling = chosen[at]!.learnedPoints >= TELLING_POINTS ? taste : null;
      return {
        ...item,
        reason: reasonFor(
          item,
          telling,
          met.flatMap(({ terms }) => terms),
        ),
      };
    }),
    days,
    dismissedCount: dismissed.size,
    learned,
  };
}
