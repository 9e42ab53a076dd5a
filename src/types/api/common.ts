import { z } from 'zod';

export const LANGUAGES = ['nl', 'en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export function inEachLanguage<T>(valueOf: (language: Language) => T): Record<Language, T> {
  return Object.fromEntries(LANGUAGES.map((one) => [one, valueOf(one)])) as Record<Language, T>;
}

export const labelsSchema = byLanguage(z.string());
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
  code: errorCodeSchema.catch('invalid'),
  message: z.string(),
  ids: z.array(z.string()).optional(),
});

export const okSchema = z.object({ ok: z.boolean() });

/** A list in a reply. An item that a later release added, and this one cannot read, is left out. */
export function knownItems<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.codec(z.array(z.unknown()), z.array(item), {
    decode: (items) => items.filter((one) => item.safeParse(one).success) as z.input<Item>[],
    encode: (items) => items,
  });
}

/** In a reply. A language that this release does not know is left out. */
export function byLanguage<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<Record<Language, Value>> {
  return z.object(inEachLanguage(() => value));
}

/** A query parameter that holds comma-separated ids. */
export function idListParameter(most: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').flatMap((id) => id.trim() || []))
    .pipe(z.array(idSchema).max(most));
}
