import type { Db, Engine } from '../store';
import { runStatements } from './runStatements';

const EMPTY_INDEX: Record<Engine, string> = {
  sqlite: `insert into "searchIndex" ("searchIndex") values ('delete-all');`,
  postgres: `truncate "searchIndex";`,
};

/** Words are split in a new way, so every text waits to be indexed again. */
export function upgradeSearch(tx: Db, engine: Engine): Promise<void> {
  return runStatements(
    tx,
    `
    ${EMPTY_INDEX[engine]}
    update articles set "searchIndexed" = 0;

    create table "atomAddresses" (
      "userId" text primary key references users (id) on delete cascade,
      "tokenHash" text not null unique,
      "createdAt" text not null
    );
    `,
  );
}
