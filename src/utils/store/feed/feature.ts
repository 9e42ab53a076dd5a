import type { Feature } from '../feature';

export const feedFeature: Feature<object> = { reducer: (state = {}) => state };
