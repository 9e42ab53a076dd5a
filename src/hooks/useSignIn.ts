import { useState } from 'react';
import {
  checkSignInForm,
  describeSignInFailure,
  type SignInErrors,
  type SignInForm,
} from '../utils/api/signInForm';
import { selectReader } from '../utils/store/session/sessionSlice';
import { authenticate } from '../utils/store/session/startSession';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';
import { useStrings } from './useStrings';

interface SignIn {
  form: SignInForm;
  errors: SignInErrors;
  busy: boolean;
  /** False on the web, where the page's own origin is the server. */
  asksServer: boolean;
  change: (fields: Partial<SignInForm>) => void;
  submit: () => Promise<void>;
}

export function useSignIn(): SignIn {
  const dispatch = useAppDispatch();
  const { fixed } = useServices().platform.server;
  const [t, failures] = [useStrings('welcome'), useStrings('failures')];
  const server = useAppSelector((state) => state.connection.server);
  const email = useAppSelector(selectReader)?.email ?? '';
  const [form, setForm] = useState<SignInForm>({ mode: 'signIn', server, email, password: '' });
  const [errors, setErrors] = useState<SignInErrors>({});
  const [busy, setBusy] = useState(false);

  function change(fields: Partial<SignInForm>): void {
    setForm((before) => ({ ...before, ...fields }));
    const stands = ([field]: [string, string]): boolean => !(field in fields || 'mode' in fields);
    setErrors((before) => Object.fromEntries(Object.entries(before).filter(stands)));
  }

  async function submit(): Promise<void> {
    if (busy) return;
    const checked = checkSignInForm(form, fixed, t);
    if ('errors' in checked) return setErrors(checked.errors);
    setErrors({});
    setBusy(true);
    const failure = await dispatch(authenticate(checked.valid));
    setBusy(false);
    if (!failure) return;
    // A mistyped address fails just as a missing network does.
    const doubted = failure.kind === 'offline' && !fixed;
    setErrors({
      ...describeSignInFailure(failure, t, failures),
      ...(doubted && { server: t('serverProblems.unreached') }),
    });
  }

  return { form, errors, busy, asksServer: !fixed, change, submit };
}
