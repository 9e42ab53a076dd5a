export { savedFeature } from './savedThunks';
