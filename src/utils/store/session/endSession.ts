import { deleteAccount, signOut } from '../../../types/api/accounts';
import type { Failure } from '../../../types/client';
import type { AppThunk } from '../rootState';
import { readerLeft, sessionExpired } from './sessionSlice';

const dropSession =
  (ending: typeof readerLeft | typeof sessionExpired): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform, setCredentials, flush }) => {
    setCredentials(null);
    dispatch(ending());
    await Promise.allSettled([platform.credentials.clear(), platform.push.stop(), flush()]);
  };

/** Leads to sign-in, and keeps the reader's pending changes for when they return. */
export const expireSession = (): AppThunk<Promise<void>> => dropSession(sessionExpired);

/** Removes the reader from this device without telling the server. */
export const forgetReader = (): AppThunk<Promise<void>> => dropSession(readerLeft);

/** Sends what is pending, and gives the number of changes that still did not arrive. */
export const sendUnsynced =
  (): AppThunk<Promise<number>> =>
  async (_dispatch, _getState, { sync, countUnsynced }) => {
    await sync('signOut');
    return countUnsynced();
  };

/** Works offline too: the server's session then lapses by itself. */
export const leave =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    await call(signOut, {});
    await dispatch(forgetReader());
  };

/** Gives null on success. */
export const removeAccount =
  (): AppThunk<Promise<Failure | null>> =>
  async (dispatch, _getState, { call }) => {
    const result = await call(deleteAccount, {});
    if (!result.ok) return result;
    await dispatch(forgetReader());
    return null;
  };
