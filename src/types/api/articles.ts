import { z } from 'zod';
import { byLanguage, idListParameter, idSchema, knownItems, momentSchema } from './common';
import type { Route } from './route';
import { groupIdSchema } from './selection';
import { summarySchema, summaryStatusSchema, teaserSchema } from './summaries';

export const sourceIdSchema = z.enum(['pubmed', 'europepmc']);
export type SourceId = z.infer<typeof sourceIdSchema>;
export const SOURCE_NAMES: Record<SourceId, string> = { pubmed: 'PubMed', europepmc: 'Europe PMC' };

/** What one tag rests on. `detail` is NLM's heading or type, the matched phrase, or empty. */
const evidenceSchema = z.object({
  /** One of the catalog's groups, or `relevance`. */
  group: groupIdSchema,
  id: z.string(),
  basis: z.enum(['mesh', 'publicationType', 'phrase', 'model', 'journal', 'curator']),
  detail: z.string(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const articleSchema = z.object({
  id: idSchema,
  /** Rises whenever anything about the article changes, its summaries included. */
  revision: z.int(),
  pmid: z.string().nullable(),
  pmcid: z.string().nullable(),
  doi: z.string().nullable(),
  title: z.string(),
  /** "Surname Initials" with any suffix ("Jack CR Jr"), or a group's name. */
  authors: z.array(z.string()),
  journalId: idSchema,
  /** `YYYY-MM-DD`, with 01 for the parts that `pubDatePrecision` says are unknown. */
  pubDate: z.string(),
  pubDatePrecision: z.enum(['year', 'month', 'day']).catch('year'),
  volume: z.string().nullable().default(null),
  issue: z.string().nullable().default(null),
  /** A citation's year, which can be later than that of `pubDate`, the first publication. */
  issueYear: z.int().nullable().default(null),
  /** As the source gives them: "1077-84" or "e123". */
  pages: z.string().nullable().default(null),
  indexedAt: momentSchema,
  /** Includes the parent of each subspecialty. */
  topicIds: z.array(idSchema),
  designId: idSchema.nullable(),
  phaseId: idSchema.nullable(),
  /** By group, for any group of the catalog beyond the four. */
  moreTags: z.record(z.string(), z.array(idSchema)).default({}),
  /** The sample size that the abstract states; null when it gives none, or none for sure. */
  participants: z.int().nullable().default(null),
  sourceIds: knownItems(sourceIdSchema),
  /** `failed` also stands for an article without an abstract. */
  summaryStatus: summaryStatusSchema.catch('failed'),
  /** Also when it was withdrawn. */
  retracted: z.boolean(),
  expressionOfConcern: z.boolean(),
  hasErratum: z.boolean(),
  freeFullText: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;

/** An article in a list. */
export const articleCardSchema = articleSchema.extend({
  teaser: teaserSchema.nullable().catch(null),
});
export type ArticleCard = z.infer<typeof articleCardSchema>;

export const articleDetailSchema = articleSchema.extend({
  /** Plain text: one line per section, each after its "Label: " where it has one. */
  abstract: z.string(),
  abstractSections: z.array(z.object({ label: z.string().nullable(), text: z.string() })),
  copyright: z.string().nullable(),
  evidence: knownItems(evidenceSchema),
  summaries: byLanguage(summarySchema.optional().catch(undefined)),
});
export type ArticleDetail = z.infer<typeof articleDetailSchema>;

export const getArticle = {
  method: 'GET',
  path: '/articles/:id',
  access: 'reader',
  summary: 'One article with its summaries; the id of a merged duplicate gives the survivor',
  params: z.object({ id: idSchema }),
  response: articleDetailSchema,
} as const satisfies Route;

const MOST_ARTICLES_PER_CALL = 100;

export const getArticles = {
  method: 'GET',
  path: '/articles',
  access: 'reader',
  summary: 'Several whole articles, for reading offline; unknown ids are left out',
  query: z.object({ ids: idListParameter(MOST_ARTICLES_PER_CALL) }),
  response: z.object({ items: z.array(articleDetailSchema) }),
} as const satisfies Route;
