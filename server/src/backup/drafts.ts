import { chmodSync, existsSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setImmediate as hearSignals } from 'node:timers/promises';
import { tryLockFile } from '../db/sqlite';
import { Refusal } from '../runtime/errors';

/** Release 1.0 hid its drafts. */
const DRAFT_FOLDER = /^(unfinished-digest-copy|\.draft)-\w{6}$/;
const DRAFT = 'store';
const LOCK = `${DRAFT}.lock`;

/** Removes the drafts of processes that were killed. They hold password hashes. */
async function removeAbandonedDrafts(parent: string): Promise<void> {
  for (const name of readdirSync(parent).filter((entry) => DRAFT_FOLDER.test(entry))) {
    const folder = join(parent, name);
    try {
      const files = readdirSync(folder);
      if (files.length === 0 || !files.every((file) => file.startsWith(DRAFT))) continue;
      const lock = tryLockFile(join(folder, LOCK));
      await lock?.release();
      if (lock) rmSync(folder, { recursive: true });
    } catch {
      // It is another user's, or its process has just removed it.
    }
  }
}

/** Hands `work` a name beside `file` for a file that is gone afterwards. */
export async function withDraft<T>(file: string, work: (draft: string) => Promise<T>): Promise<T> {
  const parent = dirname(file);
  if (!existsSync(parent)) throw new Refusal('notFound', `There is no folder ${parent}`);
  await removeAbandonedDrafts(parent);
  const folder = mkdtempSync(join(parent, 'unfinished-digest-copy-'));
  let lock;
  try {
    lock = tryLockFile(join(folder, LOCK));
    return await work(join(folder, DRAFT));
  } finally {
    await lock?.release();
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Makes a new file that appears whole or not at all, and that only its owner can read. */
export async function createFile(
  file: string,
  signal: AbortSignal | undefined,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  if (existsSync(file)) throw new Refusal('conflict', `${file} exists; move it away first`);
  await withDraft(file, async (draft) => {
    await write(draft);
    await hearSignals();
    signal?.throwIfAborted();
    chmodSync(draft, 0o600);
    renameSync(draft, file);
  });
}
