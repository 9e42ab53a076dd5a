import type { Db, Engine } from '../store';
import { runStatements } from './runStatements';

// Words arrive ready-made and parted by spaces, so neither engine has a say in what a word is.
const TEXT_INDEX: Record<Engine, string> = {
  sqlite: `
    create virtual table "searchIndex" using fts5(
      title, abstract, authors,
      content = '', contentless_delete = 1, tokenize = "ascii tokenchars '._'"
    );
    insert into "searchIndex" ("searchIndex", rank) values ('automerge', 16);
    insert into "searchIndex" ("searchIndex", rank) values ('crisismerge', 32);
    insert into "searchIndex" ("searchIndex", rank) values ('hashsize', 8000000);
  `,
  postgres: `
    create table "searchIndex" (rowid integer primary key, words tsvector not null);
    alter table "searchIndex" alter words set storage main;
    create index "searchIndexByWord" on "searchIndex" using gin (words);
  `,
};

export function createSearch(tx: Db, engine: Engine): Promise<void> {
  return runStatements(
    tx,
    `
    ${TEXT_INDEX[engine]}
    create index "articlesByPmcid" on articles (pmcid) where pmcid is not null;
    `,
  );
}
