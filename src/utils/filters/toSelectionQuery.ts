import type { Selection } from '../../types/api/selection';

/** All four lists, also the empty ones: with none of them the saved preferences would apply. */
export function toSelectionQuery(selection: Selection): Record<keyof Selection, string> {
  return {
    topicIds: selection.topicIds.join(),
    designIds: selection.designIds.join(),
    phaseIds: selection.phaseIds.join(),
    journalIds: selection.journalIds.join(),
  };
}
