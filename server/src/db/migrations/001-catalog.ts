import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createCatalog(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    create table meta (key text primary key, value text not null);
    `,
  );
}
