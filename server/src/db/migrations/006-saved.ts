import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createSaved(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table "savedArticles" (
      "userId" text not null references users (id) on delete cascade,
      "articleId" integer not null references articles (id),
      saved integer not null,
      "savedAt" text not null,
      "changedAt" text not null,
      "sessionId" text not null,
      "deviceAt" text not null,
      primary key ("userId", "articleId")
    );
    `,
  );
}
