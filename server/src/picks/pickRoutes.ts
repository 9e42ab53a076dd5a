import { getPicks, putDismissed, resetPicks } from '../../../src/types/api/picks';
import { resolveArticleIds } from '../articles/loadArticles';
import type { OpenMatcher } from '../articles/matchIndex/openIndex';
import { keepLatest } from '../db/bulk';
import type { Context, Db } from '../db/store';
import { feedReader } from '../feed/loadFeedPage';
import type { Api } from '../http/api';
import { openArticleWords } from './articleWords';
import { choosePicks } from './choosePicks';

/** Older ones have long left the days that picks come from. */
const KEPT = { key: 'articleId', by: 'dismissedAt', most: 1000 } as const;
const OK = { ok: true };

async function dismiss(tx: Db, userId: string, ids: number[], dismissedAt: string): Promise<void> {
  await tx
    .insertInto('dismissed')
    .values(ids.map((articleId) => ({ userId, articleId, dismissedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await keepLatest(tx, 'dismissed', { userId }, KEPT);
}

export function addPickRoutes(api: Api, context: Context, openMatcher: OpenMatcher): void {
  const { store, clock } = context;
  const loadWords = openArticleWords(store.db);

  api.on(getPicks, async ({ query, ...call }) =>
    choosePicks(context, { matcher: await openMatcher(), loadWords }, feedReader(call), query),
  );

  api.on(putDismissed, async ({ body, caller: { id: userId } }) => {
    const ids = [...new Set((await resolveArticleIds(store.db, body.articleIds)).values())];
    if (ids.length === 0) return OK;
    const { index } = await openMatcher();
    await store.write(async (tx) => {
      if (body.dismissed) return dismiss(tx, userId, ids, clock().toISOString());
      await tx
        .deleteFrom('dismissed')
        .where('userId', '=', userId)
        .where(
          'articleId',
          'in',
          ids.flatMap((id) => index.idsOf(id)),
        )
        .execute();
    });
    return OK;
  });

  api.on(resetPicks, async ({ caller: { id: userId } }) => {
    const resetAt = clock().toISOString();
    await store.write(async (tx) => {
      await tx.deleteFrom('dismissed').where('userId', '=', userId).execute();
      await tx
        .insertInto('pickResets')
        .values({ userId, resetAt })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet({ resetAt }))
        .execute();
    });
    return OK;
  });
}
