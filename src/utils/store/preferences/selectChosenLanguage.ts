import type { Language } from '../../../types/api/common';
import type { RootState } from '../rootState';

export function selectChosenLanguage(_state: RootState): Language | undefined {
  return undefined;
}
