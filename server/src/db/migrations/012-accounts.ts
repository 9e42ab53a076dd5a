import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeAccounts(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table "knownNetworks" (
      "userId" text not null references users (id) on delete cascade,
      "networkHash" text not null,
      at text not null,
      primary key ("userId", "networkHash")
    );

    create table "deletedSessions" ("tokenHash" text primary key, "deletedAt" text not null);
    create index "deletedSessionsByAge" on "deletedSessions" ("deletedAt");

    create table invitations ("codeHash" text primary key, "expiresAt" text not null);
    `,
  );
}
