import {
  getCounts,
  getFeed,
  queryCounts,
  queryFeed,
  type FeedCounts,
} from '../../../src/types/api/feed';
import type { RouteInput } from '../../../src/types/api/route';
import { toFilter, toSelection } from '../../../src/utils/matching/selection';
import type { OpenMatcher } from '../articles/matchIndex/openIndex';
import type { Context } from '../db/store';
import type { Api } from '../http/api';
import { checkedFilter } from '../preferences/checkedFilter';
import { loadPreferences } from '../preferences/preferenceStore';
import { countFeed } from './countFeed';
import { feedReader, interestIn, loadFeedPage, type FeedReader } from './loadFeedPage';

export function addFeedRoutes(api: Api, context: Context, openMatcher: OpenMatcher): void {
  async function count(
    reader: FeedReader,
    request: RouteInput<typeof queryCounts>['body'],
  ): Promise<FeedCounts> {
    const matcher = await openMatcher();
    const filter = request.filter
      ? checkedFilter(request.filter, matcher.catalog)
      : await loadPreferences(context.store.db, reader.id);
    return countFeed(context, matcher, reader, filter, interestIn(filter, request.interestId));
  }

  api.on(getFeed, async ({ query, ...call }) => {
    const namesGroup = Object.keys(query).some((name) => name.endsWith('Ids'));
    const filter = namesGroup ? toFilter(toSelection(query)) : undefined;
    return loadFeedPage(context, await openMatcher(), feedReader(call), { ...query, filter });
  });

  api.on(queryFeed, async ({ body, ...call }) =>
    loadFeedPage(context, await openMatcher(), feedReader(call), body),
  );

  api.on(getCounts, ({ query, ...call }) =>
    count(feedReader(call), { filter: toFilter(toSelection(query)) }),
  );

  api.on(queryCounts, ({ body, ...call }) => count(feedReader(call), body));
}
