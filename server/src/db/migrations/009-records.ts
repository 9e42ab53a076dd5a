import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeRecords(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
