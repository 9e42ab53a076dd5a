import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createSearch(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    `,
  );
}
