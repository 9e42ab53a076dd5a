import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createNotifications(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table devices (
      token text primary key,
      "sessionId" text not null unique references sessions ("tokenHash") on delete cascade,
      "userId" text not null references users (id) on delete cascade,
      platform text not null,
      "updatedAt" text not null,
      "collectedDay" text not null
    );
    create index "devicesByUser" on devices ("userId");

    create table notifications (
      "userId" text primary key references users (id) on delete cascade,
      day text not null,
      "runId" text not null,
      count integer not null,
      "upToSeq" integer not null,
      "expiresAt" text not null
    );
    `,
  );
}
