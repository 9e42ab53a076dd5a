import { createContext, useContext } from 'react';
import type { SelectionEditor } from '../../hooks/useSelectionEditor';
import type { Counts } from '../../types/api/feed';

export interface ChooserState extends SelectionEditor {
  /** Whether room is kept for counts, also while there are none. */
  showCounts: boolean;
  counts: Counts | null;
}

export const ChooserContext = createContext<ChooserState | null>(null);

export function useChooser(): ChooserState {
  const chooser = useContext(ChooserContext);
  if (!chooser) throw new Error('This part belongs inside a Chooser');
  return chooser;
}
