import { useCallback } from 'react';
import {
  drafted,
  finishOnboarding,
  type OnboardingState,
} from '../utils/store/onboarding/onboardingSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface Onboarding extends OnboardingState {
  /** Kept on the device, so that the steps can be left and resumed. */
  draft: (change: Partial<OnboardingState>) => void;
  finish: (notifyEnabled: boolean) => void;
}

export function useOnboarding(): Onboarding {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector((state) => state.onboarding),
    draft: useCallback((change) => dispatch(drafted(change)), [dispatch]),
    finish: (notifyEnabled) => dispatch(finishOnboarding(notifyEnabled)),
  };
}
