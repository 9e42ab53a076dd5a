export { articlesFeature } from './articlesSlice';
