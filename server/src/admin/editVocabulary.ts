import type { EditResult } from '../../../src/types/api/admin/edits';
import type { NewOption, OptionPatch } from '../../../src/types/api/admin/vocabulary';
import type { FilterOption } from '../../../src/types/api/catalog';
import type { GroupId } from '../../../src/types/api/selection';
import { inTreeOrder } from '../catalog/buildCatalog';
import { editCatalog, type Editor } from '../catalog/editCatalog';
import { addOption, editOption, optionsOf } from '../catalog/editOptions';
import { loadEntries } from '../catalog/storedEntries';
import type { Context } from '../db/store';

function withAdvice(result: EditResult): EditResult {
  const reworded = result.changes.some(
    ({ kind, after }) => kind === 'topic' && ('labels.en' in after || 'synonyms.en' in after),
  );
  const advice = 'Stored articles keep their tags until `neurodigest reclassify` is run.';
  return { ...result, notes: result.applied && reworded ? [advice] : [] };
}

export async function listVocabulary(context: Context, group: GroupId): Promise<FilterOption[]> {
  return inTreeOrder(optionsOf(await loadEntries(context.store.db), group));
}

export async function addToVocabulary(
  context: Context,
  editor: Editor,
  group: GroupId,
  values: NewOption,
): Promise<EditResult> {
  return withAdvice(await editCatalog(context, editor, (all) => addOption(all, group, values)));
}

export async function editVocabulary(
  context: Context,
  editor: Editor,
  { group, id }: { group: GroupId; id: string },
  patch: OptionPatch,
): Promise<EditResult> {
  return withAdvice(await editCatalog(context, editor, (all) => editOption(all, group, id, patch)));
}
