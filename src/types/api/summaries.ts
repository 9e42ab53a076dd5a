import { z } from 'zod';
import { idSchema, languageSchema, momentSchema } from './common';

export const summaryStatusSchema = z.enum(['pending', 'ready', 'failed', 'blocked']);
export type SummaryStatus = z.infer<typeof summaryStatusSchema>;

/** A part that the abstract lacks is the empty string. */
const summaryTextSchema = z.object({
  objective: z.string(),
  methods: z.string(),
  results: z.string(),
  conclusion: z.string(),
});
export type SummaryText = z.infer<typeof summaryTextSchema>;

export const summarySchema = summaryTextSchema.extend({
  articleId: idSchema,
  lang: languageSchema,
  generatedAt: momentSchema,
  checkPassed: z.boolean(),
  machineTranslated: z.boolean(),
});
export type Summary = z.infer<typeof summarySchema>;

/** What a card shows of a summary, in the language asked for or else in English. */
export const teaserSchema = z.object({
  lang: languageSchema,
  objective: z.string(),
  conclusion: z.string(),
});
export type Teaser = z.infer<typeof teaserSchema>;
