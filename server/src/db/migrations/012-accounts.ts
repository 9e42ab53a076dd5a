import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeAccounts(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
