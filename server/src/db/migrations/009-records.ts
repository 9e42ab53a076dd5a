import { sql } from 'kysely';
import type { Db } from '../store';
import { runStatements } from './runStatements';

/** The review that follows an upgrade fills these columns from the stored records. */
export async function upgradeRecords(tx: Db): Promise<void> {
  await runStatements(
    tx,
    `
    alter table articles add volume text;
    alter table articles add issue text;
    alter table articles add "issueYear" integer;
    alter table articles add pages text;
    alter table articles add "moreTags" text not null default '{}';
    alter table articles add participants integer;
    alter table articles add pilot integer not null default 0;
    alter table articles add centrality double precision not null default 1;
    alter table articles add listed integer not null default 1;

    alter table "articleVersions" add "moreTags" text not null default '{}';
    alter table "articleVersions" add "hasAbstract" integer not null default 1;
    alter table "articleVersions" add participants integer;
    alter table "articleVersions" add pilot integer not null default 0;
    alter table "articleVersions" add centrality double precision not null default 1;
    alter table "articleVersions" add retracted integer not null default 0;
    alter table "articleVersions" add listed integer not null default 1;
    update "articleVersions" set retracted = 1
      where "articleId" in (select id from articles where retracted = 1);
    update "articleVersions" set "hasAbstract" = 0
      where "articleId" in (select "articleId" from "articleTexts" where abstract = '[]');

    alter table "sourceRecords" add "titleKey" text not null default '';
    alter table "sourceRecords" add cites text not null default '';
    alter table "sourceRecords" add unclassified integer not null default 0;
    create index "recordsByTitle" on "sourceRecords" ("titleKey", source);
    create index "recordsUnclassified" on "sourceRecords" (unclassified) where unclassified = 1;
    `,
  );
  await sql`
    update "catalogEntries" set value = '{"top":false,' || substr(value, 2) where kind = 'journal'
  `.execute(tx);
}
