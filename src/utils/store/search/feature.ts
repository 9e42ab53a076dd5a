import type { Feature } from '../feature';
import { searchSlice, type SearchState } from './searchSlice';

export const searchFeature: Feature<SearchState> = {
  reducer: searchSlice.reducer,
  persist: { version: 1 },
};
