import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeNights(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table "awaitedRecords" (
      source text not null,
      pmid text not null,
      "newsFrom" text,
      "since" text not null,
      primary key (source, pmid)
    );
    `,
  );
}
