import type { FeedPage, getFeed } from '../../../src/types/api/feed';
import type { RouteInput } from '../../../src/types/api/route';
import { SELECTION_FIELDS } from '../../../src/utils/matching/selection';
import { checkedSelection } from '../articles/checkedSelection';
import { loadCards } from '../articles/loadArticles';
import { countNew, isNew } from '../articles/matchIndex/listing';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { Context } from '../db/context';
import type { Reader } from '../http/api';
import { loadPreferences } from '../preferences/preferenceStore';
import { readCursor, writeCursor } from './cursor';
import { listFeed } from './feedOrder';
import { feedStatus } from './feedStatus';
import { loadReadState } from './readState';
import { emptiedBy } from './widening';

export async function loadFeedPage(
  context: Context,
  index: MatchIndex,
  reader: Reader,
  query: RouteInput<typeof getFeed>['query'],
): Promise<FeedPage> {
  const { db } = context.store;
  const cursor = query.cursor ? readCursor(query.cursor) : undefined;
  const [preferences, status, wasRead] = await Promise.all([
    loadPreferences(db, reader.id),
    feedStatus(context),
    query.unreadOnly ? loadReadState(db, index, reader.id) : undefined,
  ]);

  // No await from here to the page's end: the index may grow in between.
  const selected = Object.values(SELECTION_FIELDS).some((field) => query[field]);
  const selection = selected ? checkedSelection(query, index.catalog) : preferences.interests[0]!;
  const groups = index.selectGroups(selection);
  const asOf = Math.min(cursor?.asOf ?? Infinity, index.lastSeq);
  const since = query.since ?? reader.seenSeq;
  const view = { index, matching: index.intersect(groups), asOf, joinedAtSeq: reader.joinedAtSeq };
  const found = listFeed(view, cursor, query.limit + 1, (listing) => !wasRead?.(listing));
  const listings = found.slice(0, query.limit);
  const page = {
    nextCursor: found.length > query.limit ? writeCursor({ ...listings.at(-1)!, asOf }) : null,
    asOf,
    since,
    newCount: countNew(view, since),
    unread: { total: 0, new: 0, today: 0 },
    muted: { total: 0, week: 0 },
    preferenceVersion: preferences.version,
    status,
    emptiedBy: found.length === 0 && !cursor ? emptiedBy(index, groups) : null,
  };

  const ids = listings.map(({ current }) => current.articleId);
  const [cards, isRead] = await Promise.all([
    loadCards(context, ids, query.lang ?? preferences.locale),
    wasRead ?? loadReadState(db, index, reader.id, listings),
  ]);
  const items = listings.map((listing, place) => ({
    ...cards[place]!,
    listedAt: new Date(listing.arrival.at).toISOString(),
    newlyMatched: listing.arrival !== listing.current.first,
    isNew: isNew(listing.arrival, since),
    read: isRead(listing),
    interestIds: [],
    matchedTerms: [],
    importance: -listing.rank,
    leading: false,
  }));
  return { items, ...page };
}
