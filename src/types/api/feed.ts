import { z } from 'zod';
import { articleCardSchema } from './articles';
import { idSchema, languageSchema, momentSchema, okSchema } from './common';
import type { Route } from './route';
import { feedFilterSchema, selectionQuerySchema } from './selection';

/** A point in the store's history, which rises with every added or retagged article. */
export const markSchema = z.int().min(0).max(2_000_000_000);

/** `status.historyId` of the page that a mark came from. A mark of another history is ignored. */
export const historyIdSchema = z.string().max(100).optional();

export const feedItemSchema = articleCardSchema.extend({
  /** What the feed files it under: `indexedAt`, or the moment it came to match. */
  listedAt: momentSchema,
  /** It came to match after `since`, because its tags or text changed. */
  newlyMatched: z.boolean(),
  /** It arrived, or came to match, after `since`. */
  isNew: z.boolean(),
  read: z.boolean(),
  /** The filter's interests that it matches. */
  interestIds: z.array(idSchema),
  /** The filter's terms, followed or muted, that it has. */
  matchedTerms: z.array(z.string()),
  /** Orders the articles of one day, highest first. */
  importance: z.number(),
  /** One of the few trials and guidelines that a neurologist would not want to miss. */
  leading: z.boolean(),
});
export type FeedItem = z.infer<typeof feedItemSchema>;

/** The narrowed group, or `term`, whose widening to "all" adds most articles, and how many. */
const wideningSchema = z.object({ group: z.string(), gain: z.int() });
export type Widening = z.infer<typeof wideningSchema>;

const feedStatusSchema = z.object({
  /** `partial`: the last run could read only one source. */
  state: z.enum(['awaitingFirstRun', 'current', 'partial', 'failed', 'overdue']).catch('current'),
  /** Changes when the store is restored, after which earlier marks and revisions mean nothing. */
  historyId: z.string(),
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
  /** The unread articles of the whole feed: all, the new ones, and those of the last 24 hours. */
  unread: z.object({ total: z.int(), new: z.int(), today: z.int() }),
  /** The articles that match an interest and are muted: all, and those of the last seven days. */
  muted: z.object({ total: z.int(), week: z.int() }),
  preferenceVersion: z.int(),
  status: feedStatusSchema,
  /** Set on a first page when nothing matches and widening one group would help. */
  emptiedBy: wideningSchema.nullable(),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

const limitSchema = z.int().min(1).max(100);

const pageOptions = {
  cursor: z.string().max(100).optional(),
  /** The teasers' language; the reader's own by default. */
  lang: languageSchema.optional(),
  /** Narrows the feed to one of its interests. */
  interestId: idSchema.optional(),
};

export const getFeed = {
  method: 'GET',
  path: '/feed',
  access: 'reader',
  summary: 'Matching articles; with none of the four id lists, the saved preferences apply',
  query: selectionQuerySchema.extend({
    ...pageOptions,
    limit: z.coerce.number<number>().pipe(limitSchema).default(30),
    /** What counts as new; the reader's last recorded visit by default. */
    since: z.coerce.number<number>().pipe(markSchema).optional(),
    unreadOnly: z.stringbool().default(false),
    /** Lists what the mutes hid, in place of the feed. */
    mutedOnly: z.stringbool().default(false),
  }),
  response: feedPageSchema,
} as const satisfies Route;

export const queryFeed = {
  method: 'POST',
  path: '/feed/query',
  access: 'reader',
  readOnly: true,
  summary: 'The feed under a filter of any length; without one, the saved preferences apply',
  body: z.object({
    ...pageOptions,
    filter: feedFilterSchema.optional(),
    limit: limitSchema.default(30),
    since: markSchema.optional(),
    unreadOnly: z.boolean().default(false),
    mutedOnly: z.boolean().default(false),
  }),
  response: feedPageSchema,
} as const satisfies Route;

export const MOST_STATES_PER_CALL = 1000;

export const queryStates = {
  method: 'POST',
  path: '/feed/states',
  access: 'reader',
  readOnly: true,
  summary: 'Revision and read state of articles; one that no feed lists any more is left out',
  body: z.object({ articleIds: z.array(idSchema).max(MOST_STATES_PER_CALL) }),
  response: z.object({
    items: z.array(z.object({ id: idSchema, revision: z.int(), read: z.boolean() })),
  }),
} as const satisfies Route;

export const putVisit = {
  method: 'PUT',
  path: '/feed/visit',
  access: 'reader',
  summary: 'Record that the reader has seen the feed up to `asOf`; the highest mark stands',
  body: z.object({ asOf: markSchema, historyId: historyIdSchema }),
  response: okSchema,
} as const satisfies Route;

const rateSchema = z.object({ total: z.int(), perWeek: z.number() });
const countsById = z.record(z.string(), z.int());

/** Of the interest in focus, up to `latest`. Only `muted` counts muted articles. */
const feedCountsSchema = rateSchema.extend({
  /** Every count is of the articles whose `indexedAt` is at or after this moment. */
  from: momentSchema,
  /** 28, or fewer in a young store. Under 7, `perWeek` is `total` and not yet a week's worth. */
  days: z.int(),
  /** By group, for each option and journal section: its articles that match the other groups. */
  options: z.record(z.string(), countsById),
  /** Articles that match the other groups, and that a narrowed group hides for having no value. */
  hiddenUntagged: countsById,
  widening: wideningSchema.nullable(),
  /** The first three titles of the feed. */
  latest: z.array(z.object({ id: idSchema, title: z.string() })),
  /** By interest id. */
  interests: z.record(z.string(), rateSchema),
  /** All interests together, each article once. */
  feed: rateSchema,
  /** What the mutes hid from the feed; `each` by group or `term`, and then by value. */
  muted: rateSchema.extend({ each: z.record(z.string(), countsById) }),
});
export type FeedCounts = z.infer<typeof feedCountsSchema>;

export const getCounts = {
  method: 'GET',
  path: '/feed/counts',
  access: 'reader',
  summary: 'What a selection, and each further option, brought in the last four weeks',
  query: selectionQuerySchema,
  response: feedCountsSchema,
} as const satisfies Route;

export const queryCounts = {
  method: 'POST',
  path: '/feed/counts',
  access: 'reader',
  readOnly: true,
  summary:
    'The counts for a filter, or else the saved one, with `interestId` or the first in focus',
  body: z.object({ filter: feedFilterSchema.optional(), interestId: idSchema.optional() }),
  response: feedCountsSchema,
} as const satisfies Route;
