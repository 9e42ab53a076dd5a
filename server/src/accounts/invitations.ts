import { randomBytes } from 'node:crypto';
import type { Context, Db } from '../db/store';
import { Refusal } from '../runtime/errors';
import { addDays } from '../runtime/time';
import { hashToken } from '../runtime/tokens';

export const INVITATION_DAYS = 14;

const hashOf = (code: string): string => hashToken(code.toLowerCase().replace(/[\s-]/g, ''));

/** A code that opens one account. It is returned once; only its hash is kept. */
export async function createInvitation({ store, clock }: Context): Promise<string> {
  const code = randomBytes(8).toString('hex').match(/.{4}/g)!.join('-');
  const expiresAt = addDays(clock(), INVITATION_DAYS).toISOString();
  await store.write(async (tx) => {
    await tx.deleteFrom('invitations').where('expiresAt', '<=', clock().toISOString()).execute();
    await tx
      .insertInto('invitations')
      .values({ codeHash: hashOf(code), expiresAt })
      .execute();
  });
  return code;
}

/** Refuses whom the operator does not admit. A sign-up that fails after this keeps its invitation. */
export async function admitSignUp(tx: Db, { config, clock }: Context, code = ''): Promise<void> {
  if (config.signUp === 'open') return;
  if (config.signUp === 'closed')
    throw new Refusal('forbidden', 'Sign-up is closed on this server');
  const { numDeletedRows } = await tx
    .deleteFrom('invitations')
    .where('codeHash', '=', hashOf(code))
    .where('expiresAt', '>', clock().toISOString())
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new Refusal('forbidden', 'Sign-up needs an invitation that is unused and not expired');
  }
}
