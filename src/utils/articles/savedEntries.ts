import {
  MOST_SAVED_CHANGES_PER_CALL,
  type SavedChange,
  type SavedItem,
} from '../../types/api/saved';

/** One entry an article, so that a newer action takes the place of an unsent one. */
export type SavedEntry =
  | (SavedItem & { syncState: 'synced' })
  | (SavedItem & { syncState: 'pendingAdd' | 'pendingRemove'; change: SavedChange });

export type SavedEntries = Record<string, SavedEntry>;

export function pendingEntry(change: SavedChange, revision: number): SavedEntry {
  const { articleId, saved, at, savedAt = at } = change;
  const syncState = saved ? 'pendingAdd' : 'pendingRemove';
  return { articleId, savedAt, revision, syncState, change };
}

export function isSaved(entry: SavedEntry | undefined): boolean {
  return entry !== undefined && entry.syncState !== 'pendingRemove';
}

/** Newest save first. */
export function savedList(entries: SavedEntries): SavedEntry[] {
  return Object.values(entries)
    .filter(isSaved)
    .sort((a, b) => (a.savedAt < b.savedAt ? 1 : a.savedAt > b.savedAt ? -1 : 0));
}

/** What to send next. Removals go first, since they make room in a full list. */
export function unsentChanges(entries: SavedEntries): SavedChange[] {
  return Object.values(entries)
    .flatMap((entry) => (entry.syncState === 'synced' ? [] : entry.change))
    .sort((a, b) => Number(a.saved) - Number(b.saved))
    .slice(0, MOST_SAVED_CHANGES_PER_CALL);
}

/** The server's list, under the changes that it has not taken: those made since, or refused. */
export function reconcile(
  entries: SavedEntries,
  taken: SavedChange[],
  items: SavedItem[],
): SavedEntries {
  const takenById = new Map(taken.map((change) => [change.articleId, change]));
  const result: SavedEntries = {};
  for (const item of items) result[item.articleId] = { ...item, syncState: 'synced' };
  for (const entry of Object.values(entries)) {
    if (entry.syncState === 'synced') continue;
    const { at, saved } = takenById.get(entry.articleId) ?? {};
    if (at !== entry.change.at || saved !== entry.change.saved) result[entry.articleId] = entry;
  }
  return result;
}
