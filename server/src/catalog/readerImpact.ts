import type { ReadersAffected } from '../../../src/types/api/admin/edits';
import type { Catalog } from '../../../src/types/api/catalog';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../../src/types/api/selection';
import { acceptedIds } from '../../../src/utils/matching/criteria';
import { optionTree } from '../../../src/utils/matching/optionTree';
import { SELECTION_FIELDS, toFilter } from '../../../src/utils/matching/selection';
import type { Db } from '../db/store';
import { fromJson, toJson } from '../db/tables/columns';

interface ReaderImpact {
  readers: ReadersAffected;
  /** By reader: the selection that keeps the subspecialties that moved away. */
  rewrites: Map<string, Selection>;
}

/** Whether a reader with these ticks gets new articles of an option or journal. */
function reach(ticked: string[], catalog: Catalog, kind: GroupKind): (id: string) => boolean {
  const accepted = acceptedIds(ticked, catalog, kind);
  const { byId } = optionTree(catalog, kind);
  return (id) => {
    const node = byId.get(id);
    return node !== undefined && node.active && (accepted?.has(node.id) ?? true);
  };
}

interface Effect {
  narrowed: boolean;
  emptied: boolean;
  widened: boolean;
  /** Subspecialties that a ticked topic no longer covers. */
  moved: string[];
}

function leafIds(catalog: Catalog, kind: GroupKind): string[] {
  // An emptied section has no children either.
  if (kind === 'journal') return catalog.journals.map(({ id }) => id);
  return [...optionTree(catalog, kind).byId].flatMap(([id, node]) => (node.children[0] ? [] : id));
}

/** Judges one group's ticks. Null when no option of it changed its place, state or identity. */
function judgeOf(
  before: Catalog,
  after: Catalog,
  kind: GroupKind,
): ((ticked: string[]) => Effect) | null {
  const later = optionTree(after, kind).byId;
  const shifted = [...optionTree(before, kind).byId].flatMap(([id, was]) => {
    const now = later.get(id);
    const same = now?.id === was.id && now.active === was.active;
    return same && now.parent?.id === was.parent?.id ? [] : id;
  });
  if (shifted.length === 0) return null;
  const movable = shifted.filter(
    (id) => kind === 'topic' && later.get(id)?.id === id && later.get(id)?.active,
  );
  const [oldLeaves, newLeaves] = [leafIds(before, kind), leafIds(after, kind)];
  return (ticked) => {
    const [got, left] = [reach(ticked, before, kind), reach(ticked, after, kind)];
    const moved = movable.filter((id) => got(id) && !left(id));
    const gets = moved.length > 0 ? reach([...ticked, ...moved], after, kind) : left;
    const narrowed = shifted.some((id) => got(id) && !gets(id));
    const widened = oldLeaves.some((id) => !got(id) && gets(id));
    return { narrowed, emptied: narrowed && !newLeaves.some(gets), widened, moved };
  };
}

/** What a change of the catalog does to the readers who narrowed a group that it touches. */
export async function readerImpact(db: Db, before: Catalog, after: Catalog): Promise<ReaderImpact> {
  const readers = { narrowed: 0, emptied: 0, widened: 0, keptMoved: 0 };
  const rewrites = new Map<string, Selection>();
  const judges = GROUP_KINDS.flatMap((kind) => {
    const judge = judgeOf(before, after, kind);
    return judge ? { judge, field: SELECTION_FIELDS[kind] } : [];
  });
  if (judges.length === 0) return { readers, rewrites };
  for (const row of await db.selectFrom('preferences').select(['userId', 'feedFilter']).execute()) {
    const selection = fromJson(row.feedFilter).interests[0]!;
    const effects = judges.flatMap(({ judge, field }) =>
      selection[field].length > 0 ? judge(selection[field]) : [],
    );
    for (const effect of ['narrowed', 'emptied', 'widened'] as const) {
      if (effects.some((group) => group[effect])) readers[effect] += 1;
    }
    const moved = effects.flatMap((group) => group.moved);
    if (moved.length === 0) continue;
    rewrites.set(row.userId, { ...selection, topicIds: [...selection.topicIds, ...moved] });
  }
  return { readers: { ...readers, keptMoved: rewrites.size }, rewrites };
}

/**
 * A reader who ticked a topic would lose a subspecialty that moves away, and never be told. So it
 * is ticked for them. `updatedAt` stays, which lets an edit that they made offline still win.
 */
export async function keepMovedChoices(tx: Db, { rewrites }: ReaderImpact): Promise<void> {
  for (const [userId, selection] of rewrites) {
    await tx
      .updateTable('preferences')
      .set((row) => ({ feedFilter: toJson(toFilter(selection)), version: row('version', '+', 1) }))
      .where('userId', '=', userId)
      .execute();
  }
}
