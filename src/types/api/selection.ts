import { z } from 'zod';
import { idListParameter, idSchema } from './common';

/** One of the catalog's `groups`. A selection holds its ticks under `${id}Ids`. */
export type GroupId = string;
export const groupIdSchema = z.string().regex(/^[a-z][A-Za-z]{0,29}$/, 'is not the id of a group');

export const MOST_INTERESTS = 20;
/** Followed and muted terms together. */
export const MOST_TERMS = 100;
export const LONGEST_NAME = 80;
const MOST_IDS_PER_GROUP = 1000;

const ids = z.array(idSchema).max(MOST_IDS_PER_GROUP);
const listed = ids.default([]);

/** The fields of `shape`, and the lists of any further groups, which are checked by the catalog. */
export function withGroupLists<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape) as z.ZodObject<Shape>;
}

export const selectionLists = { topicIds: ids, designIds: ids, phaseIds: ids, journalIds: ids };

/** What a reader ticked. An empty list means all. `journalIds` may also hold journal sections. */
export const selectionSchema = withGroupLists(selectionLists);
export type Selection = z.infer<typeof selectionSchema>;

/** Search queries, as text. `findProblem` judges them, and names the one at fault. */
export const termsSchema = z.array(z.string());

export const nameSchema = z
  .string()
  .max(LONGEST_NAME, `is longer than ${LONGEST_NAME} characters`)
  .nullable();

/** A selection plus terms, which are one more group: ORed within, ANDed with the rest. */
export const interestSchema = withGroupLists({
  id: idSchema,
  /** Null until the reader renames it; the app then names it after what it holds. */
  name: nameSchema.default(null),
  topicIds: listed,
  designIds: listed,
  phaseIds: listed,
  journalIds: listed,
  terms: termsSchema.default([]),
});
export type Interest = z.infer<typeof interestSchema>;

/** A mute hides only what positively has it. An empty list hides nothing. */
export const mutesSchema = withGroupLists({
  topicIds: listed,
  designIds: listed,
  journalIds: listed,
  terms: termsSchema.default([]),
});
export type Mutes = z.infer<typeof mutesSchema>;

/** What a feed holds: all that any interest matches, less what is muted. No interest means all. */
export const feedFilterSchema = z.object({
  interests: z.array(interestSchema),
  muted: mutesSchema.prefault({}),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

const idParameter = idListParameter(MOST_IDS_PER_GROUP).optional();

/** A selection in a URL. The lists of further groups pass as text, which `toSelection` splits. */
export const selectionQuerySchema = withGroupLists({
  topicIds: idParameter,
  designIds: idParameter,
  phaseIds: idParameter,
  journalIds: idParameter,
});
