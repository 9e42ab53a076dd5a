import { emailSchema, passwordSchema } from '../../types/api/accounts';
import type { ErrorCode } from '../../types/api/common';
import type { Failure } from '../../types/client';
import type { Translate } from '../i18n/translator';
import { parseServerAddress } from './serverAddress';

export interface SignInForm {
  mode: 'signIn' | 'signUp';
  server: string;
  email: string;
  password: string;
}

/** Words to show beside a field, or above the button for `form`. */
export type SignInErrors = Partial<Record<'server' | 'email' | 'password' | 'form', string>>;

function passwordError({ password }: SignInForm, t: Translate<'welcome'>): string | undefined {
  const issue = passwordSchema.safeParse(password).error?.issues[0];
  if (issue?.code === 'too_small') return t('passwordShort', { least: Number(issue.minimum) });
  if (issue?.code === 'too_big') return t('passwordLong', { most: Number(issue.maximum) });
}

/** Checks the form by the contract's own rules. A page's origin is `fixedServer`, and not judged. */
export function checkSignInForm(
  form: SignInForm,
  fixedServer: boolean,
  t: Translate<'welcome'>,
): { valid: SignInForm } | { errors: SignInErrors } {
  const address = fixedServer ? { origin: form.server } : parseServerAddress(form.server);
  const email = emailSchema.safeParse(form.email).data;
  const password = passwordError(form, t);
  if ('origin' in address && email && !password) {
    return { valid: { ...form, server: address.origin, email } };
  }
  const server = 'problem' in address ? t(`serverProblems.${address.problem}`) : undefined;
  return { errors: { server, email: email ? undefined : t('emailInvalid'), password } };
}

export function describeSignInFailure(
  { kind, code }: Failure,
  t: Translate<'welcome'>,
  failures: Translate<'failures'>,
): SignInErrors {
  const byCode: Partial<Record<ErrorCode, SignInErrors>> = {
    wrongPassword: { password: t('wrongPassword') },
    accountNotFound: { email: t('accountNotFound') },
    emailTaken: { email: t('emailTaken') },
    tooManyAttempts: { form: t('tooManyAttempts') },
  };
  if (kind === 'offline') return { form: t('offline') };
  if (kind === 'badData' || kind === 'notFound') return { form: t('notOurServer') };
  return (code && byCode[code]) ?? { form: failures(kind) };
}
