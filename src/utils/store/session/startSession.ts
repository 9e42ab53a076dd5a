import { signIn, signUp, type Session } from '../../../types/api/accounts';
import type { Failure } from '../../../types/client';
import type { SignInForm } from '../../api/signInForm';
import { checkHealth, serverChosen } from '../connection/connectionSlice';
import type { AppThunk } from '../rootState';
import { forgetReader } from './endSession';
import { selectLanguage } from './selectLanguage';
import { signedIn, started } from './sessionSlice';

/** Picks up where the last launch left off. It waits for no network. */
export const resumeSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform, setCredentials, sync }) => {
    if (platform.server.fixed || !getState().connection.server) {
      dispatch(serverChosen(platform.server.address));
    }
    const credentials = await platform.credentials.read();
    // The iOS keychain outlives an uninstall, so a token may be there without its owner.
    const valid = credentials !== null && credentials.server === getState().session.owner?.server;
    if (valid) setCredentials(credentials);
    else if (credentials) await platform.credentials.clear();
    dispatch(started({ signedIn: valid, language: platform.deviceLanguage }));
    void (valid ? sync('start') : dispatch(checkHealth()));
  };

const enter =
  (server: string, { token, user, onboarded }: Session): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform, setCredentials, sync }) => {
    const { owner } = getState().session;
    // The last reader's rows must be gone before the device names a new owner for them.
    if (owner?.user.id !== user.id || owner.server !== server) await dispatch(forgetReader());
    // If the keychain refuses, the session still lasts until the app is closed.
    await platform.credentials.write({ server, token }).catch(console.error);
    setCredentials({ server, token });
    dispatch(signedIn({ user, server, onboarded }));
    void sync('signIn');
  };

/** Signs in or creates an account. Gives null on success. */
export const authenticate =
  ({ mode, server, email, password, invitation }: SignInForm): AppThunk<Promise<Failure | null>> =>
  async (dispatch, getState, { call }) => {
    dispatch(serverChosen(server));
    const locale = selectLanguage(getState());
    const result =
      mode === 'signIn'
        ? await call(signIn, { body: { email, password } })
        : await call(signUp, {
            body: { email, password, locale, invitation: invitation || undefined },
          });
    if (!result.ok) {
      // Whether sign-up is closed or needs an invitation, only the server's health tells.
      if (result.code === 'forbidden') await dispatch(checkHealth());
      const { owner } = getState().session;
      const ownerIsGone =
        result.code === 'accountNotFound' && owner?.user.email === email && owner.server === server;
      if (ownerIsGone) await dispatch(forgetReader('deleted'));
      return result;
    }
    await dispatch(enter(server, result.data));
    return null;
  };
