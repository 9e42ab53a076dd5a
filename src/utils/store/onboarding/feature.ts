import type { Feature } from '../feature';

export const onboardingFeature: Feature<object> = { reducer: (state = {}) => state };
