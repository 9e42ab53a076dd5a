import type { Catalog } from '../../../src/types/api/catalog';
import type { Selection } from '../../../src/types/api/selection';
import { toSelection, unknownIds } from '../../../src/utils/matching/selection';
import { Refusal } from '../runtime/refusal';

/** The selection that a caller sent. Unknown ids are refused by name. */
export function checkedSelection(sent: Partial<Selection>, catalog: Catalog): Selection {
  const selection = toSelection(sent);
  const unknown = unknownIds(selection, catalog);
  if (unknown.length > 0) {
    throw new Refusal('unknownIds', `Unknown ids: ${unknown.join(', ')}`, unknown);
  }
  return selection;
}
