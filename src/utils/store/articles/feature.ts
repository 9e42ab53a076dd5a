import type { Feature } from '../feature';
import { articlesSlice, type ArticlesState } from './articlesSlice';

export const articlesFeature: Feature<ArticlesState> = { reducer: articlesSlice.reducer };
