export { useCardContext as useReading } from './useCardContext';
