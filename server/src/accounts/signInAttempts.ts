import { keepLatest } from '../db/bulk';
import type { Db } from '../db/store';
import { Refusal } from '../runtime/errors';
import { hashToken } from '../runtime/tokens';

const WINDOW_MINUTES = 15;
const MOST_PER_NETWORK = 10;
const MOST_PER_ACCOUNT = 100;
const KNOWN_NETWORKS = { key: 'networkHash', by: 'at', most: 10 } as const;

const hashOf = (userId: string, network: string): string => hashToken(`${userId} ${network}`);

async function isKnownNetwork(tx: Db, userId: string, network: string): Promise<boolean> {
  const known = await tx
    .selectFrom('knownNetworks')
    .select('at')
    .where('userId', '=', userId)
    .where('networkHash', '=', hashOf(userId, network))
    .executeTakeFirst();
  return known !== undefined;
}

/**
 * Counts an attempt before its password is checked, so that parallel guesses count too. Colleagues
 * on the guesser's network can still sign in, and so can the owner from where they did before.
 */
export async function countAttempt(
  tx: Db,
  userId: string,
  network: string,
  now: Date,
): Promise<void> {
  const minutesAway = (minutes: number) => new Date(now.getTime() + minutes * 60_000).toISOString();
  await tx
    .deleteFrom('signInAttempts')
    .where((eb) => eb('at', '<=', minutesAway(-WINDOW_MINUTES)).or('at', '>', minutesAway(1)))
    .execute();
  const attempts = await tx
    .selectFrom('signInAttempts')
    .select('address')
    .where('userId', '=', userId)
    .execute();
  const fromHere = attempts.filter(({ address }) => address === network);
  if (
    fromHere.length >= MOST_PER_NETWORK ||
    (attempts.length >= MOST_PER_ACCOUNT && !(await isKnownNetwork(tx, userId, network)))
  ) {
    const advice = `try again in ${WINDOW_MINUTES} minutes`;
    throw new Refusal('tooManyAttempts', `Too many wrong passwords; ${advice}`);
  }
  await tx
    .insertInto('signInAttempts')
    .values({ userId, address: network, at: now.toISOString() })
    .execute();
}

/** Forgets an account's attempts from one network, or from all. */
export async function forgetAttempts(tx: Db, userId: string, network?: string): Promise<void> {
  const attempts = tx.deleteFrom('signInAttempts').where('userId', '=', userId);
  await (network ? attempts.where('address', '=', network) : attempts).execute();
}

/** The owner has shown their password on this network. */
export async function noteSuccess(
  tx: Db,
  userId: string,
  network: string,
  now: Date,
): Promise<void> {
  await forgetAttempts(tx, userId, network);
  const at = now.toISOString();
  await tx
    .insertInto('knownNetworks')
    .values({ userId, networkHash: hashOf(userId, network), at })
    .onConflict((conflict) => conflict.columns(['userId', 'networkHash']).doUpdateSet({ at }))
    .execute();
  await keepLatest(tx, 'knownNetworks', { userId }, KNOWN_NETWORKS);
}
