export { useReducedMotion } from './useDevice';
