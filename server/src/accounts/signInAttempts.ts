import type { Db } from '../db/store';
import { Refusal } from '../runtime/refusal';

const WINDOW_MINUTES = 15;
const MOST_PER_ADDRESS = 10;
const MOST_PER_ACCOUNT = 100;

/**
 * Counts an attempt before its password is checked, so that parallel guesses count too. The limit
 * is on an account from one address: colleagues behind that address, and the owner elsewhere, can
 * still sign in.
 */
export async function countAttempt(
  tx: Db,
  userId: string,
  address: string,
  now: Date,
): Promise<void> {
  const oldest = new Date(now.getTime() - WINDOW_MINUTES * 60_000).toISOString();
  await tx.deleteFrom('signInAttempts').where('at', '<=', oldest).execute();
  const attempts = await tx
    .selectFrom('signInAttempts')
    .select('address')
    .where('userId', '=', userId)
    .execute();
  const fromHere = attempts.filter((attempt) => attempt.address === address);
  if (fromHere.length >= MOST_PER_ADDRESS || attempts.length >= MOST_PER_ACCOUNT) {
    const advice = `try again in ${WINDOW_MINUTES} minutes`;
    throw new Refusal('tooManyAttempts', `Too many wrong passwords; ${advice}`);
  }
  await tx
    .insertInto('signInAttempts')
    .values({ userId, address, at: now.toISOString() })
    .execute();
}

/** Forgets an account's attempts from one address, or from all. */
export async function forgetAttempts(tx: Db, userId: string, address?: string): Promise<void> {
  const attempts = tx.deleteFrom('signInAttempts').where('userId', '=', userId);
  await (address ? attempts.where('address', '=', address) : attempts).execute();
}
