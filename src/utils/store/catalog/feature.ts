import type { Feature } from '../feature';

export const catalogFeature: Feature<object> = { reducer: (state = {}) => state };
