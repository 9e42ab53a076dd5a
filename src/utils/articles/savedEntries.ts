import {
  MOST_SAVED_CHANGES_PER_CALL,
  type SavedChange,
  type SavedItem,
} from '../../types/api/saved';

/**
 * One entry an article, so that a newer action takes the place of an unsent one. `deviceOnly` is a
 * save of an article that the server lost in a restore, and may fetch again.
 */
export type SavedEntry =
  | (SavedItem & { syncState: 'synced' })
  | (SavedItem & { syncState: 'pendingAdd' | 'pendingRemove' | 'deviceOnly'; change: SavedChange });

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

export const isPending = ({ syncState }: SavedEntry): boolean => syncState.startsWith('pending');

/** What to send next. Removals go first, since they make room in a full list. */
export function unsentChanges(entries: SavedEntries, sent: Set<SavedChange>): SavedChange[] {
  return Object.values(entries)
    .flatMap((entry) =>
      entry.syncState === 'synced' || sent.has(entry.change) ? [] : entry.change,
    )
    .sort((a, b) => Number(a.saved) - Number(b.saved))
    .slice(0, MOST_SAVED_CHANGES_PER_CALL);
}

export interface SavedReply {
  items: SavedItem[];
  /** What was sent, less what the server had no room for. */
  taken: SavedChange[];
  unknownIds?: string[];
}

/**
 * The server's list, under the changes that it has not taken: those made since, or refused. After a
 * restore, what is missing from that list was not removed, and is saved again.
 */
export function reconcile(
  entries: SavedEntries,
  { items, taken, unknownIds }: SavedReply,
  restored: boolean,
): SavedEntries {
  const takenById = new Map(taken.map((change) => [change.articleId, change]));
  const result: SavedEntries = {};
  for (const item of items) result[item.articleId] = { ...item, syncState: 'synced' };
  for (const entry of Object.values(entries)) {
    const { articleId, savedAt, revision } = entry;
    if (entry.syncState === 'synced') {
      if (restored)
        result[articleId] ??= pendingEntry(
          { articleId, saved: true, at: savedAt, savedAt },
          revision,
        );
      continue;
    }
    const { at, saved } = takenById.get(articleId) ?? {};
    if (at !== entry.change.at || saved !== entry.change.saved) result[articleId] = entry;
    else if (unknownIds?.includes(articleId))
      result[articleId] = { ...entry, syncState: 'deviceOnly' };
  }
  return result;
}
