import type { Feature } from '../feature';
import { onboardingSlice, type OnboardingState } from './onboardingSlice';

export const onboardingFeature: Feature<OnboardingState> = {
  reducer: onboardingSlice.reducer,
  persist: { version: 1 },
};
