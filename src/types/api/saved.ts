import { z } from 'zod';
import { idSchema, momentSchema, sentAtSchema } from './common';
import type { Route } from './route';

export const MOST_SAVED_ARTICLES = 2000;
export const MOST_SAVED_CHANGES_PER_CALL = 200;

/** `revision` is the article's, so that a device knows when its copy is out of date. */
const savedItemSchema = z.object({ articleId: idSchema, savedAt: momentSchema, revision: z.int() });
export type SavedItem = z.infer<typeof savedItemSchema>;

// One that cannot be right is passed over, since it must not hold up the save.
const identifierSchema = z
  .string()
  .regex(/^[^\0]{1,300}$/)
  .nullish()
  .catch(null);

const savedChangeSchema = z.object({
  articleId: idSchema,
  saved: z.boolean(),
  /** When the reader acted, by the device's own clock. */
  at: momentSchema,
  /** Undoing a removal gives the `savedAt` that the article had, so that it keeps its place. */
  savedAt: momentSchema.optional(),
  /** By these the server finds an article whose id it lost in a restore. */
  pmid: identifierSchema,
  doi: identifierSchema,
});
export type SavedChange = z.infer<typeof savedChangeSchema>;

const savedListSchema = z.object({
  items: z.array(savedItemSchema),
  /** Another value than before means a restore, so the list may lack saves that were made since. */
  historyId: z.string().optional(),
});
export type SavedList = z.infer<typeof savedListSchema>;

export const getSaved = {
  method: 'GET',
  path: '/saved',
  access: 'reader',
  summary: 'The saved articles, newest save first; a merged duplicate is listed as its survivor',
  response: savedListSchema,
} as const satisfies Route;

export const putSaved = {
  method: 'PUT',
  path: '/saved',
  access: 'reader',
  summary: 'Apply saves and removals, of which the last for each article stands; safe to repeat',
  body: z.object({
    changes: z.array(savedChangeSchema).max(MOST_SAVED_CHANGES_PER_CALL),
    sentAt: sentAtSchema,
  }),
  response: savedListSchema.extend({
    /** Saves that did not fit in a full list. */
    refusedIds: z.array(idSchema),
    /** Saves of articles that the server does not have. */
    unknownIds: z.array(idSchema).optional(),
  }),
} as const satisfies Route;
