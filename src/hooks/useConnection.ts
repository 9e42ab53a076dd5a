import { shallowEqual } from 'react-redux';
import { selectOffline, type ConnectionProblem } from '../utils/store/connection/connectionSlice';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** True without a network, or when the server cannot be reached; not when it fails or hangs. */
export function useOffline(): boolean {
  return useAppSelector(selectOffline);
}

/** The reader's changes that the server lacks. `heldUpBy` is null while they are on their way. */
export function useUnsentChanges(): { count: number; heldUpBy: ConnectionProblem | null } {
  const { countUnsynced } = useServices();
  return useAppSelector(
    ({ connection }) => ({ count: countUnsynced(), heldUpBy: connection.heldUpBy }),
    shallowEqual,
  );
}
