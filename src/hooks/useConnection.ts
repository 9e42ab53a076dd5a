import { shallowEqual } from 'react-redux';
import { selectProblem, type ConnectionProblem } from '../utils/store/connection/connectionSlice';
import { useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Null while the latest request got an answer, even one that refused it. */
export function useConnectionProblem(): ConnectionProblem | null {
  return useAppSelector(selectProblem);
}

/** True without a network, or when the server cannot be reached; not when it fails or hangs. */
export function useOffline(): boolean {
  return useAppSelector((state) => selectProblem(state) === 'offline');
}

/** The reader's changes that the server lacks. `heldUpBy` is null while they are on their way. */
export function useUnsentChanges(): { count: number; heldUpBy: ConnectionProblem | null } {
  const { countUnsynced } = useServices();
  return useAppSelector(
    ({ connection }) => ({ count: countUnsynced(), heldUpBy: connection.heldUpBy }),
    shallowEqual,
  );
}
