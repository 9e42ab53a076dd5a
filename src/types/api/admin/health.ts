import { z } from 'zod';
import { idSchema, momentSchema } from '../common';
import type { Route } from '../route';
import { translationModelSchema } from '../summaries';

export const journalFlagSchema = z.object({
  journalId: idSchema,
  kind: z.enum(['silent', 'neverDelivered', 'unrecognised', 'surge']),
  /** A whole sentence that names the journal. */
  message: z.string(),
});
export type JournalFlag = z.infer<typeof journalFlagSchema>;

const share = z.number().nullable();

const journalHealthSchema = z.object({
  journalId: idSchema,
  title: z.string(),
  active: z.boolean(),
  /** The last time that a source was read to the end for it. */
  lastReadAt: momentSchema.nullable(),
  lastArticleAt: momentSchema.nullable(),
  articlesPerWeek: z.number(),
  heldBack: z.int(),
  /** The share of its recent articles without a topic, and without a design. Null if it has none. */
  unclassified: z.object({ topic: share, design: share }),
  flags: z.array(journalFlagSchema),
});
export type JournalHealth = z.infer<typeof journalHealthSchema>;

export const getJournalHealth = {
  method: 'GET',
  path: '/admin/health',
  access: 'curator',
  summary: 'What each journal delivers, flagged journals first, and the translation models',
  response: z.object({
    items: z.array(journalHealthSchema),
    translationModels: z.array(translationModelSchema),
  }),
} as const satisfies Route;
