import type { Filters } from '../../types/api/catalog';
import type { Choice } from './offerChoices';
import { rankByHits, type Hits } from './searchChoices';

type ListedJournal = Filters['journals'][number];

export type DirectoryRow = { key: string } & (
  | { type: 'category'; count: number }
  /** `open` is null in a search, where nothing folds. */
  | { type: 'field'; count: number; open: boolean | null }
  | { type: 'journal'; journal: ListedJournal }
);

/** The children that a search found. A section found only by its own name gives them all. */
function foundIn(section: Choice, hits: Hits | null): Choice[] {
  const found = hits ? rankByHits(section.children, hits) : [];
  return found.length > 0 ? found : section.children;
}

/** Categories, their fields and the journals of the open fields; or else what a search found. */
export function buildDirectoryRows(
  categories: Choice[],
  journals: ListedJournal[],
  unfolded: ReadonlySet<string>,
  hits: Hits | null,
): DirectoryRow[] {
  const byId = new Map(journals.map((journal) => [journal.id, journal]));

  const fieldRows = (field: Choice): DirectoryRow[] => {
    const key = field.id;
    const open = hits ? null : unfolded.has(key);
    const whole = !hits || hits.has(field);
    const listed = (whole ? field.children : foundIn(field, hits)).flatMap(
      ({ id }) => byId.get(id) ?? [],
    );
    if (whole) listed.sort((a, b) => Number(b.tier === 1) - Number(a.tier === 1));
    const rows = listed.map((journal) => ({ type: 'journal' as const, key: journal.id, journal }));
    return [{ type: 'field', key, count: rows.length, open }, ...(open === false ? [] : rows)];
  };

  return (hits ? rankByHits(categories, hits) : categories).flatMap((category) => {
    const rows = foundIn(category, hits).flatMap(fieldRows);
    const count = rows.reduce((sum, row) => sum + (row.type === 'field' ? row.count : 0), 0);
    return [{ type: 'category', key: category.id, count }, ...rows];
  });
}
