import type { Feature } from '../feature';

export const articlesFeature: Feature<object> = { reducer: (state = {}) => state };
