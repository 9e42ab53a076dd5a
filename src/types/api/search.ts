import { z } from 'zod';
import { articleCardSchema } from './articles';
import { idSchema, languageSchema } from './common';
import type { Route } from './route';
import { groupIdSchema, selectionQuerySchema, selectionSchema } from './selection';

export const SHORTEST_QUERY = 2;
export const LONGEST_QUERY = 200;
export const RESULTS_PER_PAGE = 20;

export const searchScopeSchema = z.enum(['all', 'title', 'author', 'abstract']);
export type SearchScope = z.infer<typeof searchScopeSchema>;

/** Why a text cannot be read as a query. */
const queryProblemSchema = z.enum([
  'noWords',
  'tooLong',
  'unclosedQuote',
  'unclosedBracket',
  'tooDeep',
  'looseOperator',
  'unfinishedWord',
]);
export type QueryProblem = z.infer<typeof queryProblemSchema>;

/** A hit, in UTF-16 units from `start` up to `end`. Ranges come in order and never overlap. */
const rangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof rangeSchema>;

const highlightedSchema = z.object({ text: z.string(), hits: z.array(rangeSchema) });
export type Highlighted = z.infer<typeof highlightedSchema>;

const hitMarksSchema = z.object({
  titleHits: z.array(rangeSchema),
  /** The authors that the query found, the first five at most. */
  authorHits: z.array(z.string()),
  /** The abstract's sentence with most hits. It is whole, as half a result can say the opposite. */
  snippet: highlightedSchema.nullable(),
});
export type HitMarks = z.infer<typeof hitMarksSchema>;

const searchItemSchema = articleCardSchema.extend(hitMarksSchema.shape);
export type SearchItem = z.infer<typeof searchItemSchema>;

const searchPageSchema = z.object({
  items: z.array(searchItemSchema),
  total: z.int(),
  /** Whole words; a looser reading, as whole words found nothing; or an identifier or citation. */
  foundBy: z.enum(['words', 'guess', 'reference']).catch('guess'),
  /** What was wrong with the query, which was then read as well as it could be. */
  problem: queryProblemSchema.nullable().catch(null),
  /** The topics, designs, phases and journals that the query names, whose articles it also finds. */
  filedUnder: z.array(z.string()),
  /** Those that list one of its words as a synonym. Their articles are not among the hits. */
  related: z.array(z.object({ group: groupIdSchema, id: idSchema, label: z.string() })),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const LENGTH_RULE = `A search takes ${SHORTEST_QUERY} to ${LONGEST_QUERY} characters, or filters alone`;

const searchFields = {
  q: z
    .string()
    .trim()
    .max(LONGEST_QUERY, LENGTH_RULE)
    .refine((text) => text === '' || text.length >= SHORTEST_QUERY, LENGTH_RULE)
    .default(''),
  scope: searchScopeSchema.default('all'),
  page: z.coerce.number<number>().int().min(1).default(1),
  /** Of the teasers and labels; the reader's own by default. */
  lang: languageSchema.optional(),
};

export const getSearch = {
  method: 'GET',
  path: '/search',
  access: 'reader',
  summary: 'Hits in the title, then in other text, then by tag, each newest first; 20 a page',
  query: selectionQuerySchema.extend(searchFields),
  response: searchPageSchema,
  limits: { atOnce: 1 },
} as const satisfies Route;

export const postSearch = {
  method: 'POST',
  path: '/search',
  access: 'reader',
  summary: 'The same as GET, for filters that are too long for an address',
  readOnly: true,
  body: z.object({ ...searchFields, selection: selectionSchema }),
  response: searchPageSchema,
  limits: { atOnce: 1 },
} as const satisfies Route;
