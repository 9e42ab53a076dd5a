import type { Feature } from '../feature';

export const savedFeature: Feature<object> = { reducer: (state = {}) => state };
