import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createNotifications(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    `,
  );
}
