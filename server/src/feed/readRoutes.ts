import { putVisit, queryStates } from '../../../src/types/api/feed';
import { deleteSweep, putReads, putSweep } from '../../../src/types/api/reads';
import { toFilter, toSelection } from '../../../src/utils/matching/selection';
import { resolveArticleIds } from '../articles/loadArticles';
import { hasBit } from '../articles/matchIndex/bits';
import type { OpenMatcher } from '../articles/matchIndex/openIndex';
import { openView } from '../articles/matchIndex/view';
import { inChunks } from '../db/bulk';
import { historyId } from '../db/history';
import type { Context } from '../db/store';
import type { Api } from '../http/api';
import { checkedFilter } from '../preferences/checkedFilter';
import { Refusal } from '../runtime/errors';
import { feedReader } from './loadFeedPage';
import { addSweep, loadRead, markRead, markUnread, removeSweep } from './readState';

const OK = { ok: true };

export function addReadRoutes(api: Api, { store, clock }: Context, openMatcher: OpenMatcher): void {
  /** A device can still hold marks from before a restore, which now stand for other articles. */
  const isForeign = async (mark: { historyId?: string }): Promise<boolean> =>
    mark.historyId !== undefined && mark.historyId !== (await historyId(store.db));

  api.on(putVisit, async ({ body, caller }) => {
    const seenSeq = Math.min(body.asOf, (await openMatcher()).asOf);
    if (seenSeq <= caller.seenSeq || (await isForeign(body))) return OK;
    await store.write((tx) =>
      tx
        .updateTable('users')
        .set({ seenSeq })
        .where('id', '=', caller.id)
        .where('seenSeq', '<', seenSeq)
        .execute(),
    );
    return OK;
  });

  api.on(putReads, async ({ body, caller }) => {
    const ids = [...new Set((await resolveArticleIds(store.db, body.articleIds)).values())];
    if (ids.length === 0) return OK;
    const { index } = await openMatcher();
    await store.write((tx) =>
      body.read
        ? markRead(tx, index, caller.id, ids, clock().toISOString())
        : markUnread(tx, index, caller.id, ids),
    );
    return OK;
  });

  api.on(putSweep, async ({ params, body, caller, request }) => {
    const sent = body.filter ?? (body.selection && toFilter(toSelection(body.selection)));
    if (!sent) throw new Refusal('invalid', 'body: needs a filter or a selection');
    if (await isForeign(body)) return OK;
    const matcher = await openMatcher();
    const { matching } = await matcher.match(
      checkedFilter(sent, matcher.catalog),
      feedReader({ caller, request }),
    );
    const view = openView(matcher.index, matching, Math.min(body.asOf, matcher.asOf), 0);
    await store.write((tx) => addSweep(tx, view, caller.id, params.id));
    return OK;
  });

  api.on(deleteSweep, async ({ params, caller }) => {
    await store.write((tx) => removeSweep(tx, caller.id, params.id));
    return OK;
  });

  api.on(queryStates, async ({ body, caller }) => {
    const { index } = await openMatcher();
    const listed = [...new Set(body.articleIds.map(Number))].filter((id) => {
      const version = index.latestOf(id);
      return version && hasBit(index.live, version.position);
    });
    const read = await loadRead(store, index, caller.id);
    const rows = await inChunks(listed, (ids) =>
      store.db
        .selectFrom('articles')
        .select(['id', 'revision'])
        .where('id', 'in', ids)
        .orderBy('id')
        .execute(),
    );
    const items = rows.map(({ id, revision }) => ({
      id: String(id),
      revision,
      read: hasBit(read, index.latestOf(id)!.first.position),
    }));
    return { items };
  });
}
