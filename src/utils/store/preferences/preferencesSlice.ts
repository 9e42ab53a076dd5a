import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import type { Language } from '../../../types/api/common';
import type {
  DatedEdit,
  Edit,
  Outcome,
  PreferenceSet,
  Problem,
} from '../../../types/api/preferences';
import type { FeedFilter } from '../../../types/api/selection';
import type { FailureKind } from '../../../types/client';
import { applyEdit, editKey, toChoices, toPreferenceFields } from '../../matching/choices';
import { interestsOf, toInterest, toSelection } from '../../matching/selection';
import type { RootState } from '../rootState';

export interface PendingEdit extends DatedEdit {
  id: string;
}

/** An edit that did not stand. `edit` is the one that lost to a later one from another device. */
export type PreferenceNotice =
  { kind: 'overruled'; edit?: Edit } | { kind: 'refused'; problem?: Problem };

export interface PreferencesState {
  saved: PreferenceSet | null;
  /** In the order they were made, each with its own time, until the server has judged them. */
  pending: PendingEdit[];
  notice: PreferenceNotice | null;
  /** Why the last attempt to sync failed. */
  failure: FailureKind | null;
}

declare module '../rootState' {
  interface RootState {
    preferences: PreferencesState;
  }
}

const initialState: PreferencesState = { saved: null, pending: [], notice: null, failure: null };

type Answer = { sent: PendingEdit[]; outcomes: Outcome[]; preferences?: PreferenceSet };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    editsMade(state, { payload }: PayloadAction<PendingEdit[]>) {
      state.pending.push(...payload);
    },
    preferencesReceived(state, { payload }: PayloadAction<PreferenceSet>) {
      state.saved = payload;
    },
    /** Whatever became of an edit, it is not sent again. */
    editsJudged(state, { payload: { sent, outcomes, preferences } }: PayloadAction<Answer>) {
      state.saved = preferences ?? state.saved;
      sent.forEach(({ id, edit }, place) => {
        state.pending = state.pending.filter((other) => other.id !== id);
        // The fate of an edit that the reader has since replaced is no news.
        if (state.pending.some((later) => editKey(later.edit) === editKey(edit))) return;
        const { result, problem } = outcomes[place] ?? { result: 'refused' };
        if (result === 'overruled') state.notice = { kind: result, edit };
        if (result === 'refused') state.notice = { kind: result, problem };
      });
    },
    syncFailureSet(state, { payload }: PayloadAction<FailureKind | null>) {
      state.failure = payload;
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
});

export const { editsMade, preferencesReceived, editsJudged, syncFailureSet, noticeDismissed } =
  preferencesSlice.actions;

/** The reader pressed Save in Preferences, or kept a temporary filter. */
export const choicesSaved = createAction('preferences/choicesSaved');

interface FirstState {
  saved: PreferenceSet | null;
  pending: { id: string; editedAt: string; changes: Partial<PreferenceSet> }[];
  notice: { kind: string } | null;
}

/** Version 1 held one selection, and edits of single fields. Each keeps its time. */
export function fromOneSelection(stored: PersistedState): PersistedState {
  const { saved, pending, notice } = stored as unknown as FirstState;
  let lists = toSelection(saved ?? {});
  const migrated: Omit<PreferencesState, 'failure'> = {
    saved: saved && { ...saved, ...toPreferenceFields(toChoices(saved)) },
    pending: pending.flatMap(({ id, editedAt, changes: { locale, notifyEnabled, ...ticks } }) => {
      lists = { ...lists, ...ticks };
      const edits: Edit[] = [];
      if (Object.keys(ticks).length > 0)
        edits.push({ kind: 'interest', interest: toInterest(lists) });
      if (locale) edits.push({ kind: 'locale', locale });
      if (notifyEnabled !== undefined) edits.push({ kind: 'notify', notifyEnabled });
      return edits.map((edit) => ({ id: `${id}/${edit.kind}`, edit, at: editedAt }));
    }),
    notice: notice && { kind: notice.kind === 'overruled' ? 'overruled' : 'refused' },
  };
  return { ...stored!, ...migrated };
}

const selectSaved = (state: RootState): PreferenceSet | null => state.preferences.saved;
const selectPending = (state: RootState): PendingEdit[] => state.preferences.pending;

/** All that the reader has chosen, unsent edits included; a new reader's values until it is known. */
export const selectPreferenceValues = createSelector(selectSaved, selectPending, (saved, pending) =>
  pending.reduce((choices, { edit }) => applyEdit(choices, edit), toChoices(saved ?? {})),
);

// Through text, so that a reply which changes nothing gives the same object.
const selectChoicesText = createSelector(
  selectPreferenceValues,
  (state: RootState) => selectSaved(state) !== null || selectPending(state).some(isOfInterest),
  (values, known) => {
    const filter = { interests: interestsOf(values).map(toInterest), muted: values.muted };
    return JSON.stringify(known ? filter : null);
  },
);

const isOfInterest = ({ edit }: PendingEdit): boolean => edit.kind === 'interest';

/** The reader's interests, at least one, and mutes. Null until this device knows them. */
export const selectChoices = createSelector(
  selectChoicesText,
  (text) => JSON.parse(text) as FeedFilter | null,
);

export function selectChosenLanguage(state: RootState): Language | undefined {
  const drafted = state.session.onboarded ? null : state.onboarding.locale;
  const known = selectSaved(state) ?? selectPending(state).find((it) => it.edit.kind === 'locale');
  return drafted ?? (known && selectPreferenceValues(state).locale);
}
