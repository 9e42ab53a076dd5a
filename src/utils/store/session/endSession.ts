import { deleteAccount, signOut } from '../../../types/api/accounts';
import type { Failure } from '../../../types/client';
import { emptyLibrary } from '../articles/libraryThunks';
import type { AppThunk } from '../rootState';
import { readerLeft, sessionExpired } from './sessionSlice';

const dropSession =
  (ending: typeof readerLeft | typeof sessionExpired): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform, setCredentials, flush }) => {
    setCredentials(null);
    dispatch(ending());
    const { credentials, push } = platform;
    await Promise.allSettled([credentials.clear(), push.stop(), push.withdraw(), flush()]);
  };

/** Leads to sign-in, and keeps the reader's pending changes for when they return. */
export const expireSession = (): AppThunk<Promise<void>> => dropSession(sessionExpired);

/** Removes the reader from this device without telling the server. */
export const forgetReader = (): AppThunk<Promise<void>> => async (dispatch) => {
  await Promise.all([dispatch(dropSession(readerLeft)), dispatch(emptyLibrary())]);
};

/** Sends what is pending, and gives the number of changes that still did not arrive. */
export const sendUnsynced =
  (): AppThunk<Promise<number>> =>
  async (_dispatch, _getState, { sync, countUnsynced }) => {
    await sync('signOut');
    return countUnsynced();
  };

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
    await dispatch(forgetReader());
    return null;
  };
