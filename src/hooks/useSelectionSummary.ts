export { useSelectionSummary } from './useInterests';
