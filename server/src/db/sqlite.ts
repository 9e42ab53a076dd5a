import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../runtime/refusal';
import type { Db, Lock, Store } from './store';

const LONGEST_WAIT_MS = 60_000;

function withKysely(connection: Database.Database): Db {
  const statements = new LRUCache<string, Database.Statement>({
    max: 200,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => undefined };
  return new Kysely({ dialect: new SqliteDialect({ database: database as SqliteDatabase }) });
}

/** False when another connection is in the way. */
function tryExec(connection: Database.Database, statement: string): boolean {
  try {
    connection.exec(statement);
    return true;
  } catch (error) {
    if (error instanceof Database.SqliteError && error.code.startsWith('SQLITE_BUSY')) return false;
    throw error;
  }
}

// SQLite's own wait would block the event loop, and with it every reader's request.
async function execInTurn(connection: Database.Database, statement: string): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (!tryExec(connection, statement)) {
    if (performance.now() > deadline) {
      throw new Refusal('unavailable', 'Another process has kept the store locked for a minute');
    }
    await sleep(2);
  }
}

// The operating system frees a file's lock when its holder dies, however it dies.
function tryLockFile(file: string): Lock | null {
  const connection = new Database(file, { timeout: 0 });
  const release = async (): Promise<void> => void connection.close();
  if (tryExec(connection, 'begin immediate')) {
    return { lost: new AbortController().signal, release };
  }
  connection.close();
  return null;
}

export async function openSqlite(file: string): Promise<Store> {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const writer = new Database(file, { timeout: 0 });
  await execInTurn(writer, 'pragma journal_mode = wal');
  writer.exec('pragma synchronous = full; pragma secure_delete = fast');
  const reader = new Database(file, { readonly: true });
  const writerDb = withKysely(writer);
  return {
    engine: 'sqlite',
    db: withKysely(reader),
    write: (work) =>
      writerDb.connection().execute(async (tx) => {
        await execInTurn(writer, 'begin immediate');
        try {
          const result = await work(tx);
          writer.exec('commit');
          return result;
        } finally {
          if (writer.inTransaction) writer.exec('rollback');
        }
      }),
    tryLock: async (name) => tryLockFile(`${file}.${name}.lock`),
    close: () =>
      writerDb.connection().execute(async () => {
        reader.close();
        writer.close();
      }),
  };
}
