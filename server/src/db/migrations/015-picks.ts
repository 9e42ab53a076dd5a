import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createPicks(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
