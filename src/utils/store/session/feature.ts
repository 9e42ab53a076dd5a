export { sessionFeature } from './sessionSlice';
