import type { Services } from '../utils/store/rootState';
import { useAppDispatch } from './useAppStore';

/** The client, device and clock that thunks are given, for hooks that need no slice. */
export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}
