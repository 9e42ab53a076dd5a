import { shallowEqual } from 'react-redux';
import { selectOffline, type ConnectionProblem } from '../utils/store/connection/connectionSlice';
import { useAppSelector, useServices } from './useAppStore';

interface AppStatus {
  stage: 'starting' | 'welcome' | 'onboarding' | 'reading';
  sample: boolean;
  storageFailed: boolean;
}

/** Which part of the app is open to the reader, and what every screen must say. */
export function useAppStatus(): AppStatus {
  return useAppSelector(({ session, connection }): AppStatus => {
    const stages = {
      starting: 'starting',
      signedOut: 'welcome',
      expired: 'welcome',
      deleted: 'welcome',
      signedIn: session.onboarded ? 'reading' : 'onboarding',
    } as const;
    const { sample, storageFailed } = connection;
    return { stage: stages[session.status], sample, storageFailed };
  }, shallowEqual);
}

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
