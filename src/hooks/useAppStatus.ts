import { shallowEqual } from 'react-redux';
import { useAppSelector } from './useAppStore';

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
