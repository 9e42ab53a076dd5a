import { getCounts, getFeed, putVisit } from '../../../src/types/api/feed';
import { checkedSelection } from '../articles/checkedSelection';
import { loadCards } from '../articles/loadArticles';
import type { OpenIndex } from '../articles/matchIndex/openIndex';
import type { Context } from '../db/context';
import type { Api } from '../http/api';
import { countOptions } from './countOptions';
import { listFeed } from './feedOrder';
import { loadFeedPage } from './loadFeedPage';

const LATEST_TITLES = 3;

export function addFeedRoutes(api: Api, context: Context, openIndex: OpenIndex): void {
  api.on(getFeed, async ({ query, caller }) =>
    loadFeedPage(context, await openIndex(), caller, query),
  );

  api.on(getCounts, async ({ query, caller: { joinedAtSeq } }) => {
    const index = await openIndex();
    const groups = index.selectGroups(checkedSelection(query, index.catalog));
    const counts = countOptions(index, groups, context.clock());
    const view = { index, matching: index.intersect(groups), asOf: index.lastSeq, joinedAtSeq };
    const ids = listFeed(view, undefined, LATEST_TITLES).map(({ current }) => current.articleId);
    const cards = await loadCards(context, ids, 'en');
    return { ...counts, latest: cards.map(({ id, title }) => ({ id, title })) };
  });

  api.on(putVisit, async ({ body, caller }) => {
    const seenSeq = Math.min(body.asOf, (await openIndex()).lastSeq);
    if (seenSeq > caller.seenSeq) {
      await context.store.write((tx) =>
        tx
          .updateTable('users')
          .set({ seenSeq })
          .where('id', '=', caller.id)
          .where('seenSeq', '<', seenSeq)
          .execute(),
      );
    }
    return { ok: true };
  });
}
