import type { Db } from '../store';
import { runStatements } from './runStatements';

export function upgradeSummaries(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
