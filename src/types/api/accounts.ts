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

const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  createdAt: momentSchema,
  locale: languageSchema,
});
export type User = z.infer<typeof userSchema>;

/** `onboarded` is false until the reader has saved preferences once, on any device. */
const sessionSchema = z.object({ token: z.string(), user: userSchema, onboarded: z.boolean() });
export type Session = z.infer<typeof sessionSchema>;

export const signUp = {
  method: 'POST',
  path: '/auth/signup',
  access: 'public',
  summary: 'Create an account and a session; 409 `emailTaken`',
  body: z.object({
    email: emailSchema,
    password: passwordSchema,
    locale: languageSchema.default('en'),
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

export const deleteAccount = {
  method: 'DELETE',
  path: '/account',
  access: 'reader',
  summary: 'Delete the reader and everything of theirs, on all devices',
  response: okSchema,
} as const satisfies Route;
