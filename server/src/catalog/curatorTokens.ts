import { nameSchema } from '../../../src/types/api/admin/edits';
import type { Context } from '../db/store';
import { Refusal } from '../runtime/errors';
import { hashToken, newToken } from '../runtime/tokens';
import { logChanges } from './changeLog';
import { validated } from './validated';

interface CuratorToken {
  name: string;
  createdAt: string;
  revokedAt: string | null;
}

export function findCurator(
  { store }: Context,
  token: string,
): Promise<{ name: string } | undefined> {
  return store.db
    .selectFrom('curatorTokens')
    .select('name')
    .where('tokenHash', '=', hashToken(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export function listCuratorTokens({ store }: Context): Promise<CuratorToken[]> {
  return store.db
    .selectFrom('curatorTokens')
    .select(['name', 'createdAt', 'revokedAt'])
    .orderBy('createdAt')
    .execute();
}

/** The token is returned once; only its hash is kept. */
export async function createCuratorToken(
  { store, clock }: Context,
  who: string,
  typedName: string,
): Promise<string> {
  const name = validated(nameSchema(60), typedName, 'The name');
  const token = newToken();
  const at = clock().toISOString();
  await store.write(async (tx) => {
    const taken = await tx
      .selectFrom('curatorTokens')
      .select('name')
      .where('name', '=', name)
      .where('revokedAt', 'is', null)
      .executeTakeFirst();
    if (taken) throw new Refusal('conflict', `${name} already has a token; revoke that one first`);
    await tx
      .insertInto('curatorTokens')
      .values({ tokenHash: hashToken(token), name, createdAt: at, revokedAt: null })
      .execute();
    await logChanges(tx, [
      { at, who, kind: 'token', subjectId: name, before: null, after: { valid: true } },
    ]);
  });
  return token;
}

export function revokeCuratorToken(
  { store, clock }: Context,
  who: string,
  name: string,
): Promise<void> {
  const at = clock().toISOString();
  return store.write(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('curatorTokens')
      .set({ revokedAt: at })
      .where('name', '=', name)
      .where('revokedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw new Refusal('notFound', `No valid token has the name "${name}"`);
    await logChanges(tx, [
      { at, who, kind: 'token', subjectId: name, before: { valid: true }, after: { valid: false } },
    ]);
  });
}
