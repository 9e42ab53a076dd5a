import type { EditResult } from '../../../src/types/api/admin/edits';
import type { Context, Db } from '../db/store';
import { buildCatalog } from './buildCatalog';
import { catalogProblems, completed } from './catalogRules';
import { differences } from './differences';
import type { Entries } from './entries';
import { keepMovedChoices, readerImpact } from './readerImpact';
import { loadEntries, saveDifferences, toChange, type Author } from './storedEntries';
import { refuseProblems } from './validated';

export interface Editor {
  /** For the change log. */
  who: string;
  dryRun?: boolean;
}

/** The one way in which the catalog changes: checked as a whole, stored and logged. */
export async function changeEntries(
  db: Db,
  stored: Entries,
  edited: Entries,
  { dryRun, ...author }: Author & Editor,
): Promise<EditResult> {
  const entries = completed(edited);
  refuseProblems(catalogProblems(entries), 'Nothing was changed: ');
  const found = differences(stored, entries);
  const impact = await readerImpact(db, buildCatalog(stored), buildCatalog(entries));
  if (!dryRun) {
    await saveDifferences(db, found, author);
    await keepMovedChoices(db, impact);
  }
  const changes = found.map((difference) => toChange(difference, author));
  return { applied: !dryRun, changes, readers: impact.readers, notes: [] };
}

/** A curator's edit, all or nothing. */
export function editCatalog(
  { store, clock }: Context,
  editor: Editor,
  edit: (stored: Entries) => Entries,
): Promise<EditResult> {
  return store.write(async (tx) => {
    const stored = await loadEntries(tx);
    const author = { ...editor, at: clock().toISOString(), isCurator: true };
    return changeEntries(tx, stored, edit(stored), author);
  });
}
