import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeSearch(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
