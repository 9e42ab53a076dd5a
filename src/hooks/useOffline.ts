import { selectOffline } from '../utils/store/connection/connectionSlice';
import { useAppSelector } from './useAppStore';

/** True without a network, and also when the last request did not get through. */
export function useOffline(): boolean {
  return useAppSelector(selectOffline);
}
