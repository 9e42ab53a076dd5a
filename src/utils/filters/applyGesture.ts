import type { GroupKind, Selection } from '../../types/api/selection';
import { SELECTION_FIELDS } from '../matching/selection';
import { toggle, widen, withGroup, without } from './editSelection';
import type { Choice, Offer } from './offerChoices';
import { ticksOf, tickState } from './ticks';

export type Gesture =
  | { type: 'toggle'; choice: Choice }
  | { type: 'remove'; kind: GroupKind; id: string }
  | { type: 'selectAll'; kind: GroupKind }
  | { type: 'leaveSomeOut'; kind: GroupKind }
  | { type: 'fill'; selection: Selection; undoable: boolean }
  | { type: 'undo' };

/** Said after a gesture that did more than the reader may have seen. */
type Remark = { before: Selection } & (
  { type: 'backToAll'; kind: GroupKind } | { type: 'replaced' }
);

export interface Draft {
  selection: Selection;
  /** The groups in which "all" shows as every box ticked, to be unticked one by one. */
  leavingOut: GroupKind[];
  remark: Remark | null;
}

export function applyGesture(draft: Draft, gesture: Gesture, offer: Offer): Draft {
  const before = draft.selection;
  if (gesture.type === 'undo') {
    return { selection: draft.remark?.before ?? before, leavingOut: [], remark: null };
  }
  if (gesture.type === 'fill') {
    const remark = gesture.undoable ? ({ type: 'replaced', before } as const) : null;
    return { selection: gesture.selection, leavingOut: [], remark };
  }

  const { kind } = gesture.type === 'toggle' ? gesture.choice : gesture;
  const others = draft.leavingOut.filter((other) => other !== kind);
  const wasNarrowed = before[SELECTION_FIELDS[kind]].length > 0;
  const backToAll = (allTicked: boolean): Draft => ({
    selection: widen(before, kind),
    leavingOut: allTicked ? [...others, kind] : others,
    remark: wasNarrowed ? { type: 'backToAll', kind, before } : null,
  });
  if (gesture.type === 'selectAll' || gesture.type === 'leaveSomeOut') {
    return backToAll(gesture.type === 'leaveSomeOut');
  }

  const ticks = ticksOf(before, offer, kind, draft.leavingOut.includes(kind));
  const ids =
    gesture.type === 'toggle'
      ? toggle(ticks, gesture.choice, offer)
      : without(ticks, kind, gesture.id, offer);
  if (ids.length > 0) {
    return { selection: withGroup(before, kind, ids), leavingOut: others, remark: null };
  }
  return backToAll(gesture.type === 'toggle' && tickState(gesture.choice, ticks) !== true);
}
