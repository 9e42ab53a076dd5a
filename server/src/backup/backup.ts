import { existsSync, mkdirSync } from 'node:fs';
import type { Config } from '../runtime/config';
import { Refusal } from '../runtime/refusal';
import { copyStore } from './copyStore';
import { createFile, snapshotFile, withDraft, withStore } from './storeFiles';

type OnTable = (name: string) => void;

/** A backup is an embedded store in one file, whichever engine it was taken from. */
export function backup(config: Config, file: string, onTable: OnTable): Promise<void> {
  return createFile(file, async (draft) => {
    if (!config.databaseUrl) return snapshotFile(config.storeFile, draft);
    await withStore(config, (from) =>
      withStore({ storeFile: draft }, (to) => copyStore(from, to, onTable)),
    );
  });
}

/** Fills the configured store, which must not exist yet, from a file that is left as it is. */
export async function restore(config: Config, file: string, onTable: OnTable): Promise<void> {
  const { storeFile, databaseUrl } = config;
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  const openCopy = (draft: string, work: Parameters<typeof withStore>[1]): Promise<void> => {
    snapshotFile(file, draft);
    return withStore({ storeFile: draft }, work);
  };
  if (databaseUrl) {
    return withDraft(storeFile, (draft) =>
      openCopy(draft, (from) => withStore(config, (to) => copyStore(from, to, onTable))),
    );
  }
  // SQLite would replay a former store's log into the restored one.
  if (existsSync(`${storeFile}-wal`)) {
    throw new Refusal('conflict', `${config.dataDir} holds a store; restore into an empty folder`);
  }
  await createFile(storeFile, (draft) => openCopy(draft, async () => undefined));
}
