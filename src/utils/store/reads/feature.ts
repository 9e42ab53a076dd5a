export { readsFeature } from './readsSlice';
