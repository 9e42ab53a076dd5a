import { insertRows } from '../db/bulk';
import type { Context, Db } from '../db/store';
import type { Reader } from '../http/api';
import { Refusal } from '../runtime/errors';
import { addDays, isoDay } from '../runtime/time';
import { hashToken, newToken } from '../runtime/tokens';

const IDLE_DAYS = 90;
const MOST_SESSIONS = 100;
const DELETION_KNOWN_DAYS = 365;

/** Past the limit, the session that was used longest ago ends. */
export async function startSession(tx: Db, userId: string, now: Date): Promise<string> {
  const token = newToken();
  const kept = tx
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('expiresAt', 'desc')
    .limit(MOST_SESSIONS - 1);
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', 'not in', kept)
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

export async function endSessions(tx: Db, userId: string, keptSessionId = ''): Promise<void> {
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptSessionId)
    .execute();
}

/** Before an account is deleted: lets its devices learn of that, and drop what they hold. */
export async function markSessionsDeleted(tx: Db, userId: string, now: Date): Promise<void> {
  const oldest = addDays(now, -DELETION_KNOWN_DAYS).toISOString();
  await tx.deleteFrom('deletedSessions').where('deletedAt', '<', oldest).execute();
  const sessions = await tx
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .execute();
  const deletedAt = isoDay(now);
  await insertRows(
    tx,
    'deletedSessions',
    sessions.map(({ tokenHash }) => ({ tokenHash, deletedAt })),
  );
}

async function refuseIfDeleted(db: Db, sessionId: string): Promise<void> {
  const deleted = await db
    .selectFrom('deletedSessions')
    .select('deletedAt')
    .where('tokenHash', '=', sessionId)
    .executeTakeFirst();
  if (deleted) throw new Refusal('accountNotFound', 'This account was deleted');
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
  if (!row) await refuseIfDeleted(store.db, sessionId);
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
