export { useChoicesLoading } from './usePreferences';
