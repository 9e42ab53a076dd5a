import { z } from 'zod';
import { idSchema, languageSchema, momentSchema, type Language } from './common';

export const summaryStatusSchema = z.enum(['pending', 'ready', 'failed', 'blocked']);
export type SummaryStatus = z.infer<typeof summaryStatusSchema>;

export const PARTS = ['objective', 'methods', 'results', 'conclusion'] as const;
export type Part = (typeof PARTS)[number];

/** A part for which no sentence was found is the empty string. */
const summaryTextSchema = z.object({
  objective: z.string(),
  methods: z.string(),
  results: z.string(),
  conclusion: z.string(),
});
export type SummaryText = z.infer<typeof summaryTextSchema>;

const abbreviationSchema = z.object({ short: z.string(), long: z.string() });
export type Abbreviation = z.infer<typeof abbreviationSchema>;

// The server always sends the optional fields. What a device kept from release 1.0 lacks them.
export const summarySchema = summaryTextSchema.extend({
  articleId: idSchema,
  lang: languageSchema,
  generatedAt: momentSchema,
  checkPassed: z.boolean(),
  machineTranslated: z.boolean(),
  /** The abstract says more than this. */
  abridged: z.boolean().optional(),
  /** Those that the abstract defines in a sentence that was left out, in English. */
  abbreviations: z.array(abbreviationSchema).optional(),
  /** The sentences of a translation that stand in English. */
  untranslated: z.array(z.string()).optional(),
  /** The card's finding in each language that has it, since it is translated ahead of the rest. */
  findings: z.partialRecord(languageSchema, z.string()).optional(),
});
export type Summary = z.infer<typeof summarySchema>;

/** What a card shows of a summary, in the language asked for or else in English. */
export const teaserSchema = z.object({
  lang: languageSchema,
  objective: z.string(),
  conclusion: z.string(),
  /**
   * The conclusion's first sentence, with any that takes it back. Null where the paper states none,
   * or is withdrawn or retracted. It may be translated while the rest is not yet.
   */
  finding: z.object({ text: z.string(), lang: languageSchema }).nullish(),
});
export type Teaser = z.infer<typeof teaserSchema>;

export function chooseFinding(
  findings: Summary['findings'],
  language: Language,
): Teaser['finding'] {
  const lang = findings?.[language] ? language : 'en';
  const text = findings?.[lang];
  return text ? { text, lang } : null;
}

export const translationModelSchema = z.object({
  lang: languageSchema,
  name: z.string().nullable(),
  /**
   * Only a `ready` model translates. An `unavailable` one could not be loaded, a `failed` one got a
   * known sentence wrong, and `off` is the operator's setting.
   */
  state: z.enum(['ready', 'untried', 'unavailable', 'failed', 'off']),
  /** For the operator: why it is not ready, and what to do. */
  reason: z.string().nullable(),
  /** A digest of the model's files, which each of its translations also records. */
  files: z.string().nullable(),
  checkedAt: momentSchema.nullable(),
});
export type TranslationModel = z.infer<typeof translationModelSchema>;
