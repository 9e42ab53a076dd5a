import { sql } from 'kysely';
import type { Db } from '../store';
import { runStatements } from './runStatements';

/** One announcement takes the place of a row for each reader. A message that waits is kept. */
async function carryOverMessage(tx: Db): Promise<void> {
  const { rows } = await sql<Record<string, string | number | null>>`
    with latest as (select * from notifications order by day desc limit 1)
    select
      (select day from latest) as day,
      (select "expiresAt" from latest) as "expiresAt",
      (select min(seq) - 1 from "articleVersions" join latest using ("runId")) as "fromSeq",
      (select max(seq) from "articleVersions") as "upToSeq"`.execute(tx);
  const { day, expiresAt, fromSeq, upToSeq } = rows[0]!;
  if (!upToSeq) return;
  const value = JSON.stringify({
    day: day ?? '',
    expiresAt: expiresAt ?? '',
    fromSeq: fromSeq ?? upToSeq,
    dayFromSeq: upToSeq,
    upToSeq,
  });
  await sql`insert into meta (key, value) values ('announcement', ${value})`.execute(tx);
}

export async function createInterests(tx: Db): Promise<void> {
  await carryOverMessage(tx);
  await runStatements(
    tx,
    `
    alter table preferences rename column selection to "feedFilter";
    update preferences set "feedFilter" =
      '{"muted":{"topicIds":[],"designIds":[],"journalIds":[],"terms":[]},' ||
      '"interests":[{"id":"_first","name":null,"terms":[],' || substr("feedFilter", 2) || ']}';
    alter table preferences drop column "savedBy";
    alter table preferences add column "editTimes" text;

    create table sweeps (
      "userId" text not null references users (id) on delete cascade,
      id text not null,
      place integer not null,
      articles text not null,
      released text,
      primary key ("userId", id)
    );
    insert into sweeps
    select "userId", id, row_number() over (order by "createdAt"), '',
      '{"asOf":' || "asOf" || ',"selection":' || selection || '}'
    from "readSweeps";
    drop table "readSweeps";
    alter table reads add column "openedAt" text not null default '';

    alter table devices add column "toldSeq" integer not null default 0;
    create table "lastMessages" (
      "userId" text primary key references users (id) on delete cascade,
      day text not null
    );
    insert into "lastMessages" select "userId", max("collectedDay") from devices group by "userId";
    drop table notifications;
    `,
  );
}
