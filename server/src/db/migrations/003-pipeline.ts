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
      pmid text,
      pmcid text,
      doi text,
      "journalId" text not null,
      "articleId" integer references articles (id),
      "heldBack" integer not null,
      "arrivedOn" text not null,
      record text not null,
      abstract text,
      primary key (source, key)
    );
    create index "recordsByPmid" on "sourceRecords" (pmid);
    create index "recordsByPmcid" on "sourceRecords" (pmcid) where pmcid is not null;
    create index "recordsByDoi" on "sourceRecords" (doi) where doi is not null;
    create index "recordsByArticle" on "sourceRecords" ("articleId");
    create index "recordsByJournal" on "sourceRecords" ("journalId", "arrivedOn");
    create index "recordsHeldBack" on "sourceRecords" ("heldBack", "journalId");

    create table notices (pmid text not null, kind text not null, primary key (pmid, kind));

    create table "articleCorrections" (
      "articleId" integer primary key references articles (id),
      tags text not null
    );

    create table coverage (
      source text not null,
      "journalId" text not null,
      identifiers text not null,
      "coveredAt" text not null,
      primary key (source, "journalId")
    );

    create table "unrecognisedJournals" (
      source text not null,
      "journalId" text not null,
      primary key (source, "journalId")
    );
    `,
  );
}
