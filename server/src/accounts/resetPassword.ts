import { randomBytes } from 'node:crypto';
import { emailSchema } from '../../../src/types/api/accounts';
import type { Context } from '../db/context';
import { Refusal } from '../runtime/refusal';
import { findUser } from './findUser';
import { hashPassword } from './passwords';
import { forgetAttempts } from './signInAttempts';

/** Gives an account a new random password, which is returned, and ends its sessions. */
export async function resetPassword({ store }: Context, address: string): Promise<string> {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new Refusal('invalid', `${address} is not an e-mail address`);
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  await store.write(async (tx) => {
    const { id } = await findUser(tx, email);
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();
    await tx.deleteFrom('sessions').where('userId', '=', id).execute();
    await forgetAttempts(tx, id);
  });
  return password;
}
