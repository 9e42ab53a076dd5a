import type { FastifyRequest } from 'fastify';
import type { Language } from '../../../src/types/api/common';
import type { FeedItem, FeedPage, queryFeed } from '../../../src/types/api/feed';
import type { RouteInput } from '../../../src/types/api/route';
import type { FeedFilter, Interest } from '../../../src/types/api/selection';
import { interestsOf, termsOf } from '../../../src/utils/matching/selection';
import { loadCards } from '../articles/loadArticles';
import { countBits, hasBit, subtract, type Bits } from '../articles/matchIndex/bits';
import type { Asker, FilterSets, Matcher } from '../articles/matchIndex/matcher';
import { countListedSince, countNew, isNew, openView } from '../articles/matchIndex/view';
import type { Context } from '../db/store';
import type { Reader } from '../http/api';
import { takeTurn } from '../http/callerLimits';
import { checkedFilter } from '../preferences/checkedFilter';
import { loadPreferences } from '../preferences/preferenceStore';
import { Refusal } from '../runtime/errors';
import { DAY_MS } from '../runtime/time';
import { bestWidening } from './countFeed';
import { listFeed, readCursor, writeCursor, type PlacedListing } from './feedOrder';
import { feedStatus } from './feedStatus';
import { isLeading } from './importance';
import { loadRead, unreadView, type ArticleSet } from './readState';

export type FeedReader = Asker & Pick<Reader, 'joinedAtSeq' | 'seenSeq'>;
type PageRequest = Partial<RouteInput<typeof queryFeed>['body']> & { limit: number };

/** One reader's feed under one filter, ready to be listed. */
export interface OpenFeed {
  filter: FeedFilter;
  sets: FilterSets;
  terms: Map<string, Bits>;
  read: ArticleSet;
  since: number;
  lang: Language;
  preferenceVersion: number;
}

/** The reader of a call, whose costly work then counts against their share of the thread. */
export function feedReader<Caller>(call: {
  caller: Caller;
  request: FastifyRequest;
}): Caller & Pick<Asker, 'pause'> {
  return { ...call.caller, pause: () => takeTurn(call.request) };
}

export function interestIn(filter: FeedFilter, id: string | undefined): Interest {
  const interest = interestsOf(filter).find((other) => id === undefined || other.id === id);
  if (!interest) throw new Refusal('unknownIds', `There is no interest with the id "${id}"`, [id!]);
  return interest;
}

export async function openFeed(
  { store }: Context,
  matcher: Matcher,
  reader: FeedReader,
  request: Pick<PageRequest, 'filter' | 'interestId' | 'since' | 'lang'>,
): Promise<OpenFeed> {
  const [preferences, read] = await Promise.all([
    loadPreferences(store.db, reader.id),
    loadRead(store, matcher.index, reader.id),
  ]);
  const whole = request.filter ? checkedFilter(request.filter, matcher.catalog) : preferences;
  const interests = request.interestId ? [interestIn(whole, request.interestId)] : whole.interests;
  const filter = { interests, muted: whole.muted };
  const sets = await matcher.match(filter, reader);
  const terms = new Map<string, Bits>();
  for (const term of termsOf(filter)) terms.set(term, await matcher.term(term, reader));
  const { since = reader.seenSeq, lang = preferences.locale } = request;
  return { filter, sets, terms, read, since, lang, preferenceVersion: preferences.version };
}

/** The keys of the sets that hold a position. */
export function holdersOf(sets: Map<string, Bits>, position: number): string[] {
  const keys: string[] = [];
  sets.forEach((bits, key) => hasBit(bits, position) && keys.push(key));
  return keys;
}

export async function loadItems(
  context: Context,
  { sets, terms, read, since, lang }: OpenFeed,
  listings: PlacedListing[],
): Promise<FeedItem[]> {
  const cards = await loadCards(
    context,
    listings.map(({ articleId }) => articleId),
    lang,
  );
  return listings.map(({ current, arrival, importance }, place) => ({
    ...cards[place]!,
    listedAt: new Date(arrival.at).toISOString(),
    newlyMatched: arrival !== current.first && isNew(arrival, since),
    isNew: isNew(arrival, since),
    read: hasBit(read, current.first.position),
    interestIds: holdersOf(sets.interests, current.position),
    matchedTerms: holdersOf(terms, current.position),
    importance,
    leading: isLeading(cards[place]!.designId, importance),
  }));
}

/** For a feed of one interest in which nothing matches: the group that keeps most articles out. */
async function emptiedBy(
  matcher: Matcher,
  reader: Asker,
  { filter, sets }: OpenFeed,
): Promise<FeedPage['emptiedBy']> {
  const [interest, ...others] = interestsOf(filter);
  if (others.length > 0) return null;
  const groups = await matcher.groups(interest, reader);
  return bestWidening(subtract(matcher.index.liveAt(matcher.asOf), sets.muted), groups);
}

/** Reading a page records no visit. */
export async function loadFeedPage(
  context: Context,
  matcher: Matcher,
  reader: FeedReader,
  request: PageRequest,
): Promise<FeedPage> {
  const { limit, unreadOnly, mutedOnly } = request;
  const after = request.cursor ? readCursor(request.cursor) : undefined;
  const [feed, status] = await Promise.all([
    openFeed(context, matcher, reader, request),
    feedStatus(context),
  ]);
  const { sets, since, preferenceVersion } = feed;
  const asOf = Math.min(after?.asOf ?? Infinity, matcher.asOf);
  const hidden = openView(matcher.index, sets.hidden, asOf, reader.joinedAtSeq);
  const view = mutedOnly
    ? hidden
    : openView(matcher.index, sets.matching, asOf, reader.joinedAtSeq);
  const unread = unreadView(view, feed.read);
  const found = listFeed(unreadOnly ? unread : view, limit + 1, { after });
  const listings = found.slice(0, limit);
  const now = context.clock().getTime();
  const isEmpty = found.length === 0 && !mutedOnly && countBits(view.shown) === 0;
  return {
    items: await loadItems(context, feed, listings),
    nextCursor: found.length > limit ? writeCursor(listings.at(-1)!, asOf) : null,
    asOf,
    since,
    newCount: countNew(view, since),
    unread: {
      total: countBits(unread.shown),
      new: countNew(unread, since),
      today: countListedSince(unread, now - DAY_MS),
    },
    muted: { total: countBits(hidden.shown), week: countListedSince(hidden, now - 7 * DAY_MS) },
    preferenceVersion,
    status,
    emptiedBy: isEmpty && !after ? await emptiedBy(matcher, reader, feed) : null,
  };
}
