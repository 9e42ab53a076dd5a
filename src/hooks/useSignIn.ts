import { useState } from 'react';
import type { SignUpMode } from '../types/api/accounts';
import { readServerAddress } from '../utils/api/serverAddress';
import {
  checkSignInForm,
  describeSignInFailure,
  serverError,
  type SignInErrors,
  type SignInForm,
} from '../utils/api/signInForm';
import { checkHealth, serverChosen } from '../utils/store/connection/connectionSlice';
import { selectReader } from '../utils/store/session/sessionSlice';
import { authenticate } from '../utils/store/session/startSession';
import { useAppDispatch, useAppSelector, useServices } from './useAppStore';
import { useStrings } from './useLanguage';

interface SignIn {
  form: SignInForm;
  errors: SignInErrors;
  busy: boolean;
  /** False on the web, where the page's own origin is the server. */
  asksServer: boolean;
  /** Who may create an account at the address in the form, as far as is known. */
  signUpMode: SignUpMode;
  change: (fields: Partial<SignInForm>) => void;
  /** Asks the server at the address in the form for its `signUpMode`. */
  askServer: () => void;
  submit: () => Promise<void>;
}

export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const build = useServices().platform.server;
  const [t, failures] = [useStrings('welcome'), useStrings('failures')];
  const { server, signUp } = useAppSelector((state) => state.connection);
  const email = useAppSelector(selectReader)?.email ?? '';
  const blank = { mode: 'signIn', password: '', invitation: '' } as const;
  const [form, setForm] = useState<SignInForm>({ ...blank, server, email });
  const address = readServerAddress(form.server, build);
  // A remembered address that this build refuses is why the reader is here, so say it at once.
  const [errors, setErrors] = useState<SignInErrors>(
    server ? { server: serverError(address, t) } : {},
  );
  const [busy, setBusy] = useState(false);
  const signUpMode = 'origin' in address && address.origin === server ? signUp : 'open';

  function change(fields: Partial<SignInForm>): void {
    setForm((before) => ({ ...before, ...fields }));
    const stands = ([field]: [string, string]): boolean => !(field in fields || 'mode' in fields);
    setErrors((before) => Object.fromEntries(Object.entries(before).filter(stands)));
  }

  function askServer(): void {
    if (busy || !('origin' in address)) return;
    dispatch(serverChosen(address.origin));
    void dispatch(checkHealth());
  }

  async function submit(): Promise<void> {
    if (busy) return;
    const checked = checkSignInForm(form, address, signUpMode, t);
    if ('errors' in checked) return setErrors(checked.errors);
    setErrors({});
    setBusy(true);
    const failure = await dispatch(authenticate(checked.valid));
    setBusy(false);
    if (!failure) return;
    // A mistyped address fails just as a missing network does.
    const doubt = t(build.allowHttp ? 'serverProblems.unreached' : 'serverProblems.unreachedHttps');
    setErrors({
      ...describeSignInFailure(failure, form, t, failures),
      ...(failure.kind === 'offline' && !build.fixed && { server: doubt }),
    });
  }

  return { form, errors, busy, asksServer: !build.fixed, signUpMode, change, askServer, submit };
}
