import {
  newOptionSchema,
  optionPatchSchema,
  type OptionPatch,
} from '../../../../src/types/api/admin/vocabulary';
import type { FilterOption } from '../../../../src/types/api/catalog';
import { LANGUAGES } from '../../../../src/types/api/common';
import type { GroupId } from '../../../../src/types/api/selection';
import { addToVocabulary, editVocabulary, listVocabulary } from '../../admin/editVocabulary';
import { validated } from '../../catalog/validated';
import { Refusal } from '../../runtime/errors';
import { withContext } from '../withContext';
import { editorOf, print, table, type EditOptions, type Output } from './conventions';
import { describeEdit } from './describeEdit';

const FLAGS = {
  labels: 'label',
  shortLabels: 'short',
  synonyms: 'synonyms',
  explanations: 'explanation',
};

/** Turns `--label-en` and its like into the shape that the endpoints take. */
function valuesOf(options: object): Record<string, unknown> {
  const given = new Map(
    Object.entries(options).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const values: Record<string, unknown> = {};
  for (const [property, flag] of Object.entries(FLAGS)) {
    const languages = LANGUAGES.filter((code) => given.has(flag + code));
    if (languages.length === 0) continue;
    values[property] = Object.fromEntries(languages.map((code) => [code, given.get(flag + code)]));
  }
  if (given.has('parent'))
    values.parentId = given.get('parent') === 'none' ? null : given.get('parent');
  if (given.has('position')) values.position = given.get('position');
  return values;
}

function stateOf({ active, mergedInto }: FilterOption): string {
  if (mergedInto) return `merged into ${mergedInto}`;
  return active ? '' : 'retired';
}

export async function list(group: GroupId, output: Output): Promise<void> {
  const options = await withContext((context) => listVocabulary(context, group));
  print(output, options, () =>
    table(
      ['Id', 'English label', 'State'],
      options.map((o) => [o.parentId ? `  ${o.id}` : o.id, o.labels.en, stateOf(o)]),
    ),
  );
}

export async function add(group: GroupId, id: string, options: EditOptions): Promise<void> {
  const given = valuesOf(options);
  if (Object.keys(given.labels ?? {}).length < LANGUAGES.length) {
    throw new Refusal('invalid', `A new ${group} needs --label-en, --label-nl and --label-es`);
  }
  const values = validated(newOptionSchema, { ...given, id });
  const result = await withContext((context) =>
    addToVocabulary(context, editorOf(options), group, values),
  );
  print(options, result, () => describeEdit(result));
}

export async function edit(
  group: GroupId,
  id: string,
  options: EditOptions,
  state: OptionPatch = {},
): Promise<void> {
  const patch = validated(optionPatchSchema, { ...valuesOf(options), ...state });
  const result = await withContext((context) =>
    editVocabulary(context, editorOf(options), { group, id }, patch),
  );
  print(options, result, () => describeEdit(result));
}
