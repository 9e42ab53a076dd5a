import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createArticles(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table articles (
      id integer primary key,
      revision integer not null,
      "mergedInto" integer,
      pmid text,
      pmcid text,
      doi text,
      title text not null,
      authors text not null,
      "journalId" text not null,
      "pubDate" text not null,
      "pubDatePrecision" text not null,
      "indexedAt" text not null,
      "topicIds" text not null,
      "designId" text,
      "phaseId" text,
      "sourceIds" text not null,
      "summaryStatus" text not null,
      "searchIndexed" integer not null,
      retracted integer not null,
      "expressionOfConcern" integer not null,
      "hasErratum" integer not null,
      "freeFullText" integer not null
    );
    create index "articlesByPmid" on articles (pmid);
    create index "articlesByDoi" on articles (doi);
    create index "articlesMerged" on articles ("mergedInto") where "mergedInto" is not null;
    create index "articlesByJournal" on articles ("journalId", "indexedAt");
    create index "articlesToSummarize" on articles (id) where "summaryStatus" = 'pending';
    create index "articlesToIndex" on articles (id) where "searchIndexed" = 0;

    create table "articleTexts" (
      "articleId" integer primary key references articles (id),
      abstract text not null,
      copyright text,
      evidence text not null
    );

    create table "articleVersions" (
      seq integer primary key,
      "articleId" integer not null references articles (id),
      at text not null,
      "runId" text,
      quiet integer not null,
      "mergedInto" integer,
      "journalId" text not null,
      "topicIds" text not null,
      "designId" text,
      "phaseId" text
    );

    create table summaries (
      "articleId" integer not null references articles (id),
      lang text not null,
      objective text not null,
      methods text not null,
      results text not null,
      conclusion text not null,
      "generatedAt" text not null,
      primary key ("articleId", lang)
    );
    `,
  );
}
