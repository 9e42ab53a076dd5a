import { z } from 'zod';

export const LANGUAGES = ['nl', 'en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const labelsSchema = z.object({ nl: z.string(), en: z.string(), es: z.string() });
export type Labels = z.infer<typeof labelsSchema>;

export const idSchema = z
  .string()
  .min(1)
  .max(120)
  .regex(/^[^\0]*$/, 'holds a NUL character');

/** An ISO 8601 moment. The server always answers in UTC with milliseconds. */
export const momentSchema = z.iso.datetime({ offset: true });

/** The device's clock at sending. The server uses it to correct the device's other times. */
export const sentAtSchema = momentSchema.optional();

const errorCodeSchema = z.enum([
  'invalid',
  'unknownIds',
  'unauthorized',
  'wrongPassword',
  'accountNotFound',
  'emailTaken',
  'forbidden',
  'notFound',
  'conflict',
  'tooLarge',
  'tooManyAttempts',
  'unavailable',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The body of every failed call. `ids` names the offenders of `unknownIds`. */
export const errorSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  ids: z.array(z.string()).optional(),
});

export const okSchema = z.object({ ok: z.boolean() });

/** A query parameter that holds comma-separated ids. */
export function idListParameter(most: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').flatMap((id) => id.trim() || []))
    .pipe(z.array(idSchema).max(most));
}
