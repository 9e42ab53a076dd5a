import { z } from 'zod';
import { journalFlagSchema } from './admin/health';
import { sourceIdSchema } from './articles';
import { idSchema, momentSchema } from './common';
import type { Route } from './route';
import { translationModelSchema } from './summaries';

/** What became of a record. `unlisted` and `inactive` speak of its journal. */
const recordOutcomeSchema = z.enum([
  'added',
  'updated',
  'unchanged',
  'heldBack',
  'notice',
  'notArticle',
  'unlisted',
  'inactive',
  'untitled',
]);
export type RecordOutcome = z.infer<typeof recordOutcomeSchema>;

const intakeSchema = z.object({
  fetched: z.int(),
  /** These add up to `fetched`. */
  outcomes: z.partialRecord(recordOutcomeSchema, z.int()),
  /** Records that were damaged or did not come, plus one for `failure` or for silence. */
  errors: z.int(),
  /** Why it could not be read to the end. */
  failure: z.string().nullable(),
  /** The first few unreadable records and oddities. */
  warnings: z.array(z.string()),
});
export type Intake = z.infer<typeof intakeSchema>;

const sourceReportSchema = intakeSchema.extend({
  source: sourceIdSchema,
  /** The first and last day that were searched. */
  from: z.string(),
  to: z.string(),
  firstFill: z.boolean(),
  unrecognisedJournalIds: z.array(idSchema),
  /** Records that the source announced for these days and did not deliver. */
  undelivered: z.int().default(0),
  /** Records of this and earlier runs that each run asks for again. */
  awaited: z.int().default(0),
  /** Set when the source answers, but has had nothing new from this day on. */
  silentSince: z.string().nullable().default(null),
});
export type SourceReport = z.infer<typeof sourceReportSchema>;

const fileReportSchema = intakeSchema.extend({ file: z.string() });
export type FileReport = z.infer<typeof fileReportSchema>;

export const runDetailsSchema = z.object({
  sources: z.array(sourceReportSchema).default([]),
  files: z.array(fileReportSchema).default([]),
  flags: z.array(journalFlagSchema).default([]),
  /** Records on which the classifier failed. Each run tries them again. */
  unclassified: z.int().default(0),
  /** As they stood after the run's own translating. */
  translationModels: z.array(translationModelSchema).default([]),
  /** What stopped the run itself, such as a full disk. */
  failure: z.string().nullable().default(null),
  /** Earlier attempts that were cut short, and that this one completes. */
  interruptions: z.array(z.object({ startedAt: momentSchema, cause: z.string() })).default([]),
});

const pipelineRunSchema = z.object({
  id: idSchema,
  /** The UTC day of `startedAt`. */
  date: z.string(),
  state: z.enum(['queued', 'fetching', 'summarizing', 'indexing', 'notifying', 'done', 'failed']),
  /** Records received; an article that is in both sources counts twice. */
  fetched: z.int(),
  added: z.int(),
  errors: z.int(),
  kind: z.enum(['fetch', 'import', 'backIssues']),
  startedAt: momentSchema,
  finishedAt: momentSchema.nullable(),
  details: runDetailsSchema,
});
export type PipelineRun = z.infer<typeof pipelineRunSchema>;

export const getRuns = {
  method: 'GET',
  path: '/admin/runs',
  access: 'curator',
  summary: 'The latest runs, newest first, with counts and errors for each source',
  query: z.object({ limit: z.coerce.number<number>().int().min(1).max(500).default(20) }),
  response: z.object({ items: z.array(pipelineRunSchema) }),
} as const satisfies Route;

/** A group that is left out stays with the classifier; null or an empty list means "none". */
const tagCorrectionSchema = z.strictObject({
  topicIds: z.array(idSchema).max(20).optional(),
  designId: idSchema.nullable().optional(),
  phaseId: idSchema.nullable().optional(),
});
export type TagCorrection = z.infer<typeof tagCorrectionSchema>;

const correctedArticleSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The most specific topics only. */
  topicIds: z.array(idSchema),
  designId: idSchema.nullable(),
  phaseId: idSchema.nullable(),
  correction: tagCorrectionSchema.nullable(),
});
export type CorrectedArticle = z.infer<typeof correctedArticleSchema>;

const correctionRoute = {
  path: '/admin/articles/:id/correction',
  access: 'curator',
  params: z.object({ id: idSchema.describe('An article id, or `pmid:` and a PMID') }),
  response: correctedArticleSchema,
} as const;

export const patchCorrection = {
  ...correctionRoute,
  method: 'PATCH',
  summary: 'Set some of an article’s tags, whatever later runs and rules find',
  body: tagCorrectionSchema,
} as const satisfies Route;

export const deleteCorrection = {
  ...correctionRoute,
  method: 'DELETE',
  summary: 'Lift a correction, and classify the article again',
} as const satisfies Route;
