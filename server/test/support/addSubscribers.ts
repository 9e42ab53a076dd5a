import { randomUUID } from 'node:crypto';
import { toFilter } from '../../../src/utils/matching/selection';

const ROWS_PER_INSERT = 1000;

function rowsOf(selection, now, seq) {
  const [userId, sessionId] = [randomUUID(), randomUUID()];
  const filter = selection.interests ? selection : toFilter(selection);
  return {
    users: {
      ...{ id: userId, email: `${userId}@example.org`, passwordHash: '', createdAt: now },
      ...{ joinedAtSeq: 0, seenSeq: seq },
    },
    sessions: { tokenHash: sessionId, userId, expiresAt: now },
    preferences: {
      ...{ userId, feedFilter: JSON.stringify(filter), notifyEnabled: 1, locale: 'en' },
      ...{ updatedAt: now, version: 1 },
    },
    devices: {
      ...{ token: userId, sessionId, userId, platform: 'ios', updatedAt: now, collectedDay: '' },
    },
  };
}

/** Writes a reader with a device and notifications on for each selection or filter. None can sign in. */
export function addSubscribers(context, selections, seenSeq = 0) {
  const now = context.clock().toISOString();
  return context.store.write(async (tx) => {
    for (let i = 0; i < selections.length; i += ROWS_PER_INSERT) {
      const readers = selections.slice(i, i + ROWS_PER_INSERT).map((s) => rowsOf(s, now, seenSeq));
      for (const table of ['users', 'sessions', 'preferences', 'devices']) {
        await tx
          .insertInto(table)
          .values(readers.map((rows) => rows[table]))
          .execute();
      }
    }
  });
}
