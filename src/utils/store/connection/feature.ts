export { connectionFeature } from './connectionSlice';
