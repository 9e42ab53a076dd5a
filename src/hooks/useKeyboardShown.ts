export { useKeyboardShown } from './useDevice';
