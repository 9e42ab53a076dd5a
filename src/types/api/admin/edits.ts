import { z } from 'zod';
import { idSchema, momentSchema } from '../common';
import type { Route } from '../route';

// UTF-8 that was once read as Windows-1252: "MÃ©decine", "Alzheimerâ€™s". Portuguese has "ÃO".
const GARBLED = /\ufffd|[ÃÂÅÎ][\u00a1-\u00bf\u0152-\u0192\u02c6\u02dc\u2013-\u2122]|â€|\p{Ll}Ã/u;

/** One line of text that a curator typed. */
export function lineSchema(most: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(most, `must be at most ${most} characters`)
    .regex(/^\P{Cc}*$/u, 'must be one line without control characters')
    .refine(
      (text) => !GARBLED.test(text),
      'has a garbled letter, from a file that was opened in the wrong encoding; type it again',
    );
}

export function nameSchema(most: number): z.ZodString {
  return lineSchema(most).min(1, 'must not be empty');
}

export const slugSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters and digits, joined by hyphens');

export const dryRunSchema = z.strictObject({ dryRun: z.stringbool().default(false) });

const valuesSchema = z.record(z.string(), z.unknown());

/** Holds only the properties that changed. `before` is null for something new. */
const changeSchema = z.object({
  at: momentSchema,
  who: z.string(),
  kind: z.string(),
  subjectId: idSchema,
  before: valuesSchema.nullable(),
  after: valuesSchema,
});
export type Change = z.infer<typeof changeSchema>;

/** Readers who narrowed the edited group, by what the edit does to their choices. */
const readersAffectedSchema = z.object({
  narrowed: z.int(),
  /** Those among `narrowed` with no choice left that gets new articles. */
  emptied: z.int(),
  widened: z.int(),
  /** Those who had ticked a moved subspecialty's old topic, and now have it ticked by itself. */
  keptMoved: z.int(),
});
export type ReadersAffected = z.infer<typeof readersAffectedSchema>;

export const editResultSchema = z.object({
  /** False for a dry run. */
  applied: z.boolean(),
  changes: z.array(changeSchema),
  readers: readersAffectedSchema,
  notes: z.array(z.string()),
});
export type EditResult = z.infer<typeof editResultSchema>;

export const limitSchema = z.coerce.number().int().min(1).max(1000);

export const getChanges = {
  method: 'GET',
  path: '/admin/changes',
  access: 'curator',
  summary: 'The change log, newest first; pass the last id as `before` for the next page',
  query: z.strictObject({
    subjectId: lineSchema(120).optional(),
    before: z.coerce.number().pipe(z.int32()).optional(),
    limit: limitSchema.default(50),
  }),
  response: z.object({ items: z.array(changeSchema.extend({ id: z.int() })) }),
} as const satisfies Route;
