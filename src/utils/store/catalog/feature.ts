export { catalogFeature } from './catalogSlice';
