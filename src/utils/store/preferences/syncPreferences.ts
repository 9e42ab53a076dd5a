import { nanoid } from '@reduxjs/toolkit';
import { getPreferences, putPreferences } from '../../../types/api/preferences';
import type { Failure } from '../../../types/client';
import type { PendingEdit, PreferenceChanges } from './preferenceQueue';
import { loadCatalog } from '../catalog/loadCatalog';
import { inTurns } from '../inTurns';
import type { AppThunk } from '../rootState';
import { onboardingFinished } from '../session/sessionSlice';
import {
  editAccepted,
  editMade,
  editOverruled,
  editRefused,
  preferencesReceived,
  syncFailureSet,
} from './preferencesSlice';

// An edit that keeps being overruled waits for the next retry rather than hammering the server.
const MOST_SENDS_PER_SYNC = 12;

const send =
  (sent: PendingEdit): AppThunk<Promise<Failure | null>> =>
  async (dispatch, _getState, { call, now }) => {
    const body = { ...sent.changes, updatedAt: sent.editedAt, sentAt: now().toISOString() };
    const result = await call(putPreferences, { body });
    if (result.ok) {
      const { accepted, ...standing } = result.data;
      const answer = { sent, standing, now: now().toISOString() };
      dispatch(accepted ? editAccepted(answer) : editOverruled(answer));
    } else if (result.kind === 'rejected' && result.code !== 'tooManyAttempts') {
      dispatch(editRefused({ sent, ids: result.ids ?? [] }));
      void dispatch(loadCatalog());
    } else return result;
    return null;
  };

const exchange =
  (): AppThunk<Promise<Failure | null>> =>
  async (dispatch, getState, { call }) => {
    const known = getState().preferences.saved;
    for (let sends = 0; sends < MOST_SENDS_PER_SYNC; sends += 1) {
      const [next] = getState().preferences.pending;
      const failure = next && (await dispatch(send(next)));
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
export const syncPreferences = inTurns(async (dispatch) => {
  dispatch(syncFailureSet(null));
  const failure = await dispatch(exchange());
  if (failure && failure.kind !== 'cancelled') dispatch(syncFailureSet(failure.kind));
});

/** Takes effect at once, and reaches the server when it can. */
export const savePreferences =
  (changes: PreferenceChanges): AppThunk =>
  (dispatch, _getState, { now }) => {
    dispatch(editMade({ id: nanoid(), changes, editedAt: now().toISOString() }));
    void dispatch(syncPreferences());
  };
