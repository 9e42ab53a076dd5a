import type { Context } from '../db/context';
import type { Db } from '../db/store';
import type { Reader } from '../http/api';
import { addDays } from '../runtime/time';
import { hashToken, newToken } from '../runtime/tokens';

const IDLE_DAYS = 90;

export async function startSession(tx: Db, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now.toISOString())
    .execute();
  await tx
    .insertInto('sessions')
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: addDays(now, IDLE_DAYS).toISOString(),
    })
    .execute();
  return token;
}

/** The reader behind a session token. Use extends the session, at the cost of one write a week. */
export async function findReader(context: Context, token: string): Promise<Reader | undefined> {
  const { store, clock, log } = context;
  const [sessionId, now] = [hashToken(token), clock()];
  const row = await store.db
    .selectFrom('sessions')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'joinedAtSeq', 'seenSeq', 'expiresAt'])
    .where('tokenHash', '=', sessionId)
    .executeTakeFirst();
  if (!row || row.expiresAt <= now.toISOString()) return undefined;
  if (row.expiresAt < addDays(now, IDLE_DAYS - 7).toISOString()) {
    const expiresAt = addDays(now, IDLE_DAYS).toISOString();
    await store
      .write((tx) =>
        tx.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', sessionId).execute(),
      )
      // Reading must go on when the store cannot be written, as on a full disk.
      .catch((err: unknown) => log.warn({ err }, 'Could not extend a session'));
  }
  return { id: row.id, sessionId, joinedAtSeq: row.joinedAtSeq, seenSeq: row.seenSeq };
}
