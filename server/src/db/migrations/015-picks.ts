import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createPicks(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table dismissed (
      "userId" text not null references users (id) on delete cascade,
      "articleId" integer not null references articles (id),
      "dismissedAt" text not null,
      primary key ("userId", "articleId")
    );

    create table "pickResets" (
      "userId" text primary key references users (id) on delete cascade,
      "resetAt" text not null
    );
    `,
  );
}
