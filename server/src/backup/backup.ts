import { existsSync, mkdirSync } from 'node:fs';
import Database from 'better-sqlite3';
import { startNewHistory } from '../db/history';
import { connectStore, openStore, storeExists } from '../db/openStore';
import type { Store } from '../db/store';
import { noteRestore } from '../pipeline/fetch/planWindows';
import type { Controls } from '../pipeline/runs/withLock';
import { describeLocation, type Config } from '../runtime/config';
import { describeError, Refusal } from '../runtime/errors';
import { copyStore } from './copyStore';
import { createFile, withDraft } from './drafts';

/** Copies one moment of an embedded store, whoever is writing to it. */
function snapshotFile(file: string, copy: string): void {
  if (!existsSync(file)) throw new Refusal('notFound', `There is no store at ${file}`);
  const connection = new Database(file, { readonly: true });
  try {
    connection.prepare('select name from migrations').get();
    connection.prepare('vacuum into ?').run(copy);
  } catch (error) {
    throw new Refusal('invalid', `Could not copy the store in ${file}: ${describeError(error)}`);
  } finally {
    connection.close();
  }
}

async function using<T>(opening: Promise<Store>, work: (store: Store) => Promise<T>): Promise<T> {
  const store = await opening;
  return work(store).finally(() => store.close());
}

const openFile = (storeFile: string) => openStore({ storeFile, databaseUrl: undefined });

/** How many articles and readers a store has. It may be of an earlier release. */
export async function countContents({ db }: Store): Promise<{ articles: number; readers: number }> {
  const count = async (table: 'articles' | 'users'): Promise<number> => {
    const query = db.selectFrom(table).select(({ fn }) => fn.countAll().as('count'));
    return Number((await query.executeTakeFirstOrThrow()).count);
  };
  return { articles: await count('articles'), readers: await count('users') };
}

/** A backup is an embedded store in one file, from either engine. Says what it holds. */
export async function backup(
  config: Config,
  file: string,
  { evenIfUnused, ...controls }: Controls & { evenIfUnused?: boolean } = {},
): Promise<string> {
  const place = describeLocation(config);
  const advice = 'check DIGEST_DATA_DIR and DATABASE_URL';
  if (!(await storeExists(config)))
    throw new Refusal('notFound', `There is no store at ${place}; ${advice}`);
  const { articles, readers } = await using(connectStore(config), countContents);
  if (articles + readers === 0 && !evenIfUnused) {
    const unused = `The store at ${place} has neither articles nor readers`;
    throw new Refusal('conflict', `${unused}; ${advice}, or add --even-if-unused`);
  }
  await createFile(file, controls.signal, async (draft) => {
    if (!config.databaseUrl) return snapshotFile(config.storeFile, draft);
    await using(openStore(config), (from) =>
      using(openFile(draft), (to) => copyStore(from, to, controls)),
    );
  });
  return `${articles} articles and ${readers} readers`;
}

/** For a store that went back in time: no id is given out twice, and no article announced twice. */
export function markRestored(store: Store, now: Date): Promise<void> {
  return store.write(async (tx) => {
    await startNewHistory(tx);
    await noteRestore(tx, now);
  });
}

/** Fills the configured store, which must not exist yet, from a file that is left as it is. */
export async function restore(
  config: Config,
  file: string,
  { isMove, now = new Date(), ...controls }: Controls & { isMove?: boolean; now?: Date } = {},
): Promise<void> {
  const { storeFile, databaseUrl } = config;
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const fill = (draft: string): Promise<void> => {
    snapshotFile(file, draft);
    return using(openFile(draft), async (copy) => {
      if (!isMove) await markRestored(copy, now);
      if (databaseUrl) await using(openStore(config), (to) => copyStore(copy, to, controls));
    });
  };
  if (databaseUrl) return withDraft(storeFile, fill);
  // SQLite would replay a former store's log into the restored one.
  if (existsSync(`${storeFile}-wal`)) {
    throw new Refusal('conflict', `${config.dataDir} holds a store; restore into an empty folder`);
  }
  await createFile(storeFile, controls.signal, fill);
}
