import type { PreferenceSet } from '../../../types/api/preferences';

type PreferenceValues = Omit<PreferenceSet, 'userId' | 'updatedAt' | 'version'>;
type PreferenceField = keyof PreferenceValues;
export type PreferenceChanges = Partial<PreferenceValues>;

export interface PendingEdit {
  id: string;
  changes: PreferenceChanges;
  /** By this device's clock. */
  editedAt: string;
  /** The fields that another device is known to have changed since. */
  contested: PreferenceField[];
}

export type PreferenceNotice =
  { kind: 'overruled' } | { kind: 'refused' } | { kind: 'unknownIds'; ids: string[] };

/**
 * Edits wait in order, each with its own time. Were they merged, a fresh change of language would
 * lend its time to old topics and undo those chosen elsewhere in between.
 */
export interface PreferenceQueue {
  saved: PreferenceSet | null;
  pending: PendingEdit[];
  notice: PreferenceNotice | null;
}

export const EMPTY_QUEUE: PreferenceQueue = { saved: null, pending: [], notice: null };

const fieldsOf = (changes: PreferenceChanges): PreferenceField[] =>
  Object.keys(changes) as PreferenceField[];

const comparable = (value: unknown): string =>
  JSON.stringify(Array.isArray(value) ? [...value].sort() : value);

const differ = (a: PreferenceChanges, b: PreferenceChanges, field: PreferenceField): boolean =>
  comparable(a[field]) !== comparable(b[field]);

/** The edit with only these fields, or nothing when none is left. */
function keeping(edit: PendingEdit, keep: (field: PreferenceField) => boolean): PendingEdit[] {
  const kept = fieldsOf(edit.changes).filter(keep);
  const changes = Object.fromEntries(kept.map((field) => [field, edit.changes[field]]));
  return kept.length > 0 ? [{ ...edit, changes }] : [];
}

/** What the reader has chosen, unsent edits included. */
export function currentValues(queue: Omit<PreferenceQueue, 'notice'>): PreferenceChanges {
  return Object.assign({}, queue.saved, ...queue.pending.map((edit) => edit.changes));
}

export function addEdit(
  queue: PreferenceQueue,
  edit: Omit<PendingEdit, 'contested'>,
): PreferenceQueue {
  const earlier = queue.pending.flatMap((old) => keeping(old, (field) => !(field in edit.changes)));
  return { ...queue, pending: [...earlier, ...keeping({ ...edit, contested: [] }, () => true)] };
}

/** Takes in what stands on the server; `own` is this device's write that led to it. */
export function receive(
  queue: PreferenceQueue,
  standing: PreferenceSet,
  own: PreferenceChanges = {},
): PreferenceQueue {
  const { saved } = queue;
  const changedElsewhere = (field: PreferenceField): boolean =>
    !(field in own) && (saved ? differ(saved, standing, field) : standing.version > 0);
  const pending = queue.pending.map((edit) => ({
    ...edit,
    contested: fieldsOf(edit.changes).filter(
      (field) => edit.contested.includes(field) || changedElsewhere(field),
    ),
  }));
  return { ...queue, saved: standing, pending };
}

export function accept(
  queue: PreferenceQueue,
  sent: PendingEdit,
  standing: PreferenceSet,
): PreferenceQueue {
  const pending = queue.pending.filter(({ id }) => id !== sent.id);
  return receive({ ...queue, pending }, standing, sent.changes);
}

/**
 * A later write stands. The fields that it changed are lost, and the reader is told. The others
 * conflict with nothing, so they go again with a fresh time, behind the edits that are older.
 */
export function overrule(
  before: PreferenceQueue,
  sent: PendingEdit,
  standing: PreferenceSet,
  now: string,
): PreferenceQueue {
  const queue = receive(before, standing);
  const edit = queue.pending.find(({ id }) => id === sent.id);
  if (!edit) return queue;
  const unmet = (field: PreferenceField): boolean => differ(edit.changes, standing, field);
  const again = keeping(
    { ...edit, editedAt: now },
    (field) => unmet(field) && !edit.contested.includes(field),
  );
  return {
    ...queue,
    pending: [...queue.pending.filter((other) => other !== edit), ...again],
    notice: edit.contested.some(unmet) ? { kind: 'overruled' } : queue.notice,
  };
}

/**
 * The server refused the edit. Without the ids that it named the rest goes again, except for a list
 * that this empties, which would mean "all".
 */
export function refuse(queue: PreferenceQueue, sent: PendingEdit, ids: string[]): PreferenceQueue {
  const named = (value: unknown): value is string[] =>
    Array.isArray(value) && value.some((id) => ids.includes(id));
  const mendable = Object.values(sent.changes).some(named);
  const mend = (edit: PendingEdit): PendingEdit[] => {
    const entries = Object.entries(edit.changes).flatMap(([field, value]): [string, unknown][] => {
      if (!named(value)) return [[field, value]];
      const known = value.filter((id) => !ids.includes(id));
      return known.length > 0 ? [[field, known]] : [];
    });
    return keeping({ ...edit, changes: Object.fromEntries(entries) }, () => mendable);
  };
  return {
    ...queue,
    pending: queue.pending.flatMap((edit) => (edit.id === sent.id ? mend(edit) : [edit])),
    notice: mendable ? { kind: 'unknownIds', ids } : { kind: 'refused' },
  };
}
