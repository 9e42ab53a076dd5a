import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeNights(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
