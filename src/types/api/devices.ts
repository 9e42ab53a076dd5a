import { z } from 'zod';
import { momentSchema } from './common';
import type { Route } from './route';

const deviceTokenSchema = z
  .string()
  .regex(/^[\w:.[\]-]{1,200}$/, 'needs 1 to 200 letters, digits or the signs _ - : . [ ]');

export const registerDevice = {
  method: 'POST',
  path: '/devices',
  access: 'reader',
  summary: "Make this session's device receive the daily message, until the session ends",
  body: z.object({ token: deviceTokenSchema, platform: z.enum(['ios', 'android']) }),
  response: z.object({ ok: z.literal(true) }),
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
