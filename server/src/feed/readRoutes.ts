import { deleteSweep, putReads, putSweep } from '../../../src/types/api/reads';
import { selectionKey } from '../../../src/utils/matching/selection';
import type { OpenIndex } from '../articles/matchIndex/openIndex';
import { resolveArticleIds } from '../articles/resolveArticleIds';
import type { Context } from '../db/context';
import type { Db } from '../db/store';
import { fromJson, toJson } from '../db/tables/columns';
import type { Api } from '../http/api';

const MOST_SWEEPS = 200;
const OK = { ok: true };

/** A sweep covers the earlier ones of its selection. The one before it stays, for an undo. */
async function dropCoveredSweeps(tx: Db, userId: string): Promise<void> {
  const sweeps = await tx
    .selectFrom('readSweeps')
    .select(['id', 'selection'])
    .where('userId', '=', userId)
    .orderBy('asOf', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
  const seen = new Map<string, number>();
  const covered = sweeps.filter(({ selection }, place) => {
    const key = selectionKey(fromJson(selection));
    const later = seen.get(key) ?? 0;
    seen.set(key, later + 1);
    return later >= 2 || place >= MOST_SWEEPS;
  });
  for (const { id } of covered) await dropSweep(tx, userId, id);
}

async function dropSweep(tx: Db, userId: string, id: string): Promise<void> {
  await tx.deleteFrom('readSweeps').where('userId', '=', userId).where('id', '=', id).execute();
}

export function addReadRoutes(api: Api, { store, clock }: Context, openIndex: OpenIndex): void {
  api.on(putReads, async ({ body, caller }) => {
    const ids = new Set((await resolveArticleIds(store.db, body.articleIds)).values());
    if (ids.size === 0) return OK;
    await store.write((tx) =>
      tx
        .insertInto('reads')
        .values([...ids].map((articleId) => ({ userId: caller.id, articleId })))
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    return OK;
  });

  api.on(putSweep, async ({ params, body, caller }) => {
    const sweep = {
      userId: caller.id,
      id: params.id,
      selection: toJson(body.selection ?? body.filter!.interests[0]!),
      asOf: Math.min(body.asOf, (await openIndex()).lastSeq),
      createdAt: clock().toISOString(),
    };
    await store.write(async (tx) => {
      await tx
        .insertInto('readSweeps')
        .values(sweep)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await dropCoveredSweeps(tx, caller.id);
    });
    return OK;
  });

  api.on(deleteSweep, async ({ params, caller }) => {
    await store.write((tx) => dropSweep(tx, caller.id, params.id));
    return OK;
  });
}
