import type { Selection } from '../types/api/selection';
import { useAppSelector } from './useAppStore';

/** The filter that stands in for the reader's own choices just now, if there is one. */
export function useTemporaryFilter(): Selection | null {
  return useAppSelector(({ feed: { scope } }) =>
    scope.kind === 'temporary' ? scope.selection : null,
  );
}
