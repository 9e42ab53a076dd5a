import { z } from 'zod';
import { articleCardSchema } from './articles';
import { idSchema, languageSchema, momentSchema, okSchema } from './common';
import type { Route } from './route';
import { groupKindSchema, selectionQuerySchema } from './selection';

/** A point in the store's history, which rises with every added or retagged article. */
export const markSchema = z.int().min(0).max(2_000_000_000);

const feedItemSchema = articleCardSchema.extend({
  /** What the feed files it under: `indexedAt`, or the moment it came to match. */
  listedAt: momentSchema,
  /** It matches only since its tags changed. */
  newlyMatched: z.boolean(),
  /** It arrived, or came to match, after `since`. */
  isNew: z.boolean(),
  read: z.boolean(),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

/** The narrowed group whose widening to "all" adds most articles, and how many. */
const wideningSchema = z.object({ group: groupKindSchema, gain: z.int() });
export type Widening = z.infer<typeof wideningSchema>;

const feedStatusSchema = z.object({
  /** `partial`: the last run could read only one source. */
  state: z.enum(['awaitingFirstRun', 'current', 'partial', 'failed', 'overdue']),
  lastUpdatedAt: momentSchema.nullable(),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

const feedPageSchema = z.object({
  items: z.array(feedItemSchema),
  nextCursor: z.string().nullable(),
  /** The point in history that this page, and each page after it, shows. */
  asOf: markSchema,
  since: markSchema,
  /** How many articles of the whole feed are new, read or not. */
  newCount: z.int(),
  preferenceVersion: z.int(),
  status: feedStatusSchema,
  /** Set on a first page when nothing matches and widening one group would help. */
  emptiedBy: wideningSchema.nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

export const getFeed = {
  method: 'GET',
  path: '/feed',
  access: 'reader',
  summary: 'Matching articles; with none of the four id lists, the saved preferences apply',
  query: selectionQuerySchema.extend({
    cursor: z.string().max(100).optional(),
    limit: z.coerce.number<number>().int().min(1).max(100).default(30),
    /** The teasers' language; the reader's own by default. */
    lang: languageSchema.optional(),
    /** What counts as new; the reader's last recorded visit by default. */
    since: z.coerce.number<number>().pipe(markSchema).optional(),
    unreadOnly: z.stringbool().default(false),
  }),
  response: feedPageSchema,
} as const satisfies Route;

export const putVisit = {
  method: 'PUT',
  path: '/feed/visit',
  access: 'reader',
  summary: 'Record that the reader has seen the feed up to `asOf`; the highest mark stands',
  body: z.object({ asOf: markSchema }),
  response: okSchema,
} as const satisfies Route;

const countsSchema = z.object({
  /** Every count is of the articles whose `indexedAt` is at or after this moment. */
  from: momentSchema,
  total: z.int(),
  perWeek: z.number(),
  /** For each option and journal section: its articles that match the other three groups. */
  options: z.record(groupKindSchema, z.record(z.string(), z.int())),
  /** Articles that match the other groups, and that a narrowed group hides for having no value. */
  hiddenUntagged: z.object({ topic: z.int(), design: z.int(), phase: z.int() }),
  widening: wideningSchema.nullable(),
  /** The first three titles of the feed. */
  latest: z.array(z.object({ id: idSchema, title: z.string() })),
});
export type Counts = z.infer<typeof countsSchema>;

export const getCounts = {
  method: 'GET',
  path: '/feed/counts',
  access: 'reader',
  summary: 'What a selection, and each further option, brought in the last four weeks',
  query: selectionQuerySchema,
  response: countsSchema,
} as const satisfies Route;
