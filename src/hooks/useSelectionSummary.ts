import { useMemo } from 'react';
import type { Selection } from '../types/api/selection';
import { describeSelection } from '../utils/filters/describeSelection';
import { useCatalog } from './useCatalog';
import { useLanguage } from './useLanguage';

/** "Epilepsy, Stroke · RCT · All journals"; empty until the selection and catalog are known. */
export function useSelectionSummary(selection: Selection | null): string {
  const catalog = useCatalog();
  const language = useLanguage();
  return useMemo(
    () => (selection && catalog ? describeSelection(selection, catalog, language) : ''),
    [selection, catalog, language],
  );
}
