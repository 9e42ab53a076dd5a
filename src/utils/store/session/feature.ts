import type { Feature } from '../feature';
import { sessionSlice, type SessionState } from './sessionSlice';

export const sessionFeature: Feature<SessionState> = {
  reducer: sessionSlice.reducer,
  persist: { version: 1, fields: ['owner', 'onboarded'] },
};
