import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createReaders(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table users (
      id text primary key,
      email text not null unique,
      "passwordHash" text not null,
      "createdAt" text not null,
      "joinedAtSeq" integer not null,
      "seenSeq" integer not null
    );

    create table sessions (
      "tokenHash" text primary key,
      "userId" text not null references users (id) on delete cascade,
      "expiresAt" text not null
    );
    create index "sessionsByUser" on sessions ("userId");

    create table "signInAttempts" (
      "userId" text not null references users (id) on delete cascade,
      address text not null,
      at text not null
    );
    create index "signInAttemptsByUser" on "signInAttempts" ("userId");

    create table preferences (
      "userId" text primary key references users (id) on delete cascade,
      selection text not null,
      "notifyEnabled" integer not null,
      locale text not null,
      "updatedAt" text not null,
      version integer not null,
      "savedBy" text
    );

    create table reads (
      "userId" text not null references users (id) on delete cascade,
      "articleId" integer not null references articles (id),
      primary key ("userId", "articleId")
    );

    create table "readSweeps" (
      "userId" text not null references users (id) on delete cascade,
      id text not null,
      selection text not null,
      "asOf" integer not null,
      "createdAt" text not null,
      primary key ("userId", id)
    );
    `,
  );
}
