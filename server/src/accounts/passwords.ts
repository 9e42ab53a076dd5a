import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { emailSchema } from '../../../src/types/api/accounts';
import type { Context, Db } from '../db/store';
import type { Tables } from '../db/tables';
import { Refusal } from '../runtime/errors';
import { endSessions } from './sessions';
import { countAttempt, forgetAttempts, noteSuccess } from './signInAttempts';

type UserRow = Tables['users'];

// Keyboards differ in whether they send "é" as one character or two.
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

/** An `email` is as `emailSchema` gives it. */
export async function findUser(db: Db, by: 'email' | 'id', value: string): Promise<UserRow> {
  const user = await db.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
  if (!user) throw new Refusal('accountNotFound', 'account not found');
  return user;
}

/** Does `work` in a transaction if the password is right. Every try counts against the limits. */
export async function withPassword<T>(
  { store, clock }: Context,
  { user, password, network }: { user: UserRow; password: string; network: string },
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  const wrongPassword = new Refusal('wrongPassword', 'Wrong password');
  await store.write((tx) => countAttempt(tx, user.id, network, clock()));
  if (!(await verify(user.passwordHash, normalized(password)))) throw wrongPassword;
  return store.write(async (tx) => {
    // A reset while the old password was being checked must not leave a session behind.
    if ((await findUser(tx, 'id', user.id)).passwordHash !== user.passwordHash) throw wrongPassword;
    await noteSuccess(tx, user.id, network, clock());
    return work(tx);
  });
}

/** Ends all of the reader's sessions but `keptSessionId`. */
export async function setPassword(
  tx: Db,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessions(tx, userId, keptSessionId);
  await forgetAttempts(tx, userId);
}

/** Gives an account a new random password, which is returned. */
export async function resetPassword({ store }: Context, address: string): Promise<string> {
  const { data: email } = emailSchema.safeParse(address);
  if (!email) throw new Refusal('invalid', `${address} is not an e-mail address`);
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  await store.write(async (tx) => {
    await setPassword(tx, (await findUser(tx, 'email', email)).id, passwordHash);
  });
  return password;
}
