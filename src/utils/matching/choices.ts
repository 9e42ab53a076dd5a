import {
  FIRST_INTEREST_ID,
  type Choices,
  type Edit,
  type PreferenceSet,
} from '../../types/api/preferences';
import { listMutes } from './rule';
import {
  idsIn,
  interestsOf,
  selectionKey,
  TERM_GROUP,
  tidyTerm,
  toInterest,
  toMutes,
  withIds,
} from './selection';

type ChosenFields = Omit<PreferenceSet, 'userId' | 'updatedAt' | 'version'>;

/** A PreferenceSet with its interests in one list. What is left out takes a new reader's value. */
export function toChoices(set: Partial<ChosenFields> = {}): Choices {
  const { interestId, interests = [], muted, locale = 'en', notifyEnabled = false } = set;
  const first = toInterest({ ...set, id: interestId });
  return { interests: [first, ...interests], muted: toMutes(muted), locale, notifyEnabled };
}

/** The reverse of `toChoices`. */
export function toPreferenceFields(choices: Choices): ChosenFields {
  const [{ id, ...first }, ...interests] = interestsOf(choices);
  const { muted, locale, notifyEnabled } = choices;
  return { interestId: id, ...first, interests, muted, locale, notifyEnabled };
}

const mutedValue = ({ group, value }: { group: string; value: string }): string =>
  group === TERM_GROUP ? tidyTerm(value) : value;

/** Equal for edits of the same thing, of which only the last can stand. */
export function editKey(edit: Edit): string {
  if (edit.kind === 'interest') return `interest:${edit.interest.id}`;
  if (edit.kind === 'removeInterest') return `interest:${edit.id}`;
  return edit.kind === 'mute' ? `mute:${edit.group}:${mutedValue(edit)}` : edit.kind;
}

/** A changed interest keeps its place, and a new one comes last, unless it is the original first. */
export function applyEdit(choices: Choices, edit: Edit): Choices {
  const { interests, muted } = choices;
  switch (edit.kind) {
    case 'interest': {
      const interest = toInterest(edit.interest);
      const changed = interests.map((other) => (other.id === interest.id ? interest : other));
      if (changed.includes(interest)) return { ...choices, interests: changed };
      const isFirst = interest.id === FIRST_INTEREST_ID;
      return { ...choices, interests: isFirst ? [interest, ...changed] : [...changed, interest] };
    }
    case 'removeInterest':
      return { ...choices, interests: interests.filter(({ id }) => id !== edit.id) };
    case 'mute': {
      const [value, before] = [mutedValue(edit), idsIn(muted, edit.group)];
      const after = edit.muted ? [...before, value] : before.filter((other) => other !== value);
      return { ...choices, muted: toMutes(withIds(muted, edit.group, after)) };
    }
    case 'locale':
      return { ...choices, locale: edit.locale };
    case 'notify':
      return { ...choices, notifyEnabled: edit.notifyEnabled };
  }
}

/** Whether the choices already say what an edit says. */
export function agreesWith(choices: Choices, edit: Edit): boolean {
  switch (edit.kind) {
    case 'interest': {
      const wanted = toInterest(edit.interest);
      const held = choices.interests.find(({ id }) => id === wanted.id);
      return held?.name === wanted.name && selectionKey(held) === selectionKey(wanted);
    }
    case 'removeInterest':
      return choices.interests.every(({ id }) => id !== edit.id);
    case 'mute':
      return idsIn(choices.muted, edit.group).includes(mutedValue(edit)) === edit.muted;
    case 'locale':
      return choices.locale === edit.locale;
    case 'notify':
      return choices.notifyEnabled === edit.notifyEnabled;
  }
}

/** The fewest edits that lead from one set of choices to another. Removals come first, for room. */
export function editsBetween(before: Choices, after: Choices): Edit[] {
  const mutes = ({ muted: from }: Choices, muted: boolean): Edit[] =>
    listMutes(from).map((mute) => ({ kind: 'mute', ...mute, muted }));
  const removals: Edit[] = [
    ...before.interests.map(({ id }): Edit => ({ kind: 'removeInterest', id })),
    ...mutes(before, false),
  ];
  const changes: Edit[] = [
    ...after.interests.map((interest): Edit => ({ kind: 'interest', interest })),
    ...mutes(after, true),
    { kind: 'locale', locale: after.locale },
    { kind: 'notify', notifyEnabled: after.notifyEnabled },
  ];
  return [
    ...removals.filter((edit) => agreesWith(after, edit)),
    ...changes.filter((edit) => !agreesWith(before, edit)),
  ];
}
