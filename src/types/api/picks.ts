import { z } from 'zod';
import { idSchema, languageSchema, okSchema } from './common';
import { feedItemSchema, markSchema } from './feed';
import type { Route } from './route';

export const MOST_DISMISSED_PER_CALL = 500;

/**
 * Why an article was picked. `saved` and `opened`: it shares `words` with such articles. `term`: it
 * has the followed terms in `words`. `importance`: its design, journal and size speak for it.
 */
const reasonSchema = z.object({
  kind: z.enum(['saved', 'opened', 'term', 'importance']).catch('importance'),
  words: z.array(z.string()),
});
export type PickReason = z.infer<typeof reasonSchema>;

const pickSchema = feedItemSchema.extend({ reason: reasonSchema });
export type TopPick = z.infer<typeof pickSchema>;

const picksSchema = z.object({
  items: z.array(pickSchema),
  /** The span that they were chosen from. */
  days: z.int(),
  dismissedCount: z.int(),
  /** Saves, opens or dismissals shaped the order, so a reset would change it. */
  learned: z.boolean(),
});
export type Picks = z.infer<typeof picksSchema>;

const whole = z.coerce.number<number>().int();

export const getPicks = {
  method: 'GET',
  path: '/feed/picks',
  access: 'reader',
  summary: "The best of the reader's feed that they have not dismissed, best first and saves last",
  limits: { atOnce: 1 },
  query: z.object({
    /** Seven by default, or the time since `since`, the last visit, if that is longer. */
    days: whole.min(1).max(100_000).optional(),
    since: whole.pipe(markSchema).optional(),
    limit: whole.min(1).max(100).default(10),
    lang: languageSchema.optional(),
  }),
  response: picksSchema,
} as const satisfies Route;

export const putDismissed = {
  method: 'PUT',
  path: '/dismissed',
  access: 'reader',
  summary: '"Less like this", or with `dismissed: false` its undo; unknown ids are ignored',
  body: z.object({
    articleIds: z.array(idSchema).max(MOST_DISMISSED_PER_CALL),
    dismissed: z.boolean().default(true),
  }),
  response: okSchema,
} as const satisfies Route;

export const resetPicks = {
  method: 'DELETE',
  path: '/feed/picks/signals',
  access: 'reader',
  summary: 'Forget all that Top picks learned. Saves and read marks stay, and no longer count',
  response: okSchema,
} as const satisfies Route;
