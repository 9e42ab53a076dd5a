import { chmodSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { openStore } from '../db/openStore';
import type { Store } from '../db/store';
import { describeError } from '../runtime/describeError';
import { Refusal } from '../runtime/refusal';

/** Copies one moment of an embedded store, whoever is writing to it. */
export function snapshotFile(file: string, copy: string): void {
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

export async function withStore(
  location: { storeFile: string; databaseUrl?: string },
  work: (store: Store) => Promise<void>,
): Promise<void> {
  const store = await openStore({ databaseUrl: undefined, ...location });
  await work(store).finally(() => store.close());
}

/** Hands `work` a name beside `file` for a file that is gone afterwards. */
export async function withDraft(
  file: string,
  work: (draft: string) => Promise<void>,
): Promise<void> {
  if (!existsSync(dirname(file)))
    throw new Refusal('notFound', `There is no folder ${dirname(file)}`);
  const folder = mkdtempSync(join(dirname(file), '.draft-'));
  await work(join(folder, 'store')).finally(() => rmSync(folder, { recursive: true }));
}

/** Makes a new file that appears whole or not at all, and that only its owner can read. */
export async function createFile(
  file: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  if (existsSync(file)) throw new Refusal('conflict', `${file} exists; move it away first`);
  await withDraft(file, async (draft) => {
    await write(draft);
    chmodSync(draft, 0o600);
    renameSync(draft, file);
  });
}
