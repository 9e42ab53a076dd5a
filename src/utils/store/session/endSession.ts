import type { UnknownAction } from '@reduxjs/toolkit';
import { deleteAccount, signOut } from '../../../types/api/accounts';
import type { Failure } from '../../../types/client';
import { api } from '../api';
import { emptyLibrary } from '../articles/libraryThunks';
import type { AppThunk } from '../rootState';
import { readerLeft, sessionExpired } from './sessionSlice';

const dropSession =
  (ending: UnknownAction): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform, setCredentials, flush }) => {
    setCredentials(null);
    dispatch(ending);
    dispatch(api.util.resetApiState());
    const { credentials, push } = platform;
    await Promise.allSettled([
      credentials.clear(),
      push.stop(),
      push.withdraw(),
      platform.removeSharedFiles(),
      flush(),
    ]);
  };

/** Removes the reader from this device without telling the server. */
export const forgetReader =
  (status: 'signedOut' | 'deleted' = 'signedOut'): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await Promise.all([dispatch(dropSession(readerLeft(status))), dispatch(emptyLibrary())]);
  };

/** Leads to sign-in. A reader who can still return keeps their pending changes for then. */
export const loseSession = ({ code }: Failure): AppThunk<Promise<void>> =>
  code === 'accountNotFound' ? forgetReader('deleted') : dropSession(sessionExpired());

/** Waits for no answer. If the server cannot be told, its session lapses by itself. */
export const leave =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    void call(signOut, {});
    await dispatch(forgetReader());
  };

/** Gives null on success. */
export const removeAccount =
  (): AppThunk<Promise<Failure | null>> =>
  async (dispatch, _getState, { call }) => {
    const result = await call(deleteAccount, {});
    if (!result.ok) return result;
    await dispatch(forgetReader('deleted'));
    return null;
  };
