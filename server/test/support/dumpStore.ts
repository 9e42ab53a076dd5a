import { sql } from 'kysely';

export async function tableNames({ db, engine }) {
  const query =
    engine === 'sqlite'
      ? sql`select name from sqlite_master where type = 'table'`
      : sql`select tablename as name from pg_tables where schemaname = current_schema()`;
  return (await query.execute(db)).rows.map((row) => row.name).sort();
}

/** Every row of every table, in a form that is equal across engines. The search index is left out. */
export async function dumpStore(store) {
  const dump = {};
  for (const name of (await tableNames(store)).filter(
    (table) => !/^(search|sqlite_)/.test(table),
  )) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(store.db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
