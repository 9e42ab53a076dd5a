import { z } from 'zod';
import { momentSchema, okSchema } from './common';
import type { Route } from './route';

const deviceSchema = z.object({
  token: z
    .string()
    .regex(/^[\w:.[\]-]{1,200}$/, 'needs 1 to 200 letters, digits or the signs _ - : . [ ]'),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

export const registerDevice = {
  method: 'POST',
  path: '/devices',
  access: 'reader',
  summary: "Make this session's device receive the daily message, until the session ends",
  body: deviceSchema,
  response: okSchema,
} as const satisfies Route;

export const unregisterDevice = {
  method: 'DELETE',
  path: '/devices',
  access: 'reader',
  summary: "Delete the token of this session's device, which can no longer show a message",
  response: okSchema,
} as const satisfies Route;

const messageSchema = z.object({
  /** In the reader's language: "3 new articles match your filters". */
  text: z.string(),
  count: z.int(),
  /** After this moment the message is stale, and must not be shown. */
  expiresAt: momentSchema,
});
export type PushMessage = z.infer<typeof messageSchema>;

export const collectMessage = {
  method: 'POST',
  path: '/devices/collect',
  access: 'reader',
  summary: "Take the message that waits for this session's device; 404 if it is not registered",
  response: z.object({ message: messageSchema.nullable() }),
} as const satisfies Route;
