import { isDeepStrictEqual } from 'node:util';
import { readMeta, writeMeta } from '../../db/meta';
import type { Context, Db } from '../../db/store';
import { catalogProblems, completed } from '../catalogRules';
import { isValues } from '../differences';
import { changeEntries } from '../editCatalog';
import {
  byKind,
  fromKinds,
  type Entries,
  type EntriesByKind,
  type Entry,
  type JournalEntry,
} from '../entries';
import { identifiersOf } from '../journals/journalIndex';
import { newJournalId, patchedJournal } from '../journals/journalValues';
import { loadEntries, loadHistory, type HistoryOf } from '../storedEntries';
import { parseSeed } from './parseSeed';
import type { SeedFiles } from './seedFiles';

interface Versions {
  stored: unknown;
  /** What the previous seed said, if it knew the entry. */
  base: unknown;
  seeded: unknown;
}

/**
 * The seed's value, except where a curator has set one. A list that both changed keeps the
 * curator's items and gains those that are new in the seed. `onKept` hears of each change in the
 * seed that had to give way.
 */
function mergeValues(
  { stored, base, seeded }: Versions,
  curated: string[],
  onKept: (path: string) => void,
  path = '',
): unknown {
  if (!curated.some((set) => path === '' || set === path || set.startsWith(`${path}.`)))
    return seeded;
  if (isValues(stored) && isValues(seeded)) {
    return Object.fromEntries(
      Object.keys(seeded).map((key) => {
        const versions = {
          stored: stored[key],
          base: isValues(base) ? base[key] : undefined,
          seeded: seeded[key],
        };
        return [key, mergeValues(versions, curated, onKept, path ? `${path}.${key}` : key)];
      }),
    );
  }
  if (Array.isArray(stored) && Array.isArray(seeded)) {
    const known = new Set([...stored, ...(Array.isArray(base) ? base : [])]);
    return [...stored, ...seeded.filter((item) => !known.has(item))];
  }
  if (!isDeepStrictEqual(seeded, base) && !isDeepStrictEqual(seeded, stored)) onKept(path);
  return stored;
}

interface Update {
  kind: string;
  entry: Entry;
}

const byId = (entries: Entry[] = []): Map<string, Entry> => new Map(entries.map((e) => [e.id, e]));

/** A curator may have added a seed's journal under another id, or given its id to a namesake. */
function underStoredIds(
  seeded: JournalEntry[],
  stored: JournalEntry[],
  historyOf: HistoryOf,
): JournalEntry[] {
  const owners = new Map(stored.flatMap((j) => identifiersOf(j).map((key) => [key, j.id])));
  const taken = new Set([...stored, ...seeded].map(({ id }) => id));
  return seeded.map((journal) => {
    const ids = identifiersOf(journal).flatMap((key) => owners.get(key) ?? []);
    const history = historyOf('journal', journal.id);
    const addedByCurator = history?.curated.includes('id');
    if (ids.includes(journal.id) || (history && !addedByCurator)) return journal;
    const fresh = history && newJournalId(journal.id, journal.nlmId, (id) => taken.has(id));
    return { ...journal, id: ids[0] ?? fresh ?? journal.id };
  });
}

/** A journal that an earlier seed moved to a new NLM record keeps the id that it had before. */
function mergedJournal(stored: JournalEntry, merged: Entry, base: Entry | undefined): JournalEntry {
  const journal = merged as JournalEntry;
  const listed = (base as JournalEntry | undefined)?.formerNlmIds ?? [];
  const unlisted = stored.formerNlmIds.filter((id) => !listed.includes(id));
  return patchedJournal(stored, {
    ...journal,
    // A curator who lowered its tier is not overruled.
    top: journal.top && journal.tier === 1,
    formerNlmIds: [...journal.formerNlmIds, ...unlisted],
  });
}

function withUpdates(entries: Entries, updates: Update[]): Entries {
  const kinds = byKind(entries);
  for (const kind of new Set(updates.map((update) => update.kind))) {
    const changed = updates.flatMap((update) => (update.kind === kind ? update.entry : []));
    kinds[kind] = [...byId([...(kinds[kind] ?? []), ...changed]).values()];
  }
  return completed(fromKinds(kinds));
}

/** All of the updates if they fit, or else as many as do. One may only fit after another. */
function fitIn(entries: Entries, updates: Update[], notes: string[]): Entries {
  const whole = withUpdates(entries, updates);
  if (catalogProblems(whole).length === 0) return whole;
  let fitted = entries;
  const misfits = updates.flatMap((update) => {
    const tried = withUpdates(fitted, [update]);
    const [problem] = catalogProblems(tried);
    if (problem) return { update, problem };
    fitted = tried;
    return [];
  });
  if (fitted !== entries)
    return fitIn(
      fitted,
      misfits.map(({ update }) => update),
      notes,
    );
  for (const { update, problem } of misfits) {
    notes.push(`The seed's ${update.kind} ${update.entry.id} was left out: ${problem}`);
  }
  return entries;
}

/** The store with what is new in `seed` since `base`, and a note for all that gave way to a curator. */
function mergeSeed(
  versions: { stored: Entries; base: Entries; seed: Entries },
  historyOf: HistoryOf,
): { entries: Entries; notes: string[] } {
  const { stored } = versions;
  const renamed = (entries: Entries): Entries => ({
    ...entries,
    journal: underStoredIds(entries.journal, stored.journal, historyOf),
  });
  const [base, seed] = [renamed(versions.base), renamed(versions.seed)];
  const notes: string[] = [];
  const updates = Object.entries(byKind(seed)).flatMap(([kind, seededEntries]) => {
    const [inStore, inBase] = [byId(byKind(stored)[kind]), byId(byKind(base)[kind])];
    return seededEntries.flatMap((seeded): Update[] => {
      const { id } = seeded;
      const old = inStore.get(id);
      if (!old) return [{ kind, entry: seeded }];
      const merged = mergeValues(
        { stored: old, base: inBase.get(id), seeded },
        historyOf(kind, id)?.curated ?? [],
        (path) => notes.push(`The seed's ${path} of ${kind} ${id} gave way to a curator's edit`),
      ) as Entry;
      const entry = 'nlmId' in old ? mergedJournal(old, merged, inBase.get(id)) : merged;
      return isDeepStrictEqual(entry, old) ? [] : [{ kind, entry }];
    });
  });
  const offered = byId(seed.startingPoint);
  for (const point of stored.startingPoint) {
    if (!offered.has(point.id))
      updates.push({ kind: 'startingPoint', entry: { ...point, active: false } });
  }
  return { entries: fitIn(stored, updates, notes), notes };
}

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
