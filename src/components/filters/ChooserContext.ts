import { createContext, useContext } from 'react';
import type { SelectionEditor } from '../../hooks/useSelectionEditor';
import type { Counts } from '../../types/api/feed';
import type { Chosen } from '../../utils/filters/listChosen';

export interface ChooserState extends SelectionEditor {
  /** Whether room is kept for counts, also while there are none. */
  showCounts: boolean;
  counts: Counts | null;
  /** The counts are still those of an earlier selection. */
  stale: boolean;
  chosen: Chosen[];
}

export const ChooserContext = createContext<ChooserState | null>(null);

/** The same state a frame later, for the words about a tick, which the tick need not wait for. */
export const TrailingChooserContext = createContext<ChooserState | null>(null);

export function useChooser(timing: 'live' | 'trailing' = 'live'): ChooserState {
  const chooser = useContext(timing === 'live' ? ChooserContext : TrailingChooserContext);
  if (!chooser) throw new Error('This part belongs inside a Chooser');
  return chooser;
}
