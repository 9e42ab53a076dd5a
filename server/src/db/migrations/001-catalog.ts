import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createCatalog(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table meta (key text primary key, value text not null);

    create table "catalogEntries" (
      kind text not null,
      id text not null,
      value text not null,
      curated text not null,
      "activeSince" text not null,
      primary key (kind, id)
    );

    create table changes (
      id integer primary key,
      at text not null,
      who text not null,
      kind text not null,
      "subjectId" text not null,
      before text not null,
      after text not null
    );

    create table "curatorTokens" (
      "tokenHash" text primary key,
      name text not null,
      "createdAt" text not null,
      "revokedAt" text
    );
    `,
  );
}
