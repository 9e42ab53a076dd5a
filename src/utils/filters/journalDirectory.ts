import type { Filters } from '../../types/api/catalog';
import { leavesOf, type Choice } from './offerChoices';
import { rankByHits, type Hits } from './searchChoices';

type ListedJournal = Filters['journals'][number];

export type DirectoryRow = { key: string } & (
  | { type: 'category'; count: number }
  /** `open` is null in a search, where nothing folds. */
  | { type: 'field'; count: number; open: boolean | null }
  | { type: 'journal'; journal: ListedJournal }
);

/** Categories, their fields and the journals of the open fields; or else what a search found. */
export function buildDirectoryRows(
  categories: Choice[],
  journals: ListedJournal[],
  unfolded: ReadonlySet<string>,
  hits: Hits | null,
): DirectoryRow[] {
  const byId = new Map(journals.map((journal) => [journal.id, journal]));
  const rowsOf = (siblings: Choice[], within: Hits | null): DirectoryRow[] =>
    (within ? rankByHits(siblings, within) : siblings).flatMap((choice): DirectoryRow[] => {
      const key = choice.id;
      const journal = byId.get(key);
      if (journal) return [{ type: 'journal', key, journal }];
      const isField = choice.parent !== null;
      // A field that is found by its own name lists all its journals.
      const wholly = within?.has(choice) && (isField || !choice.children.some(holdsHit(within)));
      const inside = rowsOf(choice.children, wholly ? null : within);
      const count = hits
        ? inside.filter(({ type }) => type === 'journal').length
        : leavesOf(choice).length;
      if (!isField) return [{ type: 'category', key, count }, ...inside];
      const open = hits ? null : unfolded.has(key);
      return [{ type: 'field', key, count, open }, ...(open === false ? [] : inside)];
    });
  return rowsOf(categories, hits);
}

const holdsHit =
  (hits: Hits) =>
  (choice: Choice): boolean =>
    rankByHits([choice], hits).length > 0;
