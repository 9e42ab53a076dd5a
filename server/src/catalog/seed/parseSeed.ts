import { z } from 'zod';
import { slugSchema } from '../../../../src/types/api/admin/edits';
import { journalValuesSchema } from '../../../../src/types/api/admin/journals';
import { newOptionSchema, typedLabelsSchema } from '../../../../src/types/api/admin/vocabulary';
import type { Catalog, FilterOption } from '../../../../src/types/api/catalog';
import { idSchema } from '../../../../src/types/api/common';
import { groupIdSchema } from '../../../../src/types/api/selection';
import { TERM_GROUP, toSelection, unknownIds } from '../../../../src/utils/matching/selection';
import { buildCatalog } from '../buildCatalog';
import { catalogProblems, completed } from '../catalogRules';
import { newOption } from '../editOptions';
import { byKind, sectionIdOf, type Entries } from '../entries';
import { newJournal } from '../journals/journalValues';
import { parseJson, refuseProblems, validated } from '../validated';
import { readSeedFiles, type SeedFiles } from './seedFiles';

const { category, field, nlmId, title, issn } = journalValuesSchema.shape;
const journalSchema = journalValuesSchema
  .partial()
  .extend({ id: slugSchema, nlmId, title, issn, category });
const groupSchema = z.strictObject({
  id: groupIdSchema.refine(
    (id) => !['group', 'field', 'startingPoint', TERM_GROUP].includes(id),
    'is a reserved word',
  ),
  labels: typedLabelsSchema,
});
const fieldSchema = z.strictObject({ category, name: field, labels: typedLabelsSchema });
const optionSchema = newOptionSchema.omit({ position: true }).extend({
  groupId: groupIdSchema,
  general: z.boolean().default(false),
  active: z.boolean().default(true),
  mergedInto: slugSchema.nullable().default(null),
});
const startingPointSchema = z.strictObject({
  id: slugSchema,
  labels: typedLabelsSchema,
  selection: z.record(z.string().endsWith('Ids'), z.array(idSchema)).transform(toSelection),
  active: z.boolean().default(true),
});

function parseList<T>(files: SeedFiles, name: keyof SeedFiles, schema: z.ZodType<T>): T[] {
  const file = `Seed file ${name}.json`;
  const list = validated(
    z.array(z.looseObject({})),
    parseJson(new TextDecoder().decode(files[name]), file),
    file,
  );
  return list.map((entry, place) =>
    validated(schema, entry, `${file}, entry ${entry.id ?? place + 1}`),
  );
}

function parseOptions(files: SeedFiles): FilterOption[] {
  const siblings = new Map<string, number>();
  return parseList(files, 'vocabulary', optionSchema).map((values) => {
    const { groupId, parentId, general, active, mergedInto } = values;
    const family = `${groupId} ${parentId ?? ''}`;
    const order = (siblings.get(family) ?? 0) + 1;
    siblings.set(family, order);
    const state = { general, mergedInto, active: active && !mergedInto };
    return { ...newOption(groupId, values), ...state, order };
  });
}

function repeatedIds(entries: Entries): string[] {
  return Object.entries(byKind(entries)).flatMap(([kind, list]) => {
    const seen = new Set<string>();
    return list.flatMap(({ id }) =>
      seen.size === seen.add(id).size ? `the ${kind} ${id} is there twice` : [],
    );
  });
}

/** The seed as a whole, valid catalog. */
export function parseSeed(files: SeedFiles): Entries {
  const options = parseOptions(files);
  const groups = parseList(files, 'groups', groupSchema).map((group, order) => ({
    ...group,
    order,
  }));
  const optionGroups = groups.map(({ id }) => id).filter((id) => id !== 'journal');
  const homeless = options.filter(({ groupId }) => !optionGroups.includes(groupId));
  const listed: Entries = {
    group: groups,
    journal: parseList(files, 'journals', journalSchema).map(newJournal),
    field: parseList(files, 'fields', fieldSchema).map((values, order) => ({
      id: sectionIdOf({ category: values.category, field: values.name }),
      ...values,
      order,
    })),
    options: Object.fromEntries(
      optionGroups.map((id) => [id, options.filter(({ groupId }) => groupId === id)]),
    ),
    startingPoint: parseList(files, 'startingPoints', startingPointSchema).map((values, order) => ({
      ...values,
      order,
    })),
  };
  const entries = completed(listed);
  const lead = 'The seed files do not fit together: ';
  refuseProblems(
    [
      ...homeless.map(({ id, groupId }) => `${id} is in ${groupId}, which is no group of options`),
      ...repeatedIds(listed),
      ...catalogProblems(entries),
    ],
    lead,
  );
  const catalog = buildCatalog(entries);
  refuseProblems(
    entries.startingPoint.flatMap(({ id, selection }) =>
      unknownIds(selection, catalog).map(
        (unknown) => `starting point ${id} names unknown ${unknown}`,
      ),
    ),
    lead,
  );
  return entries;
}

/** The catalog of a fresh store, for work that needs no store. */
export function seedCatalog(): Catalog {
  return buildCatalog(parseSeed(readSeedFiles()));
}
