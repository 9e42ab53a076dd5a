import type { GroupId } from '../../types/api/selection';
import { TERM_GROUP } from '../matching/selection';
import { isFlat, type Choice, type Offer } from './offerChoices';
import { isOptionName, rankByHits, type Hits } from './searchChoices';

/** Rows know nothing of ticks or counts, so neither can move one. */
export type ChooserRow = { key: string } & (
  | {
      type:
        'startingPoints' | 'name' | 'aboutMutes' | 'terms' | 'links' | 'addInterest' | 'groupEnd';
    }
  | { type: 'group'; group: GroupId; open: boolean; first: boolean }
  | { type: 'groupActions'; group: GroupId; explained: boolean }
  | { type: 'hiddenNote' | 'heading'; group: GroupId }
  /** `open` is null for a section that does not fold. */
  | { type: 'section'; choice: Choice; open: boolean | null }
  | { type: 'chips'; choices: Choice[] }
  | { type: 'explained'; choice: Choice }
  /** What was searched for, offered as a term. */
  | { type: 'soughtTerm'; term: string; alone: boolean }
);

/** What the chooser edits, and with which of its parts. */
export interface Layout {
  /** A `selection` stands alone, as the feed's temporary filter does. */
  of: 'selection' | 'interest' | 'mutes';
  groups: readonly GroupId[];
  startingPoints: boolean;
}

/** The keys of the open groups and sections, and `explainKey` of each explained group. */
type Unfolded = ReadonlySet<string>;

export function explainKey(group: GroupId): string {
  return `explain/${group}`;
}

// A list mounts its rows a few at a time, so a long section is cut into several.
const CHIPS_PER_ROW = { nested: 4, flat: 6 };

const keyOf = ({ group, id }: Choice): string => `${group}/${id}`;

function chipRows(choices: Choice[]): ChooserRow[] {
  const [first] = choices;
  if (!first) return [];
  const size = CHIPS_PER_ROW[first.parent ? 'nested' : 'flat'];
  return [
    { type: 'chips', key: `chips/${keyOf(first)}`, choices: choices.slice(0, size) },
    ...chipRows(choices.slice(size)),
  ];
}

function nestedRows(siblings: Choice[], unfolded: Unfolded, hits: Hits | null): ChooserRow[] {
  const shown = hits ? rankByHits(siblings, hits) : siblings;
  const isSection = ({ parent, children }: Choice): boolean => children.length > 0 || !parent;
  return [
    ...chipRows(shown.filter((choice) => !isSection(choice))),
    ...shown.filter(isSection).flatMap((choice) => sectionRows(choice, unfolded, hits)),
  ];
}

/** In a search a closed section still shows its hits, and opens to all that it holds. */
function sectionRows(choice: Choice, unfolded: Unfolded, hits: Hits | null): ChooserRow[] {
  const key = keyOf(choice);
  const found = hits ? nestedRows(choice.children, unfolded, hits) : [];
  const holdsSections = choice.children.some((child) => child.children.length > 0);
  if ((found.length > 0 && holdsSections) || choice.children.length === 0) {
    return [{ type: 'section', key, choice, open: null }, ...found];
  }
  const open = unfolded.has(key);
  const inside = open ? nestedRows(choice.children, unfolded, null) : found;
  return [{ type: 'section', key, choice, open }, ...inside];
}

const explainedRows = (choices: Choice[]): ChooserRow[] =>
  choices.map((choice) => ({ type: 'explained', key: keyOf(choice), choice }));

/** Every article has a journal, and a mute hides none for lacking a value. */
function noteRows({ of }: Layout, group: GroupId): ChooserRow[] {
  if (group === 'journal' || of === 'mutes') return [];
  return [{ type: 'hiddenNote', key: `note/${group}`, group }];
}

function groupRows(offer: Offer, layout: Layout, group: GroupId, unfolded: Unfolded): ChooserRow[] {
  if (group === TERM_GROUP) return [{ type: 'terms', key: 'terms' }];
  const [roots, note] = [offer.rootsOf(group), noteRows(layout, group)];
  const explained = unfolded.has(explainKey(group));
  const actions: ChooserRow = { type: 'groupActions', key: `all/${group}`, group, explained };
  // Few articles lack a topic, so that note need not stand in the way.
  return isFlat(offer, group)
    ? [actions, ...note, ...(explained ? explainedRows(roots) : chipRows(roots))]
    : [actions, ...nestedRows(roots, unfolded, null), ...note];
}

const only = (
  shown: boolean,
  type: 'startingPoints' | 'name' | 'aboutMutes' | 'links' | 'addInterest',
): ChooserRow[] => (shown ? [{ type, key: type }] : []);

export function buildBrowseRows(offer: Offer, layout: Layout, unfolded: Unfolded): ChooserRow[] {
  const rows = [
    ...only(layout.startingPoints && offer.catalog.startingPoints.length > 0, 'startingPoints'),
    ...only(layout.of === 'interest', 'name'),
    ...only(layout.of === 'mutes', 'aboutMutes'),
  ];
  for (const group of layout.groups) {
    const open = unfolded.has(group);
    rows.push({ type: 'group', key: group, group, open, first: rows.length === 0 });
    if (!open) continue;
    rows.push(...groupRows(offer, layout, group, unfolded), {
      type: 'groupEnd',
      key: `end/${group}`,
    });
  }
  return [...rows, ...only(layout.of === 'interest', 'links')];
}

/** The hits under their group and parent, the group with the best hit first, and then the term. */
export function buildFoundRows(
  offer: Offer,
  layout: Layout,
  unfolded: Unfolded,
  { hits, query }: { hits: Hits; query: string },
): ChooserRow[] {
  const roots = rankByHits(layout.groups.flatMap(offer.rootsOf), hits);
  const found = [...new Set(roots.map(({ group }) => group))].flatMap((group): ChooserRow[] => [
    { type: 'heading', key: `in/${group}`, group },
    ...(isFlat(offer, group)
      ? [...explainedRows(rankByHits(offer.rootsOf(group), hits)), ...noteRows(layout, group)]
      : nestedRows(offer.rootsOf(group), unfolded, hits)),
  ]);
  const alone = found.length === 0;
  if (!isOptionName(query, hits, offer.catalog)) {
    found.push({ type: 'soughtTerm', key: 'soughtTerm', term: query.trim(), alone });
  }
  return [...found, ...only(layout.of === 'interest', 'addInterest')];
}
