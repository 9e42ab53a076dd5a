import { randomUUID } from 'node:crypto';
import {
  changePassword,
  deleteAccount,
  signIn,
  signOut,
  signUp,
  type Session,
  type User,
} from '../../../src/types/api/accounts';
import { lastSeq } from '../db/history';
import type { Context, Db } from '../db/store';
import { networkOf, type Api } from '../http/api';
import {
  defaultPreferences,
  loadPreferences,
  storePreferences,
} from '../preferences/preferenceStore';
import { Refusal } from '../runtime/errors';
import { admitSignUp } from './invitations';
import { findUser, hashPassword, setPassword, withPassword } from './passwords';
import { markSessionsDeleted, startSession } from './sessions';
import { noteSuccess } from './signInAttempts';

export function addAccountRoutes(api: Api, context: Context): void {
  const { store, clock } = context;

  async function openSession(tx: Db, user: Omit<User, 'locale'>): Promise<Session> {
    const { id, email, createdAt } = user;
    const { locale, version } = await loadPreferences(tx, id);
    const token = await startSession(tx, id, clock());
    return { token, user: { id, email, createdAt, locale }, onboarded: version > 0 };
  }

  api.on(signUp, async ({ body: { email, password, locale, invitation }, request }) => {
    const passwordHash = await hashPassword(password);
    return store.write(async (tx) => {
      await admitSignUp(tx, context, invitation);
      const seq = await lastSeq(tx);
      const user = { id: randomUUID(), email, createdAt: clock().toISOString() };
      const added = await tx
        .insertInto('users')
        .values({ ...user, passwordHash, joinedAtSeq: seq, seenSeq: seq })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!added) throw new Refusal('emailTaken', 'An account with this e-mail address exists');
      await storePreferences(tx, defaultPreferences(user.id, locale));
      await noteSuccess(tx, user.id, networkOf(request), clock());
      return openSession(tx, user);
    });
  });

  api.on(signIn, async ({ body: { email, password }, request }) => {
    const user = await findUser(store.db, 'email', email);
    const attempt = { user, password, network: networkOf(request) };
    return withPassword(context, attempt, (tx) => openSession(tx, user));
  });

  api.on(changePassword, async ({ body: { password, newPassword }, caller, request }) => {
    const passwordHash = await hashPassword(newPassword);
    const user = await findUser(store.db, 'id', caller.id);
    const attempt = { user, password, network: networkOf(request) };
    await withPassword(context, attempt, (tx) =>
      setPassword(tx, user.id, passwordHash, caller.sessionId),
    );
    return { ok: true };
  });

  api.on(signOut, async ({ caller }) => {
    await store.write((tx) =>
      tx.deleteFrom('sessions').where('tokenHash', '=', caller.sessionId).execute(),
    );
    return { ok: true };
  });

  api.on(deleteAccount, async ({ caller }) => {
    await store.write(async (tx) => {
      await markSessionsDeleted(tx, caller.id, clock());
      await tx.deleteFrom('users').where('id', '=', caller.id).execute();
    });
    await store.eraseTraces();
    return { ok: true };
  });
}
