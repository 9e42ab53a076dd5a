import { z } from 'zod';
import { byLanguage, idSchema, labelsSchema } from './common';
import type { Route } from './route';
import { groupIdSchema, selectionSchema } from './selection';

const filterGroupSchema = z.object({
  id: groupIdSchema,
  kind: groupIdSchema,
  labelNl: z.string(),
  labelEn: z.string(),
  labelEs: z.string(),
  order: z.int(),
});

/** A topic, subspecialty, design, phase or the like. Ids are unique within a group only. */
export const filterOptionSchema = z.object({
  id: idSchema,
  groupId: groupIdSchema,
  parentId: idSchema.nullable(),
  labels: labelsSchema,
  /** For badges and chips on a card: "RCT", "Stroke". */
  shortLabels: labelsSchema,
  synonyms: byLanguage(z.array(z.string())),
  explanations: labelsSchema.nullable(),
  /** Among its siblings. */
  order: z.int(),
  /** The subspecialty that holds those articles of its topic that fit no sibling. */
  general: z.boolean(),
  active: z.boolean(),
  mergedInto: idSchema.nullable(),
});
export type FilterOption = z.infer<typeof filterOptionSchema>;

export const journalCategorySchema = z.enum(['neurology', 'related', 'general']);
export const journalScopeSchema = z.enum(['all', 'neurology-only']);

/** A category (`category:neurology`) or a field within one (`field:neurology:stroke`). */
const journalSectionSchema = z.object({
  id: idSchema,
  parentId: idSchema.nullable(),
  labels: labelsSchema,
  order: z.int(),
});
export type JournalSection = z.infer<typeof journalSectionSchema>;

export const journalSchema = z.object({
  id: idSchema,
  title: z.string(),
  abbreviation: z.string(),
  shortNames: z.array(z.string()),
  nlmId: z.string(),
  /** NLM records that this journal had before, whose articles are still its own. */
  formerNlmIds: z.array(z.string()),
  issn: z.string(),
  issns: z.array(z.string()),
  category: journalCategorySchema.catch('related'),
  field: z.string(),
  /** The field section that the journal folds under. */
  sectionId: idSchema,
  /** 1 is the most influential. */
  tier: z.int().min(1).max(3),
  /** One of the ten or so journals of tier 1 that set the field's course. */
  top: z.boolean(),
  scope: journalScopeSchema.catch('neurology-only'),
  reason: z.string(),
  active: z.boolean(),
});
export type Journal = z.infer<typeof journalSchema>;

const startingPointSchema = z.object({
  id: idSchema,
  labels: labelsSchema,
  selection: selectionSchema,
});
export type StartingPoint = z.infer<typeof startingPointSchema>;

/** Everything that can be chosen, retired entries included, each list in display order. */
const catalogSchema = z.object({
  groups: z.array(filterGroupSchema),
  options: z.array(filterOptionSchema),
  journalSections: z.array(journalSectionSchema),
  journals: z.array(journalSchema),
  startingPoints: z.array(startingPointSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;

const filtersSchema = catalogSchema.extend({
  journals: z.array(journalSchema.extend({ articlesPerWeek: z.number() })),
});
export type Filters = z.infer<typeof filtersSchema>;

export const getFilters = {
  method: 'GET',
  path: '/filters',
  access: 'reader',
  summary: 'The topics, designs, phases, journals and starting points; cacheable by ETag',
  response: filtersSchema,
} as const satisfies Route;
