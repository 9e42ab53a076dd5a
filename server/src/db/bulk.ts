import { CompiledQuery, sql, type Insertable } from 'kysely';
import type { Db } from './store';
import type { Tables } from './tables';

const VALUES_PER_LOOKUP = 1000;
const ROWS_PER_INSERT = 50;

export function chunksOf<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Runs a query with an `in` list of any length, the empty one included. */
export async function inChunks<Value, Row>(
  values: readonly Value[],
  query: (chunk: Value[]) => Promise<Row[]>,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of chunksOf(values, VALUES_PER_LOOKUP)) results.push(await query(chunk));
  return results.flat();
}

/**
 * Inserts any number of rows that all have the same columns. The statement is compiled once, as
 * building it for each row costs more than the database spends on storing that row.
 */
export async function insertRows<Table extends keyof Tables & string>(
  tx: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const statements = new Map<number, string>();
  for (const chunk of chunksOf(rows, ROWS_PER_INSERT)) {
    const columns = Object.keys(rows[0]!) as (keyof (typeof rows)[number])[];
    if (!statements.has(chunk.length)) {
      const shape = chunk.map(() => rows[0]!);
      statements.set(chunk.length, tx.insertInto(table).values(shape).compile().sql);
    }
    const parameters: unknown[] = [];
    for (const row of chunk) for (const column of columns) parameters.push(row[column]);
    await tx.executeQuery(CompiledQuery.raw(statements.get(chunk.length)!, parameters));
  }
}

/** Of the rows that have these values, deletes all but the `most` latest. `key` tells them apart. */
export async function keepLatest<Table extends keyof Tables & string>(
  tx: Db,
  table: Table,
  having: Partial<Tables[Table]>,
  { key, by, most }: Record<'key' | 'by', keyof Tables[Table] & string> & { most: number },
): Promise<void> {
  const tests = Object.entries(having).map(([name, value]) => sql`${sql.ref(name)} = ${value}`);
  const rows = sql`from ${sql.table(table)} where ${sql.join(tests, sql` and `)}`;
  const latest = sql`select ${sql.ref(key)} ${rows} order by ${sql.ref(by)} desc limit ${most}`;
  await sql`delete ${rows} and ${sql.ref(key)} not in (${latest})`.execute(tx);
}
