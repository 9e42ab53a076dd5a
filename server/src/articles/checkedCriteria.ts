import type { Catalog } from '../../../src/types/api/catalog';
import type { Selection } from '../../../src/types/api/selection';
import { toCriteria, type Criteria } from '../../../src/utils/matching/criteria';
import { unknownIds } from '../../../src/utils/matching/selection';
import { Refusal } from '../runtime/refusal';

/** The criteria of a selection that a caller sent. Unknown ids are refused by name. */
export function checkedCriteria(selection: Selection, catalog: Catalog): Criteria {
  const unknown = unknownIds(selection, catalog);
  if (unknown.length > 0) {
    throw new Refusal('unknownIds', `Unknown ids: ${unknown.join(', ')}`, unknown);
  }
  return toCriteria(selection, catalog);
}
