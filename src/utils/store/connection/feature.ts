import type { Feature } from '../feature';
import { checkHealth } from './checkHealth';
import { connectionSlice, type ConnectionState } from './connectionSlice';

export const connectionFeature: Feature<ConnectionState> = {
  reducer: connectionSlice.reducer,
  persist: { version: 1, fields: ['server', 'sample'] },
  sync: checkHealth,
};
