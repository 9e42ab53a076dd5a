import type { Feature } from '../feature';

export const preferencesFeature: Feature<object> = { reducer: (state = {}) => state };
