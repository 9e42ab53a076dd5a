import { z } from 'zod';
import { articleCardSchema } from './articles';
import { languageSchema } from './common';
import type { Route } from './route';
import { selectionQuerySchema } from './selection';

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

const searchItemSchema = articleCardSchema.extend({
  titleHits: z.array(rangeSchema),
  /** The authors that the query found, the first five at most. */
  authorHits: z.array(z.string()),
  /** The abstract's sentence with most hits. It is whole, as half a result can say the opposite. */
  snippet: highlightedSchema.nullable(),
});
export type SearchItem = z.infer<typeof searchItemSchema>;

const searchPageSchema = z.object({
  items: z.array(searchItemSchema),
  total: z.int(),
  /** The topics, designs, phases and journals that the query names, whose articles it also finds. */
  filedUnder: z.array(z.string()),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

const LENGTH_RULE = `A search takes ${SHORTEST_QUERY} to ${LONGEST_QUERY} characters`;

export const getSearch = {
  method: 'GET',
  path: '/search',
  access: 'reader',
  summary: 'Hits in the title, then in other text, then by tag, each newest first; 20 a page',
  query: selectionQuerySchema.extend({
    q: z.string().trim().min(SHORTEST_QUERY, LENGTH_RULE).max(LONGEST_QUERY, LENGTH_RULE),
    scope: searchScopeSchema.default('all'),
    page: z.coerce.number<number>().int().min(1).default(1),
    /** Of the teasers and of `filedUnder`; the reader's own by default. */
    lang: languageSchema.optional(),
  }),
  response: searchPageSchema,
} as const satisfies Route;
