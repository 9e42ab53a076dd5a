import { z } from 'zod';
import { idSchema, languageSchema, momentSchema, okSchema } from './common';
import type { Route } from './route';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('is not an e-mail address').max(254));

export const passwordSchema = z
  .string()
  .min(8, 'needs at least 8 characters')
  .max(256, 'has more than 256 characters');

/** Who may create an account on a server. */
export const signUpModeSchema = z.enum(['open', 'invitation', 'closed']);
export type SignUpMode = z.infer<typeof signUpModeSchema>;

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: momentSchema,
  locale: languageSchema.catch('en'),
});
export type User = z.infer<typeof userSchema>;

/** `onboarded` is false until the reader has saved preferences once, on any device. */
const sessionSchema = z.object({ token: z.string(), user: userSchema, onboarded: z.boolean() });
export type Session = z.infer<typeof sessionSchema>;

export const signUp = {
  method: 'POST',
  path: '/auth/signup',
  access: 'public',
  summary: 'Create an account and a session; 409 `emailTaken`, 403 when closed or not invited',
  body: z.object({
    email: emailSchema,
    password: passwordSchema,
    locale: languageSchema.default('en'),
    /** The operator's code, as typed; case, spaces and dashes do not count. */
    invitation: z.string().max(100).optional(),
  }),
  response: sessionSchema,
} as const satisfies Route;

export const signIn = {
  method: 'POST',
  path: '/auth/signin',
  access: 'public',
  summary: 'Start a session; 401 `wrongPassword` or `accountNotFound`, 429 `tooManyAttempts`',
  body: z.object({ email: emailSchema, password: z.string().max(256) }),
  response: sessionSchema,
} as const satisfies Route;

export const signOut = {
  method: 'POST',
  path: '/auth/signout',
  access: 'reader',
  summary: 'End this session and unregister its device',
  response: okSchema,
} as const satisfies Route;

export const changePassword = {
  method: 'PUT',
  path: '/account/password',
  access: 'reader',
  summary: "Change the password and end the reader's other sessions; 401 `wrongPassword`",
  body: z.object({ password: z.string().max(256), newPassword: passwordSchema }),
  response: okSchema,
  limits: { perMinute: 30, atOnce: 1 },
} as const satisfies Route;

export const deleteAccount = {
  method: 'DELETE',
  path: '/account',
  access: 'reader',
  summary: 'Delete the reader and all that is theirs; their tokens then get 401 `accountNotFound`',
  response: okSchema,
} as const satisfies Route;
