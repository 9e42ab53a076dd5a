import { nanoid } from '@reduxjs/toolkit';
import {
  getPreferences,
  MOST_EDITS_PER_CALL,
  postEdits,
  type Choices,
  type Edit,
} from '../../../types/api/preferences';
import type { Failure } from '../../../types/client';
import { editKey, editsBetween } from '../../matching/choices';
import { loadCatalog } from '../catalog/catalogSlice';
import { inTurns } from '../inTurns';
import type { AppThunk, Feature } from '../rootState';
import { onboardingFinished } from '../session/sessionSlice';
import {
  editsJudged,
  editsMade,
  fromOneSelection,
  preferencesReceived,
  preferencesSlice,
  selectPreferenceValues,
  syncFailureSet,
  type PendingEdit,
  type PreferencesState,
} from './preferencesSlice';

type Exchange = AppThunk<Promise<Failure | null>>;

const send =
  (sent: PendingEdit[]): Exchange =>
  async (dispatch, _getState, { call, now }) => {
    const edits = sent.map(({ edit, at }) => ({ edit, at }));
    const result = await call(postEdits, { body: { edits, sentAt: now().toISOString() } });
    if (result.ok) {
      dispatch(editsJudged({ sent, ...result.data }));
      const unknown = result.data.outcomes.some(({ problem }) => problem?.code === 'unknownIds');
      if (unknown) void dispatch(loadCatalog());
      return null;
    }
    if (result.kind !== 'rejected' || result.code === 'tooManyAttempts') return result;
    // The whole call was refused, and one edit that cannot be read must not sink the others.
    if (sent.length === 1) dispatch(editsJudged({ sent, outcomes: [] }));
    return sent.length === 1 ? null : dispatch(send(sent.slice(0, Math.ceil(sent.length / 2))));
  };

const exchange =
  (): Exchange =>
  async (dispatch, getState, { call }) => {
    const known = getState().preferences.saved;
    while (getState().preferences.pending.length > 0) {
      const next = getState().preferences.pending.slice(0, MOST_EDITS_PER_CALL);
      const failure = await dispatch(send(next));
      if (failure) return failure;
    }
    if (getState().preferences.saved !== known) return null;
    const result = await call(getPreferences, {});
    if (!result.ok) return result;
    dispatch(preferencesReceived(result.data));
    if (result.data.version > 0) dispatch(onboardingFinished());
    return null;
  };

/** Sends the pending edits, or else reads. One request at a time, so no reply overtakes another. */
const syncPreferences = inTurns(async (dispatch) => {
  dispatch(syncFailureSet(null));
  const failure = await dispatch(exchange());
  if (failure && failure.kind !== 'cancelled') dispatch(syncFailureSet(failure.kind));
});

/** Fetches the journal list, the vocabularies and the preferences anew. */
export const refreshChoices = (): AppThunk<Promise<unknown>> => (dispatch) =>
  Promise.all([dispatch(loadCatalog()), dispatch(syncPreferences())]);

/** They take effect at once, and reach the server when they can, under the time of this moment. */
export const saveEdits =
  (edits: Edit[]): AppThunk =>
  (dispatch, _getState, { now }) => {
    if (edits.length === 0) return;
    const at = now().toISOString();
    dispatch(editsMade(edits.map((edit) => ({ id: nanoid(), edit, at }))));
    void dispatch(syncPreferences());
  };

/** What became of the edits just made, within two seconds. Null when one of them did not stand. */
export const awaitOutcome =
  (): AppThunk<Promise<'saved' | 'keptOnDevice' | null>> =>
  async (_dispatch, getState, { sendUnsynced }) => {
    const earlier = getState().preferences.notice;
    await sendUnsynced();
    const { pending, notice, saved } = getState().preferences;
    if (pending.length > 0) return 'keptOnDevice';
    return saved && (!notice || notice === earlier) ? 'saved' : null;
  };

/** Of interests and mutes only the differences are edits. The other two are edited by being named. */
export const savePreferences =
  ({ locale, notifyEnabled, ...filter }: Partial<Choices>): AppThunk =>
  (dispatch, getState) => {
    const before = selectPreferenceValues(getState());

    const edits = editsBetween(before, { ...before, ...filter });
    if (locale) edits.push({ kind: 'locale', locale });
    if (notifyEnabled !== undefined) edits.push({ kind: 'notify', notifyEnabled });
    dispatch(saveEdits(edits));
  };

export const preferencesFeature: Feature<PreferencesState> = {
  reducer: preferencesSlice.reducer,
  persist: {
    version: 2,
    fields: ['saved', 'pending', 'notice'],
    migrations: { 2: fromOneSelection },
  },
  sync: syncPreferences,
  unsynced: (state) => new Set(state.preferences.pending.map(({ edit }) => editKey(edit))).size,
};
