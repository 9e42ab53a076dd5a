import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createPipeline(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table runs (
      id text primary key,
      kind text not null,
      state text not null,
      "startedAt" text not null,
      "finishedAt" text,
      fetched integer not null,
      added integer not null,
      errors integer not null,
      "sourcesDown" integer not null,
      details text not null
    );
    create index "runsByStart" on runs ("startedAt");

    create table "sourceRecords" (
      source text not null,
      key text not null,
      "journalId" text not null,
      "articleId" integer references articles (id),
      "heldBack" integer not null,
      record text not null,
      primary key (source, key)
    );
    `,
  );
}
