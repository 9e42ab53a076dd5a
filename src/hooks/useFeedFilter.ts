export { useTemporaryFilter } from './useFeed';
