import { randomUUID } from 'node:crypto';
import {
  deleteAccount,
  signIn,
  signOut,
  signUp,
  type Session,
  type User,
} from '../../../src/types/api/accounts';
import type { Context } from '../db/context';
import { lastSeq } from '../db/lastSeq';
import type { Db } from '../db/store';
import type { Api } from '../http/api';
import {
  defaultPreferences,
  loadPreferences,
  storePreferences,
} from '../preferences/preferenceStore';
import { Refusal } from '../runtime/refusal';
import { findUser } from './findUser';
import { hashPassword, isPassword } from './passwords';
import { startSession } from './sessions';
import { countAttempt, forgetAttempts } from './signInAttempts';

export function addAccountRoutes(api: Api, { store, clock }: Context): void {
  async function openSession(tx: Db, user: Omit<User, 'locale'>): Promise<Session> {
    const { id, email, createdAt } = user;
    const { locale, version } = await loadPreferences(tx, id);
    const token = await startSession(tx, id, clock());
    return { token, user: { id, email, createdAt, locale }, onboarded: version > 0 };
  }

  api.on(signUp, async ({ body: { email, password, locale } }) => {
    const passwordHash = await hashPassword(password);
    return store.write(async (tx) => {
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
      return openSession(tx, user);
    });
  });

  api.on(signIn, async ({ body: { email, password }, request }) => {
    const wrongPassword = new Refusal('wrongPassword', 'Wrong password');
    const user = await findUser(store.db, email);
    await store.write((tx) => countAttempt(tx, user.id, request.ip, clock()));
    if (!(await isPassword(user.passwordHash, password))) throw wrongPassword;
    return store.write(async (tx) => {
      // A reset while the old password was being checked must not leave a session behind.
      if ((await findUser(tx, email)).passwordHash !== user.passwordHash) throw wrongPassword;
      await forgetAttempts(tx, user.id, request.ip);
      return openSession(tx, user);
    });
  });

  api.on(signOut, async ({ caller }) => {
    await store.write((tx) =>
      tx.deleteFrom('sessions').where('tokenHash', '=', caller.sessionId).execute(),
    );
    return { ok: true };
  });

  api.on(deleteAccount, async ({ caller }) => {
    await store.write((tx) => tx.deleteFrom('users').where('id', '=', caller.id).execute());
    return { ok: true };
  });
}
