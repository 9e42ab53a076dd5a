import { z } from 'zod';
import { idSchema, languageSchema, momentSchema, sentAtSchema } from './common';
import type { Route } from './route';
import { selectionSchema } from './selection';

/** `version` is 0 until the first save. */
const preferenceSetSchema = selectionSchema.extend({
  userId: idSchema,
  notifyEnabled: z.boolean(),
  locale: languageSchema,
  updatedAt: momentSchema,
  version: z.int(),
});
export type PreferenceSet = z.infer<typeof preferenceSetSchema>;

export const getPreferences = {
  method: 'GET',
  path: '/preferences',
  access: 'reader',
  summary: "The reader's PreferenceSet",
  response: preferenceSetSchema,
} as const satisfies Route;

export const putPreferences = {
  method: 'PUT',
  path: '/preferences',
  access: 'reader',
  summary: 'Save unless a later edit stands, and answer with what stands; 400 `unknownIds`',
  body: preferenceSetSchema
    .omit({ userId: true, version: true })
    .partial()
    .extend({ sentAt: sentAtSchema }),
  response: preferenceSetSchema.extend({
    /** False when a later edit stands in place of this one. */
    accepted: z.boolean(),
  }),
} as const satisfies Route;
