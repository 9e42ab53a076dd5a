import { sql } from 'kysely';
import type { Db } from '../store';

/** Runs a script whose statements each end in a semicolon at the end of a line. */
export async function runStatements(tx: Db, script: string): Promise<void> {
  for (const statement of script.split(/;$/m)) {
    if (statement.trim()) await sql.raw(statement).execute(tx);
  }
}
