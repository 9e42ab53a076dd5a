import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createTranslations(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table "translationQueue" (
      "articleId" integer not null references articles (id),
      lang text not null,
      "indexedAt" text not null,
      failures integer not null,
      primary key ("articleId", lang)
    );
    create index "translationQueueInOrder"
      on "translationQueue" (failures desc, "indexedAt", "articleId");
    `,
  );
}
