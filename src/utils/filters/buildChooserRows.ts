import type { FilterOption } from '../../types/api/catalog';
import { GROUP_KINDS, type GroupKind } from '../../types/api/selection';
import type { Choice, Offer } from './offerChoices';
import { rankByHits, type Hits } from './searchChoices';

/** Rows know nothing of ticks or counts, so neither can move one. */
export type ChooserRow = { key: string } & (
  | { type: 'startingPoints' }
  | { type: 'group'; kind: GroupKind; open: boolean; first: boolean }
  | { type: 'groupEnd' }
  | { type: 'groupActions'; kind: GroupKind; explained: boolean }
  | { type: 'hiddenNote'; kind: FilterOption['groupId'] }
  | { type: 'heading'; kind: GroupKind }
  /** `open` is null for a section that does not fold. */
  | { type: 'section'; choice: Choice; open: boolean | null }
  | { type: 'chips'; choices: Choice[] }
  | { type: 'explained'; choice: Choice }
);

/** The keys of the open groups and sections, and `explainKey` of each explained group. */
type Unfolded = ReadonlySet<string>;

export function explainKey(kind: GroupKind): string {
  return `explain/${kind}`;
}

/** Designs and phases are few, flat and come with explanations. */
export function isFlatGroup(kind: GroupKind): kind is 'design' | 'phase' {
  return kind === 'design' || kind === 'phase';
}

// A list mounts its rows a few at a time, so a long section is cut into several.
const CHIPS_PER_ROW = { topic: 4, design: 6, phase: 6, journal: 4 };

const keyOf = ({ kind, id }: Choice): string => `${kind}/${id}`;

function chipRows(choices: Choice[]): ChooserRow[] {
  const [first] = choices;
  if (!first) return [];
  const size = CHIPS_PER_ROW[first.kind];
  return [
    { type: 'chips', key: `chips/${keyOf(first)}`, choices: choices.slice(0, size) },
    ...chipRows(choices.slice(size)),
  ];
}

function choiceRows(siblings: Choice[], unfolded: Unfolded, hits: Hits | null): ChooserRow[] {
  const shown = hits ? rankByHits(siblings, hits) : siblings;
  const isSection = ({ kind, parent, children }: Choice): boolean =>
    children.length > 0 || (!parent && !isFlatGroup(kind));
  const leaves = shown.filter((choice) => !isSection(choice));
  const explained = leaves.some(
    ({ kind }) => isFlatGroup(kind) && (hits !== null || unfolded.has(explainKey(kind))),
  );
  return [
    ...(explained
      ? leaves.map((choice) => ({ type: 'explained' as const, key: keyOf(choice), choice }))
      : chipRows(leaves)),
    ...shown.filter(isSection).flatMap((choice) => sectionRows(choice, unfolded, hits)),
  ];
}

/** In a search a closed section still shows its hits, and opens to all that it holds. */
function sectionRows(choice: Choice, unfolded: Unfolded, hits: Hits | null): ChooserRow[] {
  const key = keyOf(choice);
  const found = hits ? choiceRows(choice.children, unfolded, hits) : [];
  const holdsSections = choice.children.some((child) => child.children.length > 0);
  if ((found.length > 0 && holdsSections) || choice.children.length === 0) {
    return [{ type: 'section', key, choice, open: null }, ...found];
  }
  const open = unfolded.has(key);
  const inside = open ? choiceRows(choice.children, unfolded, null) : found;
  return [{ type: 'section', key, choice, open }, ...inside];
}

function noteRows(kind: GroupKind): ChooserRow[] {
  return kind === 'journal' ? [] : [{ type: 'hiddenNote', key: `note/${kind}`, kind }];
}

function groupRows(offer: Offer, kind: GroupKind, unfolded: Unfolded): ChooserRow[] {
  const explained = unfolded.has(explainKey(kind));
  const actions: ChooserRow = { type: 'groupActions', key: `all/${kind}`, kind, explained };
  const choices = choiceRows(offer.roots[kind], unfolded, null);
  // Few articles lack a topic, so that note need not stand in the way.
  return isFlatGroup(kind)
    ? [actions, ...noteRows(kind), ...choices]
    : [actions, ...choices, ...noteRows(kind)];
}

/** Starting points set all four groups, so they show only where all four do. */
export function buildBrowseRows(
  offer: Offer,
  groups: readonly GroupKind[],
  unfolded: Unfolded,
): ChooserRow[] {
  const rows: ChooserRow[] = [];
  if (groups.length === GROUP_KINDS.length && offer.catalog.startingPoints.length > 0) {
    rows.push({ type: 'startingPoints', key: 'startingPoints' });
  }
  for (const kind of groups) {
    const open = unfolded.has(kind);
    rows.push({ type: 'group', key: kind, kind, open, first: rows.length === 0 });
    if (open)
      rows.push(...groupRows(offer, kind, unfolded), { type: 'groupEnd', key: `end/${kind}` });
  }
  return rows;
}

/** The hits under their group and parent. The group with the best hit comes first. */
export function buildFoundRows(
  offer: Offer,
  groups: readonly GroupKind[],
  unfolded: Unfolded,
  hits: Hits,
): ChooserRow[] {
  const roots = rankByHits(
    groups.flatMap((kind) => offer.roots[kind]),
    hits,
  );
  return [...new Set(roots.map(({ kind }) => kind))].flatMap((kind): ChooserRow[] => [
    { type: 'heading', key: `in/${kind}`, kind },
    ...choiceRows(offer.roots[kind], unfolded, hits),
    ...(isFlatGroup(kind) ? noteRows(kind) : []),
  ]);
}
