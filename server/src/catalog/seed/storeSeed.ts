import type { Context } from '../../db/context';
import { readMeta, writeMeta } from '../../db/meta';
import type { Db } from '../../db/store';
import { changeEntries } from '../editCatalog';
import { byKind, fromKinds, type EntriesByKind } from '../entries';
import { loadEntries, loadHistory } from '../storedEntries';
import { mergeSeed } from './mergeSeed';
import { parseSeed } from './parseSeed';
import type { SeedFiles } from './seedFiles';

const LAST_SEED = 'lastSeed';

/** Merges the seed into the store, and keeps it as the base of the next merge. */
export async function storeSeed({ clock, log }: Context, tx: Db, files: SeedFiles): Promise<void> {
  const seed = parseSeed(files);
  const stored = await loadEntries(tx);
  const last = JSON.parse((await readMeta(tx, LAST_SEED)) ?? '{}') as EntriesByKind;
  const base = fromKinds(last);
  const { entries, notes } = mergeSeed({ stored, base, seed }, await loadHistory(tx));
  const author = { who: 'seed', at: clock().toISOString(), isCurator: false };
  const { changes, readers } = await changeEntries(tx, stored, entries, author);
  await writeMeta(tx, LAST_SEED, JSON.stringify(byKind(seed)));
  for (const note of notes) log.warn(note);
  if (stored.journal.length > 0) log.info({ changes: changes.length, readers }, 'Applied the seed');
}
