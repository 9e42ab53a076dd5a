import type { Feature } from '../feature';

export const searchFeature: Feature<object> = { reducer: (state = {}) => state };
