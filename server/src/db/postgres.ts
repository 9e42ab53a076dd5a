import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Db, Lock, Store } from './store';

// The operator's URL may name a schema, and stores in different schemas must not share locks.
const LOCK_KEY = "hashtext(current_schema() || '/neurodigest')";

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

async function tryAdvisoryLock(settings: pg.ClientConfig, name: string): Promise<Lock | null> {
  const client = new pg.Client(settings);
  const lost = new AbortController();
  client.on('error', (error) => lost.abort(error));
  await client.connect();
  const release = (): Promise<void> => client.end();
  const { rows } = await client.query<{ locked: boolean }>(
    `select pg_try_advisory_lock(${LOCK_KEY}, hashtext($1)) as locked`,
    [name],
  );
  if (rows[0]?.locked) return { lost: lost.signal, release };
  await release();
  return null;
}

export function openPostgres(connectionString: string): Store {
  const settings = { connectionString, types, keepAlive: true, connectionTimeoutMillis: 10_000 };
  // Writers queue on a connection of their own, so that waiting ones never starve the readers.
  const connect = (max: number): Db => {
    const pool = new pg.Pool({ ...settings, max });
    // A lost connection fails the query that was using it; the pool then opens another.
    const ignore = (): void => undefined;
    pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
    return new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
  };
  const [db, writerDb] = [connect(10), connect(1)];
  return {
    engine: 'postgres',
    db,
    write: (work) =>
      writerDb.transaction().execute(async (tx) => {
        await sql`select pg_advisory_xact_lock(${sql.raw(LOCK_KEY)}, 0)`.execute(tx);
        return work(tx);
      }),
    tryLock: (name) => tryAdvisoryLock(settings, name),
    eraseTraces: async () => undefined,
    close: async () => void (await Promise.all([db.destroy(), writerDb.destroy()])),
  };
}
