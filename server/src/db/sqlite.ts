import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../runtime/errors';
import type { Db, Lock, Store } from './store';

const LONGEST_WAIT_MS = 60_000;
const ERASE_AGAIN_MS = 200;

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

/** The store holds password hashes. SQLite gives a new log the mode of its database. */
function openPrivately(file: string): Database.Database {
  const connection = new Database(file, { timeout: 0 });
  for (const path of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) {
    try {
      chmodSync(path, 0o600);
    } catch {
      // Only its owner may, and `doctor` reports a store that stays open to others.
    }
  }
  return connection;
}

/** The operating system frees a file's lock when its holder dies, however it dies. */
export function tryLockFile(file: string): Lock | null {
  const connection = openPrivately(file);
  const release = async (): Promise<void> => void connection.close();
  if (tryExec(connection, 'begin immediate')) {
    return { lost: new AbortController().signal, release };
  }
  connection.close();
  return null;
}

export async function openSqlite(file: string): Promise<Store> {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const writer = openPrivately(file);
  await execInTurn(writer, 'pragma journal_mode = wal');
  writer.exec('pragma synchronous = full; pragma secure_delete = on');
  const reader = new Database(file, { readonly: true });
  const writerDb = withKysely(writer);
  let nextErasing: NodeJS.Timeout | undefined;
  const eraseTraces = (): Promise<void> =>
    writerDb.connection().execute(async () => {
      clearTimeout(nextErasing);
      if (!writer.open) return;
      try {
        if (writer.pragma('wal_checkpoint(truncate)', { simple: true }) === 0) return;
      } catch {
        // A full disk is in the way, as a reader or writer in another process can be.
      }
      nextErasing = setTimeout(eraseTraces, ERASE_AGAIN_MS).unref();
    });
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
    eraseTraces,
    close: () =>
      writerDb.connection().execute(async () => {
        reader.close();
        writer.close();
      }),
  };
}
