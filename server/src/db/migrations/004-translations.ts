import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createTranslations(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    `,
  );
}
