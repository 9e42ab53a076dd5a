import { z } from 'zod';
import { filterOptionSchema } from '../catalog';
import { inEachLanguage, type Language } from '../common';
import type { Route } from '../route';
import { groupIdSchema } from '../selection';
import { dryRunSchema, editResultSchema, nameSchema, slugSchema } from './edits';

function perLanguage<T extends z.ZodType>(
  value: T,
): z.ZodObject<Record<Language, T>, z.core.$strict> {
  return z.strictObject(inEachLanguage(() => value));
}

export const typedLabelsSchema = perLanguage(nameSchema(100));
const synonymsSchema = perLanguage(z.array(nameSchema(100)).max(50));
const explanationsSchema = perLanguage(nameSchema(300));

/** A language that is left out keeps its value. */
export const optionPatchSchema = z
  .strictObject({
    labels: typedLabelsSchema.partial(),
    shortLabels: typedLabelsSchema.partial(),
    synonyms: synonymsSchema.partial(),
    explanations: explanationsSchema.partial(),
    parentId: slugSchema.nullable(),
    /** Among its siblings, from 1. */
    position: z.int('must be a whole number').min(1, 'counts from 1'),
    /** False retires the option. True restores it, and undoes a merge. */
    active: z.boolean(),
    mergedInto: slugSchema,
  })
  .partial();
export type OptionPatch = z.infer<typeof optionPatchSchema>;

export const newOptionSchema = optionPatchSchema
  .omit({ active: true, mergedInto: true })
  .extend({ id: slugSchema, labels: typedLabelsSchema });
export type NewOption = z.infer<typeof newOptionSchema>;

const groupParams = z.object({ group: groupIdSchema });

export const listOptions = {
  method: 'GET',
  path: '/admin/vocabulary/:group',
  access: 'curator',
  summary: 'The topics, designs or phases, retired and merged ones included',
  params: groupParams,
  response: z.object({ items: z.array(filterOptionSchema) }),
} as const satisfies Route;

export const postOption = {
  method: 'POST',
  path: '/admin/vocabulary/:group',
  access: 'curator',
  summary: 'Adds a topic, subspecialty, design or phase',
  params: groupParams,
  query: dryRunSchema,
  body: newOptionSchema,
  response: editResultSchema,
} as const satisfies Route;

export const patchOption = {
  method: 'PATCH',
  path: '/admin/vocabulary/:group/:id',
  access: 'curator',
  summary: 'Relabels, moves, reorders, retires, restores or merges an option',
  params: groupParams.extend({ id: slugSchema }),
  query: dryRunSchema,
  body: optionPatchSchema,
  response: editResultSchema,
} as const satisfies Route;
