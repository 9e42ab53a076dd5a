import type { Filters } from '../types/api/catalog';
import { selectCatalog } from '../utils/store/catalog/catalogSlice';
import { useAppSelector } from './useAppStore';

/** Null until this device has loaded it once. */
export function useCatalog(): Filters | null {
  return useAppSelector(selectCatalog);
}
