import type { Feature } from '../feature';

export const readsFeature: Feature<object> = { reducer: (state = {}) => state };
