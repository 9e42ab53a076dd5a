import { z } from 'zod';
import { idSchema, languageSchema, momentSchema, sentAtSchema } from './common';
import type { Route } from './route';
import {
  groupIdSchema,
  interestSchema,
  mutesSchema,
  nameSchema,
  selectionLists,
  termsSchema,
  withGroupLists,
  type FeedFilter,
} from './selection';

/** The id of a new reader's interest, and of a selection that release 1.0 saved. */
export const FIRST_INTEREST_ID = '_first';
export const MOST_EDITS_PER_CALL = 200;

/** All that a reader chooses. `toChoices` reads it from a PreferenceSet. */
export interface Choices extends FeedFilter {
  locale: z.infer<typeof languageSchema>;
  notifyEnabled: boolean;
}

/** The lists, `terms` and `name` are the first interest, and `interests` holds the others. */
const chosen = {
  ...selectionLists,
  terms: termsSchema,
  name: nameSchema,
  interests: z.array(interestSchema),
  muted: mutesSchema,
  notifyEnabled: z.boolean(),
};

const preferenceFields = {
  ...chosen,
  locale: languageSchema.catch('en'),
  userId: idSchema,
  /** The first interest's id. */
  interestId: idSchema,
  updatedAt: momentSchema,
  /** 0 until the first save. */
  version: z.int(),
};
const preferenceSetSchema = withGroupLists(preferenceFields);
export type PreferenceSet = z.infer<typeof preferenceSetSchema>;

const editOf = <Kind extends string, Shape extends z.ZodRawShape>(kind: Kind, shape: Shape) =>
  z.object({ kind: z.literal(kind), ...shape });

/** A change to one thing that wins or loses whole. `group` is a group's id, or `term`. */
const editSchema = z.discriminatedUnion('kind', [
  editOf('interest', { interest: interestSchema }),
  editOf('removeInterest', { id: idSchema }),
  editOf('mute', { group: groupIdSchema, value: z.string().max(300), muted: z.boolean() }),
  editOf('locale', { locale: languageSchema }),
  editOf('notify', { notifyEnabled: z.boolean() }),
]);
export type Edit = z.infer<typeof editSchema>;

/** `at` is when the reader made it, by the device's clock. It never changes. */
const datedEditSchema = z.object({ edit: editSchema, at: momentSchema });
export type DatedEdit = z.infer<typeof datedEditSchema>;

/** Why choices cannot be saved. `values` holds the unknown ids, or the term at fault. */
const problemSchema = z.object({
  code: z
    .enum(['tooManyInterests', 'tooManyTerms', 'unreadableTerm', 'unknownIds', 'invalid'])
    .catch('invalid'),
  message: z.string(),
  values: z.array(z.string()),
});
export type Problem = z.infer<typeof problemSchema>;

/** `overruled`: a later edit of the same thing stands, and says otherwise. */
const outcomeSchema = z.object({
  result: z.enum(['applied', 'overruled', 'refused']).catch('refused'),
  problem: problemSchema.optional(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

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
  summary: 'Change the named fields unless later edits stand, and answer with what stands',
  body: withGroupLists({
    ...z.object({ ...chosen, locale: languageSchema, updatedAt: momentSchema }).partial().shape,
    sentAt: sentAtSchema,
  }),
  response: withGroupLists({
    ...preferenceFields,
    /** False when a later edit stands in place of some part of this one. */
    accepted: z.boolean(),
  }),
} as const satisfies Route;

export const postEdits = {
  method: 'POST',
  path: '/preferences/edits',
  access: 'reader',
  summary: "Merge a device's edits in order, each by its own time; safe to repeat",
  body: z.object({
    edits: z.array(datedEditSchema).max(MOST_EDITS_PER_CALL),
    sentAt: sentAtSchema,
  }),
  response: z.object({ preferences: preferenceSetSchema, outcomes: z.array(outcomeSchema) }),
} as const satisfies Route;
