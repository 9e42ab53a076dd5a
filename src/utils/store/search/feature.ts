export { searchFeature } from './searchSlice';
