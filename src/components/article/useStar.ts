export { useStar } from './StarButton';
