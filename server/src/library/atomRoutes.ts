import {
  deleteAtomAddress,
  getAtom,
  getAtomAddress,
  postAtomAddress,
} from '../../../src/types/api/library';
import type { OpenMatcher } from '../articles/matchIndex/openIndex';
import type { Context } from '../db/store';
import { feedReader, loadFeedPage } from '../feed/loadFeedPage';
import type { Api } from '../http/api';
import { loadPreferences } from '../preferences/preferenceStore';
import { Refusal } from '../runtime/errors';
import { hashToken, newToken } from '../runtime/tokens';
import { writeAtom } from './writeAtom';

const ENTRIES = 100;

export function addAtomRoutes(api: Api, context: Context, openMatcher: OpenMatcher): void {
  const { store, clock } = context;

  api.on(getAtomAddress, async ({ caller }) => {
    const row = await store.db
      .selectFrom('atomAddresses')
      .select('createdAt')
      .where('userId', '=', caller.id)
      .executeTakeFirst();
    return { createdAt: row?.createdAt ?? null };
  });

  api.on(postAtomAddress, async ({ caller }) => {
    const token = newToken();
    const row = {
      userId: caller.id,
      tokenHash: hashToken(token),
      createdAt: clock().toISOString(),
    };
    await store.write((tx) =>
      tx
        .insertInto('atomAddresses')
        .values(row)
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
        .execute(),
    );
    return { createdAt: row.createdAt, path: `/api${getAtom.path.replace(':token', token)}` };
  });

  api.on(deleteAtomAddress, async ({ caller }) => {
    await store.write((tx) =>
      tx.deleteFrom('atomAddresses').where('userId', '=', caller.id).execute(),
    );
    return { ok: true };
  });

  api.on(getAtom, async ({ params, request }) => {
    const reader = await store.db
      .selectFrom('atomAddresses')
      .innerJoin('users', 'id', 'userId')
      .select(['id', 'joinedAtSeq', 'seenSeq', 'atomAddresses.createdAt'])
      .where('tokenHash', '=', hashToken(params.token))
      .executeTakeFirst();
    if (!reader) throw new Refusal('notFound', 'This feed address does not exist, or was revoked');
    const lang = (await loadPreferences(store.db, reader.id)).locale;
    const matcher = await openMatcher();
    const { items } = await loadFeedPage(
      context,
      matcher,
      feedReader({ caller: reader, request }),
      { limit: ENTRIES, lang },
    );
    const feed = { id: hashToken(reader.id), lang, createdAt: reader.createdAt, items };
    return { type: 'application/atom+xml' as const, text: writeAtom(feed, matcher.catalog) };
  });
}
