import type { StartingPoint } from '../../types/api/catalog';
import type { Problem } from '../../types/api/preferences';
import type { FeedFilter, GroupId, Interest, Mutes } from '../../types/api/selection';
import { idsIn, selectionKey, TERM_GROUP, toInterest, withIds } from '../matching/selection';
import {
  findNewProblem,
  holdsOnly,
  isBlank,
  newInterest,
  WISHES,
  withInterest,
  withoutInterest,
  withoutSubject,
  withSubject,
  type Subject,
  type Wish,
} from './editInterests';
import { tickState, toggle, toTicks, type Ticks } from './editSelection';
import type { Choice, Offer } from './offerChoices';

/**
 * What the chooser shows. A new interest waits in `blank` until something is ticked in it, since
 * in the filter it would let every article in.
 */
export type Focus =
  { view: 'interest'; id: string; blank?: Interest } | { view: 'interests' | 'mutes' | 'hidden' };

type Words =
  | { type: 'backToAll'; group: GroupId }
  | { type: 'replaced' | 'added' }
  | { type: 'deleted'; interest: Interest }
  | { type: 'wish'; wish: Wish; subjects: Subject[] }
  | { type: 'refused'; problem: Problem };

/** Said after a gesture that did more, or less, than the reader may have seen. */
export type Remark = Words & { before: Pick<Draft, 'filter' | 'focus'> };

export interface Draft {
  filter: FeedFilter;
  focus: Focus;
  /** The groups in which "all" shows as every box ticked, to be unticked one by one. */
  leavingOut: GroupId[];
  /** What stands in the field for a new term. */
  typed: string;
  remark: Remark | null;
}

export type Gesture =
  | { type: 'toggle'; choice: Choice }
  | { type: 'add' | 'remove'; subject: Subject }
  | { type: 'type'; text: string }
  | { type: 'selectAll' | 'leaveSomeOut'; group: GroupId }
  | { type: 'clear'; groups: readonly GroupId[] }
  | { type: 'muteInstead'; group: GroupId; ids: string[] }
  | { type: 'wish'; wish: Wish; subject: Subject }
  /** With `replace` it takes the place of the one selection; otherwise it adds an interest. */
  | { type: 'startingPoint'; point: StartingPoint; replace: boolean }
  | { type: 'rename'; name: string }
  | { type: 'delete'; interest: Interest }
  | { type: 'open'; focus: Focus }
  | { type: 'addTyped' | 'addInterest' | 'undo' };

/** Where the chooser opens: on the only interest, or else on the list of them. */
export function homeOf({ interests: [first, second] }: FeedFilter): Focus {
  return first && !second ? { view: 'interest', id: first.id } : { view: 'interests' };
}

export function interestInFocus({ filter, focus }: Draft): Interest | null {
  if (focus.view !== 'interest') return null;
  const { id, blank } = focus;
  return filter.interests.find((each) => each.id === id) ?? blank ?? toInterest({ id });
}

/** Whether the reader has an interest besides the one that is open. */
export function hasOthers({ filter, focus }: Draft): boolean {
  return filter.interests.some(({ id }) => focus.view !== 'interest' || id !== focus.id);
}

/** What the chooser's boxes stand for: one interest, or the mutes. */
export const listsInFocus = (draft: Draft): Interest | Mutes =>
  interestInFocus(draft) ?? draft.filter.muted;

/** A group that is not narrowed has no ticks, or all of them while the reader is leaving some out. */
export function ticksIn(draft: Draft, group: GroupId, offer: Offer): Ticks {
  const ids = idsIn(listsInFocus(draft), group);
  const all = ids.length === 0 && draft.leavingOut.includes(group);
  return toTicks(all ? offer.rootsOf(group).map(({ id }) => id) : ids, group, offer.catalog);
}

export function interestLike(filter: FeedFilter, point: StartingPoint): Interest | undefined {
  const key = selectionKey(point.selection);
  return filter.interests.find((interest) => selectionKey(interest) === key);
}

type Step = Partial<Omit<Draft, 'remark'>> & { say?: Words };

function setLists({ filter, focus }: Draft, lists: Interest | Mutes): Step {
  if (focus.view !== 'interest') return { filter: { ...filter, muted: lists } };
  const interest = lists as Interest;
  if (!focus.blank || !isBlank(interest)) return { filter: withInterest(filter, interest) };
  return { filter: withoutInterest(filter, interest.id), focus: { ...focus, blank: interest } };
}

/** `allTicked` keeps the boxes ticked when the group goes back to all. */
function setIds(draft: Draft, group: GroupId, ids: string[], allTicked = false): Step {
  const lists = listsInFocus(draft);
  const others = draft.leavingOut.filter((other) => other !== group);
  const widens = draft.focus.view === 'interest' && ids.length === 0;
  return {
    ...setLists(draft, withIds(lists, group, ids)),
    leavingOut: allTicked ? [...others, group] : others,
    say: widens && idsIn(lists, group).length > 0 ? { type: 'backToAll', group } : undefined,
  };
}

function toggleChoice(draft: Draft, choice: Choice, offer: Offer): Step {
  const { group } = choice;
  const ids = toggle(ticksIn(draft, group, offer), choice);
  const ticks = new Set(ids);
  const whole = offer.rootsOf(group).every((root) => tickState(root, ticks) === true);
  return whole && draft.focus.view === 'interest'
    ? setIds(draft, group, [], true)
    : setIds(draft, group, ids);
}

function takeStartingPoint(draft: Draft, point: StartingPoint, replace: boolean): Step {
  const [open, lit] = [interestInFocus(draft)!, interestLike(draft.filter, point)];
  if (lit && lit.id !== open.id) return { filter: withoutInterest(draft.filter, lit.id) };
  if (lit) {
    const filter = withoutInterest(draft.filter, lit.id);
    return { filter, focus: { view: 'interest', id: filter.interests.at(-1)!.id }, leavingOut: [] };
  }
  if (replace || isBlank(open)) {
    const filled = toInterest({ ...point.selection, id: open.id, name: open.name });
    const say = isBlank(open) ? undefined : ({ type: 'replaced' } as const);
    return { ...setLists(draft, filled), leavingOut: [], say };
  }
  const added = newInterest(point.selection);
  const focus = { view: 'interest', id: added.id } as const;
  return {
    filter: withInterest(draft.filter, added),
    focus,
    leavingOut: [],
    say: { type: 'added' },
  };
}

/** A followed term fills an open interest that holds nothing else, as a tick would. */
function grantWish(draft: Draft, wish: Wish, subject: Subject, { catalog }: Offer): Step {
  const open = interestInFocus(draft);
  const say: Words = { type: 'wish', wish, subjects: [subject] };
  if (open && wish === 'follow' && (isBlank(open) || holdsOnly(open, TERM_GROUP))) {
    const filter = WISHES.unmute(draft.filter, subject, catalog);
    return { ...setLists({ ...draft, filter }, withSubject(open, subject, catalog)), say };
  }
  const filter = WISHES[wish](draft.filter, subject, catalog);
  const isGone = open && !isBlank(open) && filter.interests.every(({ id }) => id !== open.id);
  const blank = open && toInterest({ id: open.id });
  return {
    filter,
    say,
    ...(isGone && { focus: { view: 'interest', id: open.id, blank: blank! } }),
  };
}

function step(draft: Draft, gesture: Gesture, offer: Offer): Step {
  const [lists, { catalog }] = [listsInFocus(draft), offer];
  switch (gesture.type) {
    case 'toggle':
      return toggleChoice(draft, gesture.choice, offer);
    case 'add':
    case 'remove': {
      const { subject } = gesture;
      const changed = (gesture.type === 'add' ? withSubject : withoutSubject)(
        lists,
        subject,
        catalog,
      );
      return setIds(draft, subject.group, idsIn(changed, subject.group));
    }
    case 'type':
      return { typed: gesture.text };
    case 'addTyped': {
      if (draft.typed.trim() === '') return {};
      const subject = { group: TERM_GROUP, id: draft.typed };
      return { ...setLists(draft, withSubject(lists, subject, catalog)), typed: '' };
    }
    case 'selectAll':
    case 'leaveSomeOut':
      return setIds(draft, gesture.group, [], gesture.type === 'leaveSomeOut');
    case 'clear': {
      const cleared = gesture.groups.reduce((rest, group) => withIds(rest, group, []), lists);
      return { ...setLists(draft, cleared), leavingOut: [], say: { type: 'replaced' } };
    }
    case 'muteInstead': {
      const { group, ids } = gesture;
      const subjects = ids.map((id) => ({ group, id }));
      const widened = setIds(draft, group, []);
      const filter = subjects.reduce((all, one) => WISHES.mute(all, one, catalog), widened.filter!);
      return { ...widened, filter, say: { type: 'wish', wish: 'mute', subjects } };
    }
    case 'wish':
      return grantWish(draft, gesture.wish, gesture.subject, offer);
    case 'startingPoint':
      return takeStartingPoint(draft, gesture.point, gesture.replace);
    case 'rename':
      return setLists(draft, { ...interestInFocus(draft)!, name: gesture.name.trim() || null });
    case 'delete': {
      const { interest } = gesture;
      const filter = withoutInterest(draft.filter, interest.id);
      return {
        filter,
        focus: homeOf(filter),
        leavingOut: [],
        typed: '',
        say: { type: 'deleted', interest },
      };
    }
    case 'open':
      return { focus: gesture.focus, leavingOut: [] };
    case 'addInterest': {
      const blank = newInterest();
      const problem = findNewProblem(draft.filter, withInterest(draft.filter, blank), catalog);
      if (problem) return { say: { type: 'refused', problem } };
      return { focus: { view: 'interest', id: blank.id, blank }, leavingOut: [] };
    }
    case 'undo':
      return { ...draft.remark?.before, leavingOut: [] };
  }
}

/** A gesture that the server would refuse changes nothing, and the remark names the cause. */
export function applyGesture(draft: Draft, gesture: Gesture, offer: Offer): Draft {
  // A term that was typed and not yet added is not lost by moving on.
  if ((gesture.type === 'open' || gesture.type === 'addInterest') && draft.typed.trim() !== '') {
    const added = applyGesture(draft, { type: 'addTyped' }, offer);
    return added.typed === '' ? applyGesture(added, gesture, offer) : added;
  }
  const { say, ...changes } = step(draft, gesture, offer);
  const before = { filter: draft.filter, focus: draft.focus };
  const problem = changes.filter && findNewProblem(draft.filter, changes.filter, offer.catalog);
  if (problem) return { ...draft, remark: { type: 'refused', problem, before } };
  return { ...draft, ...changes, remark: say ? { ...say, before } : null };
}
