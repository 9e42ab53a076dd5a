import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createSaved(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    `,
  );
}
