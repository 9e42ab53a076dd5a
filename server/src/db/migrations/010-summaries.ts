import type { Db } from '../store';
import { runStatements } from './runStatements';

/** Release 1.0's summaries left findings out, so they count as abridged until they are made again. */
export function upgradeSummaries(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    alter table summaries add column version integer not null default 1;
    alter table summaries add column abridged integer not null default 1;
    alter table summaries add column abbreviations text not null default '[]';
    alter table summaries add column untranslated text not null default '[]';
    alter table summaries add column model text;
    create index "summariesByVersion" on summaries (lang, version, "articleId");

    create table findings (
      "articleId" integer not null references articles (id),
      lang text not null,
      text text not null,
      model text,
      primary key ("articleId", lang)
    );
    `,
  );
}
