import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createInterests(tx: Db): Promise<void> {
  return runStatements(tx, '');
}
