import { emailSchema, passwordSchema, type SignUpMode } from '../../types/api/accounts';
import type { ErrorCode } from '../../types/api/common';
import type { Failure } from '../../types/client';
import type { Translate } from '../i18n/translator';
import type { ServerAddress } from './serverAddress';

export interface SignInForm {
  mode: 'signIn' | 'signUp';
  server: string;
  email: string;
  password: string;
  invitation: string;
}

/** Words to show beside a field, or above the button for `form`. */
export type SignInErrors = Partial<Record<Exclude<keyof SignInForm, 'mode'> | 'form', string>>;

export function passwordError(password: string, t: Translate<'welcome'>): string | undefined {
  const issue = passwordSchema.safeParse(password).error?.issues[0];
  if (issue?.code === 'too_small') return t('passwordShort', { least: Number(issue.minimum) });
  if (issue?.code === 'too_big') return t('passwordLong', { most: Number(issue.maximum) });
}

export function serverError(address: ServerAddress, t: Translate<'welcome'>): string | undefined {
  return 'problem' in address ? t(`serverProblems.${address.problem}`) : undefined;
}

/** Checks the form by the contract's own rules. */
export function checkSignInForm(
  form: SignInForm,
  address: ServerAddress,
  signUpMode: SignUpMode,
  t: Translate<'welcome'>,
): { valid: SignInForm } | { errors: SignInErrors } {
  const email = emailSchema.safeParse(form.email).data;
  const password = passwordError(form.password, t);
  const uninvited =
    form.mode === 'signUp' && signUpMode === 'invitation' && !form.invitation.trim();
  if ('origin' in address && email && !password && !uninvited) {
    return { valid: { ...form, server: address.origin, email } };
  }
  return {
    errors: {
      server: serverError(address, t),
      email: email ? undefined : t('emailInvalid'),
      password,
      invitation: uninvited ? t('invitationMissing') : undefined,
    },
  };
}

export function describeSignInFailure(
  { kind, code }: Failure,
  form: SignInForm,
  t: Translate<'welcome'>,
  failures: Translate<'failures'>,
): SignInErrors {
  const byCode: Partial<Record<ErrorCode, SignInErrors>> = {
    wrongPassword: { password: t('wrongPassword') },
    accountNotFound: { email: t('accountNotFound') },
    emailTaken: { email: t('emailTaken') },
    forbidden: { invitation: t(form.invitation ? 'invitationRefused' : 'invitationMissing') },
    tooManyAttempts: { form: t('tooManyAttempts') },
  };
  if (kind === 'offline') return { form: t('offline') };
  if (kind === 'badData' || kind === 'notFound') return { form: t('notOurServer') };
  return (code && byCode[code]) ?? { form: failures(kind) };
}
