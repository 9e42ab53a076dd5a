import { z } from 'zod';
import { journalCategorySchema, journalSchema, journalScopeSchema } from '../catalog';
import type { Route } from '../route';
import { dryRunSchema, editResultSchema, lineSchema, nameSchema, slugSchema } from './edits';
import { issnSchema, nlmIdSchema } from './identifiers';

const YES_OR_NO = 'must be yes or no (true or false)';
const TIERS = 'must be 1, 2 or 3';

/** A journal as a curator may write it, whether in the seed, a file, a call or a command. */
export const journalValuesSchema = z.strictObject({
  id: slugSchema,
  title: nameSchema(400),
  abbreviation: nameSchema(400),
  shortNames: z.array(nameSchema(60)).max(10),
  nlmId: nlmIdSchema,
  formerNlmIds: z.array(nlmIdSchema).max(10),
  issn: issnSchema,
  issns: z.array(issnSchema).max(12),
  category: z.enum(journalCategorySchema.options, 'must be neurology, related or general'),
  field: nameSchema(60),
  tier: z.int(TIERS).min(1, TIERS).max(3, TIERS),
  top: z.boolean(YES_OR_NO),
  scope: z.enum(journalScopeSchema.options, 'must be all or neurology-only'),
  reason: lineSchema(300),
  active: z.boolean(YES_OR_NO),
});

export const journalPatchSchema = journalValuesSchema.omit({ id: true }).partial();
export type JournalPatch = z.infer<typeof journalPatchSchema>;

/** The identifiers come from PubMed. */
export const journalRequestSchema = journalPatchSchema
  .pick({
    title: true,
    shortNames: true,
    category: true,
    field: true,
    tier: true,
    top: true,
    scope: true,
    reason: true,
  })
  .extend({ query: nameSchema(200) });
export type JournalRequest = z.infer<typeof journalRequestSchema>;

const journalFormatSchema = z.enum(['csv', 'tsv', 'json']);
export type JournalFormat = z.infer<typeof journalFormatSchema>;

const importFormatSchema = z.enum([...journalFormatSchema.options, 'xlsx']);
export type ImportFormat = z.infer<typeof importFormatSchema>;

export const listJournals = {
  method: 'GET',
  path: '/admin/journals',
  access: 'curator',
  summary: 'Every journal, deactivated ones included',
  response: z.object({ items: z.array(journalSchema) }),
} as const satisfies Route;

export const postJournal = {
  method: 'POST',
  path: '/admin/journals',
  access: 'curator',
  summary: 'Finds a journal in PubMed by ISSN, NLM id or abbreviation; adds it with back issues',
  query: dryRunSchema,
  body: journalRequestSchema,
  response: editResultSchema.extend({ journal: journalSchema, recentTitles: z.array(z.string()) }),
} as const satisfies Route;

export const patchJournal = {
  method: 'PATCH',
  path: '/admin/journals/:id',
  access: 'curator',
  summary: 'Edits, deactivates or reactivates a journal',
  params: z.object({ id: nameSchema(200) }),
  query: dryRunSchema,
  body: journalPatchSchema,
  response: editResultSchema,
} as const satisfies Route;

export const postJournalImport = {
  method: 'POST',
  path: '/admin/journals/import',
  access: 'curator',
  summary: 'Adds and updates the journals of a file, all or nothing',
  query: dryRunSchema,
  body: z.strictObject({
    format: importFormatSchema,
    content: z.string().describe('Base64 for xlsx'),
  }),
  response: editResultSchema,
} as const satisfies Route;

export const getJournalExport = {
  method: 'GET',
  path: '/admin/journals/export',
  access: 'curator',
  summary: 'The journal list as the text of a file that can be imported again',
  query: z.strictObject({ format: journalFormatSchema.default('csv') }),
  response: z.object({ format: journalFormatSchema, content: z.string() }),
} as const satisfies Route;
