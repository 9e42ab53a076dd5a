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
import type { Context } from '../db/context';
import type { Api, Reader } from '../http/api';
import { checkedFilter, loadPreferences } from '../preferences/preferenceStore';
import { countFeed } from './countFeed';
import { interestIn, loadFeedPage } from './loadFeedPage';

export function addFeedRoutes(api: Api, context: Context, openMatcher: OpenMatcher): void {
  async function count(
    reader: Reader,
    request: RouteInput<typeof queryCounts>['body'],
  ): Promise<FeedCounts> {
    const matcher = await openMatcher();
    const filter = request.filter
      ? checkedFilter(request.filter, matcher.catalog)
      : await loadPreferences(context.store.db, reader.id);
    return countFeed(context, matcher, reader, filter, interestIn(filter, request.interestId));
  }

  api.on(getFeed, async ({ query, caller }) => {
    const namesGroup = Object.keys(query).some((name) => name.endsWith('Ids'));
    const filter = namesGroup ? toFilter(toSelection(query)) : undefined;
    return loadFeedPage(context, await openMatcher(), caller, { ...query, filter });
  });

  api.on(queryFeed, async ({ body, caller }) =>
    loadFeedPage(context, await openMatcher(), caller, body),
  );

  api.on(
    getCounts,
    ({ query, caller }) => count(caller, { filter: toFilter(toSelection(query)) }) as never,
  );

  api.on(queryCounts, ({ body, caller }) => count(caller, body));
}
