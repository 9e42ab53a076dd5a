export { useOffline } from './useConnection';
